import { ApiError, type AccountKind, type Session, type SignIn } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Services } from '../../platform';
import { accounts } from '../../platform/customers/schema';
import { GUESSES, renew, spend } from './budgets';
import { guessKey, rememberVisitor } from './known-callers';
import { verifyPassword } from './passwords';
import { openSession } from './sessions';

const admits = (choice: AccountKind, kind: AccountKind): boolean =>
  choice === kind || (choice === 'business' && kind === 'company');

export async function signIn(services: Services, form: SignIn, address: string): Promise<Session> {
  const username = form.username.toLowerCase();
  const visitor = { address, phoneId: form.phoneId };
  const key = await guessKey(services, username, visitor);
  await spend(services, GUESSES, key);

  const [account] = await services.db
    .select()
    .from(accounts)
    .where(eq(accounts.username, username));
  const isRight = await verifyPassword(form.password, account?.passwordHash ?? null);
  const session =
    account && isRight && admits(form.kind, account.kind) && (await openSession(services, account));
  if (!session) {
    throw new ApiError('wrong-credentials', 'wrong username, password or kind of account');
  }
  await Promise.all([renew(services, [key]), rememberVisitor(services, account, visitor)]);
  return session;
}
