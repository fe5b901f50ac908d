import type { DeviceReading } from '@modem/core';
import { toHostName } from '../../shared/values';
import {
  address,
  between,
  child,
  flag,
  mac,
  positive,
  readAt,
  reader,
  time,
  type Branch,
} from '../tree';
import { counters, wifiKbps, type CounterLeaves, type Counters } from './units';

/** One table's view of a device. The same device is often in several tables. */
export interface Sighting extends Pick<
  DeviceReading,
  | 'mac'
  | 'name'
  | 'ip'
  | 'active'
  | 'link'
  | 'band'
  | 'guest'
  | 'rssiDbm'
  | 'linkDownKbps'
  | 'linkUpKbps'
  | 'retryPercent'
  | 'connectedS'
  | 'repeaterId'
> {
  counters: Counters | null;
}

export type Place = Pick<Sighting, 'link' | 'band' | 'guest' | 'repeaterId'>;

export const hostName = reader(toHostName);

/** What the access point sent is what the device downloaded, except on Huawei. */
const STATION_BYTES: CounterLeaves[] = [
  ['Stats.BytesSent', 'Stats.BytesReceived'],
  ['BytesSent', 'BytesReceived'],
  ['X_TP_TotalBytesSent', 'X_TP_TotalBytesReceived'],
  ['StaDeviceStats.BytesReceived', 'StaDeviceStats.BytesSent'],
];
const DOWN_RATES = [
  'LastDataDownlinkRate',
  'X_HW_TxRate',
  'LastDataTransmitRate',
  'X_TP_StaConnectionSpeed',
  'AssociatedDeviceRate',
  'TxRate',
];
const UP_RATES = ['LastDataUplinkRate', 'X_HW_RxRate', 'RxRate'];
const NAMES = ['Hostname', 'HostName', 'X_TP_HostName', 'X_TP_StaHostName'];
const ADDRESSES = ['AssociatedDeviceIPAddress', 'IPAddress', 'IPV4Address', 'IPv4Address'];

/** All that is read of a station besides its signal. The ACS collects no other leaf. */
export const STATION_LEAVES = [
  ...['MACAddress', 'AssociatedDeviceMACAddress', 'MAC', 'Active', 'AccessType'],
  ...['Retransmissions', 'Stats.RetransCount', 'RetransCount', 'Stats.PacketsSent', 'PacketsSent'],
  ...['LastConnectTime', 'X_HW_Uptime', 'Uptime', 'AssociationTime'],
  ...[NAMES, ADDRESSES, DOWN_RATES, UP_RATES, ...STATION_BYTES].flat(),
];

const ofLastHundred = between(1, 100);

/** Most modems leave retries at 0, so 0 is no reading. */
function readRetryPercent(station: Branch): number | null {
  const recent = ofLastHundred(station, 'Retransmissions');
  const retries = recent ?? positive(station, 'Stats.RetransCount', 'RetransCount');
  const sent = recent ? 100 : positive(station, 'Stats.PacketsSent', 'PacketsSent');
  return retries && sent ? Math.round((1000 * retries) / (retries + sent)) / 10 : null;
}

/** A modem's clock may be unset, so a time of association counts only if it follows the boot. */
function readConnectedS(station: Branch, uptimeS: number | null): number | null {
  const stated = positive(station, 'LastConnectTime', 'X_HW_Uptime', 'Uptime');
  const since = time(station, 'AssociationTime');
  const seen = since && readAt(child(station, 'AssociationTime'));
  if (stated || !since || !seen || uptimeS === null) return stated;
  const seconds = Math.round((seen - since) / 1000);
  return seconds >= 0 && seconds <= uptimeS + 1 ? seconds : null;
}

export function readStation(
  station: Branch,
  place: Place,
  rssiDbm: number | null,
  uptimeS: number | null,
): Sighting[] {
  const own = mac(station, 'MACAddress', 'AssociatedDeviceMACAddress', 'MAC');
  if (!own) return [];
  const linkDownKbps = wifiKbps(station, ...DOWN_RATES);
  const sighting: Sighting = {
    mac: own,
    name: hostName(station, ...NAMES),
    ip: address(station, ...ADDRESSES),
    active: flag(station, 'Active'),
    rssiDbm,
    linkDownKbps,
    linkUpKbps: linkDownKbps && wifiKbps(station, ...UP_RATES),
    retryPercent: readRetryPercent(station),
    connectedS: readConnectedS(station, uptimeS),
    counters: counters(station, STATION_BYTES),
    ...place,
  };
  return [sighting];
}
