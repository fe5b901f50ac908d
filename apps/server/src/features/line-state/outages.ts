import { randomUUID } from 'node:crypto';
import type { AreaOutage } from '@modem/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { isAnyOf } from '../../platform/database/bulk';
import { toAreaOutage } from './facts';
import { lineStates, outages, type OutageRecord } from './schema';

type Operator = Pick<Services, 'db' | 'clock'>;

export interface OutageChange {
  outage: AreaOutage;
  /** The area's lines. */
  lineIds: string[];
}

/** One short statement, however large the area. A line with no state reads the outage itself. */
async function tellArea(tx: Db, record: OutageRecord): Promise<OutageChange> {
  const affected = await tx.select({ id: lines.id }).from(lines).where(eq(lines.area, record.area));
  const lineIds = affected.map(({ id }) => id);
  const outage = toAreaOutage(record);
  const fact = JSON.stringify({ outage: record.resolvedAt ? null : outage });
  const inOrder = tx
    .select({ id: lineStates.lineId })
    .from(lineStates)
    .where(isAnyOf(lineStates.lineId, lineIds))
    .orderBy(lineStates.lineId)
    .for('update');
  await tx.execute(sql`
    update ${lineStates} set version = version + 1, facts = (facts::jsonb || ${fact}::jsonb)::json
    where line_id = any(array${inOrder})`);
  return { outage, lineIds };
}

/** An area has one outage at a time: declaring it again only changes the expected fix. */
export function declareOutage(
  { db, clock }: Operator,
  details: { area: string; startedAt?: Date; expectedFix?: Date | null },
): Promise<OutageChange & { isNew: boolean }> {
  const { area, startedAt = new Date(clock.now()), expectedFix = null } = details;
  const id = randomUUID();
  return db.transaction(async (tx) => {
    const [record] = await tx
      .insert(outages)
      .values({ id, area, startedAt, expectedFix })
      .onConflictDoUpdate({
        target: outages.area,
        targetWhere: sql`resolved_at is null`,
        set: { expectedFix },
      })
      .returning();
    return { ...(await tellArea(tx, record!)), isNew: record!.id === id };
  });
}

/** Ends an area's outage. Null when it has none. */
export function resolveOutage({ db, clock }: Operator, area: string): Promise<OutageChange | null> {
  return db.transaction(async (tx) => {
    const [record] = await tx
      .update(outages)
      .set({ resolvedAt: new Date(clock.now()) })
      .where(and(eq(outages.area, area), isNull(outages.resolvedAt)))
      .returning();
    return record ? tellArea(tx, record) : null;
  });
}
