import * as core from '@modem/core';
import { describe, expect, test } from 'vitest';
import rsrpGrades from './fixtures/rsrp-grades.json';

const BOUNDARIES = {
  gradeDslMargin: { good: [10, 30], fair: [9.9, 6], poor: [5.9, -1] },
  gradeAdslAttenuation: { good: [40], fair: [40.1, 50], poor: [50.1] },
  gradeCrcRate: { good: [0, 15], fair: [16, 150], poor: [151] },
  gradeRxPower: { good: [-25, -10], fair: [-27, -25.1, -9.9, -8], poor: [-27.1, -7.9] },
  gradeRsrq: { good: [-10], fair: [-10.5, -15], poor: [-15.5] },
  gradeSinr: { good: [10], fair: [9.9, 0], poor: [-0.1] },
  gradeWifiRssi: { good: [-60], fair: [-61, -74], poor: [-75] },
  gradeWifiRetries: { good: [0, 10], fair: [11, 20], poor: [21] },
  gradeWifiRateShare: { good: [50], fair: [49, 20], poor: [19] },
};

describe.each(Object.entries(BOUNDARIES))('%s', (name, byGrade) => {
  test.each(Object.entries(byGrade))('is %s at %j', (grade, values) => {
    expect(values.map(core[name])).toEqual(values.map(() => grade));
  });

  test('is unknown with no reading', () => {
    expect([null, NaN].map(core[name])).toEqual(['unknown', 'unknown']);
  });
});

test.each(rsrpGrades)('RSRP "$rsrp" is $grade', ({ rsrp, grade }) => {
  const [number] = rsrp.match(/-[\d.]+/) ?? [];
  expect(core.gradeRsrp(number ? Number(number) : null)).toBe(grade ?? 'unknown');
});

test('bufferbloat is graded by the delay that load adds', () => {
  const delays = [-2, 4.9, 5, 29, 30, 60, 199, 200, 400, null];
  const grades = ['A+', 'A+', 'A', 'A', 'B', 'C', 'C', 'D', 'F', null];
  expect(delays.map(core.gradeBufferbloat)).toEqual(grades);
});

test('the worst grade ignores what is unknown', () => {
  expect(core.worstGrade('good', 'unknown', 'fair')).toBe('fair');
  expect(core.worstGrade('unknown')).toBe('unknown');
});
