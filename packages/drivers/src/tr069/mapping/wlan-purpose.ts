// Networks on the customer's modem that are not the customer's.
import { HOTSPOT_NAME } from '../../shared/names';
import { flag, text, type Branch } from '../tree';
import { readSecurity } from './security';

/** `backhaul` joins repeaters to the modem. `foreign` has its users on someone's login server. */
export type Purpose = 'backhaul' | 'foreign';

const VENDOR_ROLE = 'X_TP_APType';
const MESH_ROLE = 'MultiAPType';
const HOTSPOT_FLAGS = ['X_CISCO_COM_BssHotSpot'];
const MODE = 'Security.ModeEnabled';
/** TR-098 keeps a login method for each kind of security, of which one is in use. */
const LOGIN_METHODS: [beacon: RegExp, leaf: string][] = [
  [/11i|WPA2/, 'IEEE11iAuthenticationMode'],
  [/^WPA(and|$)/, 'WPAAuthenticationMode'],
];

export const PURPOSE_LEAVES = {
  tr181: [VENDOR_ROLE, MESH_ROLE, MODE, ...HOTSPOT_FLAGS],
  tr098: LOGIN_METHODS.map(([, leaf]) => leaf),
};

export const vendorRole = (accessPoint: Branch | undefined): string =>
  text(accessPoint, VENDOR_ROLE) ?? '';

function isEnterprise(accessPoint: Branch | undefined): boolean {
  const beacon = text(accessPoint, 'BeaconType') ?? '';
  const method = LOGIN_METHODS.find(([kind]) => kind.test(beacon))?.[1] ?? MODE;
  return /Enterprise|^EAPAuth/i.test(text(accessPoint, method) ?? '');
}

export function purposeOf(ssid: Branch, accessPoint: Branch | undefined): Purpose | null {
  const role = vendorRole(accessPoint);
  if (role === 'Backhaul' || /^BackhaulBSS$/i.test(text(accessPoint, MESH_ROLE) ?? '')) {
    return 'backhaul';
  }
  const isHotspot =
    role === 'Public' ||
    HOTSPOT_FLAGS.some((leaf) => flag(accessPoint, leaf)) ||
    (HOTSPOT_NAME.test(text(ssid, 'SSID') ?? '') && readSecurity(accessPoint) === 'open');
  return isHotspot || isEnterprise(accessPoint) ? 'foreign' : null;
}
