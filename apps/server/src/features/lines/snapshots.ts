import { lineSnapshotSchema, partObservedMs, SECOND, toSnapshot } from '@modem/core';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { SerialisedJson, type Services } from '../../platform';
import { batched } from '../../platform/batch';
import { readLineState } from '../history';
import { lineStates } from '../history/schema';
import type { LineRecord } from './schema';

export interface StoredSnapshot {
  body: SerialisedJson;
  /** When the modem was last read as a whole. Null if never. */
  observedMs: number | null;
}

/** A verdict also depends on how old its reading is. */
const REJUDGE_AFTER_MS = 10 * SECOND;
const CACHE_BYTES = 64 * 1024 * 1024;

/** Asks the database for the state's version on every read, and builds each version only once. */
export function createSnapshotReader({
  db,
  clock,
}: Services): (line: LineRecord) => Promise<StoredSnapshot> {
  const built = new LRUCache<string, StoredSnapshot & { version: number; builtAt: number }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }) => body.json.length,
  });

  const versions = db
    .select({ lineId: lineStates.lineId, version: lineStates.version })
    .from(lineStates)
    .where(sql`${lineStates.lineId} = any(${sql.placeholder('lineIds')})`)
    .prepare('state-versions');
  const versionOf = batched(async (lineIds: string[]) => {
    const rows = await versions.execute({ lineIds });
    const found = new Map(rows.map(({ lineId, version }) => [lineId, version]));
    return lineIds.map((lineId) => found.get(lineId));
  });

  return async ({ id }) => {
    const current = await versionOf(id);
    const kept = built.get(id);
    const builtAt = clock.now();
    if (kept && kept.version === current && builtAt - kept.builtAt < REJUDGE_AFTER_MS) return kept;

    const { reading, facts, capabilities, version } = await readLineState(db, id);
    const snapshot = { ...toSnapshot(reading, facts, builtAt), facts, capabilities };
    const body = new SerialisedJson(
      Buffer.from(JSON.stringify(lineSnapshotSchema.parse(snapshot))),
    );
    // The signal test refreshes the line alone, which must not pass for a whole reading.
    const observedMs = partObservedMs(reading, 'devices') ?? partObservedMs(reading, 'modem');
    const fresh = { body, observedMs, version, builtAt };
    built.set(id, fresh);
    return fresh;
  };
}
