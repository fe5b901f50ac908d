import { LRUCache } from 'lru-cache';
import type { Services } from '../../platform';
import { byLine, IS_ASKED_LINE } from './by-line';
import { lineStates } from './schema';

interface StateCacheOptions<Value> {
  /** For a value that also depends on the time. */
  maxAgeMs?: number;
  bytesOf(value: Value): number;
}

/** `inputs` stands for whatever else the value is built from. */
export type StateCache<Value> = (
  lineId: string,
  build: () => Promise<Value>,
  inputs?: string,
) => Promise<Value>;

interface Entry<Value> {
  value: Value;
  version: number;
  inputs: string;
  builtAt: number;
}

const CACHE_BYTES = 64 * 1024 * 1024;

/**
 * Keeps what is built from a line's readings until the next one. It asks the database for the
 * state's version on every call, so it sees what other instances have recorded.
 */
export function createStateCache<Value>(
  { db, clock }: Services,
  { maxAgeMs = Infinity, bytesOf }: StateCacheOptions<Value>,
): StateCache<Value> {
  const entries = new LRUCache<string, Entry<Value>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ value, inputs }) => bytesOf(value) + inputs.length,
  });

  const versionOf = byLine(
    db
      .select({ lineId: lineStates.lineId, version: lineStates.version })
      .from(lineStates)
      .where(IS_ASKED_LINE)
      .prepare('state-versions'),
  );

  return async (lineId, build, inputs = '') => {
    const version = (await versionOf(lineId))?.version;
    if (version === undefined) return build();
    const kept = entries.get(lineId);
    const now = clock.now();
    if (kept?.version === version && kept.inputs === inputs && now - kept.builtAt < maxAgeMs) {
      return kept.value;
    }
    const value = await build();
    entries.set(lineId, { value, version, inputs, builtAt: now });
    return value;
  };
}
