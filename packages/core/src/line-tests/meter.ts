import { sumOf } from '../numbers';

export const SPEED_STEP_MS = 250;
/** A point of the chart averages this many steps, since bytes arrive in bursts. */
const SMOOTHING_STEPS = 3;

export interface Meter {
  /** Spreads bytes evenly over the time that they took. What falls past the end is left out. */
  add(fromMs: number, toMs: number, bytes: number): void;
  /** With no factor for overhead. Both times are whole steps. */
  mbps(fromMs: number, toMs: number): number;
  /** The rate at each whole step so far. */
  trace(untilMs: number): number[];
}

/** Counts the bytes of a transfer in steps of time, so its memory does not grow with the rate. */
export function createMeter(lengthMs: number): Meter {
  const steps = new Array<number>(lengthMs / SPEED_STEP_MS).fill(0);

  function mbps(fromMs: number, toMs: number): number {
    const counted = steps.slice(fromMs / SPEED_STEP_MS, toMs / SPEED_STEP_MS);
    return (8 * sumOf(counted)) / (toMs - fromMs) / 1000;
  }

  return {
    mbps,
    add(fromMs, toMs, bytes) {
      const last = Math.min(Math.floor(toMs / SPEED_STEP_MS), steps.length - 1);
      for (let step = Math.floor(fromMs / SPEED_STEP_MS); step <= last; step++) {
        const startMs = step * SPEED_STEP_MS;
        const overlapMs = Math.min(toMs, startMs + SPEED_STEP_MS) - Math.max(fromMs, startMs);
        steps[step]! += toMs > fromMs ? (bytes * overlapMs) / (toMs - fromMs) : bytes;
      }
    },
    trace: (untilMs) =>
      steps.slice(0, Math.floor(untilMs / SPEED_STEP_MS)).map((_, step) => {
        const first = Math.max(0, step + 1 - SMOOTHING_STEPS);
        return Math.round(100 * mbps(first * SPEED_STEP_MS, (step + 1) * SPEED_STEP_MS)) / 100;
      }),
  };
}
