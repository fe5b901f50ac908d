import { randomUUID } from 'node:crypto';
import {
  KEPT_TESTS_PER_KIND,
  lineRoutes,
  lineTestRoutes as routes,
  MINUTE,
  toInstant,
} from '@modem/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const resultOf = (changes, outcome = 'ok') => ({
  id: randomUUID(),
  lineId: 'home-ftth',
  kind: 'reach',
  startedAt: toInstant(server.clock.now()),
  ranOn: 'phone',
  status: 'ok',
  data: { items: [{ name: `Mail <b>'; --`, outcome, ms: null, byName: true }] },
  ...changes,
});
const history = (phone, query = {}) => phone.call(routes.history, { query });

test('a result that is sent twice is stored once, and only on its own line', async () => {
  const [home, office] = [await server.signIn('home'), await server.signIn('office')];
  const body = resultOf();
  await Promise.all([1, 2, 3].map(() => home.call(routes.save, { body })));
  await home.call(routes.save, { body: { ...body, status: 'fail' } });
  await office.call(routes.save, { body: { ...body, status: 'warn' } });

  expect(await history(home)).toEqual([body]);
  expect(await history(office)).toEqual([{ ...body, lineId: 'office-ftth', status: 'warn' }]);
  expect(await history(home, { kind: 'speed' })).toEqual([]);
});

test("a late result takes its place in time, and one from the future the server's", async () => {
  const phone = await server.signIn('family');
  const now = server.clock.now();
  for (const minutes of [-5, 600, -90]) {
    await phone.call(routes.save, {
      body: resultOf({ startedAt: toInstant(now + minutes * MINUTE) }),
    });
  }
  const minutes = (await history(phone)).map(
    ({ startedAt }) => (Date.parse(startedAt) - now) / MINUTE,
  );
  expect(minutes).toEqual([0, -5, -90]);
});

test('a kind that is full drops its oldest result, and no other kind does', async () => {
  const phone = await server.signIn('company');
  const ago = (minutes) => toInstant(server.clock.now() - minutes * MINUTE);
  await phone.call(routes.save, { body: resultOf({ kind: 'browse', startedAt: ago(999) }) });
  for (let age = KEPT_TESTS_PER_KIND; age >= 0; age--) {
    await phone.call(routes.save, { body: resultOf({ startedAt: ago(age) }) });
  }
  const kept = await history(phone, { limit: 600 });
  expect(kept).toHaveLength(KEPT_TESTS_PER_KIND + 1);
  expect(kept.slice(-2)).toMatchObject([
    { startedAt: ago(KEPT_TESTS_PER_KIND - 1) },
    { kind: 'browse' },
  ]);
});

test.each([{ id: 'one' }, { kind: 'speed' }, { ranOn: 'moon' }, { data: { items: [] } }])(
  'refuses a result with %j',
  async (changes) => {
    const phone = await server.signIn('home');
    const saving = phone.call(routes.save, { body: resultOf(changes) });
    await expect(saving).rejects.toMatchObject({ code: 'invalid' });
  },
);

test('what a test finds out about DNS reaches the verdict', async () => {
  const phone = await server.signIn('home');
  async function verdictAfter(outcome) {
    await server.advance(MINUTE);
    await phone.call(routes.save, { body: resultOf({}, outcome) });
    return (await phone.call(lineRoutes.snapshot)).verdict.code;
  }
  expect(await verdictAfter('dns-failure')).toBe('dns-failing');
  expect(await verdictAfter('ok')).not.toBe('dns-failing');
});

test("a line takes its area's setup, else the general one, else none", async () => {
  const [home, office] = [await server.signIn('home'), await server.signIn('office')];
  const replace = (body) => server.operator(routes.replaceSetups, { body });
  const speedServer = (port) => ({ kind: 'librespeed', url: `http://127.0.0.1:${port}/` });

  await replace([{ speedServer: speedServer(1) }, { area: 'Milano', speedServer: speedServer(2) }]);
  await expect(replace([{}, {}])).rejects.toMatchObject({ code: 'invalid' });
  await expect(replace([{ pages: [{ name: 'File', url: 'file:///x' }] }])).rejects.toMatchObject({
    code: 'invalid',
  });
  expect((await home.call(routes.setup)).speedServer.url).toBe('http://127.0.0.1:2');
  expect((await office.call(routes.setup)).speedServer.url).toBe('http://127.0.0.1:1');

  await replace([]);
  expect(await home.call(routes.setup)).toEqual({ speedServer: null, services: [], pages: [] });
  const start = home.call(routes.startOnModem, {
    params: { testId: randomUUID() },
    body: { kind: 'speed' },
  });
  await expect(start).rejects.toMatchObject({ code: 'unsupported' });
});
