import { MINUTE, type SignalSurvey } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/components/Card';
import { TimeChart } from '@/components/charts/TimeChart';

export function SignalTrace({ trace }: Pick<SignalSurvey, 'trace'>): ReactNode {
  const { t } = useTranslation('line-tests');
  const format = useFormat();
  if (trace.filter(({ value }) => value !== null).length < 2) return null;
  return (
    <Card title={t('signal.trace')} icon="show-chart">
      <TimeChart
        label={t('signal.trace')}
        series={[{ label: 'RSRP', points: trace }]}
        maxGapMs={MINUTE / 2}
        minSpan={10}
        height={130}
        formatValue={(dbm) => format.unit(dbm, 'dBm')}
        formatTime={format.timeWithSeconds}
      />
    </Card>
  );
}
