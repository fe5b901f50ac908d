import { describe, expect, test } from 'vitest';
import {
  fault,
  list,
  scriptedModem,
  URL_OF_MODEM,
  wifiActions,
  withHosts,
  withMesh,
} from './support.js';

const COMMON = 'WANCommonInterfaceConfig#GetCommonLinkProperties';
const ADDON = 'igd:WANCommonInterfaceConfig#GetAddonInfos';
const link = (WANAccessType, down, up) => ({
  WANAccessType,
  PhysicalLinkStatus: 'Up',
  Layer1DownstreamMaxBitRate: down,
  Layer1UpstreamMaxBitRate: up,
});
const lineOf = (actions) => scriptedModem({ actions }).read('line');

describe('the line', () => {
  test('a cable box is not asked about DSL, and uses its IP connection', async () => {
    const modem = scriptedModem({
      actions: {
        [COMMON]: link('X_AVM-DE_Cable', 1_126_400_000, 1_000_000),
        'WANPPPConnection#GetInfo': { ConnectionStatus: 'Unconfigured' },
        'WANIPConnection#GetStatusInfo': { ConnectionStatus: 'Connected', Uptime: 90 },
      },
    });
    expect(await modem.read('line')).toMatchObject({
      access: 'cable',
      online: true,
      sessionUptimeS: 90,
      downKbps: 1_126_400,
      upKbps: 1000,
      snrDownDb: null,
    });
    expect(modem.calls.map(({ service }) => service)).not.toContain('WANDSLInterfaceConfig');
    modem.calls.length = 0;
    await modem.read('line');
    expect(modem.calls).toHaveLength(2);
  });

  test.each([
    ['2500000000', 2_500_000],
    ['', null],
  ])('a false fibre rate gives way to the 64-bit rate "%s"', async (wide, downKbps) => {
    const line = await lineOf({
      [COMMON]: link('X_AVM-DE_Fiber', 1_000_000, 1_000_000),
      [ADDON]: { X_AVM_DE_Layer1DownstreamMaxBitRate64: wide },
      'WANIPConnection#GetInfo': { ConnectionStatus: 'Connected' },
    });
    expect(line).toMatchObject({ state: 'up', online: true, downKbps, upKbps: null });
  });

  test('DSL sync wins over every other rate', async () => {
    const line = await lineOf({
      [COMMON]: link('DSL', 9_000_000, 9_000_000),
      'WANCommonInterfaceConfig#X_AVM-DE_GetOnlineMonitor': { max_ds: 9_000_000 },
      'WANDSLInterfaceConfig#GetInfo': { Status: 'Up', DownstreamCurrRate: 100_000 },
      'WANPPPConnection#GetInfo': {
        ConnectionStatus: 'Connected',
        DownstreamMaxBitRate: 68_038_668,
      },
    });
    expect(line.downKbps).toBe(100_000);
  });

  test('the zeros of a DSL line that is training are not figures', async () => {
    const line = await lineOf({
      [COMMON]: { WANAccessType: 'DSL', PhysicalLinkStatus: 'Down' },
      'WANDSLInterfaceConfig#GetInfo': { Status: 'EstablishingLink', DownstreamNoiseMargin: 0 },
      'WANPPPConnection#GetInfo': {
        ConnectionStatus: 'Disconnected',
        ExternalIPAddress: '0.0.0.0',
      },
    });
    expect(line).toMatchObject({
      state: 'training',
      online: false,
      snrDownDb: null,
      wanAddress: null,
    });
  });

  test('a mobile box gives its signal, and a session that nothing reports is unknown', async () => {
    const line = await lineOf({
      [COMMON]: link('X_AVM-DE_LTE', 0, 0),
      'X_AVM-DE_WANMobileConnection#GetInfoEx': { SignalRSRP0: -91 },
    });
    expect(line).toMatchObject({ access: 'cellular', rsrpDbm: -91, downKbps: null, online: null });
  });
});

