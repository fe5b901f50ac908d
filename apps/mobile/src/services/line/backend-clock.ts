// Operations and passphrases are put in order across phones and the server, so all of them are
// dated by the backend's clock.
import { SECOND, toInstant, type Clock, type Reading } from '@modem/core';
import type { OperationLog } from './operation-log';
import type { Readings } from './readings';
import type { Scope } from './scope';

/** A smaller difference may be only the time that an answer takes. */
const TOLERANCE_MS = 3 * SECOND;
const FIRST_ANSWER_MS = 5 * SECOND;

export interface BackendClock extends Clock {
  /** Resolves once it has been set, or the backend has failed or is taking too long. */
  ready: Promise<void>;
  /** These turn a time, or a reading, from the phone's own clock to this one. */
  at(phoneMs: number): number;
  redate(reading: Reading): Reading;
}

export function followBackendClock(
  { clock, cache, params, onClose }: Scope,
  readings: Readings,
  log: OperationLog,
): BackendClock {
  const kept = cache(['clock-skew', params.id]);
  let aheadMs = Number(kept.get() ?? 0);
  let stopWaiting = (): void => undefined;
  const heard = new Promise<void>((resolve) => (stopWaiting = resolve));
  if (kept.get() !== undefined) stopWaiting();

  function adjust(): void {
    const { answer, error } = readings.store.getState();
    if (error) stopWaiting();
    // It must not jump while it is timing an operation.
    if (!answer || log.running().some(({ route }) => route === 'local')) return;
    if (Math.abs(answer.skewMs - aheadMs) > TOLERANCE_MS) aheadMs = answer.skewMs;
    if (kept.get() !== aheadMs) kept.set(aheadMs);
    stopWaiting();
  }
  onClose(readings.store.subscribe(() => void log.ready.then(adjust)));

  return {
    ready: Promise.race([heard, clock.sleep(FIRST_ANSWER_MS)]),
    now: () => clock.now() - aheadMs,
    sleep: (ms) => clock.sleep(ms),
    at: (phoneMs) => phoneMs - aheadMs,
    redate(reading) {
      const parts = Object.entries(reading.parts).map(([part, { observedAt: at, ...rest }]) => [
        part,
        { ...rest, observedAt: at && toInstant(Date.parse(at) - aheadMs) },
      ]);
      return { ...reading, parts: Object.fromEntries(parts) };
    },
  };
}
