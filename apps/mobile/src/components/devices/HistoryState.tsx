import type { DevicePoint } from '@modem/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Skeleton } from '@/components/Skeleton';

const CHART_HEIGHT = 214;

interface HistoryStateProps {
  query: UseQueryResult<DevicePoint[]>;
  children(points: DevicePoint[]): ReactNode;
}

/** A chart's wait and failure. The screen's own notice says when its data is old. */
export function HistoryState({ query, children }: HistoryStateProps): ReactNode {
  const { t } = useTranslation(['devices', 'common']);
  if (query.data) return children(query.data);
  if (!query.isError) return <Skeleton height={CHART_HEIGHT} />;
  const retry = { label: t('common:retry'), onPress: () => void query.refetch() };
  return <Banner tone="neutral" message={t('notice.noHistory')} action={retry} />;
}
