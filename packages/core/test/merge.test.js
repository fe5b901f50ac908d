import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  EMPTY_READING,
  mergeReadings,
  MINUTE,
  normaliseMac,
  toInstant,
  UNKNOWN_DEVICE,
  UNKNOWN_LINE,
  updateReading,
} from '../src';

const NOW = Date.UTC(2027, 0, 6);
const MAC = 'aa:bb:cc:00:00:01';

function reading(source, minutesAgo, values, absent = 'unsupported') {
  const status = (value) => ({
    source,
    observedAt: value ? toInstant(NOW - minutesAgo * MINUTE) : null,
    absent: value ? null : absent,
  });
  const parts = Object.entries(values).map(([part, value]) => [part, status(value)]);
  return { ...EMPTY_READING, ...values, parts: Object.fromEntries(parts) };
}
const line = (values) => ({ line: { ...UNKNOWN_LINE, state: 'up', online: true, ...values } });
const tv = (values) => ({ devices: [{ ...UNKNOWN_DEVICE, mac: MAC, active: true, ...values }] });

describe('mergeReadings', () => {
  test('fills what the LAN lacks from a recent remote reading', () => {
    const local = reading('local', 0, tv({ band: '5', signalPercent: 40 }));
    const remote = reading('remote', 4, tv({ band: '5', rssiDbm: -71, rxBytes: 900 }));
    const merged = mergeReadings(local, remote);
    expect(merged.devices[0]).toMatchObject({ signalPercent: 40, rssiDbm: -71, rxBytes: 900 });
    expect(merged.parts.devices.source).toBe('local');
  });

  test('takes no signal from before the device changed band, but keeps its bytes', () => {
    const local = reading('local', 0, tv({ band: '2.4' }));
    const remote = reading('remote', 4, tv({ band: '5', rssiDbm: -71, rxBytes: 900 }));
    expect(mergeReadings(local, remote).devices[0]).toMatchObject({ rssiDbm: null, rxBytes: 900 });
  });

  test('does not put a device back on the repeater that it has left for the modem', () => {
    const local = reading('local', 0, tv({ band: '5', rssiDbm: -50 }));
    const earlier = { band: '5', repeaterId: 'hall', retryPercent: 30, rxBytes: 900 };
    const [device] = mergeReadings(local, reading('remote', 4, tv(earlier))).devices;
    expect(device).toMatchObject({ repeaterId: null, retryPercent: null, rxBytes: 900 });
  });

  test.each([
    ['the LAN', {}, { repeaterId: 'hall', rssiDbm: -60 }],
    ['the ACS', { repeaterId: 'hall', rssiDbm: -60 }, {}],
  ])('keeps a repeater of which %s knows nothing', (_route, onLan, onAcs) => {
    const remote = reading('remote', 4, tv({ ...onAcs, retryPercent: 3 }));
    const [device] = mergeReadings(reading('local', 0, tv(onLan)), remote).devices;
    expect(device).toMatchObject({ repeaterId: 'hall', rssiDbm: -60, retryPercent: 3 });
  });

  test('does not dress a line that has just dropped in its earlier figures', () => {
    const local = reading('local', 0, line({ state: 'down', online: false }));
    const remote = reading('remote', 2, line({ downKbps: 100_000 }));
    expect(mergeReadings(local, remote).line).toMatchObject({ state: 'down', downKbps: null });
  });

  test('takes nothing from a remote reading that is hours old', () => {
    const merged = mergeReadings(
      reading('local', 0, line()),
      reading('remote', 180, line({ snrDownDb: 3 })),
    );
    expect(merged.line.snrDownDb).toBeNull();
  });

  test("prefers today's remote reading to yesterday's local one", () => {
    const local = reading('local', 1440, line({ state: 'down' }));
    expect(mergeReadings(local, reading('remote', 1, line())).line.state).toBe('up');
  });

  test("keeps a live local part when the backend's clock runs ahead", () => {
    const local = reading('local', 0, line({ state: 'down' }));
    const remote = reading('remote', -60, line());
    expect(mergeReadings(local, remote, NOW - MINUTE).line.state).toBe('down');
  });

  test('takes a part that the LAN refused from the remote route', () => {
    const local = reading('local', 0, { line: null }, 'refused');
    expect(mergeReadings(local, reading('remote', 1, line())).parts.line.source).toBe('remote');
  });

  test('never lists a repeater as a device', () => {
    const remote = reading('remote', 1, { repeaters: [{ id: MAC, macs: [MAC] }] });
    expect(mergeReadings(reading('local', 0, tv()), remote).devices).toEqual([]);
  });
});

test('updateReading keeps the old values, with their old time, when a part is unreachable', () => {
  const before = reading('local', 5, line());
  expect(updateReading(before, reading('local', 0, { line: null }, 'unreachable'))).toEqual(before);
});

test('normaliseMac gives one spelling for all', () => {
  const bytes = fc.array(fc.integer({ min: 1, max: 255 }), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(bytes, fc.constantFrom(':', '-', ''), (values, separator) => {
      const pairs = values.map((value) => value.toString(16).padStart(2, '0'));
      expect(normaliseMac(pairs.join(separator).toUpperCase())).toBe(pairs.join(':'));
    }),
  );
  expect(['', '00:00:00:00:00:00', 'unknown'].map(normaliseMac)).toEqual([null, null, null]);
});
