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

function observedAt(root: Branch, part: PartName): string | null {
  let newest = 0;
  for (const pattern of PART_PATHS[part].datedBy) {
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
  const values: Partial<PartValues> = {
    ...(wants('modem') && { modem: readModem(root) }),
    ...(wants('line', 'traffic') && readWan(root)),
    ...(wants('networks') && { networks: readNetworks(wlans) }),
    ...(wants('devices', 'repeaters') && readHomeNetwork(root, wlans)),
    ...(wants('voice') && { voice: readVoice(root) }),
    ...(wants('usb') && { usb: readUsb(root) }),
  };
  const reading: Reading = { ...EMPTY_READING, parts: {} };
  for (const part of parts) {
    const value = values[part] ?? null;
    Object.assign(reading, { [part]: value });
    reading.parts[part] = {
      source: 'remote',
      observedAt: value && observedAt(root, part),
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
