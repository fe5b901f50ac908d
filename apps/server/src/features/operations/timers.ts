import {
  timerChange,
  type Operation,
  type OperationRequest,
  type OperationTimer,
} from '@modem/core';
import { and, eq, lte } from 'drizzle-orm';
import type { Db } from '../../platform';
import { operationTimers } from './schema';

export async function timersOf(db: Db, lineId: string): Promise<OperationTimer[]> {
  const rows = await db.select().from(operationTimers).where(eq(operationTimers.lineId, lineId));
  return rows.map(({ target, endsAt }) => ({ target, endsAt: endsAt.toISOString() }));
}

const GUEST_OFF: OperationRequest = { kind: 'wifi', changes: [{ band: 'guest', enabled: false }] };

/** Sets or cancels the timer that an ended operation concerns, in the transaction that ends it. */
export async function settleTimer(tx: Db, operation: Operation, nowMs: number): Promise<void> {
  const { lineId, request, state, result } = operation;
  const change = timerChange(request);
  if (!change) return;
  const { target, durationMs } = change;
  const applied =
    state === 'done' || result.bands.some((each) => each.band === 'guest' && each.applied);

  if (durationMs === null) {
    if (!applied) return;
    // A phone's report can arrive after a newer timer was set.
    const older = lte(operationTimers.setAt, new Date(operation.startedAt));
    const same = and(eq(operationTimers.lineId, lineId), eq(operationTimers.target, target));
    await tx.delete(operationTimers).where(and(same, older));
    return;
  }

  // What may have been switched on must be switched off too.
  if (!applied && state !== 'unknown' && operation.problem !== 'partly-applied') return;
  // One that is settled long after it ended has had its timer since then.
  const endedMs = Math.min(nowMs, Date.parse(operation.finishedAt ?? ''));
  const endsAt = new Date(endedMs + durationMs);
  const set = {
    request: GUEST_OFF,
    setAt: new Date(endedMs),
    endsAt,
    dueAt: endsAt,
    tries: 0,
    operationId: null,
  };
  await tx
    .insert(operationTimers)
    .values({ lineId, target, ...set })
    .onConflictDoUpdate({ target: [operationTimers.lineId, operationTimers.target], set });
}
