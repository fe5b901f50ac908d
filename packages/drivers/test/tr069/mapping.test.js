// Modems of which there is no dump, written from the data models and vendors' known leaves.
import { readingSchema } from '@modem/core';
import { COLLECTED_PATHS, mapDevice } from '@modem/drivers/tr069';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deviceOf, IGD, readingOf } from './trees.js';

const WAN = `${IGD}.WANDevice.1`;
const WLAN = `${IGD}.LANDevice.1.WLANConfiguration.1`;
const MAC = 'aa:bb:cc:00:00:01';

describe('the line', () => {
  const dsl = (Status) => ({
    [`${WAN}.WANCommonInterfaceConfig`]: { WANAccessType: 'DSL', PhysicalLinkStatus: 'Up' },
    [`${WAN}.WANDSLInterfaceConfig`]: {
      Status,
      DownstreamCurrRate: 17_200,
      UpstreamCurrRate: 1020,
      DownstreamNoiseMargin: 61,
      DownstreamAttenuation: 295,
      'Stats.Total': { CRCErrors: 12, LinkRetrain: 4294967295 },
    },
  });

  it('reads TR-098 DSL', () => {
    expect(readingOf(dsl('Up')).line).toMatchObject({
      access: 'dsl',
      state: 'up',
      downKbps: 17_200,
      upKbps: 1020,
      snrDownDb: 6.1,
      attenuationDownDb: 29.5,
      crcErrors: 12,
      resyncs: null,
    });
  });

  it.each([
    ['EstablishingLink', 'training'],
    ['NoSignal', 'down'],
  ])("drops the last session's rates when DSL says %s", (status, state) => {
    expect(readingOf(dsl(status)).line).toMatchObject({ state, downKbps: null, snrDownDb: null });
  });

  it.each([
    [`${WAN}.X_ZTE-COM_WANPONInterfaceConfig.RXPower`, '-21.35', -21.35],
    [`${WAN}.X_FH_GponInterfaceConfig.RXPower`, '-19.2 dBm', -19.2],
    [`${WAN}.X_CT-COM_EponInterfaceConfig.RXPower`, 100, -20],
    ['Device.Optical.Interface.1.OpticalSignalLevel', -23_500, -23.5],
    ['Device.XPON.ONU.1.ANI.1.Transceiver.1.RxPower', -187, -18.7],
  ])('reads light from %s', (path, value, rxPowerDbm) => {
    expect(readingOf({ [path]: value }).line).toMatchObject({ access: 'fibre', rxPowerDbm });
  });

  it("reads Zyxel's 4G anchor as 4G, and leaves out an unscaled SINR", () => {
    const cell = {
      Status: 'Up',
      CurrentAccessTechnology: 'NR-NSA EN-DC',
      RSRP: 0,
      X_ZYXEL_RSRP: -88,
      X_ZYXEL_SINR: 138,
      X_ZYXEL_CurrentBand: 'LTE_BC28',
    };
    expect(readingOf({ 'Device.Cellular.Interface.1': cell }).line).toMatchObject({
      access: 'cellular',
      rsrpDbm: -88,
      sinrDb: null,
      band: 'B28',
      nr: null,
    });
  });

  it("does not take the ACS's own connection for the customer's", () => {
    const connections = {
      'WANIPConnection.1': { ConnectionStatus: 'Connected', X_HW_SERVICELIST: 'TR069' },
      'WANPPPConnection.3': { ConnectionStatus: 'Disconnected', X_HW_SERVICELIST: 'INTERNET' },
    };
    expect(readingOf({ [`${WAN}.WANConnectionDevice.2`]: connections }).line.online).toBe(false);
  });

  it('cannot tell whether a bridge is online', () => {
    const bridge = { ConnectionStatus: 'Connected', ConnectionType: 'IP_Bridged' };
    const { line } = readingOf({
      ...dsl('Up'),
      [`${WAN}.WANConnectionDevice.1.WANIPConnection.1`]: bridge,
    });
    expect(line.online).toBeNull();
  });

  it.each([
    ['203.0.113.9', true],
    ['0.0.0.0', false],
  ])('finds a TR-181 WAN through its layers, with the address %s', (IPAddress, online) => {
    const { line } = readingOf({
      'Device.IP.Interface.1': { Status: 'Up', 'IPv4Address.1.IPAddress': '192.168.1.1' },
      'Device.IP.Interface.2': {
        Status: 'Up',
        LowerLayers: 'Ethernet.Link.2',
        'IPv4Address.1': { IPAddress },
      },
      'Device.Ethernet.Link.2.LowerLayers': 'Device.PTM.Link.1',
    });
    expect(line.online).toBe(online);
  });
});

