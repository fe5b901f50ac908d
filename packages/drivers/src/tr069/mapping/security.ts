import { securityChoiceSchema, type Security, type SecurityChoice } from '@modem/core';
import { remembered } from '../../shared/remembered';
import { child, childNames, isWritable, text, type Branch, type LeafValues } from '../tree';

const MODE = 'Security.ModeEnabled';
const MODES_SUPPORTED = 'Security.ModesSupported';
const FRAME_PROTECTION = 'Security.MFPConfig';
export const TR181_SECURITY_LEAVES = [MODE, MODES_SUPPORTED, FRAME_PROTECTION];
export const TR098_SECURITY_LEAVES = [
  'BeaconType',
  'BasicEncryptionModes',
  'IEEE11iAuthenticationMode',
  'IEEE11iEncryptionModes',
];

export const SAE_PASSPHRASE = 'Security.SAEPassphrase';
/** The standard means it for a key in hex. Huawei's fibre modems take the passphrase there. */
const HUAWEI_PASSPHRASE = 'PreSharedKey.1.PreSharedKey';
/**
 * The first that a modem has is the one in use. TR-098's own `KeyPassphrase` is meant for WEP, so
 * it comes after the pre-shared key's.
 */
export const PASSPHRASE_LEAVES = [
  'Security.KeyPassphrase',
  'X_TP_PreSharedKey',
  'PreSharedKey.1.KeyPassphrase',
  'KeyPassphrase',
  HUAWEI_PASSPHRASE,
  'PreSharedKey',
];

const MODES: [RegExp, Security | null][] = [
  [/^None$/i, 'open'],
  [/Enterprise/i, null],
  [/WPA3.*Transition|(WPA2|11i).*WPA3/i, 'mixed'],
  [/WPA3/i, 'WPA3'],
  [/^(WPA2(-Personal|-?PSK)?|11i)$/i, 'WPA2'],
  [/WPA|WEP|Basic/i, 'legacy'],
];

const toSecurity = remembered((mode) => MODES.find(([words]) => words.test(mode))?.[1] ?? null);

export function readSecurity(accessPoint: Branch | undefined): Security | null {
  const mode = text(accessPoint, MODE, 'BeaconType');
  if (mode !== 'Basic') return mode === null ? null : toSecurity(mode);
  const encryption = text(accessPoint, 'BasicEncryptionModes');
  if (encryption === null) return null;
  return encryption === 'None' ? 'open' : 'legacy';
}

/** WPA3 needs protected management frames, and older devices cannot join where they are required. */
function frameProtection(accessPoint: Branch | undefined, choice: SecurityChoice): LeafValues {
  const isFine = choice === 'WPA2' && text(accessPoint, FRAME_PROTECTION) !== 'Required';
  if (isFine || !isWritable(child(accessPoint, FRAME_PROTECTION))) return {};
  return { [FRAME_PROTECTION]: choice === 'WPA3' ? 'Required' : 'Optional' };
}

/** The leaves and values that select a kind of security; null where the modem lacks it. */
export function securityValues(
  accessPoint: Branch | undefined,
  choice: SecurityChoice,
): LeafValues | null {
  if (child(accessPoint, MODE)) {
    const modes = (text(accessPoint, MODES_SUPPORTED, MODE) ?? '').split(',');
    const mode = modes.map((name) => name.trim()).find((name) => toSecurity(name) === choice);
    return mode ? { [MODE]: mode, ...frameProtection(accessPoint, choice) } : null;
  }
  // TR-098 has no value for WPA3.
  if (choice !== 'WPA2' || !child(accessPoint, 'BeaconType')) return null;
  const wanted = Object.entries({
    BeaconType: '11i',
    IEEE11iAuthenticationMode: 'PSKAuthentication',
    IEEE11iEncryptionModes: 'AESEncryption',
  });
  return Object.fromEntries(wanted.filter(([leaf]) => child(accessPoint, leaf)));
}

export const readSecurityChoices = (accessPoint: Branch | undefined): SecurityChoice[] =>
  securityChoiceSchema.options.filter((choice) => securityValues(accessPoint, choice));

export function passphraseLeaf(accessPoint: Branch | undefined): Branch | undefined {
  const isHuawei = accessPoint && childNames(accessPoint.node).some((name) => /^X_HW_/.test(name));
  const paths = isHuawei ? [HUAWEI_PASSPHRASE, ...PASSPHRASE_LEAVES] : PASSPHRASE_LEAVES;
  const leaves = paths.map((path) => child(accessPoint, path));
  return leaves.find((leaf) => leaf && !leaf.node._object && leaf.node._writable !== false);
}

/** Null for the empty, masked or hashed value that most modems give instead. */
export function disclosedPassphrase(leaf: Branch | undefined): string | null {
  const value = leaf?.node._value;
  const usable = typeof value === 'string' && /^[ -~]{8,63}$/.test(value);
  return usable && !/^(\*+|x+)$/i.test(value) ? value : null;
}
