import { SECOND, SPEED_PHASE_MS, SPEED_STEP_MS } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTestWords } from '@/hooks/line-tests/useTestWords';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme';
import { TimeChart } from '../charts/TimeChart';

const DIRECTIONS = ['download', 'upload'] as const;

/** Draws the directions given, each over its own ten seconds. */
export function SpeedChart(traces: { download?: number[]; upload?: number[] }): ReactElement {
  const { t } = useTranslation(['line-tests', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const series = DIRECTIONS.flatMap((direction, index) => {
    const points = traces[direction]?.map((value, step) => ({
      at: (step + 1) * SPEED_STEP_MS,
      value,
    }));
    return points ? { label: t(`common:${direction}`), color: colors.series[index], points } : [];
  });
  return (
    <TimeChart
      label={t('speed.chart')}
      series={series}
      from={0}
      to={SPEED_PHASE_MS}
      height={120}
      formatValue={useTestWords().mbps}
      formatTime={(at) => format.unit(at / SECOND, 's', 1)}
      emptyMessage={t('speed.starting')}
    />
  );
}
