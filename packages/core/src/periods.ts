import { TZDate, tzOffset } from '@date-fns/tz';
import { HOUR, MINUTE } from './time';

export type PeriodSpan = 'hour' | 'day' | 'month';

/** From `start` up to but not including `end`, in ms. */
export interface Period {
  start: number;
  end: number;
}

function findPeriod(span: PeriodSpan, ms: number, timeZone: string): Period {
  if (span === 'hour') {
    const start = ms - ((ms + tzOffset(timeZone, new Date(ms)) * MINUTE) % HOUR);
    return { start, end: start + HOUR };
  }
  const local = new TZDate(ms, timeZone);
  const [year, month, day] = [local.getFullYear(), local.getMonth(), local.getDate()];
  const midnight = (m: number, d: number): number => new TZDate(year, m, d, timeZone).getTime();
  return span === 'day'
    ? { start: midnight(month, day), end: midnight(month, day + 1) }
    : { start: midnight(month, 1), end: midnight(month + 1, 1) };
}

// Zone arithmetic is slow, and the collector asks the same question for line after line.
const lastFound = new Map<string, Period>();

/** The local hour, day or month that holds an instant. A day can last 23 or 25 hours. */
export function periodAround(span: PeriodSpan, ms: number, timeZone: string): Period {
  const key = `${span} ${timeZone}`;
  const last = lastFound.get(key);
  if (last && ms >= last.start && ms < last.end) return last;
  const period = findPeriod(span, ms, timeZone);
  lastFound.set(key, period);
  return period;
}

const lastRuns = new Map<string, readonly Period[]>();

/** The `count` periods up to the one that holds `ms`, oldest first. */
export function periodsUpTo(
  span: PeriodSpan,
  count: number,
  ms: number,
  timeZone: string,
): readonly Period[] {
  const key = `${span} ${count} ${timeZone}`;
  const latest = periodAround(span, ms, timeZone);
  const last = lastRuns.get(key);
  if (last?.at(-1)?.start === latest.start) return last;

  const periods = [latest];
  while (periods.length < count) periods.unshift(findPeriod(span, periods[0]!.start - 1, timeZone));
  lastRuns.set(key, periods);
  return periods;
}

/** The hour on the zone's clocks, 0-23. */
export const localHour = (ms: number, timeZone: string): number =>
  new Date(ms + tzOffset(timeZone, new Date(ms)) * MINUTE).getUTCHours();
