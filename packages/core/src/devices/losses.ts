// How much a device can have used that its counters do not show, as when they restart.
import { REPORT_INTERVAL_MS } from '../line/facts';
import type { Traffic } from '../modem';
import { sumOf } from '../numbers';
import { DAY, HOUR, SECOND } from '../time';
import { counterStep } from './counters';
import type { MeteredBytes, MeterInterval } from './meter';
import type { DeviceTrack } from './track';

export type LineCounters = Pick<Traffic, 'rxBytes' | 'txBytes' | 'counterBits'>;

/** Devices that counted this much more than the line were talking to each other. */
const LOCAL_TRAFFIC_SHARE = 1.02;

/** What crossed the line and no device counted. Infinite where the line's counters cannot tell. */
export function unclaimedBytes(
  before: LineCounters | null | undefined,
  after: LineCounters | null | undefined,
  counted: MeteredBytes[],
  { since, at, rebootedAt, maxBytesPerS }: MeterInterval,
): number {
  if (!before || !after || rebootedAt !== null) return Infinity;
  const passed = sumOf(
    (['rxBytes', 'txBytes'] as const).map((direction) => {
      const [from, to] = [before[direction], after[direction]];
      if (from === null || to === null) return Infinity;
      const { bytes, kind } = counterStep(
        { timeS: since / SECOND, counter: from, uptimeS: null },
        { timeS: at / SECOND, counter: to, uptimeS: null },
        { bits: after.counterBits ?? (Math.max(from, to) < 2 ** 32 ? 32 : 64), maxBytesPerS },
        // A line's counter that fell may have been cleared with its session.
        'unknown',
      );
      return kind === 'exact' ? bytes : Infinity;
    }),
  );
  const claimed = sumOf(counted.map(({ rx, tx, from }) => (from >= since ? rx + tx : 0)));
  return claimed > passed * LOCAL_TRAFFIC_SHARE ? Infinity : Math.max(0, passed - claimed);
}

export function notePeak(track: DeviceTrack, bytes: MeteredBytes, at: number): void {
  if (at <= bytes.from || (!bytes.exact && track.peakBytesPerS === undefined)) return;
  const rate = Math.ceil(((bytes.rx + bytes.tx) * SECOND) / (at - bytes.from));
  track.peakBytesPerS = Math.max(track.peakBytesPerS ?? 0, rate);
}

const TWO_REPORTS_MS = 2 * REPORT_INTERVAL_MS;
/** A modem that is silent for longer may have been carrying traffic, with only its reports stuck. */
const LONGEST_POWER_CUT_MS = 12 * HOUR;

/**
 * How long the modem ran uncounted. One whose silence ends just as it starts up was off, from
 * about when its reports stopped.
 */
function blindMs({ since, at, rebootedAt }: MeterInterval): number {
  const silentMs = Math.max(0, (rebootedAt ?? at) - since);
  const justStarted = rebootedAt !== null && at - rebootedAt <= TWO_REPORTS_MS;
  return justStarted && silentMs <= LONGEST_POWER_CUT_MS
    ? Math.min(silentMs, TWO_REPORTS_MS)
    : silentMs;
}

/**
 * The most that a sample missed: no more than the line has unclaimed, nor than the device moves at
 * the fastest that it has gone. That pace is known after a day, and never where a wrap can hide it.
 */
export function lossBound(
  { peakBytesPerS, firstSeen }: DeviceTrack,
  { exact, mayHaveWrapped }: MeteredBytes,
  unclaimed: number,
  interval: MeterInterval,
): number {
  if (exact) return 0;
  const isYoung = interval.at - firstSeen < DAY;
  if (peakBytesPerS === undefined || mayHaveWrapped || isYoung) return unclaimed;
  return Math.min(unclaimed, Math.ceil((peakBytesPerS * blindMs(interval)) / SECOND));
}
