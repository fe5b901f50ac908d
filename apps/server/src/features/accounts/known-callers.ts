// Strangers share one guess budget for an account. A phone or an address that has given the right
// password before has one of its own, so no stranger can lock the customer out.
import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Services } from '../../platform';
import type { AccountRecord } from '../../platform/customers/schema';
import { isAnyOf } from '../../platform/database/bulk';
import { budgetKey, renew } from './budgets';
import { knownCallers } from './schema';

export interface Visitor {
  address: string;
  phoneId?: string;
}

/** Also bounds the budgets of somebody who once knew the password. */
const KEPT_FOR_AN_ACCOUNT = 20;

const keysOf = (services: Services, username: string, { address, phoneId }: Visitor): string[] => [
  ...(phoneId ? [budgetKey(services, 'phone', username, phoneId)] : []),
  budgetKey(services, 'address', username, address),
];

const strangersKey = (services: Services, username: string): string =>
  budgetKey(services, 'strangers', username);

/** The key of the budget that this visitor's guess counts against. */
export async function guessKey(
  services: Services,
  username: string,
  visitor: Visitor,
): Promise<string> {
  const keys = keysOf(services, username, visitor);
  const known = await services.db
    .select()
    .from(knownCallers)
    .where(isAnyOf(knownCallers.key, keys));
  const own = keys.find((key) => known.some((caller) => caller.key === key));
  return own ?? strangersKey(services, username);
}

export async function rememberVisitor(
  services: Services,
  { id: accountId, username }: AccountRecord,
  visitor: Visitor,
): Promise<void> {
  const { db, clock } = services;
  const seenAt = new Date(clock.now());
  const keys = keysOf(services, username, visitor);
  await db
    .insert(knownCallers)
    .values(keys.map((key) => ({ key, accountId, seenAt })))
    .onConflictDoUpdate({ target: knownCallers.key, set: { seenAt } });
  const ofAccount = eq(knownCallers.accountId, accountId);
  const latest = db
    .select({ key: knownCallers.key })
    .from(knownCallers)
    .where(ofAccount)
    .orderBy(desc(isAnyOf(knownCallers.key, keys)), desc(knownCallers.seenAt))
    .limit(KEPT_FOR_AN_ACCOUNT);
  await db.delete(knownCallers).where(and(ofAccount, notInArray(knownCallers.key, latest)));
}

export async function liftLocks(services: Services, account: AccountRecord): Promise<void> {
  const known = await services.db
    .select()
    .from(knownCallers)
    .where(eq(knownCallers.accountId, account.id));
  await renew(services, [strangersKey(services, account.username), ...known.map(({ key }) => key)]);
}
