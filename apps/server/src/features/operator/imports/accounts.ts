import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import type { Db } from '../../../platform';
import { isAnyOf, upsertRows } from '../../../platform/database/bulk';
import { hashPassword } from '../../accounts/passwords';
import { accounts, type AccountRecord } from '../../../platform/customers/schema';
import type { LineRow, LineSheet } from './line-rows';
import { cellOr } from './plan-line';
import type { ImportRun } from './run';

/** Fewer than may run at once, so that customers can still sign in. */
const HASHES_AT_ONCE = 2;

export const selectAccounts = (db: Db, rows: LineRow[]) => {
  const usernames = rows.map(({ username }) => username);
  return db.select().from(accounts).where(isAnyOf(accounts.username, usernames));
};

export const byUsername = (found: AccountRecord[]): Map<string, AccountRecord> =>
  new Map(found.map((account) => [account.username, account]));

/** Null: the row changes nothing. A password that is set stays, so no import undoes a reset. */
export function planAccount(
  row: LineRow,
  old: AccountRecord | undefined,
  hash: string | null = null,
): AccountRecord | null {
  const account: AccountRecord = {
    id: old?.id ?? randomUUID(),
    username: row.username,
    kind: row.kind,
    displayName: row.display_name,
    contactNumber: cellOr(row.contact_number, old?.contactNumber),
    passwordHash: old?.passwordHash ?? hash,
  };
  return isDeepStrictEqual(account, old) ? null : account;
}

/** The hashes of these rows' passwords, by row. It is slow, so it comes before the transaction. */
export async function hashPasswords(
  sheet: LineSheet,
  wanted: Set<number>,
  { progress }: ImportRun,
): Promise<Map<number, string>> {
  const hashes = new Map<number, string>();
  for (const batch of wanted.size ? sheet.batches() : []) {
    const rows = batch.filter(({ row }) => wanted.has(row));
    const limit = pLimit(HASHES_AT_ONCE);
    await limit
      .map(rows, async ({ row, password }) => {
        hashes.set(row, await hashPassword(password!));
        progress('passwords', hashes.size, wanted.size);
      })
      .finally(limit.clearQueue);
  }
  return hashes;
}

/** `owners` has one row for each account. */
export async function storeAccounts(
  tx: Db,
  owners: LineRow[],
  hashes: Map<number, string>,
): Promise<void> {
  if (!owners.length) return;
  const stored = byUsername(await selectAccounts(tx, owners).for('no key update'));
  const writes = owners.flatMap(
    (row) => planAccount(row, stored.get(row.username), hashes.get(row.row)) ?? [],
  );
  await upsertRows(tx, accounts, writes);
}
