// What the line has carried each day, from its counters, and so in a billing month.
import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { sumOf } from '../numbers';
import { periodAround, type Period } from '../periods';
import { DAY, HOUR, instantSchema, toInstant } from '../time';

/** This billing month and the one before. */
export const DATA_DAYS_KEPT_MS = 64 * DAY;
export const GIGABYTE = 1e9;
const ALERT_PERCENTS = [100, 80];
/** Fewer days than this say too little of a month. */
const FORECAST_FROM_MS = 2 * DAY;

export interface DataDay {
  start: number;
  downBytes: number;
  upBytes: number;
  /** How much of the day lies between two readings of the counters. */
  countedMs: number;
  /** A counter restarted or may have wrapped, so more may have passed. */
  short: boolean;
  /** It began in a long gap between readings, whose bytes were shared out by time. */
  shared: boolean;
}

/** What passed between two readings. */
export type DataSpell = Period & Pick<DataDay, 'downBytes' | 'upBytes' | 'short'>;

/** Adds a spell to the running day. Gives the days that it ended, and then the running one. */
export function addDataSpell(
  running: DataDay | undefined,
  spell: DataSpell,
  timeZone: string,
): DataDay[] {
  const days = running ? [running] : [];
  const lengthMs = spell.end - spell.start;
  for (let from = Math.max(spell.start, spell.end - DATA_DAYS_KEPT_MS); from < spell.end;) {
    const { start, end } = periodAround('day', from, timeZone);
    const ms = Math.min(end, spell.end) - from;
    const day = days.at(-1)?.start === start ? days.pop() : undefined;
    days.push({
      start,
      downBytes: (day?.downBytes ?? 0) + Math.round(spell.downBytes * (ms / lengthMs)),
      upBytes: (day?.upBytes ?? 0) + Math.round(spell.upBytes * (ms / lengthMs)),
      countedMs: (day?.countedMs ?? 0) + ms,
      short: spell.short || !!day?.short,
      shared: day?.shared ?? (from > spell.start && lengthMs > HOUR),
    });
    from = end;
  }
  return days;
}

export const dataPlanSchema = z.object({
  allowanceBytes: z
    .int()
    .min(GIGABYTE / 10)
    .max(100_000 * GIGABYTE)
    .nullable(),
  /** The day on which a billing month starts. A shorter month takes its last. */
  startDay: z.int().min(1).max(31),
});
export type DataPlan = z.infer<typeof dataPlanSchema>;
export const NO_DATA_PLAN: DataPlan = { allowanceBytes: null, startDay: 1 };

const typed = <Value>(field: z.ZodType<Value>, code: string, read: (text: string) => Value) =>
  z
    .string()
    .trim()
    .transform(read)
    .refine((value) => field.safeParse(value).success, code);

/** What a customer types: gigabytes, with either decimal mark, or nothing for no allowance. */
export const dataPlanFormSchema = z.object({
  allowanceBytes: typed(dataPlanSchema.shape.allowanceBytes, 'allowance', (text) => {
    if (!text) return null;
    // "1.000" is one to some and a thousand to others.
    return /^\d+([.,]\d\d?)?$/.test(text)
      ? Math.round(Number(text.replace(',', '.')) * GIGABYTE)
      : NaN;
  }),
  startDay: typed(dataPlanSchema.shape.startDay, 'day', Number),
});

const dataMonthSchema = z.object({
  from: instantSchema,
  to: instantSchema,
  /** Null if nothing was counted in it. */
  used: z
    .object({
      downBytes: z.number(),
      upBytes: z.number(),
      certainty: z.enum(['exact', 'about', 'at-least']),
      until: instantSchema,
    })
    .nullable(),
  /** For the whole month, at its pace so far. */
  forecastBytes: z.number().nullable(),
});
export type DataMonth = z.infer<typeof dataMonthSchema>;

export const dataUseSchema = z.object({
  plan: dataPlanSchema,
  month: dataMonthSchema,
  previous: dataMonthSchema,
});
export type DataUse = z.infer<typeof dataUseSchema>;

export function billingMonth(startDay: number, ms: number, timeZone: string): Period {
  const local = new TZDate(ms, timeZone);
  const startOf = (offset: number): number => {
    const [year, month] = [local.getFullYear(), local.getMonth() + offset];
    const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
    return new TZDate(year, month, Math.min(startDay, lastDay), timeZone).getTime();
  };
  const offset = startOf(0) > ms ? -1 : 0;
  return { start: startOf(offset), end: startOf(offset + 1) };
}

/** `readMs` is when the counters were last read. */
export function dataMonth(
  all: readonly DataDay[],
  { start, end }: Period,
  readMs: number,
): DataMonth {
  const days = all.filter((day) => day.start >= start && day.start < end);
  const period = { from: toInstant(start), to: toInstant(end) };
  if (days.length === 0) return { ...period, used: null, forecastBytes: null };

  const total = (field: 'downBytes' | 'upBytes' | 'countedMs') =>
    sumOf(days.map((day) => day[field]));
  const [downBytes, upBytes, countedMs] = [
    total('downBytes'),
    total('upBytes'),
    total('countedMs'),
  ];
  const untilMs = Math.min(readMs, end);
  const missingMs = untilMs - start - countedMs;
  const isShort = days.some(({ short }) => short) || missingMs > HOUR;
  const isShared = all.some((day) => day.shared && (day.start === start || day.start === end));
  const certainty = isShared && missingMs < DAY ? 'about' : isShort ? 'at-least' : 'exact';
  const forecast = ((downBytes + upBytes) * (end - start)) / countedMs;
  return {
    ...period,
    used: { downBytes, upBytes, certainty, until: toInstant(untilMs) },
    forecastBytes: countedMs >= FORECAST_FROM_MS && untilMs < end ? Math.round(forecast) : null,
  };
}

export const usedBytes = ({ used }: DataMonth): number | null =>
  used && used.downBytes + used.upBytes;

/** The highest share of the allowance that is worth an alert and has been reached, or 0. */
export const allowanceReached = (month: DataMonth, { allowanceBytes }: DataPlan): number =>
  ALERT_PERCENTS.find(
    (percent) => allowanceBytes && (usedBytes(month) ?? 0) * 100 >= allowanceBytes * percent,
  ) ?? 0;
