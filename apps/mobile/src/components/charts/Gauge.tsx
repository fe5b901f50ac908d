import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme';
import { Text } from '../Text';
import { AxisLabel } from './AxisLabel';
import { arcPath, linearScale, onCircle } from './geometry';

interface GaugeProps {
  label: string;
  value: number | null;
  unit?: string;
  /** Ascending, and evenly spaced on the dial. The default suits both ADSL and fibre. */
  stops?: readonly number[];
  color?: string;
  size?: number;
}

const SPEED_STOPS = [0, 5, 10, 25, 50, 100, 250, 500, 1000];
const SWEEP = 125;
const STROKE = 14;

/** How far round the dial a value is, from 0 to 1. */
export function dialShare(value: number, stops: readonly number[]): number {
  const next = stops.findIndex((stop) => stop > value);
  if (next <= 0) return next === 0 ? 0 : 1;
  return linearScale(stops[next - 1]!, stops[next]!, next - 1, next)(value) / (stops.length - 1);
}

export function Gauge({
  label,
  value,
  unit = 'Mbit/s',
  stops = SPEED_STOPS,
  color,
  size = 240,
}: GaugeProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const centre = size / 2;
  const ring = centre - STROKE / 2;
  const angle = linearScale(0, 1, -SWEEP, SWEEP);
  const figure = format.number(value, Math.abs(value ?? 0) >= 100 ? 0 : 1);
  const arc = { fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${figure} ${unit}`}
      style={[styles.gauge, { width: size, height: size * 0.84 }]}
    >
      <Svg width={size} height={size * 0.84}>
        <Path {...arc} d={arcPath(centre, ring, -SWEEP, SWEEP)} stroke={colors.track} />
        {value !== null && (
          <Path
            {...arc}
            d={arcPath(centre, ring, -SWEEP, angle(dialShare(value, stops)) + 0.1)}
            stroke={color ?? colors.accent.fill}
          />
        )}
        {stops.map((stop, index) => {
          const [x, y] = onCircle(centre, ring - 25, angle(index / (stops.length - 1)));
          return (
            <AxisLabel key={stop} x={x} y={y}>
              {format.number(stop)}
            </AxisLabel>
          );
        })}
      </Svg>
      <View style={[styles.readout, { height: size }]}>
        <Text variant="caption" muted center maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Text variant="display" center maxFontSizeMultiplier={1.2} style={styles.figure}>
          {figure}
        </Text>
        <Text variant="caption" muted center maxFontSizeMultiplier={1.2}>
          {unit}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  readout: {
    position: 'absolute',
    left: '22%',
    right: '22%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  figure: { fontVariant: ['tabular-nums'] },
});
