import { MINUTE, partObservedMs, toKbps, type LineFacts, type Reading } from '@modem/core';
import { useState } from 'react';

export interface TrafficPoint {
  at: number;
  downKbps: number | null;
  upKbps: number | null;
}

export interface LineTraffic {
  now: TrafficPoint | null;
  /** False for a mean between two readings, which is all that some modems allow. */
  live: boolean;
  /** The last minutes' points, as far as this screen has seen them. */
  trail: TrafficPoint[];
}

const TRAIL_MS = 5 * MINUTE;

export function latestTraffic(
  snapshot: Reading,
  load: LineFacts['load'],
): Omit<LineTraffic, 'trail'> {
  const live = typeof snapshot.traffic?.downBytesPerS === 'number';
  const rates = live ? snapshot.traffic : load;
  const at = live ? partObservedMs(snapshot, 'traffic') : load && Date.parse(load.at);
  const now =
    rates && at && rates.downBytesPerS !== null
      ? { at, downKbps: toKbps(rates.downBytesPerS), upKbps: toKbps(rates.upBytesPerS) }
      : null;
  return { now, live };
}

export function useLineTraffic(snapshot: Reading, { load }: LineFacts): LineTraffic {
  const { now, live } = latestTraffic(snapshot, load);
  const [trail, setTrail] = useState<TrafficPoint[]>([]);
  if (now && now.at > (trail.at(-1)?.at ?? 0)) {
    setTrail([...trail.filter((point) => now.at - point.at < TRAIL_MS), now]);
  }
  return { now, live, trail };
}
