import { PINGS_EVERY_MS, SILENT_AFTER_MS } from '../line';
import { sumOf } from '../numbers';
import { DAY, HOUR, SECOND, toInstant } from '../time';
import type { Interruption } from './interruptions';
import { lineMetricSchema, PING_METRICS, type LineSpan, type LineStats } from './metrics';
import type { Availability, LineDrop, LineHistory, LinePoint, LineRange } from './schemas';
import type { LineTrack } from './track';

export const LINE_RANGES: Record<LineRange, { ms: number; span: LineSpan; gapMs: number }> = {
  '24h': { ms: DAY, span: 'sample', gapMs: SILENT_AFTER_MS },
  '7d': { ms: 7 * DAY, span: 'hour', gapMs: 1.5 * HOUR },
  '30d': { ms: 30 * DAY, span: 'day', gapMs: 1.5 * DAY },
};

/** A stretch of time in ms, the rows that chart it, and the spacing past which they leave a gap. */
export interface LineWindow {
  from: number;
  to: number;
  span: LineSpan;
  gapMs: number;
}

export function windowOf(range: LineRange, nowMs: number): LineWindow {
  const { ms, ...rows } = LINE_RANGES[range];
  return { from: nowMs - ms, to: nowMs, ...rows };
}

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
  { from, to }: LineWindow,
  nowMs: number,
): LineHistory['spans'] {
  const spans: LineHistory['spans'] = [];
  const extend = (until: number, state: Availability): void => {
    const last = spans.at(-1);
    const span = { from: last?.to ?? from, to: Math.min(until, to), state };
    if (span.to <= span.from) return;
    if (last?.state === state) last.to = span.to;
    else spans.push(span);
  };
  const until = observedUntil(track, nowMs);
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

function seriesOf(rows: LineStats[], rowGapMs: number): LineHistory['series'] {
  const series: LineHistory['series'] = {};
  for (const metric of lineMetricSchema.options) {
    const points: LinePoint[] = [];
    // Pings come less often than readings, so a reading without them is no gap.
    const isPinged = PING_METRICS.some((one) => one === metric);
    const gapMs = isPinged ? Math.max(rowGapMs, 1.5 * PINGS_EVERY_MS.modem) : rowGapMs;
    for (const { start: at, totals } of rows.filter((row) => !isPinged || row.totals[metric])) {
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

/** The stored rows that touch a window, each list oldest first. */
export interface StoredLine {
  track: LineTrack;
  interruptions: Interruption[];
  stats: LineStats[];
}

export const statsIn = (
  { track, stats }: StoredLine,
  { span, from, to }: LineWindow,
): LineStats[] =>
  [...stats, ...track.running].filter(
    (row) => row.span === span && row.start >= from && row.start <= to,
  );

export function summariseLine(stored: StoredLine, window: LineWindow, nowMs: number): LineHistory {
  const { track, interruptions } = stored;
  const { from, to, gapMs } = window;
  const spans = spansOf(track, interruptions, window, nowMs);
  const total = (state: Availability): number =>
    sumOf(spans.map((one) => (one.state === state ? one.to - one.from : 0)));
  const [up, down] = [total('up'), total('down')];
  return {
    from: toInstant(from),
    to: toInstant(to),
    spans,
    // Rounded down, so that a line that dropped never reads 100.
    availabilityPercent: up + down ? Math.floor((10_000 * up) / (up + down)) / 100 : null,
    observedPercent: Math.round(100 - (100 * total('unobserved')) / (to - from)),
    downS: Math.round(down / SECOND),
    drops: dropsOf(track, interruptions, nowMs).filter(
      ({ endedAt }) => endedAt === null || Date.parse(endedAt) >= from,
    ),
    series: seriesOf(statsIn(stored, window), gapMs),
  };
}
