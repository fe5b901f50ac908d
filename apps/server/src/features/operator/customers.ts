import { randomUUID } from 'node:crypto';
import { ApiError, operatorRoutes } from '@modem/core';
import { eq, type SQL } from 'drizzle-orm';
import { isUniqueViolation, type Feature } from '../../platform';
import { accounts } from '../../platform/customers/schema';
import { hashPassword } from '../accounts/passwords';
import { setPassword } from '../accounts/set-password';
import { replaceModem } from '../lines/replace-modem';
import { found, lineNumbered } from './found';

const named = (username: string): SQL => eq(accounts.username, username.toLowerCase());

const conflictAs =
  (message: string) =>
  (error: unknown): never => {
    throw isUniqueViolation(error) ? new ApiError('conflict', message) : error;
  };

export const serveCustomerRoutes: Feature = (api, services) => {
  const { db, realtime } = services;

  api.handle(operatorRoutes.addAccount, async ({ body: { password, ...account } }) =>
    db
      .insert(accounts)
      .values({ ...account, id: randomUUID(), passwordHash: await hashPassword(password) })
      .catch(conflictAs(`${account.username} already has an account`)),
  );

  api.handle(operatorRoutes.setPassword, async ({ params: { username }, body }) =>
    found(await setPassword(services, named(username), body.password), `account ${username}`),
  );

  api.handle(operatorRoutes.deleteAccount, async ({ params: { username } }) => {
    const [deleted] = await db.delete(accounts).where(named(username)).returning();
    realtime.evict({ accountId: found(deleted, `account ${username}`).id });
  });

  api.handle(operatorRoutes.replaceModem, async ({ params, body }) => {
    if (body.lanDriver && !body.lanUrl)
      throw new ApiError('invalid', 'a LAN driver needs a LAN URL');
    const line = await lineNumbered(db, params.number);
    await replaceModem(services, line.id, body).catch(conflictAs('another line has that modem'));
  });
};
