import { randomUUID } from 'node:crypto';
import { ApiError, operatorRoutes, phoneNumberSchema } from '@modem/core';
import { eq, type SQL } from 'drizzle-orm';
import { isUniqueViolation, type Feature } from '../../platform';
import { accounts, lines, sessions } from '../../platform/customers/schema';
import { hashPassword } from '../accounts/passwords';
import { forgetAttempts } from '../accounts/throttle';
import { replaceModem } from '../lines/replace-modem';

const named = (username: string): SQL => eq(accounts.username, username.toLowerCase());

function found<Row>([row]: Row[], what: string): Row {
  if (row) return row;
  throw new ApiError('not-found', `there is no ${what}`);
}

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

  api.handle(operatorRoutes.setPassword, async ({ params: { username }, body }) => {
    const passwordHash = await hashPassword(body.password);
    const account = await db.transaction(async (tx) => {
      const updated = await tx
        .update(accounts)
        .set({ passwordHash })
        .where(named(username))
        .returning();
      const owner = found(updated, `account ${username}`);
      await tx.delete(sessions).where(eq(sessions.accountId, owner.id));
      return owner;
    });
    await forgetAttempts(services, account.username);
    realtime.evict({ accountId: account.id });
  });

  api.handle(operatorRoutes.deleteAccount, async ({ params: { username } }) => {
    const deleted = await db.delete(accounts).where(named(username)).returning();
    realtime.evict({ accountId: found(deleted, `account ${username}`).id });
  });

  api.handle(operatorRoutes.replaceModem, async ({ params, body }) => {
    if (body.lanDriver && !body.lanUrl)
      throw new ApiError('invalid', 'a LAN driver needs a LAN URL');
    const number = phoneNumberSchema.safeParse(params.number).data ?? '';
    const line = found(
      await db.select().from(lines).where(eq(lines.number, number)),
      `line ${params.number}`,
    );
    await replaceModem(services, line.id, body).catch(conflictAs('another line has that modem'));
  });
};
