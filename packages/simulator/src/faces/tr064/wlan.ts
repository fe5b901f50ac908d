import { clamp, type Security, type SecurityChoice, type WifiBand } from '@modem/core';
import type { Home } from '../../home/home';
import type { DeviceView, NetworkView, RadioView } from '../../home/views';
import { action, fail, getter, toSwitch, type Action, type Outputs, type Service } from './actions';

const FREQUENCIES = { '2.4': 2400, '5': 5000, '6': 6000 };
const BEACON_TYPES: Record<Security, string> = {
  WPA2: '11i',
  WPA3: 'WPA3',
  mixed: '11iandWPA3',
  legacy: 'WPAand11i',
  open: 'None',
};
const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);

type Wlan = NetworkView & { carrier: RadioView };

function checkText(text: string, min: number, max: number): string {
  if (text.length < min) fail(801);
  if (text.length > max) fail(802);
  return /^[ -~]*$/.test(text) ? text : fail(803);
}

export const STATION: Outputs<DeviceView> = {
  AssociatedDeviceMACAddress: (device) => device.mac.toUpperCase(),
  AssociatedDeviceIPAddress: (device) => device.ip,
  AssociatedDeviceAuthState: true,
  'X_AVM-DE_Speed': (device) => (device.linkDownKbps ?? 0) / 1000,
  'X_AVM-DE_SignalStrength': ({ rssiDbm }) => clamp(2 * ((rssiDbm ?? 0) + 92), 1, 100),
};

const { AssociatedDeviceMACAddress: _asked, ...STATION_BY_MAC } = STATION;

/** The devices on the box's own radios; those on a repeater are in the mesh list alone. */
export const stationsOf = (home: Home): DeviceView[] =>
  home.devices().filter((device) => device.band !== null && device.repeaterMac === null);

function writeActions(
  home: Home,
  band: WifiBand,
  wlan: () => Wlan,
  choices: SecurityChoice[],
): Record<string, Action> {
  const keys = [
    'WEPKey0',
    'WEPKey1',
    'WEPKey2',
    'WEPKey3',
    'PreSharedKey',
    'KeyPassphrase',
  ] as const;
  return {
    SetEnable: action(['Enable'], ({ Enable }) =>
      home.setWifi(band, { enabled: toSwitch(Enable) }),
    ),
    SetBeaconAdvertisement: action(['BeaconAdvertisementEnabled'], (args) =>
      home.setWifi(band, { hidden: !toSwitch(args.BeaconAdvertisementEnabled) }),
    ),
    SetSSID: action(['SSID'], ({ SSID }) => home.setWifi(band, { ssid: checkText(SSID, 1, 32) })),
    SetSecurityKeys: action([...keys], ({ PreSharedKey, KeyPassphrase }) => {
      if (!/^[\da-f]{64}$/i.test(PreSharedKey)) fail(402);
      home.setWifi(band, { password: checkText(KeyPassphrase, 8, 63) });
    }),
    SetBeaconType: action(['BeaconType'], ({ BeaconType }) => {
      const security = choices.find((choice) => BEACON_TYPES[choice] === BeaconType) ?? fail(600);
      home.setWifi(band, { security });
    }),
    SetChannel: action(['Channel'], ({ Channel }) => {
      const channel = Channel === '0' ? 'auto' : Number(Channel);
      if (channel !== 'auto' && !wlan().carrier.possibleChannels.includes(channel)) fail(600);
      home.setWifi(band, { channel });
    }),
    'X_AVM-DE_SetWLANGlobalEnable': action(['X_AVM-DE_WLANGlobalEnable'], (args) =>
      home.setFault('wifi-off', !toSwitch(args['X_AVM-DE_WLANGlobalEnable'])),
    ),
  };
}

function wlanService(
  home: Home,
  band: WifiBand,
  number: number,
  pathOf: (file: string) => string,
): Service {
  const wlan = (): Wlan => {
    const network = home.networks().find((one) => one.band === band) ?? fail(401);
    const carrier = home.radios().find((radio) => radio.band === network.radio) ?? fail(401);
    return { ...network, carrier };
  };
  const stations = (): DeviceView[] =>
    stationsOf(home).filter((device) => (device.guest ? 'guest' : device.band) === band);
  const choices: SecurityChoice[] = band === '6' ? ['WPA3'] : ['WPA2', 'mixed', 'WPA3'];
  const frequency: Outputs<Wlan> = { 'X_AVM-DE_FrequencyBand': ({ radio }) => FREQUENCIES[radio] };
  const channel: Outputs<Wlan> = { Channel: ({ carrier }) => carrier.channel, ...frequency };

  const actions = {
    GetInfo: getter(wlan, {
      Enable: (network) => network.enabled,
      Status: ({ enabled, carrier }) => (enabled && carrier.enabled ? 'Up' : 'Disabled'),
      SSID: (network) => network.ssid,
      BeaconType: (network) => BEACON_TYPES[network.security],
      'X_AVM-DE_PossibleBeaconTypes': choices.map((choice) => BEACON_TYPES[choice]).join(),
      BSSID: (network) => network.bssid.toUpperCase(),
      MaxCharsSSID: 32,
      MinCharsSSID: 1,
      AllowedCharsSSID: PRINTABLE_ASCII,
      MinCharsPSK: 64,
      MaxCharsPSK: 64,
      AllowedCharsPSK: '0123456789ABCDEFabcdef',
      ...channel,
      'X_AVM-DE_WLANGlobalEnable': () => !home.hasFault('wifi-off'),
    }),
    GetSSID: getter(wlan, { SSID: (network) => network.ssid }),
    GetSecurityKeys: getter(wlan, {
      PreSharedKey: '0'.repeat(64),
      KeyPassphrase: (network) => network.password,
    }),
    GetChannelInfo: getter(wlan, {
      ...channel,
      PossibleChannels: ({ carrier }) => carrier.possibleChannels.join(),
      'X_AVM-DE_AutoChannelEnabled': ({ carrier }) => carrier.autoChannel,
    }),
    GetBeaconAdvertisement: getter(wlan, { BeaconAdvertisementEnabled: ({ hidden }) => !hidden }),
    'X_AVM-DE_GetWLANExtInfo': getter(wlan, {
      'X_AVM-DE_APEnabled': (network) => network.enabled,
      'X_AVM-DE_APType': band === 'guest' ? 'guest' : 'normal',
      ...frequency,
    }),
    GetTotalAssociations: getter(stations, { TotalAssociations: (list) => list.length }),
    GetGenericAssociatedDeviceInfo: action(
      ['AssociatedDeviceIndex'],
      (args) => stations()[Number(args.AssociatedDeviceIndex)] ?? fail(713),
      STATION,
    ),
    GetSpecificAssociatedDeviceInfo: action(
      ['AssociatedDeviceMACAddress'],
      (args) =>
        stations().find(({ mac }) => mac === args.AssociatedDeviceMACAddress.toLowerCase()) ??
        fail(714),
      STATION_BY_MAC,
    ),
    'X_AVM-DE_GetWLANDeviceListPath': getter(() => pathOf('wlandevicelist'), {
      'X_AVM-DE_WLANDeviceListPath': String,
    }),
    ...writeActions(home, band, wlan, choices),
  };
  return {
    name: 'WLANConfiguration',
    number,
    control: `wlanconfig${number}`,
    scpd: 'wlanconfig',
    actions,
  };
}

/** One for each radio, then the guest network, whose number therefore differs between models. */
export const wlanServices = (home: Home, pathOf: (file: string) => string): Service[] =>
  home.networks().map(({ band }, index) => wlanService(home, band, index + 1, pathOf));
