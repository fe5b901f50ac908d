// Finds a modem's Wi-Fi networks in either data model, as the branches that reads and writes need.
import type { RadioBand } from '@modem/core';
import { bandOfChannel } from '../../shared/values';
import {
  between,
  child,
  exactText,
  flag,
  follow,
  rows,
  text,
  TR098,
  TR181,
  under,
  writableLeaves,
  type Branch,
} from '../tree';
import { LAN_COUNT } from './modem';
import { band } from './units';

export interface Wlan {
  /** Holds the name and the BSSID. Its path is the network's id. */
  ssid: Branch;
  /** Holds the security and the stations. In TR-098 all three are one object. */
  accessPoint: Branch | undefined;
  radio: Branch | undefined;
  band: RadioBand;
  role: 'main' | 'guest' | 'other';
}

export const WLAN_CONFIGURATIONS = `${TR098}.LANDevice.*.WLANConfiguration.*`;
export const ACCESS_POINTS = `${TR181}.WiFi.AccessPoint.*`;
export const ACCESS_POINT_COUNT = `${TR181}.WiFi.AccessPointNumberOfEntries`;
export const WLAN_COUNT = 'LANWLANConfigurationNumberOfEntries';
export const SSIDS = `${TR181}.WiFi.SSID.*`;
export const RADIOS = `${TR181}.WiFi.Radio.*`;
/** TP-Link's TR-098 modems keep their further networks inside each radio's main one. */
export const EXTRA_SSIDS = 'X_TP_MultiSSID.MultiSSIDEntry.*';

const BAND_LEAVES = [
  'OperatingFrequencyBand',
  'X_HW_RFBand',
  'X_TP_Band',
  'SupportedFrequencyBands',
];
/** No standard leaf marks a guest network. These do, or keep its devices apart. */
export const GUEST_SWITCHES = [
  'X_ALU_COM_IsGuestSSID',
  'IsolationEnable',
  'X_ZTE-COM_SSIDIsolation',
  'IsolateClients',
];
const RADIO_LEAVES = [...BAND_LEAVES, 'Channel', 'ChannelsInUse', 'PossibleChannels', 'Standard'];

export const WLAN_PATHS = [
  ...under(WLAN_CONFIGURATIONS, 'SSID', 'BSSID', 'Enable', ...RADIO_LEAVES, ...GUEST_SWITCHES),
  ...under(`${WLAN_CONFIGURATIONS}.${EXTRA_SSIDS}`, 'SSID', 'Enable', 'IsolateClients'),
  ...under(SSIDS, 'SSID', 'BSSID', 'Enable', 'LowerLayers'),
  ...under(ACCESS_POINTS, 'SSIDReference', 'Enable', 'X_TP_APType', 'IsolationEnable'),
  ...under(RADIOS, ...RADIO_LEAVES),
  ACCESS_POINT_COUNT,
  LAN_COUNT,
  `${TR098}.LANDevice.*.${WLAN_COUNT}`,
];

const channelNumber = between(1, 233);

/** With automatic choice some modems give 0, and the channel only among those in use. */
export const readChannel = (radio: Branch | undefined): number | null =>
  channelNumber(radio, 'Channel', 'ChannelsInUse');

function radioBand(radio: Branch | undefined): RadioBand | null {
  const lowestPossible = parseInt(text(radio, 'PossibleChannels') ?? '', 10);
  const standard = text(radio, 'Standard') ?? '';
  return (
    band(radio, ...BAND_LEAVES) ??
    bandOfChannel(readChannel(radio) ?? lowestPossible) ??
    (/[bg]/.test(standard) ? '2.4' : /ac|\ba\b/.test(standard) ? '5' : null)
  );
}

type Found = Pick<Wlan, 'ssid' | 'accessPoint' | 'radio'>;

function tr181Wlans(root: Branch): Found[] {
  const accessPoints = new Map<string | undefined, Branch>();
  for (const row of rows(root, ACCESS_POINTS)) {
    const sameInstance = row.path.replace('AccessPoint', 'SSID');
    accessPoints.set(follow(root, row, 'SSIDReference')?.path ?? sameInstance, row);
  }
  const radios = rows(root, RADIOS);
  return rows(root, SSIDS).map((ssid) => ({
    ssid,
    accessPoint: accessPoints.get(ssid.path),
    radio: follow(root, ssid, 'LowerLayers') ?? (radios.length === 1 ? radios[0] : undefined),
  }));
}

const tr098Wlans = (root: Branch): Found[] =>
  rows(root, WLAN_CONFIGURATIONS).flatMap((radio) =>
    [radio, ...rows(radio, EXTRA_SSIDS)].map((ssid) => ({ ssid, accessPoint: ssid, radio })),
  );

const vendorRole = ({ accessPoint }: Found): string => text(accessPoint, 'X_TP_APType') ?? '';
const isReserved = (wlan: Found): boolean => /^(Backhaul|Public)$/.test(vendorRole(wlan));

/** In order of certainty. TP-Link calls every spare network `Guest` where it has `GuestNetwork`. */
const GUEST_SIGNS: ((wlan: Wlan) => boolean)[] = [
  (wlan) => vendorRole(wlan) === 'GuestNetwork',
  (wlan) => vendorRole(wlan) === 'Guest',
  ({ accessPoint }) => GUEST_SWITCHES.some((leaf) => flag(accessPoint, leaf)),
  ({ ssid }) => /guest|ospiti/i.test(exactText(ssid, 'SSID') ?? ''),
];

/** A network that is off and that the guest switch will mark once it is turned on. */
const isSpare = ({ accessPoint }: Wlan): boolean =>
  flag(accessPoint, 'Enable') === false &&
  writableLeaves(accessPoint, ...GUEST_SWITCHES).length > 0;

function findGuests(others: Wlan[]): Wlan[] {
  const marked = GUEST_SIGNS.map((sign) => others.filter(sign)).find((list) => list.length);
  return marked ?? others.filter(isSpare).slice(0, 1);
}

export function findWlans(root: Branch): Wlan[] {
  const wlans: Wlan[] = [];
  const bandsWithMain = new Set<RadioBand>();
  for (const found of [...tr181Wlans(root), ...tr098Wlans(root)]) {
    const wlanBand = radioBand(found.radio);
    if (!wlanBand || !child(found.ssid, 'SSID')) continue;
    const main =
      !bandsWithMain.has(wlanBand) && !isReserved(found) && !/^Guest/.test(vendorRole(found));
    if (main) bandsWithMain.add(wlanBand);
    wlans.push({ ...found, band: wlanBand, role: main ? 'main' : 'other' });
  }
  const others = wlans.filter((wlan) => wlan.role === 'other' && !isReserved(wlan));
  for (const guest of findGuests(others)) guest.role = 'guest';
  return wlans;
}
