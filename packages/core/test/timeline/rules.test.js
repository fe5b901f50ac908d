import {
  advanceSpells,
  DAY,
  DEFAULT_ALERT_SETTINGS,
  episodesOf,
  findDeclines,
  findDownModems,
  findHabits,
  happeningAt,
  HOUR,
  isQuietTime,
  MINUTE,
  suspectOutages,
  toInstant,
} from '@modem/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const NOW = Date.UTC(2026, 2, 20, 12);
const at = (minutes) => NOW + minutes * MINUTE;

/** Even draws from 0 to 1, the same for the same seed. */
const draws = (seed, count) =>
  fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: count }).map((n) => n / 10_000);

describe('spells', () => {
  const weak = { code: 'weak-cell', severity: 'fault', evidence: [], subject: null };

  /** Each character is a report: `x` with the finding, `.` without, and a space for none. */
  function timelineOf(reports) {
    const spells = new Map();
    let previousAt = null;
    [...reports].forEach((report, index) => {
      if (report === ' ') return;
      const judged = { at: at(5 * index), previousAt, findings: report === 'x' ? [weak] : [] };
      for (const spell of advanceSpells([...spells.values()], judged)) {
        spells.set(spell.start, spell);
      }
      previousAt = judged.at;
    });
    const past = { interruptions: [], outages: [], silent: false, readAt: previousAt };
    const minutes = (time) => time && (Date.parse(time) - NOW) / MINUTE;
    return episodesOf({ ...past, spells: [...spells.values()] }, at(5 * reports.length))
      .map(({ from, to }) => `${minutes(from)}-${minutes(to) ?? ''}`)
      .reverse();
  }

  test.each([
    ['one reading is noise', '..x.....', []],
    ['two are an episode', '..xx..', ['10-20']],
    ['one that goes on has no end', '..xx', ['10-']],
    ['a finding that comes and goes is one episode', 'x.x..x.xx.', ['0-45']],
    ['one that returns much later is another', 'xx......xx.', ['0-10', '40-50']],
    ['a short gap in the readings does not split it', 'xx     xx.', ['0-45']],
    ['it is not said to last past the last reading', 'xxx       ', ['0-10']],
    ['nor through a gap after which it is gone', 'xxx       .', ['0-10']],
  ])('%s', (_, reports, expected) => expect(timelineOf(reports)).toEqual(expected));

  test('whatever the readings, episodes are in order and well apart', () => {
    const reports = fc.string({ unit: fc.constantFrom('x', '.', ' '), maxLength: 80 });
    fc.assert(
      fc.property(reports, (text) => {
        const times = timelineOf(text).map((span) => span.split('-'));
        times.forEach(([from, to], index) => {
          expect(Number(to || Infinity)).toBeGreaterThan(Number(from));
          if (index) expect(from - times[index - 1][1]).toBeGreaterThanOrEqual(15);
        });
      }),
    );
  });
});

describe('drops', () => {
  const drop = (cause, from, to) => ({ cause, start: at(from), end: at(to), atLeast: false });
  const told = (past) =>
    episodesOf(
      { interruptions: [], spells: [], outages: [], readAt: at(200), silent: false, ...past },
      at(200),
    ).map(({ code, culprit, drops }) => [code, culprit, drops]);

  test("a run of them is one episode, and the customer's restart is none", () => {
    const interruptions = [drop('link', 0, 2), drop('link', 7, 9), drop('restart', 60, 63)];
    expect(told({ interruptions })).toEqual([['line-drops', 'line', 2]]);
  });

  test("one during the area's outage is the operator's", () => {
    const outages = [{ code: 'area-outage', start: at(5), end: at(50) }];
    expect(told({ interruptions: [drop('link', 0, 40)], outages })).toEqual([
      ['area-outage', 'operator', 1],
    ]);
  });
});

test('"nothing wrong", "stayed connected" and "not observed" are three answers', () => {
  const moment = {
    episodes: [],
    spans: [
      { from: at(0), to: at(60), state: 'up' },
      { from: at(60), to: at(120), state: 'unobserved' },
    ],
    readings: [{ from: at(0), to: at(20) }],
  };
  const states = [10, 40, 90].map((minute) => happeningAt(moment, at(minute)).state);
  expect(states).toEqual(['fine', 'held', 'unobserved']);
});

