import type { Home } from '../../home/home';
import type { Face } from '../../lan/face';
import { controlPath, scpdPath, servicesOf, toDescription, toScpd } from './descriptions';
import type { Family } from './descriptions';
import { NOT_FOUND } from './doorman';
import { createHosts, toStationList } from './hosts';
import { toMeshList } from './mesh';
import { dhcpService } from './router';
import { createSoapServer, xmlReply } from './soap';
import { systemServices, toDeviceLog } from './system';
import { gatewayServices, wanServices } from './wan';
import { wlanServices } from './wlan';

/** The home's modem as a FRITZ!Box: TR-064 with both its logins, and the UPnP gateway services. */
export function createTr064Face(home: Home): Face {
  // A list's session id ends with the box's run.
  const sid = (): string => home.modem().bootedAt.toString(16).padStart(16, '0');
  const pathOf = (file: string): string => `/${file}.lua?sid=${sid()}`;
  const { hostsService, filterService, toHostList } = createHosts(home, pathOf);
  const answerSoap = createSoapServer(home);

  const tr064: Family = {
    domain: 'dslforum-org',
    descriptionPath: '/tr64desc.xml',
    controlRoot: '/upnp/control',
    services: {
      root: [...systemServices(home, pathOf), filterService],
      lan: [...wlanServices(home, pathOf), hostsService, dhcpService(home)],
      ...wanServices(home),
    },
  };
  const gateway: Family = {
    domain: 'schemas-upnp-org',
    descriptionPath: '/igddesc.xml',
    controlRoot: '/igdupnp/control',
    services: gatewayServices(home),
  };

  return (request) => {
    const { path, query } = request;
    for (const family of home.hasFault('upnp-off') ? [tr064] : [tr064, gateway]) {
      if (path === family.descriptionPath) return xmlReply(toDescription(family, home.modem()));
      for (const service of servicesOf(family)) {
        if (path === scpdPath(service)) return xmlReply(toScpd(service));
        if (path === controlPath(family, service)) return answerSoap(family, service, request);
      }
    }
    if (query.get('sid') !== sid()) return NOT_FOUND;
    if (path === '/devicehostlist.lua') return xmlReply(toHostList());
    if (path === '/wlandevicelist.lua') return xmlReply(toStationList(home));
    if (path === '/devicelog.lua') return xmlReply(toDeviceLog(home));
    if (path !== '/meshlist.lua') return NOT_FOUND;
    return { headers: { 'content-type': 'application/json' }, body: toMeshList(home) };
  };
}
