import {
  advanceSpells,
  SPELL_HOLD_MS,
  UNSTEADY_CODES,
  watchSpells,
  type Finding,
  type Judged,
  type Spell,
} from '@modem/core';
import { and, gte, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform';
import { arrayOf, documentsOf, isAnyOf } from '../../platform/database/bulk';
import { raiseAlerts } from './alerts';
import { lineSpells } from './schema';

export type LineSpell = Spell & { lineId: string };

/** Those that last, or ended at `sinceMs` or later. */
export async function readSpells(
  db: Db,
  lineIds: string[],
  sinceMs: number,
  filter?: SQL,
): Promise<LineSpell[]> {
  const { lineId, end } = lineSpells;
  const rows = await db
    .select()
    .from(lineSpells)
    .where(and(isAnyOf(lineId, lineIds), or(isNull(end), gte(end, sinceMs)), filter));
  return rows.map(({ details, ...row }) => ({ ...row, ...details }));
}

export async function storeSpells(db: Db, spells: LineSpell[]): Promise<void> {
  if (!spells.length) return;
  const details = ({ subjectId, subjectName, evidence, atLeast }: Spell): object => ({
    subjectId,
    subjectName,
    evidence,
    atLeast,
  });
  await db.execute(sql`
    insert into ${lineSpells} (line_id, start, code, "end", confirmed, details)
    select * from unnest(
      ${arrayOf(spells, 'text', (row) => row.lineId)},
      ${arrayOf(spells, 'bigint', (row) => row.start)},
      ${arrayOf(spells, 'text', (row) => row.code)},
      ${arrayOf(spells, 'bigint', (row) => row.end)},
      ${arrayOf(spells, 'boolean', (row) => row.confirmed)},
      ${documentsOf(spells, 'json', details)}
    ) on conflict (line_id, start, code)
    do update set "end" = excluded."end", confirmed = excluded.confirmed, details = excluded.details`);
}

/**
 * Gives the lines' recent spells, and then those that changed. Call it while holding the lines'
 * states, which is what makes each reading count once.
 */
export async function recordSpells(
  tx: Db,
  batch: (Judged & { lineId: string })[],
): Promise<LineSpell[]> {
  const fresh = batch.filter(({ at, previousAt }) => at > (previousAt ?? -Infinity));
  if (!fresh.length) return [];
  const recent = await readSpells(
    tx,
    fresh.map(({ lineId }) => lineId),
    Math.min(...fresh.map(({ at }) => at)) - SPELL_HOLD_MS,
  );
  const changed = fresh.flatMap(({ lineId, ...judged }) => {
    const own = recent.filter((spell) => spell.lineId === lineId);
    return advanceSpells(own, judged).map((spell) => ({ ...spell, lineId }));
  });
  await storeSpells(tx, changed);
  await raiseAlerts(
    tx,
    changed
      .filter(({ code, end }) => end === null && UNSTEADY_CODES.includes(code))
      .map(({ lineId, code, start }) => ({
        lineId,
        kind: 'unsteady',
        since: start,
        data: { code },
      })),
  );
  return [...recent, ...changed];
}

/** For what a phone found on a line that the collector reads. Call it while holding its state. */
export async function recordWatchedSpells(
  tx: Db,
  lineId: string,
  at: number,
  findings: Finding[],
): Promise<void> {
  const recent = await readSpells(tx, [lineId], at - SPELL_HOLD_MS);
  await storeSpells(
    tx,
    watchSpells(recent, at, findings).map((spell) => ({ ...spell, lineId })),
  );
}
