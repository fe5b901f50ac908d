import { z } from 'zod';
import { route } from '../api';
import { readingSchema } from '../modem';
import { warningSchema } from './accepted';
import { lineFactsSchema } from './facts';
import { lineSnapshotSchema } from './snapshot';

const MAX_UPLOADED_DEVICES = 1024;

export const lineRoutes = {
  snapshot: route({
    method: 'GET',
    path: '/lines/:id/snapshot',
    summary: "The modem's latest readings and the verdict on them",
    query: z.object({
      /**
       * `watch` answers at once and wakes the modem if its reading is over 25 s old; `now` waits a
       * few seconds for a new reading; `never` leaves the modem alone.
       */
      wake: z.enum(['watch', 'now', 'never']).default('watch'),
    }),
    response: lineSnapshotSchema,
  }),
  checkDns: route({
    method: 'POST',
    path: '/lines/:id/dns-check',
    summary: 'Have the modem look up a name; the verdict takes in the result',
    query: z.object({
      /** `watch` shares a look-up of the last 45 s; `now` only one of the last few seconds. */
      wake: z.enum(['watch', 'now']).default('watch'),
    }),
    /** Both are null when DNS could not be checked. */
    response: z.object({ works: z.boolean().nullable(), dns: lineFactsSchema.shape.dns }),
    limits: { perMinute: 12 },
  }),
  acceptWarning: route({
    method: 'POST',
    path: '/lines/:id/accepted-warnings',
    summary: 'Accept a standing warning about the home, which makes it a note, or take that back',
    body: warningSchema.extend({ accepted: z.boolean() }),
  }),
  upload: route({
    method: 'POST',
    path: '/lines/:id/readings',
    summary: 'Record what a phone read at home; on a line with an ACS, only its drops and findings',
    body: readingSchema.refine(
      ({ devices }) => (devices?.length ?? 0) <= MAX_UPLOADED_DEVICES,
      `At most ${MAX_UPLOADED_DEVICES} devices`,
    ),
    limits: { bodyBytes: 512 * 1024, perMinute: 120 },
  }),
};
