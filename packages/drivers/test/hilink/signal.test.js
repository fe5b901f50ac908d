import { gradeRsrp } from '@modem/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBands, parseSignal } from '../../src/shared/signal';
import cases from './fixtures/signal.json';
import { readPart, response } from './support';

const lineWith = (signal) =>
  readPart('line', {
    'monitoring/status': response({ ConnectionStatus: 901 }),
    'device/signal': response(signal),
  });

test.each(cases.values.filter(({ field }) => field !== 'rssi'))(
  '$field $raw is $value',
  ({ field, raw, value, bound }) => {
    expect(parseSignal(field.replace(/^nr/, ''), raw)).toEqual({ value, bound });
  },
);

test.each(cases.grades)('RSRP $rsrp from a modem grades as $grade', async ({ rsrp, grade }) => {
  expect(gradeRsrp((await lineWith({ rsrp })).rsrpDbm)).toBe(grade ?? 'unknown');
});

test.each(cases.bands)('band $raw', ({ raw, bands }) => {
  expect(parseBands(raw)).toEqual(bands);
});

test('any text gives a figure on the scale, or none', () => {
  const pieces = fc.constantFrom('-', '9', '5', '1', '.', 'dBm', '>', '=', '&lt;', ' ', 'e');
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: pieces })), (text) => {
      const { value, bound } = parseSignal('rsrp', text);
      if (value === null) expect(bound).toBeNull();
      else expect(value >= -156 && value <= -31).toBe(true);
    }),
  );
});

test('a figure that was escaped twice is marked as a limit', async () => {
  const { sinrDb, lte } = await lineWith({ rsrp: '-110dBm', sinr: '&lt;-20dB' });
  expect([sinrDb, lte.bounds]).toEqual([-20, { sinrDb: 'lower-end' }]);
});

test('online with every figure empty is no reading', async () => {
  expect(await lineWith({ rsrp: '', rsrq: '', sinr: '', band: '' })).toMatchObject({
    online: true,
    ...{ rsrpDbm: null, rsrqDb: null, sinrDb: null, band: null, lte: null, nr: null },
  });
});

test('5G with a 4G anchor shows as 5G, with both readings', async () => {
  const bandInfo = '20MHz@1700(B3) + 100MHz@647424(N78)';
  const signal = { rsrp: '-98dBm', sinr: '9dB', nrrsrp: '-84dBm', band: '3', bandInfo };
  expect(await lineWith(signal)).toMatchObject({
    rsrpDbm: -84,
    sinrDb: null,
    band: 'B3+N78',
    lte: { rsrpDbm: -98, sinrDb: 9, bands: ['B3'] },
    nr: { rsrpDbm: -84, bands: ['N78'] },
  });
});

test('pure 5G needs no 4G figure', async () => {
  expect(await lineWith({ nrrsrp: '-91dBm' })).toMatchObject({ rsrpDbm: -91, lte: null });
});
