import { z } from 'zod';
import { technologySchema } from '../account';
import { macSchema, type Capability } from '../modem';
import { DAY, instantSchema, MINUTE, SECOND } from '../time';
import { warningSchema } from './accepted';
import { notedPingsSchema } from './pings';
import { findingCodeSchema } from './verdict';

export const REPORT_INTERVAL_MS = 5 * MINUTE;

/** This is two missed reports and some slack. */
export const SILENT_AFTER_MS = 12 * MINUTE;

/** A reading older than this no longer describes the present. */
export const STALE_AFTER_MS = 16 * MINUTE;

/** A look-up says nothing of DNS after this long, whether it worked or not. */
export const DNS_RESULT_HOLDS_MS = 2 * MINUTE;

/**
 * `link`: the physical link was lost. `session`: the link held and the Internet session ended.
 * `connection`: one of the two, on a modem that does not tell which. `reboot`: the modem started
 * again unasked. `restart`: the customer asked for it, so it is not a fault.
 */
export const dropCauseSchema = z.enum(['link', 'session', 'connection', 'reboot', 'restart']);
export type DropCause = z.infer<typeof dropCauseSchema>;

export const areaOutageSchema = z.object({
  id: z.string(),
  area: z.string(),
  startedAt: instantSchema,
  expectedFix: instantSchema.nullable(),
});
export type AreaOutage = z.infer<typeof areaOutageSchema>;

/** Over less than this, a second's error in the readings' times would distort a mean rate. */
export const MIN_LOAD_SPELL_MS = 10 * SECOND;

const rates = { downBytesPerS: z.number().nullable(), upBytesPerS: z.number().nullable() };

/** Mean traffic between the last two readings: the line's, and its busiest devices'. */
const lineLoadSchema = z.object({
  at: instantSchema,
  /** The time between the two readings. */
  spellS: z.number().optional(),
  ...rates,
  busiest: z.array(z.object({ mac: macSchema, ...rates })),
});
export type LineLoad = z.infer<typeof lineLoadSchema>;

/** What the verdict needs beyond the modem's readings. Only the backend can know it. */
export const lineFactsSchema = z.object({
  /** Whether the modem answers the ACS. `unmanaged`: the line has no ACS. */
  contact: z.enum(['answering', 'silent', 'unmanaged']).default('unmanaged'),
  lastContactAt: instantSchema.nullable(),
  /** Whether the modem takes the ACS's calls, which carrier NAT stops. Null until it is tried. */
  wakeable: z.boolean().nullable().default(null),
  technology: technologySchema.nullable(),
  planDownKbps: z.number().nullable(),
  planUpKbps: z.number().nullable(),
  outage: areaOutageSchema.nullable(),
  /** When this modem and many others nearby fell silent together, if they have. */
  areaDownSince: instantSchema.nullish(),
  /** When the customer last asked for a restart or an update. */
  restartAskedAt: instantSchema.nullable(),
  /** The last day's drops, oldest first. Null until two readings could be compared. */
  drops: z.array(z.object({ at: instantSchema, cause: dropCauseSchema })).nullable(),
  crcPer15Min: z.number().nullable(),
  load: lineLoadSchema.nullable(),
  /** The last time that the modem was made to look up a name. */
  dns: z.object({ at: instantSchema, works: z.boolean() }).nullable(),
  /** The last few rounds of the modem's, and of the phones' at home, oldest first. */
  pings: z.array(notedPingsSchema).optional(),
  /** When each present finding began. For one with an episode, this is the episode's start. */
  since: z.partialRecord(findingCodeSchema, instantSchema),
  /** The device or repeater that each of those dates is about. */
  sinceFor: z.partialRecord(findingCodeSchema, z.string()).optional(),
  accepted: z.array(warningSchema).optional(),
});
export type LineFacts = z.infer<typeof lineFactsSchema>;

/** Spread this and fill in what is known. */
export const UNKNOWN_FACTS: LineFacts = {
  contact: 'unmanaged',
  lastContactAt: null,
  wakeable: null,
  technology: null,
  planDownKbps: null,
  planUpKbps: null,
  outage: null,
  restartAskedAt: null,
  drops: null,
  crcPer15Min: null,
  load: null,
  dns: null,
  since: {},
};

/** The last 24 hours' drops, without the restarts that the customer asked for. */
export function recentDrops(facts: LineFacts, nowMs: number): LineFacts['drops'] {
  return (
    facts.drops?.filter(({ at, cause }) => cause !== 'restart' && nowMs - Date.parse(at) < DAY) ??
    null
  );
}

export type LinePlan = Pick<LineFacts, 'technology' | 'planDownKbps' | 'planUpKbps'>;

/** What is known of a line from its record alone. */
export function factsOfPlan({ technology, planDownKbps, planUpKbps }: LinePlan): LineFacts {
  return { ...UNKNOWN_FACTS, technology, planDownKbps, planUpKbps };
}

const NEED_A_CALL: readonly Capability[] = [
  'firmware',
  'neighbour-scan',
  'download-test',
  'upload-test',
  'ping-test',
];

/** What the ACS can have the modem do on request. Anything else can wait for its next report. */
export const usableCapabilities = (all: Capability[], { wakeable }: LineFacts): Capability[] =>
  wakeable === false ? all.filter((each) => !NEED_A_CALL.includes(each)) : all;
