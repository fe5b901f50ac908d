import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedTo } from '@/hooks/useAnimatedTo';
import { radius, useTheme } from '@/theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled' | 'aria-label' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is large. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const translateX = useAnimatedTo(value ? 20 : 0);
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[styles.track, { backgroundColor: value ? colors.solid : colors.fieldBorder }]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.onSolid, transform: [{ translateX }] }]}
          />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
