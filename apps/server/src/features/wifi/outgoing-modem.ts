import { randomUUID } from 'node:crypto';
import { sameSerial, type Reading, type WifiState } from '@modem/core';
import type { Db, Services } from '../../platform';
import { readLineState } from '../line-state';
import { backupContent, backupsOf, storeBackup } from './backups';
import { readMemory } from './memory';

export function lastKnownWifi({ modem, networks, parts }: Reading): WifiState | null {
  const at = parts.networks?.observedAt;
  if (!modem?.serial || !networks?.length || !at) return null;
  return { at, model: modem.model, serial: modem.serial, networks, passwords: {} };
}

/** Saves a replaced modem's last known Wi-Fi, for the customer who never made a backup. */
export async function backUpOutgoingModem(
  services: Services,
  tx: Db,
  lineId: string,
): Promise<void> {
  const state = lastKnownWifi((await readLineState(tx, lineId)).reading);
  if (!state) return;
  const [newest] = await backupsOf(services, tx, lineId);
  // A stand-in modem that was never set up must not take the place of the one before it.
  if (newest && (!sameSerial(newest.serial, state.serial) || newest.createdAt >= state.at)) return;

  await storeBackup(services, tx, {
    id: randomUUID(),
    lineId,
    reason: 'before-replacement',
    content: backupContent(state, await readMemory(services, tx, lineId)),
    atMs: Date.parse(state.at),
  });
}
