// What the app says of pauses, bedtimes and blocks, held against the modem every second.
import { randomUUID } from 'node:crypto';
import { accessStatus, memberStatus, MINUTE, peopleRoutes, SECOND } from '@modem/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isExpected } from '../apps/mobile/src/services/backend/failures';
import { accessAsOfMs } from '../apps/mobile/src/services/line/access-claims';
import { ALLOWED_MS } from './support/claims';
import { useWorld } from './support/play';
import { openScene } from './support/scene';
import { STEPS } from './support/steps';

const world = useWorld();

/** What each live state promises of the modem, given which of its addresses are blocked. */
const PROMISES = {
  held: (blocked) => !blocked.includes(false),
  'not-applied': (blocked) => blocked.includes(false),
  'not-lifted': (blocked) => blocked.includes(true),
  free: (blocked) => !blocked.includes(true),
};

const romeTime = (ms) =>
  new Date(ms).toLocaleTimeString('sv', { timeZone: 'Europe/Rome' }).slice(0, 5);

/** Ann has two devices, and a third is nobody's. Her parent has the Devices screen open. */
async function openFamily(options) {
  const { clock, customer, server } = world;
  const scene = await openScene(world, options);
  const { home, phone } = scene;
  const [other, ...macs] = home
    .devices()
    .flatMap(({ link, mac }) => (link === 'wifi' ? mac : []))
    .slice(-3);
  const params = { id: scene.line.id, personId: randomUUID() };
  const past = [];
  const met = new Set();
  let watched;

  function claims() {
    const view = phone.line.household.view.getState();
    const { household } = view.answer ?? {};
    const say = (status) => {
      const live = status
        ? accessAsOfMs(status, view, scene.picture().claims.devices) === null
        : view.current;
      return live ? (status?.state ?? 'free') : 'old';
    };
    return {
      ann: say(household && memberStatus(household, household.people[0], [])),
      other: say(household && accessStatus(household, [other])),
    };
  }

  function look() {
    if (watched !== phone.line) (watched = phone.line).household.watch();
    past.push({ atMs: clock.now(), blocked: home.blockedMacs() });
    const lately = past.filter(({ atMs }) => atMs >= clock.now() - ALLOWED_MS.remote);
    for (const [who, state] of Object.entries(claims())) {
      const own = who === 'ann' ? macs : [other];
      const kept = ({ blocked }) =>
        PROMISES[state]?.(own.map((mac) => blocked.includes(mac))) ?? true;
      met.add(state);
      expect(lately.some(kept), `${who} is said to be ${state}`).toBe(true);
    }
    expect(phone.errors).toEqual([]);
  }

  const call = (route, body) => clock.run(customer.call(route, { params, body }));
  const save = (schedules) => call(peopleRoutes.save, { name: 'Ann', macs, schedules });
  await save([]);
  await scene.wait(5);
  look();

  // Rules change from another phone, so that this one has to find out.
  const steps = {
    pause: (minutes) => call(peopleRoutes.pause, { pause: minutes && { minutes } }),
    excuse: (excuse) => call(peopleRoutes.pause, { excuse }),
    bedtime() {
      const [from, to] = [1, 3].map((minutes) => romeTime(clock.now() + minutes * MINUTE));
      return save([{ days: [1, 2, 3, 4, 5, 6, 7], from, to }]);
    },
    block: (blocked) =>
      scene
        .until(phone.line.operations.start({ kind: 'block', mac: other, blocked }))
        .catch((error) => expect(isExpected(error)).toBe(true)),
    wipe: () => macs.forEach((mac) => home.setBlocked(mac, false)),
  };

  return {
    ...scene,
    met,
    claims,
    async close() {
      phone.close();
      // A change that got no answer is followed for longer than a scene waits.
      await clock.run(server.services.jobs.settled());
      await scene.close();
    },
    async take(name, argument, seconds) {
      await (steps[name] ? steps[name](argument) : STEPS[name].take(scene, argument));
      await scene.wait(seconds, () => {
        if (clock.now() % (5 * SECOND) < SECOND) void server.services.jobs.runDue();
        look();
      });
    },
  };
}

async function withFamily(options, use) {
  const family = await openFamily(options);
  await use(family).finally(family.close);
}

test.each([
  ['VDSL', 'home'],
  ['fibre', 'mobile'],
  ['FWA', 'home'],
])('a bedtime is shown beginning, failing to end, and ended: %s, from %s', (kind, place) =>
  withFamily({ kind, assisted: true }, async ({ take, claims }) => {
    await take('move', place, 5);
    expect(claims().ann).toBe('free');
    await take('bedtime', null, 90);
    expect(claims().ann).toBe('held');
    await take('fault', 'line-cut', 170);
    expect(claims().ann).toBe('not-lifted');
    await take('mend', null, 150);
    expect(claims().ann).toBe('free');
  }),
);

test('a pause is not claimed of a dead modem, nor in the present with no backend', () =>
  withFamily({ kind: 'VDSL' }, async ({ take, claims }) => {
    await take('fault', 'powered-off', 5);
    await take('pause', 60, 60);
    expect(claims().ann).toBe('not-applied');
    await take('mend', null, 240);
    expect(claims().ann).toBe('held');
    await take('backend', 'unreachable', 30);
    expect(claims().ann).toBe('old');
    await take('reload', null, 2);
    expect(claims().ann).toBe('old');
  }));

test('a pause that is removed at the modem is made again', () =>
  withFamily({ kind: 'VDSL' }, async ({ take, claims, home }) => {
    await take('pause', 60, 30);
    await take('wipe', null, 70);
    expect([claims().ann, home.blockedMacs().length]).toEqual(['held', 2]);
  }));

const ARGUMENTS = {
  ...Object.fromEntries(
    ['fault', 'mend', 'move', 'backend', 'reload', 'replace'].map((name) => [
      name,
      STEPS[name].argument ?? fc.constant(null),
    ]),
  ),
  pause: fc.constantFrom(1, 60, null),
  bedtime: fc.constant(null),
  excuse: fc.constantFrom('more-time', 'skip'),
  block: fc.boolean(),
  wipe: fc.constant(null),
};
const stepOf = (...names) =>
  fc
    .constantFrom(...names)
    .chain((name) => fc.tuple(fc.constant(name), ARGUMENTS[name], fc.constantFrom(1, 8, 25, 70)));
const sequence = fc.record({
  kind: fc.constantFrom('fibre', 'VDSL', 'FWA', 'ADSL'),
  clings: fc.boolean(),
  assisted: fc.boolean(),
  aheadMs: fc.constantFrom(0, 40_000, -40_000),
  first: stepOf('pause', 'bedtime', 'block'),
  rest: fc.array(stepOf(...Object.keys(ARGUMENTS)), { minLength: 4, maxLength: 6 }),
});

test('every claim about a pause or a block is true or marked, in 20 seeded sequences', async () => {
  const [lies, met] = [[], new Set()];
  for (const { first, rest, ...options } of fc.sample(sequence, {
    seed: 7,
    numRuns: 20,
    unbiased: true,
  })) {
    await withFamily(options, async (family) => {
      for (const step of [first, ...rest]) await family.take(...step);
      for (const state of family.met) met.add(state);
    }).catch(({ message }) =>
      lies.push(`${message} in ${JSON.stringify([options, first, ...rest])}`),
    );
  }
  expect(lies).toEqual([]);
  expect([...met]).toEqual(expect.arrayContaining(['held', 'applying', 'free', 'old']));
}, 300_000);
