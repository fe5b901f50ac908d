// Placing an FWA modem or aiming its antenna, from readings that wander by a decibel or two.
import { gradeRsrp, gradeSinr, worstGrade, type Grade } from '../line';
import type { LineReading, SignalLevel } from '../modem';
import { testStatusOf, type SignalSpot, type TestFinding, type TestResultOf } from './results';
import { medianOf } from './statistics';

export type SignalSetup = TestResultOf<'signal'>['data']['setup'];

/** The readings that a spot's figure, or the best so far, is the median of. */
export const STEADY_READINGS = 3;
/** Smaller changes happen with nothing moved. */
const NOTICEABLE_DB = 2;
/** The readings that the latest is compared with. */
const TREND_READINGS = 5;

export const signalLevelOf = (line: LineReading | null): SignalLevel | null =>
  line && line.rsrpDbm !== null ? { rsrp: line.rsrpDbm, sinr: line.sinrDb, band: line.band } : null;

export const gradeSignalLevel = ({ rsrp, sinr }: SignalLevel): Grade =>
  worstGrade(gradeRsrp(rsrp), gradeSinr(sinr));

/** Of four. They follow the grade, and a fair signal gets its third from its strength. */
export function signalBars(level: SignalLevel): number {
  const grade = gradeSignalLevel(level);
  return grade === 'good' ? 4 : grade === 'poor' ? 1 : level.rsrp > -98 ? 3 : 2;
}

/** One lucky reading does not move it. */
export function steadySignal(levels: readonly SignalLevel[]): SignalLevel | null {
  const last = levels.at(-1);
  if (!last) return null;
  return {
    rsrp: medianOf(levels.map(({ rsrp }) => rsrp))!,
    sinr: medianOf(levels.flatMap(({ sinr }) => sinr ?? [])),
    band: last.band,
  };
}

/** How many dB better `level` is. Strength and clarity weigh the same where both are known. */
export function signalGainDb(level: SignalLevel, other: SignalLevel): number {
  const stronger = level.rsrp - other.rsrp;
  if (level.sinr === null || other.sinr === null) return stronger;
  return (stronger + level.sinr - other.sinr) / 2;
}

export type SignalChange = 'better' | 'worse' | 'same';

export function compareSignal(level: SignalLevel, other: SignalLevel): SignalChange {
  const gainDb = signalGainDb(level, other);
  if (Math.abs(gainDb) < NOTICEABLE_DB) return 'same';
  return gainDb > 0 ? 'better' : 'worse';
}

/** The level now: smoothed, so that it does not flicker on a boundary, unless it has just moved. */
export function presentSignal(levels: readonly SignalLevel[]): SignalLevel | null {
  const steady = steadySignal(levels.slice(-STEADY_READINGS));
  return steady && compareSignal(levels.at(-1)!, steady) !== 'same' ? levels.at(-1)! : steady;
}

/** The latest reading against the few before it. Null until there are two. */
export function signalTrend(levels: readonly SignalLevel[]): SignalChange | null {
  const before = steadySignal(levels.slice(-1 - TREND_READINGS, -1));
  return before && compareSignal(levels.at(-1)!, before);
}

/** The better of `best` and the level that the latest readings have held. */
export function bestSignal(
  best: SignalLevel | null,
  levels: readonly SignalLevel[],
): SignalLevel | null {
  if (levels.length < STEADY_READINGS) return best;
  const held = steadySignal(levels.slice(-STEADY_READINGS))!;
  return best && signalGainDb(held, best) <= 0 ? best : held;
}

export const rankSpots = (spots: readonly SignalSpot[]): SignalSpot[] =>
  [...spots].sort((a, b) => signalGainDb(b, a));

export type SignalAdvice = 'good' | 'fair' | 'poor' | 'interference';

export function adviseOnSignal({ rsrp, sinr }: SignalLevel): SignalAdvice {
  const strength = gradeRsrp(rsrp);
  if (strength !== 'good') return strength === 'fair' ? 'fair' : 'poor';
  return worstGrade(gradeSinr(sinr), 'good') === 'good' ? 'good' : 'interference';
}

/** `level` is the signal where the modem or antenna was left. */
export function judgeSignal(
  setup: SignalSetup,
  level: SignalLevel,
  spots: readonly SignalSpot[],
): TestFinding<'signal'> {
  const status = testStatusOf(gradeSignalLevel(level));
  const { rsrp, sinr, band } = level;
  return { kind: 'signal', status, data: { rsrp, sinr, band, setup, spots: rankSpots(spots) } };
}
