import {
  managedNetworks,
  ModemError,
  passphraseOf,
  toInstant,
  wifiRoutes,
  type WifiState,
} from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { api } from '@/services/backend/api';
import { reloadRoute } from '@/services/backend/query';
import type { OpenLine } from '@/services/line/open-line';

/** Reads the Wi-Fi and the other settings afresh, and has the backend keep them. */
export async function backUpWifi(line: OpenLine): Promise<void> {
  const lineId = line.record.id;
  const [reading, settings] = await Promise.all([
    line.checks.read(['modem', 'networks']),
    line.settings.refresh(),
  ]);
  if (!reading.networks) throw new ModemError('no-answer', 'the Wi-Fi could not be read');
  const copies = await line.passphrases.refresh();

  const { model = null, serial = null } = reading.modem ?? {};
  const networks = managedNetworks(reading.networks);
  // This phone's newest copies may still be in its outbox.
  const passwords: WifiState['passwords'] = {};
  for (const network of networks) {
    passwords[network.band] = passphraseOf(network, serial, copies).current?.password;
  }
  await api(wifiRoutes.createBackup, {
    params: { id: lineId, backupId: randomUUID() },
    body: {
      at: toInstant(Date.now()),
      model,
      serial,
      networks,
      passwords,
      settings: settings ?? undefined,
    },
  });
  await reloadRoute(wifiRoutes.backups, lineId);
}
