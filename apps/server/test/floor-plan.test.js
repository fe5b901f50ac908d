import { deviceRoutes, floorPlanRoutes } from '@modem/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from './support/server';

const KITCHEN = { name: 'Kitchen', x: 0, y: 0, w: 4, h: 3 };
const STUDY = { name: 'Study', x: 4, y: 0, w: 3, h: 3 };
const MODEM = { kind: 'modem', id: '' };
const READING = { rssiDbm: -61, source: 'phone', band: '5', correctionDb: -4 };
const TV = { kind: 'device', id: '02:00:00:00:00:07' };

let server, ann, ben, kitchen, study;
const plan = () => ann.call(floorPlanRoutes.plan);
const draw = (phone, body) => phone.call(floorPlanRoutes.drawRoom, { body });
const change = (phone, seen, changes) =>
  phone.call(floorPlanRoutes.changeRoom, {
    params: { roomId: seen.id },
    body: { room: { ...seen, ...changes }, revision: seen.revision },
  });
const remove = (phone, { id, revision }) =>
  phone.call(deviceRoutes.deleteRoom, { params: { roomId: id }, query: { revision } });
const move = (phone, target, from, to) =>
  phone.call(floorPlanRoutes.movePin, { body: { ...target, from, to } });
const measure = (phone, { id }, body) =>
  phone.call(floorPlanRoutes.saveReading, { params: { roomId: id }, body });
const refusal = (call) =>
  call.then(
    () => null,
    (error) => error.details?.reason ?? error.code,
  );
const roomOfTv = async () =>
  (await ann.call(deviceRoutes.directory)).devices.find(({ mac }) => mac === TV.id).label.roomId;

beforeAll(async () => {
  server = await startTestServer();
  [ann, ben] = await Promise.all(['home', 'home'].map(server.signIn));
});
afterAll(() => server.close());
beforeEach(async () => {
  for (const room of (await plan()).rooms) await remove(ann, room);
  await draw(ann, KITCHEN);
  [kitchen, study] = (await draw(ann, STUDY)).rooms;
});

describe('two phones on one plan', () => {
  test('changes to different rooms are both kept', async () => {
    await Promise.all([change(ann, kitchen, { h: 5 }), change(ben, study, { name: 'Den' })]);
    expect((await plan()).rooms).toMatchObject([{ name: 'Den' }, { name: 'Kitchen', h: 5 }]);
  });

  test('of two changes to one room, one is kept and the other is told', async () => {
    const edits = [{ name: 'Pantry' }, { y: 6 }];
    const told = await Promise.all(
      [ann, ben].map((phone, index) => refusal(change(phone, kitchen, edits[index]))),
    );
    expect(told.filter(Boolean)).toEqual(['changed']);
    expect((await plan()).rooms[0]).toMatchObject({ ...KITCHEN, ...edits[told.indexOf(null)] });
  });

  test('a room that has changed is not deleted unseen, and a deleted one is not changed', async () => {
    await change(ann, kitchen, { name: 'Pantry' });
    expect(await refusal(remove(ben, kitchen))).toBe('changed');
    await remove(ann, study);
    expect(await refusal(change(ben, study, { w: 2 }))).toBe('no-such-room');
    expect((await plan()).rooms).toMatchObject([{ name: 'Pantry' }]);
  });

  test('two rooms drawn on one spot, and two moves of one pin, each leave one', async () => {
    const rooms = ['Hall', 'Bath'].map((name) => ({ name, x: 0, y: 5, w: 2, h: 2 }));
    const told = await Promise.all(
      [ann, ben].flatMap((phone, index) => [
        refusal(draw(phone, rooms[index])),
        refusal(move(phone, MODEM, null, { x: 1 + index, y: 1 })),
      ]),
    );
    expect(told.filter(Boolean).sort()).toEqual(['changed', 'overlap']);
    expect(await plan()).toMatchObject({ rooms: { length: 3 }, pins: { length: 1 } });
  });

  test('a call repeated after a lost reply is no clash', async () => {
    const calls = [
      () => draw(ann, KITCHEN),
      () => change(ann, study, { h: 6 }),
      () => move(ann, MODEM, null, { x: 1.5, y: 1 }),
    ];
    for (const call of calls) expect(await call()).toEqual(await call());
  });
});

test('a device joins the room of its pin, which moves with the room and stays inside it', async () => {
  await move(ann, TV, null, { x: 3.5, y: 1 });
  expect(await roomOfTv()).toBe(kitchen.id);
  const moved = await change(ann, kitchen, { y: 10 });
  expect(moved.pins).toEqual([{ ...TV, x: 3.5, y: 11 }]);
  expect((await change(ann, moved.rooms[0], { w: 2 })).pins).toEqual([{ ...TV, x: 1, y: 11.5 }]);
});

test('deleting a room unassigns its devices, and takes its pins and reading', async () => {
  await move(ann, TV, null, { x: 1, y: 1 });
  await move(ann, MODEM, null, { x: 5, y: 1 });
  await measure(ann, kitchen, READING);
  await remove(ann, kitchen);
  expect(await roomOfTv()).toBeNull();
  expect(await plan()).toMatchObject({ rooms: [STUDY], pins: [MODEM], samples: [] });
});

test('drawing a room that was only named keeps its devices', async () => {
  const { id } = await ann.call(deviceRoutes.addRoom, { body: { name: 'attic' } });
  await ann.call(deviceRoutes.label, { params: { mac: TV.id }, body: { roomId: id } });
  const { rooms } = await draw(ann, { name: 'Attic', x: 0, y: 8, w: 2, h: 2 });
  expect(rooms.filter(({ name }) => /attic/i.test(name))).toMatchObject([{ id, y: 8 }]);
  expect(await roomOfTv()).toBe(id);
});

test('a room keeps its latest reading', async () => {
  await measure(ann, study, READING);
  const { samples } = await measure(ben, study, { ...READING, rssiDbm: -77, source: 'modem' });
  expect(samples).toMatchObject([{ roomId: study.id, rssiDbm: -77, source: 'modem' }]);
});

test('bad input is refused, and changes nothing', async () => {
  const [before, stranger] = [await plan(), await server.signIn('office')];
  const calls = [
    ['name-taken', () => draw(ann, { ...KITCHEN, name: 'kitchen', y: 9 })],
    ['name-taken', () => change(ann, study, { name: 'KITCHEN' })],
    ['overlap', () => change(ann, kitchen, { w: 5 })],
    ['invalid', () => change(ann, kitchen, { y: 38 })],
    ['invalid', () => change(ann, kitchen, { w: 0 })],
    ['invalid', () => change(ann, kitchen, { name: ' ' })],
    ['invalid', () => move(ann, { kind: 'device', id: 'tv' }, null, { x: 1, y: 1 })],
    ['invalid', () => measure(ann, kitchen, { ...READING, rssiDbm: -127 })],
    ['no-such-room', () => move(ann, MODEM, null, { x: 20, y: 20 })],
    ['no-such-room', () => change(stranger, kitchen, { y: 9 })],
    ['no-such-room', () => measure(stranger, kitchen, READING)],
  ];
  for (const [reason, call] of calls) expect(await refusal(call()), String(call)).toBe(reason);
  expect(await plan()).toEqual(before);
});
