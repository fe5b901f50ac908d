// What becomes of overdue modems: a suspected outage where they are many, and a word to each owner.
import { randomUUID } from 'node:crypto';
import {
  batchesOf,
  findDownModems,
  FLEET_MEMORY_MS,
  isOutageOver,
  MINUTE,
  OVERDUE_AFTER_MS,
  sumOf,
  suspectOutages,
  toInstant,
  type Fleet,
  type QuietModem,
  type Suspicion,
} from '@modem/core';
import { and, count, eq, gte, isNotNull, isNull } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { isAnyOf } from '../../platform/database/bulk';
import { readInterruptions } from '../history/read-history';
import { changeFacts } from '../line-state/facts';
import { lineStates } from '../line-state/schema';
import { dropAlert, raiseAlerts } from './alerts';
import { announceOutage } from './outage-posts';
import { hearing, quietLines, suspectedOutages } from './schema';

type QuietLine = QuietModem & Pick<typeof quietLines.$inferSelect, 'lineId' | 'down' | 'outageId'>;

const BATCH_LINES = 500;
/** The longest that a restart or an update, which the customer asked for, may keep a modem away. */
const OWN_DOING_MS = 45 * MINUTE;

function setAreaDown(db: Db, lineIds: string[], sinceMs: number | null): Promise<void> {
  return changeFacts(db, lineIds, (held) => {
    held.facts.areaDownSince = sinceMs === null ? null : toInstant(sinceMs);
    held.changed = true;
  });
}

async function readFleet(db: Db): Promise<Fleet<QuietLine> | null> {
  const [heard] = await db.select().from(hearing);
  if (!heard) return null;
  const { lineId, lastReportAt, checkedAt, down, outageId } = quietLines;
  const quiet = await db
    .select({ lineId, lastReportAt, checkedAt, down, outageId, area: lines.area })
    .from(quietLines)
    .innerJoin(lines, eq(lines.id, lineId))
    .where(and(isNull(quietLines.backAt), gte(lastReportAt, heard.until - FLEET_MEMORY_MS)));
  if (!quiet.length) return null;
  const areas = await db
    .select({ area: lines.area, modems: count() })
    .from(lines)
    .where(isNotNull(lines.acsId))
    .groupBy(lines.area);
  return { hearing: heard, quiet, sizes: new Map(areas.map((row) => [row.area, row.modems])) };
}

/** Begins the area's suspected outage, or adds to it the modems that have since been found silent. */
async function suspect(
  services: Services,
  suspicion: Suspicion,
  quiet: QuietLine[],
): Promise<void> {
  const { area, firstReportAt, lastReportAt: start, silent, modems } = suspicion;
  const members = quiet.filter(
    (line) =>
      line.area === area && line.lastReportAt >= firstReportAt && line.lastReportAt <= start,
  );
  // Those that were in an outage which has ended are its stragglers, and begin no other.
  const joining = members.filter(({ outageId }) => outageId === null);
  if (!joining.length) return;

  const post = await services.db.transaction(async (tx) => {
    const [open] = await tx
      .select()
      .from(suspectedOutages)
      .where(and(eq(suspectedOutages.area, area), isNull(suspectedOutages.end)))
      .for('update');
    if (!open && joining.length < members.length) return;
    const outage = open ?? { id: randomUUID(), area, start, end: null, silent, modems };
    if (!open) {
      const { rowCount } = await tx.insert(suspectedOutages).values(outage).onConflictDoNothing();
      if (!rowCount) return;
    }
    const lineIds = joining.map(({ lineId }) => lineId).sort();
    const { rowCount: joined } = await tx
      .update(quietLines)
      .set({ outageId: outage.id })
      .where(and(isAnyOf(quietLines.lineId, lineIds), isNull(quietLines.outageId)));
    await tx
      .update(suspectedOutages)
      .set({ silent: (open?.silent ?? 0) + (joined ?? 0) })
      .where(eq(suspectedOutages.id, outage.id));
    for (const batch of batchesOf(lineIds, BATCH_LINES)) await setAreaDown(tx, batch, start);
    for (const line of joining) line.outageId = outage.id;
    return open ? undefined : announceOutage(services, tx, outage);
  });
  post?.();
}

