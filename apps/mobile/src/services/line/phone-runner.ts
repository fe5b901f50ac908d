// Carries out this phone's operations on the LAN, with or without the backend.
import {
  lineRoutes,
  ModemError,
  operationRoutes,
  requestsOverlap,
  SECOND,
  systemClock,
  type Operation,
  type OperationRequest,
  type Reading,
} from '@modem/core';
import { serialQueue } from '@modem/drivers';
import {
  advanceJob,
  createJob,
  endOperation,
  jobRecord,
  supersedeJob,
  type Job,
} from '@modem/operations';
import { currentLine } from '@/stores/line.store';
import { useModeStore } from '@/stores/mode.store';
import { noteOperations } from '@/stores/operations.store';
import { api, NetworkError, refusedAs } from '../backend/api';
import { reportError } from '../platform/crash';
import { isExpected } from '../backend/errors';
import { lanDriver } from './lan-link';
import { enqueue } from '../backend/outbox';
import { keepPassphrasesOf } from './passphrases';
import { accountStorage } from '../platform/storage';

const LEASE_TIMEOUT_MS = 3 * SECOND;
const AFTER_FAULT_MS = 10 * SECOND;
const ENDED_KEPT = 10;

interface Stored {
  jobs: Job[];
  /** Without their secrets, for the activity list while there is no backend. */
  ended: Operation[];
}

export interface PhoneRunner {
  /** Resolves once stored operations are known again. */
  ready: Promise<void>;
  run(id: string, request: OperationRequest): Promise<Operation>;
  /** Stops what is still settling and would undo this request. */
  makeWayFor(request: OperationRequest): Promise<void>;
  owns(id: string): boolean;
  /** Leaves unfinished jobs stored, for the next runner of this line. */
  stop(): void;
}

class Stopped extends Error {}

/** What the backend sees of the modem, for when the change has put the phone on mobile data. */
async function witness(lineId: string): Promise<Reading> {
  try {
    const input = { params: { id: lineId }, query: { wake: 'watch' } } as const;
    return await api(lineRoutes.snapshot, input, { timeoutMs: LEASE_TIMEOUT_MS });
  } catch (error) {
    throw isExpected(error) ? new ModemError('unreachable', 'the backend is away') : error;
  }
}

/** Whether the backend now holds off other phones. Throws if another change is in the way. */
async function takeLease(operation: Operation): Promise<boolean> {
  if (useModeStore.getState().backend === 'down') return false;
  try {
    const input = { params: { id: operation.lineId }, body: operation };
    await api(operationRoutes.lease, input, { timeoutMs: LEASE_TIMEOUT_MS });
    return true;
  } catch (error) {
    if (refusedAs(error, 'conflict') || !isExpected(error)) throw error;
    return false;
  }
}

export function createPhoneRunner(lineId: string): PhoneRunner {
  const key = `operations.${lineId}`;
  const oneStepAtATime = serialQueue();
  const oneSaveAtATime = serialQueue();
  let stored: Stored = { jobs: [], ended: [] };
  let stopped = false;

  const find = (id: string): Job | undefined => stored.jobs.find((job) => job.operation.id === id);
  const all = (): Operation[] => [...stored.jobs.map((job) => job.operation), ...stored.ended];

  /** Nothing may be written once the line is closed, as when sign-out has wiped the phone. */
  function unlessStopped(write: () => Promise<void>): Promise<void> {
    return stopped || currentLine()?.id !== lineId ? Promise.reject(new Stopped()) : write();
  }

  const save = (job: Job): Promise<void> =>
    oneSaveAtATime(async () => {
      const { operation } = job;
      if (stored.ended.some(({ id }) => id === operation.id)) throw new Stopped();
      // The job goes last: a crash in between repeats these, and neither minds.
      if (operation.revision > (find(operation.id)?.operation.revision ?? 0)) {
        const report = { params: { id: lineId }, body: jobRecord(job) };
        await unlessStopped(() => keepPassphrasesOf(report.body));
        const replaces = `operation.${operation.id}`;
        await unlessStopped(() => enqueue(operationRoutes.report, report, { replaces }));
      }
      const others = stored.jobs.filter((other) => other.operation.id !== operation.id);
      const next =
        operation.state === 'running'
          ? { jobs: [...others, job], ended: stored.ended }
          : { jobs: others, ended: [operation, ...stored.ended].slice(0, ENDED_KEPT) };
      await unlessStopped(() => accountStorage.set(key, next));
      stored = next;
      if (!stopped) noteOperations([operation]);
    });

  const deps = {
    driver: lanDriver(lineId),
    store: { save },
    clock: systemClock,
    witness: () => witness(lineId),
  };

  async function step(id: string): Promise<void> {
    const job = find(id);
    if (job && !stopped) await advanceJob(job, deps);
  }

  async function drive(id: string): Promise<void> {
    for (let job = find(id); job && !stopped; job = find(id)) {
      await systemClock.sleep(Math.min(job.nextAt - Date.now(), AFTER_FAULT_MS));
      try {
        await oneStepAtATime(() => step(id));
      } catch (error) {
        if (error instanceof Stopped) return;
        reportError(error, 'advance an operation');
        await systemClock.sleep(AFTER_FAULT_MS);
      }
    }
  }

  async function resume(): Promise<void> {
    stored = (await accountStorage.get<Stored>(key)) ?? stored;
    if (stopped) return;
    noteOperations(all());
    for (const { operation } of stored.jobs) void drive(operation.id);
  }

  async function makeWayFor(request: OperationRequest): Promise<void> {
    const replaced = stored.jobs.filter((job) => requestsOverlap(request, job.request));
    for (const job of replaced) await save(supersedeJob(job, Date.now()));
  }

  async function run(id: string, request: OperationRequest): Promise<Operation> {
    const job = createJob({ id, lineId, request, route: 'local', origin: 'customer' }, Date.now());
    const leased = await takeLease(job.operation);
    if (!leased && request.kind === 'firmware') {
      // Only the backend knows of other phones' updates. If just its reply was lost, free the lease.
      const ended = endOperation(job.operation, 'failed', 'expired', Date.now());
      const body = { ...jobRecord(job), operation: { ...ended, revision: 1 } };
      await enqueue(operationRoutes.report, { params: { id: lineId }, body });
      throw new NetworkError('no lease for a firmware update');
    }
    await makeWayFor(request);
    await save(job);
    void drive(id);
    return job.operation;
  }

  return {
    ready: resume(),
    run,
    makeWayFor,
    owns: (id) => all().some((operation) => operation.id === id),
    stop: () => void (stopped = true),
  };
}
