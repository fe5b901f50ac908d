import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET, type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { highest } from './geometry';

export interface RankedItem {
  key: string;
  label: string;
  value: number;
  /** Replaces the formatted value, as for "at least". */
  valueLabel?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

interface RankBarsProps {
  label: string;
  items: readonly RankedItem[];
  formatValue: (value: number) => string;
  /** The value of a full bar. Default: the largest. */
  max?: number;
}

/** Labelled horizontal bars, in the order given. */
export function RankBars({
  label,
  items,
  formatValue,
  max = highest(items.map(({ value }) => value)),
}: RankBarsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={label}>
      {items.map(({ key, value, icon, tone = 'accent', onPress, ...item }) => {
        const Frame = onPress ? Touchable : View;
        const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
        return (
          <Frame key={key} accessible style={styles.item} {...(onPress && { onPress })}>
            <View style={styles.words}>
              {icon && <Icon name={icon} size={18} />}
              <Text style={styles.name}>{item.label}</Text>
              <Text variant="label" style={styles.value}>
                {item.valueLabel ?? formatValue(value)}
              </Text>
            </View>
            <View style={[styles.track, { backgroundColor: colors.divider }]}>
              <View
                style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone].fill }]}
              />
            </View>
          </Frame>
        );
      })}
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
