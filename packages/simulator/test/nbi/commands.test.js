import { HOUR, MINUTE } from '@modem/core';
import { ftthHome } from '@modem/simulator';
import { describe, expect, it } from 'vitest';
import { capture, noCaptures } from '../../../../test-support/captures.js';
import { homeOnAcs, onAcs } from './setup.js';

const PASSWORD = 'new "secret" 4821';
const carries = (name) => (request) => request.body.includes(`"${name}"`);
const networkOf = async (driver, band) =>
  (await driver.read(['networks'])).networks.find((network) => network.band === band);
const change = async (driver, band, settings) =>
  driver.execute({ type: 'wifi', networkId: (await networkOf(driver, band)).id, settings });

describe.each(['TR-181', 'TR-098'])('commands over %s', (dataModel) => {
  const start = () => homeOnAcs(ftthHome(), dataModel);

  it.each(["Ann's <R&D>", '007', ' Casa ', '家のWi-Fi 🏠'])('keeps the name %j', async (ssid) => {
    const { driver } = start();
    await change(driver, '5', { ssid });
    expect((await networkOf(driver, '5')).ssid).toBe(ssid);
  });

  it('makes a whole change in one write, and leaves no passphrase in the ACS', async () => {
    const { home, driver, list } = start();
    await change(driver, '2.4', { ssid: 'New', password: PASSWORD, channel: 11 });
    expect(home.networks()[0]).toMatchObject({ ssid: 'New', password: PASSWORD });
    expect(home.radios()[0]).toMatchObject({ channel: 11, autoChannel: false });
    expect(home.counts.wifiWrites).toBe(1);
    const held = await Promise.all(['devices', 'tasks', 'faults'].map(list));
    expect(JSON.stringify(held)).not.toContain('secret');
    expect(await driver.readPassphrases()).toEqual({});
  });

  it('clears the passphrase later if the modem drops after taking it', async () => {
    const { home, driver, link, clock, list } = start();
    link.drop = (request) => {
      if (request.method === 'GET' && home.counts.wifiWrites) home.setFault('line-cut');
    };
    await change(driver, '2.4', { password: PASSWORD });
    expect(JSON.stringify(await list('devices'))).toContain('secret');
    home.setFault('line-cut', false);
    await clock.advance(HOUR);
    expect(JSON.stringify(await list('devices'))).not.toContain('secret');
  });

  it('writes a value that the stale cache already holds', async () => {
    const { home, driver } = start();
    const { id, ssid } = await networkOf(driver, '2.4');
    home.setWifi('2.4', { ssid: 'Changed at the modem' });
    await driver.execute({ type: 'wifi', networkId: id, settings: { ssid } });
    expect(home.networks()[0].ssid).toBe(ssid);
  });

  it('reports a refusal without the value, applies none of it and removes the task', async () => {
    const { home, driver, list } = start();
    const error = await change(driver, '2.4', { ssid: 'Never', password: 'tiny' }).catch((e) => e);
    expect(error.code).toBe('rejected');
    expect(error.message).not.toContain('tiny');
    expect(home.counts.wifiWrites).toBe(0);
    expect([await list('tasks'), await list('faults')]).toEqual([[], []]);
  });

  it('refuses a channel that the radio lacks, and goes back to automatic', async () => {
    const { driver } = start();
    await expect(change(driver, '2.4', { channel: 36 })).rejects.toMatchObject({
      code: 'rejected',
    });
    await change(driver, '2.4', { channel: 3 });
    await change(driver, '2.4', { channel: 'auto' });
    expect(await networkOf(driver, '2.4')).toMatchObject({ autoChannel: true, channel: 6 });
  });

  it('switches the guest network and no other', async () => {
    const { home, driver } = start();
    for (const enabled of [true, false]) {
      await change(driver, 'guest', { enabled });
      expect(home.networks().map((network) => network.enabled)).toEqual([
        true,
        true,
        true,
        enabled,
      ]);
    }
  });

  it("blocks and unblocks a device, and keeps another's entry", async () => {
    const { home, driver } = start();
    const [mac, other] = home.devices().flatMap((one) => (one.link === 'wifi' ? one.mac : []));
    home.setBlocked(other, true);
    await driver.execute({ type: 'block', mac, blocked: true });
    await driver.execute({ type: 'block', mac, blocked: true });
    expect(home.blockedMacs()).toEqual([other, mac]);
    expect(await driver.readBlocked(mac)).toBe(true);
    await driver.execute({ type: 'block', mac, blocked: false });
    expect(home.blockedMacs()).toEqual([other]);
    expect(await driver.readBlocked(mac)).toBe(false);
  });

  it('blocks several devices in two sessions, or as many as the list holds', async () => {
    const spec = ftthHome();
    const { home, driver, link } = homeOnAcs(
      { ...spec, modem: { ...spec.modem, maxBlocks: 3 } },
      dataModel,
    );
    const [mac, ...others] = home.devices().flatMap((one) => (one.link === 'wifi' ? one.mac : []));
    const command = { type: 'block', mac, others };
    await expect(driver.execute({ ...command, blocked: true })).rejects.toMatchObject({
      code: 'list-full',
    });
    expect(await driver.readBlockList()).toEqual([mac, others[0], others[1]]);
    expect(
      link.requests.filter(({ body }) => /instances|setParameterValues/.test(body)),
    ).toHaveLength(2);
    await driver.execute({ ...command, blocked: false });
    expect(home.blockedMacs()).toEqual([]);
  });

  it('restarts once, which shows in the uptime', async () => {
    const { home, driver, clock, client, id } = start();
    await driver.execute({ type: 'restart' });
    await clock.advance(2 * MINUTE);
    const [cached] = await client.readCached([id]);
    expect(home.counts.restarts).toBe(1);
    expect(cached.reading.modem.uptimeS).toBe(120);
  });

  it('withdraws a restart that a silent modem did not take', async () => {
    const { home, driver, clock, list } = start();
    home.setFault('line-cut');
    await expect(driver.execute({ type: 'restart' })).rejects.toMatchObject({
      code: 'unreachable',
    });
    home.setFault('line-cut', false);
    await clock.advance(MINUTE / 2);
    await driver.read(['modem']);
    expect([home.counts.restarts, await list('tasks')]).toEqual([0, []]);
  });

  it.each([1, 8, 40])('waits out a session of %d s, and calls again', async (seconds) => {
    const { home, driver, acs, id, list } = start();
    acs.holdSession(id, seconds * 1000);
    await driver.execute({ type: 'restart' });
    expect([home.counts.restarts, await list('tasks')]).toEqual([1, []]);
  });

  it('keeps the ACS from ordering a failed download again', async () => {
    const { home, driver, client, clock, acs, id } = start();
    await client.storeFirmware({ name: 'new.bin', bytes: new Uint8Array(8), version: '9.0' });
    home.setFault('firmware-fails');
    await driver.execute({ type: 'firmware', file: 'new.bin' });
    const faultsAfter = async (ms) => clock.advance(ms).then(client.findFailedDownloads);
    expect(await faultsAfter(3 * MINUTE)).toEqual([id]);
    // Left alone, it is ordered again.
    expect([await faultsAfter(10 * MINUTE), home.modem().update]).toEqual([[], 'running']);
    expect(await faultsAfter(3 * MINUTE)).toEqual([id]);
    acs.holdSession(id, 3000);
    await driver.dropFailedDownloads();
    expect([await faultsAfter(HOUR), home.modem().update]).toEqual([[], 'failed']);
  });

  it("withdraws a restart whose id was lost with the ACS's reply", async () => {
    const { home, driver, link } = start();
    link.drop = (request) => carries('reboot')(request) && 'reply';
    await expect(driver.execute({ type: 'restart' })).rejects.toMatchObject({ code: 'no-answer' });
    await driver.read(['modem']);
    expect(home.counts.restarts).toBe(0);
  });

  it('lets a task expire when the ACS was lost before it could be withdrawn', async () => {
    const { home, driver, link, clock } = start();
    link.reachable = () => !link.requests.some(carries('reboot'));
    await expect(driver.execute({ type: 'restart' })).rejects.toMatchObject({ code: 'no-answer' });
    link.reachable = undefined;
    await clock.advance(HOUR);
    await driver.read(['modem']);
    expect(home.counts.restarts).toBe(0);
  });

  it('installs stored firmware, and reports a failure that comes later', async () => {
    const { home, driver, client, clock } = start();
    const update = { type: 'firmware', file: 'box 9.0.bin' };
    await expect(driver.execute(update)).rejects.toMatchObject({ code: 'rejected' });
    await client.storeFirmware({ name: update.file, bytes: new Uint8Array(8), version: '9.0' });
    home.setFault('firmware-fails');
    await driver.execute(update);
    await clock.advance(3 * MINUTE);
    expect(await driver.firmwareFailure()).toContain('cwmp.9018');
    home.setFault('firmware-fails', false);
    await driver.execute(update);
    await clock.advance(3 * MINUTE);
    expect(await driver.firmwareFailure()).toBeNull();
    expect((await driver.read(['modem'])).modem.firmware).toBe('9.0');
  });

  it('measures the line, twice running', async () => {
    const { home, driver } = start();
    for (const url of ['http://speed.example/a', 'http://speed.example/a']) {
      expect((await driver.testDownload(url)).mbps).toBeCloseTo(940);
    }
    const { mbps } = await driver.testUpload('http://speed.example/up', 200e6);
    expect(mbps).toBeCloseTo(home.line().capacityUpKbps / 1000, 0);
  });

  it('tells a name that does not resolve from a host that does not answer', async () => {
    const { home, driver } = start();
    expect(await driver.ping('up.example', 3)).toMatchObject({
      outcome: 'ok',
      avgMs: 4,
    });
    expect(await driver.ping('192.0.2.1')).toMatchObject({
      outcome: 'no-answer',
      avgMs: null,
    });
    home.setFault('dns-failing');
    expect((await driver.ping('up.example')).outcome).toBe('dns-failure');
    expect(await driver.testDownload('http://up.example/')).toMatchObject({
      outcome: 'dns-failure',
      mbps: null,
    });
  });

  it('scans for neighbours', async () => {
    const { home, driver } = start();
    expect(await driver.scanNeighbours()).toEqual(
      home.neighbours().map(({ band, channel, rssiDbm }) => ({ band, channel, rssiDbm })),
    );
  });
});

