import { z } from 'zod';
import { localHour } from '../periods';

/** `unsteady`: the line keeps dropping, or its signal is getting worse. */
export const ALERT_KINDS = ['down', 'back', 'unsteady'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const hourSchema = z.number().int().min(0).max(23);

export const alertSettingsSchema = z.object({
  down: z.boolean(),
  back: z.boolean(),
  unsteady: z.boolean(),
  /** Hours on the line's clock in which alerts wait. Null: they never do. */
  quiet: z.object({ fromHour: hourSchema, toHour: hourSchema }).nullable(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const USUAL_QUIET_HOURS = { fromHour: 23, toHour: 7 };

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  down: true,
  back: true,
  unsteady: true,
  quiet: USUAL_QUIET_HOURS,
};

export function isQuietTime({ quiet }: AlertSettings, nowMs: number, timeZone: string): boolean {
  if (!quiet) return false;
  const hoursAfterStart = (hour: number): number => (hour - quiet.fromHour + 24) % 24;
  return hoursAfterStart(localHour(nowMs, timeZone)) < hoursAfterStart(quiet.toHour);
}
