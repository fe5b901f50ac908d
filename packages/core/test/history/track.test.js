import {
  advanceTrack,
  DAY,
  HOUR,
  MINUTE,
  NEW_LINE_TRACK,
  SECOND,
  summariseLine,
  windowOf,
  trackSilence,
  UNKNOWN_TRAFFIC,
} from '@modem/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NOW, readingOf } from '../line/readings';

const summarise = (stored, range, nowMs) => summariseLine(stored, windowOf(range, nowMs), nowMs);

const LONG_AGO = -10_000;
const at = (minute) => NOW + minute * MINUTE;

/** A reading at a minute, of a modem whose parts started at the given minutes; null is unreported. */
function seen(minute, { boot = LONG_AGO, link = boot, session = link, traffic, ...line } = {}) {
  const age = (start) => (start === null ? null : (minute - start) * 60);
  const own = { access: 'dsl', state: 'up', online: true, snrDownDb: 10, ...line };
  return readingOf(
    {
      modem: { uptimeS: age(boot) },
      line: { linkUptimeS: age(link), sessionUptimeS: age(session), ...own },
      ...(traffic && { traffic: { ...UNKNOWN_TRAFFIC, ...traffic } }),
    },
    at(minute),
  );
}
const cut = (minute) => seen(minute, { state: 'down', online: false, link: null });

/** Events are readings, or the minutes at which the modem was found silent. */
function follow(events, start = {}, timeZone = 'UTC') {
  let track = { ...NEW_LINE_TRACK, ...start };
  const stats = [];
  const gaps = new Map();
  for (const event of events) {
    if (typeof event === 'number') {
      track = trackSilence(track, at(event));
      continue;
    }
    const step = advanceTrack(track, event, { timeZone, lineKbps: 100_000 });
    track = step.track;
    stats.push(...step.stats);
    for (const gap of step.interruptions) gaps.set(`${gap.start} ${gap.cause}`, gap);
  }
  return { track, stats, interruptions: [...gaps.values()] };
}

const minuteOf = (ms) => (ms === null ? 'open' : (ms - NOW) / MINUTE);
const told = (events, start) =>
  follow(events, start).interruptions.map(
    ({ cause, start, end, atLeast }) =>
      `${cause} ${minuteOf(start)}-${minuteOf(end)}${atLeast ? ' or more' : ''}`,
  );

describe('between two readings', () => {
  const blind = { link: null, session: null };
  // prettier-ignore
  test.each([
    ['nothing happened', [seen(0), seen(5)], []],
    ['the link came back', [seen(0), seen(5, { link: 3 })], ['link 0-3']],
    ['only the session came back', [seen(0), seen(5, { session: 3 })], ['session 0-3']],
    ['the modem does not say which', [seen(0, { link: null, session: -9 }), seen(5, { link: null, session: 3 })], ['connection 0-3']],
    ['only the resync count moved', [seen(0, { ...blind, resyncs: 1 }), seen(5, { ...blind, resyncs: 2 })], ['link 0-5']],
    ['the modem rebooted', [seen(0), seen(5, { boot: 2, link: 3 })], ['reboot 0-3']],
    ['an uptime grew, but by less than the gap', [seen(0, { link: -1 }), seen(5, { link: 1 })], ['link 0-1']],
    ['an uptime is frozen', [seen(0, { session: -1 }), seen(5, { session: 4 })], []],
    ['an old session proves a long gap', [seen(0), 20, 300, seen(600)], []],
    ['nothing proves a long gap', [seen(0, blind), seen(600, blind)], ['unobserved 0-600']],
    ['the modem was silent until its line returned', [seen(0), 13, 58, seen(62, { link: 60 })], ['link 0-60']],
    ['it reported in its first second back', [seen(0), 13, seen(17, { session: 17 }), seen(22, { session: 17 })], ['session 0-17']],
    ['a silent modem always gives 0', [seen(0, { session: 0 }), 13, seen(17, { session: 17 })], ['unobserved 0-17']],
    ['nobody was watching', [seen(0), seen(600, { link: 500 })], ['unobserved 0-500', 'link 500-500 or more']],
    ['the watcher stopped during the silence', [seen(0), 13, 30, seen(600, { link: 500 })], ['link 0-30 or more', 'unobserved 30-500']],
    ['the silence outlasted the drop', [seen(0), 13, 590, seen(600, { link: 200 })], ['unobserved 0-200', 'link 200-200 or more']],
    ['a phone saw it down, then up', [seen(0), cut(1), cut(6), seen(11, { link: 9 })], ['link 0-9']],
    ['a phone saw it down and left', [seen(0), cut(1), seen(600, { link: 500 })], ['link 0-1 or more', 'unobserved 1-500']],
    ['it is still down', [seen(0), cut(5)], ['link 0-open']],
    ['readings repeat or come late', [seen(5), seen(5), seen(0, { link: -1 })], []],
  ])('%s', (_, events, expected) => expect(told(events)).toEqual(expected));

  test('a reboot is a restart only if it follows the request', () => {
    const events = [seen(0), seen(5, { boot: 2 })];
    expect(told(events, { restartAskedAt: at(1.5) })).toEqual(['restart 0-2']);
    expect(told(events, { restartAskedAt: at(-60) })).toEqual(['reboot 0-2']);
  });

  const blindToBoots = { boot: null, link: null };
  // prettier-ignore
  test.each([
    ['on a modem with no uptime of its own', 1, [seen(0, { ...blindToBoots, session: -9 }), seen(5, { ...blindToBoots, session: 3 })], ['restart 0-3']],
    ['that changed nothing', 1, [seen(0, blindToBoots), seen(5, blindToBoots)], []],
    ['in the middle of a fault', 50, [seen(0), 13, 55, seen(60, { boot: 51, link: 57 })], ['connection 0-57']],
    ['after which the line stayed away', 1, [seen(0), 13, 115, seen(120, { boot: 2, link: 118 })], ['connection 0-118']],
    ['after which a phone saw the line stay down', 1, [seen(0), cut(3), cut(12), cut(20)], ['restart 0-12', 'link 12-open']],
  ])('a restart %s', (_, asked, events, expected) => {
    expect(told(events, { restartAskedAt: at(asked) })).toEqual(expected);
  });
});

