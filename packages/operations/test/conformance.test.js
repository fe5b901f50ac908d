import { MINUTE, planRestore, toBackupContent } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { lookFromOutside } from './outsiders';
import { createRig, FAMILIES, wifi } from './rig';

const DONE = { state: 'done', problem: null };

describe.each(Object.keys(FAMILIES))('%s', (family) => {
  const outside = (rig, band) =>
    lookFromOutside(rig, (client) => client.wifi(band, rig.network(band).ssid));

  test.each(["Ann's <R&D>", '007', ' Casa ', 'a&amp;b "c"'])(
    'the name and password %j read back exactly',
    async (ssid) => {
      const rig = await createRig(family);
      const password = `${ssid};0012${ssid}`;
      expect(await rig.run(wifi({ band: '5', ssid, password }))).toMatchObject(DONE);

      expect(rig.network('5')).toMatchObject({ ssid, password });
      expect(rig.network('2.4').ssid).not.toBe(ssid);
      expect(rig.known('5').current.password).toBe(password);
      const seen = await outside(rig, '5');
      expect(seen.ssid).toBe(ssid);
      if (family === 'tr064') expect(seen.password).toBe(password);
    },
  );

  test('every field changes on every band at once', async () => {
    const rig = await createRig(family);
    const { mac } = rig.wifiDevice();
    const security = family.includes('098') ? 'WPA2' : 'mixed';
    const shared = { ssid: 'Villa', password: 'north;south9', security };
    const operation = await rig.run(
      wifi({ band: '2.4', ...shared, channel: 11 }, { band: '5', ...shared, channel: 44 }),
    );
    expect(operation).toMatchObject(DONE);
    expect(operation.result.dropped).toContain(mac);
    for (const band of ['2.4', '5']) expect(rig.network(band)).toMatchObject(shared);
    expect(rig.home.radios().map(({ channel }) => channel)).toEqual([11, 44]);
    expect(JSON.stringify(operation)).not.toContain('south9');

    expect(await rig.run(wifi({ band: '2.4', channel: 'auto' }))).toMatchObject(DONE);
    expect(rig.home.radios()[0].autoChannel).toBe(true);
  });

  test('a rename keeps the passphrase known', async () => {
    const rig = await createRig(family);
    await rig.run(wifi({ band: '2.4', ssid: 'Villa' }));
    expect(rig.known('2.4').current.password).toBe(rig.network('2.4').password);
  });

  test.each(['guest', '5'])('the %s network switches off and on', async (band) => {
    const rig = await createRig(family);
    for (const enabled of [true, false, true]) {
      expect(await rig.run(wifi({ band, enabled }))).toMatchObject(DONE);
      await rig.clock.advance(MINUTE);
      expect(rig.network(band).onAir).toBe(enabled);
      expect(rig.network('2.4').enabled).toBe(true);
      if (band === 'guest') expect((await outside(rig, band)).enabled).toBe(enabled);
    }
  });

  test('what is already so is not sent', async () => {
    const rig = await createRig(family);
    const operation = await rig.run(wifi({ band: '2.4', ssid: rig.network('2.4').ssid }));
    expect(operation).toMatchObject({ ...DONE, sentAt: null, result: { unchanged: true } });
    expect(rig.home.counts.wifiWrites).toBe(0);
  });

  test('optimising leaves a crowded channel, and then finds nothing better', async () => {
    const rig = await createRig(family);
    await rig.run(wifi({ band: '2.4', channel: 1 }));
    rig.home.setFault('crowded-channel');
    const operation = await rig.run({ kind: 'optimise' });
    expect(operation).toMatchObject({ ...DONE, result: { unchanged: false } });
    expect(operation.result.channels[0]).toMatchObject({ band: '2.4', before: 1 });
    expect(rig.home.radios()[0].channel).not.toBe(1);
    expect((await rig.run({ kind: 'optimise' })).result.unchanged).toBe(true);
  });

  test('a backup from a three-band modem of another make is restored', async () => {
    const rig = await createRig(family);
    const saved = {
      ssid: 'Casa Rossi',
      password: 'olive-terrace',
      security: 'WPA2',
      enabled: true,
    };
    const backup = {
      networks: ['2.4', '5', '6'].map((band) => ({ band, ...saved, channel: null })),
    };
    const driver = rig.newDriver(rig.link.http);
    const { networks } = await rig.clock.run(driver.read(['networks']));
    await driver.close();
    const { changes, skipped } = planRestore(backup, { networks, capabilities: [], passwords: {} });

    expect(skipped).toEqual(['6']);
    expect(await rig.run({ kind: 'restore', backupId: 'b', changes, skipped })).toMatchObject(DONE);
    for (const band of ['2.4', '5']) expect(rig.network(band)).toMatchObject(saved);
    expect(toBackupContent(rig.stored.after, rig.copies).networks[0]).toMatchObject(saved);
  });

  test('a device is blocked and unblocked', async () => {
    const rig = await createRig(family);
    const device = rig.wifiDevice();
    for (const blocked of [true, false]) {
      expect(await rig.run({ kind: 'block', mac: device.mac, blocked })).toMatchObject(DONE);
      expect(rig.home.blockedMacs()).toEqual(blocked ? [device.mac] : []);
      expect(await lookFromOutside(rig, (client) => client.blocked(device))).toBe(blocked);
    }
  });

  test('a block covers every address of a device, also when one is blocked already', async () => {
    const rig = await createRig(family);
    const onWifi = rig.home
      .devices()
      .filter(({ link, role }) => link === 'wifi' && role !== 'phone');
    const [mac, ...aliases] = onWifi.slice(0, 3).map((device) => device.mac);
    await rig.run({ kind: 'block', mac, blocked: true });
    for (const blocked of [true, false]) {
      expect(await rig.run({ kind: 'block', mac, aliases, blocked })).toMatchObject(DONE);
      expect(rig.home.blockedMacs().toSorted()).toEqual(blocked ? [mac, ...aliases].sort() : []);
    }
  });

  test('a restart is done once uptime has reset, twice in a row', async () => {
    const rig = await createRig(family);
    for (const restarts of [1, 2]) {
      expect(await rig.run({ kind: 'restart' })).toMatchObject(DONE);
      expect(rig.stages).toEqual(['preparing', 'sending', 'waiting', 'away']);
      expect(rig.home.counts.restarts).toBe(restarts);
      expect((await lookFromOutside(rig, (client) => client.modem())).uptimeS).toBeLessThan(120);
    }
  });

  test('a modem that stays silent fails the restart after 5 minutes', async () => {
    const rig = await createRig(family);
    rig.home.setFault('never-returns');
    const { state, problem, sentAt, finishedAt } = await rig.run({ kind: 'restart' });
    expect({ state, problem }).toEqual({ state: 'failed', problem: 'silent' });
    expect((Date.parse(finishedAt) - Date.parse(sentAt)) / MINUTE).toBeCloseTo(5.1, 0.5);
    expect(rig.home.counts.restarts).toBe(1);
  });

  test('an update is done once the version has changed, and asking again installs nothing', async () => {
    const rig = await createRig(family);
    const { firmware: before, offeredFirmware: version } = rig.home.modem();
    expect(await rig.run({ kind: 'firmware', version })).toMatchObject({
      ...DONE,
      result: { firmware: { before, after: version } },
    });
    expect((await lookFromOutside(rig, (client) => client.modem())).firmware).toBe(version);
    expect((await rig.run({ kind: 'firmware', version })).result.unchanged).toBe(true);
    expect(rig.home.counts.updates).toBe(1);
  });

  test('an update that fails is not called done, and can be tried again', async () => {
    const rig = await createRig(family);
    const request = { kind: 'firmware', version: rig.home.modem().offeredFirmware };
    rig.home.setFault('firmware-fails');
    const { state, problem, sentAt, finishedAt } = await rig.run(request);
    expect({ state, problem }).toEqual({ state: 'failed', problem: 'not-applied' });
    expect(Date.parse(finishedAt) - Date.parse(sentAt)).toBeLessThan(2 * MINUTE);
    rig.home.setFault('firmware-fails', false);
    expect(await rig.run(request)).toMatchObject(DONE);
  });

  test('a change that is accepted and ignored fails, having been sent once', async () => {
    const rig = await createRig(family);
    rig.home.setFault('ignores-changes');
    const failed = { state: 'failed', problem: 'not-applied' };
    expect(await rig.run(wifi({ band: '2.4', ssid: 'Villa' }))).toMatchObject(failed);
    expect(rig.home.counts.wifiWrites).toBe(1);
    const { mac } = rig.wifiDevice();
    expect((await rig.run({ kind: 'block', mac, blocked: true })).state).toBe('failed');
  });

  test('a band that the modem lacks stops the change before anything is sent', async () => {
    const rig = await createRig(family);
    const operation = await rig.run(wifi({ band: '2.4', ssid: 'A' }, { band: '6', ssid: 'A' }));
    expect(operation).toMatchObject({ state: 'failed', problem: 'band-missing', sentAt: null });
    expect(rig.home.counts.wifiWrites).toBe(0);
  });

  test('nothing is left waiting for a modem that was off', async () => {
    const rig = await createRig(family);
    rig.home.setFault('powered-off');
    const failed = { state: 'failed', problem: 'unreachable', sentAt: null };
    expect(await rig.run({ kind: 'restart' })).toMatchObject(failed);
    rig.home.setFault('powered-off', false);
    await rig.clock.advance(10 * MINUTE);
    await rig.clock.run(rig.newDriver(rig.link.http).read(['modem']));
    expect(rig.home.counts.restarts).toBe(0);
  });
});
