import { z } from 'zod';
import { route } from '../api';
import { dropCauseSchema } from '../line';
import { readingSchema } from '../modem';
import { instantSchema } from '../time';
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

const lineHistorySchema = z.object({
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

const MAX_UPLOADED_DEVICES = 1024;

export const historyRoutes = {
  history: route({
    method: 'GET',
    path: '/lines/:id/history',
    summary: "The line's availability, drops and figures over time",
    query: z.object({ range: lineRangeSchema.default('24h') }),
    response: lineHistorySchema,
  }),
  checkDns: route({
    method: 'POST',
    path: '/lines/:id/dns-check',
    summary: 'Have the modem look up a name, unless it just has; the verdict takes in the result',
    response: z.object({ works: z.boolean().nullable() }),
    limits: { perMinute: 12 },
  }),
  upload: route({
    method: 'POST',
    path: '/lines/:id/readings',
    summary: 'Record what a phone read at home, on a line that has no ACS',
    body: readingSchema.refine(
      ({ devices }) => (devices?.length ?? 0) <= MAX_UPLOADED_DEVICES,
      `At most ${MAX_UPLOADED_DEVICES} devices`,
    ),
    limits: { bodyBytes: 512 * 1024, perMinute: 120 },
  }),
};
