import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoomForIcon } from '@/hooks/useRoomForIcon';
import { space, type Tone } from '@/theme';
import { useRowFrame } from './Group';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Of the icon. */
  tone?: Tone;
  /** Words or a badge, which move under the title when they need the room. */
  value?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?: () => void;
  href?: Href;
  disabled?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  href,
  onPress = href ? (): void => router.push(href) : undefined,
  disabled,
  ...access
}: RowProps): ReactElement {
  // A disabled row's subtitle says why, so it is not faded with the rest.
  const frame = [styles.row, useRowFrame(), disabled && styles.unfaded];
  const roomForIcon = useRoomForIcon();
  const content = (
    <>
      {icon && roomForIcon && <IconTile icon={icon} tone={disabled ? 'neutral' : tone} />}
      <View style={styles.words}>
        <View style={styles.titles}>
          <Text style={[styles.title, disabled && styles.faded]}>{title}</Text>
          {!!subtitle && (
            <Text variant="caption" muted>
              {subtitle}
            </Text>
          )}
        </View>
        {typeof value === 'string' ? (
          <Text muted style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing ? (
        <View style={disabled && styles.faded}>{trailing}</View>
      ) : (
        onPress && !disabled && <Icon name="chevron-right" />
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={disabled} style={frame} {...access}>
      {content}
    </Touchable>
  ) : (
    <View style={frame} {...access}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.gap,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
  titles: { flexShrink: 1, gap: 1 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  value: { flexShrink: 1, maxWidth: '100%' },
  faded: { opacity: 0.5 },
  unfaded: { opacity: 1 },
});
