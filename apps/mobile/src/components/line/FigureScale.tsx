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
  type LineFigure,
} from '@modem/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { GRADE_TONES } from '../GradeBadge';

/** The ends of each scale, in whole units, the worse on the left. */
const SCALES: Partial<Record<FigureId, [from: number, to: number, grader: Grader]>> = {
  marginDown: [0, 20, gradeDslMargin],
  marginUp: [0, 20, gradeDslMargin],
  attenuationDown: [65, 10, gradeAdslAttenuation],
  rxPower: [-31, -5, gradeRxPower],
  rsrp: [-125, -65, gradeRsrp],
  sinr: [-10, 30, gradeSinr],
  rsrq: [-20, -3, gradeRsrq],
};

/** Walks the scale with its grader, so that the picture cannot disagree with the badge. */
function zonesOf(from: number, to: number, grader: Grader): { grade: Grade; units: number }[] {
  const zones: { grade: Grade; units: number }[] = [];
  for (let unit = 0; unit < Math.abs(to - from); unit++) {
    const grade = grader(from + Math.sign(to - from) * (unit + 0.5));
    const last = zones.at(-1);
    if (last?.grade === grade) last.units += 1;
    else zones.push({ grade, units: 1 });
  }
  return zones;
}

/** Where a figure lies between poor and good. The figure beside it carries the meaning. */
export function FigureScale({ figure: { id, value, grade } }: { figure: LineFigure }): ReactNode {
  const { colors } = useTheme();
  const scale = SCALES[id];
  if (!scale || !grade) return null;
  const [from, to] = scale;
  const share = Math.min(0.98, Math.max(0.02, (value - from) / (to - from)));

  return (
    <View aria-hidden style={styles.scale}>
      {zonesOf(...scale).map((zone, index) => {
        const { fill } = colors[zone.grade === 'unknown' ? 'neutral' : GRADE_TONES[zone.grade]];
        const look = { backgroundColor: fill, opacity: zone.grade === grade ? 1 : 0.3 };
        return <View key={index} style={[styles.zone, look, { flex: zone.units }]} />;
      })}
      <View
        style={[
          styles.marker,
          { left: `${100 * share}%`, backgroundColor: colors.text, borderColor: colors.surface },
        ]}
      />
    </View>
  );
}

const MARKER = 14;

const styles = StyleSheet.create({
  scale: { height: MARKER, flexDirection: 'row', alignItems: 'center', gap: 2, marginBottom: 6 },
  zone: { height: 6, borderRadius: 3 },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: MARKER / 2,
    borderWidth: 2,
  },
});
