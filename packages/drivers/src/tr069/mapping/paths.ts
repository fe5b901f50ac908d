import type { PartName } from '@modem/core';
import { TR098, TR181 } from '../tree';
import { DEVICE_PATHS, STATION_TABLES } from './devices';
import { HOST_TABLES } from './hosts';
import { LINK_PATHS, LINK_STATE_PATHS } from './link';
import { MESH_NODE_PATHS } from './mesh';
import { LAN_COUNT, MODEM_PATHS, UPTIME_PATHS } from './modem';
import { NETWORK_PATHS } from './networks';
import { USB_PATHS, VOICE_PATHS, VOICE_STATE_PATHS } from './services';
import { SESSION_PATHS, SESSION_STATE_PATHS } from './session';
import { ACCESS_POINT_COUNT, SSIDS, WLAN_CONFIGURATIONS, WLAN_COUNT } from './wlans';

const WAN_PATHS = [...LINK_PATHS, ...SESSION_PATHS];
const WAN_STATES = [...LINK_STATE_PATHS, ...SESSION_STATE_PATHS];
const HOST_STATES = [
  ...HOST_TABLES.flatMap((table) => [table, `${table}.*.Active`]),
  ...STATION_TABLES,
  ...MESH_NODE_PATHS,
];

interface PartPaths {
  /** Every leaf or subtree that the part is read from, with `*` for any instance. */
  reads: string[];
  /**
   * The newest of these dates the part. Values that every Inform carries, such as the version and
   * the WAN address, would make an old reading look new.
   */
  datedBy: string[];
}

export const PART_PATHS: Record<PartName, PartPaths> = {
  modem: { reads: MODEM_PATHS, datedBy: UPTIME_PATHS },
  line: { reads: WAN_PATHS, datedBy: WAN_STATES },
  traffic: { reads: WAN_PATHS, datedBy: WAN_STATES },
  networks: { reads: NETWORK_PATHS, datedBy: [`${SSIDS}.SSID`, `${WLAN_CONFIGURATIONS}.SSID`] },
  devices: { reads: DEVICE_PATHS, datedBy: HOST_STATES },
  repeaters: { reads: DEVICE_PATHS, datedBy: HOST_STATES },
  voice: { reads: VOICE_PATHS, datedBy: VOICE_STATE_PATHS },
  usb: { reads: USB_PATHS, datedBy: USB_PATHS },
};

export const pathsOf = (parts: readonly PartName[]): string[] => [
  ...new Set([...UPTIME_PATHS, ...parts.flatMap((part) => PART_PATHS[part].reads)]),
];

/** A table whose rows hold hosts or stations, and the leaf that counts its rows. */
export interface DeviceHolder {
  table: string;
  count: string;
}

/** Outermost first. */
export const DEVICE_HOLDERS: DeviceHolder[] = [
  { table: `${TR181}.WiFi.AccessPoint`, count: ACCESS_POINT_COUNT },
  { table: `${TR098}.LANDevice`, count: LAN_COUNT },
  { table: `${TR098}.LANDevice.1.WLANConfiguration`, count: `${TR098}.LANDevice.1.${WLAN_COUNT}` },
];
