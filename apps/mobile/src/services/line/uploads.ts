// What this phone saw goes into the history: drops and findings, and all of it where there is no ACS.
import {
  EMPTY_READING,
  lineRoutes,
  makesSpell,
  MINUTE,
  observeLine,
  partObservedMs,
  SECOND,
} from '@modem/core';
import type { PartName, Reading, Snapshot } from '@modem/core';
import pLimit from 'p-limit';
import type { Readable } from '../observable';
import type { LanPolling } from './lan-polling';
import { onlyParts } from './parts';
import type { Picture } from './picture';
import type { Readings } from './readings';
import type { Scope } from './scope';

/** About as often as a managed modem reports. A drop or a recovery is sent at once. */
const UPLOAD_EVERY_MS = 4 * MINUTE;
/** A fault is an episode once two readings show it, and most visits to the app are short. */
const NEWS_EVERY_MS = 40 * SECOND;
const HISTORY_PARTS: PartName[] = ['modem', 'line', 'traffic', 'devices'];

const isDown = (reading: Reading): boolean => Boolean(observeLine(reading)?.down);

const faultsIn = (snapshot: Snapshot | null): string[] =>
  (snapshot?.verdict.findings ?? [])
    .filter(makesSpell)
    .map(({ code, subject }) => `${code} ${subject?.id}`);

/** Sends readings through the outbox as they come. It never polls. */
export function uploadReadings(
  scope: Scope,
  readings: Readings,
  lan: LanPolling,
  picture: Readable<Picture>,
): void {
  const { clock, line, outbox, params, quietly } = scope;
  const inTurn = pLimit(1);
  let previous: Reading | undefined;
  let sentMs = -Infinity;
  /** The faults in the last two whole readings that were sent. */
  let told = ['', ''];

  /** Without those that the backend has found through the ACS. */
  function ownFaults(): string {
    const known = line.managed ? faultsIn(readings.store.getState().remote) : [];
    return faultsIn(picture.getState().snapshot)
      .filter((fault) => !known.includes(fault))
      .join();
  }

  async function send(body: Reading): Promise<void> {
    if (scope.signal.aborted) return;
    await outbox.enqueue(lineRoutes.upload, { params, body });
    void quietly(outbox.latestFlush().then(scope.reloadScreens), 'upload a reading');
  }

  async function sendWhole(): Promise<void> {
    await lan.firstLook;
    const latest = (): Reading => readings.store.getState().local ?? EMPTY_READING;
    const isOld = (part: PartName): boolean =>
      clock.now() - (partObservedMs(latest(), part) ?? 0) > MINUTE;
    await lan.read(HISTORY_PARTS.filter(isOld));
    told = [...told.slice(1), ownFaults()];
    await send(latest());
  }

  function sendDrops(reading: Reading): void {
    const before = previous;
    previous = reading;
    if (isDown(reading) !== (before ? isDown(before) : false)) {
      // The last reading before a change says how long the earlier state is known to have held.
      for (const body of before ? [before, reading] : [reading]) {
        void quietly(inTurn(send, onlyParts(body, ['modem', 'line'])), 'upload a drop');
      }
    }
  }

  function sendIfDue(): void {
    const faults = ownFaults();
    const isNews = told.some((earlier) => earlier !== faults);
    if (line.managed && !faults && !isNews) return;
    if (clock.now() - sentMs < (isNews ? NEWS_EVERY_MS : UPLOAD_EVERY_MS)) return;
    sentMs = clock.now();
    void quietly(inTurn(sendWhole), 'upload a reading');
  }

  scope.onClose(
    readings.store.subscribe(({ local }, before) => {
      if (!local?.line || local === before.local) return;
      if (local.line !== before.local?.line) sendDrops(local);
      if (previous) sendIfDue();
    }),
  );
}
