import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { EpisodeDays } from '@/components/timeline/EpisodeDays';
import { Patterns } from '@/components/timeline/Patterns';
import { useLine } from '@/hooks/session/useLine';
import { useTimeline } from '@/hooks/timeline/useTimeline';
import { openInTab } from '@/utils/open-in-tab';

const RANGE_DAYS = [7, 30, 397] as const;

export default function TimelineScreen(): ReactElement {
  const { t } = useTranslation('timeline');
  const { managed } = useLine();
  const [days, setDays] = useState<(typeof RANGE_DAYS)[number]>(7);
  const query = useTimeline(days);

  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon="notifications"
          label={t('alerts.title')}
          onPress={() => openInTab('/more/alerts')}
        />
      }
    >
      <Patterns />
      <Group>
        <Row
          icon="schedule"
          title={t('pick.title')}
          subtitle={t('pick.about')}
          href="/modem/moment"
        />
      </Group>
      <Segmented
        label={t('range')}
        options={RANGE_DAYS.map((value) => ({ value, label: t(`ranges.${value}`) }))}
        value={days}
        onChange={setDays}
      />
      <QueryState query={query}>
        {(episodes) =>
          episodes.length ? (
            <EpisodeDays key={days} episodes={episodes} />
          ) : (
            <EmptyState icon="history" title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </QueryState>
      <Text variant="caption" muted>
        {t(managed ? 'precision' : 'phoneOnly')}
      </Text>
    </Screen>
  );
}
