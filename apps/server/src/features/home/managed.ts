import { channelMoves, nextOptimiserMs, optimiserBands } from '@modem/core';
import type { ManagedWifi, Operation } from '@modem/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { readLineState } from '../history';
import { remoteDriver } from '../lines/records';
import type { LineRecord } from '../lines/schema';
import { operations } from '../operations/schema';
import { userChosenChannelBands } from '../wifi';
import { managedWifi } from './schema';

const LISTED = 100;

/** The customer's and the service's, newest first. */
async function listOptimiseOperations(db: Db, lineId: string): Promise<Operation[]> {
  const { operation, startedAt } = operations;
  const rows = await db
    .select({ operation })
    .from(operations)
    .where(and(eq(operations.lineId, lineId), sql`${operation}->'request'->>'kind' = 'optimise'`))
    .orderBy(desc(startedAt))
    .limit(LISTED);
  return rows.map((row) => row.operation);
}

export async function splitBands(
  db: Db,
  lineId: string,
): Promise<ReturnType<typeof optimiserBands>> {
  const { networks } = (await readLineState(db, lineId)).reading;
  const results = (await listOptimiseOperations(db, lineId)).flatMap(({ origin, state, result }) =>
    // The customer's own request hands a channel back even when it stays where it is.
    origin === 'customer' && state === 'done' ? result.channels : channelMoves(result),
  );
  return optimiserBands(networks ?? [], await userChosenChannelBands(db, lineId), results);
}

export async function readManagedWifi(db: Db, lineId: string): Promise<ManagedWifi> {
  const [row] = await db.select().from(managedWifi).where(eq(managedWifi.lineId, lineId));
  const optimisations = (await listOptimiseOperations(db, lineId))
    .filter(({ origin }) => origin === 'optimiser')
    .flatMap(({ id, startedAt: at, result }) =>
      channelMoves(result).map((move) => ({ ...move, id: `${id}.${move.band}`, at })),
    );
  return {
    nextAt: row?.nextAt?.toISOString() ?? null,
    lastNight:
      row?.lastAt && row.lastOutcome
        ? { at: row.lastAt.toISOString(), outcome: row.lastOutcome }
        : null,
    leftAlone: (await splitBands(db, lineId)).leftAlone,
    optimisations,
  };
}

export async function setManagedWifi(
  services: Services,
  line: LineRecord,
  enabled: boolean,
): Promise<void> {
  const { db, clock } = services;
  if (enabled) remoteDriver(services, line);
  const nextAt = enabled ? new Date(nextOptimiserMs(line.id, clock.now(), line.timeZone)) : null;
  await db
    .insert(managedWifi)
    .values({ lineId: line.id, nextAt })
    .onConflictDoUpdate({ target: managedWifi.lineId, set: { nextAt } });
}
