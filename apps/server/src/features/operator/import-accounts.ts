import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { batchesOf } from '@modem/core';
import { and, isNotNull } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Db } from '../../platform';
import { accounts, type AccountRecord } from '../../platform/customers/schema';
import { isAnyOf, upsertRows } from '../../platform/database/bulk';
import { hashPassword } from '../accounts/passwords';
import { BATCH_ROWS, type ImportRun } from './importing';
import type { LineRow } from './line-rows';

/** Half of Node's worker threads, so that customers can still sign in. */
const HASHES_AT_ONCE = 2;

const hasUsernameOf = (rows: LineRow[]) =>
  isAnyOf(
    accounts.username,
    rows.map(({ username }) => username),
  );

/**
 * Hashes by username, for the accounts that have no password yet: a repeated import must not undo
 * a reset. Hashing is slow, so it is done before the transaction.
 */
export async function hashNewPasswords(
  db: Db,
  owners: LineRow[],
  { dryRun, progress }: ImportRun,
): Promise<Map<string, string>> {
  const hashes = new Map<string, string>();
  const given = dryRun ? [] : owners.filter(({ password }) => password);
  const settled = await db
    .select({ username: accounts.username })
    .from(accounts)
    .where(and(hasUsernameOf(given), isNotNull(accounts.passwordHash)));
  const skipped = new Set(settled.map(({ username }) => username));
  const wanted = given.filter(({ username }) => !skipped.has(username));
  await pLimit(HASHES_AT_ONCE).map(wanted, async ({ username, password }) => {
    hashes.set(username, await hashPassword(password!));
    progress('passwords', hashes.size, wanted.length);
  });
  return hashes;
}

export interface StoredAccounts {
  /** By username. */
  ids: Map<string, string>;
  added: number;
  changed: number;
}

export async function storeAccounts(
  tx: Db,
  owners: LineRow[],
  hashes: Map<string, string>,
  { progress }: ImportRun,
): Promise<StoredAccounts> {
  const result: StoredAccounts = { ids: new Map(), added: 0, changed: 0 };
  for (const batch of batchesOf(owners, BATCH_ROWS)) {
    const stored = await tx
      .select()
      .from(accounts)
      .where(hasUsernameOf(batch))
      .for('no key update');
    const byUsername = new Map(stored.map((account) => [account.username, account]));
    const writes = batch.flatMap(({ username, kind, display_name, contact_number }) => {
      const old = byUsername.get(username);
      const account: AccountRecord = {
        id: old?.id ?? randomUUID(),
        username,
        kind,
        displayName: display_name,
        contactNumber: contact_number === undefined ? (old?.contactNumber ?? null) : contact_number,
        passwordHash: old?.passwordHash ?? hashes.get(username) ?? null,
      };
      result.ids.set(username, account.id);
      if (isDeepStrictEqual(account, old)) return [];
      result[old ? 'changed' : 'added'] += 1;
      return account;
    });
    await upsertRows(tx, accounts, writes);
    progress('accounts', result.ids.size, owners.length);
  }
  return result;
}
