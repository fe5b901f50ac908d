import { SECOND, SPEED_PHASE_MS, SPEED_STEP_MS } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTestWords } from '@/hooks/tests/useTestWords';
import { useFormat } from '@/hooks/useFormat';
import { TimeChart } from '../charts/TimeChart';

interface SpeedChartProps {
  downTrace?: number[];
  upTrace?: number[];
}

const pointsOf = (trace: number[], fromMs: number) =>
  trace.map((value, step) => ({ at: fromMs + (step + 1) * SPEED_STEP_MS, value }));

export function SpeedChart({ downTrace = [], upTrace = [] }: SpeedChartProps): ReactElement {
  const { t } = useTranslation(['tests', 'common']);
  const format = useFormat();
  return (
    <TimeChart
      label={t('speed.chart')}
      series={[
        { label: t('common:download'), points: pointsOf(downTrace, 0) },
        { label: t('common:upload'), points: pointsOf(upTrace, SPEED_PHASE_MS) },
      ]}
      from={0}
      to={2 * SPEED_PHASE_MS}
      height={120}
      formatValue={useTestWords().mbps}
      formatTime={(at) => format.unit(at / SECOND, 's', 1)}
      emptyMessage={t('speed.phase.ping')}
    />
  );
}
