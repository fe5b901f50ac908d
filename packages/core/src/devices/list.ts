import { isDeviceOnline, type DeviceReading, type Reading } from '../modem';
import { guessDeviceType, readableHostName } from './identity';
import { signalScore, wifiQuality, type WifiQuality } from './quality';
import type { Room } from './rooms';
import type { DeviceDirectory } from './routes';
import type { DeviceRecord, DeviceType } from './schemas';
import { usageBytes } from './tally';

/** One device as the customer knows it: what the modem says now, and what the backend remembers. */
export interface DeviceEntry {
  mac: string;
  /** `mac` and the addresses merged into it. */
  macs: string[];
  /** Null when nothing names it: call it by its maker and type. */
  name: string | null;
  type: DeviceType;
  room: Room | null;
  online: boolean;
  /** On every address that the modem lists. */
  blocked: boolean;
  /** Blocked on one address and free on another, as a merge or a new private address leaves it. */
  partlyBlocked: boolean;
  quality: WifiQuality | null;
  /** Of the address in use. Null once the modem no longer lists it. */
  reading: DeviceReading | null;
  /** Null without the backend, and until it has sampled the device. */
  record: DeviceRecord | null;
}

export function listDevices(
  { devices, repeaters }: Pick<Reading, 'devices' | 'repeaters'>,
  directory: DeviceDirectory | null,
): DeviceEntry[] {
  const unclaimed = new Map(devices?.map((reading) => [reading.mac, reading]));
  const rooms = new Map(directory?.rooms.map((room) => [room.id, room]));
  const repeaterMacs = new Set(repeaters?.flatMap((repeater) => repeater.macs));

  const toEntry = (mac: string, record: DeviceRecord | null): DeviceEntry => {
    const macs = [mac, ...(record?.aliases ?? [])];
    const readings = macs.flatMap((address) => unclaimed.get(address) ?? []);
    macs.forEach((address) => unclaimed.delete(address));
    const reading = readings.find(isDeviceOnline) ?? readings[0] ?? null;
    // A merged entry keeps its own name, whichever of its addresses is in use.
    const hostName =
      readings.find((own) => own.mac === mac)?.name ?? record?.hostName ?? reading?.name ?? null;
    const [barred, free] = [true, false].map((is) => readings.some((own) => own.blocked === is));
    return {
      mac,
      macs,
      name: record?.label.name ?? readableHostName(hostName),
      type: record?.label.type ?? guessDeviceType(hostName, record?.maker ?? null),
      room: rooms.get(record?.label.roomId ?? '') ?? null,
      online: isDeviceOnline(reading),
      blocked: !!barred && !free,
      partlyBlocked: !!barred && !!free,
      quality: reading && wifiQuality(reading, record),
      reading,
      record,
    };
  };
  const remembered = directory?.devices.map((record) => toEntry(record.mac, record)) ?? [];
  const others = [...unclaimed.keys()].map((mac) => toEntry(mac, null));
  return [...remembered, ...others].filter(({ mac }) => !repeaterMacs.has(mac));
}

export const DEVICE_FILTERS = {
  all: () => true,
  online: (entry) => entry.online,
  weak: (entry) => entry.quality?.grade === 'poor',
  new: (entry) => entry.record?.isNew === true,
  guest: (entry) => entry.reading?.guest === true,
  blocked: (entry) => entry.blocked || entry.partlyBlocked,
} satisfies Record<string, (entry: DeviceEntry) => boolean>;
export type DeviceFilter = keyof typeof DEVICE_FILTERS;

export const USAGE_WINDOWS = ['now', 'today', 'month'] as const;
export type UsageWindow = (typeof USAGE_WINDOWS)[number];

/** Bytes a second for `now`, otherwise bytes. */
export function deviceTraffic({ record, online }: DeviceEntry, window: UsageWindow): number | null {
  if (window !== 'now') {
    const usage = record?.[window] ?? null;
    // "At least nothing" is all that a first reading gives, and is no measurement.
    return usage?.atLeast && !usageBytes(usage) ? null : usageBytes(usage);
  }
  return online && record?.rate ? record.rate.downBytesPerS + record.rate.upBytesPerS : null;
}

export const DEVICE_SORTS = ['traffic', 'signal', 'name'] as const;
export type DeviceSort = (typeof DEVICE_SORTS)[number];

const LAST = Number.MAX_SAFE_INTEGER;
const RANK: Record<DeviceSort, (entry: DeviceEntry, window: UsageWindow) => number> = {
  traffic: (entry, window) => -(deviceTraffic(entry, window) ?? -LAST),
  signal: ({ reading, online }) => (online && reading ? signalScore(reading) : null) ?? LAST,
  name: () => 0,
};

/** The heaviest in the period, connected or not; or the connected first, weakest or by name. */
export function sortDevices(
  entries: DeviceEntry[],
  sort: DeviceSort,
  nameOf: (entry: DeviceEntry) => string,
  window: UsageWindow = 'today',
): DeviceEntry[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return entries
    .map((entry) => ({ entry, rank: RANK[sort](entry, window), name: nameOf(entry) }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        Number(b.entry.online) - Number(a.entry.online) ||
        compare(a.name, b.name) ||
        compare(a.entry.mac, b.entry.mac),
    )
    .map(({ entry }) => entry);
}

/** Keeps devices where they were, so that no row moves under a finger. Newcomers go last. */
export function keepDeviceOrder(entries: DeviceEntry[], shownMacs: string[]): DeviceEntry[] {
  const places = new Map(shownMacs.map((mac, place) => [mac, place]));
  return [...entries].sort((a, b) => (places.get(a.mac) ?? LAST) - (places.get(b.mac) ?? LAST));
}

export function topDeviceUsers(
  entries: DeviceEntry[],
  window: UsageWindow,
  count: number,
): DeviceEntry[] {
  const used = (entry: DeviceEntry): number => deviceTraffic(entry, window) ?? 0;
  return entries
    .filter((entry) => used(entry) > 0)
    .sort((a, b) => used(b) - used(a))
    .slice(0, count);
}

/** The device with the lowest score, unless every one is good. */
export function weakestDevice(entries: DeviceEntry[]): DeviceEntry | null {
  const score = (entry: DeviceEntry): number => entry.quality?.score ?? LAST;
  const troubled = entries.filter(({ quality }) => quality && quality.grade !== 'good');
  return troubled.sort((a, b) => score(a) - score(b))[0] ?? null;
}
