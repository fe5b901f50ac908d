// A line with no ACS has only its phones to write its history.
import {
  historyRoutes,
  lineRoutes,
  MINUTE,
  observeLine,
  partObservedMs,
  SECOND,
  type PartName,
  type Reading,
} from '@modem/core';
import { currentLine } from '@/stores/line.store';
import { inBackground } from '../backend/errors';
import { onLocalReading, storedLocalReading } from './local-reading';
import { readLocally } from './readings';
import { enqueue, latestFlush } from '../backend/outbox';
import { reloadRoute } from '../backend/query';

/** About as often as a managed modem reports. A drop or a recovery is sent at once. */
const UPLOAD_EVERY_MS = 4 * MINUTE;
/** A screen reads its parts one after another: wait for the rest. */
const GATHER_MS = 3 * SECOND;
const HISTORY_PARTS: PartName[] = ['modem', 'line', 'traffic', 'devices'];

/** Sends what screens read on the LAN to the backend, through the outbox. It never polls. */
export function startReadingUploads(lineId: string): () => void {
  const latest = (): Reading | undefined => storedLocalReading(lineId);
  const stateOf = (reading: Reading | undefined) => reading && observeLine(reading)?.down;
  let sent = { at: -Infinity, state: stateOf(undefined) };
  let gathering: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function upload(): Promise<void> {
    const known = latest();
    const isOld = (part: PartName): boolean =>
      Date.now() - ((known && partObservedMs(known, part)) ?? 0) > MINUTE;
    await readLocally(lineId, HISTORY_PARTS.filter(isOld));
    const reading = latest();
    sent = { at: Date.now(), state: stateOf(reading) };
    gathering = undefined;
    if (!reading || stopped) return;
    await enqueue(lineRoutes.upload, { params: { id: lineId }, body: reading });
    await latestFlush();
    await reloadRoute(historyRoutes.history, lineId);
  }

  const stopListening = onLocalReading((id) => {
    if (id !== lineId || currentLine()?.managed !== false || gathering) return;
    if (Date.now() - sent.at < UPLOAD_EVERY_MS && stateOf(latest()) === sent.state) return;
    gathering = setTimeout(() => inBackground(upload(), 'upload a reading'), GATHER_MS);
  });

  return () => {
    stopped = true;
    clearTimeout(gathering);
    stopListening();
  };
}
