import { expect, test } from 'vitest';
import {
  advanceTrack,
  allowanceReached,
  billingMonth,
  dataMonth,
  dataPlanFormSchema,
  EMPTY_READING,
  GIGABYTE,
  HOUR,
  NEW_LINE_TRACK,
  toInstant,
  UNKNOWN_LINE,
  UNKNOWN_MODEM,
} from '../src';

const ZONE = 'Europe/Rome';
const APRIL = billingMonth(1, Date.parse('2027-04-10T00:00Z'), ZONE);

/** Each reading is hours into April, the gigabytes downloaded, and the hours of uptime. */
function april(readings, counterBits = 64) {
  let track = NEW_LINE_TRACK;
  const days = [];
  for (const [hour, gigabytes, upHours = 9000 + hour] of readings) {
    const status = {
      source: 'remote',
      observedAt: toInstant(APRIL.start + hour * HOUR),
      absent: null,
    };
    const reading = {
      ...EMPTY_READING,
      modem: { ...UNKNOWN_MODEM, uptimeS: upHours * 3600 },
      line: { ...UNKNOWN_LINE, state: 'up', online: true },
      traffic: { rxBytes: gigabytes * GIGABYTE, txBytes: 0, counterBits },
      parts: { modem: status, line: status, traffic: status },
    };
    const step = advanceTrack(track, reading, { timeZone: ZONE, lineKbps: 30_000 });
    track = step.track;
    days.push(...step.dataDays);
  }
  return dataMonth([...days, track.data?.day ?? []].flat(), APRIL, track.data?.at);
}

test.each([
  [
    'readings days apart',
    [
      [0, 500],
      [5, 501],
      [240, 560],
    ],
    60,
    'exact',
  ],
  [
    'a repeated reading',
    [
      [0, 500],
      [5, 501],
      [5, 501],
    ],
    1,
    'exact',
  ],
  [
    'totals that outlive a restart',
    [
      [0, 500],
      [5, 502, 1],
    ],
    2,
    'at-least',
  ],
  [
    'totals that a restart clears',
    [
      [0, 500],
      [5, 2, 1],
    ],
    2,
    'at-least',
  ],
  [
    'a counter that reads 0 once',
    [
      [0, 500],
      [1, 0],
      [2, 502],
      [3, 503],
    ],
    1,
    'at-least',
  ],
  [
    'a first reading in mid-month',
    [
      [100, 500],
      [124, 504],
    ],
    4,
    'at-least',
  ],
  [
    'a gap across the start of the month',
    [
      [-24, 500],
      [24, 510],
    ],
    5,
    'about',
  ],
  [
    'half a month that ends in a gap',
    [
      [360, 500],
      [1080, 510],
    ],
    5,
    'at-least',
  ],
])('%s', (_, readings, gigabytes, certainty) => {
  const { used } = april(readings);
  expect(used.downBytes / GIGABYTE).toBeCloseTo(gigabytes);
  expect(used.certainty).toBe(certainty);
});

test('one reading counts nothing, and a counter that may have wrapped gives a floor', () => {
  expect(april([[0, 500]]).used).toBeNull();
  expect(
    april(
      [
        [0, 1],
        [9, 2],
      ],
      32,
    ).used.certainty,
  ).toBe('at-least');
});

test('the forecast waits for two days, and an allowance is reached at 80% and 100%', () => {
  expect(
    april([
      [0, 0],
      [24, 8],
    ]).forecastBytes,
  ).toBeNull();
  const month = april([
    [0, 0],
    [240, 80],
  ]);
  expect(month.forecastBytes).toBe(240 * GIGABYTE);
  const reached = (gigabytes) =>
    allowanceReached(month, { allowanceBytes: gigabytes && gigabytes * GIGABYTE });
  expect([null, 101, 100, 80].map(reached)).toEqual([0, 0, 80, 100]);
});

test.each([
  [31, '2027-03-01T12:00Z', '2027-02-27T23:00Z', '2027-03-30T22:00Z'],
  [15, '2027-01-14T22:59Z', '2026-12-14T23:00Z', '2027-01-14T23:00Z'],
  [15, '2027-01-14T23:00Z', '2027-01-14T23:00Z', '2027-02-14T23:00Z'],
])('billed from day %i, %s is in the month from %s to %s', (day, ...instants) => {
  const [at, start, end] = instants.map(Date.parse);
  expect(billingMonth(day, at, ZONE)).toEqual({ start, end });
});

test('an allowance is typed with either decimal mark, and never guessed', () => {
  const read = (allowanceBytes, startDay = '1') =>
    dataPlanFormSchema.safeParse({ allowanceBytes, startDay }).data?.allowanceBytes;
  expect(['1,5', ' 200 ', ''].map((text) => read(text))).toEqual([1.5e9, 2e11, null]);
  for (const text of ['1.000', '0', '-5', 'lots']) expect(read(text)).toBeUndefined();
  for (const day of ['', '0', '32', '1.5']) expect(read('5', day)).toBeUndefined();
});
