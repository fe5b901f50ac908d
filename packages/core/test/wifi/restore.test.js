import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  backupContentSchema,
  backupToOffer,
  DAY,
  mergePassphrases,
  passphraseOf,
  planRestore,
  securityStrength,
  toBackupContent,
  toInstant,
} from '../../src';
import formatOne from './fixtures/backup-format-1.json';
import { network } from './support';

const target = (...networks) => ({ networks, capabilities: ['wifi-channel'], passwords: {} });
const saved = (fields) => ({
  networks: [
    {
      band: '5',
      ssid: 'Casa',
      password: 'blue-otter-77',
      security: 'WPA2',
      enabled: true,
      channel: null,
      ...fields,
    },
  ],
});

describe('a restore', () => {
  test('opens a format 1 backup, and skips the band that the new modem lacks', () => {
    const modem = target(network('2.4'), network('5'), network('guest'));
    expect(planRestore(backupContentSchema.parse(formatOne), modem)).toEqual({
      changes: [
        { band: '2.4', ssid: "Ann's <R&D>", password: 'north;south9', channel: 11 },
        { band: '5', ssid: ' Casa ', password: '00112233', security: 'mixed' },
        { band: 'guest', enabled: false },
      ],
      skipped: ['6'],
      missingPasswords: [],
      joined: [],
      weaker: [],
    });
  });

  test('asks for a passphrase that the backup lacks, until a valid one is typed', () => {
    const plan = (typed) => planRestore(saved({ password: null }), target(network('5')), typed);
    expect(plan().missingPasswords).toEqual(['5']);
    expect(plan({ 5: 'short' }).missingPasswords).toEqual(['5']);
    expect(plan({ 5: 'north;south9' })).toMatchObject({
      missingPasswords: [],
      joined: [],
      changes: [{ password: 'north;south9' }],
    });
  });

  test('leaves the choice to the modem when it lacks the saved channel', () => {
    const fixed = network('5', { autoChannel: false, channel: 36, possibleChannels: [36, 40] });
    expect(planRestore(saved({ channel: 149 }), target(fixed)).changes[0].channel).toBe('auto');
  });

  test('changes nothing on a modem that already matches', () => {
    const same = { ...target(network('5', { ssid: 'Casa' })), passwords: { 5: 'blue-otter-77' } };
    expect(planRestore(saved(), same).changes).toEqual([]);
  });

  test('never ends weaker than the backup or the modem without saying so', () => {
    const found = fc.constantFrom('open', 'legacy', 'WPA2', 'mixed', 'WPA3');
    const choices = fc.subarray(['WPA2', 'mixed', 'WPA3']);
    fc.assert(
      fc.property(found, found, choices, (before, security, securityChoices) => {
        const modem = target(network('5', { security, securityChoices }));
        const { changes, weaker } = planRestore(saved({ security: before }), modem);
        const after = changes[0].security ?? security;
        const best = Math.max(securityStrength(before), securityStrength(security));
        expect(weaker.length > 0).toBe(securityStrength(after) < best);
        expect([security, ...securityChoices]).toContain(after);
      }),
    );
  });

  test('is offered until the new modem has the old name, whatever else is changed', () => {
    const old = { serial: 'OLD', reason: 'manual', ...saved() };
    const own = (ssid) => ({ serial: 'NEW', createdAt: toInstant(0), ...saved({ ssid }) });
    expect(backupToOffer([old], 'OLD')).toBeNull();
    expect(backupToOffer([old], null)).toBeNull();
    expect(backupToOffer([{ serial: 'NEW', reason: 'before-restore' }, old], 'NEW')).toBe(old);
    expect(backupToOffer([own('Factory'), old], 'NEW', DAY)).toBe(old);
    expect(backupToOffer([own('Factory'), old], 'NEW', 15 * DAY)).toBeNull();
    expect(backupToOffer([own('Villa'), own('Casa'), old], 'NEW', DAY)).toBeNull();
  });
});

describe('passphrase copies', () => {
  const copy = (password, ms, fields) => ({
    band: '5',
    ssid: 'Casa',
    serial: 'A',
    password,
    at: toInstant(ms),
    source: 'read',
    ...fields,
  });
  const casa = network('5', { ssid: 'Casa' });

  test('merge to the same result in any order', () => {
    const source = fc.constantFrom('read', 'written', 'unconfirmed');
    const copies = fc
      .uniqueArray(fc.tuple(fc.nat(50), source), { selector: ([ms]) => ms })
      .map((all) => all.map(([ms, from]) => copy(`password-${ms}`, ms, { source: from })));
    fc.assert(
      fc.property(copies, (all) => {
        const oneByOne = all
          .toReversed()
          .reduce((kept, next) => mergePassphrases(kept, [next]), []);
        expect(oneByOne).toEqual(mergePassphrases(all));
      }),
    );
  });

  test('do not apply to another modem or a renamed network', () => {
    const copies = [copy('blue-otter-77', 1)];
    expect(passphraseOf(casa, 'A', copies).current).toBe(copies[0]);
    expect(passphraseOf(casa, 'B', copies).current).toBeNull();
    expect(passphraseOf(network('5'), 'A', copies).current).toBeNull();
  });

  test('stay out of a backup while they are in doubt', () => {
    const state = { at: toInstant(3), model: 'M', serial: 'A', networks: [casa], passwords: {} };
    const copies = [copy('blue-otter-77', 1), copy('north;south9', 2, { source: 'unconfirmed' })];
    expect(toBackupContent(state, copies).networks[0].password).toBeNull();
    expect(toBackupContent(state, copies.slice(0, 1)).networks[0].password).toBe('blue-otter-77');
  });
});
