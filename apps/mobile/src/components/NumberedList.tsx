import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '@/theme';
import { Text } from './Text';

/** Instructions to follow in order. */
export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={[styles.number, { backgroundColor: colors.accent.tint }]}>
            <Text variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.words}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: space.gap },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  words: { flex: 1, paddingTop: 3 },
});
