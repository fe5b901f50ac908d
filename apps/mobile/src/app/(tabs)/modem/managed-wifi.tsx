import { managedWifiRoutes, MINUTE } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { ManagedWifiStatus } from '@/components/managed-wifi/ManagedWifiStatus';
import { PresentVerdict } from '@/components/line/PresentVerdict';
import { Screen } from '@/components/Screen';
import { useLine } from '@/hooks/session/useLine';
import { useLineQuery } from '@/hooks/useLineQuery';

export default function ManagedWifiScreen(): ReactElement {
  const { t } = useTranslation('managed-wifi');
  const { managed } = useLine();
  const query = useLineQuery(managedWifiRoutes.managedWifi, {
    persist: true,
    pollMs: MINUTE,
    staleMs: 0,
    enabled: managed,
  });
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      {managed ? (
        <QueryState query={query}>{(status) => <ManagedWifiStatus status={status} />}</QueryState>
      ) : (
        <EmptyState icon="auto-fix-off" title={t('unavailable')} message={t('unavailableWhy')} />
      )}
      {!query.isLoading && <PresentVerdict />}
    </Screen>
  );
}
