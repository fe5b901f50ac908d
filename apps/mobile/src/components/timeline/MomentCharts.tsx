import type { Moment } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimelineWords } from '@/hooks/timeline/useTimelineWords';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../Card';
import { SharedCursor, TimeChart } from '../charts/TimeChart';
import { HistoryCharts } from '../line/HistoryCharts';
import { Text } from '../Text';

interface MomentChartsProps {
  moment: Moment;
  cursor: [at: number, move: (at: number) => void];
}

export function MomentCharts({ moment, cursor }: MomentChartsProps): ReactElement {
  const { t } = useTranslation('timeline');
  const format = useFormat();
  const { name } = useTimelineWords();
  const { devices, detail, series } = moment;
  const isCharted = devices.length > 0 || Object.keys(series).length > 0;
  return (
    <SharedCursor value={cursor}>
      {isCharted && (
        <Text variant="caption" muted>
          {t(`moment.detail.${detail}`)}
        </Text>
      )}
      {devices.length > 0 && (
        <Card title={t('moment.devices')}>
          <TimeChart
            label={t('moment.devices')}
            from={Date.parse(moment.from)}
            to={Date.parse(moment.to)}
            series={devices.map((device) => ({
              label: name(device) ?? device.mac,
              points: device.points.map(({ at, kbps }) => ({ at, value: kbps })),
            }))}
            formatValue={format.rate}
          />
        </Card>
      )}
      <HistoryCharts history={moment} span={detail} />
    </SharedCursor>
  );
}
