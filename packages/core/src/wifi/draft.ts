import type { Network, SecurityChoice, WifiBand } from '../modem';
import {
  securityStrength,
  newSsidError,
  wifiFieldError,
  wifiPasswordSchema,
  type ChannelChoice,
  type WifiChange,
  type WifiFieldError,
} from './rules';

/** The edit form's fields. One that is unknown, or differs between the bands, is empty or null. */
export interface WifiDraft {
  ssid: string;
  password: string;
  security: SecurityChoice | null;
  channel: ChannelChoice | null;
  hidden?: boolean;
}

export type KnownPasswords = Partial<Record<WifiBand, string>>;

export interface DraftPlan {
  /** Only what differs. Do not send them while there are errors. */
  changes: WifiChange[];
  errors: { ssid?: WifiFieldError; password?: WifiFieldError | 'password-needed' };
}

function shared<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** The modes that any of the networks offers, weakest first. */
export function securityOptions(networks: readonly Network[]): SecurityChoice[] {
  return [...new Set(networks.flatMap((network) => network.securityChoices))].sort(
    (a, b) => securityStrength(a) - securityStrength(b),
  );
}

/** What the form shows for these networks before anything is typed. */
export function draftOf(networks: readonly Network[], passwords: KnownPasswords): WifiDraft {
  const security = shared(networks.map((network) => network.security));
  return {
    ssid: shared(networks.map((network) => network.ssid)) ?? '',
    password: shared(networks.map((network) => passwords[network.band])) ?? '',
    security: securityOptions(networks).find((choice) => choice === security) ?? null,
    channel:
      shared(networks.map((network) => (network.autoChannel ? 'auto' : network.channel))) ?? null,
    hidden: shared(networks.map((network) => network.hidden)) ?? undefined,
  };
}

/** Turns what was typed and chosen into changes. A field left as it was shown changes nothing. */
export function planDraft(
  edits: Partial<WifiDraft>,
  networks: readonly Network[],
  passwords: KnownPasswords,
): DraftPlan {
  const shown = draftOf(networks, passwords);
  const edited = <Field extends keyof WifiDraft>(field: Field) =>
    (edits[field] === shown[field] ? undefined : edits[field]) ?? undefined;
  const [ssid, password, channel] = [edited('ssid'), edited('password'), edited('channel')];
  const errors: DraftPlan['errors'] = {
    password: wifiFieldError(wifiPasswordSchema, password),
  };

  const changes = networks.flatMap((network): WifiChange[] => {
    const change: WifiChange = { band: network.band };
    if (ssid !== undefined && ssid !== network.ssid) {
      change.ssid = ssid;
      errors.ssid ??= newSsidError(ssid, network);
    }
    if (password !== undefined) change.password = password;
    if (channel && networks.length === 1 && network.band !== 'guest') change.channel = channel;
    if (network.hidden !== null && edited('hidden') === !network.hidden)
      change.hidden = !network.hidden;

    const chosen = network.securityChoices.find((choice) => choice === edited('security'));
    // A password alone would leave an open network open.
    const closing = password && network.security === 'open' && securityOptions([network])[0];
    const security = chosen ?? closing;
    if (security && security !== network.security) {
      change.security = security;
      // Some modems keep a separate passphrase for each mode.
      change.password ??= wifiPasswordSchema.safeParse(passwords[network.band]).data;
      if (change.password === undefined) errors.password ??= 'password-needed';
    }
    return Object.keys(change).length > 1 ? [change] : [];
  });
  return { changes, errors };
}
