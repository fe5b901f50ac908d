import {
  advanceSignalSurvey,
  adviseOnSignal,
  concludeSpeed,
  createMeter,
  delayUnderLoad,
  expectedSpeed,
  judgeSignal,
  judgeSpeed,
  MAX_SIGNAL_SPOTS,
  NEW_SIGNAL_SURVEY,
  presentSignal,
  signalTrend,
  UNKNOWN_LINE,
} from '@modem/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

test('the meter keeps every byte that falls within its time, and no more', () => {
  const time = fc.double({ min: 0, max: 9999, noNaN: true }).map((ms) => Math.round(ms * 10) / 10);
  fc.assert(
    fc.property(fc.array(fc.tuple(time, time, fc.nat(1e8))), (spans) => {
      const meter = createMeter(10_000);
      for (const [a, b, bytes] of spans) meter.add(Math.min(a, b), Math.max(a, b), bytes);
      meter.add(10_000, 12_000, 1e9);
      const total = spans.reduce((sum, span) => sum + span[2], 0);
      expect(meter.mbps(0, 10_000) * 1_250_000).toBeCloseTo(total, 2);
    }),
  );
});

describe('a speed result', () => {
  const plan = (technology, down, up) => ({ technology, planDownKbps: down, planUpKbps: up });
  const line = (access, downKbps, upKbps) => ({ ...UNKNOWN_LINE, access, downKbps, upKbps });

  test.each([
    ['GPON', line('fibre', 2_488_320, 1_244_160), plan('FTTH', 1e6, 3e5), ['plan', 1000, 300]],
    ['DSL below its plan', line('dsl', 61_000, 18_000), plan('FTTC', 1e5, 2e4), ['sync', 61, 18]],
    ['DSL above its plan', line('dsl', 109_000, 21_000), plan('FTTC', 1e5, 2e4), ['plan', 100, 20]],
    ['a modem never read', null, plan('FWA', 2e5, null), ['plan', 200, null]],
  ])('is held against the right rate for %s', (_, reading, sold, [basis, downMbps, upMbps]) => {
    expect(expectedSpeed(reading, sold)).toEqual({ basis, downMbps, upMbps });
  });

  test('a nominal fibre rate is no reference', () => {
    expect(expectedSpeed(line('fibre', 2_488_320, 1_244_160), plan('FTTH', null, null))).toBeNull();
  });

  const blind = { estimate: null, modemMbps: null };
  const over = (limit, kbps) => ({ ...blind, estimate: { limit, kbps } });
  test.each([
    [93, 19, blind, 'as-expected', 'ok'],
    [93, 4, blind, 'slow-upload', 'fail'],
    [20, 19, over('wifi', 24_000), 'wifi', 'warn'],
    [20, 19, over('repeater', 24_000), 'repeater', 'warn'],
    [20, 19, over('line', 100_000), 'slow-somewhere', 'fail'],
    [20, 19, blind, 'slow-somewhere', 'fail'],
    [20, 19, { ...blind, modemMbps: 94 }, 'wifi', 'warn'],
    [20, 19, { ...over('wifi', 24_000), modemMbps: 21 }, 'slow-line', 'fail'],
    [50, null, null, 'slow-line', 'warn'],
  ])('%s down and %s up of 100/20 over %j is %s', (downMbps, upMbps, path, conclusion, status) => {
    const expected = { basis: 'plan', downMbps: 100, upMbps: 20 };
    const finding = judgeSpeed({ downMbps, upMbps }, expected, path);
    expect([concludeSpeed(finding.data), finding.status]).toEqual([conclusion, status]);
  });

  test.each([
    [20, over('wifi', 24_000), 'busy', 'warn'],
    [20, { ...blind, modemMbps: 94 }, 'busy', 'warn'],
    [20, null, 'busy', 'warn'],
    [93, blind, 'as-expected', 'ok'],
  ])('%s of 100 on a line that was full, over %j, is %s', (downMbps, path, conclusion, status) => {
    const expected = { basis: 'plan', downMbps: 100, upMbps: 20 };
    const finding = judgeSpeed({ downMbps, upMbps: 19, lineWasFull: true }, expected, path);
    expect([concludeSpeed(finding.data), finding.status]).toEqual([conclusion, status]);
  });

  test('delay under load averages both ways, and is unknown without either', () => {
    const pings = { pingMs: 20, downPingMs: 18, upPingMs: 160 };
    expect(delayUnderLoad(pings)).toEqual({ addedMs: 70, letter: 'C', grade: 'fair' });
    expect(delayUnderLoad({ ...pings, upPingMs: null })).toBeNull();
  });
});

