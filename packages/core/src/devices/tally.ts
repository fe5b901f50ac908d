import type { Period } from '../periods';
import { toInstant } from '../time';
import type { DevicePoint, DeviceUsage } from './schemas';

type Mean = [sum: number, count: number];

/** What one device did in one period. A field with nothing to say is left out, to store less. */
export interface DeviceTally {
  rx?: number;
  tx?: number;
  /** The most that was left out: bytes that crossed the period's edge, and bounded losses. */
  unplaced?: number;
  /** Bytes went uncounted, and nothing bounds how many. */
  lossy?: true;
  dbm?: Mean;
  percent?: Mean;
}

/** All of a line's devices in one period, by MAC address. */
export interface DevicePeriod extends Period {
  tallies: Record<string, DeviceTally>;
}

const addMeans = (a: Mean | undefined, b: Mean): Mean => (a ? [a[0] + b[0], a[1] + b[1]] : b);

export function addTally(total: DeviceTally, more: DeviceTally): DeviceTally {
  if (more.rx !== undefined) total.rx = (total.rx ?? 0) + more.rx;
  if (more.tx !== undefined) total.tx = (total.tx ?? 0) + more.tx;
  if (more.unplaced) total.unplaced = (total.unplaced ?? 0) + more.unplaced;
  if (more.lossy) total.lossy = true;
  if (more.dbm) total.dbm = addMeans(total.dbm, more.dbm);
  if (more.percent) total.percent = addMeans(total.percent, more.percent);
  return total;
}

/** The joint tally of a device's addresses. A metered device that was away used nothing. */
export function tallyOf(period: DevicePeriod, macs: string[], metered: boolean): DeviceTally {
  const found = macs.flatMap((mac) => period.tallies[mac] ?? []);
  if (found.length === 0 && metered) return { rx: 0, tx: 0 };
  return found.reduce(addTally, {});
}

/** A total within 1% of the truth needs no "at least". `unplaced` is an estimate, hence less. */
const TOLERANCE = 0.009;

export function tallyUsage({ rx, tx, unplaced = 0, lossy }: DeviceTally): DeviceUsage | null {
  if (rx === undefined || tx === undefined) return null;
  return { rxBytes: rx, txBytes: tx, atLeast: lossy ?? unplaced > (rx + tx) * TOLERANCE };
}

export const usageBytes = (usage: DeviceUsage | null): number | null =>
  usage && usage.rxBytes + usage.txBytes;

const average = (mean: Mean | undefined): number | null =>
  mean ? Math.round(mean[0] / mean[1]) : null;

export function toDevicePoint({ start, end }: Period, tally: DeviceTally): DevicePoint {
  return {
    startAt: toInstant(start),
    endAt: toInstant(end),
    usage: tallyUsage(tally),
    rssiDbm: average(tally.dbm),
    signalPercent: average(tally.percent),
  };
}
