import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, useTheme } from '@/theme';
import { type Action, Button } from './Button';
import { Icon, type IconName, TONE_ICONS } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function Banner({
  tone = 'accent',
  icon,
  title,
  message,
  action,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { tint, fill } = colors[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.card, borderColor: `${fill}66` }]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]} />
      <View style={styles.words}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} tone={tone} />
        <View style={styles.body}>
          {!!title && <Text variant="label">{title}</Text>}
          {!!message && <Text>{message}</Text>}
        </View>
      </View>
      {children && <View style={styles.more}>{children}</View>}
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="ghost" compact />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.gap, borderRadius: radius.md, borderWidth: 1, overflow: 'hidden' },
  words: { flexDirection: 'row', gap: 10 },
  body: { flex: 1, gap: 2 },
  more: { marginTop: space.sm },
  action: { alignSelf: 'flex-end', marginBottom: -space.sm, marginRight: -space.xs },
});
