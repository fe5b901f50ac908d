import { SECOND } from '@modem/core';
import type { Home } from '../../home/home';
import type { DeviceView } from '../../home/views';
import { action, describe, fail, getter, toSwitch, type Outputs, type Service } from './actions';
import { STATION, stationsOf } from './wlan';
import { toDocument } from './xml';

const HOST_LIST_LAG_MS = 12 * SECOND;

type Host = Pick<DeviceView, 'mac' | 'name' | 'ip' | 'active' | 'link' | 'linkDownKbps'> &
  Partial<Pick<DeviceView, 'guest' | 'blocked' | 'role'>> & { model?: string };

const ENTRY: Outputs<Host> = {
  IPAddress: (host) => host.ip,
  InterfaceType: (host) => (host.link === 'wifi' ? '802.11' : 'Ethernet'),
  Active: (host) => host.active,
  HostName: (host) => host.name ?? `PC-${host.ip.replaceAll('.', '-')}`,
};
const LEASE: Outputs<Host> = {
  AddressSource: 'DHCP',
  LeaseTimeRemaining: (host) => (host.active ? 777_600 : 0),
};
const ENTRY_WITH_MAC: Outputs<Host> = { MACAddress: (host) => host.mac.toUpperCase(), ...ENTRY };
const { IPAddress: _asked, ...ENTRY_BY_ADDRESS } = ENTRY_WITH_MAC;
const access = (host: Host): string => (host.blocked ? 'denied' : 'granted');

const hostsOf = (home: Home): Host[] => [
  ...home.devices(),
  ...home.repeaters().map(({ online, backhaul, backhaulKbps, ...repeater }) => ({
    ...repeater,
    active: online,
    link: backhaul,
    linkDownKbps: backhaulKbps,
  })),
];

export function toStationList(home: Home): string {
  const channels = new Map(home.radios().map(({ band, channel }) => [band as string, channel]));
  const Item = stationsOf(home).map((device) => ({
    ...describe(device, STATION),
    AssociatedDeviceChannel: channels.get(device.band ?? ''),
    AssociatedDeviceGuest: device.guest,
  }));
  return toDocument({ List: { TotalAssociations: Item.length, Item } });
}

export interface Hosts {
  hostsService: Service;
  filterService: Service;
  toHostList(): string;
}

export function createHosts(home: Home, pathOf: (file: string) => string): Hosts {
  /** The host list goes on showing a device's old access for a while. */
  const lagging = new Map<string, { blocked: boolean; until: number }>();
  const hosts = () => hostsOf(home);
  const hostAt = ({ IPv4Address }: { IPv4Address: string }): Host =>
    hosts().find((host) => host.ip === IPv4Address) ?? fail(714);
  const hostWith = ({ MACAddress }: { MACAddress: string }): Host =>
    hosts().find(({ mac }) => mac === MACAddress.toLowerCase()) ?? fail(714);

  function toItem(host: Host, index: number): object {
    const lag = lagging.get(host.mac);
    const blocked = lag && home.clock.now() < lag.until ? lag.blocked : (host.blocked ?? false);
    return {
      Index: index + 1,
      ...describe(host, ENTRY_WITH_MAC),
      'X_AVM-DE_Speed': (host.linkDownKbps ?? 0) / 1000,
      'X_AVM-DE_Model': host.model ?? '',
      'X_AVM-DE_Guest': host.guest ?? false,
      'X_AVM-DE_RequestClient': host.role === 'phone',
      'X_AVM-DE_WANAccess': access({ ...host, blocked }),
      'X_AVM-DE_Disallow': blocked,
    };
  }

  return {
    toHostList: () => toDocument({ List: { Item: hosts().map(toItem) } }),
    hostsService: {
      name: 'Hosts',
      idDomain: 'LanDeviceHosts',
      control: 'hosts',
      scpd: 'hosts',
      actions: {
        GetHostNumberOfEntries: getter(hosts, { HostNumberOfEntries: (list) => list.length }),
        GetGenericHostEntry: action(['Index'], ({ Index }) => hosts()[Number(Index)] ?? fail(713), {
          ...ENTRY_WITH_MAC,
          ...LEASE,
        }),
        GetSpecificHostEntry: action(['MACAddress'], hostWith, { ...ENTRY, ...LEASE }),
        'X_AVM-DE_GetSpecificHostEntryByIP': action(
          ['IPAddress'],
          ({ IPAddress }) => hostAt({ IPv4Address: IPAddress }),
          ENTRY_BY_ADDRESS,
        ),
        'X_AVM-DE_GetAutoWakeOnLANByMACAddress': action(['MACAddress'], hostWith, {
          AutoWOLEnabled: false,
        }),
        'X_AVM-DE_GetHostListPath': getter(() => pathOf('devicehostlist'), {
          'X_AVM-DE_HostListPath': String,
        }),
        'X_AVM-DE_GetMeshListPath': getter(() => pathOf('meshlist'), {
          'X_AVM-DE_MeshListPath': String,
        }),
      },
    },
    filterService: {
      name: 'X_AVM-DE_HostFilter',
      control: 'x_hostfilter',
      scpd: 'x_hostfilter',
      actions: {
        DisallowWANAccessByIP: action(['IPv4Address', 'Disallow'], (args) => {
          const { mac, blocked = false } = hostAt(args);
          home.setBlocked(mac, toSwitch(args.Disallow));
          lagging.set(mac, { blocked, until: home.clock.now() + HOST_LIST_LAG_MS });
        }),
        GetWANAccessByIP: action(['IPv4Address'], hostAt, {
          Disallow: (host) => host.blocked ?? false,
          WANAccess: access,
        }),
      },
    },
  };
}
