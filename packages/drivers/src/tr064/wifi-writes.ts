import { ModemError, type WifiSettings } from '@modem/core';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { LanDriverOptions } from '../driver';
import { ifGiven } from '../shared/failures';
import { securityToSet } from '../shared/security';
import { toFlag, toNumber, toText } from '../shared/values';
import type { Box } from './box';
import { BEACON_TYPES, findGuest, networkId, readPassphrase, WLAN } from './networks';
import { toChannels, toSecurity, toSecurityChoices } from './networks';
import type { Call, Fields } from './soap';

const AUTOMATIC_CHANNEL = 0;
const NO_WEP_KEYS = { WEPKey0: '', WEPKey1: '', WEPKey2: '', WEPKey3: '' };

/** What this modem would refuse, found before anything is written. */
function findObjection(
  settings: WifiSettings,
  info: Fields,
  channels: Fields | null,
): string | null {
  const { ssid, security, channel } = settings;
  if (ssid !== undefined && ssid !== info.SSID) {
    const allowed = info.AllowedCharsSSID;
    if (allowed && [...ssid].some((character) => !allowed.includes(character))) {
      return 'a character in that network name';
    }
    if (ssid.length > (toNumber(info.MaxCharsSSID) || Infinity)) return 'so long a network name';
  }
  if (security && !toSecurityChoices(info).includes(security)) return `${security} security here`;
  if (typeof channel === 'number' && toChannels(channels)?.includes(channel) === false) {
    return `channel ${channel} here`;
  }
  return null;
}

/**
 * One call for each setting that differs, so that sending a half-applied change again finishes it.
 * Any call can drop the phone. The password goes first, since the customer has it at hand and can
 * rejoin under the old name; the switch goes last, so that nothing comes up with its old password.
 */
export async function planWifi(
  box: Box,
  { networkId: id, settings }: { networkId: string; settings: WifiSettings },
  randomBytes: LanDriverOptions['randomBytes'],
): Promise<Call[]> {
  const service = (await box.services(WLAN)).find((candidate) => networkId(candidate) === id);
  if (!service) throw new ModemError('unsupported', 'this modem has no such Wi-Fi network');
  const { ssid, password, channel, enabled, hidden } = settings;
  const info = await box.read(service, 'GetInfo');
  const security = securityToSet(settings, toSecurity(info));
  const channels =
    channel === undefined ? null : await ifGiven(box.read(service, 'GetChannelInfo'));
  const objection = findObjection({ ...settings, security }, info, channels);
  if (objection) throw new ModemError('rejected', `the modem does not take ${objection}`);

  const calls: Call[] = [];
  const plan = (action: string, args: Call['args']) => calls.push({ service, action, args });
  if (password !== undefined && password !== (await readPassphrase(box, service))) {
    // All six arguments are required. Devices use the passphrase, not the hex key.
    const PreSharedKey = bytesToHex(randomBytes(32)).toUpperCase();
    plan('SetSecurityKeys', { ...NO_WEP_KEYS, PreSharedKey, KeyPassphrase: password });
  }
  if (ssid !== undefined && ssid !== info.SSID) plan('SetSSID', { SSID: ssid });
  if (security && BEACON_TYPES[security] !== toText(info.BeaconType)) {
    plan('SetBeaconType', { BeaconType: BEACON_TYPES[security] });
  }
  if (hidden !== undefined) {
    const { BeaconAdvertisementEnabled: shown } = await box.read(service, 'GetBeaconAdvertisement');
    if (toFlag(shown) !== !hidden)
      plan('SetBeaconAdvertisement', { BeaconAdvertisementEnabled: Number(!hidden) });
  }
  const isAuto = toFlag(channels?.X_AutoChannelEnabled);
  if (channel === 'auto') {
    if (!isAuto) plan('SetChannel', { Channel: AUTOMATIC_CHANNEL });
  } else if (channel !== undefined && (isAuto || channel !== toNumber(info.Channel))) {
    plan('SetChannel', { Channel: channel });
  }
  if (enabled !== undefined && enabled !== toFlag(info.Enable)) {
    plan('SetEnable', { Enable: Number(enabled) });
  }
  const allOff = toFlag(info.X_WLANGlobalEnable) === false;
  if (enabled && allOff && (await findGuest(box))?.type !== service.type) {
    plan('X_AVM-DE_SetWLANGlobalEnable', { 'X_AVM-DE_WLANGlobalEnable': 1 });
  }
  return calls;
}
