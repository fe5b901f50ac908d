import {
  DAY,
  findDeclines,
  findHabits,
  PATTERN_DAYS,
  toInstant,
  type Decline,
  type Pattern,
  type RouteQuery,
  type RouteResponse,
  type timelineRoutes,
} from '@modem/core';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';
import { isAnyOf } from '../../platform/database/bulk';
import { lineStats } from '../history/schema';
import { raiseAlerts } from './alerts';
import { readEpisodes } from './episodes';
import { worseningLines } from './schema';

const LOOK_BACK_MS = (PATTERN_DAYS + 1) * DAY;
const PAGE_LINES = 200;
/** A decline that hovers at the rule's edge stays one episode, with one alert. */
const FORGET_DECLINE_MS = 3 * DAY;

async function readDeclines(
  db: Db,
  lineIds: string[],
  nowMs: number,
): Promise<{ lineId: string; declines: Decline[] }[]> {
  const { lineId, span, start } = lineStats;
  const days = await db
    .select()
    .from(lineStats)
    .where(and(isAnyOf(lineId, lineIds), eq(span, 'day'), gte(start, nowMs - LOOK_BACK_MS)))
    .orderBy(start);
  return lineIds.flatMap((id) => {
    const own = days.filter((day) => day.lineId === id);
    const declines = findDeclines(own, nowMs);
    return declines.length ? { lineId: id, declines } : [];
  });
}

export async function readPatterns(services: Services, line: LineRecord): Promise<Pattern[]> {
  const nowMs = services.clock.now();
  const episodes = await readEpisodes(services, line, { from: nowMs - LOOK_BACK_MS, to: nowMs });
  const [found] = await readDeclines(services.db, [line.id], nowMs);
  return [...(found?.declines ?? []), ...findHabits(episodes, nowMs, line.timeZone)];
}

/** Goes through every line's last two weeks, and alerts those that have begun to get worse. */
export async function findWorseningLines({ db, clock, jobs }: Services): Promise<void> {
  const nowMs = clock.now();
  for (let after: string | undefined = ''; after !== undefined && !jobs.stopping.aborted;) {
    const page: { id: string }[] = await db
      .select({ id: lines.id })
      .from(lines)
      .where(gt(lines.id, after))
      .orderBy(lines.id)
      .limit(PAGE_LINES);
    after = page[PAGE_LINES - 1]?.id;
    const lineIds = page.map(({ id }) => id);
    const found = await readDeclines(db, lineIds, nowMs);
    if (!found.length) continue;
    const rows = await db
      .insert(worseningLines)
      .values(found.map((line) => ({ ...line, since: nowMs, seenAt: nowMs })))
      .onConflictDoUpdate({
        target: worseningLines.lineId,
        set: { seenAt: nowMs, declines: sql`excluded.declines` },
      })
      .returning();
    await raiseAlerts(
      db,
      rows.map(({ lineId, since }) => ({ lineId, kind: 'unsteady', since, data: {} })),
    );
  }
  await db.delete(worseningLines).where(lt(worseningLines.seenAt, nowMs - FORGET_DECLINE_MS));
}

type Listing = typeof timelineRoutes.worseningLines;

export async function listWorseningLines(
  db: Db,
  { after, limit }: RouteQuery<Listing>,
): Promise<RouteResponse<Listing>> {
  const { since, declines } = worseningLines;
  const rows = await db
    .select({ number: lines.number, area: lines.area, since, declines })
    .from(worseningLines)
    .innerJoin(lines, eq(lines.id, worseningLines.lineId))
    .where(gt(lines.number, after))
    .orderBy(lines.number)
    .limit(limit);
  return rows.map((row) => ({ ...row, since: toInstant(row.since) }));
}
