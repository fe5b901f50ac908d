import { clamp, lineCapacityKbps, MINUTE, type LineFacts, type Snapshot } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLineTraffic } from '@/hooks/line/useLineTraffic';
import { usePast } from '@/hooks/modem/usePast';
import { useFormat } from '@/hooks/useFormat';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { TimeChart } from '../charts/TimeChart';
import { Stat, StatGrid } from '../Stat';
import { Text } from '../Text';
import { ShareBar } from './ShareBar';

/** A smaller share would be rounded to 0%, beside a rate that is not zero. */
const LEAST_PERCENT = 0.1;

interface TrafficCardProps {
  snapshot: Snapshot;
  facts: LineFacts;
}

export function TrafficCard({ snapshot, facts }: TrafficCardProps): ReactElement {
  const { t } = useTranslation(['line', 'common']);
  const format = useFormat();
  const current = !usePast();
  const { now, live, trail } = useLineTraffic(snapshot, facts);
  if (!now) {
    return (
      <Card title={t('traffic.title')} icon="swap-vert">
        <Text muted>{t('traffic.none')}</Text>
      </Card>
    );
  }

  const capacity = snapshot.line && lineCapacityKbps(snapshot.line, facts, 'down');
  const percent = capacity && now.downKbps !== null ? (100 * now.downKbps) / capacity : null;
  const badge = !current ? format.time(now.at) : t(live ? 'traffic.live' : 'traffic.mean');
  return (
    <Card
      title={t('traffic.title')}
      icon="swap-vert"
      accessory={<Badge label={badge} tone={live && current ? 'accent' : 'neutral'} />}
    >
      <StatGrid>
        <Stat label={t('common:download')} icon="south" value={format.rate(now.downKbps)} />
        <Stat label={t('common:upload')} icon="north" value={format.rate(now.upKbps)} />
      </StatGrid>
      {percent !== null && (
        <ShareBar
          percent={percent}
          caption={t(percent < LEAST_PERCENT ? 'traffic.shareUnder' : 'traffic.share', {
            share: format.percent(clamp(percent, LEAST_PERCENT, 100), 1),
          })}
        />
      )}
      {live && current && (
        <TimeChart
          label={t('traffic.chart')}
          height={120}
          from={Math.min(trail[0]?.at ?? now.at, now.at - MINUTE)}
          maxGapMs={MINUTE}
          formatValue={format.rate}
          series={[
            {
              label: t('common:download'),
              points: trail.map(({ at, downKbps }) => ({ at, value: downKbps })),
            },
            {
              label: t('common:upload'),
              points: trail.map(({ at, upKbps }) => ({ at, value: upKbps })),
            },
          ]}
        />
      )}
    </Card>
  );
}
