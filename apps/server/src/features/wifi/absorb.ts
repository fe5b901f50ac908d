import {
  passphrasesAfter,
  RADIO_BANDS,
  timerChange,
  type BackupReason,
  type OperationRecord,
  type RadioBand,
  type WifiState,
} from '@modem/core';
import type { Db, Services } from '../../platform';
import { backupContent, storeBackup } from './backups';
import { readMemory, writeMemory, type WifiMemory } from './memory';

function chosenAfter(chosen: RadioBand[], { operation, request }: OperationRecord): RadioBand[] {
  const { origin, state, result } = operation;
  if (origin !== 'customer' || state !== 'done') return chosen;
  return RADIO_BANDS.filter((band) => {
    // Asking for the best channel hands the choice back.
    if (result.channels.some((each) => each.band === band)) return false;
    const change = 'changes' in request ? request.changes.find((each) => each.band === band) : null;
    if (change?.channel === undefined) return chosen.includes(band);
    // A backup's channel may be one that Managed Wi-Fi chose.
    return change.channel !== 'auto' && request.kind !== 'restore';
  });
}

function guestTimedAfter(timed: boolean, { operation, request }: OperationRecord): boolean {
  const switched = operation.result.bands.some(({ band, applied }) => band === 'guest' && applied);
  const change = timerChange(request);
  if (!change) return timed;
  return switched
    ? change.durationMs !== null
    : timed || (operation.state === 'unknown' && !!change.durationMs);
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

  const backUp = (reason: BackupReason, state: WifiState, memory: WifiMemory) =>
    storeBackup(services, tx, {
      id: `${id}.${reason}`,
      lineId,
      reason,
      content: backupContent(state, memory),
      atMs: Date.parse(state.at),
    });

  const memory = await readMemory(services, tx, lineId);
  if (request.kind === 'restore' && operation.sentAt) {
    await backUp('before-restore', before, memory);
  }
  const updated = {
    ...memory,
    passphrases: passphrasesAfter(memory.passphrases, record),
    chosenChannels: chosenAfter(memory.chosenChannels, record),
    guestTimed: guestTimedAfter(memory.guestTimed, record),
  };
  await writeMemory(services, tx, lineId, updated);
  // Nightly changes and timers would soon push the customer's own backups off the list.
  if (operation.state === 'done' && after && origin === 'customer') {
    await backUp('after-change', after, updated);
  }
}
