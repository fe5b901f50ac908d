import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme, type Tone } from '@/theme';
import { Text } from '../Text';

interface ShareBarProps {
  percent: number;
  /** Says the same in words. */
  caption: string;
  tone?: Tone;
}

export function ShareBar({ percent, caption, tone = 'accent' }: ShareBarProps): ReactElement {
  const { colors } = useTheme();
  const width = `${Math.min(100, percent)}%` as const;
  return (
    <View style={styles.share}>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={[styles.track, { width, backgroundColor: colors[tone].fill }]} />
      </View>
      <Text variant="caption" muted>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  share: { gap: space.xs },
  track: { height: 6, minWidth: 6, borderRadius: 3 },
});
