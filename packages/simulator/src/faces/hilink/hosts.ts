// The lists of devices, and the filter that blocks them.
import { normaliseMac } from '@modem/core';
import type { Home } from '../../home/home';
import type { DeviceView } from '../../home/views';
import { bit, FAULT, itemsOf, Refusal, textOf, type Reads, type Writes } from './messages';
import type { HilinkOptions } from './options';

const SLOTS = Array.from({ length: 10 }, (_, slot) => slot);

export function hostReads(home: Home, { firmware }: HilinkOptions): Reads {
  const isNew = firmware === 'new';

  function hosts(shown: (device: DeviceView) => boolean, detailed: boolean): object {
    const networks = home.networks();
    const Host = home
      .devices()
      .filter(shown)
      .map((device, at) => ({
        ID: isNew ? `InternetGatewayDevice.LANDevice.1.Hosts.Host.${at + 1}.` : at + 1,
        MacAddress: device.mac.toUpperCase(),
        IpAddress: isNew ? `${device.ip};fe80::${(at + 1).toString(16)}` : device.ip,
        HostName: device.name ?? '',
        AssociatedTime: device.connectedS ?? 0,
        AssociatedSsid:
          networks.find(({ band }) => band === (device.guest ? 'guest' : device.band))?.ssid ?? '',
        ...(isNew && { ActualName: device.name ?? '' }),
        ...(isNew && device.band && { Frequency: `${device.band}GHz` }),
        ...(detailed && {
          Active: bit(device.active),
          InterfaceType: device.link === 'cable' ? 'Ethernet' : 'Wireless',
          isLocalDevice: bit(device.role === 'phone'),
        }),
      }));
    return { Hosts: { Host } };
  }

  function slots(): object {
    const macs = home.blockedMacs();
    const names = new Map(home.devices().map(({ mac, name }) => [mac, name]));
    return Object.fromEntries(
      SLOTS.flatMap((slot) => [
        [`WifiMacFilterMac${slot}`, macs[slot]?.toUpperCase() ?? ''],
        [`wifihostname${slot}`, names.get(macs[slot] ?? '') ?? ''],
      ]),
    );
  }
  const eachNetwork = (block: object): object => ({
    Ssids: { Ssid: home.networks().map((_, Index) => ({ Index, ...block })) },
  });
  const inUse = (): boolean => home.blockedMacs().length > 0;

  return {
    'wlan/host-list': () => hosts(({ active, link }) => active && link === 'wifi', false),
    'wlan/multi-macfilter-settings': () =>
      eachNetwork({ WifiMacFilterStatus: inUse() ? 2 : 0, ...slots() }),
    ...(isNew && {
      'lan/HostInfo': () => hosts(() => true, true),
      'wlan/multi-macfilter-settings-ex': () => ({
        enable: bit(inUse()),
        wifimacfilterstatus: 2,
        ...eachNetwork({ wifimacblacklist: slots(), wifimacwhitelist: '' }),
      }),
    }),
  };
}

/** The home has one list, which the first network's block replaces. */
export function hostWrites(home: Home): Writes {
  return {
    'wlan/multi-macfilter-settings'(request) {
      const [block = {}] = itemsOf(request, 'Ssids', 'Ssid');
      if (`WifiMacFilterMac${SLOTS.length}` in block) throw new Refusal(FAULT.badValue);
      const listed = SLOTS.flatMap(
        (slot) => normaliseMac(textOf(block[`WifiMacFilterMac${slot}`])) ?? [],
      );
      const onWifi = home.devices().flatMap(({ mac, link }) => (link === 'wifi' ? mac : []));
      const byMode: Record<string, string[]> = {
        0: [],
        1: onWifi.filter((mac) => !listed.includes(mac)),
        2: listed,
      };
      const denied = byMode[Number(block.WifiMacFilterStatus)];
      if (!denied) throw new Refusal(FAULT.badValue);
      const before = home.blockedMacs();
      for (const mac of before) if (!denied.includes(mac)) home.setBlocked(mac, false);
      for (const mac of denied) if (!before.includes(mac)) home.setBlocked(mac, true);
    },
  };
}
