import { expect, test } from 'vitest';
import { backupToOffer, passphraseOf, serialsDiffer, toInstant } from '../src';

const [SERIAL, RESPELT, OTHER] = ['3CA62F0011AB', '3c:a6:2f:00:11:ab', '3CA62F0011AC'];

test.each([
  [SERIAL, RESPELT, false],
  [SERIAL, OTHER, true],
  [SERIAL, null, false],
  ['', SERIAL, false],
])('%s and %s prove two modems: %s', (a, b, differ) => {
  expect(serialsDiffer(a, b)).toBe(differ);
});

test('another spelling of the serial keeps the passphrase and offers no restore', () => {
  const network = { band: '5', ssid: 'Casa' };
  const copy = { ...network, serial: SERIAL, password: 'a long password', at: toInstant(0) };
  const copies = [{ ...copy, source: 'read' }];
  expect(passphraseOf(network, RESPELT, copies).current).toEqual(copies[0]);
  expect(passphraseOf(network, OTHER, copies).current).toBeNull();
  expect(backupToOffer([{ serial: SERIAL, reason: 'manual' }], RESPELT)).toBeNull();
});
