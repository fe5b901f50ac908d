import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from '../Text';

export interface LegendItem {
  label: string;
  color: string;
  value?: string;
  /** A dashed guide, not a series. */
  dashed?: boolean;
}

/** Names the series. While the chart is touched it is the readout: `caption` says when. */
export function Legend({
  caption,
  items,
}: {
  caption?: string;
  items: LegendItem[];
}): ReactElement {
  return (
    <View aria-live="polite">
      <View style={styles.items}>
        {items.map(({ label, color, value, dashed }) => (
          <View key={label} style={styles.item}>
            {dashed ? (
              <View style={styles.dashes}>
                <View style={[styles.dash, { backgroundColor: color }]} />
                <View style={[styles.dash, { backgroundColor: color }]} />
              </View>
            ) : (
              <View style={[styles.swatch, { backgroundColor: color }]} />
            )}
            <Text variant="caption" muted style={styles.label}>
              {label}
              {value !== undefined && (
                <Text variant="caption" style={styles.value}>{` ${value}`}</Text>
              )}
            </Text>
          </View>
        ))}
      </View>
      {caption !== undefined && (
        <Text variant="caption" muted>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 4, height: 2 },
  label: { flexShrink: 1 },
  value: { fontWeight: '600', fontVariant: ['tabular-nums'] },
});
