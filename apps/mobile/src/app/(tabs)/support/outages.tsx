import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { Screen } from '@/components/Screen';
import { OutageDetail } from '@/components/support/OutageDetail';
import { ResidentialOnly } from '@/components/support/ResidentialOnly';
import { useOutage } from '@/hooks/support/useOutage';

export default function OutagesScreen(): ReactElement {
  const { t } = useTranslation('support');
  const query = useOutage();
  return (
    <Screen title={t('outages.title')} onRefresh={query.refetch}>
      <ResidentialOnly>
        <QueryState query={query}>{(status) => <OutageDetail {...status} />}</QueryState>
      </ResidentialOnly>
    </Screen>
  );
}