describe('the signal test', () => {
  const level = (rsrp, sinr = null) => ({ rsrp, sinr, band: null });
  const heard = (rsrpDbm, sinrDb = null) => ({
    type: 'reading',
    atMs: 0,
    line: { ...UNKNOWN_LINE, rsrpDbm, sinrDb },
  });
  const spot = (name, ...reading) => [
    { type: 'measure', name },
    ...Array(3).fill(heard(...reading)),
  ];
  const survey = (...events) => events.flat().reduce(advanceSignalSurvey, NEW_SIGNAL_SURVEY);

  test.each([
    [-89, 12, 'good', 'ok'],
    [-89, null, 'good', 'ok'],
    [-90, 12, 'fair', 'warn'],
    [-105, 12, 'fair', 'warn'],
    [-106, 12, 'poor', 'fail'],
    [-80, -2, 'interference', 'fail'],
  ])('%s dBm with SINR %s is %s', (rsrp, sinr, advice, status) => {
    expect(adviseOnSignal(level(rsrp, sinr))).toBe(advice);
    expect(judgeSignal('indoor', level(rsrp, sinr), []).status).toBe(status);
  });

  test.each([
    [[-90], null],
    [[-90, -91, -90, -89], 'same'],
    [[-90, -91, -90, -86], 'better'],
    [[-90, -91, -90, -95], 'worse'],
  ])('the trend of %j is %s', (readings, trend) => {
    expect(signalTrend(readings.map((rsrp) => level(rsrp)))).toBe(trend);
  });

  test('advice ignores a wobble over a boundary, and follows a real move at once', () => {
    const present = (...readings) => presentSignal(readings.map((rsrp) => level(rsrp))).rsrp;
    expect([present(-89, -89, -90), present(-77, -77, -107)]).toEqual([-89, -107]);
  });

  test('one lucky reading is not the best so far', () => {
    const { best } = survey([-95, -95, -70, -95, -88, -88, -99, -99].map((dbm) => heard(dbm)));
    expect(best.rsrp).toBe(-88);
  });

  test('a clean signal beats a slightly stronger, noisy one', () => {
    const { spots } = survey(spot('Hall', -84, 2), spot('Attic', -87, 18));
    expect(spots.map(({ name }) => name)).toEqual(['Attic', 'Hall']);
  });

  test('a spot uses only readings after the tap and after the modem was last unplugged', () => {
    const unplugged = { type: 'reading', atMs: 0, line: null };
    const before = [
      heard(-70),
      { type: 'measure', name: 'Hall' },
      heard(-70),
      heard(-70),
      unplugged,
    ];
    expect(survey(before)).toMatchObject({ state: 'silent', levels: [], spots: [] });
    expect(survey(before, heard(-99), heard(-98), heard(-97)).spots).toMatchObject([{ rsrp: -98 }]);
  });

  test('an empty reading is no signal, not a level', () => {
    expect(survey(heard(null))).toMatchObject({ state: 'no-signal', best: null, levels: [] });
  });

  test('spots stay ranked, distinct and within their limit', () => {
    const visit = fc.tuple(
      fc.constantFrom(...'abcdefghijklmnopABC'),
      fc.integer({ min: -125, max: -60 }),
    );
    fc.assert(
      fc.property(fc.array(visit, { maxLength: 60, size: 'max' }), (visits) => {
        const { spots } = survey(...visits.map((one) => spot(...one)));
        expect(spots.length).toBeLessThanOrEqual(MAX_SIGNAL_SPOTS);
        expect(new Set(spots.map(({ name }) => name.toLowerCase())).size).toBe(spots.length);
        expect(spots).toEqual(spots.toSorted((a, b) => b.rsrp - a.rsrp));
      }),
    );
  });
});
