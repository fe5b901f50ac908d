import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { radius, space, useTheme } from '@/theme';

interface Props {
  title?: string;
  testID?: string;
  children: ReactNode;
}

/** An outlined part of a sheet or card. */
export function Panel({ title, testID, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View testID={testID} style={[styles.panel, { borderColor: colors.track }]}>
      {!!title && (
        <Text variant="label" role="heading" aria-level={3}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.gap, borderWidth: 1, borderRadius: radius.md },
});
