import { HOUR, MINUTE, passphrasesDespite, passphraseOf, toInstant } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { endOperation } from '../src';
import { createRig, wifi } from './rig';

const REMOTE = 'tr069 (TR-181)';
const NEW = 'north;south9';
const RESTART = { kind: 'restart' };
const sent = ({ stage }) => stage === 'waiting' || stage === 'away';
const bothBands = (fields) => wifi(...['2.4', '5'].map((band) => ({ band, ...fields })));
const candidates = (rig, band) => rig.known(band).candidates.map(({ password }) => password);

/** Runs an operation with the phone on no network from the moment that it is sent. */
async function runUnwatched(rig, request) {
  await rig.run(request, { until: sent });
  rig.home.setFault('phone-away');
  const operation = await rig.resume();
  rig.home.setFault('phone-away', false);
  return operation;
}

describe('a passphrase that cannot be read back', () => {
  const cases = [{ password: NEW }, { ssid: 'Villa', password: NEW }];

  test.each(cases)('is saved once the devices show it: %j', async (fields) => {
    const rig = await createRig(REMOTE);
    expect((await rig.run(bothBands(fields))).state).toBe('done');
    expect(rig.known('5').current.password).toBe(NEW);
  });

  test.each(cases)('is kept beside the old one when the modem ignores it: %j', async (fields) => {
    const rig = await createRig(REMOTE);
    const old = rig.network('5').password;
    rig.home.setFault('ignores-passphrase');
    const operation = await rig.run(bothBands(fields));
    expect(operation).toMatchObject({ state: 'unknown', problem: 'unverifiable' });
    expect(candidates(rig, '5')).toEqual([NEW, old]);
  });

  test('needs no proof when it is the one that the modem had', async () => {
    const rig = await createRig(REMOTE);
    const { password } = rig.network('5');
    expect((await rig.run(wifi({ band: '5', password }))).state).toBe('done');
  });

  test.each([
    [false, 'done'],
    [true, 'failed'],
  ])(
    "is settled by the customer's word where no device can tell (ignored: %s)",
    async (ignored, state) => {
      const rig = await createRig(REMOTE);
      rig.home.setWifi('guest', { enabled: false });
      rig.home.setFault('ignores-passphrase', ignored);
      const request = wifi({ band: 'guest', password: NEW });
      const operation = await rig.run(request);
      expect(Date.parse(operation.finishedAt) - Date.parse(operation.sentAt)).toBeLessThan(
        MINUTE / 2,
      );
      expect(await rig.outcomeShown(operation, { request })).toBeNull();

      await rig.clock.advance(MINUTE);
      const { band, ssid, password } = rig.network('guest');
      const at = toInstant(rig.clock.now());
      rig.copies = [{ band, ssid, password, serial: null, source: 'typed', at }];
      expect((await rig.outcomeShown(operation, { request })).state).toBe(state);
    },
  );

  test('is in doubt on a phone that has heard only of the operation', async () => {
    const rig = await createRig(REMOTE);
    const [old, request] = [rig.copies, bothBands({ password: NEW })];
    await rig.submit(request);
    const started = rig.stored.operation;
    const done = await rig.resume();
    const known = (copies, operation, asked) =>
      passphraseOf(
        rig.network('5'),
        null,
        passphrasesDespite(copies, [operation], () => asked),
      );

    expect(known(old, done).current).toBeNull();
    expect(known(old, started, request).candidates[0].password).toBe(NEW);
    expect(known(old, done, request).current.password).toBe(NEW);
    expect(known(rig.copies, done).current.password).toBe(NEW);
    const refused = endOperation(started, 'failed', 'rejected', rig.clock.now());
    expect(known(old, refused).current).toEqual(old[1]);
  });
});

describe('whoever reads the modem', () => {
  test('corrects a restart that failed by silence, unless another may explain the uptime', async () => {
    const rig = await createRig('tr064');
    const operation = await runUnwatched(rig, RESTART);
    expect(operation).toMatchObject({ state: 'failed', problem: 'silent' });
    expect((await rig.outcomeShown(operation)).state).toBe('done');

    const others = [await rig.run(RESTART)];
    expect(await rig.outcomeShown(operation, { others })).toBeNull();
    await rig.clock.advance(2 * HOUR);
    rig.home.reboot();
    await rig.clock.advance(2 * MINUTE);
    expect(await rig.outcomeShown(operation)).toBeNull();
  });

  test.each([
    [false, 'done'],
    [true, 'failed'],
  ])('ends an update whose owner has gone (failing: %s)', async (fails, state) => {
    const rig = await createRig('tr064');
    rig.home.setFault('firmware-fails', fails);
    await rig.run({ kind: 'firmware', version: rig.home.modem().offeredFirmware }, { until: sent });
    expect(await rig.outcomeShown()).toBeNull();
    await rig.clock.advance(fails ? 30 * MINUTE : 3 * MINUTE);
    expect((await rig.outcomeShown()).state).toBe(state);
  });

  test("takes nothing from another modem's reading", async () => {
    const rig = await createRig('tr064');
    const operation = await runUnwatched(rig, RESTART);
    const result = { ...operation.result, serial: 'ANOTHER' };
    expect(await rig.outcomeShown({ ...operation, result })).toBeNull();
  });

  test('says how much of a Wi-Fi change was made', async () => {
    const rig = await createRig('tr064');
    const whole = await runUnwatched(rig, wifi({ band: '2.4', ssid: 'Villa' }));
    expect(whole.state).toBe('unknown');
    expect((await rig.outcomeShown(whole)).state).toBe('done');

    await runUnwatched(rig, bothBands({ ssid: 'Baita' }));
    expect(await rig.outcomeShown()).toMatchObject({
      problem: 'partly-applied',
      result: { bands: [{ applied: true }, { applied: false }] },
    });
  });
});