test('errors are a rate of differences, and begin again when the total does', () => {
  const rate = (...totals) =>
    follow(totals.map((crcErrors, n) => seen(5 * n, { crcErrors }))).track.crcPer15Min;
  expect(rate(1e6)).toBeNull();
  expect(rate(1e6, 1e6 + 10)).toBe(30);
  expect(rate(0, 9000, 9001, 9002, 9003)).toBe(3);
  expect(rate(500, 600, 2)).toBeNull();
});

test("the line's mean traffic survives a counter's wrap", () => {
  const counter = (minute, rxBytes) => seen(minute, { traffic: { rxBytes, counterBits: 32 } });
  const { load } = follow([counter(0, 2 ** 32 - 100_000), counter(5, 200_000)]).track;
  expect(load).toMatchObject({ spellS: 300, downBytesPerS: 1000, upBytesPerS: null });
});

describe('the summary', () => {
  test('counts neither unobserved time nor restarts against the line', () => {
    const events = [seen(0), seen(5, { boot: 2 }), 20, 60, seen(65, { boot: 2, link: 63 }), 80];
    const history = summarise(follow(events, { restartAskedAt: at(1) }), '24h', at(100));
    expect(history.spans.slice(1).map(({ state, to }) => `${state} to ${minuteOf(to)}`)).toEqual([
      'restart to 2',
      'up to 5',
      'down to 63',
      'up to 65',
      'unobserved to 100',
    ]);
    expect(history).toMatchObject({ availabilityPercent: 7.93, downS: 58 * 60 });
    expect(history.series.marginDown.map(({ mean }) => mean)).toEqual([10, 10, null, 10]);
  });

  test("has days of the line's own time zone, the running one included", () => {
    const margins = [8, 12, 20];
    const events = [0, 600, 690].map((minute, n) => seen(minute, { snrDownDb: margins[n] }));
    const { series } = summarise(follow(events, {}, 'Europe/Rome'), '30d', at(700));
    expect(series.marginDown).toEqual([
      { at: Date.UTC(2026, 2, 9, 23), mean: 10, lowest: 8 },
      { at: Date.UTC(2026, 2, 10, 23), mean: 20, lowest: 20 },
    ]);
  });

  test('of a line never seen has no availability', () => {
    expect(summarise(follow([]), '7d', NOW)).toMatchObject({
      availabilityPercent: null,
      observedPercent: 0,
    });
  });

  test('always tiles its range, and finds a drop in every gap that had one', () => {
    const steps = fc.array(
      fc.record({
        gap: fc.integer({ min: 2, max: 90 }),
        dropped: fc.boolean(),
        silent: fc.boolean(),
      }),
      { maxLength: 12 },
    );
    fc.assert(
      fc.property(steps, (list) => {
        let [minute, link] = [0, LONG_AGO];
        const events = list.flatMap(({ gap, dropped, silent }, n) => {
          minute += gap;
          if (dropped) link = minute - 1 - ((n + 1) * SECOND) / MINUTE;
          return [...(silent ? [minute - 2] : []), seen(minute, { link })];
        });
        const history = summarise(follow([seen(0), ...events]), '24h', at(minute) + HOUR);
        expect(history.drops).toHaveLength(list.filter(({ dropped }) => dropped).length);
        expect(history.spans.reduce((sum, { from, to }) => sum + to - from, 0)).toBe(DAY);
      }),
    );
  });
});
