// A line's facts share a row with its reading, which is far larger and is left alone here.
import {
  batchesOf,
  EMPTY_READING,
  NEW_LINE_TRACK,
  UNKNOWN_FACTS,
  type AreaOutage,
  type Capability,
  type LineFacts,
} from '@modem/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';
import { arrayOf, documentsOf, isAnyOf } from '../../platform/database/bulk';
import { lineStates, outages, type OutageRecord } from './schema';

export interface KnownFacts {
  facts: LineFacts;
  capabilities: Capability[];
}

const FACT_COLUMNS = {
  lineId: lineStates.lineId,
  facts: lineStates.facts,
  capabilities: lineStates.capabilities,
};

const LINE_COLUMNS = {
  id: lines.id,
  acsId: lines.acsId,
  timeZone: lines.timeZone,
  technology: lines.technology,
  planDownKbps: lines.planDownKbps,
  planUpKbps: lines.planUpKbps,
  modemSince: lines.modemSince,
};

/** A line's facts while its state is locked. Set `changed` to have them written back. */
export interface HeldFacts extends KnownFacts {
  line: Pick<LineRecord, keyof typeof LINE_COLUMNS>;
  changed: boolean;
}

const REFRESH_BATCH = 500;

const BLANK_STATE = sql.join(
  [EMPTY_READING, UNKNOWN_FACTS, [], NEW_LINE_TRACK].map(
    (blank) => sql`${JSON.stringify(blank)}::json`,
  ),
  sql`, `,
);

export const toAreaOutage = ({ id, area, startedAt, expectedFix }: OutageRecord): AreaOutage => ({
  id,
  area,
  startedAt: startedAt.toISOString(),
  expectedFix: expectedFix?.toISOString() ?? null,
});

/** Joins a line to the outage that its area has now. */
export const ACTIVE_OUTAGE = and(eq(outages.area, lines.area), isNull(outages.resolvedAt));

/**
 * Lays the lines' records and their areas' outages over their stored facts. Call it after locking
 * the rows, so that an outage declared meanwhile is not written over.
 */
export async function withRecordedFacts<Row extends KnownFacts & { lineId: string }>(
  db: Db,
  rows: Row[],
): Promise<(Row & HeldFacts)[]> {
  const stored = new Map(rows.map((row) => [row.lineId, row]));
  const records = await db
    .select({ line: LINE_COLUMNS, outage: outages })
    .from(lines)
    .leftJoin(outages, ACTIVE_OUTAGE)
    .where(isAnyOf(lines.id, [...stored.keys()]));

  return records.map(({ line, outage }) => {
    const row = stored.get(line.id)!;
    const { acsId, technology, planDownKbps, planUpKbps } = line;
    const heard = row.facts.contact === 'silent' ? 'silent' : 'answering';
    const facts: LineFacts = {
      ...row.facts,
      technology,
      planDownKbps,
      planUpKbps,
      outage: outage && toAreaOutage(outage),
      contact: acsId === null ? 'unmanaged' : heard,
    };
    return {
      ...row,
      line,
      facts,
      // A line taken off the ACS has no remote route left.
      capabilities: acsId ? row.capabilities : [],
      changed: JSON.stringify(facts) !== JSON.stringify(row.facts),
    };
  });
}

/** A line that was never read has only the facts of its record. */
export async function readLineFacts(db: Db, lineId: string): Promise<KnownFacts> {
  const [row] = await db.select(FACT_COLUMNS).from(lineStates).where(eq(lineStates.lineId, lineId));
  if (row) return row;
  const blank = { lineId, facts: UNKNOWN_FACTS, capabilities: [] };
  return (await withRecordedFacts(db, [blank]))[0] ?? blank;
}

/** Gives each line a row to lock. Rows are made and locked in order, so batches cannot deadlock. */
export async function ensureStates(tx: Db, lineIds: string[]): Promise<void> {
  await tx.execute(sql`
    insert into ${lineStates} (line_id, reading, facts, capabilities, track)
    select id, ${BLANK_STATE} from ${lines}
    where ${isAnyOf(lines.id, lineIds)}
      and not exists (select from ${lineStates} where line_id = ${lines.id})
    order by id on conflict do nothing`);
}

/** Locks the lines' states in one transaction, lets `change` alter their facts, and writes those. */
export function changeFacts(
  db: Db,
  lineIds: string[],
  change: (held: HeldFacts) => void,
): Promise<void> {
  return db.transaction(async (tx) => {
    await ensureStates(tx, lineIds);
    const rows = await tx
      .select(FACT_COLUMNS)
      .from(lineStates)
      .where(isAnyOf(lineStates.lineId, lineIds))
      .orderBy(lineStates.lineId)
      .for('update');
    const held = await withRecordedFacts(tx, rows);
    held.forEach(change);
    const writes = held.filter(({ changed }) => changed);
    if (!writes.length) return;
    await tx.execute(sql`
      update ${lineStates}
      set version = version + 1, facts = new.facts, capabilities = new.capabilities
      from unnest(
        ${arrayOf(writes, 'text', ({ lineId }) => lineId)},
        ${documentsOf(writes, 'json', ({ facts }) => facts)},
        ${documentsOf(writes, 'json', ({ capabilities }) => capabilities)}
      ) as new(line_id, facts, capabilities)
      where ${lineStates.lineId} = new.line_id`);
  });
}

/** Brings the lines' facts up to date with their records and their area's outage. */
export async function refreshLineFacts(db: Db, lineIds: string[]): Promise<void> {
  for (const batch of batchesOf(lineIds, REFRESH_BATCH)) await changeFacts(db, batch, () => {});
}
