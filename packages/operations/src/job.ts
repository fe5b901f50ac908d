import {
  summariseRequest,
  toInstant,
  type Clock,
  type ModemErrorCode,
  type Operation,
  type OperationProblem,
  type OperationRecord,
  type OperationRequest,
  type OperationState,
  type PartName,
  type PasswordTrial,
  type Reading,
  type WifiBand,
  type WifiChange,
  type WifiPassphrase,
} from '@modem/core';
import type { ModemDriver } from '@modem/drivers';

/** What has been sent for one band, device or modem. */
export interface Sends {
  count: number;
  lastAt: number;
  /** The modem said yes to the last one. */
  accepted: boolean;
  /** How many got no answer, and so may have been carried out. */
  unanswered: number;
}

/** How long the modem had been up, at the time `at`. */
export interface Uptime {
  at: number;
  modemS: number | null;
  sessionS: number | null;
}

/** Everything needed to resume an operation. It is plain JSON and holds secrets. */
export interface Job extends OperationRecord {
  /** When the next step is due. */
  nextAt: number;
  /** The image's name on the ACS, for a remote firmware update. */
  file?: string;
  /** The Wi-Fi changes to make, once they have been worked out. */
  plan: WifiChange[];
  /** For each band that gets a passphrase, and whether evidence has shown it in use. */
  trials?: Partial<Record<WifiBand, { trial: PasswordTrial; taken: boolean | null }>>;
  sends: Record<string, Sends>;
  refusal: ModemErrorCode | null;
  uptime: Uptime | null;
  wentAway: boolean;
  /** While it waits for the modem's report: the job as it will be once its commands, if any, are in. */
  queued?: { at: number; asSent: Job | null };
  /** When a report last took queued commands. */
  deliveredAt?: number;
  /** Failed looks that count towards giving up. */
  misses: number;
}

export interface JobStore {
  /** Resolves once the job is durable. If it throws, the step stops before anything more is sent. */
  save(job: Job): Promise<void>;
}

export interface RunnerDeps {
  driver: ModemDriver;
  store: JobStore;
  clock: Clock;
  /** Another way to read the modem while the driver cannot. It can only confirm a success. */
  witness?(parts: readonly PartName[]): Promise<Reading>;
  /** The owner's copies of the passphrases, which a read on the LAN or the customer can add to. */
  passphrases?(): Promise<WifiPassphrase[]>;
  /** Whether the phone is on no network at all. */
  offline?(): Promise<boolean>;
  /** Whether the driver's last read failed in the ACS, before the modem was asked. */
  acsDown?(): boolean;
}

export type NewJob = Pick<Operation, 'id' | 'lineId' | 'route' | 'origin'> & {
  request: OperationRequest;
  file?: string;
};

export function createJob({ request, file, ...identity }: NewJob, nowMs: number): Job {
  return {
    operation: {
      ...identity,
      request: summariseRequest(request),
      state: 'running',
      stage: 'preparing',
      problem: null,
      retryAfterS: null,
      result: { unchanged: false, bands: [], channels: [], firmware: null, dropped: [] },
      startedAt: toInstant(nowMs),
      sentAt: null,
      finishedAt: null,
      revision: 0,
    },
    request,
    before: null,
    after: null,
    nextAt: nowMs,
    file,
    plan: [],
    sends: {},
    refusal: null,
    uptime: null,
    wentAway: false,
    misses: 0,
  };
}

export function endOperation(
  operation: Operation,
  state: Exclude<OperationState, 'running'>,
  problem: OperationProblem | null,
  nowMs: number,
): Operation {
  return { ...operation, state, problem, finishedAt: toInstant(nowMs) };
}

/** Stops a job that is still settling, so that it cannot undo the change that follows it. */
export function supersedeJob(job: Job, nowMs: number): Job {
  const ended = endOperation(job.operation, 'unknown', 'superseded', nowMs);
  return { ...job, operation: { ...ended, revision: ended.revision + 1 } };
}

export const jobRecord = ({ operation, request, before, after }: Job): OperationRecord => ({
  operation,
  request,
  before,
  after,
});
