// Every outcome that a phone or the server holds ends up equal to what the modem did, and no
// password is shown as sure unless it works.
import { MINUTE, SECOND, withConfirmedBlocks } from '@modem/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { CHANGES, mergedMacs, openHousehold, playChange, UPSETS } from './support/changes';
import { useWorld } from './support/play';
import { HOMES } from './support/world';

const ROUNDS = Number(process.env.CHANGE_ROUNDS ?? 1);
/** In each round, each of these befalls the phone that has just started the change. */
const FIRST_UPSETS = ['signOutAndIn', 'switchLine', 'none'];
const RESTART = { kind: 'restart' };
const world = useWorld();

const seconds = fc.constantFrom(1, 1, 3, 3, 15, 15, 60, 330);
const upset = fc.tuple(fc.constantFrom(0, 1), fc.constantFrom(...Object.keys(UPSETS)), seconds);
const storyAfter = (first) =>
  fc.record(
    {
      kind: fc.constantFrom(...Object.keys(HOMES)),
      managed: fc.constantFrom(true, true, true, false),
      deaf: fc.constantFrom(false, false, false, false, false, true),
      faulty: fc.constantFrom(false, false, true),
      aheadMs: fc.constantFrom(0, 0, 0, 40_000, -40_000),
      place: fc.constantFrom('home', 'home', 'mobile'),
      backend: fc.constantFrom('normal', 'normal', 'slow', 'mute', 'unreachable'),
      upsets: fc.tuple(fc.tuple(fc.constant(0), fc.constant(first), seconds), upset, upset),
    },
    { noNullPrototype: true },
  );

/** Plays the first story in which the change can be started. */
async function liesIn(change, first, seed) {
  for (const story of fc.sample(storyAfter(first), { seed, numRuns: 30, unbiased: true })) {
    const wrong = await playChange(world, { ...story, change });
    if (wrong) return wrong.length ? [`${wrong.join('; ')} in ${JSON.stringify(story)}`] : [];
  }
  return ['it could never be started'];
}

test.each(Object.keys(CHANGES))(
  'the truth is told of a change: %s',
  async (change) => {
    const lies = [];
    let seed = 1000 * Object.keys(CHANGES).indexOf(change);
    for (let round = 0; round < ROUNDS; round++) {
      for (const first of FIRST_UPSETS) lies.push(...(await liesIn(change, first, seed++)));
    }
    expect(lies).toEqual([]);
  },
  ROUNDS * 5 * MINUTE,
);

async function household(options, place = 'home') {
  const opened = await openHousehold(world, { kind: 'VDSL', ...options });
  onTestFinished(opened.close);
  const [phone] = opened.phones;
  phone.place = place;
  await opened.wait(20 * SECOND);
  const stateOf = ({ id }) => opened.knownTo(phone, id)?.state;
  const ended = (operation) => opened.wait(6 * MINUTE, () => stateOf(operation) !== 'running');
  return { ...opened, phone, stateOf, ended };
}

test('an update begun away holds off a restart at home with no backend, until it shows', async () => {
  const { home, phone, start, wait, stateOf, ended } = await household({ kind: 'fibre' }, 'mobile');
  const update = await start(phone, CHANGES.firmware.request(home));
  Object.assign(phone, { place: 'home', backend: 'unreachable' });
  phone.open();
  await wait(10 * SECOND);
  await expect(start(phone, RESTART)).rejects.toMatchObject({
    details: { reason: 'update-running' },
  });
  await ended(update);
  expect(stateOf(update)).toBe('done');
});

test('an update at home waits for a slow backend to grant its lease', async () => {
  const { home, phone, start, stateOf, ended } = await household({ managed: false });
  phone.backend = 'slow';
  const update = await start(phone, CHANGES.firmware.request(home));
  await ended(update);
  expect([update.route, stateOf(update)]).toEqual(['local', 'done']);
});

test('a restart that the phone could not watch fails, says why, and is corrected', async () => {
  const { phone, phones, start, wait, knownTo, stateOf, ended } = await household();
  phones[1].close();
  const restart = await start(phone, RESTART);
  await wait(2 * SECOND);
  phone.place = 'none';
  await ended(restart);
  expect(knownTo(phone, restart.id)).toMatchObject({
    state: 'failed',
    result: { phoneOffline: true },
  });
  Object.assign(phone, { place: 'home', backend: 'unreachable' });
  await wait(15 * SECOND);
  expect(stateOf(restart)).toBe('done');
  expect(phone.announced.map(({ state }) => state)).toEqual(['failed', 'done']);
});

