import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { StaleBanner } from '@/components/connection/StaleBanner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Group } from '@/components/Group';
import { SkeletonCard } from '@/components/Skeleton';
import type { Activity } from '@/hooks/operations/useActivity';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { ActivityEntry } from './ActivityEntry';

export function ActivityList({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const errorText = useErrorText();
  const { operations, loading, error, updatedAt, loadOlder, loadingOlder } = activity;
  const retry = (): void => void activity.refresh();

  if (operations.length === 0) {
    if (error) return <ErrorState message={errorText(error)} onRetry={retry} />;
    if (loading) return <SkeletonCard rows={4} />;
    return (
      <EmptyState icon="history" title={t('activity.empty')} message={t('activity.emptyAdvice')} />
    );
  }

  const dated = operations.map((operation) => ({
    operation,
    day: format.date(operation.startedAt),
  }));
  const days = [...new Set(dated.map(({ day }) => day))];
  return (
    <>
      {error && <StaleBanner error={error} since={updatedAt} onRetry={retry} />}
      {days.map((day) => (
        <Group key={day} title={day}>
          {dated
            .filter((entry) => entry.day === day)
            .map(({ operation }) => (
              <ActivityEntry key={operation.id} operation={operation} />
            ))}
        </Group>
      ))}
      {loadOlder && (
        <Button
          label={t('activity.more')}
          variant="ghost"
          busy={loadingOlder}
          onPress={loadOlder}
        />
      )}
    </>
  );
}
