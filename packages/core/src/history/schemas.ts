import { z } from 'zod';
import { route } from '../api';
import { dropCauseSchema } from '../line';
import { instantSchema } from '../time';
import { dataPlanSchema, dataUseSchema } from './data-use';
import { lineMetricSchema } from './metrics';

export const lineRangeSchema = z.enum(['24h', '7d', '30d']);
export type LineRange = z.infer<typeof lineRangeSchema>;

const availabilitySchema = z.enum(['up', 'down', 'restart', 'unobserved']);
export type Availability = z.infer<typeof availabilitySchema>;

const lineDropSchema = z.object({
  startedAt: instantSchema,
  /** Null while it lasts. */
  endedAt: instantSchema.nullable(),
  cause: dropCauseSchema,
  lengthS: z.number(),
  /** True: it may have been longer than `lengthS`. False: it was no longer. */
  atLeast: z.boolean(),
});
export type LineDrop = z.infer<typeof lineDropSchema>;

/** `at` is in ms since 1970. A point without values marks a gap. */
const pointSchema = z.object({
  at: z.number(),
  mean: z.number().nullable(),
  lowest: z.number().nullable(),
});
export type LinePoint = z.infer<typeof pointSchema>;

export const lineHistorySchema = z.object({
  from: instantSchema,
  to: instantSchema,
  /** They cover the whole range, in order. Times are in ms since 1970. */
  spans: z.array(z.object({ from: z.number(), to: z.number(), state: availabilitySchema })),
  /** Of the observed time, leaving out restarts that the customer asked for. */
  availabilityPercent: z.number().nullable(),
  observedPercent: z.number(),
  downS: z.number(),
  /** Newest first, with the restarts that the customer asked for. */
  drops: z.array(lineDropSchema),
  series: z.partialRecord(lineMetricSchema, z.array(pointSchema)),
});
export type LineHistory = z.infer<typeof lineHistorySchema>;

export const historyRoutes = {
  history: route({
    method: 'GET',
    path: '/lines/:id/history',
    summary: "The line's availability, drops and figures over time",
    query: z.object({ range: lineRangeSchema.default('24h') }),
    response: lineHistorySchema,
  }),
  dataUse: route({
    method: 'GET',
    path: '/lines/:id/data-use',
    summary: 'What the line has carried in this billing month and the last, with a forecast',
    response: dataUseSchema,
  }),
  setDataPlan: route({
    method: 'PUT',
    path: '/lines/:id/data-plan',
    summary: 'Set the billing day, and the allowance that alerts at 80% and 100%',
    body: dataPlanSchema,
  }),
};
