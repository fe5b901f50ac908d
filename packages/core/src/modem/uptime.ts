// Whether a modem, a link or a connection began again, from two readings of its age in seconds.

/** Readings take time to arrive, so a start that is worked out from them wobbles. */
export const UPTIME_JITTER_S = 30;

/** Whether an age grew by less than the time that passed, so that its start is later than it was. */
export const startMoved = (
  before: number,
  after: number,
  elapsedS: number,
  jitterS: number = UPTIME_JITTER_S,
): boolean => after - before < elapsedS - jitterS;

/**
 * An age that exceeds `withinS` did not begin again, however little it grew: then a clock was set
 * forward, or the age is an old reading.
 */
export function uptimeRestarted(
  before: number | null,
  after: number | null,
  elapsedS: number,
  { withinS = elapsedS, jitterS }: { withinS?: number; jitterS?: number } = {},
): boolean {
  if (before === null || after === null) return false;
  return after < before || (after <= withinS && startMoved(before, after, elapsedS, jitterS));
}
