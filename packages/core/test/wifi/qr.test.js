import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeWifiQr, encodeWifiQr } from '../../src';
import cases from './fixtures/wifi-qr.json';
import { anyPassword, anySsid } from './support';

test.each(cases.encode)('encodes $name', ({ network, text }) => {
  const { ssid, password, hidden } = network;
  expect(encodeWifiQr(network)).toBe(text);
  expect(decodeWifiQr(text)).toMatchObject({ ssid, password, hidden });
});

test.each(cases.decode)('decodes $name', ({ text, result }) => {
  expect(decodeWifiQr(text)).toEqual(result);
});

test("a FRITZ!Box's extra escapes are undone", () => {
  expect(decodeWifiQr(String.raw`WIFI:S:Casa;T:WPA;P:it\'s\/ours\;1;;`).password).toBe(
    "it's/ours;1",
  );
});

test.each([
  ['T:WPA;', 'WPA'],
  ['T:WPA2;P:;', 'WPA'],
  ['T:SAE;', 'SAE'],
  ['T:WEP;', 'WEP'],
  ['T:;', 'nopass'],
  ['T:None;', 'nopass'],
])('with no password, %s reads as %s', (fields, type) => {
  expect(decodeWifiQr(`WIFI:S:Casa;${fields};`)).toMatchObject({ type, password: '' });
});

test('a protected network with no password has no code', () => {
  expect(() => encodeWifiQr({ ssid: 'Casa', password: '', security: 'WPA2' })).toThrow(RangeError);
});

test('every valid network survives the round trip', () => {
  const security = fc.constantFrom('WPA2', 'WPA3', 'mixed');
  fc.assert(
    fc.property(anySsid, anyPassword, security, fc.boolean(), (ssid, password, mode, hidden) => {
      const type = mode === 'WPA3' ? 'SAE' : 'WPA';
      const text = encodeWifiQr({ ssid, password, security: mode, hidden });
      expect(decodeWifiQr(text)).toEqual({ ssid, password, type, hidden });
    }),
  );
});

test('any text decodes to a named network or to nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'SPT:;\\a\n'), maxLength: 40 }), (text) => {
      expect(decodeWifiQr(`WIFI:${text}`)?.ssid).not.toBe('');
    }),
  );
  expect(decodeWifiQr(`WIFI:S:${'a'.repeat(10_000)};;`)).toBeNull();
});
