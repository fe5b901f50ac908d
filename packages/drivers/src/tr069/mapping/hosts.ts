// The modem's own list of hosts, which has departed devices and repeaters too.
import { address, flag, mac, rows, text, TR098, TR181, type Branch } from '../tree';
import { hostName, type Sighting } from './stations';
import { band, counters, dbm, wifiKbps, type CounterLeaves } from './units';
import type { Wlan } from './wlans';

export const HOST_TABLES = [`${TR181}.Hosts.Host`, `${TR098}.LANDevice.*.Hosts.Host`];

/** Both count from the host's side. */
const HOST_BYTES: CounterLeaves[] = [
  ['WANStats.BytesReceived', 'WANStats.BytesSent'],
  ['X_HW_Stats.BytesReceived', 'X_HW_Stats.BytesSent'],
];
/** All that is read of a host besides its signal. The ACS collects no other leaf. */
export const HOST_LEAVES = [
  ...['PhysAddress', 'MACAddress', 'HostName', 'IPAddress', 'Active', 'VendorClassID'],
  ...['InterfaceType', 'Layer1Interface', 'Layer2Interface', 'X_TP_LanConnType', 'X_TP_ConnIntf'],
  'X_HW_NegotiatedRate',
  ...HOST_BYTES.flat(),
];
/** The DHCP vendor class of Huawei's repeaters, which may be in no mesh table. */
const REPEATER_CLASS = 'HWAP';
const TP_LINK_MEDIA: Record<number, Sighting['link']> = { 0: 'cable', 1: 'wifi' };

export interface Host extends Sighting {
  isRepeater: boolean;
}

function hostLink(host: Branch, layer: string): Sighting['link'] {
  const type = text(host, 'InterfaceType') ?? layer;
  if (/802\.11|wi-?fi|wlan/i.test(type)) return 'wifi';
  if (/ethernet|802\.3/i.test(type)) return 'cable';
  return TP_LINK_MEDIA[Number(text(host, 'X_TP_LanConnType') ?? NaN)] ?? null;
}

export function readHosts(root: Branch, wlans: Wlan[]): Host[] {
  const wlanByPath = new Map<string | undefined, Wlan>();
  for (const wlan of wlans.toReversed()) {
    for (const branch of [wlan.radio, wlan.accessPoint, wlan.ssid]) {
      wlanByPath.set(branch?.path, wlan);
    }
  }
  return HOST_TABLES.flatMap((table) => rows(root, `${table}.*`)).flatMap((host) => {
    const own = mac(host, 'PhysAddress', 'MACAddress');
    if (!own) return [];
    const layer = text(host, 'Layer1Interface', 'Layer2Interface')?.replace(/\.$/, '') ?? '';
    const wlan = wlanByPath.get(layer);
    return {
      mac: own,
      name: hostName(host, 'HostName'),
      ip: address(host, 'IPAddress'),
      active: flag(host, 'Active'),
      link: hostLink(host, layer),
      band: wlan?.band ?? band(host, 'X_TP_ConnIntf'),
      guest: wlan ? wlan.role === 'guest' : null,
      rssiDbm: dbm(host, 'X_HW_RSSI', 'X_TP_Rssi'),
      linkDownKbps: wifiKbps(host, 'X_HW_NegotiatedRate'),
      linkUpKbps: null,
      retryPercent: null,
      connectedS: null,
      repeaterId: null,
      counters: counters(host, HOST_BYTES),
      isRepeater: text(host, 'VendorClassID') === REPEATER_CLASS,
    };
  });
}
