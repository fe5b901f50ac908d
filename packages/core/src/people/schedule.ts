import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import type { Period } from '../periods';
import { DAY, HOUR, MINUTE } from '../time';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:MM');

/** A pause that comes back every week, on the clocks of the line's time zone. */
export const weeklyPauseSchema = z.object({
  /** On which it starts, from 1 (Monday) to 7. */
  days: z.array(z.int().min(1).max(7)).min(1).max(WEEKDAYS.length),
  from: clockTimeSchema,
  /** On the next day, if it is before `from`. */
  to: clockTimeSchema,
});
export type WeeklyPause = z.infer<typeof weeklyPauseSchema>;

export const pauseDraftSchema = weeklyPauseSchema.refine(({ from, to }) => from !== to, {
  path: ['to'],
  error: 'must differ from the start',
});

/** Enough to see every weekly pause begin and end once more. */
const DAYS_AHEAD = 8;

// A "wall" time is what the zone's clocks show, written as if it were UTC.
const offsetMs = (ms: number, timeZone: string): number =>
  tzOffset(timeZone, new Date(ms)) * MINUTE;
const wallAt = (ms: number, timeZone: string): number => ms + offsetMs(ms, timeZone);
const wallMidnight = (ms: number, timeZone: string): number =>
  Math.floor(wallAt(ms, timeZone) / DAY) * DAY;
const sinceMidnight = (time: string): number =>
  Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;

// Starts can be infinite, which a subtraction would not compare.
const byStart = (a: Period, b: Period): number =>
  Number(a.start > b.start) - Number(a.start < b.start);

/** When the clocks first reach a time, which a change of the clocks may skip or repeat. */
function firstReached(wall: number, timeZone: string): number {
  let ms = wall - Math.max(offsetMs(wall - DAY, timeZone), offsetMs(wall + DAY, timeZone));
  while (wallAt(ms, timeZone) < wall) ms += MINUTE;
  return ms;
}

/** The weekday, from 1 (Monday), and the `HH:MM` that the zone's clocks show at a moment. */
export function clockAt(ms: number, timeZone: string): { day: number; time: string } {
  const wall = new Date(wallAt(ms, timeZone));
  return { day: wall.getUTCDay() || 7, time: wall.toISOString().slice(11, 16) };
}

/** The next moment after `now` at which the zone's clocks reach `HH:MM`. */
export function nextClockTime(time: string, now: number, timeZone: string): number {
  const wall = wallMidnight(now, timeZone) + sinceMidnight(time);
  const today = firstReached(wall, timeZone);
  return today > now ? today : firstReached(wall + DAY, timeZone);
}

/** Each time that the pauses fall, from those running at `now` to over a week on, by start. */
export function scheduledPeriods(pauses: WeeklyPause[], now: number, timeZone: string): Period[] {
  const today = wallMidnight(now, timeZone);
  const periods: Period[] = [];
  for (let day = today - DAY; day <= today + DAYS_AHEAD * DAY; day += DAY) {
    const weekday = new Date(day).getUTCDay() || 7;
    for (const { days, from, to } of pauses) {
      if (!days.includes(weekday)) continue;
      const start = firstReached(day + sinceMidnight(from), timeZone);
      const end = firstReached(day + sinceMidnight(to) + (to < from ? DAY : 0), timeZone);
      if (end > now && end > start) periods.push({ start, end });
    }
  }
  return periods.sort(byStart);
}

/** The first unbroken stretch that the periods make. */
export function firstStretch<P extends Period>(periods: P[]): P | null {
  const [first, ...later] = [...periods].sort(byStart);
  if (!first) return null;
  const end = later.reduce(
    (to, next) => (next.start <= to ? Math.max(to, next.end) : to),
    first.end,
  );
  return { ...first, end };
}
