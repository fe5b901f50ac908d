// What the app may claim: the one rule for whether an observation still describes the present.
import { partObservedMs, SECOND, type PartName, type Source } from '@modem/core';
import type { LinkState } from './lan-link';
import { readsLocally } from './mode';
import type { ReadingsState } from './readings';

/**
 * A status with its age. Only a `live` one may be green or in the present tense. `checking`: a
 * newer one has been asked for, and may yet come.
 */
export type Claim<Value> =
  | { standing: 'live' | 'old'; value: Value; atMs: number; source: Source; checking: boolean }
  | { standing: 'unknown'; checking: boolean };

/** The value, for a decision that must not rest on an old one. */
export const liveValue = <Value>(claim: Claim<Value>): Value | null =>
  claim.standing === 'live' ? claim.value : null;

/** How long a part stays live by each route: a little over the time between its reads. */
export const LIVE_FOR_MS: Record<Source, number> = { local: 44 * SECOND, remote: 50 * SECOND };
/** A watched modem is asked something every few seconds, so a longer silence ends every part. */
const HEARD_FOR_MS = 15 * SECOND;
/** The least time that the backend leaves between two wakes of a modem. */
export const WAKE_GAP_MS = 3 * SECOND;

/** When the ACS observed a part, by this phone's clock. What a phone sent in is not its word. */
export function remoteObservedMs({ remote, answer }: ReadingsState, part: PartName): number | null {
  if (!remote || remote.facts.contact === 'unmanaged') return null;
  const observedMs = partObservedMs(remote, part);
  return observedMs === null ? null : observedMs + (answer?.skewMs ?? 0);
}

/** Such a modem cannot be woken, so asking the backend brings nothing newer than its last report. */
export const onlyReports = ({ remote }: ReadingsState): boolean => remote?.facts.wakeable === false;

export const isHeard = ({ heardMs, lostMs }: LinkState, nowMs: number): boolean =>
  lostMs === null && nowMs - (heardMs ?? -Infinity) <= HEARD_FOR_MS;

/** When a route's part stops being live, or stopped. What was seen before `sinceMs` never is. */
export function liveUntilMs(
  source: Source,
  part: PartName,
  { readings, link }: { readings: ReadingsState; link: LinkState },
  sinceMs: number,
): number {
  const { local, answer, error, openedMs, doubtedMs } = readings;
  const isLocal = source === 'local';
  const observedMs = isLocal
    ? local && partObservedMs(local, part)
    : remoteObservedMs(readings, part);
  // Anything may have happened while the app was closed.
  const troubleMs = Math.max(doubtedMs[part] ?? 0, openedMs - (isLocal ? 0 : WAKE_GAP_MS), sinceMs);
  const routeHolds = isLocal ? readsLocally(link) && link.lostMs === null : answer && !error;
  if (!routeHolds || observedMs === null || observedMs < troubleMs) return troubleMs;
  const agedMs = observedMs + LIVE_FOR_MS[source];
  return isLocal ? Math.min(agedMs, (link.heardMs ?? 0) + HEARD_FOR_MS) : agedMs;
}
