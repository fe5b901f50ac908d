import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  accessStatus,
  blockLimits,
  DAY,
  excuseEnd,
  findLookalike,
  HOUR,
  jointTraffic,
  MINUTE,
  pauseEnd,
  personDraftSchema,
  personHold,
  toInstant,
  whoIsHeld,
  withDeviceRules,
  withPerson,
} from '@modem/core';

const ROME = 'Europe/Rome';
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const at = (text) => ({ now: Date.parse(text), timeZone: ROME });
const person = (fields) => ({
  id: 'ann',
  name: 'Ann',
  macs: ['a'],
  schedules: [{ days: EVERY_DAY, from: '22:00', to: '07:00' }],
  pausedUntil: null,
  excusedUntil: null,
  ...fields,
});
const alone = (mac) => [mac];

describe('a schedule', () => {
  it('holds just when the clocks of the zone say so', () => {
    const time = fc
      .integer({ min: 16, max: 95 })
      .map((n) => toInstant(n * 15 * MINUTE).slice(11, 16));
    const schedule = fc.record({
      days: fc.subarray(EVERY_DAY, { minLength: 1 }),
      from: time,
      to: time,
    });
    const zone = fc.constantFrom(ROME, 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe');
    const moment = fc.integer({ min: Date.UTC(2026, 2, 1), max: Date.UTC(2026, 10, 8) });
    fc.assert(
      fc.property(schedule, zone, moment, ({ days, from, to }, timeZone, now) => {
        fc.pre(from !== to);
        const [date, clock] = new Date(now).toLocaleString('sv', { timeZone }).split(' ');
        const on = (daysAgo) =>
          days.includes(new Date(Date.parse(date) - daysAgo * DAY).getUTCDay() || 7);
        const expected =
          from < to
            ? on(0) && clock >= from && clock < to
            : (on(0) && clock >= from) || (on(1) && clock < to);
        const hold = personHold(person({ schedules: [{ days, from, to }] }), { now, timeZone });
        expect(hold !== null).toBe(expected);
      }),
      { numRuns: 500 },
    );
  });

  it.each([
    ['2026-03-28T21:00Z', '07:00', '2026-03-29T05:00:00.000Z'],
    ['2026-10-24T20:00Z', '07:00', '2026-10-25T06:00:00.000Z'],
    ['2026-03-28T21:00Z', '02:30', '2026-03-29T01:00:00.000Z'],
    ['2026-10-24T20:00Z', '02:30', '2026-10-25T00:30:00.000Z'],
  ])('from %s ends when the changed clocks first reach %s', (now, to, until) => {
    const schedules = [{ days: [6], from: '22:00', to }];
    expect(personHold(person({ schedules }), at(now)).until).toBe(until);
    expect(pauseEnd({ until: to }, at(now))).toBe(until);
  });

  it('is put off by half an hour at each asking, and skipped for one night only', () => {
    const excuse = (who, kind, time) => ({ ...who, excusedUntil: excuseEnd(who, kind, at(time)) });
    const later = excuse(person(), 'more-time', '2026-01-14T20:50Z');
    expect(later.excusedUntil).toBe('2026-01-14T21:30:00.000Z');
    expect(excuse(later, 'more-time', '2026-01-14T21:20Z').excusedUntil).toMatch('T22:00');
    expect(excuse(later, 'more-time', '2026-01-14T23:05Z').excusedUntil).toMatch('T23:35');
    const skipped = excuse(excuse(later, 'skip', '2026-01-14T21:10Z'), 'skip', '2026-01-14T21:11Z');
    expect(personHold(skipped, at('2026-01-15T05:00Z'))).toBeNull();
    expect(personHold(skipped, at('2026-01-15T21:00Z'))).not.toBeNull();
  });

  it.each([{ days: [] }, { days: [0] }, { from: '24:00' }, { to: '7:00' }, { to: '22:00' }])(
    'is refused with %j',
    (fault) => {
      const schedules = [{ ...person().schedules[0], ...fault }];
      expect(personDraftSchema.safeParse({ name: 'Ann', macs: [], schedules }).success).toBe(false);
    },
  );
});

describe('who is held', () => {
  const evening = at('2026-01-14T20:30Z');
  const merged = (mac) => (['a', 'b'].includes(mac) ? ['a', 'b'] : [mac]);

  it('covers every address, and runs a pause on into the bedtime that it meets', () => {
    const people = [person({ pausedUntil: toInstant(evening.now + HOUR) })];
    const { holds, changesAt } = whoIsHeld({ people, devices: {} }, merged, evening);
    const hold = { reason: 'pause', personId: 'ann', until: '2026-01-15T06:00:00.000Z' };
    expect(Object.fromEntries(holds)).toEqual({ a: hold, b: hold });
    expect(changesAt).toBe(evening.now + 30 * MINUTE);
  });

  it('keeps a block through a bedtime and its end, and against an older report', () => {
    const blocked = withDeviceRules({}, ['a'], { blocked: true, setAt: '2026-01-14T10:00:00Z' });
    const devices = withDeviceRules(blocked, ['a'], {
      blocked: false,
      setAt: '2026-01-14T09:00:00Z',
    });
    for (const time of ['2026-01-14T23:00Z', '2026-01-15T09:00Z']) {
      const { holds } = whoIsHeld({ people: [person()], devices }, alone, at(time));
      expect(holds.get('a')).toEqual({ reason: 'block', personId: null, until: null });
    }
  });

  it('gives a device one owner', () => {
    const people = withPerson(
      [person()],
      'bob',
      { name: 'Bob', macs: ['b'], schedules: [] },
      merged,
    );
    expect(people.map(({ macs }) => macs)).toEqual([[], ['b']]);
  });
});

describe('what the app may say', () => {
  const hold = { reason: 'schedule' };
  const status = (...addresses) =>
    accessStatus({ addresses: addresses.map((one) => ({ mac: 'a', problem: null, ...one })) }, [
      'a',
    ]);

  it('calls a device paused only once the modem shows all its addresses blocked', () => {
    expect(status({ hold, blocked: true }).state).toBe('held');
    expect(status({ hold, blocked: true }, { hold, blocked: null }).state).toBe('applying');
    expect(
      status({ hold, blocked: true }, { hold, blocked: false, problem: 'list-full' }),
    ).toMatchObject({
      state: 'not-applied',
      partly: true,
    });
    expect(status({ hold: null, blocked: true, problem: 'unreachable' }).state).toBe('not-lifted');
    expect(status({ hold: null, blocked: false })).toBeNull();
  });

  const entry = (mac, fields, record) => ({ mac, macs: [mac], type: 'phone', ...fields, record });

  it('knows beforehand of a cable and a full list', () => {
    const entries = [entry('a', { reading: { link: 'cable' } }), entry('b'), entry('c')];
    const household = { wifiOnly: true, capacity: 2, addresses: [{ mac: 'z', blocked: true }] };
    expect(blockLimits(household, entries)).toEqual({ cabled: [entries[0]], room: 1 });
  });

  it("hedges a person's use when one of their devices is not counted", () => {
    const counted = entry('a', {}, { today: { rxBytes: 5, txBytes: 1, atLeast: false } });
    expect(jointTraffic([counted, counted], 'today')).toEqual({ amount: 12, atLeast: false });
    expect(jointTraffic([counted, entry('b')], 'today')).toEqual({ amount: 6, atLeast: true });
    expect(jointTraffic([entry('b')], 'today')).toBeNull();
  });

  it('takes a new private address for the scheduled device that went before it came', () => {
    const old = entry('02:01', {}, { hostName: 'Pixel', lastSeenAt: '2026-01-14T20:00' });
    const newcomer = (mac, name) =>
      entry(mac, { name }, { hostName: name, firstSeenAt: '2026-01-14T21:00' });
    const find = (fresh, gone = old) => findLookalike(fresh, [gone], [person({ macs: [old.mac] })]);
    expect(find(newcomer('06:02', 'Pixel')).entry).toBe(old);
    expect(find(newcomer('06:02', null)).entry).toBe(old);
    expect(find(newcomer('06:02', 'iPad'))).toBeNull();
    expect(find(newcomer('00:02', 'Pixel'))).toBeNull();
    expect(find(newcomer('06:02', 'Pixel'), { ...old, online: true })).toBeNull();
  });
});
