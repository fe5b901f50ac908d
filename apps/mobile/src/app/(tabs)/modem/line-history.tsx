import { LINE_RANGES, lineRangeSchema, type LineRange } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { DropList } from '@/components/line/DropList';
import { HistoryCharts } from '@/components/line/HistoryCharts';
import { HistorySummary } from '@/components/line/HistorySummary';
import { ShareReport } from '@/components/line/ShareReport';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { useLineHistory } from '@/hooks/line/useLineHistory';
import { useLine } from '@/hooks/session/useLine';

export default function LineHistoryScreen(): ReactElement {
  const { t } = useTranslation('line');
  const { managed } = useLine();
  const [range, setRange] = useState<LineRange>('24h');
  const query = useLineHistory(range);

  return (
    <Screen title={t('history.title')} onRefresh={query.refetch}>
      <Segmented
        label={t('history.range')}
        options={lineRangeSchema.options.map((value) => ({
          value,
          label: t(`history.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <QueryState query={query}>
        {(history) =>
          history.availabilityPercent === null && history.drops.length === 0 ? (
            <EmptyState
              icon="history"
              title={t('history.emptyTitle')}
              message={t(managed ? 'history.emptyMessage' : 'history.phoneOnly')}
            />
          ) : (
            <>
              <HistorySummary history={history} range={range} />
              <DropList key={range} drops={history.drops} />
              <HistoryCharts history={history} span={LINE_RANGES[range].span} />
              <ShareReport range={range} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