test('32-bit counters are passed on as the modem gives them', async () => {
  const actions = { [ADDON]: { TotalBytesReceived: -2147482296, TotalBytesSent: 4294967295 } };
  expect(await scriptedModem({ actions }).read('traffic')).toMatchObject({
    rxBytes: -2147482296,
    txBytes: 4294967295,
    counterBits: 32,
    downBytesPerS: null,
  });
});

describe('networks', () => {
  test('the guest is found by its type, and a second 5 GHz radio is not a main one', async () => {
    const networks = await scriptedModem({ actions: wifiActions() }).read('networks');
    expect(networks.map(({ band, main }) => [band, main])).toEqual([
      ['2.4', true],
      ['5', true],
      ['5', false],
      ['guest', true],
    ]);
  });

  test.each([{ Status: 'Disabled' }, { Status: 'Up', X_WLANGlobalEnable: 0 }])(
    'a network stored as enabled is off while %o',
    async (state) => {
      const networks = await scriptedModem({ actions: wifiActions({ Enable: 1, ...state }) }).read(
        'networks',
      );
      expect(networks.map(({ enabled }) => enabled)).toEqual([false, false, false, false]);
    },
  );

  test('no network is called main while the modem withholds which is the guest', async () => {
    const actions = { ...wifiActions(), 'WLANConfiguration#X_AVM-DE_GetWLANExtInfo': fault(606) };
    const { networks, parts } = await scriptedModem({ actions }).driver.read(['networks']);
    expect([networks, parts.networks.absent]).toEqual([null, 'refused']);
  });
});

