import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { QueryState } from '@/components/connection/QueryState';
import { Screen } from '@/components/Screen';
import { AlertRows } from '@/components/timeline/AlertRows';
import { useLine } from '@/hooks/session/useLine';
import { useAlertSettings } from '@/hooks/timeline/useAlertSettings';
import { usePreferences } from '@/stores/preferences.store';

export default function AlertsScreen(): ReactElement {
  const { t } = useTranslation('timeline');
  const { addressLabel, managed } = useLine();
  const notifications = usePreferences((state) => state.notifications);
  const { query, saving, save } = useAlertSettings();
  return (
    <Screen title={t('alerts.title')} subtitle={addressLabel} onRefresh={query.refetch}>
      {!notifications && <Banner tone="warn" message={t('alerts.off')} />}
      {!managed && <Banner message={t('alerts.unmanaged')} />}
      <QueryState query={query}>
        {(settings) => <AlertRows settings={saving ?? settings} onChange={save} />}
      </QueryState>
    </Screen>
  );
}
