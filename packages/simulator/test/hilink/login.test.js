import { describe, expect, test } from 'vitest';
import { driverFor, setUp } from './support';

const WRONG = { username: null, password: 'not-the-password' };
const LOGINS = [0, 3, 4, 'scram', 'scram-or-4'];
const isProof = ({ path }) => /\/(authentication_)?login$/.test(path);

describe.each(LOGINS)('login method %s', (login) => {
  test.each(['SesTokInfo', 'token', 'home-page'])('logs in with a token from %s', async (from) => {
    const { driver, home } = setUp({ login, tokenFrom: from });
    expect((await driver.read(['modem'])).modem.serial).toBe(home.modem().serial);
    expect(home.counts).toMatchObject({ logins: 1, refusals: 0 });
  });

  test('spends one try on a wrong password, however often it is asked', async () => {
    const { link, home, clock } = setUp({ login });
    const driver = driverFor(link, home, WRONG);
    for (const call of [
      () => driver.read(['modem']),
      () => driver.read(['traffic']),
      () => driver.execute({ type: 'restart' }),
      () => driver.capabilities(),
      () => driver.readPassphrases(),
    ]) {
      await expect(call()).rejects.toMatchObject({ code: 'login-refused' });
      await clock.advance(3_600_000);
    }
    expect(home.counts.logins).toBe(1);
  });
});

test('identifies the model without sending a credential', async () => {
  const { driver, paths } = setUp();
  expect(await driver.identify()).toEqual({ model: 'H168-383', serial: null, mac: null });
  expect(paths()).toEqual(['device/basic_information']);
});

test('asks for the password when there is none', async () => {
  const { link, home } = setUp();
  await expect(driverFor(link, home, null).read(['modem'])).rejects.toMatchObject({
    code: 'login-required',
  });
  expect(home.counts.logins).toBe(0);
});

test('gives the wait of a locked login, tries nothing meanwhile, and then logs in', async () => {
  const { driver, home, clock } = setUp();
  for (let tries = 0; tries < 3; tries++) home.tryLogin(false);
  await expect(driver.read(['modem'])).rejects.toMatchObject({
    code: 'login-locked',
    retryAfterS: 60,
  });
  expect(home.counts.logins).toBe(3);
  await clock.advance(60_000);
  expect((await driver.read(['modem'])).modem.model).toBe('H168-383');
});

test('stays below the lock-out when the refusals never arrive', async () => {
  const { link, home } = setUp();
  link.drop = (request) => isProof(request) && 'reply';
  const driver = driverFor(link, home, WRONG);
  for (let tries = 0; tries < 6; tries++) await expect(driver.read(['modem'])).rejects.toThrow();
  expect(home.counts.refusals).toBe(2);
  expect(home.loginLockS()).toBe(0);
});

test('a password changed at the modem is tried once', async () => {
  const { driver, home, clock } = setUp();
  await driver.read(['traffic']);
  home.setLoginPassword('changed-by-the-owner');
  await clock.advance(600_000);
  for (let tries = 0; tries < 3; tries++) {
    await expect(driver.read(['traffic'])).rejects.toMatchObject({ code: 'login-refused' });
  }
  expect(home.counts.refusals).toBe(1);
});

test('says when another administrator is in, and gets in after their logout', async () => {
  const { driver, link, home } = setUp();
  const second = driverFor(link, home);
  await driver.read(['modem']);
  await expect(second.read(['modem'])).rejects.toMatchObject({ code: 'login-taken' });
  await driver.close();
  expect((await second.read(['modem'])).modem.model).toBe('H168-383');
});

test('after an idle logout, takes a new cookie and token and sends the change once', async () => {
  const { driver, home, clock, link, paths } = setUp();
  await driver.read(['traffic']);
  await clock.advance(600_000);
  link.requests.length = 0;
  await driver.execute({ type: 'restart' });
  expect(paths()).toEqual([
    'online-update/status',
    'webserver/SesTokInfo',
    'user/state-login',
    'user/challenge_login',
    'user/authentication_login',
    'online-update/status',
    'device/control',
  ]);
  expect(home.counts.restarts).toBe(1);
});

test('works where the cookie is hidden from it and kept by the platform', async () => {
  const { link, home, clock } = setUp();
  let jar = '';
  const http = async ({ headers, ...request }) => {
    const reply = await link.http({ ...request, headers: { ...headers, Cookie: jar } });
    const { 'set-cookie': cookie = jar, ...visible } = reply.headers;
    jar = cookie.split(';')[0];
    return { ...reply, headers: visible };
  };
  const inBrowser = () => driverFor({ url: link.url, http }, home);
  await inBrowser().read(['modem']);
  const reloaded = inBrowser();
  await reloaded.read(['modem']);
  expect(home.counts.logins).toBe(1);
  await clock.advance(600_000);
  await reloaded.execute({ type: 'restart' });
  expect(home.counts).toMatchObject({ logins: 2, restarts: 1 });
});

test('calls made at once share one login and never reuse a token', async () => {
  const { driver, home, link } = setUp();
  const macs = home.devices().flatMap((d) => (d.link === 'wifi' && !d.role ? d.mac : []));
  await Promise.all(macs.map((mac) => driver.execute({ type: 'block', mac, blocked: true })));
  expect(home.blockedMacs()).toEqual(macs);
  expect(home.counts.logins).toBe(1);
  const tokens = link.requests.flatMap(({ headers }) => headers.__requestverificationtoken ?? []);
  expect(new Set(tokens).size).toBe(tokens.length);
});
