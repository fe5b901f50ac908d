import type { TrackStep } from '@modem/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform';
import { arrayOf, documentsOf } from '../../platform/database/bulk';
import { lineDataDays, lineInterruptions, lineStats } from './schema';

export type LineRows = { lineId: string } & Omit<TrackStep, 'track'>;

/** Stores what many lines' readings added to their history, in one statement for each table. */
export async function storeLineRows(tx: Db, added: LineRows[]): Promise<void> {
  const stats = added.flatMap(({ lineId, stats }) => stats.map((row) => ({ lineId, ...row })));
  if (stats.length) {
    await tx.execute(sql`
      insert into ${lineStats} (line_id, span, start, totals)
      select * from unnest(
        ${arrayOf(stats, 'text', (row) => row.lineId)},
        ${arrayOf(stats, 'text', (row) => row.span)},
        ${arrayOf(stats, 'bigint', (row) => row.start)},
        ${documentsOf(stats, 'json', (row) => row.totals)}
      ) on conflict do nothing`);
  }

  const days = added.flatMap(({ lineId, dataDays = [] }) =>
    dataDays.map((row) => ({ lineId, ...row })),
  );
  if (days.length) {
    await tx.execute(sql`
      insert into ${lineDataDays} (line_id, start, down_bytes, up_bytes, counted_ms, short, shared)
      select * from unnest(
        ${arrayOf(days, 'text', (row) => row.lineId)},
        ${arrayOf(days, 'bigint', (row) => row.start)},
        ${arrayOf(days, 'bigint', (row) => row.downBytes)},
        ${arrayOf(days, 'bigint', (row) => row.upBytes)},
        ${arrayOf(days, 'bigint', (row) => row.countedMs)},
        ${arrayOf(days, 'boolean', (row) => row.short)},
        ${arrayOf(days, 'boolean', (row) => row.shared)}
      ) on conflict do nothing`);
  }

  const gaps = added.flatMap(({ lineId, interruptions }) =>
    interruptions.map((row) => ({ lineId, ...row })),
  );
  if (gaps.length) {
    await tx.execute(sql`
      insert into ${lineInterruptions} (line_id, start, cause, "end", at_least)
      select * from unnest(
        ${arrayOf(gaps, 'text', (row) => row.lineId)},
        ${arrayOf(gaps, 'bigint', (row) => row.start)},
        ${arrayOf(gaps, 'text', (row) => row.cause)},
        ${arrayOf(gaps, 'bigint', (row) => row.end)},
        ${arrayOf(gaps, 'boolean', (row) => row.atLeast)}
      ) on conflict (line_id, start, cause)
      do update set "end" = excluded."end", at_least = excluded.at_least`);
  }
}
