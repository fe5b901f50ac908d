import {
  gradeAdslAttenuation,
  gradeDslMargin,
  gradeRsrp,
  gradeRsrq,
  gradeRxPower,
  gradeSinr,
  type FigureId,
  type Grade,
  type Grader,
} from '@modem/core';

/** The ends of each scale, in whole units, the worse on the left. */
export const SCALES: Partial<Record<FigureId, [from: number, to: number, grader: Grader]>> = {
  marginDown: [0, 20, gradeDslMargin],
  marginUp: [0, 20, gradeDslMargin],
  attenuationDown: [65, 10, gradeAdslAttenuation],
  rxPower: [-31, -5, gradeRxPower],
  rsrp: [-125, -65, gradeRsrp],
  sinr: [-10, 30, gradeSinr],
  rsrq: [-20, -3, gradeRsrq],
};

/** Walks the scale with its grader, so that the picture cannot disagree with the badge. */
export function zonesOf(
  from: number,
  to: number,
  grader: Grader,
): { grade: Grade; units: number }[] {
  const zones: { grade: Grade; units: number }[] = [];
  for (let unit = 0; unit < Math.abs(to - from); unit++) {
    const grade = grader(from + Math.sign(to - from) * (unit + 0.5));
    const last = zones.at(-1);
    if (last?.grade === grade) last.units += 1;
    else zones.push({ grade, units: 1 });
  }
  return zones;
}

/** Where the poor zone at a scale's worse end stops. */
export function poorLimit(id: FigureId): number | null {
  const scale = SCALES[id];
  if (!scale) return null;
  const [from, to] = scale;
  return from + Math.sign(to - from) * (zonesOf(...scale)[0]?.units ?? 0);
}
