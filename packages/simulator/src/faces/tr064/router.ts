import type { Home } from '../../home/home';
import type { PortRow } from '../../home/router';
import { action, fail, getter, toSwitch, type Action, type Service } from './actions';

const KEY = ['RemoteHost', 'ExternalPort', 'Protocol'] as const;

export function portActions({ router }: Home): Record<string, Action> {
  const isAt = (row: PortRow, key: Record<(typeof KEY)[number], string>): boolean =>
    row.remoteHost === key.RemoteHost &&
    `${row.externalPort}` === key.ExternalPort &&
    row.protocol === key.Protocol;
  return {
    GetPortMappingNumberOfEntries: getter(() => router.ports(), {
      PortMappingNumberOfEntries: (rows) => rows.length,
    }),
    GetGenericPortMappingEntry: action(
      ['PortMappingIndex'],
      (args) => router.ports()[Number(args.PortMappingIndex)] ?? fail(713),
      {
        RemoteHost: (row) => row.remoteHost,
        ExternalPort: (row) => row.externalPort,
        Protocol: (row) => row.protocol,
        InternalPort: (row) => row.internalPort,
        InternalClient: (row) => row.internalClient,
        Enabled: (row) => row.enabled,
        PortMappingDescription: (row) => row.name,
        LeaseDuration: 0,
      },
    ),
    AddPortMapping: action(
      [
        ...KEY,
        'InternalPort',
        'InternalClient',
        'Enabled',
        'PortMappingDescription',
        'LeaseDuration',
      ],
      (args) => {
        if (
          router
            .ports()
            .some((row) => isAt(row, args) && row.internalClient !== args.InternalClient)
        )
          fail(718);
        const added = {
          remoteHost: args.RemoteHost,
          externalPort: Number(args.ExternalPort),
          protocol: /^(TCP|UDP)$/.test(args.Protocol) ? args.Protocol : fail(402),
          internalPort: Number(args.InternalPort),
          internalClient: args.InternalClient,
          enabled: toSwitch(args.Enabled),
          name: args.PortMappingDescription,
        };
        router.replace('ports', [...router.ports().filter((row) => !isAt(row, args)), added]);
      },
    ),
    DeletePortMapping: action([...KEY], (args) => {
      const doomed = router.ports().find((row) => isAt(row, args)) ?? fail(714);
      router.replace(
        'ports',
        router.ports().filter((row) => row !== doomed),
      );
    }),
  };
}

export const dhcpService = (home: Home): Service => ({
  name: 'LANHostConfigManagement',
  idDomain: 'LANHCfgMgm',
  control: 'lanhostconfigmgm',
  scpd: 'lanhostconfigmgm',
  actions: {
    GetInfo: getter(() => home.modem(), {
      DHCPServerEnable: true,
      DNSServers: ({ lanIp }) => home.router.dnsServers.join() || lanIp,
      IPRouters: ({ lanIp }) => lanIp,
    }),
  },
});
