// What a finished test leaves in History. Null always means "not measured".
import { z } from 'zod';
import { checkupDataSchema } from '../checkup';
import type { Grade } from '../line';
import { decibelsSchema, macSchema, signalLevelSchema } from '../modem';
import { instantSchema } from '../time';

export const MAX_TEST_TARGETS = 12;
export const MAX_SIGNAL_SPOTS = 12;
export const MAX_TEST_NAME_LENGTH = 40;

const amount = z.number().min(0).max(1e12);
const measured = amount.nullable();

export const testNameSchema = z.string().trim().min(1).max(MAX_TEST_NAME_LENGTH);

const testStatusSchema = z.enum(['ok', 'warn', 'fail']);
export type TestStatus = z.infer<typeof testStatusSchema>;

const STATUS_OF_GRADE = { good: 'ok', unknown: 'ok', fair: 'warn', poor: 'fail' } as const;
export const testStatusOf = (grade: Grade): TestStatus => STATUS_OF_GRADE[grade];

const transferSchema = z.object({ downMbps: amount, upMbps: measured, pingMs: measured });

const speedMeasurementSchema = transferSchema.extend({
  jitterMs: measured,
  /** The ping while the download, and then the upload, filled the line. */
  downPingMs: measured,
  upPingMs: measured,
  /** Mbit/s at each `SPEED_STEP_MS`. Empty for a test on the modem. */
  downTrace: z.array(amount).max(64),
  upTrace: z.array(amount).max(64),
});
export type SpeedMeasurement = z.infer<typeof speedMeasurementSchema>;

/** The slowest stretch between a device and the Internet. */
/** `busy`: other traffic was filling the line. */
const speedLimitSchema = z.enum(['line', 'wifi', 'repeater', 'busy', 'unknown']);

const speedDataSchema = speedMeasurementSchema.extend({
  /** What the line could carry at the time, and what says so. */
  expected: z
    .object({ basis: z.enum(['sync', 'plan']), downMbps: amount, upMbps: measured })
    .nullable(),
  limit: speedLimitSchema,
});
export type SpeedData = z.infer<typeof speedDataSchema>;

const targetResultSchema = z.object({
  name: testNameSchema,
  /** `error`: something answered, but not with what was asked for. */
  outcome: z.enum(['ok', 'dns-failure', 'no-answer', 'error']),
  ms: measured,
  /** Whether it was asked for by name, so that its outcome says something of DNS. */
  byName: z.boolean(),
});
export type TargetResult = z.infer<typeof targetResultSchema>;

const targetsDataSchema = z.object({
  items: z.array(targetResultSchema).min(1).max(MAX_TEST_TARGETS),
});

const signalSpotSchema = signalLevelSchema.extend({ name: testNameSchema });
export type SignalSpot = z.infer<typeof signalSpotSchema>;

const signalDataSchema = signalLevelSchema.extend({
  setup: z.enum(['indoor', 'antenna']),
  /** The places that were compared, the best first. */
  spots: z.array(signalSpotSchema).max(MAX_SIGNAL_SPOTS),
});

const wifiDataSchema = transferSchema.extend({
  mac: macSchema.nullable(),
  name: z.string().max(256).nullable(),
  /** False: worked out from the modem's link rate. */
  measured: z.boolean(),
  linkMbps: measured,
  rssiDbm: decibelsSchema.nullable(),
  limit: speedLimitSchema,
});

const resultOf = <const Kind extends string, Data extends z.ZodType>(kind: Kind, data: Data) =>
  z.object({
    /** Chosen by whoever ran the test, so that sending it twice stores it once. */
    id: z.uuid(),
    lineId: z.string().max(64),
    kind: z.literal(kind),
    startedAt: instantSchema,
    ranOn: z.enum(['phone', 'modem', 'server']),
    status: testStatusSchema,
    data,
  });

export const testResultSchema = z.discriminatedUnion('kind', [
  resultOf('speed', speedDataSchema),
  resultOf('reach', targetsDataSchema),
  resultOf('browse', targetsDataSchema),
  resultOf('signal', signalDataSchema),
  resultOf('wifi', wifiDataSchema),
  resultOf('checkup', checkupDataSchema),
]);
export type TestResult = z.infer<typeof testResultSchema>;
export type TestKind = TestResult['kind'];
export type TestResultOf<Kind extends TestKind> = Extract<TestResult, { kind: Kind }>;

/** What a test concludes, before it is given an id, a line, a time and a place. */
export type TestFinding<Kind extends TestKind = TestKind> = Kind extends TestKind
  ? Pick<TestResultOf<Kind>, 'kind' | 'status' | 'data'>
  : never;

export const testKindSchema = z.enum(testResultSchema.options.map(({ shape }) => shape.kind.value));
