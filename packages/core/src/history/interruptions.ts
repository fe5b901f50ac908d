// Works out what happened between two readings of a line, mostly from its uptimes.
import { isLinkLost, SILENT_AFTER_MS, type DropCause } from '../line';
import { partObservedMs, startMoved, UPTIME_JITTER_S, type Reading } from '../modem';
import { clamp } from '../numbers';
import { MINUTE, SECOND } from '../time';

/** A time when the line was down, or when nothing shows whether it was. Times are in ms. */
export interface Interruption {
  start: number;
  /** Null while it lasts. */
  end: number | null;
  cause: DropCause | 'unobserved';
  /** It may have lasted longer, into a time that was not observed. Otherwise this is its longest. */
  atLeast: boolean;
}

interface Age {
  uptimeS: number;
  startedAt: number;
}

/** What one reading says of the connection. */
export interface Observation {
  at: number;
  /** Null while the line works. */
  down: 'link' | 'session' | 'connection' | null;
  modem: Age | null;
  link: Age | null;
  session: Age | null;
  resyncs: number | null;
}

/** When the modem was first and last found silent since its latest observation. */
export interface Silence {
  from: number;
  to: number;
}

/** Readings are stamped to the second, and a modem takes a while to answer. */
const JITTER_MS = UPTIME_JITTER_S * SECOND;
/** A modem reboots within this long of being asked to, a firmware download included. */
export const RESTART_WITHIN_MS = 15 * MINUTE;

/** Modems that do not keep an uptime report 0. */
const ageOf = (uptimeS: number | null | undefined, at: number | null): Age | null =>
  uptimeS && uptimeS > 0 && at !== null ? { uptimeS, startedAt: at - uptimeS * SECOND } : null;

/** Null when the reading does not say whether the line works. */
export function observeLine(reading: Reading): Observation | null {
  const { line, modem } = reading;
  const at = partObservedMs(reading, 'line');
  if (!line || at === null || (line.state === null && line.online === null)) return null;
  const offline = line.state === 'up' ? 'session' : 'connection';
  return {
    at,
    down: isLinkLost(line) ? 'link' : line.online === false ? offline : null,
    modem: ageOf(modem?.uptimeS, partObservedMs(reading, 'modem')),
    link: ageOf(line.linkUptimeS, at),
    session: ageOf(line.sessionUptimeS, at),
    resyncs: line.resyncs,
  };
}

type Aged = 'modem' | 'link' | 'session';

/** An uptime that has not moved is a cached or frozen value, and proves nothing. */
function freshAge(before: Observation, after: Observation, what: Aged): Age | null {
  return after[what]?.uptimeS === before[what]?.uptimeS ? null : after[what];
}

const readS = ({ startedAt, uptimeS }: Age): number => startedAt / SECOND + uptimeS;

/** When something began again after the earlier observation, if it did. */
function beganAgain(before: Observation, after: Observation, what: Aged): number | null {
  const age = freshAge(before, after, what);
  if (!age) return null;
  const earlier = before[what];
  // A line read in its first second works, and has no uptime yet.
  const moved = earlier
    ? startMoved(earlier.uptimeS, age.uptimeS, readS(age) - readS(earlier)) &&
      age.startedAt > before.at - JITTER_MS
    : age.startedAt > before.at + (before.down ? 0 : JITTER_MS);
  return moved ? clamp(age.startedAt, before.at, after.at) : null;
}

const startsBetween = (before: Observation, after: Observation): number[] =>
  (['modem', 'link', 'session'] as const).flatMap((what) => beganAgain(before, after, what) ?? []);

/** Whether what happened between the two followed the customer's request for a restart. */
function followsRequest(before: Observation, after: Observation, askedAt: number): boolean {
  const bootedAt = beganAgain(before, after, 'modem');
  // With no uptime to show the reboot, only the first gap after the request can be put down to it.
  const unproven = askedAt >= before.at - JITTER_MS && (after.down !== null || !after.modem);
  const wentAt = bootedAt ?? (unproven ? Math.min(...startsBetween(before, after), after.at) : NaN);
  return wentAt >= askedAt - JITTER_MS && wentAt <= askedAt + RESTART_WITHIN_MS;
}

function causeOf(between: Between & { before: Observation }): DropCause | null {
  const { before, after, silence, restartAskedAt: askedAt } = between;
  const starts = startsBetween(before, after);
  if ((starts.length || after.down) && askedAt !== null && followsRequest(before, after, askedAt)) {
    // A restart during a fault, or one that the line did not come back from, excuses nothing.
    const wasSilent = silence !== null && silence.from < askedAt;
    const slow = Math.max(...starts) > askedAt + RESTART_WITHIN_MS;
    return wasSilent || slow ? 'connection' : 'restart';
  }
  if (beganAgain(before, after, 'modem') !== null) return 'reboot';
  const counted = before.resyncs !== null && after.resyncs !== null;
  const resynced = counted && (after.resyncs ?? 0) > (before.resyncs ?? 0);
  if (resynced || beganAgain(before, after, 'link') !== null) return 'link';
  if (after.down) return after.down;
  if (beganAgain(before, after, 'session') === null) return null;
  return counted || after.link ? 'session' : 'connection';
}

const unobserved = (start: number, end: number): Interruption[] =>
  end > start ? [{ start, end, cause: 'unobserved', atLeast: false }] : [];

export interface Between {
  before: Observation | null;
  after: Observation;
  /** The drop that was going on at `before`. */
  open: Interruption | null;
  silence: Silence | null;
  restartAskedAt: number | null;
}

/**
 * The interruptions that began or ended between two observations, in order; `open` comes back
 * under the same start. A session that is older than the gap proves that the line held through it.
 */
export function inferInterruptions(between: Between): Interruption[] {
  const { before, after, open, silence } = between;
  if (!before) {
    return after.down ? [{ start: after.at, end: null, cause: after.down, atLeast: true }] : [];
  }

  if (open?.cause === 'restart' && after.down && after.at - open.start > RESTART_WITHIN_MS) {
    const fault = { start: before.at, end: null, cause: after.down, atLeast: false };
    return [{ ...open, end: before.at }, ...inferInterruptions({ ...between, open: fault })];
  }

  const cause = causeOf({ ...between, before });
  if (!open && !cause) {
    const proven = after.at - before.at <= SILENT_AFTER_MS || freshAge(before, after, 'session');
    return proven ? [] : unobserved(before.at, after.at);
  }

  const starts = startsBetween(before, after);
  const end = after.down ? null : starts.length ? Math.max(...starts) : after.at;
  // The line is known to have been down from here to `end`.
  const downFrom = Math.min(...starts, after.at);
  // A modem that stayed silent until its line came back was down all that time.
  const backAt = end ?? after.at;
  const explained = silence && silence.from <= backAt && silence.to <= backAt + SILENT_AFTER_MS;
  const watchedTo = explained ? clamp(silence.to, before.at, downFrom) : before.at;
  const drop = open ?? { start: before.at, end, cause: cause ?? 'connection', atLeast: false };

  if (downFrom - watchedTo <= SILENT_AFTER_MS) return [{ ...drop, end }];

  const seenDown = open !== null || watchedTo > before.at;
  const first = seenDown ? [{ ...drop, end: watchedTo, atLeast: true }] : [];
  const again = !seenDown || after.down !== null;
  return [
    ...first,
    ...unobserved(watchedTo, again ? downFrom : backAt),
    ...(again ? [{ start: downFrom, end, cause: cause ?? drop.cause, atLeast: true }] : []),
  ];
}
