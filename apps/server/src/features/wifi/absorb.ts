import {
  passphrasesAfter,
  RADIO_BANDS,
  toBackupContent,
  type BackupReason,
  type OperationRecord,
  type RadioBand,
  type WifiPassphrase,
  type WifiState,
} from '@modem/core';
import type { Db, Services } from '../../platform';
import { storeBackup } from './backups';
import { readMemory, writeMemory } from './memory';

function chosenAfter(chosen: RadioBand[], { operation, request }: OperationRecord): RadioBand[] {
  const { origin, state, result } = operation;
  if (origin !== 'customer' || state !== 'done') return chosen;
  return RADIO_BANDS.filter((band) => {
    // Asking for the best channel hands the choice back.
    if (result.channels.some((each) => each.band === band)) return false;
    const change = 'changes' in request ? request.changes.find((each) => each.band === band) : null;
    return change?.channel === undefined ? chosen.includes(band) : change.channel !== 'auto';
  });
}

/** Updates the passphrase copies and backups from an operation. Repeating it changes nothing. */
export async function absorbOperation(
  services: Services,
  tx: Db,
  record: OperationRecord,
): Promise<void> {
  const { operation, before, after } = record;
  const { id, lineId, request, origin } = operation;
  if (!before) return;

  const backUp = (reason: BackupReason, state: WifiState, copies: WifiPassphrase[]) =>
    storeBackup(services, tx, {
      id: `${id}.${reason}`,
      lineId,
      reason,
      content: toBackupContent(state, copies),
      atMs: Date.parse(state.at),
    });

  const memory = await readMemory(services, tx, lineId);
  if (request.kind === 'restore' && operation.sentAt) {
    await backUp('before-restore', before, memory.passphrases);
  }
  const passphrases = passphrasesAfter(memory.passphrases, record);
  const chosenChannels = chosenAfter(memory.chosenChannels, record);
  await writeMemory(services, tx, lineId, { passphrases, chosenChannels });
  // Nightly changes and timers would soon push the customer's own backups off the list.
  if (operation.state === 'done' && after && origin === 'customer') {
    await backUp('after-change', after, passphrases);
  }
}
