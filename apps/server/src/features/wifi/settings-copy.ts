import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  fillGaps,
  holdsSettings,
  serialsDiffer,
  toSavedSettings,
  type ModemSettings,
} from '@modem/core';
import type { Db, Services } from '../../platform';
import { readLineState } from '../line-state';
import { backupContent, storeBackup } from './backups';
import { readMemory, writeMemory } from './memory';
import { lastKnownWifi } from './outgoing-modem';
import type { SettingsCopy } from './schema';

interface SettingsRead {
  at: string;
  serial: string | null;
  settings: ModemSettings;
}

/** Keeps what a phone read, and backs up a change. Call it while holding the line's lock. */
export async function keepSettings(
  services: Services,
  tx: Db,
  lineId: string,
  { at, serial, settings }: SettingsRead,
): Promise<void> {
  const atMs = Math.min(Date.parse(at), services.clock.now());
  const { reading } = await readLineState(tx, lineId);
  const memory = await readMemory(services, tx, lineId);
  if (serialsDiffer(serial, reading.modem?.serial) || atMs < (memory.settings?.atMs ?? 0)) return;

  const old = serialsDiffer(memory.settings?.serial, serial) ? undefined : memory.settings?.saved;
  const read = toSavedSettings(settings, reading.devices ?? []);
  const copy: SettingsCopy = { atMs, serial, saved: old ? fillGaps(read, old) : read };
  const updated = { ...memory, settings: copy };
  await writeMemory(services, tx, lineId, updated);

  const wifi = lastKnownWifi(reading);
  const hasChanged =
    old && [old, copy.saved].some(holdsSettings) && !isDeepStrictEqual(old, copy.saved);
  if (!wifi || !hasChanged) return;
  const content = backupContent(wifi, updated);
  await storeBackup(services, tx, {
    id: randomUUID(),
    lineId,
    reason: 'after-change',
    content,
    atMs,
  });
}