describe('devices', () => {
  const station = (leaves) =>
    readingOf({
      [WLAN]: { SSID: 'Home', Channel: 6 },
      [`${WLAN}.AssociatedDevice.7`]: { AssociatedDeviceMACAddress: MAC, ...leaves },
    }).devices[0];

  it.each([
    [{ X_TP_StaSignalStrength: '-41' }, -41],
    [{ AssociatedDeviceRssi: -63 }, -63],
    [{ 'X_ZTE-COM_RSSI': '-70dBm' }, -70],
    [{ RSSI: 4, SignalStrength: 0 }, null],
  ])('reads the signal in %j', (leaves, rssiDbm) => {
    expect(station(leaves).rssiDbm).toBe(rssiDbm);
  });

  it.each([
    [1000, 1000],
    [28_000, 28_000],
    [433, 433_000],
    [1201, 1_201_000],
    [0, null],
  ])('reads a link rate of %d', (LastDataDownlinkRate, kbps) => {
    expect(station({ LastDataDownlinkRate }).linkDownKbps).toBe(kbps);
  });

  it("reads Huawei's station counters the other way round", () => {
    const counted = { BytesSent: 10, BytesReceived: 900 };
    expect(station({ StaDeviceStats: counted })).toMatchObject({ rxBytes: 900, txBytes: 10 });
    expect(station({ Stats: counted })).toMatchObject({ rxBytes: 10, txBytes: 900 });
  });

  it('follows an EasyMesh chain, and a device that has roamed along it', () => {
    const [modem, first, second] = ['01', '02', '03'].map((end) => `dd:00:00:00:00:${end}`);
    const backhaul = (BackhaulDeviceID) => ({
      LinkType: 'Wi-Fi',
      BackhaulDeviceID,
      'Stats.SignalStrength': 100,
    });
    const { devices, repeaters } = readingOf({
      'Device.WiFi': {
        'Radio.1.OperatingFrequencyBand': '2.4GHz',
        'SSID.1.SSID': 'Home',
        'AccessPoint.1.AssociatedDevice.1': { MACAddress: MAC, Active: false, SignalStrength: -85 },
      },
      'Device.WiFi.DataElements.Network': {
        ControllerID: modem,
        'Device.1': { ID: first, 'MultiAPDevice.Backhaul': backhaul(modem) },
        'Device.2': { ID: modem },
        'Device.3': { ID: second, 'MultiAPDevice.Backhaul': backhaul(first) },
        'Device.3.Radio.1.CurrentOperatingClassProfile.1.Class': 128,
        'Device.3.Radio.1.BSS.1.STA.1': { MACAddress: MAC.toUpperCase(), SignalStrength: 120 },
      },
      'Device.Hosts.Host.1': { PhysAddress: first, Active: true },
    });
    expect(repeaters).toMatchObject([
      { id: first, parentId: null, backhaulRssiDbm: -60 },
      { id: second, parentId: first },
    ]);
    expect(devices).toMatchObject([
      { mac: MAC, active: true, band: '5', rssiDbm: -50, repeaterId: second },
    ]);
  });

  it.each([
    ['2.4G', 'wifi'],
    ['5GHz', 'wifi'],
    ['IEEE 802.11ax', 'wifi'],
    ['IEEE 802.3ab', 'cable'],
    ['2.5G Ethernet', 'cable'],
  ])('takes a backhaul over %s for %s', (medium, backhaul) => {
    const agent = { AL_MAC: MAC, 'Backhaul.MediaType': medium };
    const { repeaters } = readingOf({
      [`${IGD}.X_ZTE-COM_EasyMesh.NetworkTopology.Agent.1`]: agent,
    });
    expect(repeaters).toMatchObject([{ id: MAC, backhaul }]);
  });

  it('takes a Deny row for a block, whatever its schedule', () => {
    const blocked = (row) =>
      mapDevice({
        Device: {
          Hosts: {
            ...deviceOf({ 'Host.1.PhysAddress': MAC }),
            AccessControl: {
              _writable: true,
              ...deviceOf({ 1: { PhysAddress: MAC, Enable: true, ...row } }),
            },
          },
        },
      }).reading.devices[0].blocked;
    expect(blocked({ AccessPolicy: 'Deny' })).toBe(true);
    expect(blocked({ AccessPolicy: 'Allow' })).toBe(false);
    expect(blocked({ AccessPolicy: 'Deny', 'Schedule.1.Day': 'Monday' })).toBe(true);
  });
});

describe('networks', () => {
  const network = (leaves) => readingOf({ [WLAN]: { SSID: 'Home', ...leaves } }).networks[0];

  it.each([
    ['1-3,6', [1, 2, 3, 6]],
    ['56-104', [56, 60, 64, 100, 104]],
    ['36,40,44;36,40', [36, 40, 44]],
  ])('reads the channel list %s', (PossibleChannels, channels) => {
    expect(network({ PossibleChannels }).possibleChannels).toEqual(channels);
  });

  it('finds the channel in use when the setting is 0', () => {
    expect(network({ Channel: 0, ChannelsInUse: '44' })).toMatchObject({ band: '5', channel: 44 });
  });
});

it('dates a part by its own leaves, not by what every Inform carries', () => {
  const dated = (_value, _timestamp) => ({ _value, _timestamp });
  const [old, recent] = ['2026-01-01T10:00:00.000Z', '2026-01-02T10:00:00.000Z'];
  const DeviceInfo = { UpTime: dated(60, old), SoftwareVersion: dated('1.0', recent) };
  const cached = mapDevice({ _lastInform: recent, Device: { DeviceInfo } });
  expect([cached.reading.parts.modem.observedAt, cached.lastInformAt]).toEqual([old, recent]);
});

it('gives a valid reading for any values at the paths that it reads', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(MAC, 'Up', '5GHz', 'Device.IP.Interface.1', 'constructor', 1e308, -1),
  );
  fc.assert(
    fc.property(fc.array(value, { minLength: 1, maxLength: 13 }), (values) => {
      const device = {};
      const paths = COLLECTED_PATHS.flatMap((path) => [path, `${path}.*.MACAddress`]);
      paths.forEach((path, index) => {
        const names = path.replaceAll('*', '1').split('.');
        const leaf = names.reduce((parent, name) => (parent[name] ??= {}), device);
        leaf._value = leaf._timestamp = values[index % values.length];
      });
      expect(readingSchema.safeParse(mapDevice(device).reading).error).toBeUndefined();
    }),
  );
});
