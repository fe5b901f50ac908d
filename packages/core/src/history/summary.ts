import { SILENT_AFTER_MS } from '../line';
import { sumOf } from '../numbers';
import { DAY, HOUR, SECOND, toInstant } from '../time';
import type { Interruption } from './interruptions';
import { lineMetricSchema, type LineSpan, type LineStats } from './metrics';
import type { Availability, LineDrop, LineHistory, LinePoint, LineRange } from './schemas';
import type { LineTrack } from './track';

/** Each range's length, the rows that chart it, and the spacing past which they leave a gap. */
export const LINE_RANGES: Record<LineRange, { ms: number; span: LineSpan; gapMs: number }> = {
  '24h': { ms: DAY, span: 'sample', gapMs: SILENT_AFTER_MS },
  '7d': { ms: 7 * DAY, span: 'hour', gapMs: 1.5 * HOUR },
  '30d': { ms: 30 * DAY, span: 'day', gapMs: 1.5 * DAY },
};

const stateOf = ({ cause }: Interruption): Availability =>
  cause === 'unobserved' || cause === 'restart' ? cause : 'down';

/** The last reading holds until the next is overdue or the modem is found silent. */
function observedUntil({ last, silence }: LineTrack, nowMs: number): number {
  if (!last) return -Infinity;
  return silence || nowMs - last.at > SILENT_AFTER_MS ? last.at : nowMs;
}

function spansOf(
  track: LineTrack,
  interruptions: Interruption[],
  from: number,
  to: number,
): LineHistory['spans'] {
  const spans: LineHistory['spans'] = [];
  const extend = (until: number, state: Availability): void => {
    const last = spans.at(-1);
    const span = { from: last?.to ?? from, to: Math.min(until, to), state };
    if (span.to <= span.from) return;
    if (last?.state === state) last.to = span.to;
    else spans.push(span);
  };
  const until = observedUntil(track, to);
  extend(track.firstAt ?? to, 'unobserved');
  for (const interruption of interruptions) {
    extend(interruption.start, 'up');
    extend(interruption.end ?? until, stateOf(interruption));
  }
  extend(until, 'up');
  extend(to, 'unobserved');
  return spans;
}

function dropsOf(track: LineTrack, interruptions: Interruption[], nowMs: number): LineDrop[] {
  const until = observedUntil(track, nowMs);
  return interruptions
    .flatMap(({ start, end, cause, atLeast }): LineDrop[] => {
      if (cause === 'unobserved') return [];
      const lostSight = end === null && until < nowMs;
      const endedAt = lostSight ? until : end;
      return [
        {
          startedAt: toInstant(start),
          endedAt: endedAt === null ? null : toInstant(endedAt),
          cause,
          lengthS: Math.max(0, Math.round(((end ?? until) - start) / SECOND)),
          atLeast: atLeast || lostSight,
        },
      ];
    })
    .reverse();
}

function seriesOf(rows: LineStats[], gapMs: number): LineHistory['series'] {
  const series: LineHistory['series'] = {};
  for (const metric of lineMetricSchema.options) {
    const points: LinePoint[] = [];
    for (const { start: at, totals } of rows) {
      const previous = points.at(-1);
      if (previous && at - previous.at > gapMs) {
        points.push({ at: (previous.at + at) / 2, mean: null, lowest: null });
      }
      const total = totals[metric];
      const mean = total ? Math.round((10 * total[1]) / total[0]) / 10 : null;
      points.push({ at, mean, lowest: total?.[2] ?? null });
    }
    if (points.some(({ mean }) => mean !== null)) series[metric] = points;
  }
  return series;
}

/** Makes a range's history of the stored rows that touch it, each list oldest first. */
export function summariseLine(
  stored: { track: LineTrack; interruptions: Interruption[]; stats: LineStats[] },
  range: LineRange,
  nowMs: number,
): LineHistory {
  const { track, interruptions, stats } = stored;
  const { ms, span, gapMs } = LINE_RANGES[range];
  const from = nowMs - ms;
  const spans = spansOf(track, interruptions, from, nowMs);
  const total = (state: Availability): number =>
    sumOf(spans.map((one) => (one.state === state ? one.to - one.from : 0)));
  const [up, down] = [total('up'), total('down')];
  const rows = [...stats, ...track.running].filter((row) => row.span === span && row.start >= from);
  return {
    from: toInstant(from),
    to: toInstant(nowMs),
    spans,
    // Rounded down, so that a line that dropped never reads 100.
    availabilityPercent: up + down ? Math.floor((10_000 * up) / (up + down)) / 100 : null,
    observedPercent: Math.round(100 - (100 * total('unobserved')) / ms),
    downS: Math.round(down / SECOND),
    drops: dropsOf(track, interruptions, nowMs).filter(
      ({ endedAt }) => endedAt === null || Date.parse(endedAt) >= from,
    ),
    series: seriesOf(rows, gapMs),
  };
}
