import { describe, expect, test } from 'vitest';
import { capture, captureNames, noCaptures } from '../../../../test-support/captures.js';
import { scriptedModem, withHosts, withMesh } from './support.js';

const soap = (name) => capture(`tr064/soap/${name}.xml`);
const descriptionOf = (model) => ({
  '/tr64desc.xml': capture(`tr064/desc/${model}.tr64desc.xml`),
  '/igddesc.xml': capture('tr064/desc/7590-7.10.igddesc.xml'),
});
const box = (model, { actions, files } = {}) =>
  scriptedModem({ actions, files: { ...descriptionOf(model), ...files } });

describe.skipIf(noCaptures)('real TR-064 replies', () => {
  test.each([
    ['7530-8.02', 'FRITZ!Box 7530', '112233445566', '11:22:33:44:55:66'],
    ['7590-7.57', 'FRITZ!Box 7590', '112233445566', '11:22:33:44:55:66'],
    ['6490-cable-7.57', 'FRITZ!Box 6490 Cable', '112233445566', '11:22:33:44:55:66'],
    ['7590-7.10', 'FRITZ!Box 7590', null, '02:00:00:00:00:01'],
    ['7390', 'FRITZ!Box Fon WLAN 7390', null, '02:00:00:00:00:01'],
  ])('%s is identified with one request and no login', async (file, model, serial, mac) => {
    const modem = box(file);
    expect(await modem.driver.identify()).toEqual({ model, serial, mac });
    expect(modem.urls).toHaveLength(1);
  });

  test.each([
    ['7530-8.02', ['wifi', 'wifi-channel', 'read-passphrase', 'restart', 'firmware', 'block']],
    ['7590-7.57', ['wifi', 'wifi-channel', 'read-passphrase']],
  ])('capabilities follow the action lists that %s serves', async (model, capabilities) => {
    const lists = captureNames(`tr064/scpd/${model}`).map((name) => [
      `/${name}`,
      capture(`tr064/scpd/${model}/${name}`),
    ]);
    const modem = box(model, { files: Object.fromEntries(lists) });
    expect(await modem.driver.capabilities()).toEqual(capabilities);
  });

  test('device information is read, and its log left behind', async () => {
    const actions = { 'DeviceInfo#GetInfo': soap('7530ax.DeviceInfo.GetInfo.with-log') };
    expect(await box('7530-8.02', { actions }).read('modem')).toEqual({
      manufacturer: 'AVM',
      model: 'FRITZ!Box 7530 AX',
      serial: 'aabbccddeeff',
      firmware: '256.08.00',
      uptimeS: 86446,
      mac: '11:22:33:44:55:66',
      offeredFirmware: null,
    });
    actions['DeviceInfo#GetInfo'] = soap('mock.DeviceInfo.GetInfo');
    expect(await box('7590-7.57', { actions }).read('modem')).toMatchObject({ uptimeS: 2058438 });
  });

  const dslActions = () => ({
    'WANCommonInterfaceConfig#GetCommonLinkProperties': soap(
      'mock.WANCommonInterfaceConfig.GetCommonLinkProperties',
    ),
    'WANDSLInterfaceConfig#GetInfo': soap('mock.WANDSLInterfaceConfig.GetInfo'),
    'WANDSLInterfaceConfig#GetStatisticsTotal': soap(
      'mock.WANDSLInterfaceConfig.GetStatisticsTotal',
    ),
    'WANPPPConnection#GetInfo': soap('mock.WANPPPConnection.GetInfo'),
  });

  test('a DSL line gives its sync rates, not the PPP ones', async () => {
    expect(await box('7590-7.57', { actions: dslActions() }).read('line')).toMatchObject({
      access: 'dsl',
      state: 'up',
      online: true,
      downKbps: 249065,
      upKbps: 46719,
      attainableUpKbps: 48873,
      snrDownDb: 6,
      snrUpDb: 8,
      attenuationDownDb: 14,
      crcErrors: 53,
      resyncs: 2,
      sessionUptimeS: 369434,
      wanAddress: '203.0.113.33',
    });
  });

  test('a challenge that comes with HTTP 200 is answered, and the next nonce used', async () => {
    const actions = {
      ...dslActions(),
      'WANPPPConnection#GetInfo': ({ header }) =>
        soap(
          header.ClientAuth ? '7390.WANPPPConnection.GetInfo.authenticated' : '7390.challenge-503',
        ),
    };
    const modem = box('7590-7.10', { actions });
    expect(await modem.read('line')).toMatchObject({ sessionUptimeS: 11076 });
    expect(modem.calls.at(-1).header.ClientAuth.Nonce).toBe('F19555A7A416CB14');
    await modem.read('line');
    expect(modem.calls.at(-1).header.ClientAuth.Nonce).toBe('4E1204CF7B2F0453');
  });

  test('a DSL service that is listed but refused leaves the link rates', async () => {
    const refusal = soap('6591.fault-401.dsl-on-cable-box');
    const actions = { ...dslActions(), 'WANDSLInterfaceConfig#GetInfo': refusal };
    const line = await box('6490-cable-7.57', { actions }).read('line');
    expect(line).toMatchObject({ state: 'up', online: true, downKbps: 253247, snrDownDb: null });
  });

  test('light levels of 0 on a good fibre line are unknown', async () => {
    const actions = {
      'WANCommonInterfaceConfig#GetCommonLinkProperties': {
        WANAccessType: 'X_AVM-DE_Fiber',
        PhysicalLinkStatus: 'Up',
      },
      'X_AVM-DE_WANFiber#GetInfo': soap('mock.WANFiber.GetInfo'),
    };
    const modem = scriptedModem({ actions });
    expect(await modem.read('line')).toMatchObject({
      state: 'up',
      rxPowerDbm: null,
      txPowerDbm: null,
    });
    expect(modem.calls.map(({ service }) => service)).toContain('X_AVM-DE_WANFiber');
  });

  test('traffic comes from the 64-bit counters, with no login', async () => {
    const reply = soap('mock.igd-WANCommonInterfaceConfig.GetAddonInfos');
    const modem = box('7590-7.10', {
      actions: { 'igd:WANCommonInterfaceConfig#GetAddonInfos': reply },
    });
    expect(await modem.read('traffic')).toEqual({
      downBytesPerS: 10893,
      upBytesPerS: 178,
      rxBytes: 554484531337,
      txBytes: 129497283207,
      counterBits: 64,
    });
    expect(modem.urls.at(-1)).toMatch(/\/igdupnp\/control\/WANCommonIFC1$/);
    expect(modem.calls[0].header).toBeUndefined();
  });

  test('a network and its passphrase are read', async () => {
    const actions = {
      'WLANConfiguration#GetInfo': soap('mock.WLANConfiguration.GetInfo'),
      'WLANConfiguration#GetSecurityKeys': soap('mock.WLANConfiguration.GetSecurityKeys'),
    };
    const modem = box('7390', { actions });
    expect(await modem.read('networks')).toMatchObject([
      {
        band: '2.4',
        main: true,
        ssid: 'MOCK1234',
        enabled: true,
        channel: 13,
        bssid: null,
        security: 'WPA2',
        securityChoices: ['WPA2', 'mixed'],
      },
    ]);
    expect(await modem.driver.readPassphrases()).toEqual({
      'WLANConfiguration:1': 'MY_GREAT_WIFI_PSK',
    });
  });

  test('the host list gives devices, with its repeater apart', async () => {
    const { files, actions } = withHosts(capture('tr064/lists/devicehostlist.xml'));
    actions['WLANConfiguration#GetTotalAssociations'] = soap(
      'mock.WLANConfiguration.GetTotalAssociations',
    );
    actions['WLANConfiguration#GetGenericAssociatedDeviceInfo'] = soap('fault-713');
    const { devices, repeaters } = await box('7590-7.57', { files, actions }).driver.read([
      'devices',
      'repeaters',
    ]);
    expect(devices).toMatchObject([
      {
        name: 'MacBook',
        active: true,
        link: 'wifi',
        linkDownKbps: 866000,
        band: null,
        blocked: false,
        rxBytes: null,
      },
      { name: 'phone-1', active: false, linkDownKbps: null },
      { name: 'raspberrypi', mac: '02:00:00:00:00:14', link: 'cable', ip: '192.168.178.49' },
    ]);
    expect(repeaters).toMatchObject([
      {
        id: '02:00:00:00:00:12',
        model: 'FRITZ!Repeater 1200',
        backhaul: 'cable',
        backhaulKbps: 100000,
      },
    ]);
  });

  test.each([
    ['schema-7.8.one-repeater', [['device#17', 'wifi', 975000]]],
    ['schema-4.11.wifi-repeater', [['slave1', 'wifi', 975000]]],
    [
      'schema-4.11.two-wired-repeaters',
      [
        ['slave1', 'cable', null],
        ['slave2', 'cable', null],
      ],
    ],
  ])('the mesh %s hangs its repeaters off the modem', async (name, expected) => {
    const modem = box('7590-7.57', {
      files: { '/meshlist.json?sid=123456789abcdef': capture(`tr064/mesh/${name}.json`) },
      actions: { 'Hosts#X_AVM-DE_GetMeshListPath': soap('mock.Hosts.X_AVM-DE_GetMeshListPath') },
    });
    expect(await modem.read('repeaters')).toMatchObject(
      expected.map(([name, backhaul, backhaulKbps]) => ({
        name,
        backhaul,
        backhaulKbps,
        parentId: null,
        online: true,
        backhaulRssiDbm: null,
      })),
    );
  });

  test('a mesh without addresses does not list the host list’s repeater a second time', async () => {
    const hosts = withHosts(capture('tr064/lists/devicehostlist.xml'));
    const modem = scriptedModem(
      withMesh(capture('tr064/mesh/schema-7.8.one-repeater.json'), hosts),
    );
    expect(await modem.read('repeaters')).toHaveLength(1);
  });

  test.each(['fault-401.tr064-switched-off', 'mock.fault-401.padded'])(
    '%s means that apps are shut out',
    async (name) => {
      const actions = {
        'DeviceInfo#GetInfo': soap('mock.DeviceInfo.GetInfo'),
        'DeviceConfig#Reboot': soap(name),
      };
      await expect(
        box('7530-8.02', { actions }).driver.execute({ type: 'restart' }),
      ).rejects.toMatchObject({ code: 'apps-disabled' });
    },
  );

  test.each(['7390.DeviceInfo.GetSecurityPort', 'mock.WANFiber.GetStatistics'])(
    '%s is no answer to another action',
    async (name) => {
      const modem = box('7530-8.02', { actions: { 'DeviceInfo#GetInfo': soap(name) } });
      await expect(modem.read('modem')).rejects.toThrow('GetInfo is XML, but not an answer to it');
    },
  );
});
