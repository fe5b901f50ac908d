import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useRoomForIcon } from '@/hooks/useRoomForIcon';
import { setCollapsed, usePreferences } from '@/stores/preferences.store';
import { radius, space, TARGET, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  icon?: IconName;
  /** Beside the title, such as a badge. Not a control when the card collapses. */
  accessory?: ReactNode;
  /** Makes the card collapsible, and remembers its state under this name. */
  collapseId?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function useCardSurface(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: radius.lg,
  };
}

export function Card({
  title,
  icon,
  accessory,
  collapseId,
  style,
  testID,
  children,
}: CardProps): ReactElement {
  const frame = [styles.card, useCardSurface(), style];
  const collapsed = usePreferences((state) => !!collapseId && !!state.collapsed[collapseId]);
  const roomForIcon = useRoomForIcon();

  const heading = title !== undefined && (
    <View style={styles.header}>
      <View style={styles.titles}>
        <View style={[styles.header, styles.title]}>
          {icon && roomForIcon && <Icon name={icon} size={20} tone="accent" />}
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
        </View>
        {accessory}
      </View>
      {collapseId && <Icon name={collapsed ? 'expand-more' : 'expand-less'} />}
    </View>
  );

  return (
    <View style={frame} testID={testID}>
      {collapseId ? (
        <Touchable
          aria-expanded={!collapsed}
          onPress={() => setCollapsed(collapseId, !collapsed)}
          style={styles.toggle}
        >
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {!collapsed && children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  toggle: { minHeight: TARGET, justifyContent: 'center', marginVertical: -10, paddingVertical: 10 },
});
