// Every outcome that a phone or the server holds ends up equal to what the modem did, and no
// password is shown as sure unless it works.
import { DAY, isConclusive, MINUTE, SECOND, withConfirmedBlocks } from '@modem/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { operations } from '../apps/server/src/features/operations/schema';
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
      hears: fc.boolean(),
    },
    { noNullPrototype: true },
  );

/** Plays the first story in which the change can be started. */
async function liesIn(change, first, seed, keptOpen) {
  for (const drawn of fc.sample(storyAfter(first), { seed, numRuns: 30, unbiased: true })) {
    const story = { ...drawn, change, keptOpen };
    const wrong = await playChange(world, story);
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
      for (const first of FIRST_UPSETS) {
        lies.push(...(await liesIn(change, first, seed++, round % 3 === 2)));
      }
    }
    expect(lies).toEqual([]);
  },
  ROUNDS * 5 * MINUTE,
);

async function household(options, place = 'home') {
  const opened = await openHousehold(world, { kind: 'VDSL', ...options });
  onTestFinished(opened.close);
  const [phone, other] = opened.phones;
  if (!options?.hears) other.close();
  phone.place = place;
  await opened.wait(5 * SECOND);
  const stateOf = ({ id }) => opened.knownTo(phone, id)?.state;
  const ended = (operation) => opened.wait(16 * MINUTE, () => stateOf(operation) !== 'running');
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
  const { phone, start, wait, knownTo, stateOf, ended } = await household();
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
  const { phone, start, wait, password, stateOf } = await household({ passwords: true }, 'mobile');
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
  const { home, phone, start, wait, knownTo, password } = await household(
    { deaf: true, passwords: true },
    'mobile',
  );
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

test.each([
  ['is sent, if the modem has changed since', true],
  ['sends nothing, if the next report shows it too', false],
])('a change that the last report already shows %s', async (_, renamed) => {
  const { home, phone, start, knownTo, ended } = await household({ deaf: true }, 'mobile');
  const network = () => home.networks().find(({ band }) => band === '5');
  const { ssid } = network();
  if (renamed) home.setWifi('5', { ssid: 'Set by hand' });
  const change = await start(phone, { kind: 'wifi', changes: [{ band: '5', ssid }] });
  await ended(change);
  const { state, result } = knownTo(phone, change.id);
  expect([state, result.unchanged, network().ssid]).toEqual(['done', !renamed, ssid]);
});

test('a password changed in the modem’s own pages shows in seconds, and is doubtful away', async () => {
  const { home, phone, wait, password, lies } = await household({ passwords: true });
  const { sure } = phone.line.passphrases;
  home.setWifi('guest', { password: 'set by hand' });
  await wait(15 * SECOND);
  expect(password(phone, 'guest').current.password).toBe('set by hand');
  expect(sure.getState().guest).toBe('set by hand');
  phone.place = 'mobile';
  await wait(SECOND);
  expect([sure.getState(), [...lies]]).toEqual([{}, []]);
});

test('a password stops being sure when the modem stops giving it', async () => {
  const { home, phone, wait } = await household({ passwords: true, clings: true });
  const { sure } = phone.line.passphrases;
  expect(sure.getState()).toHaveProperty('guest');
  home.setFault('powered-off');
  await wait(15 * SECOND);
  expect(sure.getState()).toEqual({});
});

test('a phone that hears the backend doubts a password before another phone changes it', async () => {
  const { home, phones, wait, start } = await household({ passwords: true, hears: true });
  const { sure } = phones[1].line.passphrases;
  const request = CHANGES.guest.request();
  const seen = [];
  sure.subscribe(({ guest }) => seen.push([guest, home.counts.wifiWrites > 0]));
  await start(phones[0], request);
  await wait(10 * SECOND);
  expect(seen).toContainEqual([undefined, false]);
  expect(seen.at(-1)).toEqual([request.changes[0].password, true]);
});

test.each([
  ['done', false, 0],
  ['failed', true, 8 * DAY],
])('a password sent just before a sign-out ends %s', async (state, ignored, laterMs) => {
  const { home, phone, wait, skip, stored, stateOf } = await household({ passwords: true });
  const request = CHANGES.password.request();
  home.setFault('ignores-passphrase', ignored);
  const change = await world.clock.run(phone.line.operations.start(request));
  phone.backend = 'unreachable';
  await wait(3 * SECOND);
  phone.signOut();
  await skip(laterMs);
  await wait(10 * SECOND);
  const leased = await stored(change.id);
  expect([leased.sentAt, isConclusive(leased)]).toEqual([null, false]);
  const rows = () => world.server.db.select().from(operations).where(eq(operations.id, change.id));
  expect(JSON.stringify(await rows())).not.toContain(request.changes[0].password);

  phone.backend = 'normal';
  phone.open();
  await wait(15 * SECOND);
  await skip(2 * MINUTE + laterMs / 40);
  phone.open();
  await wait(2 * MINUTE, () => stateOf(change) === state);
  expect(stateOf(change)).toBe(state);
  expect(await rows()).toMatchObject([{ state, sealedRecord: null }]);
});

test('a phone whose clock is behind takes no earlier Wi-Fi change for the cause of silence', async () => {
  const { home, phone, start, wait, ended } = await household({
    aheadMs: -5 * MINUTE,
    clings: true,
  });
  phone.line.watch({ verdict: true, traffic: 'streaming' });
  await ended(await start(phone, CHANGES.hidden.request()));
  await wait(10 * SECOND);
  phone.backend = 'unreachable';
  home.setFault('powered-off');
  await wait(20 * SECOND);
  expect(phone.line.picture.getState().facts.contact).toBe('silent');
});

test('a block shows after a reload with no backend, while a FRITZ!Box’s list still trails it', async () => {
  const { home, phone, start, wait } = await household({ managed: false, aheadMs: 5 * MINUTE });
  phone.backend = 'unreachable';
  await start(phone, CHANGES.block.request(home));
  await wait(2 * SECOND);
  phone.open();
  await wait(2 * SECOND);
  void phone.line.refresh(['devices']);
  await wait(2 * SECOND);
  const { snapshot, listedAt } = phone.line.picture.getState();
  const { operations } = phone.line.operations.store.getState();
  const blockedIn = (list) => list.flatMap(({ blocked, mac }) => (blocked ? mac : [])).sort();
  expect(blockedIn(snapshot.devices), 'the modem’s own list').toEqual([]);
  expect(blockedIn(withConfirmedBlocks(snapshot.devices, listedAt, operations))).toEqual(
    mergedMacs(home).sort(),
  );
});
