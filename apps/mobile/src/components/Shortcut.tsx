import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTENT_WIDTH, space } from '@/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ShortcutProps {
  icon: IconName;
  label: string;
  href?: Href;
  /** For an action, in place of `href`. */
  onPress?: () => void;
  disabled?: boolean;
  /** For a short row with short labels: how many stay on one line at normal text size. */
  across?: number;
}

/** The room that the longest one-word label needs at normal text size. */
const LABEL_WIDTH = 76;
/** Those that leave no short last row of twelve. */
const COLUMNS = [6, 4, 3];

export function Shortcut({
  icon,
  label,
  href,
  onPress,
  disabled,
  across,
}: ShortcutProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const inCard = Math.min(width, CONTENT_WIDTH) - 4 * space.md;
  const fitting = COLUMNS.find((count) => count * LABEL_WIDTH * fontScale <= inCard) ?? 2;
  const columns = !across ? fitting : fontScale <= 1 || across <= fitting ? across : 2;
  return (
    <Touchable
      disabled={disabled}
      onPress={() => (href ? router.push(href) : onPress?.())}
      style={[styles.shortcut, { width: `${Math.floor(1000 / columns) / 10}%` }]}
    >
      <IconTile round icon={icon} size={52} />
      <Text variant="caption" center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ShortcutGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.sm },
  shortcut: { alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  label: { fontWeight: '600' },
});