test('a phone whose clock is behind takes no earlier reading for the end of a restart', async () => {
  const { home, phone, start, wait, stateOf } = await household({ aheadMs: -MINUTE });
  home.setFault('never-returns');
  const restart = await start(phone, RESTART);
  await wait(40 * SECOND);
  expect([restart.route, stateOf(restart)]).toEqual(['local', 'running']);
});

test('a restart goes on, and is announced, after a switch to another line', async () => {
  const { phone, start, wait } = await household({ managed: false });
  await start(phone, RESTART);
  phone.choose(false);
  await wait(3 * MINUTE, () => phone.announced.length > 0);
  expect(phone.announced).toMatchObject([{ state: 'done' }]);
  await wait(10 * SECOND);
  phone.requests.length = 0;
  await wait(MINUTE);
  expect(phone.requests, 'and then the line closes').toEqual([]);
});

test('a password whose reply was lost is in doubt, with the new one first', async () => {
  const { phone, start, wait, password, stateOf } = await household({}, 'mobile');
  const request = CHANGES.both.request();
  phone.backend = 'mute';
  const change = await start(phone, request);
  phone.open();
  await wait(10 * SECOND);
  expect(password(phone)).toMatchObject({ current: null, likely: request.changes[0] });
  phone.backend = 'normal';
  await wait(MINUTE, () => password(phone).current);
  expect([stateOf(change), password(phone).current.password]).toEqual([
    'done',
    request.changes[0].password,
  ]);
});

test('a change that waits for a report can still be cancelled after a time out of touch', async () => {
  const { home, phone, start, wait, knownTo, password } = await household({ deaf: true }, 'mobile');
  expect(phone.line.routes.getState().byReport).toBe(true);
  // With no session it makes no report, so the change stays queued.
  home.setFault('no-session');
  const { id } = await start(phone, CHANGES.both.request());
  await wait(MINUTE, () => knownTo(phone, id).stage === 'queued');
  await expect(start(phone, RESTART)).rejects.toMatchObject({
    details: { reason: 'change-queued' },
  });
  phone.place = 'none';
  await wait(3 * MINUTE);
  expect(knownTo(phone, id).state).toBe('unknown');
  phone.place = 'mobile';
  await wait(5 * SECOND);
  expect(knownTo(phone, id)).toMatchObject({ state: 'running', stage: 'queued' });

  UPSETS.cancel(phone);
  await wait(5 * SECOND);
  home.setFault('no-session', false);
  await wait(2 * MINUTE);
  expect(knownTo(phone, id)).toMatchObject({ state: 'failed', problem: 'cancelled' });
  expect([home.counts.wifiWrites, password(phone).candidates]).toEqual([0, []]);
});

test('a password changed in the modem’s own pages shows within a minute, and is dated away', async () => {
  const { home, phone, wait, password } = await household();
  home.setWifi('guest', { password: 'set by hand' });
  await wait(MINUTE);
  expect(password(phone, 'guest').current.password).toBe('set by hand');
  expect(phone.line.passphrases.live.getState()).toBe(true);
  phone.place = 'mobile';
  await wait(5 * SECOND);
  expect(phone.line.passphrases.live.getState()).toBe(false);
});

test('a block shows after a reload with no backend, while a FRITZ!Box’s list still trails it', async () => {
  const { home, phone, start, wait } = await household({ managed: false });
  phone.backend = 'unreachable';
  await start(phone, CHANGES.block.request(home));
  await wait(2 * SECOND);
  phone.open();
  await wait(2 * SECOND);
  void phone.line.refresh(['devices']);
  await wait(2 * SECOND);
  const { devices, parts } = phone.line.picture.getState().snapshot;
  const { operations } = phone.line.operations.store.getState();
  const blockedIn = (list) => list.flatMap(({ blocked, mac }) => (blocked ? mac : [])).sort();
  expect(blockedIn(devices), 'the modem’s own list').toEqual([]);
  expect(blockedIn(withConfirmedBlocks(devices, parts.devices.observedAt, operations))).toEqual(
    mergedMacs(home).sort(),
  );
});
