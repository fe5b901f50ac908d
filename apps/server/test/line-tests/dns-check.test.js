import { lineRoutes, MINUTE, SECOND } from '@modem/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { dnsCheckHost } from '../../src/features/line-tests/dns-check';
import { startTestServer } from '../support/server';

let server;
let phone;
let pings = 0;

beforeAll(async () => {
  server = await startTestServer();
  phone = await server.signIn('home');
  const { acs } = server.services;
  const driverOf = acs.driver.bind(acs);
  vi.spyOn(acs, 'driver').mockImplementation((id) => {
    const driver = driverOf(id);
    return { ...driver, ping: (...given) => (pings++, driver.ping(...given)) };
  });
});
afterAll(() => server?.close());

const check = (wake) => phone.call(lineRoutes.checkDns, { query: { wake } });
const verdict = async () =>
  (await phone.call(lineRoutes.snapshot, { query: { wake: 'never' } })).verdict;

test.each([
  [{}, null],
  [{ PUBLIC_URL: 'https://app.operator.example/api' }, 'app.operator.example'],
  [{ PUBLIC_URL: 'https://a.example', DNS_CHECK_HOST: 'b.example' }, 'b.example'],
  [{ PUBLIC_URL: 'http://192.0.2.1:3000' }, null],
  [{ PUBLIC_URL: 'http://[::1]:3000' }, null],
  [{ PUBLIC_URL: 'http://localhost:3000' }, null],
])('with %j the name to look up is %s', (env, host) => {
  expect(dnsCheckHost({ env, settings: env })).toBe(host);
});

test('watchers share one look-up, and its failure and its end both reach the verdict', async () => {
  await server.flip(phone.lineId, 'line-fault', 'dns-failing');
  const answers = await Promise.all([check('watch'), check('watch'), check('now')]);
  expect(answers.map(({ works }) => works)).toEqual([false, false, false]);
  expect((await verdict()).code).toBe('dns-failing');

  await server.flip(phone.lineId, 'line-fault', 'none');
  server.clock.advance(30 * SECOND);
  expect([(await check('watch')).works, pings]).toEqual([false, 1]);
  server.clock.advance(30 * SECOND);
  expect([(await check('watch')).works, pings]).toEqual([true, 2]);
  expect((await verdict()).code).not.toBe('dns-failing');
});

test('a diagnosis gets a look-up of its own, which says nothing two minutes on', async () => {
  await server.flip(phone.lineId, 'line-fault', 'dns-failing');
  server.clock.advance(5 * SECOND);
  expect((await check('now')).works).toBe(false);
  server.clock.advance(2 * MINUTE + SECOND);
  const { code, unchecked } = await verdict();
  expect(code).not.toBe('dns-failing');
  expect(unchecked).toContain('dns');
});
