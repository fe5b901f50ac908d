// Any instance may take an operation's next step. A claim keeps steps apart, and since progress is
// stored only under the claim, an instance that stalls and loses it can send nothing more.
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND } from '@modem/core';
import { jobRecord, type Job, type JobStore } from '@modem/operations';
import { and, eq, lte } from 'drizzle-orm';
import type { Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { findLine, isManaged } from '../lines/records';
import { advance, cancel } from './moves';
import {
  byKey,
  findOperation,
  isRunning,
  openJob,
  recordProgress,
  runningOn,
  sealJob,
  supersede,
  withLine,
  type OperationKey,
} from './records';
import { operations } from './schema';

const CLAIM_MS = 30 * SECOND;
const RENEW_MS = 10 * SECOND;
const BATCH = 500;
const CANCEL_TURNS = 20;
const TURN_MS = 250;

class ClaimLost extends Error {}

/** What is done under a claim. */
type Move = (services: Services, line: LineRecord, job: Job, store: JobStore) => Promise<Job>;

/** The job with its line, the time at which to try again, or null if there is nothing to do. */
function claimStep(services: Services, key: OperationKey, claim: string, onlyIfDue: boolean) {
  return withLine(services, key.lineId, async (work) => {
    const now = services.clock.now();
    const running = await runningOn(work.tx, key.lineId);
    const row = running.find(({ id }) => id === key.id);
    if (!row?.sealedJob || (onlyIfDue && row.dueAt.getTime() > now)) return null;
    // Some writes read, merge and write back, so a modem gets one step at a time.
    if (running.some((other) => other.claim && other.dueAt.getTime() > now)) return now + SECOND;

    const line = await findLine(work.tx, key.lineId);
    if (!line || !isManaged(services, line)) return supersede(work, row).then(() => null);
    await work.tx
      .update(operations)
      .set({ claim, dueAt: new Date(now + CLAIM_MS) })
      .where(byKey(key));
    return { line, job: openJob(services, row.sealedJob) };
  });
}

function saveUnder(services: Services, claim: string, job: Job): Promise<void> {
  return withLine(services, job.operation.lineId, async (work) => {
    const row = await findOperation(work.tx, job.operation);
    if (row?.claim !== claim) throw new ClaimLost();
    const columns = { dueAt: row.dueAt, sealedJob: sealJob(services, job) };
    if (job.operation.revision > row.operation.revision) {
      return recordProgress(work, jobRecord(job), columns);
    }
    await work.tx.update(operations).set(columns).where(byKey(row));
  });
}

/** Takes one step if it is due. Gives the time of the next, or null to leave the operation. */
async function takeStep(
  services: Services,
  key: OperationKey,
  move: Move = advance,
): Promise<number | null> {
  const { db, clock, jobs } = services;
  const claim = randomUUID();
  const claimed = await claimStep(services, key, claim, move === advance);
  if (claimed === null || typeof claimed === 'number') return claimed;

  const held = and(byKey(key), eq(operations.claim, claim));
  const renew = async (): Promise<unknown> =>
    db
      .update(operations)
      .set({ dueAt: new Date(clock.now() + CLAIM_MS) })
      .where(held);
  const renewal = setInterval(() => jobs.spawn('renew-claim', renew), RENEW_MS).unref();
  try {
    const store = { save: (next: Job) => saveUnder(services, claim, next) };
    let { job } = claimed;
    // A step that follows at once, such as reading back, needs no new claim.
    do job = await move(services, claimed.line, job, store);
    while (
      move === advance &&
      job.operation.state === 'running' &&
      job.nextAt <= clock.now() &&
      !jobs.stopping.aborted
    );
    await db
      .update(operations)
      .set({ claim: null, dueAt: new Date(job.nextAt) })
      .where(held);
    return job.operation.state === 'running' ? job.nextAt : null;
  } catch (error) {
    if (error instanceof ClaimLost) return null;
    throw error;
  } finally {
    clearInterval(renewal);
  }
}

/** Takes back a queued operation, once no step of it is under way. Any other is left as it is. */
export async function cancelOperation(services: Services, key: OperationKey): Promise<void> {
  let tried = false;
  const move: Move = (...args) => ((tried = true), cancel(...args));
  for (let turns = 0; turns < CANCEL_TURNS; turns += 1) {
    if ((await takeStep(services, key, move)) === null || tried) return;
    await delay(TURN_MS);
  }
}

function sleepUntil({ clock, jobs: { stopping } }: Services, atMs: number): Promise<void> {
  return new Promise((resolve) => {
    const wake = (): void => {
      stopping.removeEventListener('abort', wake);
      resolve();
    };
    stopping.addEventListener('abort', wake);
    void clock.sleep(atMs - clock.now()).then(wake);
  });
}

const driven = new WeakMap<Services, Set<string>>();

/** Carries an operation on from this instance, unless it is already doing so. */
export function driveOperation(services: Services, { lineId, id }: OperationKey): void {
  const { clock, jobs } = services;
  const busy = driven.get(services) ?? new Set();
  driven.set(services, busy);
  const name = `${lineId}\n${id}`;
  if (busy.has(name)) return;
  busy.add(name);
  jobs.spawn('operation', async () => {
    try {
      let nextAt: number | null = clock.now();
      while (nextAt !== null && !jobs.stopping.aborted) {
        if (nextAt > clock.now()) await sleepUntil(services, nextAt);
        else nextAt = await takeStep(services, { lineId, id });
      }
    } finally {
      busy.delete(name);
    }
  });
}

/** Picks up operations whose instance has stopped. */
export async function resumeOperations(services: Services): Promise<void> {
  const overdue = lte(operations.dueAt, new Date(services.clock.now()));
  const rows = await services.db
    .select({ lineId: operations.lineId, id: operations.id })
    .from(operations)
    .where(and(isRunning, eq(operations.route, 'remote'), overdue))
    .orderBy(operations.dueAt)
    .limit(BATCH);
  for (const row of rows) driveOperation(services, row);
}
