import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { type Tone, useTheme } from '@/theme';
import { Text } from '../Text';
import { arcPath } from './geometry';

interface ScoreRingProps {
  label: string;
  /** From 0 to 100. */
  score: number | null;
  tone?: Tone;
  size?: number;
}

export function ScoreRing({
  label,
  score,
  tone = 'accent',
  size = 88,
}: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const figure = useFormat().number(score, 0);
  const centre = size / 2;
  const stroke = { fill: 'none', strokeWidth: size / 10 };
  const ring = centre - stroke.strokeWidth / 2;

  return (
    <View
      accessible
      role="img"
      aria-label={
        score === null ? `${label}: ${t('unknown')}` : t('chart.score', { label, score: figure })
      }
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...stroke} cx={centre} cy={centre} r={ring} stroke={colors.track} />
        {/* An arc whose ends meet is not drawn, so a full score stops just short. */}
        {!!score && (
          <Path
            {...stroke}
            d={arcPath(centre, ring, 0, score * 3.599)}
            stroke={colors[tone].fill}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * 0.32, lineHeight: size * 0.4 }}
      >
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
