import { PINGERS, pingFigures, recentRounds, type LineFacts } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../Card';
import { Text } from '../Text';
import { GradedFigure } from './GradedFigure';

/** The modem's and the phones' last pings before `atMs`. */
export function DelayCard({ facts, atMs }: { facts: LineFacts; atMs: number }): ReactNode {
  const { t } = useTranslation('line');
  const format = useFormat();
  const sections = PINGERS.flatMap((by) => {
    const rounds = recentRounds(facts.pings ?? [], by, atMs);
    const last = rounds.at(-1);
    if (!last) return [];
    return (
      <View key={by}>
        <Text variant="caption" muted>
          {t(last.underLoad ? 'delay.underLoad' : 'delay.at', { time: format.recent(last.at) })}
        </Text>
        {pingFigures(rounds).map((figure) => (
          <GradedFigure key={figure.id} figure={figure} />
        ))}
      </View>
    );
  });
  if (sections.length === 0) return null;
  return (
    <Card title={t('delay.title')} icon="network-ping">
      {sections}
    </Card>
  );
}
