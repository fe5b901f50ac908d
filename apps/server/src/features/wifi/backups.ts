import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  backupContentSchema,
  MAX_MANUAL_BACKUPS,
  SECOND,
  serialsDiffer,
  toBackupContent,
  type BackupContent,
  type BackupReason,
  type WifiBackup,
  type WifiState,
} from '@modem/core';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import type { WifiMemory } from './memory';
import { wifiBackups } from './schema';

const MAX_AUTOMATIC = 20;
const SAME_TAP_MS = 10 * SECOND;

/** A guest network that is on for a time is saved as off: a restore would bring no timer back. */
export function backupContent(
  state: WifiState,
  { passphrases, guestTimed, settings }: WifiMemory,
): BackupContent {
  const networks = state.networks.map((network) =>
    guestTimed && network.band === 'guest' ? { ...network, enabled: false } : network,
  );
  const content = toBackupContent({ ...state, networks }, passphrases);
  return settings && !serialsDiffer(settings.serial, state.serial)
    ? { ...content, settings: settings.saved }
    : content;
}

/** Newest first. */
export async function backupsOf(
  { secrets }: Services,
  db: Db,
  lineId: string,
): Promise<WifiBackup[]> {
  const rows = await db
    .select()
    .from(wifiBackups)
    .where(eq(wifiBackups.lineId, lineId))
    .orderBy(desc(wifiBackups.position));
  return rows.map(({ id, createdAt, reason, sealedContent }) => ({
    ...backupContentSchema.parse(JSON.parse(secrets.open(sealedContent))),
    id,
    lineId,
    createdAt: createdAt.toISOString(),
    reason,
  }));
}

export async function deleteBackups(db: Db, lineId: string, ids: string[]): Promise<void> {
  await db
    .delete(wifiBackups)
    .where(and(eq(wifiBackups.lineId, lineId), inArray(wifiBackups.id, ids)));
}

interface NewBackup {
  id: string;
  lineId: string;
  reason: BackupReason;
  content: BackupContent;
  atMs: number;
}

/** Stores a backup once for each id. Call it while holding the line's lock. */
export async function storeBackup(
  services: Services,
  tx: Db,
  { id, lineId, reason, content, atMs }: NewBackup,
): Promise<WifiBackup> {
  const all = await backupsOf(services, tx, lineId);
  const [newest] = all;
  const stored = all.find((backup) => backup.id === id);
  if (stored) return stored;
  const repeats = newest && isDeepStrictEqual(backupContentSchema.parse(newest), content);
  const optional = reason === 'after-change' || reason === 'before-replacement';
  if (repeats && optional && newest.reason !== 'before-restore') return newest;
  const tappedTwice = reason === 'manual' && newest?.reason === 'manual';
  if (repeats && tappedTwice && atMs - Date.parse(newest.createdAt) < SAME_TAP_MS) return newest;

  const automatic = all.filter((backup) => backup.reason !== 'manual');
  if (reason !== 'manual') {
    const oldest = automatic.slice(MAX_AUTOMATIC - 1).map((backup) => backup.id);
    await deleteBackups(tx, lineId, oldest);
  } else if (all.length - automatic.length >= MAX_MANUAL_BACKUPS) {
    throw new ApiError('conflict', 'delete a backup first', { reason: 'backups-full' });
  }

  const createdAt = new Date(Math.min(atMs, services.clock.now()));
  const sealedContent = services.secrets.seal(JSON.stringify(content));
  await tx.insert(wifiBackups).values({ lineId, id, createdAt, reason, sealedContent });
  return { ...content, id, lineId, reason, createdAt: createdAt.toISOString() };
}
