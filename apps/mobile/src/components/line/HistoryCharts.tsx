import { FIGURE_UNITS, type LineHistory, type LinePoint, type LineSpan } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../Card';
import { TimeChart, type TimeSeries } from '../charts/TimeChart';
import { Text } from '../Text';
import { poorLimit } from './scales';

const SIGNALS = ['marginDown', 'rxPower', 'rsrp', 'sinr'] as const;
const RATE_PAIRS = [
  ['rate', 'syncDown', 'syncUp'],
  ['traffic', 'trafficDown', 'trafficUp'],
] as const;

/** The modem's metric and the phone's, and what the legend calls each. */
const PING_PAIRS = [
  ['delay', 'phoneDelay', 'modem', 'phone'],
  ['loss', 'phoneLoss', 'modemLoss', 'phoneLoss'],
] as const;

const seriesOf = (
  label: string,
  points: LinePoint[] = [],
  key: 'mean' | 'lowest' = 'mean',
): TimeSeries => ({
  label,
  points: points.map((point) => ({ at: point.at, value: point[key] })),
});

interface HistoryChartsProps {
  history: Pick<LineHistory, 'from' | 'to' | 'series'>;
  /** What each point stands for. */
  span: LineSpan;
}

/** One chart for each thing that this line's modem reports. */
export function HistoryCharts({ history, span }: HistoryChartsProps): ReactElement {
  const { t } = useTranslation(['line', 'common']);
  const format = useFormat();
  const { series } = history;
  const axis = {
    from: Date.parse(history.from),
    to: Date.parse(history.to),
    formatTime: span === 'day' ? format.dayMonth : undefined,
  };

  return (
    <>
      {SIGNALS.filter((metric) => series[metric]).map((metric) => {
        const label = t(`figure.${metric}.label`);
        const mean = seriesOf(
          t(span === 'sample' ? 'history.chart.reading' : 'history.chart.mean'),
          series[metric],
        );
        const limit = poorLimit(metric);
        const lowest = seriesOf(t('history.chart.lowest'), series[metric], 'lowest');
        return (
          <Card key={metric} title={label}>
            <TimeChart
              {...axis}
              label={label}
              area={false}
              guides={
                limit === null
                  ? []
                  : [{ value: limit, label: t('history.chart.poor'), tone: 'bad' }]
              }
              series={span === 'day' ? [mean, lowest] : [mean]}
              formatValue={(value) => format.unit(value, FIGURE_UNITS[metric])}
            />
            <Text variant="caption" muted>
              {t(`figure.${metric}.about`)}
            </Text>
          </Card>
        );
      })}
      {RATE_PAIRS.filter(([, down]) => series[down]).map(([name, down, up]) => (
        <Card key={name} title={t(`history.chart.${name}`)}>
          <TimeChart
            {...axis}
            label={t(`history.chart.${name}`)}
            series={[
              seriesOf(t('common:download'), series[down]),
              seriesOf(t('common:upload'), series[up]),
            ]}
            formatValue={format.rate}
          />
        </Card>
      ))}
      {PING_PAIRS.filter(([name, ofPhone]) => series[name] ?? series[ofPhone]).map(
        ([name, ofPhone, modem, phone]) => (
          <Card key={name} title={t(`history.chart.${name}`)}>
            <TimeChart
              {...axis}
              label={t(`history.chart.${name}`)}
              series={[
                seriesOf(t(`history.chart.${modem}`), series[name]),
                seriesOf(t(`history.chart.${phone}`), series[ofPhone]),
              ].filter(({ points }) => points.length)}
              formatValue={(value) =>
                name === 'loss' ? format.percent(value) : format.unit(value, 'ms', 0)
              }
            />
          </Card>
        ),
      )}
    </>
  );
}
