import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { deviceRoutes, HOUR, MINUTE, operationRoutes, peopleRoutes as routes } from '@modem/core';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { operationTimers } from '../../src/features/operations/schema';
import { households } from '../../src/features/people/schema';
import { EVERY_DAY, startHousehold } from './support';

const LINE = 'family-fttc';
let home, a, b, c;
beforeAll(async () => {
  home = await startHousehold('family', LINE);
  [a, b, c] = home.wifiMacs.toSorted();
  await home.collect();
});
afterEach(async () => {
  await home.tick();
  await home.server.db.delete(households);
  for (const mac of home.blocked()) home.modem.setBlocked(mac, false);
});
afterAll(() => home.server.close());

const pause = (personId, body) => home.call(routes.pause, { params: { personId }, body });
const refusal = (call) => call.then(null, ({ code }) => code);

test("a person's devices are paused together, and an entry that is not ours stays", async () => {
  home.modem.setBlocked(c, true);
  const ann = await home.save({ name: 'Ann', macs: [a, b, c] });
  const { addresses } = await pause(ann, { pause: { minutes: 15 } });
  expect(addresses.map(({ blocked }) => blocked)).toEqual([null, null, null]);
  await home.tick();
  expect(await home.status(a, b, c)).toMatchObject({ state: 'held', hold: { reason: 'pause' } });
  expect(await home.call(operationRoutes.list)).toMatchObject([{ request: { name: 'Ann' } }]);
  await home.tick(15 * MINUTE);
  expect(home.blocked()).toEqual([c]);
  expect(await home.status(a, b, c)).toBeNull();
});

test('a modem that is away is told of once, and is brought into line when it is back', async () => {
  const ann = await home.save({ name: 'Ann', macs: [a] });
  home.modem.setFault('line-cut');
  await pause(ann, { pause: { minutes: 60 } });
  await home.wait(6 * MINUTE);
  expect(await home.status(a)).toMatchObject({ state: 'not-applied', problem: 'unreachable' });
  expect(await home.pushes('rule')).toMatchObject([{ title: 'Not paused: Ann' }]);
  home.modem.setFault('line-cut', false);
  await home.wait(3 * MINUTE);
  expect(home.blocked()).toEqual([a]);

  home.modem.setFault('line-cut');
  await home.tick(HOUR);
  await home.wait(4 * MINUTE);
  expect((await home.status(a)).state).toBe('not-lifted');
  expect((await home.pushes('rule')).at(-1).title).toBe('Still blocked: Ann');
  home.modem.setFault('line-cut', false);
  await home.wait(3 * MINUTE);
  expect(home.blocked()).toEqual([]);
});

test('a bedtime follows a merged address, and gives way to half an hour more', async () => {
  const schedules = [
    { days: EVERY_DAY, from: '00:00', to: '12:00' },
    { days: EVERY_DAY, from: '12:00', to: '00:00' },
  ];
  const ann = await home.save({ name: 'Ann', macs: [a], schedules });
  await home.call(deviceRoutes.merge, { params: { mac: a }, body: { mac: b } });
  await home.wait(MINUTE);
  expect(home.blocked()).toEqual([a, b]);
  await home.call(deviceRoutes.unmerge, { params: { mac: a, alias: b } });
  await home.wait(MINUTE);
  expect(home.blocked()).toEqual([a]);

  await pause(ann, { excuse: 'more-time' });
  await home.tick(28 * MINUTE);
  expect(home.blocked()).toEqual([]);
  await home.tick(2 * MINUTE);
  expect(home.blocked()).toEqual([a]);
  await home.call(routes.remove, { params: { personId: ann } });
  await home.tick();
  expect(home.blocked()).toEqual([]);
});

test('a full list takes what it can, says so, and is remembered', async () => {
  home.modem.spec.modem.maxBlocks = 2;
  await home.call(routes.setDevices, { body: { macs: [a, b, c], pause: { minutes: 30 } } });
  await home.wait(MINUTE);
  delete home.modem.spec.modem.maxBlocks;
  expect(await home.status(a, b, c)).toMatchObject({ problem: 'list-full', partly: true });
  expect((await home.call(routes.household)).capacity).toBe(2);
  expect((await home.pushes('rule')).at(-1).body).toMatch(/list .* is full/);
  await home.tick(HOUR);
  expect(home.blocked()).toEqual([]);
});

test('a pause that an earlier version timed still ends on time', async () => {
  const { db } = home.server;
  const folder = new URL('../../migrations/', import.meta.url);
  const file = readdirSync(folder).find((name) => name.endsWith('_people.sql'));
  const statements = readFileSync(new URL(file, folder), 'utf8').split('--> statement-breakpoint');
  const [setAt, endsAt] = [0, HOUR].map((ms) => new Date(home.clock.now() + ms));
  const request = { kind: 'block', mac: a, blocked: false };
  await db
    .insert(operationTimers)
    .values({ lineId: LINE, target: a, request, setAt, endsAt, dueAt: endsAt });
  home.modem.setBlocked(a, true);
  for (const statement of statements.slice(-2)) await db.execute(sql.raw(statement));

  await home.tick();
  expect(await home.status(a)).toMatchObject({
    state: 'held',
    hold: { until: endsAt.toISOString() },
  });
  await home.tick(HOUR);
  expect(home.blocked()).toEqual([]);
  expect(await db.select().from(operationTimers)).toEqual([]);
});

test('a modem that cannot be woken follows its rules as it reports', async () => {
  await home.collect();
  await home.setWakeable(false);
  const startedAt = home.clock.now();
  await home.call(routes.setDevices, { body: { macs: [a, b], pause: { minutes: 60 } } });
  await home.tick();
  expect(home.blocked()).toEqual([a, b]);
  expect((await home.status(a, b)).state).toBe('held');
  expect(home.clock.now() - startedAt).toBeLessThan(16 * MINUTE);
  await home.tick(HOUR);
  expect(home.blocked()).toEqual([]);
  await home.setWakeable(true);
});

test('a stranger is announced once, and is new until it is known', async () => {
  await home.server.flip(LINE, 'newcomer', 'stranger');
  for (let reports = 0; reports < 2; reports++) {
    home.clock.advance(5 * MINUTE);
    await home.collect();
    await home.tick();
  }
  const newcomers = async () =>
    (await home.call(deviceRoutes.directory)).devices.filter(({ isNew }) => isNew);
  const [{ mac }] = await newcomers();
  expect(await home.pushes('device')).toMatchObject([{ screen: `/modem/device/${mac}` }]);
  await home.call(deviceRoutes.label, { params: { mac }, body: { known: true } });
  expect(await newcomers()).toEqual([]);
});

test('with no ACS there are people, but no pauses or schedules', async () => {
  await home.server.flip(LINE, 'management', 'none');
  const ann = await home.save({ name: 'Ann', macs: [a] });
  const schedules = [{ days: [1], from: '22:00', to: '07:00' }];
  expect(await refusal(home.save({ name: 'Ann', macs: [], schedules }, ann))).toBe('unsupported');
  expect(await refusal(pause(ann, { pause: { minutes: 5 } }))).toBe('unsupported');
  expect(await refusal(pause(randomUUID(), { pause: null }))).toBe('not-found');
  expect(await refusal(home.save({ name: 'Ann', macs: [] }, 'ann'))).toBe('invalid');
  expect(await home.call(routes.household)).toMatchObject({
    obstacle: 'unmanaged',
    people: [{ macs: [a] }],
  });
});
