import { securityChoiceSchema, type Security, type WifiSettings } from '@modem/core';
import type { Home } from '../../home/home';
import type { NetworkView, RadioView } from '../../home/views';
import { rsaDecrypt, seal } from './keys';
import { bit, FAULT, itemsOf, Refusal, textOf, toXml } from './messages';
import type { Fields, Reads, Writes } from './messages';
import type { HilinkOptions } from './options';

const AUTH_MODES: Record<Security, string> = {
  WPA2: 'WPA2-PSK',
  WPA3: 'WPA3-SAE',
  mixed: 'WPA2/WPA3-PSK',
  legacy: 'WPA/WPA2-PSK',
  open: 'OPEN',
};
const RADIO_ID = 'InternetGatewayDevice.X_Config.Wifi.Radio';

interface Ssid {
  index: number;
  id: string;
  network: NetworkView;
}

/** Old firmware lists every radio's networks without a gap; it is given no guest network here. */
function ssidsOf(home: Home, { firmware }: HilinkOptions): Ssid[] {
  const networks = home.networks().filter(({ band }) => firmware === 'new' || band !== 'guest');
  return home.radios().flatMap(({ band }, radio) =>
    networks
      .filter((network) => network.radio === band)
      .map((network, at) => ({
        index: radio * (firmware === 'new' ? 5 : 1) + at,
        id: `${RADIO_ID}.${radio + 1}.Ssid.${at + 1}.`,
        network,
      })),
  );
}

const EXTRA_INDEX = '9';

/** What only this kind of box keeps. */
interface Extras {
  guestHours: string;
  steeringKey: string;
}
const extras = new WeakMap<Home, Extras>();

export function hilinkExtras(home: Home): Extras {
  const own = extras.get(home) ?? { guestHours: '4', steeringKey: home.networks()[0]!.password };
  extras.set(home, own);
  return own;
}

const channelOf = (radio: RadioView): number => (radio.autoChannel ? 0 : radio.channel);

export function wifiReads(home: Home, options: HilinkOptions): Reads {
  const isNew = options.firmware === 'new';
  const security = (network: NetworkView): object => ({
    WifiAuthmode: AUTH_MODES[network.security],
    WifiWpaencryptionmodes: 'AES',
    WifiWpapsk: options.secrets === 'plain' ? network.password : '',
  });
  const radioOn = (network: NetworkView): boolean =>
    home.radios().some(({ band, enabled }) => band === network.radio && enabled);
  const first = (): NetworkView => home.networks()[0]!;
  const basic = {
    'wlan/basic-settings': () => ({
      WifiSsid: first().ssid,
      WifiChannel: channelOf(home.radios()[0]!),
      WifiHide: bit(first().hidden),
      WifiMode: 'b/g/n',
      WifiEnable: bit(first().enabled && radioOn(first())),
      WifiRestart: 0,
    }),
  };
  if (options.firmware === 'pocket') {
    return { ...basic, 'wlan/security-settings': () => security(first()) };
  }

  const block = ({ index, id, network }: Ssid): object => ({
    Index: index,
    WifiEnable: bit(network.enabled),
    WifiSsid: network.ssid,
    WifiMac: network.bssid.toUpperCase(),
    WifiBroadcast: bit(network.hidden),
    ...security(network),
    ...(isNew
      ? {
          ID: id,
          MixWifiWpapsk: '',
          wifiisguestnetwork: bit(network.band === 'guest'),
          wifiguestofftime: hilinkExtras(home).guestHours,
          wifisupportsecmodelist: 'OPEN WPA2 WPA-WPA2 WPA3 WPA2-WPA3',
        }
      : { wifitotalswitch: bit(radioOn(network)) }),
  });
  const steeringExtra = (): object => ({
    ...block({ index: Number(EXTRA_INDEX), id: `${RADIO_ID}.2.Ssid.5.`, network: first() }),
    WifiSsid: `${first().ssid}_5G`,
    wifiisdbhospecial: 1,
  });
  const eachRadio = (describe: (radio: RadioView, index: number) => object): object[] =>
    home.radios().map((radio, at) => ({ ID: `${RADIO_ID}.${at + 1}.`, ...describe(radio, at) }));
  return {
    ...basic,
    'wlan/wifi-feature-switch': () => ({ isdoublechip: bit(home.radios().length > 1) }),
    'wlan/multi-basic-settings': () => ({
      Ssids: {
        Ssid: [
          ...ssidsOf(home, options).map(block),
          ...(options.bandSteering ? [steeringExtra()] : []),
        ],
      },
      ...(isNew && { DbhoEnable: bit(options.bandSteering), modify_guest_ssid: 0 }),
    }),
    ...(isNew && {
      'wlan/status-switch-settings': () => ({
        radios: { radio: eachRadio(({ enabled }, index) => ({ index, wifienable: bit(enabled) })) },
      }),
      'wlan/multi-security-settings-ex': () => ({
        ssids: { ssid: eachRadio((radio, Index) => ({ Index, WifiChannel: channelOf(radio) })) },
      }),
    }),
  };
}

