import { randomUUID } from 'node:crypto';
import { sameSerial } from '@modem/core';
import type { Db, Services } from '../../platform';
import { readLineState } from '../line-state';
import { backupContent, backupsOf, storeBackup } from './backups';
import { readMemory } from './memory';

/** Saves a replaced modem's last known Wi-Fi, for the customer who never made a backup. */
export async function backUpOutgoingModem(
  services: Services,
  tx: Db,
  lineId: string,
): Promise<void> {
  const { modem, networks, parts } = (await readLineState(tx, lineId)).reading;
  const at = parts.networks?.observedAt;
  if (!modem?.serial || !networks?.length || !at) return;
  const [newest] = await backupsOf(services, tx, lineId);
  // A stand-in modem that was never set up must not take the place of the one before it.
  if (newest && (!sameSerial(newest.serial, modem.serial) || newest.createdAt >= at)) return;

  const state = { at, model: modem.model, serial: modem.serial, networks, passwords: {} };
  await storeBackup(services, tx, {
    id: randomUUID(),
    lineId,
    reason: 'before-replacement',
    content: backupContent(state, await readMemory(services, tx, lineId)),
    atMs: Date.parse(at),
  });
}
