import {
  ApiError,
  mergePassphrases,
  operationIdSchema,
  summariseBackup,
  toSavedSettings,
  wifiRoutes,
} from '@modem/core';
import { eq } from 'drizzle-orm';
import { checked, type Feature } from '../../platform';
import { readLineState } from '../line-state';
import { withLineLocked } from '../lines/lock';
import { backupContent, backupsOf, deleteBackups, storeBackup } from './backups';
import { passphrasesOn, readMemory, writeMemory } from './memory';
import { backUpOutgoingModem } from './outgoing-modem';
import { wifiMemory } from './schema';
import { keepSettings } from './settings-copy';

export { passphrasesOn, userChosenChannelBands } from './memory';

export const wifiFeature: Feature = (api, services) => {
  const { db, clock } = services;

  api.handle(wifiRoutes.passphrases, ({ line }) => passphrasesOn(services, db, line.id));

  api.handle(wifiRoutes.savePassphrases, ({ line, body }) =>
    withLineLocked(db, line.id, async (tx) => {
      const memory = await readMemory(services, tx, line.id);
      const passphrases = mergePassphrases(memory.passphrases, body.passphrases);
      await writeMemory(services, tx, line.id, { ...memory, passphrases });
    }),
  );

  api.handle(wifiRoutes.saveSettings, ({ line, body }) =>
    withLineLocked(db, line.id, (tx) => keepSettings(services, tx, line.id, body)),
  );

  api.handle(wifiRoutes.backups, async ({ line }) =>
    (await backupsOf(services, db, line.id)).map((backup, at, all) =>
      summariseBackup(backup, all[at + 1]),
    ),
  );

  api.handle(wifiRoutes.backup, async ({ line, params }) => {
    const all = await backupsOf(services, db, line.id);
    const backup = all.find(({ id }) => id === params.backupId);
    if (!backup) throw new ApiError('not-found', 'no such backup');
    return backup;
  });

  api.handle(wifiRoutes.createBackup, ({ line, params, body }) => {
    const id = checked(
      operationIdSchema,
      params.backupId,
      'a backup id is 8 to 48 letters, digits or dashes',
    );
    return withLineLocked(db, line.id, async (tx) => {
      // It holds only settings that were read for it.
      const memory = { ...(await readMemory(services, tx, line.id)), settings: null };
      const content = backupContent(body, memory);
      if (body.settings) {
        const { devices } = (await readLineState(tx, line.id)).reading;
        content.settings = toSavedSettings(body.settings, devices ?? []);
      }
      if (content.networks.length === 0)
        throw new ApiError('invalid', 'there is no network to back up');
      const backup = { id, lineId: line.id, reason: 'manual', content, atMs: clock.now() } as const;
      return summariseBackup(await storeBackup(services, tx, backup));
    });
  });

  api.handle(wifiRoutes.deleteBackup, ({ line, params }) =>
    deleteBackups(db, line.id, [params.backupId]),
  );

  // First in line, while the old modem's last reading is still there.
  services.onModemReplaced.unshift((tx, lineId) => backUpOutgoingModem(services, tx, lineId));
  services.onModemReplaced.push((tx, lineId) =>
    tx.delete(wifiMemory).where(eq(wifiMemory.lineId, lineId)),
  );
};