/** What a block changes in a network. Elements that it leaves out stay as they are. */
function settingsIn(block: Fields, network: NetworkView, radio?: RadioView): WifiSettings {
  const settings: WifiSettings = {};
  const [ssid, password] = [textOf(block.WifiSsid), textOf(block.WifiWpapsk)];
  const [mode, enable] = [textOf(block.WifiAuthmode), textOf(block.WifiEnable)];
  const accept = (isValid: boolean, change: WifiSettings): void => {
    if (!isValid) throw new Refusal(FAULT.badValue);
    Object.assign(settings, change);
  };
  const hides = textOf(block.WifiHide ?? block.WifiBroadcast);
  if (hides === `${bit(!network.hidden)}`) settings.hidden = !network.hidden;
  if (ssid !== undefined && ssid !== network.ssid) {
    accept(ssid !== '' && Buffer.byteLength(ssid) <= 32, { ssid });
  }
  if (password !== undefined && password !== network.password) {
    accept(/^[ -~]{8,63}$/.test(password), { password });
  }
  if (mode !== undefined && mode !== AUTH_MODES[network.security]) {
    const security = securityChoiceSchema.options.find((choice) => AUTH_MODES[choice] === mode);
    accept(security !== undefined, { security });
  }
  if (enable !== undefined && (enable === '1') !== network.enabled) {
    settings.enabled = enable === '1';
  }
  const channel = Number(block.WifiChannel);
  if (radio && 'WifiChannel' in block && channel !== channelOf(radio)) {
    accept(!channel || radio.possibleChannels.includes(channel), { channel: channel || 'auto' });
  }
  return settings;
}

export function wifiWrites(home: Home, options: HilinkOptions): Writes {
  /** Changes wait here for a request that restarts the Wi-Fi. */
  const stored: (() => void)[] = [];

  const write =
    (changesIn: (request: Fields) => (() => void)[]) =>
    (request: Fields): void => {
      stored.push(...changesIn(request));
      if (request.WifiRestart !== '0') for (const change of stored.splice(0)) change();
    };
  function changeTo(network: NetworkView | undefined, block: Fields): (() => void)[] {
    if (!network) throw new Refusal(FAULT.badValue);
    const radio = home.radios().find(({ band }) => band === network.radio);
    const settings = settingsIn(block, network, radio);
    return Object.keys(settings).length > 0 ? [() => home.setWifi(network.band, settings)] : [];
  }
  const firstNetwork = write((request) => changeTo(home.networks()[0], request));
  if (options.firmware === 'pocket') {
    return { 'wlan/basic-settings': firstNetwork, 'wlan/security-settings': firstNetwork };
  }

  const newWrites: Writes = {
    'wlan/status-switch-settings': write((request) =>
      itemsOf(request, 'radios', 'radio').flatMap(({ index, wifienable }) => {
        const radio = home.radios()[Number(index)];
        if (!radio) throw new Refusal(FAULT.badValue);
        const enabled = wifienable === '1';
        return enabled === radio.enabled ? [] : [() => home.setRadioEnabled(radio.band, enabled)];
      }),
    ),
    'wlan/multi-security-settings-ex': write((request) =>
      itemsOf(request, 'ssids', 'ssid').flatMap((block) =>
        changeTo(home.networks()[Number(block.Index)], block),
      ),
    ),
    'user/pwd'({ nonce }) {
      const Ssid = ssidsOf(home, options).map(({ index, network }) => ({
        Index: index,
        WifiWpapsk: network.password,
      }));
      const secret = rsaDecrypt(textOf(nonce) ?? '', options.padding);
      return seal(toXml({ response: { Ssids: { Ssid } } }), secret);
    },
  };
  return {
    'wlan/basic-settings': firstNetwork,
    'wlan/multi-basic-settings': write((request) =>
      itemsOf(request, 'Ssids', 'Ssid').flatMap((block) => {
        const ssid = ssidsOf(home, options).find(({ index }) => `${index}` === block.Index);
        const own = hilinkExtras(home);
        if (block.Index === EXTRA_INDEX) {
          return [() => (own.steeringKey = textOf(block.WifiWpapsk) ?? own.steeringKey)];
        }
        if (ssid?.network.band === 'guest') own.guestHours = textOf(block.wifiguestofftime) ?? '0';
        return changeTo(ssid?.network, block);
      }),
    ),
    ...(options.firmware === 'new' && newWrites),
  };
}
