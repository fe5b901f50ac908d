import type { DeviceAdvice, Room } from '@modem/core';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, useTheme } from '@/theme';

/** The screen on which each piece of advice can be followed. */
const NEXT_SCREEN: Partial<Record<DeviceAdvice['code'], Href>> = {
  weak: '/modem/coverage',
  'weak-spell': '/modem/coverage',
  'weak-on-repeater': '/modem/coverage',
  'weak-backhaul': '/modem/repeaters',
  interference: '/modem/wifi',
};

interface AdviceRowProps {
  advice: DeviceAdvice;
  room: Room | null;
}

export function AdviceRow({ advice, room }: AdviceRowProps): ReactElement {
  const { t } = useTranslation('devices');
  const { colors } = useTheme();
  const href = NEXT_SCREEN[advice.code];
  const Frame = href ? Touchable : View;
  // A dot in a translation key would open a new level.
  const key = advice.code === 'try-2.4' ? 'try-longer-range' : advice.code;
  const figures = {
    when: 'spell' in advice ? t(`advice.when.${advice.spell.when}`) : '',
    days: 'spell' in advice ? advice.spell.days : 0,
    where: room ? t('advice.inRoom', { room: room.name }) : '',
    times: 'count' in advice ? advice.count : 0,
    percent: 'retryPercent' in advice ? Math.round(advice.retryPercent) : 0,
  };

  return (
    <Frame
      style={[styles.row, { borderTopColor: colors.divider }]}
      {...(href && { onPress: () => router.push(href) })}
    >
      <Icon name="lightbulb-outline" size={20} tone="accent" />
      <View style={styles.words}>
        <Text variant="label">{t(`advice.${key}.title`, figures)}</Text>
        <Text variant="caption" muted>
          {t(`advice.${key}.step`, figures)}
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
