import { z } from 'zod';
import { lineHistorySchema } from '../history';
import { findingCodeSchema, lineFigureSchema, verdictSchema } from '../line';
import { instantSchema } from '../time';

export const episodeSchema = z.object({
  code: findingCodeSchema,
  culprit: verdictSchema.shape.culprit,
  /** Both are right to within one of the modem's reports. */
  from: instantSchema,
  /** Null while it lasts. */
  to: instantSchema.nullable(),
  /** It may have gone on into a time that was not observed. */
  atLeast: z.boolean(),
  /** Null unless a device is named. */
  mac: z.string().nullable(),
  /** What the modem called the device or the repeater. */
  name: z.string().nullable(),
  /** How often the connection was lost in it. */
  drops: z.number(),
  /** The figures when it began. */
  evidence: z.array(lineFigureSchema),
});
export type Episode = z.infer<typeof episodeSchema>;

/** Something that happens at the same time on most days. */
const habitSchema = z.object({
  kind: z.literal('habit'),
  what: z.enum(['full', 'drops', 'weak-wifi', 'crowded', 'signal']),
  /** In the line's time zone. */
  fromHour: z.number(),
  days: z.number(),
  /** The device that is named in most of its episodes. */
  mac: z.string().nullable(),
  name: z.string().nullable(),
});
export type Habit = z.infer<typeof habitSchema>;

/** A signal that has fallen over two weeks, with its daily mean then and now. */
export const declineSchema = z.object({
  kind: z.literal('decline'),
  metric: z.enum(['marginDown', 'rxPower', 'rsrp', 'sinr']),
  before: z.number(),
  now: z.number(),
});
export type Decline = z.infer<typeof declineSchema>;

export const patternSchema = z.discriminatedUnion('kind', [habitSchema, declineSchema]);
export type Pattern = z.infer<typeof patternSchema>;

/** The line and its busiest devices around a time, in the finest detail that is still kept. */
export const momentSchema = lineHistorySchema
  .pick({ from: true, to: true, spans: true, series: true })
  .extend({
    /** What each point of the charts stands for. */
    detail: z.enum(['sample', 'hour', 'day']),
    /** The times that readings speak for, in ms since 1970. */
    readings: z.array(z.object({ from: z.number(), to: z.number() })),
    episodes: z.array(episodeSchema),
    /** The busiest first. A point is the mean of both directions up to its time, or a gap. */
    devices: z.array(
      z.object({
        mac: z.string(),
        name: z.string().nullable(),
        points: z.array(z.object({ at: z.number(), kbps: z.number().nullable() })),
      }),
    ),
  });
export type Moment = z.infer<typeof momentSchema>;

export const suspectedOutageSchema = z.object({
  id: z.string(),
  area: z.string(),
  /** When the last of the silent modems was heard. */
  startedAt: instantSchema,
  /** Null while it lasts. */
  endedAt: instantSchema.nullable(),
  /** How many modems fell silent together, and how many the area has. */
  silent: z.number(),
  modems: z.number(),
});
export type SuspectedOutage = z.infer<typeof suspectedOutageSchema>;
