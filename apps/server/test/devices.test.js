import {
  DAY,
  deviceRoutes,
  EMPTY_READING,
  HOUR,
  lineRoutes,
  MINUTE,
  SECOND,
  toInstant,
  UNKNOWN_DEVICE,
  usageBytes,
} from '@modem/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expireDeviceHistory } from '../src/features/devices/retention';
import { devicePeriods } from '../src/features/devices/schema';
import { recordReadings } from '../src/features/readings';
import { collectDueLines } from '../src/features/readings/collector';
import { startTestServer } from './support/server';

let server, phone;
beforeAll(async () => {
  server = await startTestServer({ withHistory: true });
  phone = await server.signIn('home');
});
afterAll(() => server.close());

const simulated = (name) =>
  server
    .home('home-ftth')
    .devices()
    .find((device) => device.name === name);
const macOf = (name) => simulated(name).mac;
const directory = async () => (await phone.call(deviceRoutes.directory)).devices;
const recordOf = async (name) => (await directory()).find(({ mac }) => mac === macOf(name));
const about = (route, name, { params, ...input } = {}) =>
  phone.call(route, { ...input, params: { mac: macOf(name), ...params } });
const history = (name, span) => about(deviceRoutes.history, name, { query: { span } });
const total = (points) => points.reduce((sum, { usage }) => sum + usageBytes(usage), 0);

describe('history', () => {
  it('gives 30 days in the line’s zone, which end with today and agree with the month', async () => {
    const [days, months] = await Promise.all(
      ['day', 'month'].map((span) => history('PlayStation-5', span)),
    );
    const { today, month } = await recordOf('PlayStation-5');
    expect(days).toHaveLength(30);
    expect(days.at(-1)).toMatchObject({ startAt: '2026-03-03T23:00:00.000Z', usage: today });
    expect(months.at(-1).usage).toEqual(month);
    expect(total(days.slice(-4))).toBe(usageBytes(month));
    expect(months[0].usage).toBeNull();
  });

  it('names makers, except behind a private address, and marks the newcomer', async () => {
    const records = await directory();
    expect((await recordOf('Bedroom-TV')).maker).toBe('Samsung');
    expect((await recordOf('Pixel-8')).maker).toBeNull();
    expect(records.filter(({ isNew }) => isNew).map(({ hostName }) => hostName)).toEqual([
      'Roomba',
    ]);
  });

  it('finds the weak TV’s spell and the laptop’s roaming', async () => {
    expect((await about(deviceRoutes.activity, 'Bedroom-TV')).weakSpell).toMatchObject({ days: 7 });
    const laptop = await about(deviceRoutes.activity, 'Marcos-MacBook-Air');
    expect(laptop.weakSpell).toBeNull();
    expect(laptop.events[0]).toMatchObject({ kind: 'roamed', repeaterId: null });
  });

  it('counts what the modem reports once, however many collectors run', async () => {
    const counted = async () => (await recordOf('PlayStation-5')).today.rxBytes;
    await server.advance(5 * MINUTE);
    const before = [await counted(), simulated('PlayStation-5').trueRxBytes];
    for (let round = 0; round < 6; round++) {
      server.clock.advance(5 * MINUTE);
      await Promise.all([collectDueLines(server.services), collectDueLines(server.services)]);
    }
    const { sampledAt } = await phone.call(deviceRoutes.directory);
    const truth = simulated('PlayStation-5').trueRxBytes - before[1];
    expect(server.clock.now() - Date.parse(sampledAt)).toBeLessThanOrEqual(5 * MINUTE);
    expect(((await counted()) - before[0]) / truth).toBeCloseTo(1, 1);
  });

  it('lists a new reading at once, however lately the list was asked for', async () => {
    const before = await phone.call(deviceRoutes.directory);
    server.clock.advance(10 * SECOND);
    expect(await phone.call(deviceRoutes.directory)).toEqual(before);
    const { parts } = await phone.call(lineRoutes.snapshot, { query: { wake: 'now' } });
    const { sampledAt } = await phone.call(deviceRoutes.directory);
    expect(sampledAt).toBe(parts.devices.observedAt);
    expect(sampledAt).not.toBe(before.sampledAt);
  });

  it('draws an outage of the collector as a gap, and keeps its bytes in the day', async () => {
    const before = (await recordOf('PlayStation-5')).today.rxBytes;
    server.clock.advance(2.5 * HOUR - 5 * MINUTE);
    expect(await recordOf('PlayStation-5')).toMatchObject({ rate: null, today: { atLeast: true } });
    await server.advance(5 * MINUTE);
    const hours = await history('PlayStation-5', 'hour');
    expect(hours.slice(-3, -1).map(({ usage }) => usage)).toEqual([null, null]);
    expect((await recordOf('PlayStation-5')).today.rxBytes).toBeGreaterThan(before + 1e9);
  });
});

