// Operations that a phone carries out on the LAN. The server only keeps their record.
import {
  ApiError,
  MINUTE,
  OPERATION_LIMIT_MS,
  summariseRequest,
  takesModemDown,
  timerChange,
  type Operation,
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

const SETTINGS_LEASE_MS = 2 * MINUTE;
const BATCH = 200;

/** A phone loses its way to the backend along with the modem, so it cannot be asked to renew. */
function leaseEnd({ request, sentAt }: Operation, nowMs: number): Date {
  if (!takesModemDown(request)) return new Date(nowMs + SETTINGS_LEASE_MS);
  const from = sentAt ? Math.min(Date.parse(sentAt), nowMs) : nowMs;
  return new Date(from + OPERATION_LIMIT_MS[request.kind] + MINUTE);
}

function checkIsPhones(lineId: string, operation: Operation, stored?: OperationRow): void {
  const { route, origin, request } = operation;
  if (operation.lineId !== lineId || route !== 'local' || origin !== 'customer') {
    throw new ApiError('invalid', "this is not a phone's operation on this line");
  }
  if (timerChange(request)?.durationMs) {
    throw new ApiError('invalid', 'an operation with a timer must be submitted to the server');
  }
  if (stored?.route === 'remote') throw new ApiError('conflict', 'the server owns this operation');
}

export function grantLease(
  services: Services,
  lineId: string,
  operation: Operation,
): Promise<void> {
  return withLine(services, lineId, async (work) => {
    const stored = await findOperation(work.tx, { lineId, id: operation.id });
    checkIsPhones(lineId, operation, stored);
    if (stored) return;
    await makeWayFor(work, operation);
    await writeOperation(work, operation, { dueAt: leaseEnd(operation, services.clock.now()) });
  });
}

export function acceptReport(
  services: Services,
  lineId: string,
  report: OperationRecord,
): Promise<void> {
  const operation = { ...report.operation, request: summariseRequest(report.request) };
  return withLine(services, lineId, async (work) => {
    const stored = await findOperation(work.tx, { lineId, id: operation.id });
    checkIsPhones(lineId, operation, stored);
    if (stored && stored.operation.revision >= operation.revision) return;
    const dueAt = leaseEnd(operation, services.clock.now());
    await recordProgress(work, { ...report, operation }, { dueAt });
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
