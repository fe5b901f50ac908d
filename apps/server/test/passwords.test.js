import { accountRoutes, DAY, MINUTE, operatorRoutes, routeUrl } from '@modem/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildApp } from '../src/app';
import { hashPassword } from '../src/features/accounts/passwords';
import { openSession } from '../src/features/accounts/sessions';
import { createTurns } from '../src/features/accounts/turns';
import { accounts } from '../src/platform/customers/schema';
import { createServices } from '../src/platform/services';
import { dumpTables, tablesHolding } from './support/records';
import { refusal } from './support/refusal';
import { startTestServer } from './support/server';
import { startWebhook } from './support/webhook';

const CODES_A_DAY = 14;
const PHONE = 'a-phone-that-keeps-this-id';
let server, gateway, demoHash;

beforeAll(async () => {
  gateway = await startWebhook();
  server = await startTestServer({
    env: {
      SMS_WEBHOOK_URL: gateway.url,
      SMS_RECOVERY: 'true',
      SMS_RECOVERY_CODES_PER_DAY: String(CODES_A_DAY),
    },
  });
  demoHash = await hashPassword('demo', 8);
});
beforeEach(async () => {
  server.clock.advance(DAY);
  gateway.posts.length = 0;
  await server.db.update(accounts).set({ passwordHash: demoHash });
});
afterAll(() => Promise.all([server.close(), gateway.close()]));

/** Calls as if from `remoteAddress`, with no socket, and gives the status. */
async function statusFrom(remoteAddress, route, payload, app = server.app) {
  const call = { method: route.method, url: routeUrl(route), payload, remoteAddress };
  return (await app.inject(call)).statusCode;
}
const signInFrom = (address, form) =>
  statusFrom(address, accountRoutes.login, {
    kind: 'residential',
    username: 'home',
    password: 'demo',
    ...form,
  });
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const isSignedIn = (phone) => phone.request(accountRoutes.lines).then(({ ok }) => ok);

describe('guessing', () => {
  test('strangers share ten guesses, and lock out no known phone or address', async () => {
    await signInFrom('2001:db8:1::1', { phoneId: PHONE });
    const guesses = await times(12, (n) => signInFrom(`192.0.2.${n}`, { password: 'wrong' }));
    expect(guesses.filter((status) => status === 401)).toHaveLength(10);

    expect(await signInFrom('2001:db8:1::ffff')).toBe(200);
    expect(await signInFrom('192.0.2.99', { phoneId: PHONE })).toBe(200);
    expect(await signInFrom('192.0.2.98', { phoneId: 'the-id-of-another-phone' })).toBe(429);
    expect(await signInFrom('2001:db8:2::1')).toBe(429);
  });

  test('a known address has ten guesses too, which leave a known phone its own', async () => {
    await signInFrom('192.0.2.50', { phoneId: PHONE });
    await times(10, () => signInFrom('192.0.2.50', { password: 'wrong' }));
    expect(await signInFrom('192.0.2.50')).toBe(429);
    expect(await signInFrom('192.0.2.50', { phoneId: PHONE })).toBe(200);
  });

  test("one address's calls wait for each other, and nobody else waits for them", async () => {
    const inTurn = createTurns();
    const started = [];
    const stuck = (name) => () => new Promise(() => started.push(name));
    for (let call = 0; call <= 100; call++) void inTurn('flood', stuck('flood'));
    await expect(inTurn('flood', stuck('flood'))).rejects.toEqual(refusal('throttled'));
    expect(await inTurn('customer', async () => 'served')).toBe('served');
    expect(started).toEqual(['flood']);
  });
});

describe('rate limits, at three calls a minute', () => {
  let app;
  beforeAll(async () => {
    const settings = { ...server.services.settings, RATE_LIMIT_FACTOR: 0.01 };
    app = await buildApp(createServices({ ...server.services, settings, env: {} }));
  });
  afterAll(() => app.close());
  const offer = (address) => statusFrom(address, accountRoutes.recoveryOffer, undefined, app);

  test('count refreshes for each session, however many share an address', async () => {
    const refresh = (refreshToken) =>
      statusFrom('192.0.2.1', accountRoutes.refresh, { refreshToken }, app);
    const tokens = await times(5, async () => (await server.signIn('home')).session.refreshToken);
    expect(await times(4, () => refresh('forged'))).toContain(429);
    expect(await Promise.all(tokens.map(refresh))).not.toContain(429);
    expect(await times(3, () => refresh(tokens[0]))).toContain(429);
  });

  test('count an IPv6 prefix as one caller, and remember it in a crowd', async () => {
    expect(await times(4, (n) => offer(`2001:db8:7::${n}`))).toEqual([200, 200, 200, 429]);
    for (let n = 0; n < 5100; n++) await offer(`2001:db8:8:${n}::1`);
    expect(await offer('2001:db8:7::9')).toBe(429);
  });

  test('recovery is off until the operator enables it', async () => {
    expect((await app.inject(accountRoutes.recoveryOffer.path)).json()).toEqual({ bySms: false });
    expect(await statusFrom('192.0.2.1', accountRoutes.sendCode, { username: 'home' }, app)).toBe(
      422,
    );
  });
});

