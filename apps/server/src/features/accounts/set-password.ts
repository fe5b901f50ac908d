import { ApiError, type PasswordChange } from '@modem/core';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Services } from '../../platform';
import { accounts, sessions, type AccountRecord } from '../../platform/customers/schema';
import type { Caller } from '../../platform/guard';
import { budgetKey, GUESSES, renew, spend } from './budgets';
import { liftLocks } from './known-callers';
import { hashPassword, verifyPassword } from './passwords';
import { recoveryCodes } from './schema';

/** Sets the password of the account that is `which`, if any, and ends its other sessions. */
export async function setPassword(
  services: Services,
  which: SQL,
  password: string,
  keptSessionId?: string,
): Promise<AccountRecord | null> {
  const passwordHash = await hashPassword(password);
  const changed = await services.db.transaction(async (tx) => {
    // The strongest lock, which a sign-in that is opening its session conflicts with.
    const [account] = await tx.select().from(accounts).where(which).for('update');
    if (!account) return null;
    await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, account.id));
    await tx.delete(recoveryCodes).where(eq(recoveryCodes.accountId, account.id));
    const others = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
    await tx.delete(sessions).where(and(eq(sessions.accountId, account.id), others));
    return account;
  });
  if (!changed) return null;
  services.realtime.evict({ accountId: changed.id });
  await liftLocks(services, changed);
  return changed;
}

export async function changePassword(
  services: Services,
  { accountId, sessionId }: Caller,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  const key = budgetKey(services, 'change', accountId);
  await spend(services, GUESSES, key);
  const own = eq(accounts.id, accountId);
  const [account] = await services.db.select().from(accounts).where(own);
  const hash = account?.passwordHash ?? null;
  const isChanged =
    (await verifyPassword(currentPassword, hash)) &&
    (await setPassword(services, and(own, eq(accounts.passwordHash, hash!))!, password, sessionId));
  // Not a 401, which would say that the session is over.
  if (!isChanged) {
    throw new ApiError('forbidden', 'the current password is wrong', { reason: 'wrong-password' });
  }
  await renew(services, [key]);
}
