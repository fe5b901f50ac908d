import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { space, useTheme } from '@/theme';
import { useCardSurface } from './Card';
import { Text } from './Text';

const InGroup = createContext(false);

/** A row's padding and divider inside a group. In a card or sheet it lines up with the text. */
export function useRowFrame(): ViewStyle | undefined {
  const { colors } = useTheme();
  if (!use(InGroup)) return undefined;
  return { paddingHorizontal: space.md, borderTopWidth: 1, borderTopColor: colors.divider };
}

/** Rows in a sheet are not in the group whose row opened it. */
export function OutsideGroup({ children }: { children: ReactNode }): ReactElement {
  return <InGroup value={false}>{children}</InGroup>;
}

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Group({ title, footer, children }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {!!title && (
        <Text variant="overline" muted role="heading" aria-level={2} style={styles.note}>
          {title}
        </Text>
      )}
      <View style={[useCardSurface(), styles.clip]}>
        <View style={styles.hideFirstDivider}>
          <InGroup value>{children}</InGroup>
        </View>
      </View>
      {!!footer && (
        <Text variant="caption" muted style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  note: { paddingHorizontal: space.xs },
  clip: { overflow: 'hidden' },
  hideFirstDivider: { marginTop: -1 },
});
