// Every username is treated alike, with or without an account, until the SMS is sent.
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import {
  ApiError,
  DAY,
  HOUR,
  MINUTE,
  RECOVERY_CODE_DIGITS,
  SECOND,
  type CodeRequest,
  type Recovery,
} from '@modem/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Services } from '../../platform';
import { accounts } from '../../platform/customers/schema';
import { isSameSecret } from '../../platform/secrets';
import { budgetKey, spend } from './budgets';
import { rememberVisitor } from './known-callers';
import { recoveryCodes } from './schema';
import { setPassword } from './set-password';

const CODE_LIFE_MS = 10 * MINUTE;
const MAX_TRIES = 5;
const FOR_AN_ADDRESS = { what: 'codes from this address', max: 10, windowMs: HOUR };
const FOR_A_USERNAME = { what: 'codes for this username', max: 3, windowMs: DAY };
/** The code is stored only as a hash, so it is sent from memory. */
const SEND_AFTER_MS = [0, 5 * SECOND, 30 * SECOND];

const TEXT: Record<CodeRequest['language'], (code: string) => string> = {
  en: (code) => `${code} is your code to set a password. It lasts 10 minutes. Give it to nobody.`,
  it: (code) =>
    `${code} è il codice per impostare la password. Vale 10 minuti. Non comunicarlo a nessuno.`,
};

const codeKey = (services: Services, username: string): string =>
  budgetKey(services, 'codes', username);

const hashOf = ({ secrets }: Services, key: string, code: string): string =>
  secrets.sign('recovery-code', `${key} ${code}`);

async function sendSms({ webhooks, jobs }: Services, sms: object): Promise<void> {
  const id = randomUUID();
  for (const ms of SEND_AFTER_MS) {
    await delay(ms, null, { signal: jobs.stopping });
    if (await webhooks.sms!(id, sms)) return;
  }
}

export async function sendCode(
  services: Services,
  { username, language }: CodeRequest,
  address: string,
  codesADay: number,
): Promise<void> {
  const { db, clock, jobs } = services;
  const key = codeKey(services, username);
  await spend(services, FOR_AN_ADDRESS, budgetKey(services, 'codes from', address));
  await spend(services, FOR_A_USERNAME, key);
  const overall = { what: 'codes today', max: codesADay, windowMs: DAY };
  await spend(services, overall, budgetKey(services, 'all codes'));

  const [account] = await db.select().from(accounts).where(eq(accounts.username, username));
  const to = account?.contactNumber;
  const code = String(randomInt(10 ** RECOVERY_CODE_DIGITS)).padStart(RECOVERY_CODE_DIGITS, '0');
  const record = {
    accountId: to ? account.id : null,
    hash: hashOf(services, key, code),
    tries: 0,
    expiresAt: new Date(clock.now() + CODE_LIFE_MS),
  };
  await db
    .insert(recoveryCodes)
    .values({ key, ...record })
    .onConflictDoUpdate({ target: recoveryCodes.key, set: record });
  if (!to) return;
  jobs.spawn('send-code', () => sendSms(services, { to, language, text: TEXT[language](code) }));
}

/** Counts a try, and uses the code up if it is right. Gives its account's id. */
async function redeem(services: Services, { username, code }: Recovery): Promise<string | null> {
  const { db, clock } = services;
  const key = codeKey(services, username);
  const { tries, expiresAt, hash } = recoveryCodes;
  const own = eq(recoveryCodes.key, key);
  const [live] = await db
    .update(recoveryCodes)
    .set({ tries: sql`${tries} + 1` })
    .where(and(own, lt(tries, MAX_TRIES), gt(expiresAt, new Date(clock.now()))))
    .returning();
  if (!live || !isSameSecret(live.hash, hashOf(services, key, code))) return null;
  const [used] = await db
    .delete(recoveryCodes)
    .where(and(own, eq(hash, live.hash)))
    .returning();
  return used?.accountId ?? null;
}

export async function recover(services: Services, form: Recovery, address: string): Promise<void> {
  const id = await redeem(services, form);
  const account = id && (await setPassword(services, eq(accounts.id, id), form.password));
  if (!account) {
    throw new ApiError('forbidden', 'the code is wrong or too old', { reason: 'wrong-code' });
  }
  // So that the sign-in that follows gets past a stranger who is still guessing.
  await rememberVisitor(services, account, { address, phoneId: form.phoneId });
}
