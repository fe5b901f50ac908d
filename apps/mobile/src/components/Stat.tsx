import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  detail?: string;
  icon?: IconName;
  /** Of the icon. */
  tone?: Tone;
}

/** A headline figure in an inset tile. Put two or more in a `StatGrid`. */
export function Stat({ label, value, detail, icon, tone = 'accent' }: StatProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.stat, { borderColor: colors.divider }]}>
      <View style={styles.name}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="caption" muted style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="lead" style={styles.value}>
        {value}
      </Text>
      {!!detail && (
        <Text variant="caption" muted>
          {detail}
        </Text>
      )}
    </View>
  );
}

export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stat: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    gap: 2,
    padding: space.gap,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
