import { toInstant, type DeviceLedger, type LedgerEntries } from '@modem/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform';
import { arrayOf, documentsOf, isAnyOf } from '../../platform/database/bulk';
import { packTallies } from './packing';
import { deviceEvents, deviceLedgers, devicePeriods } from './schema';

export interface LedgerChange extends LedgerEntries {
  lineId: string;
  ledger: DeviceLedger;
}

export async function readLedgers(db: Db, lineIds: string[]): Promise<Map<string, DeviceLedger>> {
  const rows = await db.select().from(deviceLedgers).where(isAnyOf(deviceLedgers.lineId, lineIds));
  return new Map(rows.map(({ lineId, ledger }) => [lineId, ledger]));
}

export const readLedger = async (db: Db, lineId: string): Promise<DeviceLedger | null> =>
  (await readLedgers(db, [lineId])).get(lineId) ?? null;

/** Stores a batch of lines' ledgers, periods and events in three statements. */
export async function writeLedgers(tx: Db, changes: LedgerChange[]): Promise<void> {
  if (changes.length === 0) return;
  const periods = changes.flatMap(({ lineId, periods }) => periods.map((p) => ({ lineId, ...p })));
  const events = changes.flatMap(({ lineId, events }) => events.map((e) => ({ lineId, ...e })));

  await tx.execute(sql`
    insert into ${deviceLedgers} (line_id, ledger)
    select * from unnest(
      ${arrayOf(changes, 'text', ({ lineId }) => lineId)},
      ${documentsOf(changes, 'jsonb', ({ ledger }) => ledger)}
    ) on conflict (line_id) do update set ledger = excluded.ledger`);
  if (periods.length > 0) {
    await tx.execute(sql`
      insert into ${devicePeriods} (line_id, span, start_at, end_at, tallies)
      select * from unnest(
        ${arrayOf(periods, 'text', ({ lineId }) => lineId)},
        ${arrayOf(periods, 'text', ({ span }) => span)},
        ${arrayOf(periods, 'timestamptz', ({ start }) => toInstant(start))},
        ${arrayOf(periods, 'timestamptz', ({ end }) => toInstant(end))},
        ${documentsOf(periods, 'jsonb', ({ tallies }) => packTallies(tallies))})`);
  }
  if (events.length > 0) {
    await tx.execute(sql`
      insert into ${deviceEvents} (line_id, mac, at, kind, band, repeater_id)
      select * from unnest(
        ${arrayOf(events, 'text', ({ lineId }) => lineId)},
        ${arrayOf(events, 'text', ({ mac }) => mac)},
        ${arrayOf(events, 'timestamptz', ({ at }) => at)},
        ${arrayOf(events, 'text', ({ kind }) => kind)},
        ${arrayOf(events, 'text', ({ band }) => band)},
        ${arrayOf(events, 'text', ({ repeaterId }) => repeaterId)})`);
  }
}
