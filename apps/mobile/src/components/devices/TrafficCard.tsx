import { deviceSpanSchema, type DeviceEntry, type DeviceSpan } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { Stat, StatGrid } from '@/components/Stat';
import { Text } from '@/components/Text';
import { useDeviceHistory } from '@/hooks/devices/useDeviceHistory';
import { useFormat } from '@/hooks/useFormat';
import { HistoryState } from './HistoryState';
import { LiveTrafficChart, UsageChart } from './TrafficCharts';

export function TrafficCard({ entry: { mac, record } }: { entry: DeviceEntry }): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const [span, setSpan] = useState<DeviceSpan>('raw');
  const history = useDeviceHistory(mac, span);
  const totals = (['today', 'month'] as const).flatMap((window) =>
    record?.[window] ? { window, ...record[window] } : [],
  );
  const hedged = [...totals, ...(history.data ?? []).map(({ usage }) => usage)].some(
    (usage) => usage?.atLeast,
  );

  return (
    <Card title={t('traffic.title')} icon="swap-vert">
      <StatGrid>
        {totals.map(({ window, rxBytes, txBytes, atLeast }) => (
          <Stat
            key={window}
            label={
              atLeast
                ? t('traffic.atLeast', { window: t(`window.${window}`) })
                : t(`window.${window}`)
            }
            value={format.bytes(rxBytes + txBytes)}
            detail={t('traffic.split', { down: format.bytes(rxBytes), up: format.bytes(txBytes) })}
          />
        ))}
      </StatGrid>
      <Segmented
        label={t('traffic.period')}
        options={deviceSpanSchema.options.map((value) => ({ value, label: t(`span.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      <HistoryState query={history}>
        {(points) =>
          span === 'raw' ? (
            <LiveTrafficChart points={points} />
          ) : (
            <UsageChart span={span} points={points} />
          )
        }
      </HistoryState>
      {hedged && (
        <Text variant="caption" muted>
          {t('traffic.why')}
        </Text>
      )}
    </Card>
  );
}
