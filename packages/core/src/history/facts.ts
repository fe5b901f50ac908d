import { FINDINGS, judgeLine, readingTimeMs, type LineFacts } from '../line';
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

/** Dates each finding of a new reading: by `facts.since` if it was there before, otherwise now. */
export function datedFindings(
  reading: Reading,
  facts: LineFacts,
  { open }: LineTrack,
): LineFacts['since'] {
  const readAt = readingTimeMs(reading);
  if (readAt === null) return {};
  const { findings } = judgeLine(reading, { ...facts, contact: 'answering' }, readAt);
  return Object.fromEntries(
    findings.map(({ code, since }) => {
      const { link } = FINDINGS[code];
      const partOfDrop = open && (link === 'line' || link === 'operator');
      return [code, since ?? toInstant(partOfDrop ? open.start : readAt)];
    }),
  );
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
