import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';
import { useNativeDriver } from '@/hooks/useAnimatedTo';
import { radius, space, useTheme } from '@/theme';
import { Card } from './Card';

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
}

export function Skeleton({ height = 16, width = '100%' }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius.sm, backgroundColor: colors.track }} />;
}

/** A pulsing card of placeholder rows, announced as loading. */
export function SkeletonCard({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver, isInteraction: false });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Card>
      <Animated.View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        style={[styles.rows, { opacity }]}
      >
        {Array.from({ length: rows }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={36} height={36} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 ? '50%' : '70%'} height={14} />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  lines: { flex: 1, gap: space.sm },
});
