import { EMPTY_READING, SECOND } from '@modem/core';
import { inArray, sql } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { noteReports } from '../timeline/reports';
import { recordReadings } from './record';
import { collectorTurns } from './schema';
import { tagNewModems } from './tags';
import { collectAroundFailures } from './unreadable';

/** A little under the modems' 5 minutes, so that no report is overwritten unread. */
const COLLECT_EVERY_MS = 270 * SECOND;
const BATCH_LINES = 100;
/** Enough that one has work to do while the others wait for the ACS or the database. */
export const DEFAULT_COLLECTORS = 3;

type Turn = { lineId: string; acsId: string | null };

async function enrolNewLines(db: Db): Promise<void> {
  await db.execute(sql`
    insert into ${collectorTurns} (line_id, due_at)
    select id, 0 from ${lines}
    where acs_id is not null and not exists (select from ${collectorTurns} where line_id = ${lines.id})
    order by id on conflict do nothing`);
}

async function claimTurns(db: Db, dueBy: number, nowMs: number): Promise<Turn[]> {
  const { rows } = await db.execute<Turn>(sql`
    with due as materialized (
      select line_id from ${collectorTurns} where due_at <= ${dueBy}
      order by due_at limit ${BATCH_LINES} for update skip locked
    )
    update ${collectorTurns} set due_at = ${nowMs + COLLECT_EVERY_MS}
    where line_id = any(array(select line_id from due))
    returning line_id as "lineId", (select acs_id from ${lines} where id = line_id) as "acsId"`);
  return rows;
}

async function collectBatch(services: Services, turns: Turn[]): Promise<void> {
  const managed = turns.flatMap(({ lineId, acsId }) => (acsId ? { lineId, acsId } : []));
  const cached = await services.acs?.readCached(managed.map(({ acsId }) => acsId));
  const byId = new Map(cached?.map((modem) => [modem.id, modem]));
  // A modem that the ACS has never heard of is as silent as one that stopped reporting.
  const unheard = { reading: EMPTY_READING, lastInformAt: null };
  const entries = managed.map((turn) => ({ ...turn, ...(byId.get(turn.acsId) ?? unheard) }));
  await recordReadings(services, entries);
  await noteReports(services, entries);
  if (services.acs && cached) await tagNewModems(services.db, services.acs, cached);
}

/**
 * Reads every line that is due from the ACS's cache, waking no modem, and returns how many. Any
 * number of these can run at once, on any instances.
 */
export async function collectDueLines(services: Services): Promise<number> {
  const { db, clock, jobs } = services;
  const startedAt = clock.now();
  await enrolNewLines(db);
  let collected = 0;
  while (!jobs.stopping.aborted) {
    const turns = await claimTurns(db, startedAt, clock.now());
    if (!turns.length) break;
    try {
      await collectAroundFailures(services, turns, collectBatch);
    } catch (error) {
      // Due again at once, but behind the others, so that one bad batch cannot starve them.
      const lineIds = turns.map(({ lineId }) => lineId);
      await db
        .update(collectorTurns)
        .set({ dueAt: clock.now() + 1 })
        .where(inArray(collectorTurns.lineId, lineIds));
      throw error;
    }
    collected += turns.length;
  }
  return collected;
}
