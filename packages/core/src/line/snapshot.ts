import { z } from 'zod';
import { capabilitySchema, readingSchema, type Reading } from '../modem';
import { instantSchema } from '../time';
import { lineFactsSchema, type LineFacts } from './facts';
import { judgeLine } from './judge';
import { verdictSchema } from './verdict';

export const snapshotSchema = readingSchema.extend({ verdict: verdictSchema });
export type Snapshot = z.infer<typeof snapshotSchema>;

export const lineSnapshotSchema = snapshotSchema.extend({
  facts: lineFactsSchema,
  /** What the remote route can do. */
  capabilities: z.array(capabilitySchema),
  /** The backend's clock, by which a phone tells a reading's age whatever its own clock says. */
  servedAt: instantSchema.optional(),
});
export type LineSnapshot = z.infer<typeof lineSnapshotSchema>;

/** Computes the verdict above a reading. The server, the app and `inspect` all call it. */
export function toSnapshot(
  reading: Reading,
  facts: LineFacts | null,
  nowMs: number,
  isOn?: boolean,
): Snapshot {
  return { ...reading, verdict: judgeLine(reading, facts, nowMs, isOn) };
}
