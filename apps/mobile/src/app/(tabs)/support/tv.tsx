import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { DiagnosisFlow } from '@/components/support/DiagnosisFlow';
import { ResidentialOnly } from '@/components/support/ResidentialOnly';
import { useLine } from '@/hooks/session/useLine';

export default function DiagnoseTvScreen(): ReactElement {
  const { t } = useTranslation('support');
  const { hasTv } = useLine();
  return (
    <Screen title={t('tv.title')}>
      <ResidentialOnly>
        {hasTv ? <DiagnosisFlow service="tv" /> : <EmptyState icon="tv-off" title={t('tv.none')} />}
      </ResidentialOnly>
    </Screen>
  );
}
