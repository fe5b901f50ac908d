import { DAY, HOUR } from '@modem/core';
import type { DeviceSpec, Hours } from './spec';

// Relative use in each local hour, from midnight.
const PATTERNS = {
  evening: [2, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 4, 5, 4, 4, 5, 8, 12, 18, 26, 30, 22, 8],
  daytime: [1, 1, 1, 1, 1, 1, 1, 3, 12, 22, 25, 23, 12, 12, 23, 25, 22, 16, 7, 3, 3, 3, 2, 1],
  personal: [3, 1, 1, 1, 1, 1, 4, 10, 9, 6, 6, 6, 9, 10, 7, 7, 8, 10, 12, 13, 15, 17, 15, 8],
  night: [9, 20, 26, 22, 9, 2, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 3],
  steady: Array<number>(24).fill(1),
};
export type UsagePattern = keyof typeof PATTERNS;

/** Habits follow Central European winter time all year. */
const UTC_OFFSET_MS = HOUR;

export const localHour = (atMs: number): number => ((atMs + UTC_OFFSET_MS) % DAY) / HOUR;

export function isWithin(hours: Hours | undefined, atMs: number): boolean {
  const hour = localHour(atMs);
  return hours !== undefined && hour >= hours[0] && hour < hours[1];
}

/** The last time that the local hour struck. */
export const lastStruck = (hour: number, atMs: number): number =>
  atMs - ((atMs + UTC_OFFSET_MS - hour * HOUR) % DAY);

const shareTables = new Map<string, number[]>();

/** The share of a day's use that lies before each hour, 0 to 24. */
export function dayShares({ pattern, away }: DeviceSpec): number[] {
  const key = `${pattern} ${away}`;
  let shares = shareTables.get(key);
  if (!shares) {
    let sum = 0;
    const sums = PATTERNS[pattern].map(
      (weight, hour) => (sum += away && hour >= away[0] && hour < away[1] ? 0 : weight),
    );
    shares = [0, ...sums.map((part) => part / sum)];
    shareTables.set(key, shares);
  }
  return shares;
}

// Swells over days, hours and seconds. Their depths sum to less than 1, so use never runs backwards.
const SWELLS = [
  { depth: 0.3, pace: 1.7 },
  { depth: 0.35, pace: 61 },
  { depth: 0.25, pace: 9001 },
];

/** Average days' worth of use from the epoch until `atMs`: a closed form, so any span is cheap. */
export function daysOfUse(shares: number[], phase: number, atMs: number): number {
  const hour = localHour(atMs);
  const [before = 0, after = 0] = [shares[Math.floor(hour)], shares[Math.floor(hour) + 1]];
  const even = Math.floor((atMs + UTC_OFFSET_MS) / DAY) + before + (after - before) * (hour % 1);
  let days = even;
  for (const { depth, pace } of SWELLS) days += (depth * Math.sin(pace * (even + phase))) / pace;
  return days;
}
