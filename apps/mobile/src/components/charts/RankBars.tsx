import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET, useTheme } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { highest } from './geometry';

interface RankedItem {
  key: string;
  label: string;
  value: number;
  valueLabel?: string;
  onPress(): void;
}

interface RankBarsProps {
  label: string;
  items: readonly RankedItem[];
}

/** Labelled horizontal bars, in the order given. The largest is a full bar. */
export function RankBars({ label, items }: RankBarsProps): ReactElement {
  const { colors } = useTheme();
  const max = highest(items.map(({ value }) => value));
  return (
    <View role="group" aria-label={label}>
      {items.map((item) => (
        <Touchable key={item.key} style={styles.item} onPress={item.onPress}>
          <View style={styles.words}>
            <Text style={styles.name}>{item.label}</Text>
            <Text variant="label" style={styles.value}>
              {item.valueLabel}
            </Text>
          </View>
          <View style={[styles.track, { backgroundColor: colors.divider }]}>
            <View
              style={[
                styles.track,
                {
                  width: `${max && (100 * item.value) / max}%`,
                  backgroundColor: colors.accent.fill,
                },
              ]}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: TARGET, justifyContent: 'center', gap: 6, paddingVertical: 6 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  track: { height: 8, borderRadius: radius.pill },
});
