import { MINUTE, type LineFacts, type Snapshot } from '@modem/core';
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
import { LineShare } from './LineShare';

interface TrafficCardProps {
  snapshot: Snapshot;
  facts: LineFacts;
}

export function TrafficCard({ snapshot, facts }: TrafficCardProps): ReactElement {
  const { t } = useTranslation('line');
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

  const badge = !current ? format.time(now.at) : t(live ? 'traffic.live' : 'traffic.mean');
  return (
    <Card
      title={t('traffic.title')}
      icon="swap-vert"
      accessory={<Badge label={badge} tone={live && current ? 'accent' : 'neutral'} />}
    >
      <StatGrid>
        <Stat label={t('traffic.down')} icon="south" value={format.rate(now.downKbps)} />
        <Stat label={t('traffic.up')} icon="north" value={format.rate(now.upKbps)} />
      </StatGrid>
      {current && <LineShare downKbps={now.downKbps} />}
      {live && current && (
        <TimeChart
          label={t('traffic.chart')}
          height={120}
          from={Math.min(trail[0]?.at ?? now.at, now.at - MINUTE)}
          maxGapMs={MINUTE}
          formatValue={format.rate}
          series={[
            {
              label: t('traffic.down'),
              points: trail.map(({ at, downKbps }) => ({ at, value: downKbps })),
            },
            {
              label: t('traffic.up'),
              points: trail.map(({ at, upKbps }) => ({ at, value: upKbps })),
            },
          ]}
        />
      )}
    </Card>
  );
}
