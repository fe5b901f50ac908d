import { randomUUID } from 'node:crypto';
import { lineTestRoutes as routes, MINUTE, signalTopic } from '@modem/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { modemTests } from '../../src/features/line-tests/schema';
import { startTestServer } from '../support/server.js';

let server;
let phone;
beforeAll(async () => {
  server = await startTestServer();
  phone = await server.signIn('family');
});
afterAll(() => server.close());

const PATIENT = { timeout: 40_000 };

function testOn(id, kind) {
  const params = { id, testId: randomUUID() };
  return {
    params,
    start: () => phone.call(routes.startOnModem, { params, body: { kind } }),
    async end() {
      // The modem's pauses are on the server's clock.
      await server.clock.run(server.services.jobs.settled());
      return phone.call(routes.onModem, { params });
    },
  };
}
const historyOf = (id) => phone.call(routes.history, { params: { id }, query: {} });

test('a speed test answers at once, runs once, and keeps the modem to itself', async () => {
  const run = testOn('family-fttc', 'speed');
  expect(await Promise.all([run.start(), run.start()])).toMatchObject([
    { state: 'running' },
    { state: 'running' },
  ]);
  await expect(testOn('family-fttc', 'reach').start()).rejects.toMatchObject({ code: 'conflict' });

  const { result } = await run.end();
  const { capacityDownKbps, capacityUpKbps } = server.home('family-fttc').line();
  expect(result).toMatchObject({
    ranOn: 'modem',
    status: 'ok',
    data: { pingMs: 14, jitterMs: null },
  });
  expect(result.data.downMbps).toBeCloseTo(capacityDownKbps / 1000, 0);
  expect(result.data.upMbps).toBeCloseTo(capacityUpKbps / 1000, 0);
  expect(await run.start()).toEqual({ state: 'done', result });
  expect(await historyOf('family-fttc')).toEqual([result]);
});

test('a cancelled test leaves no result, and frees the modem', async () => {
  const run = testOn('family-adsl', 'speed');
  await run.start();
  await phone.call(routes.cancelOnModem, { params: run.params });
  expect(await run.end()).toEqual({ state: 'failed', failure: 'cancelled' });
  expect(await historyOf('family-adsl')).toEqual([]);

  await server.flip('family-adsl', 'line-fault', 'dns-failing');
  const reach = testOn('family-adsl', 'reach');
  await reach.start();
  const { result } = await reach.end();
  expect(result.data.items.map(({ outcome }) => outcome)).toEqual(Array(4).fill('dns-failure'));
});

test('a test can start straight after a cancelled one', async () => {
  const [first, second] = [testOn('family-fttc', 'speed'), testOn('family-fttc', 'speed')];
  await first.start();
  await phone.call(routes.cancelOnModem, { params: first.params });
  expect(await second.start()).toMatchObject({ state: 'running' });
  expect(await second.end()).toMatchObject({ state: 'done', result: { status: 'ok' } });
  expect((await historyOf('family-fttc')).map(({ id }) => id)).not.toContain(first.params.testId);
});

test('a test that died with its server is reported, and a silent modem gives no figure', async () => {
  const dead = testOn('family-adsl', 'speed');
  const row = {
    id: dead.params.testId,
    phase: 'download',
    failure: null,
    expiresAt: new Date(server.clock.now()),
  };
  await server.db
    .insert(modemTests)
    .values({ lineId: 'family-adsl', ...row })
    .onConflictDoUpdate({ target: modemTests.lineId, set: row });
  expect(await dead.end()).toEqual({ state: 'failed', failure: 'modem-away' });

  await server.flip('family-adsl', 'power', 'off');
  const run = testOn('family-adsl', 'speed');
  await run.start();
  expect(await run.end()).toEqual({ state: 'failed', failure: 'modem-away' });
});

test('only an FWA line has a signal, and those who ask together share one read', async () => {
  const ask = (id) => phone.call(routes.signal, { params: { id } });
  await expect(ask('family-fttc')).rejects.toMatchObject({ code: 'unsupported' });

  const drivers = vi.spyOn(server.services.acs, 'driver');
  const [signal] = await Promise.all([1, 2, 3].map(() => ask('family-fwa')));
  expect(drivers).toHaveBeenCalledTimes(1);
  expect(signal.line.rsrpDbm).toBe(server.home('family-fwa').line().cell.nr.rsrpDbm);
});

test('the socket follows the modem as it moves, until nobody watches', async () => {
  const socket = await phone.connect();
  const latest = async () => {
    server.clock.advance(MINUTE / 10);
    return socket.messages.at(-1)?.data.line?.rsrpDbm ?? NaN;
  };
  await socket.watch(signalTopic, 'family-fwa');
  await expect.poll(latest, { ...PATIENT, interval: 500 }).toBeGreaterThan(-90);
  await server.flip('family-fwa', 'modem-spot', 'cellar');
  await expect.poll(latest, { ...PATIENT, interval: 500 }).toBeLessThan(-100);
  socket.close();
  await server.services.jobs.settled();
});
