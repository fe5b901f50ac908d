// Operations and passphrases are put in order across phones and the server, so all of them are
// dated by the backend's clock.
import { SECOND, toInstant, type Clock, type Reading } from '@modem/core';
import type { OperationLog } from './operation-log';
import type { Readings } from './readings';
import type { Scope } from './scope';

/** A smaller difference may be only the time that an answer takes. */
const TOLERANCE_MS = 3 * SECOND;

export interface BackendClock extends Clock {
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

  function adjust(): void {
    const { answer } = readings.store.getState();
    // It must not jump while it is timing an operation.
    if (!answer || log.running().some(({ route }) => route === 'local')) return;
    if (Math.abs(answer.skewMs - aheadMs) > TOLERANCE_MS) kept.set((aheadMs = answer.skewMs));
  }
  onClose(readings.store.subscribe(() => void log.ready.then(adjust)));

  return {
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
