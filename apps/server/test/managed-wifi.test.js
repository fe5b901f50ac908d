import { DAY, HOUR, localHour, managedWifiRoutes, MINUTE, operationRoutes } from '@modem/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { optimiseNightly } from '../src/features/managed-wifi/nightly';
import { lines } from '../src/platform/customers/schema';
import { createServices } from '../src/platform/services';
import { onLine, wifi } from './support/operations';
import { startTestServer } from './support/server';

let server, line;
beforeAll(async () => {
  server = await startTestServer();
  line = await onLine(server, 'family', 'family-fttc');
});
afterAll(() => server.close());

const status = () => line.call(managedWifiRoutes.managedWifi);
const optIn = (enabled) => line.call(managedWifiRoutes.setManagedWifi, { body: { enabled } });
const channels = () => line.modem.radios().map(({ channel }) => channel);
const crowd = () => [false, true].forEach((on) => line.modem.setFault('crowded-channel', on));
const untilNight = async () => Date.parse((await status()).nextAt) - server.clock.now();
const nightlyActivity = async () =>
  (await line.call(operationRoutes.list)).filter(({ origin }) => origin === 'optimiser');

async function night(begin = server.advance) {
  const { lastNight } = await status();
  await begin(await untilNight());
  const ended = async () => (await status()).lastNight?.at !== lastNight?.at;
  await line.until(ended, () => server.advance(5000));
  return status();
}

test('a line that has not opted in is left alone', async () => {
  crowd();
  const before = channels();
  for (const hours of [8, 1, 3]) await server.advance(hours * HOUR);
  expect(channels()).toEqual(before);
  expect(await status()).toEqual({
    nextAt: null,
    lastNight: null,
    leftAlone: [],
    optimisations: [],
  });
});

test("three instances move a crowded line once, in the line's own night", async () => {
  const timeZone = 'Asia/Tokyo';
  await server.db.update(lines).set({ timeZone }).where(eq(lines.id, 'family-fttc'));
  await optIn(true);
  const before = channels();
  await server.advance((await untilNight()) - MINUTE);
  expect(await nightlyActivity()).toEqual([]);

  const instances = [1, 2, 3].map(() => createServices(server.services));
  onTestFinished(() => Promise.all(instances.map(({ realtime }) => realtime.close())));
  const { lastNight, optimisations } = await night(async (ms) => {
    server.clock.advance(ms);
    await Promise.all(instances.map(optimiseNightly));
  });
  expect(lastNight.outcome).toBe('changed');
  expect(localHour(Date.parse(lastNight.at), timeZone)).toBe(3);
  expect(channels()[0]).not.toBe(before[0]);
  expect(optimisations).toMatchObject(
    ['2.4', '5'].map((band, i) => ({ band, before: before[i], after: channels()[i] })),
  );
  expect(await nightlyActivity()).toHaveLength(1);
});

test('a night with nothing to do is in neither the list nor the activity', async () => {
  expect(await night()).toMatchObject({
    lastNight: { outcome: 'unchanged' },
    leftAlone: [],
    optimisations: { length: 2 },
  });
  expect(await nightlyActivity()).toHaveLength(1);
});

test('odd characters in an earlier change stop neither the page nor the night', async () => {
  const { mac } = line.wifiDevice();
  for (const name of ['TV \0 \ud83d', '"kind":"optimise"']) {
    await line.run({ kind: 'block', mac, blocked: false, name });
  }
  expect(await night()).toMatchObject({
    lastNight: { outcome: 'unchanged' },
    optimisations: { length: 2 },
  });
});

test('a restore of the channels that it chose leaves them its own', async () => {
  const chosen = channels();
  crowd();
  await line.run({ kind: 'optimise' });
  expect(channels()).not.toEqual(chosen);
  const changes = ['2.4', '5'].map((band, at) => ({ band, channel: chosen[at] }));
  await line.run({ kind: 'restore', backupId: 'b', changes, skipped: [] });
  expect(channels()).toEqual(chosen);
  expect((await status()).leftAlone).toEqual([]);
});

test('a channel that the customer set in the app stays, while the other band moves', async () => {
  await line.run(wifi({ band: '2.4', channel: 3 }));
  crowd();
  const [, before] = channels();
  const { leftAlone, optimisations } = await night();
  expect(leftAlone).toEqual(['2.4']);
  expect(channels()[0]).toBe(3);
  expect(optimisations).toHaveLength(3);
  expect(optimisations[0]).toMatchObject({ band: '5', before, after: channels()[1] });
});

test("so does one set on the modem's own pages", async () => {
  line.modem.setWifi('5', { channel: 48 });
  await server.advance(MINUTE);
  crowd();
  expect((await night()).lastNight.outcome).toBe('left-alone');
  expect(channels()).toEqual([3, 48]);
});

test.each(['ignores-changes', 'powered-off'])('with %s, no change is claimed', async (fault) => {
  await line.run(wifi({ band: '2.4', channel: 'auto' }));
  crowd();
  line.modem.setFault(fault, true);
  expect(await night()).toMatchObject({
    lastNight: { outcome: 'failed' },
    optimisations: { length: 3 },
  });
  line.modem.setFault(fault, false);
  await server.advance(10 * MINUTE);
});

test('a night missed by the server is not made up by day, and opting out ends it', async () => {
  const [before, { lastNight }] = [channels(), await status()];
  await server.advance((await untilNight()) + 8 * HOUR);
  const wait = await untilNight();
  expect(wait).toBe(DAY - 8 * HOUR);
  await optIn(false);
  await server.advance(wait);
  await server.advance(MINUTE);
  expect(await status()).toMatchObject({ nextAt: null, lastNight });
  expect(channels()).toEqual(before);
});

test('a line with no ACS cannot opt in', async () => {
  await server.flip('family-fttc', 'management', 'none');
  await expect(optIn(true)).rejects.toMatchObject({ code: 'unsupported' });
});
