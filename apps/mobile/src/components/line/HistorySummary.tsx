import type { LineHistory, LineRange } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistoryWords } from '@/hooks/line/useHistoryWords';
import { useLine } from '@/hooks/session/useLine';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../Card';
import { Stat, StatGrid } from '../Stat';
import { Text } from '../Text';
import { AvailabilityStrip } from './AvailabilityStrip';

interface HistorySummaryProps {
  history: LineHistory;
  range: LineRange;
}

export function HistorySummary({ history, range }: HistorySummaryProps): ReactElement {
  const { t } = useTranslation('line');
  const format = useFormat();
  const words = useHistoryWords();
  const { managed } = useLine();
  const { availabilityPercent, observedPercent } = history;

  return (
    <Card>
      <Text variant="lead" role="heading" aria-level={2}>
        {words.headline(history, range)}
      </Text>
      <AvailabilityStrip key={range} history={history} />
      <StatGrid>
        <Stat label={t('history.availability')} value={format.percent(availabilityPercent, 2)} />
        <Stat label={t('history.downtime')} value={words.downtime(history)} />
      </StatGrid>
      {observedPercent < 100 && (
        <Text variant="caption" muted>
          {t('history.unobservedNote', { share: format.percent(100 - observedPercent) })}
          {!managed && ` ${t('history.phoneOnly')}`}
        </Text>
      )}
    </Card>
  );
}
