// A phone cannot report a drop until the line is back, and by then the ACS may have been first.
import { SILENT_AFTER_MS } from '../line';
import { DAY, SECOND } from '../time';
import type { Interruption, Observation } from './interruptions';
import { followConnection, type LineTrack } from './track';

/** A phone and the ACS date one moment up to this far apart. */
const SAME_MOMENT_MS = 10 * SECOND;

export interface WatchedStep {
  track: LineTrack;
  /** The stored drop that `interruptions` take the place of. */
  replaced: Interruption | null;
  interruptions: Interruption[];
}

/** A drop worked out from uptimes spans the whole gap between two readings, and may be several. */
function narrow(drop: Interruption, { at, session }: Observation): Interruption[] {
  const end = drop.end ?? Infinity;
  if (at >= end) {
    // All that was known of this drop is one moment at which the line was down.
    const unended = drop.start === end && at - end <= SILENT_AFTER_MS;
    const backAt = Math.max(session?.startedAt ?? at, end + SECOND);
    return [unended ? { ...drop, end: backAt } : drop];
  }
  if (!session || end - at <= SAME_MOMENT_MS) return [drop];
  const rest = { ...drop, start: at };
  if (session.startedAt <= drop.start + SAME_MOMENT_MS) return [rest];
  return [{ ...drop, end: session.startedAt }, rest];
}

/** What takes the place of `drop`, given an observation from before the track's last. */
function revise(drop: Interruption | null, seen: Observation): Interruption[] {
  const kept = drop ? [drop] : [];
  if (!seen.down) return kept.flatMap((known) => narrow(known, seen));
  if (drop && seen.at <= (drop.end ?? Infinity) + SAME_MOMENT_MS) return kept;
  return [...kept, { start: seen.at, end: seen.at, cause: seen.down, atLeast: true }];
}

/**
 * Takes in what a phone saw of the connection, in any order and however often. `drop` is the latest
 * stored one that began by then.
 */
export function trackWatched(
  track: LineTrack,
  watched: Observation,
  drop: Interruption | null,
): WatchedStep {
  // Two protocols need not count a link's resyncs from the same moment.
  const seen = { ...watched, resyncs: null };
  const lastAt = track.last?.at ?? -Infinity;
  if (seen.at > lastAt) return { ...followConnection(track, seen), replaced: null };

  const interruptions = revise(drop, seen);
  const recent = interruptions.flatMap(({ start: at, cause }) =>
    cause !== 'unobserved' && lastAt - at < DAY ? { at, cause } : [],
  );
  const others = (track.drops ?? []).filter(({ at }) => at !== drop?.start);
  const drops = recent.length ? [...others, ...recent].sort((a, b) => a.at - b.at) : track.drops;
  const open = interruptions.find(({ end }) => end === null) ?? track.open;
  return { track: { ...track, drops, open }, replaced: drop, interruptions };
}
