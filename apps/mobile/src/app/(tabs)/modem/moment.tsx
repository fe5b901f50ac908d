import { timelineRoutes, toInstant } from '@modem/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { Screen } from '@/components/Screen';
import { HappeningCard } from '@/components/timeline/HappeningCard';
import { MomentCharts } from '@/components/timeline/MomentCharts';
import { MomentPicker } from '@/components/timeline/MomentPicker';
import { useLineQuery } from '@/hooks/useLineQuery';

export default function MomentScreen(): ReactElement {
  const { t } = useTranslation('timeline');
  const params = useLocalSearchParams<{ at?: string }>();
  const [openedAt] = useState(Date.now);
  const asked = Date.parse(params.at ?? '') || openedAt;
  const [touched, touch] = useState<number | null>(null);
  const query = useLineQuery(timelineRoutes.moment, { query: { at: toInstant(asked) } });
  const at = touched ?? asked;

  function pick(picked: number): void {
    touch(null);
    router.setParams({ at: toInstant(picked) });
  }

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <MomentPicker at={at} onChange={pick} />
      <QueryState query={query}>
        {(moment) => (
          <>
            <HappeningCard moment={moment} at={at} />
            <MomentCharts moment={moment} cursor={[at, touch]} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
