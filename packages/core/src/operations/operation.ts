import { z } from 'zod';
import {
  macSchema,
  modemErrorCodeSchema,
  radioBandSchema,
  signalLevelSchema,
  sourceSchema,
  wifiBandSchema,
} from '../modem';
import { radioEditSchema } from '../settings';
import { instantSchema } from '../time';
import { wifiStateSchema } from '../wifi';
import { operationRequestSchema, requestSummarySchema } from './request';

export const operationIdSchema = z.string().regex(/^[\w-]{8,48}$/);

/** `unknown`: the change may have been made, and there was no way to find out. */
const operationStateSchema = z.enum(['running', 'done', 'failed', 'unknown']);
export type OperationState = z.infer<typeof operationStateSchema>;

const operationStageSchema = z.enum([
  /** Reading the modem. Nothing has been sent. */
  'preparing',
  /** The modem cannot be woken, so the change waits for its next report. It can be cancelled. */
  'queued',
  'sending',
  /** Sent. The modem answers, and does not show the change yet. */
  'waiting',
  /** Sent. The modem does not answer. */
  'away',
  /** A Wi-Fi change or block that is still unconfirmed after 60 s. It holds nothing else off. */
  'settling',
  /** The line did not come back, so the old setting is being put back. */
  'undoing',
]);
export type OperationStage = z.infer<typeof operationStageSchema>;

export const operationProblemSchema = z.enum([
  ...modemErrorCodeSchema.options,
  /** The modem did not come back in time. */
  'silent',
  /** The modem answers, and shows that the change was not made. */
  'not-applied',
  'partly-applied',
  /** The line did not come back, and the modem has its old setting again. */
  'undone',
  'undo-failed',
  /** The modem answers, but does not report what would prove the change. */
  'unverifiable',
  'band-missing',
  /** The guest network cannot run while every band is off. */
  'radio-off',
  /** It waited too long to be sent, so it never was. */
  'expired',
  'cancelled',
  /** The modem cannot be woken, and this kind of change is never left to wait for its report. */
  'cannot-wake',
  /** A later change took its place before it was confirmed. */
  'superseded',
  /** The phone that was carrying it out has not reported back. */
  'phone-silent',
  /** The backend was carrying it out, and this phone has lost touch with the backend. */
  'backend-silent',
  /** The operator's ACS was down, so the modem's silence says nothing of the modem. */
  'acs-down',
]);
export type OperationProblem = z.infer<typeof operationProblemSchema>;

const operationOriginSchema = z.enum(['customer', 'operator', 'timer', 'optimiser']);
export type OperationOrigin = z.infer<typeof operationOriginSchema>;

export const MAX_TRIAL_STATIONS = 24;

/** What devices can tell of a passphrase that has not been read back. */
const passwordTrialSchema = z.object({
  renamed: z.boolean(),
  /** Some of the devices that were on the network before. */
  stations: z.array(macSchema).max(MAX_TRIAL_STATIONS),
});
export type PasswordTrial = z.infer<typeof passwordTrialSchema>;

const bandResultSchema = z.object({
  band: wifiBandSchema,
  applied: z.boolean(),
  /**
   * The new passphrase: `accepted` when it cannot be read back but other evidence shows it in use,
   * and `unconfirmed` until then. Null when there is none, or the modem does not have it.
   */
  password: z.enum(['read-back', 'accepted', 'unconfirmed']).nullable(),
  trial: passwordTrialSchema.optional(),
});
export type BandResult = z.infer<typeof bandResultSchema>;

const channelResultSchema = z.object({
  band: radioBandSchema,
  before: z.number().nullable(),
  after: z.number().nullable(),
  /** Chosen from a scan of the neighbours, or left to the modem. */
  method: z.enum(['scan', 'auto']),
});
export type ChannelResult = z.infer<typeof channelResultSchema>;

export const MAX_DROPPED_DEVICES = 512;

const operationResultSchema = z.object({
  /** The modem was already as asked, so nothing was sent. */
  unchanged: z.boolean(),
  bands: z.array(bandResultSchema).max(4),
  channels: z.array(channelResultSchema).max(3),
  firmware: z.object({ before: z.string().nullable(), after: z.string().nullable() }).nullable(),
  /** What a mobile modem was set to, stored before anything is sent, and its signal. */
  radio: z
    .object({
      was: radioEditSchema,
      wasOnline: z.boolean(),
      before: signalLevelSchema.nullable(),
      after: signalLevelSchema.nullable(),
    })
    .optional(),
  /** The modem that it was sent to. Another one's readings say nothing of it. */
  serial: z.string().max(128).nullable().optional(),
  /** The phone had no network when it gave up waiting for the modem. */
  phoneOffline: z.boolean().optional(),
  /** The devices that were connected to what changed. */
  dropped: z.array(macSchema).max(MAX_DROPPED_DEVICES),
  /** Addresses that a block left out, since the modem blocks by IP address and they have none. */
  unaddressed: z.array(macSchema).optional(),
  /** Whether each address of a block was blocked when first read, and when last read. */
  addresses: z
    .array(z.object({ mac: macSchema, before: z.boolean(), after: z.boolean() }))
    .optional(),
});
export type OperationResult = z.infer<typeof operationResultSchema>;

/** One change to a modem and how it stands. It holds no secret. */
export const operationSchema = z.object({
  id: operationIdSchema,
  lineId: z.string().max(64),
  request: requestSummarySchema,
  /** `local`: a phone carries it out on the LAN. `remote`: the server does. It never changes. */
  route: sourceSchema,
  origin: operationOriginSchema,
  state: operationStateSchema,
  stage: operationStageSchema,
  problem: operationProblemSchema.nullable(),
  retryAfterS: z.number().nullable(),
  result: operationResultSchema,
  startedAt: instantSchema,
  sentAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  /** Set if the modem cannot be woken: when the report is due that takes or confirms the change. */
  reportDueAt: instantSchema.optional(),
  /** Rises with every change, so that a late or repeated copy can be told from a new one. */
  revision: z.int().min(0).max(1_000_000),
});
export type Operation = z.infer<typeof operationSchema>;

export const operationOutcomeSchema = operationSchema
  .pick({ problem: true, result: true })
  .extend({ state: operationStateSchema.extract(['done', 'failed']) });
export type OperationOutcome = z.infer<typeof operationOutcomeSchema>;

/** An operation with its secrets: what passphrase copies and backups are made from. */
export const operationRecordSchema = z.object({
  operation: operationSchema,
  request: operationRequestSchema,
  /** The Wi-Fi before anything was sent, and as last read afterwards. */
  before: wifiStateSchema.nullable(),
  after: wifiStateSchema.nullable(),
});
export type OperationRecord = z.infer<typeof operationRecordSchema>;

/** `asked` has the passphrases, so that the outcome can be judged even if the phone never reports. */
export const operationLeaseSchema = operationSchema.extend({
  asked: operationRequestSchema.optional(),
});
export type OperationLease = z.infer<typeof operationLeaseSchema>;

/** The backend's promise to end a guest period. It stays until that has been done. */
export const operationTimerSchema = z.object({
  /** `guest`. */
  target: z.string(),
  endsAt: instantSchema,
});
export type OperationTimer = z.infer<typeof operationTimerSchema>;
