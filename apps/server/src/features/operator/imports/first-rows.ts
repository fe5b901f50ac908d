import { crc32 } from 'node:zlib';

const SLOTS = 2 ** 22;

/**
 * Finds the first row that has a key, in two passes over a file. The first only counts hashes, so
 * that the second need not remember the keys that occur once.
 */
export class FirstRows<Kept> {
  readonly #counts = new Uint8ClampedArray(SLOTS);
  readonly #kept = new Map<string, Kept>();

  count(key: string): void {
    this.#counts[crc32(key) % SLOTS]! += 1;
  }

  /** What was kept of an earlier row with this key. With none, keeps `own` for later rows. */
  earlier(key: string, own: Kept): Kept | undefined {
    const kept = this.#kept.get(key);
    if (kept === undefined && this.#counts[crc32(key) % SLOTS]! > 1) this.#kept.set(key, own);
    return kept;
  }
}
