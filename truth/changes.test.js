// Every outcome that a phone or the server holds ends up equal to what the modem did, and no
// password is shown as sure unless it works.
import { MINUTE, SECOND } from '@modem/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { CHANGES, openHousehold, playChange, UPSETS } from './support/changes';
import { useWorld } from './support/play';
import { HOMES } from './support/world';

const STORIES = Number(process.env.CHANGE_STORIES ?? 8);
const RESTART = { kind: 'restart' };
const world = useWorld();

const upset = fc.tuple(
  fc.constantFrom(0, 0, 1),
  fc.constantFrom('reload', 'signOutAndIn', 'unreachable', ...Object.keys(UPSETS)),
  fc.constantFrom(1, 3, 15, 60, 330),
);
const story = fc.record(
  {
    kind: fc.constantFrom(...Object.keys(HOMES)),
    managed: fc.constantFrom(true, true, true, false),
    faulty: fc.constantFrom(false, false, true),
    place: fc.constantFrom('home', 'home', 'mobile'),
    backend: fc.constantFrom('normal', 'normal', 'slow', 'mute', 'unreachable'),
    upsets: fc.array(upset, { minLength: 2, maxLength: 4 }),
  },
  { noNullPrototype: true },
);

test.each(Object.keys(CHANGES))(
  'the truth is told of a change: %s',
  async (change) => {
    const seed = Object.keys(CHANGES).indexOf(change);
    const lies = [];
    let started = 0;
    for (const each of fc.sample(story, { seed, numRuns: STORIES, unbiased: true })) {
      const wrong = await playChange(world, { ...each, change });
      if (wrong) started++;
      if (wrong?.length) lies.push(`${wrong.join('; ')} in ${JSON.stringify(each)}`);
    }
    expect(lies).toEqual([]);
    expect(started).toBeGreaterThanOrEqual(STORIES / 4);
  },
  30 * MINUTE,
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
