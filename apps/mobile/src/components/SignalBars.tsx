import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, useTheme } from '@/theme';

const BARS = [1, 2, 3, 4];

interface SignalBarsProps {
  /** From 0 to 4. Null is unknown, and lights no bar. */
  level: number | null;
  tone?: Tone;
  label: string;
  size?: number;
}

export function SignalBars({
  level,
  tone = 'accent',
  label,
  size = 18,
}: SignalBarsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={[styles.bars, { gap: size / 9 }]}>
      {BARS.map((bar) => (
        <View
          key={bar}
          style={{
            width: size / 4.5,
            height: (size * (bar + 0.6)) / 4.6,
            borderRadius: size / 12,
            backgroundColor: bar <= (level ?? 0) ? colors[tone].fill : colors.track,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bars: { flexDirection: 'row', alignItems: 'flex-end' } });