describe('devices', () => {
  const host = (index, more) => ({
    MACAddress: `02:00:00:00:01:0${index}`,
    Active: 1,
    HostName: `host${index}`,
    InterfaceType: '802.11',
    ...more,
  });

  test('a list that shrinks while it is read ends early', async () => {
    const actions = {
      'Hosts#GetHostNumberOfEntries': { HostNumberOfEntries: 9 },
      'Hosts#GetGenericHostEntry': ({ args }) =>
        args.NewIndex === '8' ? fault(713) : host(args.NewIndex),
    };
    expect(await scriptedModem({ actions }).read('devices')).toHaveLength(8);
  });

  test('each device is listed once, and the modem and hosts without a MAC never', async () => {
    const hosts = [
      host(1, { Active: 0 }),
      host(1, { HostName: 'PC-192-168-178-20' }),
      host(1, { Active: 0 }),
      host(2, { MACAddress: '' }),
      host(3, { MACAddress: '02:00:00:00:00:01' }),
    ];
    expect(await scriptedModem(withHosts(list(hosts))).read('devices')).toMatchObject([
      { mac: '02:00:00:00:01:01', active: true, name: null },
    ]);
    expect(await scriptedModem(withHosts('<List></List>')).read('devices')).toEqual([]);
  });

  test('a signal of 0-100 is never passed off as dBm', async () => {
    const { files, actions } = withHosts(list([host(1)]));
    const station = {
      AssociatedDeviceMACAddress: '02:00:00:00:01:01',
      'X_AVM-DE_SignalStrength': 62,
      'X_AVM-DE_Speed': 433,
      AssociatedDeviceChannel: 44,
    };
    files['/stations'] = list([station]);
    actions['WLANConfiguration#X_AVM-DE_GetWLANDeviceListPath'] = {
      X_WLANDeviceListPath: '/stations',
    };
    expect(await scriptedModem({ files, actions }).read('devices')).toMatchObject([
      { signalPercent: 62, rssiDbm: null, band: '5', linkDownKbps: 433_000 },
    ]);
  });

  test('a lapsed session id is renewed', async () => {
    const modem = scriptedModem(withHosts(list([host(1)])));
    await modem.read('devices');
    modem.files['/hosts?sid=1'] = '<html>Log in</html>';
    modem.files['/hosts?sid=2'] = list([host(1), host(2)]);
    modem.actions['Hosts#X_AVM-DE_GetHostListPath'] = { X_HostListPath: '/hosts?sid=2' };
    expect(await modem.read('devices')).toHaveLength(2);
  });

  test.each(['http://fritz.box:49000/list?sid=1', '//other.invalid/list?sid=1', 'list?sid=1'])(
    'the path %s is fetched from the modem itself',
    async (X_HostListPath) => {
      const modem = scriptedModem({
        files: { '/list?sid=1': list([host(1)]) },
        actions: { 'Hosts#X_AVM-DE_GetHostListPath': { X_HostListPath } },
      });
      expect(await modem.read('devices')).toHaveLength(1);
      expect(new Set(modem.urls.map((url) => new URL(url).origin))).toEqual(
        new Set([URL_OF_MODEM]),
      );
    },
  );

  test('mesh links are read from whichever end is upstream', async () => {
    const hop = (one, two, more) => ({
      state: 'CONNECTED',
      node_1_uid: one,
      node_2_uid: two,
      ...more,
    });
    const node = (index, mesh_role, type, ...node_links) => ({
      uid: `n${index}`,
      device_name: 'same name',
      device_mac_address: `02:00:00:00:01:0${index}`,
      mesh_role,
      node_interfaces: [
        { uid: `i${index}`, name: type === 'WLAN' ? 'AP:5G:0' : 'LAN:1', type, node_links },
      ],
    });
    const nodes = [
      node(0, 'master', 'LAN', hop('n0', 'n1')),
      node(1, 'unknown', 'LAN', hop('n2', 'n1')),
      node(
        2,
        'slave',
        'WLAN',
        hop('n3', 'n2', {
          cur_data_rate_rx: 300,
          cur_data_rate_tx: 100,
          rx_rcpi: -60,
          tx_rcpi: -70,
        }),
      ),
      node(
        3,
        'slave',
        'WLAN',
        hop('n3', 'n4', { node_interface_1_uid: 'i3', rx_rcpi: 255, tx_rcpi: 255 }),
      ),
      node(4, 'unknown', 'WLAN'),
      node(5, 'slave', 'WLAN', hop('n0', 'n5', { state: 'DISCONNECTED' })),
    ];
    const hosts = withHosts(list([host(2), host(4, { InterfaceType: 'Ethernet' })]));
    const { devices, repeaters } = await scriptedModem(
      withMesh(JSON.stringify({ nodes }), hosts),
    ).driver.read(['devices', 'repeaters']);
    expect(repeaters).toMatchObject([
      { id: '02:00:00:00:01:02', parentId: null, backhaul: 'cable', online: true },
      { parentId: '02:00:00:00:01:02', backhaul: 'wifi', backhaulKbps: 300, backhaulRssiDbm: -70 },
      { online: false, backhaul: null },
    ]);
    expect(devices).toMatchObject([
      { link: 'wifi', band: '5', rssiDbm: null, repeaterId: '02:00:00:00:01:03' },
    ]);
  });
});

test('voice accounts are found past an empty slot, and their password left behind', async () => {
  const account = {
    VoIPRegistrar: 'sip.example',
    VoIPNumber: '007',
    VoIPUsername: 'ann',
    VoIPPassword: 'hush',
    X_VoIPStatus: 'not registered',
  };
  const actions = {
    'X_VoIP#GetExistingVoIPNumbers': { ExistingVoIPNumbers: 1 },
    'X_VoIP#X_AVM-DE_GetVoIPAccount': ({ args }) =>
      args.NewVoIPAccountIndex === '2' ? account : fault(713),
  };
  expect(await scriptedModem({ actions }).read('voice')).toEqual([
    { state: 'unregistered', registrar: 'sip.example', number: '007', userName: 'ann' },
  ]);
});

test('a refused part does not fail the rest', async () => {
  const actions = {
    'DeviceInfo#GetInfo': { UpTime: 5 },
    'X_VoIP#GetExistingVoIPNumbers': fault(606),
  };
  const { modem, parts } = await scriptedModem({ actions }).driver.read(['voice', 'usb', 'modem']);
  expect([parts.voice.absent, parts.usb.absent, modem.uptimeS]).toEqual([
    'refused',
    'unsupported',
    5,
  ]);
});