it('moves to WPA3 only together with the passphrase, which it keeps apart', async () => {
  const { home, driver } = homeOnAcs(ftthHome(), 'TR-181');
  await change(driver, '2.4', { security: 'WPA2', password: PASSWORD });
  await expect(change(driver, '2.4', { security: 'WPA3' })).rejects.toMatchObject({
    code: 'rejected',
  });
  await change(driver, '2.4', { security: 'WPA3', password: PASSWORD });
  expect(home.networks()[0].security).toBe('WPA3');
});

describe("ZTE's filter", () => {
  const WLAN = 'InternetGatewayDevice.LANDevice.1.WLANConfiguration.1';
  const block = { type: 'block', mac: 'aa:bb:cc:00:00:01', blocked: true };
  const zte = (mode, ...rows) =>
    onAcs((acs) =>
      acs.addDump(
        [
          'Parameter,Object,Writable,Value,Value type',
          `${WLAN}.SSID,false,true,Home,xsd:string`,
          `${WLAN}.Channel,false,true,6,xsd:unsignedInt`,
          `${WLAN}.X_ZTE-COM_AccessControlMode,false,true,${mode},xsd:string`,
          `${WLAN}.X_ZTE-COM_AccessControl,true,true,,`,
          ...rows,
        ].join('\n'),
      ),
    );
  const OTHER = `${WLAN}.X_ZTE-COM_AccessControl.4.MACAddress,false,true,AA:BB:CC:00:00:02,xsd:string`;

  it('is switched on as a ban list', async () => {
    const { driver } = zte('Disabled');
    await driver.execute(block);
    expect(await driver.readBlocked(block.mac)).toBe(true);
  });

  it('is put back as it was when another network refuses', async () => {
    const second = WLAN.replace(/1$/, '5');
    const { driver, list } = zte(
      'Ban',
      `${second}.SSID,false,true,Home,xsd:string`,
      `${second}.Channel,false,true,36,xsd:unsignedInt`,
      `${second}.X_ZTE-COM_AccessControlMode,false,false,Disabled,xsd:string`,
      `${second}.X_ZTE-COM_AccessControl,true,true,,`,
    );
    await expect(driver.execute(block)).rejects.toMatchObject({ code: 'unsupported' });
    expect(await driver.readBlocked(block.mac)).toBe(false);
    expect(JSON.stringify(await list('devices'))).not.toContain(block.mac.toUpperCase());
  });

  it.each([
    ['Permit', 'rejected'],
    ['Disabled', 'list-dormant'],
  ])('is left alone when it is %s and lists others', async (mode, code) => {
    const { driver, link } = zte(mode, OTHER);
    await expect(driver.execute(block)).rejects.toMatchObject({ code });
    expect(link.requests.filter(({ body }) => /instances|setParameter/.test(body))).toEqual([]);
  });
});