describe('a new password', () => {
  test('leaves no session to a sign-in that had already checked the old one', async () => {
    const [checked] = await server.db.select().from(accounts).where(eq(accounts.id, 'home'));
    await server.operator(operatorRoutes.setPassword, {
      params: { username: 'home' },
      body: { password: 'set-by-the-operator' },
    });
    expect(await openSession(server.services, checked)).toBeNull();
  });

  test("needs the current one, and signs out all but the customer's own phone", async () => {
    const [phone, other] = await times(2, () => server.signIn('home'));
    const change = (currentPassword) =>
      phone.call(accountRoutes.changePassword, {
        body: { currentPassword, password: 'brand new' },
      });
    await expect(change('wrong')).rejects.toMatchObject({ details: { reason: 'wrong-password' } });
    expect(await isSignedIn(other)).toBe(true);

    await change('demo');
    expect([await isSignedIn(phone), await isSignedIn(other)]).toEqual([true, false]);
    expect(await signInFrom('127.0.0.1', { password: 'brand new' })).toBe(200);
  });
});

describe('recovery', () => {
  async function ask(username, address = '192.0.2.1') {
    const status = await statusFrom(address, accountRoutes.sendCode, { username, language: 'it' });
    await server.services.jobs.settled();
    return status;
  }
  const lastCode = () => /\d{8}/.exec(gateway.posts.at(-1).text)[0];
  const wrongCode = () => String((Number(lastCode()) + 1) % 1e8).padStart(8, '0');
  const use = (code, username = 'home') =>
    statusFrom('192.0.2.1', accountRoutes.recover, { username, code, password: 'recovered pw' });

  test('a code sets the password once, and ends every session', async () => {
    const phone = await server.signIn('home');
    expect(await ask('Home')).toBe(204);
    expect(gateway.posts).toMatchObject([{ to: '+393335550101', language: 'it' }]);
    expect(tablesHolding(await dumpTables(server.services.database), lastCode())).toEqual([]);
    expect(await use(lastCode(), 'family')).toBe(403);

    expect((await times(2, () => use(lastCode()))).sort()).toEqual([204, 403]);
    expect(await isSignedIn(phone)).toBe(false);
    expect(await signInFrom('192.0.2.1', { password: 'recovered pw' })).toBe(200);
  });

  test('an account that never had a password gets its first, at the fifth try', async () => {
    await server.db.update(accounts).set({ passwordHash: null });
    await ask('home');
    await times(4, () => use(wrongCode()));
    expect(await use(lastCode())).toBe(204);
  });

  test('a code dies after five tries, ten minutes or a newer code', async () => {
    await ask('home');
    await times(5, () => use(wrongCode()));
    expect(await use(lastCode())).toBe(403);
    await ask('home');
    const older = lastCode();
    await ask('home');
    expect(await use(older)).toBe(403);
    server.clock.advance(10 * MINUTE);
    expect(await use(lastCode())).toBe(403);
  });

  test('an account gets three a day, and a username with none is answered alike', async () => {
    for (const username of ['home', 'nobody']) {
      const answers = await times(4, () => ask(username));
      expect(answers.sort()).toEqual([204, 204, 204, 429]);
      expect(await use(wrongCode(), username)).toBe(403);
    }
    expect(gateway.posts).toHaveLength(3);
  });

  test('an address may ask for ten an hour, and everybody for what the operator allows', async () => {
    const accepted = (answers) => answers.filter((status) => status === 204).length;
    expect(accepted(await times(12, (n) => ask(`user-${n}`)))).toBe(10);
    const others = await times(6, (n) => ask(`other-${n}`, `192.0.2.${100 + n}`));
    expect(accepted(others)).toBe(CODES_A_DAY - 10);
  });
});
