// "What happened at 10:15?"
import type { DevicePeriod } from '../devices';
import { LINE_RETENTION_MS, type LineStats, type LineWindow } from '../history';
import { SILENT_AFTER_MS } from '../line';
import { BYTES_PER_KBIT, clamp, sumOf } from '../numbers';
import { DAY, HOUR, MINUTE, SECOND } from '../time';
import { DOWN_CODES, overlaps, stretchOf } from './episodes';
import type { Episode, Moment } from './schemas';

/** The finest rows that are still kept of a time, and how far to look on either side of it. */
const DETAILS = [
  { span: 'sample', reachMs: 90 * MINUTE, gapMs: SILENT_AFTER_MS },
  { span: 'hour', reachMs: 12 * HOUR, gapMs: 1.5 * HOUR },
  { span: 'day', reachMs: 7 * DAY, gapMs: 1.5 * DAY },
] as const;

export function windowAround(atMs: number, nowMs: number): LineWindow {
  const { span, reachMs, gapMs } =
    DETAILS.find((detail) => nowMs - atMs < LINE_RETENTION_MS[detail.span]) ?? DETAILS[2];
  const to = clamp(atMs + reachMs, nowMs - LINE_RETENTION_MS.day, nowMs);
  return { from: to - 2 * reachMs, to, span, gapMs };
}

/** Episodes are dated to within a report. */
const NEAR_MS = 5 * MINUTE;

/** A sample speaks for the minutes around it. An hour or a day does so only if it has most of its own. */
export function coveredBy(rows: LineStats[]): Moment['readings'] {
  return rows.flatMap(({ span, start, totals }) => {
    if (span === 'sample') return { from: start - NEAR_MS, to: start + NEAR_MS };
    const lengthMs = span === 'hour' ? HOUR : DAY;
    const samples = Math.max(0, ...Object.values(totals).map(([count]) => count));
    return 2 * samples * NEAR_MS >= lengthMs ? { from: start, to: start + lengthMs } : [];
  });
}

const TOP_DEVICES = 3;

/** The devices that moved the most over some periods, oldest first, with their rate in each. */
export function topDevices(periods: DevicePeriod[]): Omit<Moment['devices'][number], 'name'>[] {
  const bytesOf = ({ tallies }: DevicePeriod, mac: string): number | null => {
    const { rx, tx = 0 } = tallies[mac] ?? {};
    return rx === undefined ? null : rx + tx;
  };
  const pointsOf = (mac: string): Moment['devices'][number]['points'] =>
    periods.flatMap((period, index) => {
      const bytes = bytesOf(period, mac);
      const seconds = (period.end - period.start) / SECOND;
      const kbps = bytes === null ? null : Math.round(bytes / seconds / BYTES_PER_KBIT);
      const isAfterGap = period.start > (periods[index - 1]?.end ?? Infinity);
      return [...(isAfterGap ? [{ at: period.start, kbps: null }] : []), { at: period.end, kbps }];
    });

  return [...new Set(periods.flatMap(({ tallies }) => Object.keys(tallies)))]
    .map((mac) => ({ mac, bytes: sumOf(periods.map((period) => bytesOf(period, mac) ?? 0)) }))
    .filter(({ bytes }) => bytes > 0)
    .sort((a, b) => b.bytes - a.bytes)
    .slice(0, TOP_DEVICES)
    .map(({ mac }) => ({ mac, points: pointsOf(mac) }));
}

export type Happening =
  /** A lost connection first, then the latest to begin: a standing fault explains less. */
  | { state: 'trouble'; episodes: [Episode, ...Episode[]] }
  /** `held`: an uptime shows that the line stayed connected, but nothing else was read. */
  | { state: 'fine' | 'held' | 'restart' | 'unobserved' };

export function happeningAt({ episodes, spans, readings }: Moment, atMs: number): Happening {
  const isDown = ({ code }: Episode): number => Number(DOWN_CODES.includes(code));
  const state = spans.find(({ from, to }) => from <= atMs && atMs <= to)?.state ?? 'unobserved';
  if (state === 'restart') return { state };
  const [first, ...others] = episodes
    .filter((one) => overlaps(stretchOf(one), { start: atMs - NEAR_MS, end: atMs + NEAR_MS }))
    .sort((a, b) => isDown(b) - isDown(a) || b.from.localeCompare(a.from));
  if (first) return { state: 'trouble', episodes: [first, ...others] };
  if (state !== 'up') return { state: 'unobserved' };
  return { state: readings.some(({ from, to }) => from <= atMs && atMs <= to) ? 'fine' : 'held' };
}
