// Finds a modem's Wi-Fi networks in either data model, as the branches that reads and writes need.
import type { RadioBand } from '@modem/core';
import { bandOfChannel } from '../../shared/values';
import {
  child,
  exactText,
  flag,
  follow,
  possible,
  rows,
  text,
  TR098,
  TR181,
  under,
  writableLeaves,
  type Branch,
} from '../tree';
import { LAN_COUNT } from './modem';
import { readSecurity, TR098_SECURITY_LEAVES } from './security';
import { band } from './units';
import { PURPOSE_LEAVES, purposeOf, vendorRole, type Purpose } from './wlan-purpose';

export interface Wlan {
  /** Holds the name and the BSSID. Its path is the network's id. */
  ssid: Branch;
  /** Holds the security and the stations. In TR-098 all three are one object. */
  accessPoint: Branch | undefined;
  radio: Branch | undefined;
  band: RadioBand;
  /** A `backhaul` or `foreign` network, such as the operator's hotspot, is never written to. */
  role: 'main' | 'guest' | 'other' | Purpose;
}

export const WLAN_CONFIGURATIONS = `${TR098}.LANDevice.*.WLANConfiguration.*`;
export const ACCESS_POINTS = `${TR181}.WiFi.AccessPoint.*`;
export const ACCESS_POINT_COUNT = `${TR181}.WiFi.AccessPointNumberOfEntries`;
export const WLAN_COUNT = 'LANWLANConfigurationNumberOfEntries';
export const SSIDS = `${TR181}.WiFi.SSID.*`;
export const RADIOS = `${TR181}.WiFi.Radio.*`;
/** TP-Link's TR-098 modems keep their further networks inside each radio's main one. */
export const EXTRA_SSIDS = 'X_TP_MultiSSID.MultiSSIDEntry.*';

const END_POINTS = `${TR181}.WiFi.EndPoint.*`;
const ADVERTISED = 'SSIDAdvertisementEnabled';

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
  ...under(WLAN_CONFIGURATIONS, ADVERTISED, ...PURPOSE_LEAVES.tr098, ...TR098_SECURITY_LEAVES),
  ...under(`${WLAN_CONFIGURATIONS}.${EXTRA_SSIDS}`, 'SSID', 'Enable', 'IsolateClients'),
  ...under(SSIDS, 'SSID', 'BSSID', 'Enable', 'LowerLayers'),
  ...under(ACCESS_POINTS, 'SSIDReference', 'Enable', 'IsolationEnable', ADVERTISED),
  ...under(ACCESS_POINTS, ...PURPOSE_LEAVES.tr181),
  `${END_POINTS}.SSIDReference`,
  ...under(RADIOS, ...RADIO_LEAVES),
  ACCESS_POINT_COUNT,
  LAN_COUNT,
  `${TR098}.LANDevice.*.${WLAN_COUNT}`,
];

const channelNumber = possible('channel');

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
  const clients = rows(root, END_POINTS).map((row) => follow(root, row, 'SSIDReference')?.path);
  // An SSID with no access point is a dummy, or one that the modem joins as a client.
  const isOffered = ({ path }: Branch): boolean =>
    !clients.includes(path) && (accessPoints.size === 0 || accessPoints.has(path));
  return rows(root, SSIDS)
    .filter(isOffered)
    .map((ssid) => ({
      ssid,
      accessPoint: accessPoints.get(ssid.path),
      radio: follow(root, ssid, 'LowerLayers') ?? (radios.length === 1 ? radios[0] : undefined),
    }));
}

const tr098Wlans = (root: Branch): Found[] =>
  rows(root, WLAN_CONFIGURATIONS).flatMap((radio) =>
    [radio, ...rows(radio, EXTRA_SSIDS)].map((ssid) => ({ ssid, accessPoint: ssid, radio })),
  );

/** Whether the network is the customer's to change. */
export const isOwn = ({ role }: Wlan): boolean => role !== 'backhaul' && role !== 'foreign';

const isHidden = ({ accessPoint }: Found): boolean => flag(accessPoint, ADVERTISED) === false;
const isIsolated = ({ accessPoint }: Found): boolean =>
  GUEST_SWITCHES.some((leaf) => flag(accessPoint, leaf));

/** In order of certainty. TP-Link calls every spare network `Guest` where it has `GuestNetwork`. */
const GUEST_SIGNS: ((wlan: Wlan) => boolean)[] = [
  ({ accessPoint }) => vendorRole(accessPoint) === 'GuestNetwork',
  ({ accessPoint }) => vendorRole(accessPoint) === 'Guest',
  ({ accessPoint }) => flag(accessPoint, 'X_ALU_COM_IsGuestSSID') === true,
  // Hotspots keep their users apart too, and so do the operator's hidden networks.
  (wlan) => isIsolated(wlan) && !isHidden(wlan) && readSecurity(wlan.accessPoint) !== 'open',
  ({ ssid }) => /guest|ospiti/i.test(exactText(ssid, 'SSID') ?? ''),
];

/** A network that is off and that the guest switch will mark once it is turned on. */
const isSpare = (wlan: Wlan): boolean =>
  flag(wlan.accessPoint, 'Enable') === false &&
  !isIsolated(wlan) &&
  !isHidden(wlan) &&
  writableLeaves(wlan.accessPoint, ...GUEST_SWITCHES).length > 0;

function findGuests(wlans: Wlan[]): Wlan[] {
  const others = wlans.filter(({ role }) => role === 'other');
  const marked = GUEST_SIGNS.map((sign) => others.filter(sign)).find((list) => list.length);
  // Where the operator runs networks of its own, one that looks spare may be another of them.
  const isShared = wlans.some(({ role }) => role === 'foreign');
  return marked ?? (isShared ? [] : others.filter(isSpare).slice(0, 1));
}

/** A band's first network that can be the customer's. Behind a foreign one it must look the part. */
function isMain(found: Found, earlier: Wlan[]): boolean {
  if (/^Guest/.test(vendorRole(found.accessPoint))) return false;
  if (earlier.some(({ role }) => role === 'main')) return false;
  return earlier.every(({ role }) => role !== 'foreign') || !(isHidden(found) || isIsolated(found));
}

export function findWlans(root: Branch): Wlan[] {
  const wlans: Wlan[] = [];
  for (const found of [...tr181Wlans(root), ...tr098Wlans(root)]) {
    const wlanBand = radioBand(found.radio);
    if (!wlanBand || !child(found.ssid, 'SSID')) continue;
    const earlier = wlans.filter((wlan) => wlan.band === wlanBand);
    const role =
      purposeOf(found.ssid, found.accessPoint) ?? (isMain(found, earlier) ? 'main' : 'other');
    wlans.push({ band: wlanBand, role, ...found });
  }
  for (const guest of findGuests(wlans)) guest.role = 'guest';
  return wlans;
}
