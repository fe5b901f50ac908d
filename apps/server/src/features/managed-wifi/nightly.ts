import { randomUUID } from 'node:crypto';
import { ApiError, channelMoves, isOptimiserHour, MINUTE, nextOptimiserMs } from '@modem/core';
import type { NightOutcome, Operation } from '@modem/core';
import { and, eq, lte, ne } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { findLine } from '../lines/records';
import { byKey, withLine, type LineWork } from '../operations/records';
import { operations } from '../operations/schema';
import { enqueueOperation } from '../operations/service';
import { managedWifi } from './schema';
import { readOptimiserState } from './state';

const BATCH = 2000;
const RETRY_MS = 10 * MINUTE;

const update = (
  db: Db,
  lineId: string,
  set: Partial<typeof managedWifi.$inferInsert>,
): Promise<unknown> => db.update(managedWifi).set(set).where(eq(managedWifi.lineId, lineId));

async function startNight(work: LineWork, lineId: string): Promise<unknown> {
  const { tx, services } = work;
  const now = services.clock.now();
  const [due] = await tx
    .select()
    .from(managedWifi)
    .where(and(eq(managedWifi.lineId, lineId), lte(managedWifi.nextAt, new Date(now))))
    .for('update');
  const line = due && (await findLine(tx, lineId));
  if (!line) return;

  await update(tx, lineId, { nextAt: new Date(nextOptimiserMs(lineId, now, line.timeZone)) });
  // A night that was missed is not made up for while people are awake.
  if (!isOptimiserHour(now, line.timeZone)) return;
  const end = (lastOutcome: NightOutcome): Promise<unknown> =>
    update(tx, lineId, { lastAt: new Date(now), lastOutcome });

  const { networksKnown, free: bands } = await readOptimiserState(tx, lineId);
  if (!networksKnown) return end('failed');
  if (bands.length === 0) return end('left-alone');
  const id = randomUUID();
  try {
    const request = { kind: 'optimise' as const, bands };
    await enqueueOperation(work, { id, lineId, request, origin: 'optimiser' });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code !== 'conflict') return end('failed');
    return update(tx, lineId, { nextAt: new Date(now + RETRY_MS) });
  }
  return update(tx, lineId, { operationId: id });
}

function outcomeOf({ state, result }: Operation): NightOutcome {
  if (channelMoves(result).length > 0) return 'changed';
  return state === 'done' ? 'unchanged' : 'failed';
}

async function endNight(tx: Db, operation: Operation): Promise<void> {
  await update(tx, operation.lineId, {
    operationId: null,
    lastAt: new Date(operation.startedAt),
    lastOutcome: outcomeOf(operation),
  });
  // A night on which nothing was sent is no activity.
  if (!operation.sentAt) await tx.delete(operations).where(byKey(operation));
}

/** Each line's turn is taken under its lock, so any number of instances may run this. */
export async function optimiseNightly(services: Services): Promise<void> {
  const { db, clock } = services;
  const ended = await db
    .select({ operation: operations.operation })
    .from(managedWifi)
    .innerJoin(
      operations,
      and(eq(operations.lineId, managedWifi.lineId), eq(operations.id, managedWifi.operationId)),
    )
    .where(ne(operations.state, 'running'))
    .limit(BATCH);
  for (const { operation } of ended) {
    await withLine(services, operation.lineId, ({ tx }) => endNight(tx, operation));
  }

  const due = await db
    .select({ lineId: managedWifi.lineId })
    .from(managedWifi)
    .where(lte(managedWifi.nextAt, new Date(clock.now())))
    .orderBy(managedWifi.nextAt)
    .limit(BATCH);
  for (const { lineId } of due)
    await withLine(services, lineId, (work) => startNight(work, lineId));
}
