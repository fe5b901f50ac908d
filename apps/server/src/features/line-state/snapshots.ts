import {
  lineSnapshotSchema,
  partObservedMs,
  SECOND,
  toInstant,
  toSnapshot,
  usableCapabilities,
} from '@modem/core';
import { SerialisedJson, type Services } from '../../platform';
import { createStateCache } from './state-cache';
import { createStateReader, type LineState } from './states';

interface StoredSnapshot {
  body: SerialisedJson;
  /** When the modem was last read as a whole. Null if never. */
  observedMs: number | null;
}

/** A verdict also depends on how old its reading is. */
const REJUDGE_AFTER_MS = 10 * SECOND;

function buildSnapshot(
  { reading, facts, capabilities: all }: LineState,
  nowMs: number,
): StoredSnapshot {
  const capabilities = usableCapabilities(all, facts);
  const snapshot = { ...toSnapshot(reading, facts, nowMs), facts, capabilities };
  return {
    body: new SerialisedJson(lineSnapshotSchema.parse(snapshot)),
    // The signal test refreshes the line alone, which must not pass for a whole reading.
    observedMs: partObservedMs(reading, 'devices') ?? partObservedMs(reading, 'modem'),
  };
}

export function createSnapshotReader(
  services: Services,
): (lineId: string) => Promise<StoredSnapshot> {
  const cached = createStateCache<StoredSnapshot>(services, {
    maxAgeMs: REJUDGE_AFTER_MS,
    bytesOf: ({ body }) => body.json.length,
  });
  const { db, clock } = services;
  const readState = createStateReader(db);
  return async (lineId) => {
    const { body, observedMs } = await cached(lineId, async () =>
      buildSnapshot(await readState(lineId), clock.now()),
    );
    return { body: body.with({ servedAt: toInstant(clock.now()) }), observedMs };
  };
}
