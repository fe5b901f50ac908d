import { z } from 'zod';
import { route } from '../api';
import { lineRangeSchema } from '../history';
import { verdictSchema } from '../line';
import { languageSchema } from '../text';
import { instantSchema } from '../time';
import { alertSettingsSchema } from './alerts';
import {
  declineSchema,
  episodeSchema,
  momentSchema,
  patternSchema,
  suspectedOutageSchema,
} from './schemas';

export const MAX_EPISODES = 2000;

const timeSchema = z.iso.datetime({ offset: true });

export const timelineRoutes = {
  timeline: route({
    method: 'GET',
    path: '/lines/:id/timeline',
    summary: `What went wrong, newest first, at most ${MAX_EPISODES}; by default in the last 24 hours`,
    query: z.object({ from: timeSchema.optional(), to: timeSchema.optional() }),
    response: z.array(episodeSchema),
  }),
  moment: route({
    method: 'GET',
    path: '/lines/:id/moment',
    summary: 'The line and its busiest devices around a time; by default now',
    query: z.object({ at: timeSchema.optional() }),
    response: momentSchema,
  }),
  patterns: route({
    method: 'GET',
    path: '/lines/:id/patterns',
    summary: 'What has kept happening, or got worse, in the last two weeks',
    response: z.array(patternSchema),
  }),
  report: route({
    method: 'GET',
    path: '/lines/:id/report',
    summary: "A PDF of the line's drops, episodes, figures and speed tests",
    query: z.object({
      range: lineRangeSchema.default('30d'),
      language: languageSchema.default('en'),
    }),
    response: z.object({ fileName: z.string(), base64: z.string() }),
    limits: { perMinute: 6 },
  }),
  lineStates: route({
    method: 'GET',
    path: '/line-states',
    summary: "The verdict on each of the account's lines that has been read, waking no modem",
    response: z.array(
      verdictSchema
        .pick({ code: true, culprit: true })
        .extend({ lineId: z.string(), readAt: instantSchema.nullable() }),
    ),
  }),
  alertSettings: route({
    method: 'GET',
    path: '/lines/:id/alerts',
    summary: 'Which alerts this line sends, and when',
    response: alertSettingsSchema,
  }),
  setAlertSettings: route({
    method: 'PUT',
    path: '/lines/:id/alerts',
    summary: 'Choose which alerts this line sends, and when',
    body: alertSettingsSchema.refine(
      ({ quiet }) => !quiet || quiet.fromHour !== quiet.toHour,
      'quiet hours must end at another hour',
    ),
  }),
  suspectedOutages: route({
    method: 'GET',
    path: '/operator/suspected-outages',
    summary: 'Areas where many modems fell silent together, now or in the last week, newest first',
    access: 'operator',
    response: z.array(suspectedOutageSchema),
  }),
  worseningLines: route({
    method: 'GET',
    path: '/operator/worsening-lines',
    summary: 'Lines whose signal has fallen over two weeks, by number',
    access: 'operator',
    query: z.object({
      /** The last number of the previous page. */
      after: z.string().max(64).default(''),
      limit: z.coerce.number<number>().int().min(1).max(1000).default(200),
    }),
    response: z.array(
      z.object({
        number: z.string(),
        area: z.string().nullable(),
        since: instantSchema,
        declines: z.array(declineSchema),
      }),
    ),
  }),
};