describe('labels and rooms', () => {
  it('changes only what is given, and keeps a name as text', async () => {
    const name = `Kids' <b>"TV"</b>; drop table rooms`;
    await about(deviceRoutes.label, 'Bedroom-TV', { body: { name } });
    await about(deviceRoutes.label, 'Bedroom-TV', { body: { type: 'console' } });
    expect((await recordOf('Bedroom-TV')).label).toEqual({ name, type: 'console', roomId: null });
  });

  it.each([
    ['an empty name', { body: { name: ' ' } }],
    ['a long name', { body: { name: 'x'.repeat(41) } }],
    ['a NUL', { body: { name: 'a\0b' } }],
    ['a malformed address', { params: { mac: 'tv' }, body: { name: 'TV' } }],
  ])('refuses %s', (_, input) =>
    expect(about(deviceRoutes.label, 'Roomba', input)).rejects.toMatchObject({ code: 'invalid' }),
  );

  it('adds a room once, and leaves its devices without one when it is deleted', async () => {
    expect(await phone.call(deviceRoutes.rooms)).toEqual([]);
    const [room, again] = await Promise.all(
      ['Kitchen', 'kitchen'].map((name) => phone.call(deviceRoutes.addRoom, { body: { name } })),
    );
    expect(again).toEqual(room);
    await about(deviceRoutes.label, 'Roomba', { body: { name: 'Robot', roomId: room.id } });
    expect((await recordOf('Roomba')).label.roomId).toBe(room.id);
    await phone.call(deviceRoutes.deleteRoom, { params: { roomId: room.id } });
    expect((await recordOf('Roomba')).label).toMatchObject({ name: 'Robot', roomId: null });
  });

  it('neither uses nor deletes another line’s room', async () => {
    const office = await server.signIn('office');
    const [room] = await office.call(deviceRoutes.rooms);
    await expect(
      about(deviceRoutes.label, 'Roomba', { body: { roomId: room.id } }),
    ).rejects.toMatchObject({ code: 'not-found' });
    await phone.request(deviceRoutes.deleteRoom, { params: { roomId: room.id } });
    expect(await office.call(deviceRoutes.rooms)).toContainEqual(room);
  });
});

describe('merging', () => {
  const [MAIN, OTHER, THIRD] = ['Giulias-iPhone', 'Pixel-8', 'Sofias-iPad'];
  const merge = (into, name) => about(deviceRoutes.merge, into, { body: { mac: macOf(name) } });
  const unmerge = (name) => about(deviceRoutes.unmerge, MAIN, { params: { alias: macOf(name) } });

  it('adds the entries up, makes no chain or loop, and is undone without loss', async () => {
    const before = await directory();
    const apart = await Promise.all([MAIN, OTHER, THIRD].map((name) => history(name, 'day')));
    await merge(OTHER, THIRD);
    await merge(MAIN, OTHER);
    await merge(THIRD, MAIN);

    expect(await directory()).toHaveLength(before.length - 2);
    expect((await recordOf(MAIN)).aliases.toSorted()).toEqual([OTHER, THIRD].map(macOf).toSorted());
    expect(total(await history(MAIN, 'day'))).toBe(total(apart.flat()));

    await Promise.all([OTHER, THIRD].map(unmerge));
    expect(await directory()).toEqual(before);
  });

  it('lends a name for as long as the merge lasts, unless it is cleared', async () => {
    const rename = (device, name) => about(deviceRoutes.label, device, { body: { name } });
    const nameOf = async (device) => (await recordOf(device)).label.name;
    await rename(MAIN, null);
    await rename(OTHER, 'Marco');
    await merge(MAIN, OTHER);
    expect(await nameOf(MAIN)).toBe('Marco');
    await unmerge(OTHER);
    expect([await nameOf(MAIN), await nameOf(OTHER)]).toEqual([null, 'Marco']);

    await merge(MAIN, OTHER);
    await rename(MAIN, null);
    expect(await nameOf(MAIN)).toBeNull();
    await unmerge(OTHER);
  });

  it('refuses a device as its own twin', () =>
    expect(merge(MAIN, MAIN)).rejects.toMatchObject({ code: 'invalid' }));
});

it('keeps names and history when the modem is replaced, and makes no spike', async () => {
  const before = await recordOf('Bedroom-TV');
  await server.flip('home-ftth', 'modem', 'replace');
  for (let round = 0; round < 3; round++) await server.advance(5 * MINUTE);
  const after = await recordOf('Bedroom-TV');
  expect(after.label).toEqual(before.label);
  expect(after.month.rxBytes - before.month.rxBytes).toBeGreaterThan(0);
  expect(after.month.rxBytes - before.month.rxBytes).toBeLessThan(3e8);
});

it('stores a host name that holds a NUL or half a character', async () => {
  const devices = [{ ...UNKNOWN_DEVICE, mac: '02:00:00:00:00:09', name: 'od\0d\ud83d' }];
  server.clock.advance(SECOND);
  const parts = {
    devices: { source: 'remote', observedAt: toInstant(server.clock.now()), absent: null },
  };
  const reading = { ...EMPTY_READING, devices, parts };
  await recordReadings(server.services, [{ lineId: 'home-ftth', reading }]);
  expect((await directory()).map(({ hostName }) => hostName)).toContain('odd');
});

it('keeps samples 48 hours, hours 35 days, and days and months 13 months', async () => {
  const spansLeftAfter = async (ms) => {
    await expireDeviceHistory(server.db, server.clock.now() + ms);
    const rows = await server.db
      .selectDistinct({ span: devicePeriods.span })
      .from(devicePeriods)
      .where(eq(devicePeriods.lineId, 'home-ftth'));
    return rows.map(({ span }) => span).toSorted();
  };
  expect(await spansLeftAfter(47 * HOUR)).toEqual(['day', 'hour', 'month', 'raw']);
  expect(await spansLeftAfter(34 * DAY)).toEqual(['day', 'hour', 'month']);
  expect(await spansLeftAfter(380 * DAY)).toEqual(['day', 'month']);
  expect(await spansLeftAfter(400 * DAY)).toEqual([]);
});
