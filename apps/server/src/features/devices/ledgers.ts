import { toInstant, type DeviceLedger, type LedgerEntries } from '@modem/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform';
import { isAnyOf } from '../../platform/database/bulk';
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

  // Ledgers go as parameters of their own, since escaping them into an array costs more.
  await tx
    .insert(deviceLedgers)
    .values(changes.map(({ lineId, ledger }) => ({ lineId, ledger })))
    .onConflictDoUpdate({ target: deviceLedgers.lineId, set: { ledger: sql`excluded.ledger` } });
  if (periods.length > 0) {
    await tx.execute(sql`
      insert into ${devicePeriods} (line_id, span, start_at, end_at, tallies)
      select * from unnest(
        ${sql.param(periods.map(({ lineId }) => lineId))}::text[],
        ${sql.param(periods.map(({ span }) => span))}::text[],
        ${sql.param(periods.map(({ start }) => toInstant(start)))}::timestamptz[],
        ${sql.param(periods.map(({ end }) => toInstant(end)))}::timestamptz[],
        ${sql.param(periods.map(({ tallies }) => JSON.stringify(tallies)))}::jsonb[])`);
  }
  if (events.length > 0) {
    await tx.execute(sql`
      insert into ${deviceEvents} (line_id, mac, at, kind, band, repeater_id)
      select * from unnest(
        ${sql.param(events.map(({ lineId }) => lineId))}::text[],
        ${sql.param(events.map(({ mac }) => mac))}::text[],
        ${sql.param(events.map(({ at }) => at))}::timestamptz[],
        ${sql.param(events.map(({ kind }) => kind))}::text[],
        ${sql.param(events.map(({ band }) => band))}::text[],
        ${sql.param(events.map(({ repeaterId }) => repeaterId))}::text[])`);
  }
}
