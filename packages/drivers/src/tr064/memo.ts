import { MINUTE, type Clock } from '@modem/core';
import { hasCode } from '../shared/failures';

/** How long to keep what changes only when someone sets the modem up anew. */
export const SETTLED_MS = 10 * MINUTE;

export interface Memo {
  /** `load`'s last result if it is younger than `maxAgeMs`. Of failures, only `unsupported` is kept. */
  get<T>(key: string, maxAgeMs: number, load: () => Promise<T>): Promise<T>;
  /** Forgets the entries whose key starts with `prefix`, by default all. */
  clear(prefix?: string): void;
}

export function createMemo(clock: Clock): Memo {
  const entries = new Map<string, { at: number; missing: boolean; result: Promise<unknown> }>();
  return {
    get<T>(key: string, maxAgeMs: number, load: () => Promise<T>): Promise<T> {
      const known = entries.get(key);
      if (known && clock.now() - known.at < (known.missing ? SETTLED_MS : maxAgeMs)) {
        return known.result as Promise<T>;
      }
      const entry = { at: clock.now(), missing: false, result: load() };
      entries.set(key, entry);
      entry.result.catch((error: unknown) => {
        entry.missing = hasCode(error, 'unsupported');
        if (!entry.missing) entries.delete(key);
      });
      return entry.result;
    },
    clear(prefix = '') {
      for (const key of entries.keys()) if (key.startsWith(prefix)) entries.delete(key);
    },
  };
}
