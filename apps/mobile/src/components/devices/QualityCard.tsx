import { WEAK_SIGNAL, type DeviceEntry, type DevicePoint, type QualityReason } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { TimeChart } from '@/components/charts/TimeChart';
import { Figure } from '@/components/Figure';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { middleOf, useDeviceHistory } from '@/hooks/devices/useDeviceHistory';
import { useFormat } from '@/hooks/useFormat';
import { HistoryState } from './HistoryState';

const SPANS = ['raw', 'hour', 'day'] as const;

function SignalChart({ points, byDay }: { points: DevicePoint[]; byDay: boolean }): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const scale = points.some(({ rssiDbm }) => rssiDbm !== null) ? 'rssiDbm' : 'signalPercent';
  const formatValue = (value: number): string =>
    scale === 'rssiDbm' ? format.unit(value, 'dBm', 0) : format.percent(value);
  const weak = WEAK_SIGNAL[scale];
  return (
    <TimeChart
      label={t('quality.history')}
      area={false}
      formatValue={formatValue}
      formatTime={byDay ? format.dayMonth : undefined}
      guides={[
        { value: weak, label: t('quality.weakAt', { signal: formatValue(weak) }), tone: 'bad' },
      ]}
      series={[
        {
          label: t('signal'),
          points: points.map((point) => ({
            at: byDay ? middleOf(point) : Date.parse(point.startAt),
            value: point[scale],
          })),
        },
      ]}
    />
  );
}

export function QualityCard({ entry: { mac, quality } }: { entry: DeviceEntry }): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('hour');
  const history = useDeviceHistory(mac, span);

  function valueOf({ factor, value }: QualityReason): string {
    if (factor === 'rssi') return format.unit(value, 'dBm', 0);
    if (factor === 'rate') return t('quality.ofBest', { percent: format.percent(value) });
    return factor === 'drops' ? format.number(value) : format.percent(value);
  }

  return (
    <Card title={t('quality.title')} icon="wifi">
      {quality && (
        <View>
          {quality.reasons.map((reason) => (
            <Figure
              key={reason.factor}
              label={t(`quality.${reason.factor}.label`)}
              explanation={t(`quality.${reason.factor}.help`)}
              value={valueOf(reason)}
              grade={reason.grade}
            />
          ))}
          {quality.idle && (
            <Text variant="caption" muted>
              {t('quality.idle')}
            </Text>
          )}
        </View>
      )}
      <Segmented
        label={t('quality.period')}
        options={SPANS.map((value) => ({ value, label: t(`span.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      <HistoryState query={history}>
        {(points) => <SignalChart points={points} byDay={span === 'day'} />}
      </HistoryState>
    </Card>
  );
}
