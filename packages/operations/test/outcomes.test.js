import { DAY, MINUTE, SECOND } from '@modem/core';
import { createAcsClient } from '@modem/drivers/tr069';
import { createSimulatedAcs } from '@modem/simulator';
import { describe, expect, test } from 'vitest';
import { supersedeJob } from '../src';
import { createRig, wifi } from './rig';

const REMOTE = 'tr069 (TR-181)';
const RENAME = wifi({ band: '2.4', ssid: 'Villa', password: 'north;south9' });
// Only gadgets that nobody sets up again use 2.4 GHz, so none there would prove a password.
const RENAME_5 = wifi({ ...RENAME.changes[0], band: '5' });
const tookMs = ({ sentAt, finishedAt }) => Date.parse(finishedAt) - Date.parse(sentAt);
const sent = ({ stage }) => stage === 'waiting' || stage === 'away';

function witnessOf({ home, clock }) {
  const acs = createSimulatedAcs(clock);
  const client = createAcsClient({ url: 'http://acs.invalid', http: acs.transport, clock });
  const driver = client.driver(acs.addHome(home));
  return (parts) => driver.read(parts);
}

describe('a Wi-Fi change', () => {
  test('that drops the phone half way is finished when the phone rejoins', async () => {
    const rig = await createRig('tr064');
    rig.home.setFault('phone-stays-behind');
    const request = wifi(...['2.4', '5'].map((band) => ({ ...RENAME.changes[0], band })));
    const until = () => !rig.home.lanReachable() && rig.stored.operation.stage === 'settling';
    expect(await rig.run(request, { until })).toMatchObject({ state: 'running' });
    const everyPassword = rig.copies.map(({ password }) => password);
    for (const { password } of rig.home.networks()) expect(everyPassword).toContain(password);

    rig.home.setFault('phone-stays-behind', false);
    expect((await rig.resume()).state).toBe('done');
    for (const band of ['2.4', '5']) expect(rig.network(band).ssid).toBe('Villa');
  });

  test('that the phone never sees the end of is unknown, and keeps both passwords', async () => {
    const rig = await createRig('tr064');
    const old = rig.network('2.4').password;
    await rig.run(RENAME, { until: sent });
    rig.home.setFault('phone-away');
    expect(await rig.resume()).toMatchObject({ state: 'unknown', problem: 'silent' });
    const { current, candidates } = rig.known('2.4');
    expect(current).toBeNull();
    expect(candidates.map(({ password }) => password)).toEqual(['north;south9', old]);
  });

  test('is confirmed through the backend while the phone is on mobile data', async () => {
    const rig = await createRig('hilink');
    await rig.run(RENAME_5, { until: sent });
    rig.home.setFault('phone-away');
    expect((await rig.resume({ witness: witnessOf(rig) })).state).toBe('done');
    expect(rig.known('5').current.password).toBe('north;south9');
  });

  test('that is found half done a day later is reported, and not resumed', async () => {
    const rig = await createRig('tr064');
    await rig.run(RENAME, { until: sent });
    await rig.clock.advance(DAY);
    expect(await rig.resume()).toMatchObject({ state: 'failed', problem: 'partly-applied' });
    expect(rig.home.counts.wifiWrites).toBe(1);
    expect(rig.known('2.4').current.password).toBe('north;south9');
  });

  test.each(['tr064', 'hilink', REMOTE])('sits out a radar check over %s', async (family) => {
    const rig = await createRig(family);
    await rig.run(wifi({ band: '5', channel: 100 }));
    await rig.run(wifi({ band: '5', enabled: false }));
    rig.home.timings.radarMs = 10 * MINUTE;
    const writes = rig.home.counts.wifiWrites;
    expect((await rig.run(wifi({ band: '5', enabled: true }))).state).toBe('done');
    expect(rig.home.counts.wifiWrites - writes).toBeLessThanOrEqual(2);
    expect(rig.network('5').enabled).toBe(true);
  });

  test('that the modem refuses keeps the old password as the known one', async () => {
    const rig = await createRig(REMOTE);
    const old = rig.network('5').password;
    const operation = await rig.run(wifi({ band: '5', password: 'north;south9', channel: 7 }));
    expect(operation).toMatchObject({ state: 'failed', problem: 'rejected' });
    expect(rig.known('5').current.password).toBe(old);
  });

  test('says which band was saved when the next is refused', async () => {
    const rig = await createRig(REMOTE);
    const operation = await rig.run(
      wifi({ band: '2.4', ssid: 'Villa' }, { band: '5', channel: 7 }),
    );
    expect(operation).toMatchObject({ state: 'failed', problem: 'rejected' });
    expect(operation.result.bands.map(({ applied }) => applied)).toEqual([true, false]);
  });

  test('tells a password that was read back from one that was only accepted', async () => {
    const proofs = [];
    for (const family of ['tr064', REMOTE]) {
      proofs.push((await (await createRig(family)).run(RENAME_5)).result.bands[0].password);
    }
    expect(proofs).toEqual(['read-back', 'accepted']);
  });

  test('switches the guest network off for good even while all Wi-Fi is off', async () => {
    const rig = await createRig(REMOTE);
    rig.home.setWifi('guest', { enabled: true });
    rig.home.setFault('wifi-off');
    expect((await rig.run(wifi({ band: 'guest', enabled: false }))).state).toBe('done');
    expect(rig.network('guest').enabled).toBe(false);
    expect((await rig.run(wifi({ band: 'guest', enabled: true }))).problem).toBe('radio-off');
  });

  test('sends nothing more once a later one has taken its place', async () => {
    const rig = await createRig('tr064');
    await rig.run(RENAME, { until: sent });
    await rig.save(supersedeJob(rig.stored, rig.clock.now()));
    expect(await rig.resume()).toMatchObject({ state: 'unknown', problem: 'superseded' });
    expect(rig.home.counts.wifiWrites).toBe(1);
  });
});

