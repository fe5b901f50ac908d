// Carries out this phone's operations on the LAN, with or without the backend.
import {
  lineRoutes,
  ModemError,
  operationRoutes,
  requestsOverlap,
  SECOND,
  takesModemDown,
  type Operation,
  type OperationRequest,
  type PartName,
  type Reading,
} from '@modem/core';
import type { ModemDriver } from '@modem/drivers';
import {
  advanceJob,
  createJob,
  endOperation,
  jobRecord,
  supersedeJob,
  type Job,
} from '@modem/operations';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { isExpected, NetworkError, refusedAs } from '../backend/failures';
import type { Readable } from '../observable';
import type { BackendClock } from './backend-clock';
import type { OperationLog } from './operation-log';
import type { Passphrases } from './passphrases';
import type { Scope } from './scope';

/** How long a slow backend may hold up work at home, unless the modem's firmware is at stake. */
const QUICK = { timeoutMs: 3 * SECOND };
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
  /** The ids of its unfinished jobs. */
  underWay: Readable<string[]>;
}

class Stopped extends Error {}

/** What the backend sees of the modem, for when the change has put the phone on mobile data. */
async function witness({ backend, params }: Scope): Promise<Reading> {
  try {
    const input = { params, query: { wake: 'watch' } } as const;
    return await backend.api(lineRoutes.snapshot, input, QUICK);
  } catch (error) {
    throw isExpected(error) ? new ModemError('unreachable', 'the backend is away') : error;
  }
}

/** Whether the backend now holds off other phones. Throws if another change is in the way. */
async function takeLease({ backend }: Scope, { operation, request }: Job): Promise<boolean> {
  if (backend.state.getState() === 'down') return false;
  try {
    const input = { params: { id: operation.lineId }, body: { ...operation, asked: request } };
    await backend.api(operationRoutes.lease, input, takesModemDown(request) ? {} : QUICK);
    return true;
  } catch (error) {
    if (refusedAs(error, 'conflict') || !isExpected(error)) throw error;
    return false;
  }
}

interface RunnerDeps {
  backendClock: BackendClock;
  driver: ModemDriver;
  log: OperationLog;
  passphrases: Passphrases;
}

/** When the line closes, unfinished jobs stay stored for its next runner. */
export function createPhoneRunner(
  scope: Scope,
  { driver, log, passphrases, backendClock: clock }: RunnerDeps,
): PhoneRunner {
  const { outbox, storage, signal, params } = scope;
  const lineId = params.id;
  const key = `operations.${lineId}`;
  const oneStepAtATime = pLimit(1);
  const oneSaveAtATime = pLimit(1);
  let stored: Stored = { jobs: [], ended: [] };

  const find = (id: string): Job | undefined => stored.jobs.find((job) => job.operation.id === id);
  const all = (): Operation[] => [...stored.jobs.map((job) => job.operation), ...stored.ended];

  const underWay = createStore<string[]>(() => []);
  function publish(operations: Operation[]): void {
    if (signal.aborted) return;
    log.note(operations);
    underWay.setState(
      stored.jobs.map((job) => job.operation.id),
      true,
    );
  }

  /** Nothing may be written once the line is closed, as when sign-out has wiped the phone. */
  function unlessStopped(write: () => Promise<void>): Promise<void> {
    return signal.aborted ? Promise.reject(new Stopped()) : write();
  }

  const save = (job: Job): Promise<void> =>
    oneSaveAtATime(async () => {
      const { operation } = job;
      if (stored.ended.some(({ id }) => id === operation.id)) throw new Stopped();
      // The job goes last: a crash in between repeats these, and neither minds.
      if (operation.revision > (find(operation.id)?.operation.revision ?? 0)) {
        const report = { params, body: jobRecord(job) };
        await unlessStopped(() => passphrases.keepFrom(report.body));
        const replaces = `operation.${operation.id}`;
        await unlessStopped(() => outbox.enqueue(operationRoutes.report, report, { replaces }));
      }
      const others = stored.jobs.filter((other) => other.operation.id !== operation.id);
      const next =
        operation.state === 'running'
          ? { jobs: [...others, job], ended: stored.ended }
          : { jobs: others, ended: [operation, ...stored.ended].slice(0, ENDED_KEPT) };
      await unlessStopped(() => storage.set(key, next));
      stored = next;
      publish([operation]);
    });

  const deps = {
    driver: {
      ...driver,
      read: (parts: readonly PartName[]) => driver.read(parts).then(clock.redate),
    },
    store: { save },
    clock,
    // With no ACS, the backend has only what phones have sent it.
    witness: scope.line.managed ? () => witness(scope) : undefined,
    passphrases: async () => passphrases.store.getState() ?? [],
    offline: async () => (await scope.network.identify()) === null,
  };

  async function step(id: string): Promise<void> {
    const job = find(id);
    if (job && !signal.aborted) await advanceJob(job, deps);
  }

  async function drive(id: string): Promise<void> {
    for (let job = find(id); job && !signal.aborted; job = find(id)) {
      await clock.sleep(Math.min(job.nextAt - clock.now(), AFTER_FAULT_MS));
      try {
        await oneStepAtATime(() => step(id));
      } catch (error) {
        if (error instanceof Stopped) return;
        scope.reportError(error, 'advance an operation');
        await clock.sleep(AFTER_FAULT_MS);
      }
    }
  }

  async function resume(): Promise<void> {
    stored = (await storage.get<Stored>(key)) ?? stored;
    publish(all());
    for (const { operation } of stored.jobs) void drive(operation.id);
  }

  async function makeWayFor(request: OperationRequest): Promise<void> {
    const replaced = stored.jobs.filter((job) => requestsOverlap(request, job.request));
    for (const job of replaced) await save(supersedeJob(job, clock.now()));
  }

  async function run(id: string, request: OperationRequest): Promise<Operation> {
    const job = createJob({ id, lineId, request, route: 'local', origin: 'customer' }, clock.now());
    const leased = await takeLease(scope, job);
    if (!leased && request.kind === 'firmware') {
      // Only the backend knows of other phones' updates. If just its reply was lost, free the lease.
      const ended = endOperation(job.operation, 'failed', 'expired', clock.now());
      const body = { ...jobRecord(job), operation: { ...ended, revision: 1 } };
      await outbox.enqueue(operationRoutes.report, { params, body });
      throw new NetworkError('no lease for a firmware update');
    }
    await makeWayFor(request);
    await save(job);
    await log.noteAsked(job.operation, request);
    void drive(id);
    return job.operation;
  }

  return {
    ready: resume(),
    run,
    underWay,
    makeWayFor,
    owns: (id) => all().some((operation) => operation.id === id),
  };
}
