import { DAY, HOUR, isOptimiserHour, localHour, nextCheckupMs, nextOptimiserMs } from '@modem/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function reminders(frequency, set, count, timeZone = 'Europe/Rome') {
  const times = [Date.parse(set)];
  while (times.length <= count) {
    times.push(nextCheckupMs(frequency, times[0], times.at(-1), timeZone));
  }
  return times.slice(1).map((ms) => new Date(ms).toISOString().slice(0, 13));
}

test('monthly from the 31st takes the last day of shorter months, and returns to the 31st', () => {
  expect(reminders('monthly', '2027-12-31T09:00Z', 5)).toEqual([
    '2028-01-31T17',
    '2028-02-29T17',
    '2028-03-31T16',
    '2028-04-30T16',
    '2028-05-31T16',
  ]);
  expect(reminders('monthly', '2027-01-31T09:00Z', 1)).toEqual(['2027-02-28T17']);
});

test('weekly stays at 18:00 when the clocks go forward and back', () => {
  expect(reminders('weekly', '2027-03-14T09:00Z', 2)).toEqual(['2027-03-21T17', '2027-03-28T16']);
  expect(reminders('weekly', '2027-10-17T09:00Z', 2)).toEqual(['2027-10-24T16', '2027-10-31T17']);
});

test("the day is the line's own", () => {
  expect(reminders('monthly', '2027-01-31T23:30Z', 1)).toEqual(['2027-03-01T17']);
  expect(reminders('monthly', '2027-02-01T02:00Z', 1, 'America/New_York')).toEqual([
    '2027-02-28T23',
  ]);
});

const zone = fc.constantFrom('Europe/Rome', 'America/Santiago', 'Australia/Lord_Howe', 'UTC');
const moment = fc.oneof(
  fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) }),
  // Around the days on which those zones change their clocks.
  fc
    .tuple(
      fc.constantFrom('2027-03-28', '2027-10-31', '2027-04-04', '2027-09-05', '2027-10-03'),
      fc.integer({ min: -DAY, max: DAY }),
    )
    .map(([day, offset]) => Date.parse(day) + offset),
);

test('reminders that were missed are skipped, and the next is always at 18:00', () => {
  const late = fc.integer({ min: 0, max: 400 * DAY });
  const periods = fc.constantFrom(['weekly', 8], ['monthly', 32]);
  fc.assert(
    fc.property(periods, moment, late, zone, ([frequency, days], set, lateMs, timeZone) => {
      const waitMs = nextCheckupMs(frequency, set, set + lateMs, timeZone) - set - lateMs;
      expect(waitMs).toBeGreaterThan(0);
      expect(waitMs).toBeLessThan(days * DAY);
      expect(localHour(set + lateMs + waitMs, timeZone)).toBe(18);
    }),
  );
});

test("the optimiser's turn comes once each night, in the line's zone", () => {
  fc.assert(
    fc.property(fc.string(), moment, zone, (lineId, now, timeZone) => {
      const first = nextOptimiserMs(lineId, now, timeZone);
      const second = nextOptimiserMs(lineId, first, timeZone);
      expect(first).toBeGreaterThan(now);
      expect(isOptimiserHour(first, timeZone)).toBe(true);
      expect(Math.abs(second - first - DAY)).toBeLessThanOrEqual(HOUR);
    }),
    { numRuns: 500 },
  );
});