describe('a restart', () => {
  test('is not done just because the modem answers', async () => {
    const rig = await createRig('tr064');
    rig.link.drop = ({ body }) => body.includes('Reboot') && 'request';
    const operation = await rig.run({ kind: 'restart' });
    expect(operation).toMatchObject({ state: 'failed', problem: 'not-applied' });
    expect(tookMs(operation)).toBeLessThan(2 * MINUTE);
    expect(rig.home.counts.restarts).toBe(0);
  });

  test.each(['tr064', 'hilink'])(
    'is not sent over %s in an update that nobody told of',
    async (family) => {
      const rig = await createRig(family);
      rig.home.updateFirmware();
      expect(await rig.run({ kind: 'restart' })).toMatchObject({
        state: 'failed',
        problem: 'busy',
      });
      expect(rig.home.counts.restarts).toBe(0);
    },
  );

  test('is looked at every 10 seconds', async () => {
    const rig = await createRig('tr064');
    await rig.run({ kind: 'restart' }, { until: ({ stage }) => stage === 'away' });
    expect(rig.stored.nextAt - rig.clock.now()).toBe(10 * SECOND);
  });

  test.each(['apps-disabled', 'confirm-at-modem'])(
    'is never shown running under %s',
    async (fault) => {
      const rig = await createRig('tr064');
      rig.home.setFault(fault);
      const operation = await rig.run(fault === 'apps-disabled' ? { kind: 'restart' } : RENAME);
      expect(operation).toMatchObject({ state: 'failed', problem: fault });
      expect(rig.stages).not.toContain('away');
      expect(rig.home.counts).toMatchObject({ restarts: 0, wifiWrites: 0 });
    },
  );

  test('that was never sent does not happen hours later', async () => {
    const rig = await createRig('tr064');
    await rig.submit({ kind: 'restart' });
    await rig.clock.advance(DAY);
    expect(await rig.resume()).toMatchObject({ state: 'failed', problem: 'expired' });
    expect(rig.home.counts.restarts).toBe(0);
  });

  test('is found done by an app that was closed for a day', async () => {
    const rig = await createRig('tr064');
    await rig.run({ kind: 'restart' }, { until: sent });
    await rig.clock.advance(DAY);
    expect((await rig.resume()).state).toBe('done');
  });

  test('is unknown, not failed, when the app reopens a day later far from the modem', async () => {
    const rig = await createRig('tr064');
    await rig.run({ kind: 'restart' }, { until: sent });
    rig.home.setFault('phone-away');
    await rig.clock.advance(DAY);
    expect(await rig.resume()).toMatchObject({ state: 'unknown', problem: 'silent' });
  });

  test('is confirmed through the backend when the phone has left', async () => {
    const rig = await createRig('tr064');
    await rig.run({ kind: 'restart' }, { until: sent });
    rig.home.setFault('phone-away');
    expect((await rig.resume({ witness: witnessOf(rig) })).state).toBe('done');
  });

  test('of a modem with no uptime needs both its silence and a new session', async () => {
    const rig = await createRig('hilink', { hilink: { firmware: 'old' } });
    expect((await rig.run({ kind: 'restart' })).state).toBe('done');
    rig.link.drop = ({ path }) => path.endsWith('device/control') && 'request';
    const operation = await rig.run({ kind: 'restart' });
    expect(operation).toMatchObject({ state: 'unknown', problem: 'unverifiable' });
  });
});

test('a fault of ours that keeps recurring ends the operation at its limit', async () => {
  const rig = await createRig('tr064');
  await rig.run({ kind: 'restart' }, { until: sent });
  const http = () => Promise.reject(new TypeError('a bug'));
  await expect(rig.resume({ http })).rejects.toThrow('a bug');
  await rig.clock.advance(5 * MINUTE);
  expect((await rig.resume({ http })).state).toBe('unknown');
});

test('an update waits 30 minutes for a silent modem, and then does not guess', async () => {
  const rig = await createRig('tr064');
  rig.home.setFault('never-returns');
  const operation = await rig.run({ kind: 'firmware', version: rig.home.modem().offeredFirmware });
  expect(operation).toMatchObject({ state: 'unknown', problem: 'silent' });
  expect(tookMs(operation) / MINUTE).toBeCloseTo(30, 1);
});

test('a block names the addresses that a modem which goes by IP address had to leave out', async () => {
  const rig = await createRig('tr064');
  const [{ mac }, gone] = [rig.wifiDevice(), '02:00:00:00:00:99'];
  const block = { kind: 'block', mac: gone, blocked: true };
  expect(await rig.run(block)).toMatchObject({ state: 'failed', problem: 'no-address' });
  const operation = await rig.run({ ...block, aliases: [mac] });
  expect(operation).toMatchObject({ state: 'done', result: { unaddressed: [gone] } });
  expect(rig.home.blockedMacs()).toEqual([mac]);
});
