import { randomUUID } from 'node:crypto';
import { ApiError, MINUTE, SECOND } from '@modem/core';
import { and, eq, lte } from 'drizzle-orm';
import type { Services } from '../../platform';
import { byKey, findOperation, withLine, type LineWork } from './records';
import { operations, operationTimers, type TimerRow } from './schema';
import { enqueueOperation } from './service';

const BATCH = 200;
const retryMs = (tries: number): number => Math.min(15 * SECOND * 2 ** tries, 5 * MINUTE);

async function tryToEnd(work: LineWork, { lineId, target }: TimerRow): Promise<void> {
  const { tx, services } = work;
  const now = services.clock.now();
  const same = and(eq(operationTimers.lineId, lineId), eq(operationTimers.target, target));
  const [timer] = await tx.select().from(operationTimers).where(same);
  if (!timer || timer.dueAt.getTime() > now) return;
  const dueAt = new Date(now + retryMs(timer.tries));
  await tx.update(operationTimers).set({ dueAt }).where(same);

  const last = timer.operationId
    ? await findOperation(tx, { lineId, id: timer.operationId })
    : null;
  if (last?.state === 'running') return;
  const id = randomUUID();
  try {
    await enqueueOperation(work, { id, lineId, request: timer.request, origin: 'timer' });
  } catch (error) {
    if (error instanceof ApiError) return;
    throw error;
  }
  // The activity list shows one entry, however often the modem was away.
  if (last) await tx.delete(operations).where(byKey(last));
  await tx
    .update(operationTimers)
    .set({ operationId: id, tries: timer.tries + 1 })
    .where(same);
}

/** A timer stays due, and is tried again, until the operation that ends it is done. */
export async function endDueTimers(services: Services): Promise<void> {
  const due = await services.db
    .select()
    .from(operationTimers)
    .where(lte(operationTimers.dueAt, new Date(services.clock.now())))
    .orderBy(operationTimers.dueAt)
    .limit(BATCH);
  for (const timer of due) await withLine(services, timer.lineId, (work) => tryToEnd(work, timer));
}
