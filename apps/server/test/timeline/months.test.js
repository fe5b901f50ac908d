import {
  DAY,
  episodesOf,
  findDeclines,
  findHabits,
  HOUR,
  MINUTE,
  stretchOf,
  UNSTEADY_CODES,
} from '@modem/core';
import { adslHome, fttcHome, ftthHome, fwaHome } from '@modem/simulator';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { REPORT_EVERY_MS, replayLine } from '../../src/demo/line-past';
import { withSoundWifi } from '../history/support';

const START = Date.UTC(2026, 2, 10);
const MONTH = 30 * DAY;
const ZONE = 'Europe/Rome';
const HOMES = [ftthHome, fttcHome, adslHome, fwaHome];

const CULPRITS = {
  'line-cut': 'line',
  'line-training': 'line',
  'flapping-line': 'line',
  'noisy-line': 'line',
  'weak-line': 'line',
  'no-session': 'operator',
  'powered-off': 'modem',
  'saturating-device': 'device',
  'weak-device': 'wifi',
  'crowded-channel': 'wifi',
};

function live(preset, incidents, forMs = MONTH) {
  const spec = { ...withSoundWifi(preset), startedAt: START, incidents };
  const { technology, downKbps: planDownKbps, upKbps: planUpKbps } = spec;
  const line = { technology, planDownKbps, planUpKbps, timeZone: ZONE };
  const nowMs = START + forMs;
  const pace = { stepMs: () => REPORT_EVERY_MS, isJudged: () => true };
  const past = replayLine(spec, line, nowMs, pace);
  const episodes = episodesOf({ ...past, outages: [], readAt: nowMs, silent: false }, nowMs);
  const days = past.stats.filter(({ span }) => span === 'day');
  const patterns = [...findHabits(episodes, nowMs, ZONE), ...findDeclines(days, nowMs)];
  return { spells: past.spells, episodes, patterns };
}

/** A fault of two reports or more about every ten hours, at any second. */
function plant(seed) {
  const fault = fc.record({
    fault: fc.constantFrom(...Object.keys(CULPRITS)),
    afterS: fc.integer({ min: 0, max: 6 * 3600 }),
    forS: fc.oneof(fc.integer({ min: 600, max: 1200 }), fc.integer({ min: 600, max: 3 * 3600 })),
  });
  return fc.sample(fc.noBias(fault), { seed, numRuns: 70 }).map((one, index) => ({
    fault: one.fault,
    at: START + HOUR + index * 10 * HOUR + one.afterS * 1000,
    forMs: one.forS * 1000,
  }));
}

/** A flapping line's trouble is over with its last drop, and it drops every 7 minutes. */
const endOf = ({ fault, at, forMs }) =>
  at + (fault === 'flapping-line' ? forMs - (forMs % (7 * MINUTE)) : forMs);

function tells(episode, incident, spec) {
  const { start, end } = stretchOf(episode);
  const hog = spec.devices.find(({ role }) => role === 'heaviest').mac;
  // A line takes up to a minute to come back once its fault has gone.
  const isNear = (a, b) => Math.abs(a - b) <= REPORT_EVERY_MS + MINUTE;
  return (
    episode.culprit === CULPRITS[incident.fault] &&
    (incident.fault !== 'saturating-device' || episode.mac === hog) &&
    isNear(start, incident.at) &&
    isNear(end, endOf(incident))
  );
}

describe.each(HOMES.map((home, index) => [home().technology, home, index]))(
  'a month on %s',
  (_, home, seed) => {
    test('with planted faults has 95% of them on the timeline, rightly blamed and dated', () => {
      const incidents = plant(seed);
      const { episodes, patterns } = live(home(), incidents);
      const missed = incidents.filter((one) => !episodes.some((it) => tells(it, one, home())));
      expect(missed.length / incidents.length, JSON.stringify(missed)).toBeLessThanOrEqual(0.05);
      expect(episodes.length).toBeLessThanOrEqual(1.1 * incidents.length);
      expect(patterns).toEqual([]);
    });

    test('in good health has no episode, pattern or cause for an alert', () => {
      const { episodes, patterns, spells } = live(home(10 + seed), []);
      expect([...episodes, ...patterns]).toEqual([]);
      expect(spells.filter(({ code }) => UNSTEADY_CODES.includes(code))).toEqual([]);
    });
  },
);

test('a TV that fills the line on most evenings is a pattern, with its hour and its name', () => {
  const evenings = [0, 1, 3, 4, 5, 7, 8, 10, 11, 13].map((day) => ({
    fault: 'saturating-device',
    at: START + day * DAY + 20 * HOUR + day * MINUTE,
    forMs: 80 * MINUTE,
  }));
  expect(live(fttcHome(), evenings, 14 * DAY).patterns).toMatchObject([
    { kind: 'habit', what: 'full', fromHour: 21, days: 10, name: 'LG-webOS-TV' },
  ]);
});
