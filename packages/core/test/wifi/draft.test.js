import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  channelOptions,
  draftOf,
  effectOnPhone,
  feltChanges,
  macsNotBack,
  managedNetworks,
  operationRequestSchema,
  phonesBandLast,
  planDraft,
  UNKNOWN_DEVICE,
} from '../../src';
import { anyPassword, anySsid, network } from './support';

const KNOWN = { 2.4: 'old-password', 5: 'old-password', 6: 'old-password' };
const six = network('6', { security: 'WPA3', securityChoices: ['WPA3'] });
const bands = [network('2.4'), network('5'), six];
const plan = (edits, networks = bands, known = KNOWN) => planDraft(edits, networks, known);

describe('the edit form', () => {
  test('changes nothing while it is as shown', () => {
    expect(plan(draftOf(bands, KNOWN))).toEqual({ changes: [], errors: {} });
  });

  test('keeps names that differ, and passwords that are unknown, while their fields are empty', () => {
    const mixed = [network('2.4'), network('5', { ssid: 'Fast' })];
    expect(draftOf(mixed, {})).toMatchObject({ ssid: '', password: '' });
    expect(plan({ ssid: '', password: '' }, mixed, {})).toEqual({ changes: [], errors: {} });
    expect(plan({ ssid: 'Fast' }, mixed, {}).changes).toEqual([{ band: '2.4', ssid: 'Fast' }]);
  });

  test('refuses a name or password that was emptied', () => {
    expect(plan({ ssid: '', password: '' }).errors).toEqual({
      ssid: 'ssid-empty',
      password: 'password-too-short',
    });
  });

  test('sends the password with a new security mode, to the bands that offer it', () => {
    expect(plan({ security: 'mixed' }).changes).toEqual(
      ['2.4', '5'].map((band) => ({ band, security: 'mixed', password: 'old-password' })),
    );
    expect(plan({ security: 'mixed' }, bands, {}).errors.password).toBe('password-needed');
  });

  test('a password closes an open network', () => {
    const open = [network('guest', { security: 'open' })];
    expect(plan({ password: 'come-on-in' }, open, {}).changes).toEqual([
      { band: 'guest', password: 'come-on-in', security: 'WPA2' },
    ]);
  });

  test('a channel is set for one band only, and choosing the one in use fixes it', () => {
    expect(plan({ channel: 6 }, [bands[0]]).changes).toEqual([{ band: '2.4', channel: 6 }]);
    expect(plan({ channel: 6 }).changes).toEqual([]);
    expect(channelOptions(network('5'))).toEqual([36, 40, 44, 48]);
  });

  test('whatever passes is a request that the runner takes, with the text as typed', () => {
    const edits = fc.record({
      ssid: anySsid.filter((ssid) => ssid === ssid.trim()).filter((ssid) => ssid !== 'Factory'),
      password: anyPassword,
      security: fc.constantFrom(null, 'WPA2', 'mixed', 'WPA3'),
    });
    fc.assert(
      fc.property(edits, (typed) => {
        const { changes, errors } = plan(typed);
        expect(errors).toEqual({});
        expect(operationRequestSchema.parse({ kind: 'wifi', changes }).changes).toMatchObject(
          bands.map(({ band }) => ({ band, ssid: typed.ssid, password: typed.password })),
        );
      }),
    );
  });

  test('bands come lowest first and guests last', () => {
    const listed = [network('guest'), six, network('5', { main: false }), network('2.4')];
    expect(managedNetworks(listed).map(({ band }) => band)).toEqual(['2.4', '6', 'guest']);
  });
});

describe('this phone', () => {
  const phone = { ...UNKNOWN_DEVICE, active: true, link: 'wifi', band: '2.4' };
  const renames = bands.map(({ band }) => ({ band, ssid: 'New' }));

  test('has its band changed last', () => {
    expect(phonesBandLast(renames, phone).map(({ band }) => band)).toEqual(['5', '6', '2.4']);
  });

  test('may drop on any band where the modem does not say which it uses', () => {
    expect(effectOnPhone([renames[1]], bands, phone)).toBeUndefined();
    expect(effectOnPhone([renames[1]], bands, null)).toMatchObject({
      effect: 'rejoin',
      certain: false,
    });
  });

  test('need not rejoin for a password that is only sent again', () => {
    const again = feltChanges([{ band: '2.4', password: 'old-password' }], KNOWN);
    expect(effectOnPhone(again, bands, phone).effect).toBe('blip');
  });

  test('is back under a new private address, and stands in for one device only', () => {
    const devices = [
      { mac: 'old', name: 'iPhone', active: false },
      { mac: 'other', name: 'iPhone', active: false },
      { mac: 'new', name: 'iPhone', active: true },
    ];
    expect(macsNotBack(['old', 'other'], devices)).toEqual(['other']);
  });
});
