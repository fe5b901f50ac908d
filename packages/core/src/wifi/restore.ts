import type {
  Capability,
  Network,
  Security,
  SecurityChoice,
  SharedField,
  WifiBand,
} from '../modem';
import type { BackupContent, BackupNetwork } from './backup';
import { securityOptions, type KnownPasswords } from './draft';
import {
  mainNetwork,
  securityStrength,
  sharingWith,
  ssidSchema,
  wifiPasswordSchema,
  type ChannelChoice,
  type WifiChange,
} from './rules';

export interface RestoreTarget {
  networks: readonly Network[];
  capabilities: readonly Capability[];
  /** The passphrases that the modem is known to have now. */
  passwords: KnownPasswords;
}

export interface RestorePlan {
  /** Only what differs. Do not send them while `missingPasswords` has any. */
  changes: WifiChange[];
  /** Bands that this modem lacks, or whose saved name it could not take. */
  skipped: WifiBand[];
  /** Bands to ask a passphrase for; plan again with the answers as `typed`. */
  missingPasswords: WifiBand[];
  /** Bands that take a setting from a lower one, since this modem keeps one for both. */
  joined: WifiBand[];
  /** Bands that would end up weaker than they were or are. The customer must agree first. */
  weaker: { band: WifiBand; from: Security; to: Security }[];
}

/** The weakest mode that is at least as strong as the saved one, or else the strongest there is. */
function nearestSecurity(saved: Security | null, network: Network): SecurityChoice | undefined {
  const floor = saved ?? network.security;
  if (floor === null) return undefined;
  const choices = securityOptions([network]);
  // WPA3 alone would lock out the older devices that a mixed network admitted.
  const usable = floor === 'mixed' && choices.includes('WPA2') && !choices.includes('mixed');
  if (usable) return 'WPA2';
  const strongEnough = choices.find((each) => securityStrength(each) >= securityStrength(floor));
  return strongEnough ?? choices.at(-1);
}

function channelToSet(saved: BackupNetwork, network: Network): ChannelChoice | undefined {
  if (saved.channel === null) return undefined;
  const possible = saved.channel !== 'auto' && network.possibleChannels?.includes(saved.channel);
  const wanted = possible === false ? 'auto' : saved.channel;
  const already =
    wanted === 'auto' ? network.autoChannel : !network.autoChannel && network.channel === wanted;
  return already ? undefined : wanted;
}

function weakening(saved: BackupNetwork, network: Network, to: Security): Security | undefined {
  return [saved.security, network.security]
    .filter((from) => from !== null)
    .find((from) => securityStrength(from) > securityStrength(to));
}

/** A saved network as this modem can have it. Of bands that share a setting, the lowest decides. */
function asShared(
  saved: BackupNetwork,
  all: readonly BackupNetwork[],
  networks: readonly Network[],
): BackupNetwork {
  const lowest = <Field extends SharedField>(field: Field): BackupNetwork[Field] =>
    sharingWith(networks, saved.band, field)
      .map((band) => all.find((each) => each.band === band)?.[field])
      .find(Boolean) ?? saved[field];
  return {
    ...saved,
    ssid: lowest('ssid'),
    password: lowest('password'),
    security: lowest('security'),
  };
}

/** Works out how to bring a backup onto a modem, which may be of another make. */
export function planRestore(
  backup: Pick<BackupContent, 'networks'>,
  target: RestoreTarget,
  typed: KnownPasswords = {},
): RestorePlan {
  const plan: RestorePlan = {
    changes: [],
    skipped: [],
    missingPasswords: [],
    joined: [],
    weaker: [],
  };
  for (const own of backup.networks) {
    const { band } = own;
    const saved = asShared(own, backup.networks, target.networks);
    const network = mainNetwork(target.networks, band);
    if (!network || !ssidSchema.safeParse(saved.ssid).success) {
      plan.skipped.push(band);
      continue;
    }

    const differs = (field: SharedField): boolean => !!own[field] && own[field] !== saved[field];
    if ((['ssid', 'password', 'security'] as const).some(differs)) plan.joined.push(band);

    const change: WifiChange = { band };
    if (saved.enabled !== null && saved.enabled !== network.enabled) change.enabled = saved.enabled;
    const answers = sharingWith(target.networks, band, 'password').map((each) => typed[each]);
    const password = [saved.password, ...answers].find(
      (each): each is string => wifiPasswordSchema.safeParse(each).success,
    );
    // A network that stays off is not worth asking a passphrase for.
    if (password || saved.enabled !== false) {
      if (!password) plan.missingPasswords.push(band);
      const security = nearestSecurity(saved.security, network);
      if (saved.ssid !== network.ssid) change.ssid = saved.ssid;
      if (security && security !== network.security) change.security = security;
      if (password && (change.security || password !== target.passwords[band])) {
        change.password = password;
      }
      const channel = channelToSet(saved, network);
      if (channel && target.capabilities.includes('wifi-channel')) change.channel = channel;

      const to = security ?? network.security;
      const from = to && weakening(own, network, to);
      if (from) plan.weaker.push({ band, from, to });
    }
    if (Object.keys(change).length > 1) plan.changes.push(change);
  }
  return plan;
}
