import { z } from 'zod';
import { networkSchema, serialsDiffer, WIFI_BANDS, wifiBandSchema, type Network } from '../modem';
import { instantSchema } from '../time';
import { mainNetwork } from './rules';

/** As a modem may hold it, which includes a 64-digit key that our own form would refuse. */
export const storedPasswordSchema = z.string().min(1).max(64);

/** A dated copy of a network's passphrase, since many modems never disclose it. */
export const wifiPassphraseSchema = z.object({
  band: wifiBandSchema,
  ssid: z.string().max(128),
  /** The modem that it belongs to. */
  serial: z.string().max(128).nullable(),
  password: storedPasswordSchema,
  at: instantSchema,
  /** `unconfirmed`: it was sent, and the modem may or may not be using it. */
  source: z.enum(['read', 'written', 'typed', 'unconfirmed']),
});
export type WifiPassphrase = z.infer<typeof wifiPassphraseSchema>;

/** A modem's Wi-Fi at one moment, with the passphrases that it disclosed. It is secret. */
export const wifiStateSchema = z.object({
  at: instantSchema,
  model: z.string().max(128).nullable(),
  serial: z.string().max(128).nullable(),
  networks: z.array(networkSchema).max(32),
  passwords: z.partialRecord(wifiBandSchema, storedPasswordSchema),
});
export type WifiState = z.infer<typeof wifiStateSchema>;

/** Turns a driver's passphrases by network id into passphrases by band. */
export function passwordsByBand(
  networks: readonly Network[],
  byId: Record<string, string>,
): WifiState['passwords'] {
  const known = networks.filter(({ id, main }) => main && byId[id]);
  return Object.fromEntries(known.map(({ band, id }) => [band, byId[id]]));
}

export function passphrasesRead(state: WifiState): WifiPassphrase[] {
  const { at, serial } = state;
  return WIFI_BANDS.flatMap((band) => {
    const ssid = mainNetwork(state.networks, band)?.ssid;
    const password = state.passwords[band];
    return ssid && password ? [{ band, ssid, serial, password, at, source: 'read' as const }] : [];
  });
}

/** Keeps each band's newest confirmed copy, and an unconfirmed one only while it is newer. */
export function mergePassphrases(...lists: (readonly WifiPassphrase[])[]): WifiPassphrase[] {
  const oldestFirst = lists.flat().sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return WIFI_BANDS.flatMap((band) => {
    const copies = oldestFirst.filter((copy) => copy.band === band);
    const confirmed = copies.findLast(({ source }) => source !== 'unconfirmed');
    const doubtful = copies.findLast(({ source }) => source === 'unconfirmed');
    if (!confirmed) return doubtful ?? [];
    const newer = doubtful && Date.parse(doubtful.at) > Date.parse(confirmed.at);
    return newer ? [confirmed, doubtful] : confirmed;
  });
}

export interface KnownPassphrase {
  /** Safe to put in a QR code or a backup. Null: ask the customer. */
  current: WifiPassphrase | null;
  /** When a change could not be confirmed, the passphrases that the modem may have, newest first. */
  candidates: WifiPassphrase[];
  /** The one that was sent, unless it was sent from elsewhere. Show it only as doubtful. */
  likely?: WifiPassphrase;
}

/** What is known of a network's passphrase. A copy for another modem or name does not count. */
export function passphraseOf(
  network: Pick<Network, 'band' | 'ssid'>,
  serial: string | null,
  copies: readonly WifiPassphrase[],
): KnownPassphrase {
  const own = mergePassphrases(copies).filter(
    (copy) => copy.band === network.band && !serialsDiffer(copy.serial, serial),
  );
  if (own.some(({ source }) => source === 'unconfirmed')) {
    const [sent, old] = own.reverse();
    const likely = sent?.password === old?.password ? undefined : sent;
    return { current: null, candidates: own, likely };
  }
  return { current: own.find(({ ssid }) => ssid === network.ssid) ?? null, candidates: [] };
}
