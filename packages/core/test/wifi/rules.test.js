import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  betterChannel,
  channelLoad,
  devicesThatDrop,
  generateWifiPassword,
  isWeakWifiPassword,
  leavesNoWifi,
  macsNotBack,
  ssidSchema,
  UNKNOWN_DEVICE,
  wifiPasswordSchema,
} from '../../src';
import { network } from './support';

const errorOf = (schema, value) => schema.safeParse(value).error?.issues[0].message ?? null;

test.each([
  ['', 'ssid-empty'],
  [' ', null],
  ['a'.repeat(32), null],
  ['a'.repeat(33), 'ssid-too-long'],
  ['🐙'.repeat(8), null],
  [`${'🐙'.repeat(8)}a`, 'ssid-too-long'],
  ['è'.repeat(17), 'ssid-too-long'],
  ['line\nbreak', 'ssid-characters'],
  ['half \ud83d', 'ssid-characters'],
])('the name %j gives %s', (ssid, error) => expect(errorOf(ssidSchema, ssid)).toBe(error));

test.each([
  ['1234567', 'password-too-short'],
  ['12345678', null],
  ['  spaces  ', null],
  ['~'.repeat(63), null],
  ['a'.repeat(64), 'password-too-long'],
  ['caffè-latte', 'password-characters'],
  ['12345678\n', 'password-characters'],
])('the password %j gives %s', (password, error) =>
  expect(errorOf(wifiPasswordSchema, password)).toBe(error),
);

test('a password is weak under 12 characters, or when it only repeats itself', () => {
  const passwords = ['blue-otter1', 'blue-otter12', 'abababababababab'];
  expect(passwords.map(isWeakWifiPassword)).toEqual([true, false, true]);
});

test('a generated password is valid and has no look-alike characters', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (bytes) => {
      const password = generateWifiPassword(() => bytes);
      expect(errorOf(wifiPasswordSchema, password)).toBeNull();
      expect(password).toMatch(/^([^0o1l-]{4}-){3}[^0o1l-]{4}$/);
    }),
  );
});

describe('the channel optimiser', () => {
  const on = (channel, possibleChannels = null) => ({ channel, possibleChannels });
  const heard = (band, ...pairs) => pairs.map(([channel, rssiDbm]) => ({ band, channel, rssiDbm }));

  test('prefers several faint neighbours to a loud one, and counts overlap', () => {
    const neighbours = heard('2.4', [1, -45], [7, -50], [11, -90], [11, -91], [11, -89]);
    expect(betterChannel('2.4', on(6), neighbours)).toBe(11);
  });

  test('stays put with no neighbours, or for a small gain', () => {
    expect(betterChannel('2.4', on(4), [])).toBeNull();
    expect(betterChannel('2.4', on(1), heard('2.4', [1, -60], [6, -62], [11, -62]))).toBeNull();
  });

  test('never moves onto a radar channel or one that may be illegal', () => {
    const crowd = heard('5', [36, -45], [40, -45], [44, -45], [48, -45]);
    expect(betterChannel('5', on(36), crowd)).toBeNull();
    expect(betterChannel('5', on(36, [36, 52, 100, 149]), crowd)).toBe(149);
  });

  test('a move is to an allowed, quieter channel, and is the last', () => {
    const channel = fc.integer({ min: 1, max: 13 });
    const scan = fc.array(fc.tuple(channel, fc.option(fc.integer({ min: -100, max: -20 }))));
    fc.assert(
      fc.property(channel, fc.uniqueArray(channel), scan, (present, allowed, pairs) => {
        const neighbours = heard('2.4', ...pairs);
        const next = betterChannel('2.4', on(present, allowed), neighbours);
        if (next === null) return;
        const load = (each) => channelLoad('2.4', each, neighbours);
        expect(allowed).toContain(next);
        expect(load(next)).toBeLessThan(load(present));
        expect(betterChannel('2.4', on(next, allowed), neighbours)).toBeNull();
      }),
    );
  });
});

describe('what a change does to devices', () => {
  const networks = [network('2.4'), network('5'), network('guest')];
  const device = (mac, fields) => ({
    ...UNKNOWN_DEVICE,
    mac,
    active: true,
    link: 'wifi',
    ...fields,
  });
  const devices = [
    device('tv', { band: '5' }),
    device('plug', { band: '2.4' }),
    device('visitor', { band: '2.4', guest: true }),
    device('unplaced'),
    device('desktop', { link: 'cable' }),
    device('gone', { band: '5', active: false }),
  ];
  const drops = (...changes) =>
    devicesThatDrop(changes, networks, devices).map((each) => [
      each.device.mac,
      each.effect,
      each.certain,
    ]);

  test('only those that may be on the changed network drop', () => {
    expect(drops({ band: '5', password: 'north;south9' })).toEqual([
      ['tv', 'rejoin', true],
      ['unplaced', 'rejoin', false],
    ]);
    expect(drops({ band: 'guest', enabled: false })).toEqual([['visitor', 'off', true]]);
    expect(drops({ band: '2.4', channel: 11, ssid: 'Factory' })[0]).toEqual(['plug', 'blip', true]);
  });

  test('those that are away or unlisted afterwards have not come back', () => {
    expect(macsNotBack(['tv', 'gone', 'unlisted'], devices)).toEqual(['gone', 'unlisted']);
  });

  test('the guest network does not count as a band left on', () => {
    const off = (band) => ({ band, enabled: false });
    expect(leavesNoWifi([off('2.4')], networks)).toBe(false);
    expect(leavesNoWifi([off('2.4'), off('5')], networks)).toBe(true);
  });
});
