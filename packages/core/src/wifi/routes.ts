import { z } from 'zod';
import { route } from '../api';
import { modemSettingsSchema } from '../settings';
import { instantSchema } from '../time';
import { wifiBackupSchema, wifiBackupSummarySchema } from './backup';
import { wifiPassphraseSchema, wifiStateSchema } from './passphrases';

export const wifiRoutes = {
  passphrases: route({
    method: 'GET',
    path: '/lines/:id/wifi/passphrases',
    summary: "The dated copies of the line's Wi-Fi passphrases",
    response: z.array(wifiPassphraseSchema),
  }),
  savePassphrases: route({
    method: 'POST',
    path: '/lines/:id/wifi/passphrases',
    summary: 'Record passphrases that a phone read or the customer typed; the newest copy wins',
    body: z.object({ passphrases: z.array(wifiPassphraseSchema).max(8) }),
  }),
  saveSettings: route({
    method: 'PUT',
    path: '/lines/:id/settings/copy',
    summary: 'Record the ports, fixed addresses and DNS servers that a phone read, for backups',
    body: z.object({
      at: instantSchema,
      serial: z.string().max(128).nullable(),
      settings: modemSettingsSchema,
    }),
    limits: { bodyBytes: 64 * 1024 },
  }),
  backups: route({
    method: 'GET',
    path: '/lines/:id/wifi/backups',
    summary: "List the line's Wi-Fi backups, newest first, without their passphrases",
    response: z.array(wifiBackupSummarySchema),
  }),
  backup: route({
    method: 'GET',
    path: '/lines/:id/wifi/backups/:backupId',
    summary: 'One backup, with its passphrases',
    response: wifiBackupSchema,
  }),
  createBackup: route({
    method: 'PUT',
    path: '/lines/:id/wifi/backups/:backupId',
    summary: 'Back up the given state, with passphrases filled in from the copies',
    body: wifiStateSchema.extend({ settings: modemSettingsSchema.optional() }),
    response: wifiBackupSummarySchema,
    limits: { bodyBytes: 96 * 1024, perMinute: 30 },
  }),
  deleteBackup: route({
    method: 'DELETE',
    path: '/lines/:id/wifi/backups/:backupId',
    summary: 'Delete a backup',
  }),
};
