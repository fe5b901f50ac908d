import { accessStatus, DAY, HOUR, MINUTE, peopleRoutes, toInstant } from '@modem/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { EVERY_DAY, startHousehold } from './support';

/** Noon before summer time begins in Rome. */
const EVE_OF_CHANGE = Date.UTC(2026, 2, 28, 11);
const STEP = 30 * MINUTE;
const HAPPENINGS = ['reboot', 'outage', 'restart', 'edit', 'pause', 'block', 'replace', 'tamper'];

/** What the customer asked for, judged by the wall clock with none of the product's rules. */
function wanted({ people, blocks }, now) {
  const [date, time] = new Date(now).toLocaleString('sv', { timeZone: 'Europe/Rome' }).split(' ');
  const on = (days, ago) => days.includes(new Date(Date.parse(date) - ago * DAY).getUTCDay() || 7);
  const asleep = ({ days, from, to }) =>
    from < to
      ? on(days, 0) && time >= from && time < to
      : (on(days, 0) && time >= from) || (on(days, 1) && time < to);
  const held = people.filter((one) => one.pausedUntil > now || one.schedules.some(asleep));
  return [...new Set([...held.flatMap(({ macs }) => macs), ...blocks])].sort();
}

/** Lives some days around the change of the clocks, and gives the mishaps that they held. */
async function live(days, { wakeable, allowedMs }) {
  const start = EVE_OF_CHANGE - (days / 2 - 1) * DAY;
  const home = await startHousehold('family', 'family-fttc', start);
  onTestFinished(() => home.server.close());
  const { clock, modem } = home;
  await home.collect();
  await home.setWakeable(wakeable);
  const [a, b, c, d, foreign] = home.wifiMacs;
  const asked = {
    people: [
      {
        name: 'Ann',
        macs: [a, b, c],
        schedules: [{ days: EVERY_DAY, from: '22:00', to: '07:00' }],
      },
      { name: 'Bob', macs: [d], schedules: [{ days: [6, 7], from: '01:30', to: '09:30' }] },
    ],
    blocks: [],
  };
  for (const person of asked.people) person.id = await home.save(person);
  const [ann, bob] = asked.people;
  let foreigners = [foreign];
  modem.setBlocked(foreign, true);
  const expected = () => [...wanted(asked, clock.now()), ...foreigners].sort();

  async function expectTrueClaims() {
    const household = await home.call(peopleRoutes.household);
    for (const mac of [a, b, c, d]) {
      const state = accessStatus(household, [mac])?.state;
      if (state === 'held' || !state)
        expect(modem.blockedMacs().includes(mac), state).toBe(!!state);
    }
  }
  async function expectInTime(what) {
    const deadline = clock.now() + allowedMs;
    do await home.tick();
    while (String(home.blocked()) !== String(expected()) && clock.now() < deadline);
    expect(home.blocked(), `${what} at ${toInstant(clock.now())}`).toEqual(expected());
    expect(clock.now()).toBeLessThanOrEqual(deadline);
    await expectTrueClaims();
  }

  const mishaps = {
    async reboot() {
      modem.reboot();
      while (!modem.acsReachable()) await home.tick();
    },
    async outage() {
      modem.setFault('line-cut');
      for (let steps = 0; steps < 6; steps++) {
        await home.tick(STEP - (clock.now() % STEP));
        await expectTrueClaims();
      }
      modem.setFault('line-cut', false);
      while (!modem.acsReachable()) await home.tick();
    },
    restart: () => home.restartInstance(),
    edit() {
      ann.schedules[0].from = ann.schedules[0].from === '22:00' ? '20:30' : '22:00';
      [ann.macs, bob.macs] = ann.macs.includes(c)
        ? [
            [a, b],
            [c, d],
          ]
        : [[a, b, c], [d]];
      return home.save(ann, ann.id).then(() => home.save(bob, bob.id));
    },
    pause() {
      bob.pausedUntil = clock.now() - (clock.now() % STEP) + 2 * HOUR;
      const until = new Date(bob.pausedUntil).toLocaleTimeString('sv', { timeZone: 'Europe/Rome' });
      const body = { pause: { until: until.slice(0, 5) } };
      return home.call(peopleRoutes.pause, { params: { personId: bob.id }, body });
    },
    block() {
      asked.blocks = asked.blocks.length ? [] : [a];
      return home.change({ kind: 'block', mac: a, blocked: asked.blocks.length > 0 });
    },
    async replace() {
      foreigners = [];
      await home.server.flip('family-fttc', 'modem', 'replace');
      while (!modem.acsReachable()) await home.tick();
    },
    async tamper() {
      for (const mac of wanted(asked, clock.now())) modem.setBlocked(mac, false);
      clock.advance(5 * MINUTE);
      await home.collect();
    },
  };

  const dice = fc.sample(fc.noBias(fc.nat(HAPPENINGS.length * 8)), { numRuns: 700, seed: 19 });
  const met = new Set();
  while (clock.now() < start + days * DAY) {
    const before = String(expected());
    clock.advance(STEP - (clock.now() % STEP));
    const mishap = HAPPENINGS[dice.pop()];
    if (!mishap && before === String(expected())) continue;
    await mishaps[mishap]?.();
    met.add(mishap);
    await expectInTime(mishap ?? 'a schedule');
  }
  return [...met];
}

test('over a fortnight of mishaps, each device is blocked just when it should be', async () => {
  const met = await live(14, { wakeable: true, allowedMs: MINUTE });
  expect(met).toEqual(expect.arrayContaining(HAPPENINGS));
});

// A change takes one report to arrive and one to be seen, and releases go before blocks.
test('a modem that cannot be woken follows as its reports allow', async () => {
  await live(2, { wakeable: false, allowedMs: 25 * MINUTE });
});
