import {
  copperFigures,
  figureOf,
  hasSyncRate,
  isLinkLost,
  pickFigures,
  type LineFacts,
  type LineReading,
} from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../Card';
import { GRADE_TONES } from '../GradeBadge';
import { Stat, StatGrid } from '../Stat';
import { Text } from '../Text';
import { GradedFigure } from './GradedFigure';
import { ShareBar } from './ShareBar';

interface SpeedCardProps {
  line: LineReading;
  facts: LineFacts;
}

function SyncRates({ line, facts }: SpeedCardProps): ReactNode {
  const { t } = useTranslation('line');
  const format = useFormat();
  return pickFigures(copperFigures(line, facts), 'syncDown', 'syncUp').map((figure) => {
    const plan = figure.id === 'syncDown' ? facts.planDownKbps : facts.planUpKbps;
    const percent = plan ? (100 * figure.value) / plan : null;
    return (
      <View key={figure.id}>
        <GradedFigure figure={figure} />
        {percent !== null && figure.grade && (
          <ShareBar
            percent={percent}
            tone={GRADE_TONES[figure.grade]}
            caption={t('speed.ofPlan', { share: format.percent(percent), plan: format.rate(plan) })}
          />
        )}
      </View>
    );
  });
}

/** Fibre's link rate is nominal and a cell has none, so the plan stands first. */
function PlanRates({ line, facts }: SpeedCardProps): ReactNode {
  const { t } = useTranslation('line');
  const format = useFormat();
  return (
    <>
      {facts.planDownKbps !== null && (
        <StatGrid>
          <Stat label={t('speed.planDown')} icon="south" value={format.rate(facts.planDownKbps)} />
          <Stat label={t('speed.planUp')} icon="north" value={format.rate(facts.planUpKbps)} />
        </StatGrid>
      )}
      {figureOf('portRate', line.downKbps || null).map((figure) => (
        <GradedFigure key={figure.id} figure={figure} />
      ))}
      <Text variant="caption" muted>
        {t('speed.measure')}
      </Text>
    </>
  );
}

export function SpeedCard({ line, facts }: SpeedCardProps): ReactNode {
  const { t } = useTranslation('line');
  if (isLinkLost(line)) return null;
  const Rates = hasSyncRate(line, facts) && line.downKbps ? SyncRates : PlanRates;
  return (
    <Card title={t('speed.title')} icon="speed">
      <Rates line={line} facts={facts} />
    </Card>
  );
}