describe('patterns', () => {
  const daysOf = (margins) =>
    margins.map((margin, index) => ({
      span: 'day',
      start: NOW - (margins.length - index) * DAY,
      totals: { marginDown: [1, margin, margin] },
    }));

  test('a margin that slides is a decline, and one that dipped or wobbles is not', () => {
    const slide = draws(1, 14).map((noise, day) => 15 - day * 0.6 + noise / 2);
    expect(findDeclines(daysOf(slide), NOW)).toMatchObject([{ metric: 'marginDown' }]);
    const dip = slide.map((_, day) => (day === 11 || day === 12 ? 4 : 12));
    expect(findDeclines(daysOf(dip), NOW)).toEqual([]);
    for (let seed = 0; seed < 500; seed++) {
      const wobble = draws(seed, 14).map((noise) => 10 + (1 + (seed % 8)) * noise);
      expect(findDeclines(daysOf(wobble), NOW), `seed ${seed}`).toEqual([]);
    }
  });

  test('trouble at random times is no habit, however frequent', () => {
    for (let seed = 0; seed < 120; seed++) {
      const episodes = draws(seed, 5 + 2 * seed).map((share) => {
        const from = NOW - share * 14 * DAY;
        return { code: 'line-full', from: toInstant(from), to: toInstant(from + HOUR / 2) };
      });
      expect(findHabits(episodes, NOW, 'Europe/Rome'), `seed ${seed}`).toEqual([]);
    }
  });
});

describe('silent modems', () => {
  const sizes = new Map(Object.entries({ north: 200, south: 200 }));
  const fleetAt = (minute, quiet) => ({
    hearing: { since: at(-600), until: at(minute) },
    sizes,
    quiet: quiet.map((one) => ({ checkedAt: at(minute), ...one })),
  });
  /** Last reports spread over the `minutes` up to now. */
  const fall = (area, count, minutes = 5, seed = 1) =>
    draws(seed, count).map((share) => ({ area, lastReportAt: at(-share * minutes) }));

  test('30 of 200 together are suspected within two reports', () => {
    expect(suspectOutages(fleetAt(10, fall('north', 30)))).toMatchObject([
      { area: 'north', silent: 30, modems: 200 },
    ]);
  });

  test('as many power cuts, scattered over an hour, are not', () => {
    for (let seed = 0; seed < 200; seed++) {
      expect(suspectOutages(fleetAt(10, fall('north', 30, 60, seed)))).toEqual([]);
    }
  });

  test.each([
    ['has stopped hearing', 200, { since: at(-600), until: at(0) }],
    ['hears again, and has yet to hear from these', 150, { since: at(28), until: at(30) }],
    ['loses a share of every area', 60, { since: at(-600), until: at(30) }],
  ])('an ACS that %s makes no outage and no modem down', (_, count, hearing) => {
    const quiet = [...fall('north', count), ...fall('south', count)];
    const fleet = { ...fleetAt(30, quiet), hearing };
    expect(suspectOutages(fleet)).toEqual([]);
    expect(findDownModems(fleet, () => false)).toEqual([]);
  });

  test('one is down after two missed reports, and only as far as it was checked', () => {
    const [one] = fall('north', 1, 0);
    const isDown = (fleet) => findDownModems(fleet, () => false).length === 1;
    expect(isDown(fleetAt(10, [one]))).toBe(false);
    expect(isDown(fleetAt(13, [one]))).toBe(true);
    expect(isDown(fleetAt(30, [{ ...one, checkedAt: at(8) }]))).toBe(false);
  });
});

test("quiet hours run over midnight on the line's clock", () => {
  const isQuiet = (hour) =>
    isQuietTime(DEFAULT_ALERT_SETTINGS, Date.UTC(2026, 0, 9, hour - 1), 'Europe/Rome');
  expect([22, 23, 3, 6, 7].map(isQuiet)).toEqual([false, true, true, true, false]);
});
