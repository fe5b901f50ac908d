import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, TARGET, useTheme } from '@/theme';
import { type ChoiceProps, radiosOf } from './choice';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipsProps<Value> extends ChoiceProps<Value> {
  label: string;
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
}

export function Chips<const Value>({ label, scroll, ...choice }: ChipsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, scroll ? styles.line : styles.wrap]}
    >
      {radiosOf(choice).map(({ key, chosen, control, ...option }) => {
        const color = chosen ? colors.onSolid : colors.text;
        const backgroundColor = chosen ? colors.solid : colors.field;
        return (
          <Touchable key={key} {...control} style={styles.target}>
            <View style={[styles.chip, { backgroundColor, borderColor: colors.divider }]}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text variant="label" style={[styles.label, { color }]}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.md },
  bleed: { flexGrow: 0, marginHorizontal: -space.md },
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
