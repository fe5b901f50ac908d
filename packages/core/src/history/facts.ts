import { FINDINGS, judgeLine, readingTimeMs, type Finding, type LineFacts } from '../line';
import { ALL_PARTS, EMPTY_READING, type Reading } from '../modem';
import { toInstant } from '../time';
import type { LineTrack } from './track';

/** The facts that a line's track holds. */
export function trackedFacts(
  track: LineTrack,
): Pick<LineFacts, 'restartAskedAt' | 'drops' | 'crcPer15Min' | 'load'> {
  const { restartAskedAt, drops, crcPer15Min, load, last } = track;
  const cameBack = restartAskedAt !== null && (last?.session?.startedAt ?? 0) > restartAskedAt;
  return {
    restartAskedAt: restartAskedAt === null || cameBack ? null : toInstant(restartAskedAt),
    drops: drops?.map(({ at, cause }) => ({ at: toInstant(at), cause })) ?? null,
    crcPer15Min,
    load,
  };
}

/**
 * Judges a new reading as of its own time. Each finding is dated by `facts.since` if it was there
 * before, and otherwise by this reading.
 */
export function judgeReading(
  reading: Reading,
  facts: LineFacts,
  track: LineTrack,
): { findings: Finding[]; since: LineFacts['since']; hasLiveRate?: boolean } {
  const readAt = readingTimeMs(reading);
  if (readAt === null) return { findings: [], since: {} };
  const known: LineFacts = { ...facts, ...trackedFacts(track), contact: 'answering' };
  const { findings } = judgeLine(reading, known, readAt);
  const dates = findings.map(({ code, since }) => {
    const { link } = FINDINGS[code];
    const drop = link === 'line' || link === 'operator' ? track.open : null;
    return [code, since ?? toInstant(drop?.start ?? readAt)];
  });
  const hasLiveRate = typeof reading.traffic?.downBytesPerS === 'number';
  return { findings, since: Object.fromEntries(dates), hasLiveRate };
}

/** The parts of a reading whose time passes a test. Absent parts, having no time, all pass. */
export function partsObserved(
  reading: Reading,
  test: (observedMs: number, part: keyof Reading['parts']) => boolean,
): Reading {
  const kept: Reading = { ...EMPTY_READING, parts: {} };
  for (const part of ALL_PARTS) {
    const status = reading.parts[part];
    if (!status) continue;
    if (status.observedAt ? !test(Date.parse(status.observedAt), part) : reading[part]) continue;
    Object.assign(kept, { [part]: reading[part] });
    kept.parts[part] = status;
  }
  return kept;
}
