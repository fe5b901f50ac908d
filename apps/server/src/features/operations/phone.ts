// Operations that a phone carries out on the LAN. The server only keeps their record.
import {
  ApiError,
  endsByItself,
  operationHoldMs,
  outranks,
  summariseRequest,
  takesModemDown,
  toInstant,
  type Operation,
  type OperationLease,
  type OperationRecord,
} from '@modem/core';
import { endOperation } from '@modem/operations';
import { and, eq, lte } from 'drizzle-orm';
import type { Services } from '../../platform';
import {
  findOperation,
  isRunning,
  makeWayFor,
  recordProgress,
  withLine,
  writeOperation,
} from './records';
import { operations, type OperationRow } from './schema';

const BATCH = 200;

function leaseEnd({ request, startedAt }: Operation, nowMs: number): Date {
  const from = takesModemDown(request) ? Date.parse(startedAt) : nowMs;
  return new Date(from + operationHoldMs(request));
}

function checkIsPhones(lineId: string, operation: Operation, stored?: OperationRow): void {
  const { route, origin, request } = operation;
  if (operation.lineId !== lineId || route !== 'local' || origin !== 'customer') {
    throw new ApiError('invalid', "this is not a phone's operation on this line");
  }
  if (endsByItself(request)) {
    throw new ApiError('invalid', 'an operation with a timer must be submitted to the server');
  }
  if (stored?.route === 'remote') throw new ApiError('conflict', 'the server owns this operation');
}

export function grantLease(
  services: Services,
  lineId: string,
  { asked, ...operation }: OperationLease,
): Promise<void> {
  return withLine(services, lineId, async (work) => {
    const stored = await findOperation(work.tx, { lineId, id: operation.id });
    checkIsPhones(lineId, operation, stored);
    if (stored) return;
    await makeWayFor(work, operation);
    // Our clock orders the line's changes, since a phone's can be wrong.
    const now = services.clock.now();
    const leased = { ...operation, startedAt: toInstant(now) };
    const record = asked && { request: asked, before: null, after: null };
    await recordProgress(work, { ...record, operation: leased }, { dueAt: leaseEnd(leased, now) });
  });
}

export function acceptReport(
  services: Services,
  lineId: string,
  report: OperationRecord,
): Promise<void> {
  const reported = { ...report.operation, request: summariseRequest(report.request) };
  return withLine(services, lineId, async (work) => {
    const stored = await findOperation(work.tx, { lineId, id: reported.id });
    checkIsPhones(lineId, reported, stored);
    if (stored && !outranks(reported, stored.operation)) return;
    const now = services.clock.now();
    const startedMs = stored?.startedAt.getTime() ?? Math.min(Date.parse(reported.startedAt), now);
    const operation = { ...reported, startedAt: toInstant(startedMs) };
    await recordProgress(work, { ...report, operation }, { dueAt: leaseEnd(operation, now) });
  });
}

/** The revision stays as it was, so the phone's own account still wins when it arrives. */
export async function expireLeases(services: Services): Promise<void> {
  const now = new Date(services.clock.now());
  const expired = await services.db
    .select({ lineId: operations.lineId, id: operations.id })
    .from(operations)
    .where(and(isRunning, eq(operations.route, 'local'), lte(operations.dueAt, now)))
    .limit(BATCH);
  for (const key of expired) {
    await withLine(services, key.lineId, async (work) => {
      const row = await findOperation(work.tx, key);
      if (row?.state !== 'running' || row.dueAt > now) return;
      const ended = endOperation(row.operation, 'unknown', 'phone-silent', now.getTime());
      await writeOperation(work, ended, { dueAt: now });
    });
  }
}
