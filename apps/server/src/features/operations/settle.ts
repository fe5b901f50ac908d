// "Not confirmed" is never final: what the modem shows later, by any route, settles it.
import {
  clamp,
  DAY,
  MINUTE,
  outcomeShown,
  SECOND,
  setsPassword,
  withOutcome,
  type OperationOutcome,
  type OperationRecord,
} from '@modem/core';
import { lte } from 'drizzle-orm';
import type { Services } from '../../platform';
import { readLineState } from '../line-state';
import { findLine } from '../lines/records';
import { passphrasesOn } from '../wifi';
import {
  byKey,
  findOperation,
  listOperations,
  mayBeSettled,
  recordProgress,
  withLine,
  type LineWork,
  type OperationKey,
} from './records';
import { operations, type OperationRow } from './schema';

const BATCH = 200;
/** After this it is left to the phones, unless only the server knows the passphrase that was sent. */
const LOOK_FOR_MS = 7 * DAY;

const recordOf = ({ secrets }: Services, row: OperationRow): OperationRecord | null =>
  row.sealedRecord ? JSON.parse(secrets.open(row.sealedRecord)) : null;

function settle(work: LineWork, row: OperationRow, outcome: OperationOutcome): Promise<void> {
  const operation = withOutcome(row.operation, outcome, work.services.clock.now());
  const record = recordOf(work.services, row);
  // The owner's last read is fit for a backup only if it showed all that the modem can show.
  const after = record && row.operation.problem === 'unverifiable' ? record.after : null;
  const settled = record ? { ...record, operation, after } : { operation };
  return recordProgress(work, settled, { dueAt: row.dueAt });
}

async function lookAgain(work: LineWork, key: OperationKey): Promise<void> {
  const { services, tx } = work;
  const [row, line] = [await findOperation(tx, key), await findLine(tx, key.lineId)];
  if (!row?.checkAt || !line) return;
  const now = services.clock.now();
  const ageMs = now - row.startedAt.getTime();
  const isRecent = ageMs < LOOK_FOR_MS;
  const stillOurs = (isRecent || setsPassword(row.operation)) && row.startedAt >= line.modemSince;
  const outcome =
    stillOurs &&
    outcomeShown(row.operation, await listOperations(tx, key.lineId, {}), {
      reading: (await readLineState(tx, key.lineId)).reading,
      copies: await passphrasesOn(services, tx, key.lineId),
      request: recordOf(services, row)?.request,
    });
  if (outcome) return settle(work, row, outcome);

  const checkAt = new Date(now + clamp(ageMs / 50, 4 * SECOND, isRecent ? 5 * MINUTE : DAY));
  await tx
    .update(operations)
    .set(stillOurs ? { checkAt } : { checkAt: null, sealedRecord: null })
    .where(byKey(key));
}

/** Judges the operations that are in doubt by their lines' latest readings. */
export async function settleFromReadings(services: Services): Promise<void> {
  const due = await services.db
    .select({ lineId: operations.lineId, id: operations.id })
    .from(operations)
    .where(lte(operations.checkAt, new Date(services.clock.now())))
    .orderBy(operations.checkAt)
    .limit(BATCH);
  for (const key of due) await withLine(services, key.lineId, (work) => lookAgain(work, key));
}

/** Takes the word of a phone that has read the modem. */
export const acceptOutcome = (
  services: Services,
  key: OperationKey,
  outcome: OperationOutcome,
): Promise<void> =>
  withLine(services, key.lineId, async (work) => {
    const row = await findOperation(work.tx, key);
    if (row && mayBeSettled(row.operation)) await settle(work, row, outcome);
  });
