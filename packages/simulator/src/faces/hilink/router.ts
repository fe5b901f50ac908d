// Forwarded ports, fixed addresses, DNS and dialling. Each write replaces its whole list or block.
import type { Home } from '../../home/home';
import {
  bit,
  FAULT,
  itemsOf,
  Refusal,
  textOf,
  type Fields,
  type Reads,
  type Writes,
} from './messages';

const PROTOCOLS: Record<string, string> = { TCP: '6', UDP: '17', both: '0' };

const listed = (request: Fields, wrapper: string, item: string): Fields[] =>
  request[wrapper] === '' ? [] : itemsOf(request, wrapper, item);

function pool(home: Home): Record<string, string> {
  const { lanIp } = home.modem();
  const network = lanIp.replace(/\d+$/, '');
  return {
    DhcpIPAddress: lanIp,
    DhcpLanNetmask: '255.255.255.0',
    DhcpStatus: '1',
    DhcpStartIPAddress: `${network}2`,
    DhcpEndIPAddress: `${network}254`,
    DhcpLeaseTime: '86400',
  };
}

export function routerReads(home: Home): Reads {
  const { router } = home;
  return {
    'security/virtual-servers': () => ({
      Servers: {
        Server: router.ports().map((row) => {
          const more = Math.max(0, row.externalEndPort - row.externalPort);
          return {
            VirtualServerIPName: row.name,
            VirtualServerStatus: bit(row.enabled),
            VirtualServerRemoteIP: row.remoteHost,
            VirtualServerWanPort: row.externalPort,
            VirtualServerWanEndPort: row.externalPort + more,
            VirtualServerLanPort: row.internalPort,
            VirtualServerLanEndPort: row.internalPort + more,
            VirtualServerIPAddress: row.internalClient,
            VirtualServerProtocol: PROTOCOLS[row.protocol],
          };
        }),
      },
      virtualserverexcludeports: '68,7547',
    }),
    'dhcp/static-addr-info': () => ({
      Hosts: {
        Host: router.addresses().map(({ mac, ip, enabled }, at) => ({
          HostIndex: at + 1,
          HostHw: mac,
          HostIp: ip,
          HostEnabled: bit(enabled),
        })),
      },
    }),
    'dhcp/settings'() {
      const [PrimaryDns = home.modem().lanIp, SecondaryDns = PrimaryDns] = router.dnsServers;
      return {
        ...pool(home),
        DnsStatus: bit(router.dnsServers.length === 0),
        PrimaryDns,
        SecondaryDns,
      };
    },
  };
}

export function routerWrites(home: Home): Writes {
  const { router } = home;
  return {
    'security/virtual-servers'(request) {
      const rows = listed(request, 'Servers', 'Server').map((server) => ({
        name: textOf(server.VirtualServerIPName) ?? '',
        enabled: server.VirtualServerStatus === '1',
        remoteHost: textOf(server.VirtualServerRemoteIP) ?? '',
        externalPort: Number(server.VirtualServerWanPort),
        externalEndPort: Number(server.VirtualServerWanEndPort),
        internalPort: Number(server.VirtualServerLanPort),
        internalClient: textOf(server.VirtualServerIPAddress) ?? '',
        protocol:
          Object.keys(PROTOCOLS).find((name) => PROTOCOLS[name] === server.VirtualServerProtocol) ??
          '',
      }));
      if (rows.some(({ protocol }) => !protocol)) throw new Refusal(FAULT.badValue);
      router.replace('ports', rows);
    },
    'dhcp/static-addr-info'(request) {
      const rows = listed(request, 'Hosts', 'Host').map((host) => ({
        mac: textOf(host.HostHw) ?? '',
        ip: textOf(host.HostIp) ?? '',
        enabled: host.HostEnabled === '1',
      }));
      router.replace('addresses', rows);
    },
    'dhcp/settings'(request) {
      // A real box would take another address or pool, and cut the home off.
      if (Object.entries(pool(home)).some(([name, value]) => request[name] !== value)) {
        throw new Refusal(FAULT.badValue);
      }
      const servers = new Set([request.PrimaryDns, request.SecondaryDns].map(String));
      router.change(() => (router.dnsServers = request.DnsStatus === '1' ? [] : [...servers]));
    },
    'dialup/mobile-dataswitch': ({ dataswitch }) => home.setMobileData(dataswitch === '1'),
    'dialup/dial': ({ Action }) => void (Action === '0' && home.redial()),
  };
}
