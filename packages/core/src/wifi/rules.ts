import { z } from 'zod';
import {
  securityChoiceSchema,
  WIFI_BANDS,
  wifiBandSchema,
  type Network,
  type Security,
  type WifiBand,
} from '../modem';

export const SSID_MAX_BYTES = 32;
export const WIFI_PASSWORD_LENGTH = { min: 8, strong: 12, max: 63 } as const;

/** The message of each issue that the Wi-Fi schemas raise. The app words them. */
export type WifiFieldError =
  | 'ssid-empty'
  | 'ssid-too-long'
  | 'ssid-characters'
  | 'ssid-spaces'
  | 'ssid-not-on-modem'
  | 'password-too-short'
  | 'password-too-long'
  | 'password-characters';

const error = (code: WifiFieldError): { error: string } => ({ error: code });

export const ssidBytes = (ssid: string): number => new TextEncoder().encode(ssid).length;

export const ssidSchema = z
  .string()
  .min(1, error('ssid-empty'))
  .refine((ssid) => ssidBytes(ssid) <= SSID_MAX_BYTES, error('ssid-too-long'))
  // Every modem protocol is XML, which cannot carry these.
  .refine((ssid) => !/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/u.test(ssid), error('ssid-characters'));

export const wifiPasswordSchema = z
  .string()
  .regex(/^[ -~]*$/, error('password-characters'))
  .min(WIFI_PASSWORD_LENGTH.min, error('password-too-short'))
  .max(WIFI_PASSWORD_LENGTH.max, error('password-too-long'));

/** The first rule that a name or password breaks. */
export function wifiFieldError(schema: z.ZodString, text?: string): WifiFieldError | undefined {
  return schema.optional().safeParse(text).error?.issues[0]?.message as WifiFieldError | undefined;
}

/** The characters of a name that this network's modem says it does not take. */
export const refusedCharacters = (ssid: string, { ssidCharacters }: Network): string[] =>
  [...new Set(ssid)].filter((character) => ssidCharacters?.includes(character) === false);

/** Why a new name would be refused. Many modems refuse or drop a space at either end. */
export function newSsidError(ssid: string, network: Network): WifiFieldError | undefined {
  const broken = wifiFieldError(ssidSchema, ssid);
  if (broken) return broken;
  if (ssid !== ssid.trim()) return 'ssid-spaces';
  return refusedCharacters(ssid, network).length > 0 ? 'ssid-not-on-modem' : undefined;
}

const channelChoiceSchema = z.union([z.literal('auto'), z.int().min(1).max(233)]);
export type ChannelChoice = z.infer<typeof channelChoiceSchema>;

/** The limits that a modem can put on its guest network by itself. 0 is none. */
export const MODEM_GUEST_HOURS = [0, 4, 24] as const;

/** What to change on one band's main network. Fields left out stay as they are. */
export const wifiChangeSchema = z.object({
  band: wifiBandSchema,
  ssid: ssidSchema.optional(),
  password: wifiPasswordSchema.optional(),
  security: securityChoiceSchema.optional(),
  enabled: z.boolean().optional(),
  hidden: z.boolean().optional(),
  channel: channelChoiceSchema.optional(),
  limitHours: z.literal(MODEM_GUEST_HOURS).optional(),
});
export type WifiChange = z.infer<typeof wifiChangeSchema>;

/** The network that the customer manages on a band. */
export function mainNetwork(networks: readonly Network[], band: WifiBand): Network | undefined {
  return networks.find((network) => network.band === band && network.main);
}

/** The main networks that a change of this field on one band reaches, that band's included. */
export function sharingWith(
  networks: readonly Network[],
  band: WifiBand,
  field: string,
): WifiBand[] {
  const bands = managedNetworks(networks).flatMap((network) =>
    network.shared?.some((each) => each === field) ? network.band : [],
  );
  return bands.includes(band) ? bands : [band];
}

/** Each band's main network, lowest band first and guests last. */
export function managedNetworks(networks: readonly Network[]): Network[] {
  return WIFI_BANDS.flatMap((band) => mainNetwork(networks, band) ?? []);
}

/** Valid, but worth a warning: short, or little more than a repeated character. */
export function isWeakWifiPassword(password: string): boolean {
  return password.length < WIFI_PASSWORD_LENGTH.strong || new Set(password).size < 4;
}

// 32 characters, so that five bits choose one evenly; none of 0, o, 1 and l, which look alike.
const PASSWORD_ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';

/** 80 random bits in a form that can be typed with a TV remote: `k7mq-2xfe-9rtw-hb4n`. */
export function generateWifiPassword(randomBytes: (length: number) => Uint8Array): string {
  const characters = Array.from(randomBytes(16), (byte) => PASSWORD_ALPHABET[byte % 32]);
  return characters.join('').replace(/.{4}(?!$)/g, '$&-');
}

const STRENGTH: readonly Security[] = ['open', 'legacy', 'WPA2', 'mixed', 'WPA3'];

export const securityStrength = (security: Security): number => STRENGTH.indexOf(security);
