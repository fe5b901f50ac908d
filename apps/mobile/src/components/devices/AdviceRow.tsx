import type { DeviceAdvice, Room } from '@modem/core';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HintRow } from './HintRow';

/** The screen on which each piece of advice can be followed. */
const NEXT_SCREEN: Partial<Record<DeviceAdvice['code'], Href>> = {
  weak: '/modem/coverage',
  middling: '/modem/coverage',
  'slow-link': '/modem/wifi',
  'weak-spell': '/modem/coverage',
  'weak-on-repeater': '/modem/coverage',
  'repeater-offline': '/modem/repeaters',
  'weak-backhaul': '/modem/repeaters',
  interference: '/modem/wifi',
};

interface AdviceRowProps {
  advice: DeviceAdvice;
  room: Room | null;
}

export function AdviceRow({ advice, room }: AdviceRowProps): ReactElement {
  const { t } = useTranslation('devices');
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
    <HintRow
      icon="lightbulb-outline"
      tone="accent"
      title={t(`advice.${key}.title`, figures)}
      detail={t(`advice.${key}.step`, figures)}
      href={NEXT_SCREEN[advice.code]}
    />
  );
}
