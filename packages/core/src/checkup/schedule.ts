import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { instantSchema } from '../time';

export const checkupFrequencySchema = z.enum(['off', 'weekly', 'monthly']);
export type CheckupFrequency = z.infer<typeof checkupFrequencySchema>;

export const checkupScheduleSchema = z.object({
  frequency: checkupFrequencySchema,
  nextAt: instantSchema.nullable(),
});
export type CheckupSchedule = z.infer<typeof checkupScheduleSchema>;

const REMINDER_HOUR = 18;

/**
 * The first reminder after `afterMs`, on the weekday or date on which the schedule was set. Each is
 * counted from that day, so the 31st comes back after a shorter month has had its last day.
 */
export function nextCheckupMs(
  frequency: Exclude<CheckupFrequency, 'off'>,
  setMs: number,
  afterMs: number,
  timeZone: string,
): number {
  const set = new TZDate(setMs, timeZone);
  const [year, month, day] = [set.getFullYear(), set.getMonth(), set.getDate()];
  const at = (m: number, d: number): number =>
    new TZDate(year, m, d, REMINDER_HOUR, timeZone).getTime();
  const lastDayOf = (m: number): number => new Date(Date.UTC(year, m + 1, 0)).getUTCDate();

  for (let count = 1; ; count++) {
    const due =
      frequency === 'weekly'
        ? at(month, day + 7 * count)
        : at(month + count, Math.min(day, lastDayOf(month + count)));
    if (due > afterMs) return due;
  }
}
