import {
  ALL_PARTS,
  dropImpossible,
  EMPTY_READING,
  toInstant,
  type Capability,
  type PartName,
  type PartValues,
  type Reading,
} from '@modem/core';
import { readAt, rootOf, rows, toTime, type Branch, type ParameterNode } from '../tree';
import { readCapabilities } from './capabilities';
import { readHomeNetwork } from './devices';
import { readModem } from './modem';
import { readNetworks } from './networks';
import { PART_PATHS } from './paths';
import { readUsb, readVoice } from './services';
import { readWan } from './wan';
import { findWlans } from './wlans';

/** What the ACS last heard from a modem, which may since have died. */
export interface CachedModem {
  id: string;
  reading: Reading;
  /** `device-bytes` shows only when the devices were among the parts asked for. */
  capabilities: Capability[];
  lastInformAt: string | null;
  tags: unknown[];
}

function observedAt(root: Branch, patterns: string[]): string | null {
  let newest = 0;
  for (const pattern of patterns) {
    for (const branch of rows(root, pattern)) newest = Math.max(newest, readAt(branch) ?? 0);
  }
  return newest ? toInstant(newest) : null;
}

/** Maps a GenieACS device, in TR-181 or TR-098. It is pure, and never fails on an odd tree. */
export function mapDevice(
  device: ParameterNode,
  parts: readonly PartName[] = ALL_PARTS,
): CachedModem {
  const root = rootOf(device);
  const wants = (...names: PartName[]): boolean => names.some((name) => parts.includes(name));
  const wlans = findWlans(root);
  const values: Partial<PartValues> = {};
  if (wants('modem')) values.modem = readModem(root);
  if (wants('line', 'traffic')) Object.assign(values, readWan(root));
  if (wants('networks')) values.networks = readNetworks(wlans);
  if (wants('devices', 'repeaters')) Object.assign(values, readHomeNetwork(root, wlans));
  if (wants('voice')) values.voice = readVoice(root);
  if (wants('usb')) values.usb = readUsb(root);
  const reading: Reading = { ...EMPTY_READING, parts: {} };
  const dates = new Map<string[], string | null>();
  for (const part of parts) {
    const value = values[part] ?? null;
    const { datedBy } = PART_PATHS[part];
    if (value && !dates.has(datedBy)) dates.set(datedBy, observedAt(root, datedBy));
    Object.assign(reading, { [part]: value });
    reading.parts[part] = {
      source: 'remote',
      observedAt: value && (dates.get(datedBy) ?? null),
      absent: value ? null : 'unsupported',
    };
  }
  const informedAt = toTime(device._lastInform);
  return {
    id: typeof device._id === 'string' ? device._id : '',
    reading: dropImpossible(reading),
    capabilities: readCapabilities(root, wlans, values.devices ?? null),
    lastInformAt: informedAt === null ? null : toInstant(informedAt),
    tags: Array.isArray(device._tags) ? device._tags : [],
  };
}
