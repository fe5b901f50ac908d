import { z } from 'zod';

export const decibelsSchema = z.number().min(-200).max(100);

export const signalLevelSchema = z.object({
  rsrp: decibelsSchema,
  sinr: decibelsSchema.nullable(),
  band: z.string().max(64).nullable(),
});
export type SignalLevel = z.infer<typeof signalLevelSchema>;
