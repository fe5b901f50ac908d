import {
  lineSnapshotSchema,
  partObservedMs,
  SECOND,
  toInstant,
  toSnapshot,
  usableCapabilities,
} from '@modem/core';
import { SerialisedJson, type Services } from '../../platform';
import { createStateCache, readLineState } from '.';

interface StoredSnapshot {
  body: SerialisedJson;
  /** When the modem was last read as a whole. Null if never. */
  observedMs: number | null;
}

/** A verdict also depends on how old its reading is. */
const REJUDGE_AFTER_MS = 10 * SECOND;

async function buildSnapshot({ db, clock }: Services, lineId: string): Promise<StoredSnapshot> {
  const { reading, facts, capabilities: all } = await readLineState(db, lineId);
  const capabilities = usableCapabilities(all, facts);
  const snapshot = { ...toSnapshot(reading, facts, clock.now()), facts, capabilities };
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
  return async (lineId) => {
    const stored = await cached(lineId, () => buildSnapshot(services, lineId));
    return { ...stored, body: stored.body.with({ servedAt: toInstant(services.clock.now()) }) };
  };
}
