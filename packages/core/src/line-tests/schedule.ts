// Speed tests that the modem runs by itself, and the minimum that they are held against.
import { z } from 'zod';
import { route } from '../api';
import { lineCapacityKbps, STALE_AFTER_MS, type LineFacts } from '../line';
import type { LineReading } from '../modem';
import { BYTES_PER_KBIT } from '../numbers';
import { periodAround } from '../periods';
import { DAY, HOUR, instantSchema } from '../time';
import type { SpeedData, TestResultOf } from './results';

type Hours = [from: number, to: number];

/** One test a day falls in the evening, when lines are busiest. The other takes these in turn. */
const EVENING: Hours = [19, 23];
const OTHER_HOURS: Hours[] = [
  [1, 7],
  [8, 13],
  [13, 18],
];
const TESTS_A_MONTH = 61;

/** A time in the next stretch of hours that has yet to begin. `luck`, from 0 to 1, places it. */
export function nextScheduledTest(nowMs: number, timeZone: string, luck: number): number {
  const today = periodAround('day', nowMs, timeZone).start;
  const tomorrow = periodAround('day', nowMs, timeZone).end;
  const stretches = [today, tomorrow].flatMap((day) =>
    [OTHER_HOURS[Math.round(day / DAY) % OTHER_HOURS.length]!, EVENING].map(([from, to]) => ({
      start: day + from * HOUR,
      lengthMs: (to - from) * HOUR,
    })),
  );
  const { start, lengthMs } = stretches.find((stretch) => stretch.start > nowMs)!;
  return Math.round(start + luck * lengthMs);
}

/** A modem moves a file of fixed size, chosen to take about this long. */
const TRANSFER_S = 8;
/** Where neither the plan nor a sync rate is known. */
const ASSUMED_MBPS = { down: 30, up: 5 };

/** What one speed test on the modem moves each way. */
export function modemTestBytes(expected: SpeedData['expected']): Record<'down' | 'up', number> {
  const bytesAt = (mbps: number): number => Math.round((mbps * 1e6 * TRANSFER_S) / 8);
  return {
    down: bytesAt(expected?.downMbps ?? ASSUMED_MBPS.down),
    up: bytesAt(expected?.upMbps ?? ASSUMED_MBPS.up),
  };
}

export function scheduledBytesAMonth(expected: SpeedData['expected']): number {
  const { down, up } = modemTestBytes(expected);
  return TESTS_A_MONTH * (down + up);
}

/** More traffic than this share of the line would spoil a test, and the test would spoil it. */
const BUSY_SHARE = 0.1;

export function isTooBusyToTest(line: LineReading, facts: LineFacts, nowMs: number): boolean {
  const { load } = facts;
  if (!load || nowMs - Date.parse(load.at) > STALE_AFTER_MS) return false;
  return (['down', 'up'] as const).some((direction) => {
    const kbps = lineCapacityKbps(line, facts, direction) ?? 1000 * ASSUMED_MBPS[direction];
    return (load[`${direction}BytesPerS`] ?? 0) > BUSY_SHARE * kbps * BYTES_PER_KBIT;
  });
}

export interface GuaranteedMinimum {
  minDownKbps: number | null;
  minUpKbps: number | null;
}

/**
 * Null where the line has no minimum. A slow test says nothing of the line unless the line was its
 * limit, so one over a slow Wi-Fi is `unproven`.
 */
export function againstMinimum(
  { downMbps, upMbps, limit }: TestResultOf<'speed'>['data'],
  { minDownKbps, minUpKbps }: GuaranteedMinimum,
): 'met' | 'missed' | 'unproven' | null {
  const pairs = [
    [downMbps, minDownKbps],
    [upMbps, minUpKbps],
  ].flatMap(([mbps, kbps]) => (typeof mbps === 'number' && kbps ? 1000 * mbps >= kbps : []));
  if (!pairs.length) return null;
  if (pairs.every(Boolean)) return 'met';
  return limit === 'line' ? 'missed' : 'unproven';
}

const testScheduleSchema = z.object({
  /** Whether this line's modem can run a speed test by itself. */
  possible: z.boolean(),
  /** Null while the customer has not switched them on. */
  nextAt: instantSchema.nullable(),
  bytesAMonth: z.number(),
});

export const testScheduleRoutes = {
  schedule: route({
    method: 'GET',
    path: '/lines/:id/test-schedule',
    summary: 'When the modem next tests its speed by itself, and how much data that takes',
    response: testScheduleSchema,
  }),
  setSchedule: route({
    method: 'PUT',
    path: '/lines/:id/test-schedule',
    summary: 'Switch the two daily speed tests on or off',
    body: z.object({ enabled: z.boolean() }),
  }),
};
