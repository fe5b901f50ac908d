import { againstMinimum, type SpeedData } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLine } from '@/hooks/session/useLine';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../Text';

const TONES = { met: 'good', missed: 'bad', unproven: 'neutral' } as const;

export function MinimumNote({ data }: { data: SpeedData }): ReactNode {
  const { t } = useTranslation('timeline');
  const format = useFormat();
  const line = useLine();
  const outcome = againstMinimum(data, line);
  if (!outcome) return null;
  const minimum = (['Down', 'Up'] as const)
    .filter((way) => line[`min${way}Kbps`])
    .map((way) => t(`minimum.${way}`, { rate: format.rate(line[`min${way}Kbps`]) }))
    .join(', ');
  const words = outcome === 'unproven' && data.limit === 'busy' ? 'shared' : outcome;
  return <Text tone={TONES[outcome]}>{t(`minimum.${words}`, { minimum })}</Text>;
}
