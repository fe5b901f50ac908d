import { sumOf } from '../numbers';

export const meanOf = (values: readonly number[]): number | null =>
  values.length ? sumOf(values) / values.length : null;

export function medianOf(values: readonly number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  const half = sorted.length / 2;
  return meanOf(sorted.slice(Math.ceil(half) - 1, Math.floor(half) + 1));
}

/** The mean change from one round trip to the next. */
export const jitterOf = (timesMs: readonly number[]): number | null =>
  meanOf(timesMs.slice(1).map((ms, index) => Math.abs(ms - timesMs[index]!)));
