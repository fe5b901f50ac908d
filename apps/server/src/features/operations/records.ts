import {
  ACTIVITY_PAGE_SIZE,
  ApiError,
  awaitsEvidence,
  isConclusive,
  enforcesRules,
  operationConflict,
  operationTopic,
  requestsOverlap,
  takesModemDown,
  type Operation,
  type OperationRecord,
} from '@modem/core';
import { jobRecord, supersedeJob, type Job } from '@modem/operations';
import { and, desc, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { noteRestartAsked } from '../history';
import { withLineLocked } from '../lines/lock';
import { findLine } from '../lines/records';
import { absorbOperation } from '../wifi/absorb';
import { operations, type OperationRow } from './schema';
import { settleTimer } from './timers';

export type OperationKey = Pick<Operation, 'lineId' | 'id'>;

export const byKey = ({ lineId, id }: OperationKey): SQL | undefined =>
  and(eq(operations.lineId, lineId), eq(operations.id, id));

export const isRunning = eq(operations.state, 'running');

/** A transaction that holds one line's lock, and what to announce once it has committed. */
export interface LineWork {
  services: Services;
  tx: Db;
  announcements: (() => void)[];
}

/** Every write to a line's operations goes through here, so instances take turns. */
export async function withLine<T>(
  services: Services,
  lineId: string,
  work: (context: LineWork) => Promise<T>,
): Promise<T> {
  const announcements: LineWork['announcements'] = [];
  const result = await withLineLocked(services.db, lineId, (tx) =>
    work({ services, tx, announcements }),
  );
  for (const announce of announcements) announce();
  return result;
}

export async function findOperation(db: Db, key: OperationKey): Promise<OperationRow | undefined> {
  const [row] = await db.select().from(operations).where(byKey(key));
  return row;
}

export const runningOn = (db: Db, lineId: string): Promise<OperationRow[]> =>
  db
    .select()
    .from(operations)
    .where(and(eq(operations.lineId, lineId), isRunning));

/** Those that are running, or whose outcome is in doubt. */
export async function openOperations(db: Db, lineId: string): Promise<Operation[]> {
  const rows = await db
    .select({ operation: operations.operation })
    .from(operations)
    .where(and(eq(operations.lineId, lineId), or(isRunning, isNotNull(operations.checkAt))));
  return rows.map((row) => row.operation);
}

export async function listOperations(
  db: Db,
  lineId: string,
  {
    before,
    beforeId = '',
    limit = ACTIVITY_PAGE_SIZE,
  }: { before?: string; beforeId?: string; limit?: number },
): Promise<Operation[]> {
  const { startedAt, id, operation } = operations;
  const older = before ? sql`(${startedAt}, ${id}) < (${before}, ${beforeId})` : undefined;
  const rows = await db
    .select({ operation })
    .from(operations)
    .where(and(eq(operations.lineId, lineId), older))
    .orderBy(desc(startedAt), desc(id))
    .limit(limit);
  return rows.map((row) => row.operation);
}

type Columns = Pick<OperationRow, 'dueAt'> &
  Partial<Pick<OperationRow, 'sealedJob' | 'claim' | 'sealedRecord'>>;

/** The server's own runner needs no help while it is at work. */
export const mayBeSettled = (operation: Operation): boolean =>
  awaitsEvidence(operation) && !(operation.route === 'remote' && operation.state === 'running');

export async function writeOperation(
  { services, tx, announcements }: LineWork,
  operation: Operation,
  columns: Columns,
): Promise<void> {
  const { lineId, id, route, state } = operation;
  const checkAt = mayBeSettled(operation) ? new Date(services.clock.now()) : null;
  const set = { ...columns, state, operation, checkAt };
  await tx
    .insert(operations)
    .values({ lineId, id, route, startedAt: new Date(operation.startedAt), ...set })
    .onConflictDoUpdate({ target: [operations.lineId, operations.id], set });
  announcements.push(() => services.realtime.publish(operationTopic, lineId, operation));
}

/** Stores an operation's new state with all that follows from it, whoever is carrying it out. */
export async function recordProgress(
  work: LineWork,
  record: OperationRecord | Pick<OperationRecord, 'operation'>,
  columns: Columns,
): Promise<void> {
  const { services, tx, announcements } = work;
  const { operation } = record;
  const { id, lineId, request, state, stage, sentAt } = operation;
  const inDoubt = 'changes' in request && 'request' in record && !isConclusive(operation);
  const sealedRecord = inDoubt ? services.secrets.seal(JSON.stringify(record)) : null;
  await writeOperation(work, operation, { ...columns, sealedRecord });
  if ('request' in record) await absorbOperation(services, tx, record);

  const ended = state !== 'running';
  if (ended) {
    await settleTimer(tx, operation, services.clock.now());
    for (const hook of services.onOperationEnded) await hook(tx, operation);
  }
  if (!takesModemDown(request) || !sentAt || (stage === 'sending' && !ended)) return;
  await noteRestartAsked(tx, lineId, Date.parse(sentAt));
  // A phone announces the end of its own operation.
  if (ended && operation.route === 'remote') {
    const data = { operationId: id, kind: request.kind, state };
    announcements.push(await services.push.stage(tx, lineId, { kind: 'operation', data }));
  }
}

export const openJob = ({ secrets }: Services, sealed: string): Job =>
  JSON.parse(secrets.open(sealed));

export const sealJob = ({ secrets }: Services, job: Job): string | null =>
  job.operation.state === 'running' ? secrets.seal(JSON.stringify(job)) : null;

export async function supersede(work: LineWork, { sealedJob }: OperationRow): Promise<void> {
  if (!sealedJob) return;
  const now = work.services.clock.now();
  const job = supersedeJob(openJob(work.services, sealedJob), now);
  await recordProgress(work, jobRecord(job), {
    dueAt: new Date(now),
    sealedJob: null,
    claim: null,
  });
  if (!job.queued) return;
  // Or its commands would still reach the modem with the next report.
  const { acs, jobs } = work.services;
  const acsId = (await findLine(work.tx, job.operation.lineId))?.acsId;
  const order = acsId ? acs?.order(acsId, job.operation.id) : undefined;
  work.announcements.push(() => jobs.spawn('withdraw-order', async () => order?.withdraw()));
}

/** Refuses a new operation that must wait, and otherwise stops those that it replaces. */
export async function makeWayFor(
  work: LineWork,
  { lineId, request, origin }: Operation,
): Promise<void> {
  const now = work.services.clock.now();
  const live = (await runningOn(work.tx, lineId)).filter(
    ({ route, dueAt }) => route === 'remote' || dueAt.getTime() > now,
  );
  const replaced = live.filter(
    ({ operation }) =>
      requestsOverlap(request, operation.request) ||
      (enforcesRules(operation) && takesModemDown(request)),
  );
  const others = live.map((row) => row.operation);
  const yields = origin === 'optimiser' && live.length > 0;
  const reason = operationConflict(request, others) ?? (yields ? 'change-running' : null);
  if (reason) throw new ApiError('conflict', 'another change to this modem is running', { reason });
  for (const row of replaced) await supersede(work, row);
}
