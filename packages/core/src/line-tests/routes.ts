import { z } from 'zod';
import { route, topic } from '../api';
import { pingRoundSchema } from '../line';
import { lineReadingSchema } from '../modem';
import { MEBIBYTE } from '../numbers';
import { instantSchema } from '../time';
import { testFailureSchema } from './errors';
import { testKindSchema, testResultSchema } from './results';
import { areaTestSetupsSchema, testSetupSchema } from './setup';

/** Older results of a kind make room for new ones. */
export const KEPT_TESTS_PER_KIND = 100;

const modemTestKindSchema = z.enum(['speed', 'reach']);
export type ModemTestKind = z.infer<typeof modemTestKindSchema>;

export const speedPhaseSchema = z.enum(['ping', 'download', 'upload']);
export type SpeedPhase = z.infer<typeof speedPhaseSchema>;

const modemTestSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('running'), phase: speedPhaseSchema }),
  z.object({ state: z.literal('done'), result: testResultSchema }),
  z.object({ state: z.literal('failed'), failure: testFailureSchema }),
]);
export type ModemTest = z.infer<typeof modemTestSchema>;

const liveSignalSchema = z.object({
  at: instantSchema,
  /** Null: the modem did not answer. */
  line: lineReadingSchema.nullable(),
});
export type LiveSignal = z.infer<typeof liveSignalSchema>;

/** The backend acknowledges this socket event at once, so that a phone can time the round trip. */
export const ECHO_EVENT = 'echo';

export const signalTopic = topic('signal', liveSignalSchema);

const SPEED_LIMITS = { perMinute: 3000, bodyBytes: 256 * MEBIBYTE };

const speedUpload = <const Method extends 'POST' | 'PUT'>(method: Method, summary: string) =>
  route({
    method,
    summary,
    path: '/speed/:pass/empty.php',
    access: 'public',
    limits: SPEED_LIMITS,
  });

export const lineTestRoutes = {
  history: route({
    method: 'GET',
    path: '/lines/:id/tests',
    summary: "The line's test results, newest first",
    query: z.object({
      kind: testKindSchema.optional(),
      limit: z.coerce.number<number>().int().min(1).max(600).default(20),
    }),
    response: z.array(testResultSchema),
  }),
  save: route({
    method: 'POST',
    path: '/lines/:id/tests',
    summary: 'Store a test result. One with the same id is stored once',
    body: testResultSchema,
    limits: { perMinute: 60 },
  }),
  savePings: route({
    method: 'POST',
    path: '/lines/:id/pings',
    summary: 'Record a round of pings that a phone has just made over the home Wi-Fi',
    body: pingRoundSchema.refine(({ lost, sent }) => lost < sent, 'some must have come back'),
    limits: { perMinute: 10 },
  }),
  setup: route({
    method: 'GET',
    path: '/lines/:id/test-setup',
    summary: "Where this line's tests are aimed",
    response: testSetupSchema,
  }),
  replaceSetups: route({
    method: 'PUT',
    path: '/operator/test-setups',
    summary: "Replace every area's speed server, services and pages",
    access: 'operator',
    body: areaTestSetupsSchema,
    limits: { bodyBytes: 4 * MEBIBYTE },
  }),
  startOnModem: route({
    method: 'PUT',
    path: '/lines/:id/modem-tests/:testId',
    summary: 'Start a test on the modem, once for each id. Its result goes to History',
    body: z.object({ kind: modemTestKindSchema }),
    response: modemTestSchema,
    limits: { perMinute: 10 },
  }),
  onModem: route({
    method: 'GET',
    path: '/lines/:id/modem-tests/:testId',
    summary: 'How far a test on the modem has got',
    response: modemTestSchema,
  }),
  cancelOnModem: route({
    method: 'DELETE',
    path: '/lines/:id/modem-tests/:testId',
    summary: 'Stop a test on the modem after its present step, with no result',
  }),
  signal: route({
    method: 'GET',
    path: '/lines/:id/signal',
    summary: "An FWA modem's signal now, for when the socket is down",
    response: liveSignalSchema,
    limits: { perMinute: 30 },
  }),
  speedPass: route({
    method: 'POST',
    path: '/lines/:id/speed-passes',
    summary: "The folder of this server's LibreSpeed endpoints, open to this line for ten minutes",
    response: z.object({ path: z.string() }),
    limits: { perMinute: 10 },
  }),
  speedDownload: route({
    method: 'GET',
    path: '/speed/:pass/garbage.php',
    summary: '`ckSize` MiB of random bytes',
    access: 'public',
    query: z.object({ ckSize: z.coerce.number<number>().int().min(1).max(1024).default(4) }),
    limits: SPEED_LIMITS,
  }),
  speedPing: route({
    method: 'GET',
    path: '/speed/:pass/empty.php',
    summary: 'An empty answer, to time a round trip',
    access: 'public',
    limits: SPEED_LIMITS,
  }),
  speedUpload: speedUpload('POST', 'Discard the body, and answer once all of it has arrived'),
  speedUploadByModem: speedUpload('PUT', 'The same, as TR-143 sends it'),
  speedAddress: route({
    method: 'GET',
    path: '/speed/:pass/getIP.php',
    summary: "The caller's address",
    access: 'public',
    response: z.object({ processedString: z.string(), rawIspInfo: z.literal('') }),
  }),
};
