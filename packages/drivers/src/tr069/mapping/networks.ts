import { WIFI_BANDS, type Network } from '@modem/core';
import { remembered } from '../../shared/remembered';
import { exactText, flag, mac, text, under } from '../tree';
import {
  PASSPHRASE_LEAVES,
  readSecurity,
  readSecurityChoices,
  SAE_PASSPHRASE,
  TR098_SECURITY_LEAVES,
  TR181_SECURITY_LEAVES,
} from './security';
import {
  ACCESS_POINTS,
  EXTRA_SSIDS,
  RADIOS,
  readChannel,
  WLAN_CONFIGURATIONS,
  WLAN_PATHS,
  type Wlan,
} from './wlans';

export const ADVERTISED = ['SSIDAdvertisementEnabled', 'SSIDAdvertisementEnable'];

export const NETWORK_PATHS = [
  ...WLAN_PATHS,
  ...under(WLAN_CONFIGURATIONS, 'RadioEnabled', 'AutoChannelEnable'),
  ...[WLAN_CONFIGURATIONS, `${WLAN_CONFIGURATIONS}.${EXTRA_SSIDS}`].flatMap((path) =>
    under(path, ...ADVERTISED, ...TR098_SECURITY_LEAVES),
  ),
  ...under(ACCESS_POINTS, ...ADVERTISED, ...TR181_SECURITY_LEAVES),
  ...under(RADIOS, 'Enable', 'AutoChannelEnable'),
];

const [TR181_PASSPHRASE = '', ...TR098_PASSPHRASES] = PASSPHRASE_LEAVES;
export const PASSPHRASE_PATHS = [
  ...under(ACCESS_POINTS, TR181_PASSPHRASE, SAE_PASSPHRASE),
  ...under(WLAN_CONFIGURATIONS, ...TR098_PASSPHRASES, `${EXTRA_SSIDS}.PreSharedKey`),
];

const inSteps = (first: number, last: number, step: number): number[] =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);

/** Nokia lists one group for each channel width, of which the first holds every channel. */
const listedOf = (channels: number[]) =>
  remembered((groups) => {
    const ranges = groups
      .split(';')[0]!
      .split(',')
      .map((item) => {
        const ends = item.split('-');
        return { first: Number(ends[0]), last: Number(ends[1] ?? ends[0]) };
      });
    return channels.filter((channel) =>
      ranges.some(({ first, last }) => channel >= first && channel <= last),
    );
  });

/** What a range such as `36-165` can mean on each band. */
const CHANNELS_IN = {
  '2.4': listedOf(inSteps(1, 14, 1)),
  '5': listedOf([...inSteps(36, 64, 4), ...inSteps(100, 144, 4), ...inSteps(149, 177, 4)]),
  '6': listedOf(inSteps(1, 233, 4)),
};

export function readPossibleChannels({ radio, band }: Wlan): number[] | null {
  const channels = CHANNELS_IN[band](text(radio, 'PossibleChannels') ?? '');
  return channels.length ? [...channels] : null;
}

/** TP-Link keeps `SSID.Enable` true on networks that are off, so every switch must agree. */
export function isOnAir({ ssid, accessPoint, radio }: Wlan): boolean | null {
  const own = [flag(ssid, 'Enable'), flag(accessPoint, 'Enable')];
  if ([...own, flag(radio, 'Enable'), flag(radio, 'RadioEnabled')].includes(false)) return false;
  return own.includes(true) || null;
}

function toNetwork(wlan: Wlan, main: boolean): Network {
  const advertised = flag(wlan.accessPoint, ...ADVERTISED);
  return {
    id: wlan.ssid.path,
    band: wlan.role === 'guest' ? 'guest' : wlan.band,
    radio: wlan.band,
    main,
    ssid: exactText(wlan.ssid, 'SSID'),
    enabled: isOnAir(wlan),
    security: readSecurity(wlan.accessPoint),
    securityChoices: readSecurityChoices(wlan.accessPoint),
    hidden: advertised === null ? null : !advertised,
    channel: readChannel(wlan.radio),
    autoChannel: flag(wlan.radio, 'AutoChannelEnable'),
    possibleChannels: readPossibleChannels(wlan),
    bssid: mac(wlan.ssid, 'BSSID'),
  };
}

export function readNetworks(wlans: Wlan[]): Network[] | null {
  if (!wlans.length) return null;
  const firstGuest = wlans.find(({ role }) => role === 'guest');
  const rank = ({ main, band }: Network): number =>
    (main ? 0 : WIFI_BANDS.length) + WIFI_BANDS.indexOf(band);
  return wlans
    .map((wlan) => toNetwork(wlan, wlan.role === 'main' || wlan === firstGuest))
    .sort((a, b) => rank(a) - rank(b));
}

export const ownAddresses = (wlans: Wlan[]): Set<string> =>
  new Set(wlans.flatMap(({ ssid }) => mac(ssid, 'BSSID') ?? []));
