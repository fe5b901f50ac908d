import { channelMoves, channelsOptimised, nextOptimiserMs, optimiserBands } from '@modem/core';
import type { ManagedWifi, Operation } from '@modem/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { readLineState } from '../line-state';
import { remoteDriver } from '../lines/records';
import { operations } from '../operations/schema';
import { userChosenChannelBands } from '../wifi';
import { managedWifi } from './schema';

const LISTED = 100;

/** Optimisations, the customer's and the service's, and restores. Newest first. */
async function listChannelChoices(db: Db, lineId: string): Promise<Operation[]> {
  const { operation, startedAt } = operations;
  // PostgreSQL's JSON operators refuse a document with a NUL or half a character anywhere in it.
  const choosesChannels = sql`${operation}::text ~ '"kind":"(optimise|restore)"'`;
  const rows = await db
    .select({ operation })
    .from(operations)
    .where(and(eq(operations.lineId, lineId), choosesChannels))
    .orderBy(desc(startedAt))
    .limit(LISTED);
  return rows.map((row) => row.operation);
}

interface OptimiserState extends ReturnType<typeof optimiserBands> {
  networksKnown: boolean;
  past: Operation[];
}

export async function readOptimiserState(db: Db, lineId: string): Promise<OptimiserState> {
  const { networks } = (await readLineState(db, lineId)).reading;
  const past = await listChannelChoices(db, lineId);
  const results = channelsOptimised(past);
  const bands = optimiserBands(networks ?? [], await userChosenChannelBands(db, lineId), results);
  return { ...bands, networksKnown: networks !== null, past };
}

export async function readManagedWifi(db: Db, lineId: string): Promise<ManagedWifi> {
  const [row] = await db.select().from(managedWifi).where(eq(managedWifi.lineId, lineId));
  const { leftAlone, past } = await readOptimiserState(db, lineId);
  const optimisations = past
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
    leftAlone,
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
