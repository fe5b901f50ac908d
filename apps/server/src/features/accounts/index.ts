import { accountRoutes, ApiError, HOUR, type AccountKind } from '@modem/core';
import { eq, lt } from 'drizzle-orm';
import type { Feature } from '../../platform';
import { accounts, sessions } from '../../platform/customers/schema';
import { verifyPassword } from './passwords';
import { signInAttempts } from './schema';
import { endSession, openSession, refreshSession } from './sessions';
import { countAttempt, forgetAttempts } from './throttle';

const admits = (choice: AccountKind, kind: AccountKind): boolean =>
  choice === kind || (choice === 'business' && kind === 'company');

export const accountsFeature: Feature = (api, services) => {
  const { db, clock, jobs } = services;

  api.handle(accountRoutes.login, async ({ body }) => {
    const username = body.username.toLowerCase();
    await countAttempt(services, username);
    const [account] = await db.select().from(accounts).where(eq(accounts.username, username));
    const isRight = await verifyPassword(body.password, account?.passwordHash ?? null);
    if (!account || !isRight || !admits(body.kind, account.kind)) {
      throw new ApiError('wrong-credentials', 'wrong username, password or kind of account');
    }
    await forgetAttempts(services, username);
    return openSession(services, account);
  });
  api.handle(accountRoutes.refresh, ({ body }) => refreshSession(services, body.refreshToken));
  api.handle(accountRoutes.logout, ({ body }) => endSession(services, body.refreshToken));

  jobs.every('expire-sessions', HOUR, async () => {
    const now = new Date(clock.now());
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(signInAttempts).where(lt(signInAttempts.resetsAt, now));
  });
};