async function endOutages(services: Services): Promise<void> {
  const { db, clock } = services;
  for (const open of await db.select().from(suspectedOutages).where(isNull(suspectedOutages.end))) {
    const left = await db
      .select({ lineId: quietLines.lineId })
      .from(quietLines)
      .where(and(eq(quietLines.outageId, open.id), isNull(quietLines.backAt)));
    if (!isOutageOver(left.length, open.silent)) continue;
    const post = await db.transaction(async (tx) => {
      const [ended] = await tx
        .update(suspectedOutages)
        .set({ end: clock.now() })
        .where(and(eq(suspectedOutages.id, open.id), isNull(suspectedOutages.end)))
        .returning();
      if (!ended) return;
      const lineIds = left.map(({ lineId }) => lineId).sort();
      for (const batch of batchesOf(lineIds, BATCH_LINES)) await setAreaDown(tx, batch, null);
      return announceOutage(services, tx, ended);
    });
    post?.();
  }
}

async function alertDown({ db, clock }: Services, found: QuietLine[]): Promise<void> {
  const { lineId, facts } = lineStates;
  const lineIds = found.map((line) => line.lineId);
  const states = await db
    .select({ lineId, facts })
    .from(lineStates)
    .where(isAnyOf(lineId, lineIds));
  // A declared outage has a push of its own.
  const unexplained = states.filter(
    ({ facts: { outage, restartAskedAt } }) =>
      !outage && !(clock.now() - Date.parse(restartAskedAt ?? '') < OWN_DOING_MS),
  );
  await db.transaction(async (tx) => {
    const ids = unexplained.map((state) => state.lineId);
    const claimed = await tx
      .update(quietLines)
      .set({ down: true })
      .where(and(isAnyOf(quietLines.lineId, ids), isNull(quietLines.backAt)))
      .returning();
    await raiseAlerts(
      tx,
      claimed.map((line) => ({
        lineId: line.lineId,
        kind: 'down',
        since: line.lastReportAt,
        data: { others: String(line.outageId !== null) },
      })),
    );
  });
}

/** How long the modem's own uptimes show the line to have been down. */
async function minutesDown(db: Db, lineId: string, from: number, to: number): Promise<number> {
  const drops = (await readInterruptions(db, lineId, { from: from - OVERDUE_AFTER_MS, to })).filter(
    ({ cause, end }) => cause !== 'unobserved' && (end ?? to) > from,
  );
  return Math.round(sumOf(drops.map(({ start, end }) => (end ?? to) - start)) / MINUTE);
}

async function welcomeBack(db: Db): Promise<boolean> {
  return db.transaction(async (tx) => {
    const back = await tx
      .select()
      .from(quietLines)
      .where(isNotNull(quietLines.backAt))
      .limit(BATCH_LINES)
      .for('update', { skipLocked: true });
    const idsOf = (rows: typeof back): string[] => rows.map(({ lineId }) => lineId);
    for (const { lineId, lastReportAt: since, backAt } of back.filter(({ down }) => down)) {
      const minutes = String(await minutesDown(tx, lineId, since, backAt!));
      await dropAlert(tx, { lineId, kind: 'down', since });
      await raiseAlerts(tx, [{ lineId, kind: 'back', since, data: { minutes } }]);
    }
    const inOutage = idsOf(back.filter(({ outageId }) => outageId));
    if (inOutage.length) await setAreaDown(tx, inOutage, null);
    if (back.length) await tx.delete(quietLines).where(isAnyOf(quietLines.lineId, idsOf(back)));
    return back.length === BATCH_LINES;
  });
}

export async function judgeSilences(services: Services): Promise<void> {
  while (await welcomeBack(services.db));
  await endOutages(services);
  const fleet = await readFleet(services.db);
  if (!fleet) return;
  for (const suspicion of suspectOutages(fleet)) await suspect(services, suspicion, fleet.quiet);
  const down = findDownModems(fleet, ({ outageId }) => outageId !== null);
  const untold = down.filter((line) => !line.down);
  for (const batch of batchesOf(untold, BATCH_LINES)) await alertDown(services, batch);
}
