// Modems' byte counters wrap, stick, turn negative and restart. These rules make traffic of them.
import { uptimeRestarted } from '../modem';

export interface CounterLimits {
  bits: 32 | 64;
  /** The most that the link can carry. */
  maxBytesPerS: number;
}

export interface CounterSample {
  timeS: number;
  counter: number;
  /** The modem's uptime. */
  uptimeS: number | null;
}

/**
 * Whether a device's connection lasted from one sample to the next. A line's counter, which
 * restarts only with the modem or when it is cleared, has no such doubt.
 */
export type Continuity = 'unbroken' | 'broken' | 'unknown';

export interface CounterStep {
  /** The smallest amount that is consistent with the two readings. */
  bytes: number;
  /**
   * `exact`: all that passed. `restarted`: all since the counter began again, without what passed
   * just before. `uncertain`: any amount more may have passed.
   */
  kind: 'exact' | 'restarted' | 'uncertain';
}

const WRAP = 2 ** 32;
const STUCK_VALUES = [WRAP - 1, WRAP / 2 - 1];

const unsigned = (counter: number, bits: number): number =>
  bits === 32 && counter < 0 ? counter + WRAP : counter;

/** The traffic between two readings of one counter. */
export function counterStep(
  previous: CounterSample,
  next: CounterSample,
  { bits, maxBytesPerS }: CounterLimits,
  continuity: Continuity = 'unbroken',
): CounterStep {
  const before = unsigned(previous.counter, bits);
  const after = unsigned(next.counter, bits);
  const elapsedS = next.timeS - previous.timeS;
  const stuck = bits === 32 && STUCK_VALUES.includes(after);
  if (elapsedS <= 0 || stuck || before < 0 || after < 0) return { bytes: 0, kind: 'uncertain' };

  const capacity = maxBytesPerS * elapsedS;
  const wrapCouldHide = bits === 32 && capacity >= WRAP;
  const step = (bytes: number, kind: CounterStep['kind']): CounterStep => ({
    bytes,
    kind: wrapCouldHide ? 'uncertain' : kind,
  });

  if (uptimeRestarted(previous.uptimeS, next.uptimeS, elapsedS, { withinS: Infinity })) {
    return step(after, 'restarted');
  }
  if (after >= before) {
    // After a reconnection the counter may have run on, or restarted and passed its old value.
    return step(after - before, continuity === 'broken' ? 'uncertain' : 'exact');
  }
  const wrapped = after + WRAP - before;
  if (bits === 32 && continuity === 'unbroken' && wrapped >= 0 && wrapped <= capacity) {
    return step(wrapped, 'exact');
  }
  return step(after, 'restarted');
}

export interface CounterSeries extends CounterLimits {
  /** Time in seconds, the counter as the modem writes it, and the modem's uptime in seconds. */
  samples: readonly (readonly [number, string | number | null, number | null])[];
}

/** The bytes that passed before each sample after the first; null where that is unknown. */
export function counterDeltas({ samples, ...limits }: CounterSeries): (number | null)[] {
  let base: CounterSample | null = null;
  const deltas = samples.map(([timeS, written, uptimeS]) => {
    if (!/^\s*-?\d+\s*$/.test(String(written))) return null;
    const sample = { timeS, counter: Number(written), uptimeS };
    const step = base && counterStep(base, sample, limits);
    base = sample;
    return step && step.kind !== 'uncertain' ? step.bytes : null;
  });
  return deltas.slice(1);
}
