import {
  checkupRoutes,
  checkupStatus,
  DAY,
  EMPTY_READING,
  lineRoutes,
  MINUTE,
  pushRoutes,
  runCheckup,
  toSnapshot,
} from '@modem/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sendReminders } from '../src/features/checkup/reminders';
import { startTestServer } from './support/server';

let server, phone;
beforeAll(async () => {
  server = await startTestServer({ startMs: Date.UTC(2027, 0, 31, 9) });
  phone = await server.signIn('family');
});
afterAll(() => server.close());

describe('the reminder', () => {
  const params = { token: 'phone' };
  const set = (frequency) => phone.call(checkupRoutes.setCheckupSchedule, { body: { frequency } });
  const nextAt = async () => (await phone.call(checkupRoutes.checkupSchedule)).nextAt;
  async function remindersAt(instant) {
    server.clock.advance(Date.parse(instant) - server.clock.now());
    await Promise.all([1, 2, 3].map(() => sendReminders(server.services)));
    return (await phone.call(pushRoutes.pending, { params })).map(({ kind }) => kind);
  }

  test('set on the 31st, it comes once on 28 February, and next on 31 March', async () => {
    await phone.call(pushRoutes.register, { params });
    expect(await phone.call(checkupRoutes.checkupSchedule)).toEqual({
      frequency: 'off',
      nextAt: null,
    });
    await set('monthly');
    expect(await remindersAt('2027-02-28T16:59Z')).toEqual([]);
    expect(await remindersAt('2027-02-28T17:00Z')).toEqual(['checkup']);
    await set('monthly');
    expect(await nextAt()).toBe('2027-03-31T16:00:00.000Z');
  });

  test('weeks missed by the server give one reminder, and none comes once it is off', async () => {
    await set('weekly');
    expect(await remindersAt('2027-03-22T12:00Z')).toHaveLength(2);
    expect(await nextAt()).toBe('2027-03-28T16:00:00.000Z');
    await set('off');
    expect(await remindersAt('2027-03-29T12:00Z')).toHaveLength(2);
  });
});

describe('the check-up', () => {
  const id = 'family-fttc';
  async function snapshotWith(fault) {
    if (fault) server.home(id).setFault(fault, true);
    await server.advance(2 * DAY);
    const snapshot = await phone.call(lineRoutes.snapshot, {
      params: { id },
      query: { wake: 'now' },
    });
    if (fault) server.home(id).setFault(fault, false);
    await server.advance(MINUTE);
    return snapshot;
  }
  const outcome = (data) => [data.score, checkupStatus(data), data.checks.map((c) => c.grade)];

  test('scores only what it could check, and sees firmware and security', async () => {
    const sound = await snapshotWith();
    const secured = (security) => ({
      ...sound,
      networks: sound.networks.map((network) => ({ ...network, security })),
    });
    const runs = [
      [sound, false],
      [sound, true],
      [sound, null],
      [secured('legacy'), false],
      [secured('open'), false],
    ];
    expect(runs.map((args) => outcome(runCheckup(...args)))).toEqual([
      [100, 'ok', ['good', 'good', 'good', 'good']],
      [96, 'warn', ['good', 'good', 'good', 'fair']],
      [100, 'warn', ['good', 'good', 'good', 'unknown']],
      [90, 'warn', ['good', 'fair', 'good', 'good']],
      [75, 'warn', ['good', 'poor', 'good', 'good']],
    ]);
  });

  test.each([
    ['weak-device', [80, 'warn', ['good', 'good', 'poor', 'good']]],
    ['wifi-off', [75, 'warn', ['good', 'poor', 'good', 'good']]],
    ['noisy-line', [55, 'fail', ['poor', 'good', 'good', 'good']]],
  ])('%s lowers its own check', async (fault, expected) => {
    expect(outcome(runCheckup(await snapshotWith(fault), false))).toEqual(expected);
  });

  test('a line that cannot be seen gets no score', () => {
    expect(runCheckup(toSnapshot(EMPTY_READING, null, 0), false)).toBeNull();
  });
});
