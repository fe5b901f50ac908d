import { describe, expect, test } from 'vitest';
import { changeWifi } from '../src/tr069/commands/wifi';
import { rootOf } from '../src/tr069/tree';
import { response, scripted } from './hilink/support.js';
import { list, scriptedModem, withHosts, withMesh } from './tr064/support.js';
import { deviceOf, IGD, readingOf } from './tr069/trees.js';

const mac = (index) => `02:00:00:00:03:0${index}`;
const HOME = { name: 'home' };
const OPEN = { 'Security.ModeEnabled': 'None' };

/** One radio with these networks. One with `dummy` has no access point. */
const radioWith = (...networks) =>
  Object.assign(
    { 'Device.WiFi.Radio.1.OperatingFrequencyBand': '5GHz' },
    ...networks.map(({ name, dummy, ...leaves }, at) => {
      const SSIDReference = `Device.WiFi.SSID.${at + 1}`;
      const accessPoint = {
        SSIDReference,
        Enable: true,
        'Security.ModeEnabled': 'WPA2-Personal',
        ...leaves,
      };
      return {
        [SSIDReference]: { SSID: name },
        ...(!dummy && { [`Device.WiFi.AccessPoint.${at + 11}`]: accessPoint }),
      };
    }),
  );
const managed = (parameters) =>
  readingOf(parameters).networks.flatMap(({ main, band, ssid }) => (main ? `${band} ${ssid}` : []));

const NOT_OURS = [
  { name: 'dummy', dummy: true },
  { name: 'mesh', MultiAPType: 'BackhaulBSS' },
  { name: 'flagged', X_CISCO_COM_BssHotSpot: true },
  { name: 'Operator Hotspot', ...OPEN },
  { name: 'staff', 'Security.ModeEnabled': 'WPA2-Enterprise' },
];

describe.each(NOT_OURS)('the network $name', (network) => {
  test('is neither main nor guest', () => {
    expect(managed(radioWith(network, HOME))).toEqual(['5 home']);
    expect(managed(radioWith(HOME, { ...network, IsolationEnable: true }))).toEqual(['5 home']);
  });

  test('is never written to', async () => {
    const root = rootOf(deviceOf(radioWith(network, HOME)));
    const modem = { prepare: async () => root, write: () => expect.unreachable() };
    await expect(changeWifi(modem, 'Device.WiFi.SSID.1', { ssid: 'mine' })).rejects.toMatchObject({
      code: 'unsupported',
    });
  });
});

test.each([
  [['5 home', 'guest other'], { IsolationEnable: true }],
  [['5 home'], { IsolationEnable: true, ...OPEN }],
  [['5 home'], { IsolationEnable: true, SSIDAdvertisementEnabled: false }],
  [['5 home', 'guest other'], { IsolationEnable: false, Enable: false }],
  [['5 home'], { IsolationEnable: false, Enable: false }, NOT_OURS[2]],
])('%o are managed beside %o', (expected, leaves, ...more) => {
  expect(managed(radioWith(HOME, { name: 'other', ...leaves }, ...more))).toEqual(expected);
});

test('a network that the modem joins as a client is not one of its own', () => {
  const client = { 'Device.WiFi.EndPoint.1.SSIDReference': 'Device.WiFi.SSID.1' };
  expect(managed({ ...radioWith({ name: 'upstream' }, HOME), ...client })).toEqual(['5 home']);
});

test('a TR-098 network with a login server is not the customer’s', () => {
  const wlan = (SSID, IEEE11iAuthenticationMode) => ({
    SSID,
    Channel: 6,
    BeaconType: '11i',
    IEEE11iAuthenticationMode,
  });
  const WLANConfiguration = {
    1: wlan('staff', 'EAPAuthentication'),
    2: wlan('home', 'PSKAuthentication'),
  };
  expect(managed({ [`${IGD}.LANDevice.1`]: { WLANConfiguration } })).toEqual(['2.4 home']);
});

test('nor is such a HiLink network', async () => {
  const Ssid = { Index: 0, WifiSsid: 'staff', WifiAuthmode: 'WPA2 Enterprise' };
  const { driver } = scripted({ 'wlan/multi-basic-settings': response({ Ssids: { Ssid } }) });
  expect((await driver.read(['networks'])).networks).toEqual([]);
  await expect(
    driver.execute({ type: 'wifi', networkId: '0', settings: { ssid: 'mine' } }),
  ).rejects.toMatchObject({ code: 'unsupported' });
});

describe('one device once', () => {
  const station = (index, SignalStrength, BytesSent) => ({
    MACAddress: mac(index),
    SignalStrength,
    Stats: { BytesSent, BytesReceived: 1 },
  });

  test('a Wi-Fi 7 device has its best link’s signal and all its links’ traffic', () => {
    const { devices } = readingOf({
      ...radioWith({
        ...HOME,
        AssociatedDevice: { 1: station(2, -84, 100), 2: station(3, -52, 20) },
      }),
      'Device.Hosts.Host': {
        1: { PhysAddress: mac(1), HostName: 'phone' },
        2: { PhysAddress: mac(3) },
      },
      'Device.WiFi.DataElements.Network.Device.1.APMLD.1.STAMLD.1': {
        MLDMACAddress: mac(1),
        AffiliatedSTA: { 1: { MACAddress: mac(2) }, 2: { MACAddress: mac(3) } },
      },
    });
    expect(devices).toMatchObject([{ mac: mac(1), name: 'phone', rssiDbm: -52, rxBytes: 120 }]);
  });

  test('those on a backhaul or a hotspot are not the home’s devices', () => {
    const [backhaul, hotspot, home] = [NOT_OURS[1], NOT_OURS[2], HOME].map((network, at) => ({
      ...network,
      'AssociatedDevice.1': station(at + 1, -80, 1),
    }));
    expect(readingOf(radioWith(backhaul, hotspot, home)).devices).toMatchObject([{ mac: mac(3) }]);
  });

  test('a FRITZ!Box’s host for each link of one device is listed once', async () => {
    const addresses = ['', '192.168.178.5', '192.168.178.5', '192.168.178.6'];
    const hosts = addresses.map((IPAddress, at) => ({
      MACAddress: mac(at + 1),
      IPAddress,
      Active: 1,
      InterfaceType: 'Ethernet',
    }));
    const node_interfaces = hosts.map(({ MACAddress }) => ({ mac_address: MACAddress }));
    const mesh = JSON.stringify({ nodes: [{ uid: 'box' }, { uid: 'laptop', node_interfaces }] });
    const devices = await scriptedModem(withMesh(mesh, withHosts(list(hosts)))).read('devices');
    expect(devices.map((device) => device.mac)).toEqual([mac(2), mac(4)]);
  });
});