describe.skipIf(noCaptures)('a real dump as a modem', () => {
  const dumped = (name) => onAcs((acs) => acs.addDump(capture(`dumps/${name}.csv`)));

  it.each(['nokia-g1425ga', 'tplink-ec220g5-v3', 'tplink-xx230v'])(
    '%s gets a protected guest network that stays the guest network',
    async (name) => {
      const { driver } = dumped(name);
      const { id } = await networkOf(driver, 'guest');
      await change(driver, 'guest', { ssid: 'Visitors', password: PASSWORD, enabled: true });
      const wanted = { id, ssid: 'Visitors', enabled: true, security: 'WPA2' };
      expect(await networkOf(driver, 'guest')).toMatchObject(wanted);
    },
  );

  it.each([
    ['huawei-eg8145x6-mesh', 'PreSharedKey'],
    ['nokia-g1425ga', 'KeyPassphrase'],
  ])('%s gets its passphrase in %s', async (name, leaf) => {
    const { driver, link } = dumped(name);
    await change(driver, '2.4', { password: PASSWORD });
    const { parameterValues } = JSON.parse(link.requests.find(carries('setParameterValues')).body);
    expect(parameterValues).toEqual([[expect.stringMatching(`PreSharedKey.1.${leaf}$`), PASSWORD]]);
  });

  it('runs on, restarts and scans', async () => {
    const { driver, clock } = dumped('huawei-eg8145x6-mesh');
    const uptimeS = async () => (await driver.read(['modem'])).modem.uptimeS;
    await clock.advance(MINUTE);
    expect(await uptimeS()).toBe(1289046 + 60);
    await driver.execute({ type: 'restart' });
    await clock.advance(MINUTE);
    expect(await uptimeS()).toBe(60);
    expect((await driver.scanNeighbours())[0]).toEqual({ band: '2.4', channel: 1, rssiDbm: -14 });
  });
});

