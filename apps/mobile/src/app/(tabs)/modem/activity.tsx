import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityList } from '@/components/operations/ActivityList';
import { Screen } from '@/components/Screen';
import { useActivity } from '@/hooks/operations/useActivity';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation('operations');
  const activity = useActivity();
  return (
    <Screen title={t('activity.title')} onRefresh={activity.refresh}>
      <ActivityList activity={activity} />
    </Screen>
  );
}
