import { z } from 'zod';
import { securitySchema, serialsDiffer, wifiBandSchema } from '../modem';
import { holdsSettings, savedSettingsSchema, type SavedSettings } from '../settings';
import { DAY, instantSchema } from '../time';
import {
  passphraseOf,
  storedPasswordSchema,
  type WifiPassphrase,
  type WifiState,
} from './passphrases';

const backupNetworkSchema = z.object({
  band: wifiBandSchema,
  ssid: z.string(),
  /** Null when it was not known. Never empty or guessed. */
  password: storedPasswordSchema.nullable(),
  security: securitySchema.nullable(),
  enabled: z.boolean().nullable(),
  channel: z.union([z.literal('auto'), z.number()]).nullable(),
});
export type BackupNetwork = z.infer<typeof backupNetworkSchema>;

/** What is stored. Format 1 has no `settings`. A later format must still open both. */
export const backupContentSchema = z.object({
  format: z.literal([1, 2]),
  model: z.string().nullable(),
  serial: z.string().nullable(),
  networks: z.array(backupNetworkSchema),
  /** Absent if this modem's had not been read. */
  settings: savedSettingsSchema.optional(),
});
export type BackupContent = z.infer<typeof backupContentSchema>;

export const MAX_MANUAL_BACKUPS = 20;

const backupReasonSchema = z.enum([
  'manual',
  'before-restore',
  'after-change',
  'before-replacement',
]);
export type BackupReason = z.infer<typeof backupReasonSchema>;

export const wifiBackupSchema = backupContentSchema.extend({
  id: z.string(),
  lineId: z.string(),
  createdAt: instantSchema,
  reason: backupReasonSchema,
});
export type WifiBackup = z.infer<typeof wifiBackupSchema>;

const BACKUP_FIELDS = ['ssid', 'password', 'security', 'enabled', 'channel'] as const;

/** A backup without its secrets, for lists. */
export const wifiBackupSummarySchema = wifiBackupSchema.extend({
  networks: z.array(
    backupNetworkSchema.omit({ password: true }).extend({
      hasPassword: z.boolean(),
      /** How it differs from the backup before, which is what tells backups apart. */
      changed: z.array(z.enum(BACKUP_FIELDS)).default([]),
    }),
  ),
});
export type WifiBackupSummary = z.infer<typeof wifiBackupSummarySchema>;

export function toBackupContent(state: WifiState, copies: WifiPassphrase[]): BackupContent {
  const networks = state.networks.flatMap((network): BackupNetwork[] => {
    const { band, ssid, security, enabled, autoChannel, channel } = network;
    if (!network.main || !ssid) return [];
    const copy = passphraseOf(network, state.serial, copies).current;
    const password = state.passwords[band] ?? copy?.password ?? null;
    // Unless the modem says that the channel is fixed, it may be only today's automatic choice.
    const fixed = autoChannel === false ? channel : null;
    const choice = band === 'guest' ? null : autoChannel ? 'auto' : fixed;
    return [{ band, ssid, password, security, enabled, channel: choice }];
  });
  return { format: 2, model: state.model, serial: state.serial, networks };
}

export function summariseBackup(backup: WifiBackup, previous?: WifiBackup): WifiBackupSummary {
  const networks = backup.networks.map((network) => {
    const { password, ...rest } = network;
    const was = previous?.networks.find(({ band }) => band === network.band);
    const changed = BACKUP_FIELDS.filter(
      (field) =>
        was && was[field] !== null && network[field] !== null && was[field] !== network[field],
    );
    return { ...rest, hasPassword: password !== null, changed };
  });
  return { ...backup, networks };
}

/** After this long with a new modem, the customer has made their peace with its Wi-Fi. */
const OFFER_FOR_MS = 14 * DAY;

const hasNamesOf = (backup: WifiBackupSummary, old: WifiBackupSummary): boolean =>
  backup.networks.some(({ band, ssid }) =>
    old.networks.some((each) => band !== 'guest' && each.band === band && each.ssid === ssid),
  );

/**
 * The backup to offer when the line's modem has been replaced, until the new one has been given an
 * old name. `backups` is newest first.
 */
export function backupToOffer(
  backups: readonly WifiBackupSummary[],
  serial: string | null,
  nowMs: number,
): WifiBackupSummary | null {
  const chosen = backups.filter(({ reason }) => reason !== 'before-restore');
  const at = chosen.findIndex((backup) => serialsDiffer(backup.serial, serial));
  if (at < 0) return null;
  const settled = chosen
    .slice(0, at)
    .some(
      (own) =>
        nowMs - Date.parse(own.createdAt) > OFFER_FOR_MS ||
        chosen.slice(at).some((old) => serialsDiffer(old.serial, serial) && hasNamesOf(own, old)),
    );
  return settled ? null : chosen[at]!;
}

/** What the modem before this one had, until this one has settings of its own. */
export function settingsToOffer(
  backups: readonly WifiBackupSummary[],
  serial: string | null,
): SavedSettings | null {
  const newest = backups.find(({ settings, serial: of }) =>
    serialsDiffer(of, serial) ? settings : holdsSettings(settings),
  );
  return newest && serialsDiffer(newest.serial, serial) && holdsSettings(newest.settings)
    ? newest.settings
    : null;
}
