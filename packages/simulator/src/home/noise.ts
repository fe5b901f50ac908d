/** A repeatable number in [0, 1) for a pair of integers. */
export function noise(seed: number, index: number): number {
  let bits = Math.imul(seed ^ 0x9e3779b9, 0x85ebca6b) + Math.imul(index, 0xc2b2ae35);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** A repeatable drift between -1 and 1 that takes a new heading every `periodMs`. */
export function drift(seed: number, atMs: number, periodMs: number): number {
  const step = Math.floor(atMs / periodMs);
  const along = atMs / periodMs - step;
  return 2 * (noise(seed, step) * (1 - along) + noise(seed, step + 1) * along) - 1;
}

/** The MAC `step` places after another, as one box numbers its interfaces. */
export function macAfter(mac: string, step: number): string {
  const last = (parseInt(mac.slice(-2), 16) + step) % 256;
  return mac.slice(0, -2) + last.toString(16).padStart(2, '0');
}
