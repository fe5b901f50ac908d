import { ModemError, normaliseMac, type ModemIdentity } from '@modem/core';
import { toText } from '../shared/values';
import { parseXml, xmlList, type XmlElement } from '../shared/xml';

export interface Service {
  /** Such as `urn:dslforum-org:service:WLANConfiguration:2`. */
  type: string;
  /** Such as `WLANConfiguration`. */
  name: string;
  controlPath: string;
  scpdPath: string | null;
  /** The UPnP gateway services, unlike the TR-064 ones, take no login. */
  open: boolean;
}

export interface Description {
  identity: ModemIdentity;
  firmware: string | null;
  services: Service[];
}

function servicesOf(device: XmlElement): Service[] {
  const own = xmlList(device.serviceList).flatMap((list) => xmlList(list.service));
  const nested = xmlList(device.deviceList).flatMap((list) => xmlList(list.device));
  const services = own.flatMap((service): Service[] => {
    const type = toText(service.serviceType) ?? '';
    // The type goes into a request header, so it must look like one.
    const [, maker, name] = /^urn:([\w.-]+):service:([\w.-]+):\d+$/.exec(type) ?? [];
    const controlPath = toText(service.controlURL);
    if (!name || !controlPath) return [];
    const open = maker === 'schemas-upnp-org';
    return [{ type, name, controlPath, scpdPath: toText(service.SCPDURL), open }];
  });
  return [...services, ...nested.flatMap(servicesOf)];
}

export function parseDescription(xml: string, what: string): Description {
  const [root] = xmlList(parseXml(xml, what).root);
  const [device] = xmlList(root?.device);
  const services = device ? servicesOf(device) : [];
  if (!root || !device || services.length === 0) {
    throw new ModemError('malformed', `${what} is XML, but not a modem's description`);
  }
  // AVM writes its MAC as the serial; firmware without that element has it at the end of the UDN.
  const serial = toText(device.serialNumber);
  const mac = normaliseMac(serial) ?? normaliseMac(toText(device.UDN)?.split('-').pop());
  return {
    identity: { model: toText(device.modelName), serial: serial?.replaceAll(':', '') ?? null, mac },
    firmware: toText(xmlList(root.systemVersion)[0]?.Display),
    services,
  };
}

/** The names of the actions that an SCPD lists. */
export function parseActions(xml: string, what: string): Set<string | null> {
  const { scpd } = parseXml(xml, what);
  if (!scpd) throw new ModemError('malformed', `${what} is XML, but not a list of actions`);
  const actions = xmlList(xmlList(scpd)[0]?.actionList).flatMap((list) => xmlList(list.action));
  return new Set(actions.map((action) => toText(action.name)));
}

/** The address of a path that the modem gave. Any host that it names is replaced by its own. */
export function onModem(modemUrl: string, path: string): string {
  const { origin } = new URL(modemUrl);
  return `${origin}/${path.replace(/^([a-z][a-z\d+.-]*:)?\/\/[^/?]*/i, '').replace(/^\/+/, '')}`;
}
