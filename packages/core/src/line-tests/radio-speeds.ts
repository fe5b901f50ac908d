import type { Operation } from '../operations';
import { MINUTE } from '../time';
import type { TestResult } from './results';

/** A mobile line's speed moves with the hour, so a test further off compares with nothing. */
export const COMPARABLE_SPEED_MS = 30 * MINUTE;

/** The phone's download tests on either side of a change, with no other such change between. */
export function speedsAround(
  change: Operation,
  operations: readonly Operation[],
  tests: readonly TestResult[],
): { before: number | null; after: number | null } {
  const sentMs = Date.parse(change.sentAt ?? '');
  const endedMs = ({ finishedAt }: Operation): number => Date.parse(finishedAt ?? '');
  const earlier = operations
    .filter(({ request }) => request.kind === 'radio')
    .map(endedMs)
    .filter((ms) => ms <= sentMs);
  const speeds = tests
    .flatMap((test) =>
      test.kind === 'speed' && test.ranOn === 'phone'
        ? { ms: Date.parse(test.startedAt), mbps: test.data.downMbps }
        : [],
    )
    .sort((a, b) => b.ms - a.ms);
  const latest = (from: number, to: number) =>
    speeds.find(({ ms }) => ms >= from && ms < to)?.mbps ?? null;
  return {
    before: latest(Math.max(sentMs - COMPARABLE_SPEED_MS, ...earlier), sentMs),
    after: latest(endedMs(change), endedMs(change) + COMPARABLE_SPEED_MS),
  };
}
