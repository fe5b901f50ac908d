import type { Capability, DeviceReading } from '@modem/core';
import { child, isWritable, type Branch } from '../tree';
import { BLOCK_PATHS, findBlockLists, isWifiOnly } from './block-lists';
import { canSwitch, SCAN_SWITCHES, testSwitches } from './diagnostics';
import { isOwn, WLAN_PATHS, type Wlan } from './wlans';

const SWITCHES: [Capability, string[]][] = [
  ['neighbour-scan', SCAN_SWITCHES],
  ['download-test', testSwitches('download')],
  ['upload-test', testSwitches('upload')],
  ['ping-test', testSwitches('ping')],
];

export const CAPABILITY_PATHS = [
  ...WLAN_PATHS,
  ...BLOCK_PATHS,
  ...SWITCHES.flatMap(([, paths]) => paths),
];

/**
 * Every TR-069 modem must take a restart and a download. None is said to disclose passphrases,
 * since the ACS's cache may hold one that was only written.
 */
export function readCapabilities(
  root: Branch,
  wlans: Wlan[],
  devices: DeviceReading[] | null,
): Capability[] {
  const editable = wlans.filter(isOwn).filter(({ ssid }) => isWritable(child(ssid, 'SSID')));
  const blockLists = findBlockLists(root, wlans);
  const found: [Capability, boolean][] = [
    ['wifi', editable.length > 0],
    ['wifi-channel', wlans.some(({ radio }) => isWritable(child(radio, 'Channel')))],
    ['guest', editable.some(({ role }) => role === 'guest')],
    ['restart', true],
    ['firmware', true],
    ['block', blockLists.length > 0],
    ['block-wifi-only', blockLists.length > 0 && blockLists.every(isWifiOnly)],
    ['device-bytes', devices?.some(({ rxBytes }) => rxBytes !== null) ?? false],
    ...SWITCHES.map(([name, paths]): [Capability, boolean] => [name, canSwitch(root, paths)]),
  ];
  return found.filter(([, has]) => has).map(([name]) => name);
}
