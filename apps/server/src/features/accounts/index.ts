import { accountRoutes, ApiError, HOUR } from '@modem/core';
import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { readSettings, type Feature } from '../../platform';
import { sessions } from '../../platform/customers/schema';
import { addressOf } from '../../platform/http/rate-limits';
import { recover, sendCode } from './recovery';
import { recoveryCodes, signInAttempts } from './schema';
import { endSession, refreshSession, sessionNamedBy } from './sessions';
import { changePassword } from './set-password';
import { signIn } from './sign-in';
import { createTurns } from './turns';

const SETTINGS = {
  /** Lets a customer set a password with a code sent to the account's contact number. */
  SMS_RECOVERY: z.stringbool().default(false),
  /** How many codes all customers together may ask for. */
  SMS_RECOVERY_CODES_PER_DAY: z.coerce.number().int().positive().default(1000),
};

export const accountsFeature: Feature = (api, services) => {
  const { db, clock, jobs, env, webhooks } = services;
  const { SMS_RECOVERY, SMS_RECOVERY_CODES_PER_DAY } = readSettings(env, SETTINGS);
  if (SMS_RECOVERY && !webhooks.sms) {
    throw new Error('invalid settings: SMS_RECOVERY needs SMS_WEBHOOK_URL');
  }
  const inTurn = createTurns();

  api.handle(accountRoutes.login, ({ body, request }) => {
    const address = addressOf(request);
    return inTurn(address, () => signIn(services, body, address));
  });

  // Thousands of phones can be behind one carrier's address.
  const bySession = { sessionOf: (body: unknown) => sessionNamedBy(services, body) };
  api.handle(
    accountRoutes.refresh,
    ({ body }) => refreshSession(services, body.refreshToken),
    bySession,
  );
  api.handle(
    accountRoutes.logout,
    ({ body }) => endSession(services, body.refreshToken),
    bySession,
  );

  api.handle(accountRoutes.changePassword, ({ caller, body, request }) =>
    inTurn(addressOf(request), () => changePassword(services, caller, body)),
  );

  function requireRecovery(): void {
    if (SMS_RECOVERY) return;
    throw new ApiError('unsupported', 'passwords are set by the operator', { reason: 'no-sms' });
  }
  api.handle(accountRoutes.recoveryOffer, () => ({ bySms: SMS_RECOVERY }));
  api.handle(accountRoutes.sendCode, ({ body, request }) => {
    requireRecovery();
    return sendCode(services, body, addressOf(request), SMS_RECOVERY_CODES_PER_DAY);
  });
  api.handle(accountRoutes.recover, ({ body, request }) => {
    requireRecovery();
    return recover(services, body, addressOf(request));
  });

  jobs.every('expire-sessions', HOUR, async () => {
    const now = new Date(clock.now());
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(signInAttempts).where(lt(signInAttempts.resetsAt, now));
    await db.delete(recoveryCodes).where(lt(recoveryCodes.expiresAt, now));
  });
};
