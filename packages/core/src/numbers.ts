export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

export const sumOf = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

export const MEBIBYTE = 2 ** 20;

/** Divide bytes a second by this to get kbit/s. */
export const BYTES_PER_KBIT = 125;

export const toKbps = (bytesPerS: number | null | undefined): number | null =>
  typeof bytesPerS === 'number' ? bytesPerS / BYTES_PER_KBIT : null;
