import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, useTheme, type Tone } from '@/theme';

interface HintRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** Where it can be followed up. */
  href?: Href;
}

export function HintRow({ icon, tone, title, detail, href }: HintRowProps): ReactElement {
  const { colors } = useTheme();
  const Frame = href ? Touchable : View;
  return (
    <Frame
      style={[styles.row, { borderTopColor: colors.divider }]}
      {...(href && { onPress: () => router.push(href) })}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" muted>
          {detail}
        </Text>
      </View>
      {href && <Icon name="chevron-right" />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingTop: space.gap,
    borderTopWidth: 1,
  },
  words: { flex: 1, gap: 2 },
});
