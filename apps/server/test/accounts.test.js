import { accountRoutes, DAY, MINUTE, pushRoutes } from '@modem/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { requestApi } from '../src/platform/http/client';
import { refusal } from './support/refusal';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const login = (kind, username, password = 'demo') =>
  server.call(accountRoutes.login, { body: { kind, username, password } });
const refresh = (refreshToken) => server.call(accountRoutes.refresh, { body: { refreshToken } });
const statusOfLines = async (token) =>
  (await requestApi(server.url, token, accountRoutes.lines)).status;

describe('signing in', () => {
  test.each([
    ['residential', 'home', 'residential', 1],
    ['residential', ' Family ', 'residential', 3],
    ['business', 'office', 'business', 1],
    ['business', 'company', 'company', 1],
    ['company', 'company', 'company', 1],
  ])('the %s choice admits %s', async (choice, username, kind, lineCount) => {
    const { account, token } = await login(choice, username);
    expect(account.kind).toBe(kind);
    const lines = await (await requestApi(server.url, token, accountRoutes.lines)).json();
    expect(lines.map(({ id }) => id)).toEqual(account.lineIds);
    expect(lines).toHaveLength(lineCount);
  });

  test.each([
    ['residential', 'home', 'wrong'],
    ['residential', 'nobody', 'demo'],
    ['business', 'home', 'demo'],
    ['residential', 'company', 'demo'],
    ['company', 'office', 'demo'],
  ])('%s %s with password %s is refused', async (kind, username, password) => {
    await expect(login(kind, username, password)).rejects.toEqual(refusal('wrong-credentials'));
  });

  test('simultaneous guesses get ten tries, and the lock lifts by itself', async () => {
    const guesses = Array.from({ length: 15 }, (_, index) =>
      login('residential', 'family', `guess${index}`).catch(({ code }) => code),
    );
    expect((await Promise.all(guesses)).filter((code) => code === 'throttled')).toHaveLength(5);
    await expect(login('residential', 'family')).rejects.toMatchObject({
      code: 'throttled',
      details: { retryAfterS: 900 },
    });
    server.clock.advance(15 * MINUTE);
    expect((await login('residential', 'family')).account.id).toBe('family');
  });

  test('text that no database can hold is a bad request', async () => {
    await expect(login('residential', 'ho\0me')).rejects.toEqual(refusal('invalid'));
  });
});

describe('sessions', () => {
  test('a refresh token works until its successor is used', async () => {
    const first = await login('residential', 'home');
    const lost = await refresh(first.refreshToken);
    const second = await refresh(first.refreshToken);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(second.refreshToken).toBe(lost.refreshToken);

    const third = await refresh(second.refreshToken);
    await expect(refresh(first.refreshToken)).rejects.toEqual(refusal('unauthenticated'));
    expect(await statusOfLines(third.token)).toBe(200);
  });

  test('signing in works at any millisecond', async () => {
    server.clock.advance(123);
    expect(await statusOfLines((await login('residential', 'home')).token)).toBe(200);
  });

  test('an altered refresh token is refused', async () => {
    const { refreshToken } = await login('residential', 'home');
    for (const token of [refreshToken.replace('.0.', '.1.'), '', 'a.b.c']) {
      await expect(refresh(token)).rejects.toEqual(refusal('unauthenticated'));
    }
  });

  test('the access token lasts 15 minutes, and an unused session 90 days', async () => {
    const session = await login('residential', 'home');
    server.clock.advance(15 * MINUTE);
    expect(await statusOfLines(session.token)).toBe(401);
    const renewed = await refresh(session.refreshToken);
    expect(await statusOfLines(renewed.token)).toBe(200);
    server.clock.advance(90 * DAY);
    await expect(refresh(renewed.refreshToken)).rejects.toEqual(refusal('unauthenticated'));
  });

  test('signing out ends both tokens and the socket at once, on that phone only', async () => {
    const [phone, other] = [await server.signIn('home'), await server.signIn('home')];
    const socket = await phone.connect();
    const closed = new Promise((resolve) => socket.on('disconnect', resolve));
    const { refreshToken } = phone.session;
    await server.call(accountRoutes.logout, { body: { refreshToken } });

    await closed;
    expect(await statusOfLines(phone.token())).toBe(401);
    await expect(refresh(refreshToken)).rejects.toEqual(refusal('unauthenticated'));
    expect(await statusOfLines(other.token())).toBe(200);
  });
});

describe('pushes', () => {
  const params = { token: 'phone-1' };
  const content = { kind: 'ticket', data: { ticketId: 't1', state: 'scheduled' } };

  test("reach the owner's registered phones, and are kept until each acknowledges", async () => {
    const phones = await Promise.all(['office', 'office', 'home'].map(server.signIn));
    for (const phone of phones) await phone.call(pushRoutes.register, { params });
    const [first, second, stranger] = phones;
    const socket = await first.connect();

    await server.services.push.send('office-ftth', content);
    await expect.poll(() => socket.pushes).toMatchObject([{ ...content, lineId: 'office-ftth' }]);
    expect(await first.call(pushRoutes.pending, { params })).toEqual(socket.pushes);
    expect(await stranger.call(pushRoutes.pending, { params })).toEqual([]);

    const body = { ids: [socket.pushes[0].id, 'unknown'] };
    await stranger.call(pushRoutes.acknowledge, { params, body });
    expect(await first.call(pushRoutes.pending, { params })).toHaveLength(1);
    await first.call(pushRoutes.acknowledge, { params, body });
    expect(await first.call(pushRoutes.pending, { params })).toEqual([]);
    expect(await second.call(pushRoutes.pending, { params })).toHaveLength(1);
  });
});
