// Ended periods are most of what a line stores. As text, a tally takes under half the room of jsonb.
import type { DevicePeriod, DeviceTally } from '@modem/core';

/** Version 0.1.0 stored each tally as an object. A device that a query found no tally for is null. */
export type StoredTallies = Record<string, string | DeviceTally | null>;

const pack = ({ rx, tx, dbm, unplaced, lossy, percent }: DeviceTally): string =>
  [rx, tx, dbm?.[0], dbm?.[1], unplaced, lossy && 1, percent?.[0], percent?.[1]]
    .join()
    .replace(/,+$/, '');

function unpack(text: string): DeviceTally {
  const [rx, tx, dbm, dbmCount, unplaced, lossy, percent, percentCount] = text
    .split(',')
    .map((field) => (field ? Number(field) : undefined));
  return {
    rx,
    tx,
    unplaced,
    lossy: lossy ? true : undefined,
    dbm: dbmCount ? [dbm!, dbmCount] : undefined,
    percent: percentCount ? [percent!, percentCount] : undefined,
  };
}

export function packTallies(tallies: DevicePeriod['tallies']): StoredTallies {
  const stored: StoredTallies = {};
  for (const mac in tallies) stored[mac] = pack(tallies[mac]!);
  return stored;
}

export function unpackTallies(stored: StoredTallies): DevicePeriod['tallies'] {
  const tallies: DevicePeriod['tallies'] = {};
  for (const [mac, tally] of Object.entries(stored)) {
    if (tally !== null) tallies[mac] = typeof tally === 'string' ? unpack(tally) : tally;
  }
  return tallies;
}
