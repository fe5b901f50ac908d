import { z } from 'zod';
import { isLinkLost, lossPercent, PING_FIGURES, type LineLoad, type NotedPings } from '../line';
import type { LineReading } from '../modem';
import { BYTES_PER_KBIT } from '../numbers';
import { periodAround } from '../periods';
import { DAY, HOUR } from '../time';

export const PING_METRICS = [...PING_FIGURES.modem, ...PING_FIGURES.phone];

const READ_METRICS = [
  'syncDown',
  'syncUp',
  'marginDown',
  'rxPower',
  'rsrp',
  'sinr',
  'trafficDown',
  'trafficUp',
] as const;

export const lineMetricSchema = z.enum([...READ_METRICS, ...PING_METRICS]);
export type LineMetric = z.infer<typeof lineMetricSchema>;

export type LineSpan = 'sample' | 'hour' | 'day';

export const LINE_RETENTION_MS: Record<LineSpan, number> = {
  sample: 48 * HOUR,
  hour: 35 * DAY,
  day: 397 * DAY,
};

/** Of the samples that reported a metric. */
export type MetricTotals = Partial<
  Record<LineMetric, [count: number, sum: number, lowest: number]>
>;

/** A sample, or all the samples of one hour or one day. */
export interface LineStats {
  span: LineSpan;
  start: number;
  totals: MetricTotals;
}

const wholeKbps = (bytesPerS: number | null = null): number | null =>
  bytesPerS && Math.round(bytesPerS / BYTES_PER_KBIT);

/** A lost link has no figures, so it leaves a gap in the charts. Rates are in kbit/s. */
export function sampleTotals(line: LineReading, load: LineLoad | null): MetricTotals {
  if (isLinkLost(line)) return {};
  const synced = line.access === 'dsl' || line.access === 'cable';
  const values: Record<(typeof READ_METRICS)[number], number | null> = {
    syncDown: synced ? line.downKbps : null,
    syncUp: synced ? line.upKbps : null,
    marginDown: line.snrDownDb,
    rxPower: line.rxPowerDbm,
    rsrp: line.rsrpDbm,
    sinr: line.sinrDb,
    trafficDown: wholeKbps(load?.downBytesPerS),
    trafficUp: wholeKbps(load?.upBytesPerS),
  };
  const totals: MetricTotals = {};
  for (const metric of READ_METRICS) {
    const value = values[metric];
    if (value !== null) totals[metric] = [1, value, value];
  }
  return totals;
}

function addTotals(first: MetricTotals, second: MetricTotals): MetricTotals {
  const totals = { ...first, ...second };
  for (const metric of lineMetricSchema.options) {
    const [a, b] = [first[metric], second[metric]];
    if (a && b) totals[metric] = [a[0] + b[0], a[1] + b[1], Math.min(a[2], b[2])];
  }
  return totals;
}

export const withPings = (totals: MetricTotals, rounds: NotedPings[]): MetricTotals =>
  rounds.reduce((sum, round) => {
    const [delay, loss] = PING_FIGURES[round.by];
    const [ms, lost] = [Math.round(round.ms), Math.round(lossPercent(round))];
    return addTotals(sum, { [delay]: [1, ms, ms], [loss]: [1, lost, lost] });
  }, totals);

/** Adds a sample to the running hour and day, and hands back those that it has ended. */
export function rollUp(
  running: LineStats[],
  sample: LineStats,
  timeZone: string,
): { running: LineStats[]; ended: LineStats[] } {
  const next = (['hour', 'day'] as const).map((span) => {
    const { start } = periodAround(span, sample.start, timeZone);
    const current = running.find((stats) => stats.span === span && stats.start === start);
    return { span, start, totals: addTotals(current?.totals ?? {}, sample.totals) };
  });
  const ended = running.filter(
    (old) => !next.some(({ span, start }) => span === old.span && start === old.start),
  );
  return { running: next, ended };
}
