import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET, useTheme } from '@/theme';
import { type ChoiceProps, radiosOf } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<const Value>({
  label,
  ...choice
}: ChoiceProps<Value> & { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      {radiosOf(choice).map(({ key, chosen, control, ...option }) => (
        <Touchable
          key={key}
          {...control}
          style={[styles.segment, chosen && { backgroundColor: colors.solid }]}
        >
          <Text variant="label" center style={chosen && { color: colors.onSolid }}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md - 2,
  },
});