describe("TR-181's own rules", () => {
  const [ROW, SECURITY] = ['Device.Hosts.AccessControl.1', 'Device.WiFi.AccessPoint.1.Security'];
  const mac = 'aa:bb:cc:00:00:01';
  const modem = (...rows) =>
    onAcs((acs) => acs.addDump(['Parameter,Object,Writable,Value,Value type', ...rows].join('\n')));

  it('blocks a device through its parental row, and gives the row back', async () => {
    const { driver, list } = modem(
      'Device.Hosts.AccessControl,true,true,,',
      `${ROW}.PhysAddress,false,true,${mac},xsd:string`,
      `${ROW}.Enable,false,true,true,xsd:boolean`,
      `${ROW}.AccessPolicy,false,true,Allow,xsd:string`,
      `${ROW}.ScheduleNumberOfEntries,false,false,1,xsd:unsignedInt`,
    );
    for (const blocked of [true, false]) {
      await driver.execute({ type: 'block', mac, blocked });
      expect(await driver.readBlocked(mac)).toBe(blocked);
      const table = (await list('devices'))[0].Device.Hosts.AccessControl;
      expect([table[1].AccessPolicy._value, table[2]]).toEqual([
        blocked ? 'Deny' : 'Allow',
        undefined,
      ]);
    }
  });

  it.each([
    [1, []],
    [2, ['DownloadDiagnosticMaxConnections,false,false,2', 'NumberOfConnections,false,true,1']],
    [4, ['DownloadDiagnosticMaxConnections,false,false,8', 'NumberOfConnections,false,true,1']],
  ])('asks for a file that suits %d connections', async (connections, leaves) => {
    const test = 'Device.IP.Diagnostics.DownloadDiagnostics';
    const { driver, link } = modem(
      `${test}.DiagnosticsState,false,true,None,xsd:string`,
      `${test}.DownloadURL,false,true,,xsd:string`,
      ...leaves.map((leaf) => `${test}.${leaf},xsd:unsignedInt`),
    );
    await driver.testDownload((count) => `http://speed.example/${count}`);
    expect(link.requests.find(carries('setParameterValues')).body).toContain(
      `example/${connections}`,
    );
  });

  it('requires protected frames with WPA3 alone', async () => {
    const { driver, list } = modem(
      'Device.WiFi.Radio.1.Channel,false,true,6,xsd:unsignedInt',
      'Device.WiFi.SSID.1.SSID,false,true,Home,xsd:string',
      `${SECURITY}.ModeEnabled,false,true,WPA2-Personal,xsd:string`,
      `${SECURITY}.ModesSupported,false,false,"WPA2-Personal,WPA3-Personal,WPA3-Personal-Transition",xsd:string`,
      `${SECURITY}.MFPConfig,false,true,Disabled,xsd:string`,
    );
    const found = [];
    for (const security of ['WPA3', 'mixed', 'WPA3', 'WPA2']) {
      await change(driver, '2.4', { security });
      found.push((await list('devices'))[0].Device.WiFi.AccessPoint[1].Security.MFPConfig._value);
    }
    expect(found).toEqual(['Required', 'Optional', 'Required', 'Optional']);
  });
});
