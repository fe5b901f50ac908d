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
import { currentSnapshot, refreshModem } from '@/services/line/readings';
import { passphrasesQuery } from '@/services/line/passphrases';
import { queryClient, reloadRoute } from '@/services/backend/query';

/** Reads the Wi-Fi afresh and has the backend keep it. */
export async function backUpWifi(lineId: string): Promise<void> {
  await refreshModem(['modem', 'networks']);
  const copies = await queryClient.fetchQuery({ ...passphrasesQuery(lineId), staleTime: 0 });
  const snapshot = currentSnapshot();
  if (!snapshot?.networks) throw new ModemError('unreachable', 'the Wi-Fi is not known');

  const { model = null, serial = null } = snapshot.modem ?? {};
  const networks = managedNetworks(snapshot.networks);
  // This phone's newest copies may still be in its outbox.
  const passwords: WifiState['passwords'] = {};
  for (const network of networks) {
    passwords[network.band] = passphraseOf(network, serial, copies).current?.password;
  }
  await api(wifiRoutes.createBackup, {
    params: { id: lineId, backupId: randomUUID() },
    body: { at: toInstant(Date.now()), model, serial, networks, passwords },
  });
  await reloadRoute(wifiRoutes.backups, lineId);
}
