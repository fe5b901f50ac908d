import { clamp, type LineFigure } from '@modem/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { GRADE_TONES } from '../GradeBadge';
import { SCALES, zonesOf } from './scales';

/** Where a figure lies between poor and good. The figure beside it carries the meaning. */
export function FigureScale({ figure: { id, value, grade } }: { figure: LineFigure }): ReactNode {
  const { colors } = useTheme();
  const scale = SCALES[id];
  if (!scale || !grade) return null;
  const [from, to] = scale;
  const share = clamp((value - from) / (to - from), 0.02, 0.98);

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
