import { formats, UNKNOWN } from '@/utils/format';

const { en, it } = formats;

test.each([
  [en.rate(0), '0 kbit/s'],
  [en.rate(999.6), '1 Mbit/s'],
  [en.rate(94_340), '94.3 Mbit/s'],
  [it.rate(94_340), '94,3 Mbit/s'],
  [en.rate(2_488_000), '2.49 Gbit/s'],
  [en.bytes(512), '512 B'],
  [en.bytes(1_250_000_000), '1.25 GB'],
  [en.unit(-61.54, 'dBm'), '−61.5 dBm'],
  [en.unit(-0.01, 'dB'), '0 dB'],
  [it.percent(99.95, 2), '99,95%'],
  [en.duration(0), '0 s'],
  [en.duration(59.6), '1 min'],
  [en.duration(3601), '1 h'],
  [it.duration(3 * 86_400 + 4 * 3600 + 5), '3 g 4 h'],
  [en.dateTime(new Date(2020, 0, 6, 9, 5).getTime()), '6 Jan 2020, 09:05'],
  [it.date(new Date(2020, 0, 6).toISOString()), '6 gen 2020'],
])('writes %s', (written, expected) => expect(written).toBe(expected));

test('says how long ago, and forgives a clock that is slightly ahead', () => {
  expect(en.ago(Date.now() - 3 * 3_600_000)).toBe('3 hours ago');
  expect(it.ago(Date.now() - 3 * 3_600_000)).toBe('3 ore fa');
  expect(en.ago(Date.now() + 5000)).toBe('just now');
});

test.each(Object.keys(en))('%s shows a missing value as unknown, never as 0', (name) => {
  expect([en[name](null), en[name](undefined)]).toEqual([UNKNOWN, UNKNOWN]);
});
