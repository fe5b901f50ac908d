import { managedWifiRoutes, MINUTE } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { ManagedWifiStatus } from '@/components/managed-wifi/ManagedWifiStatus';
import { VerdictCard } from '@/components/line/VerdictCard';
import { Screen } from '@/components/Screen';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useLine } from '@/hooks/session/useLine';
import { useLineQuery } from '@/hooks/useLineQuery';

export default function ManagedWifiScreen(): ReactElement {
  const { t } = useTranslation('managed-wifi');
  const { managed } = useLine();
  const { snapshot } = useSnapshot({ line: MINUTE, networks: Infinity, devices: MINUTE });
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
      {snapshot && !query.isLoading && <VerdictCard snapshot={snapshot} />}
    </Screen>
  );
}
