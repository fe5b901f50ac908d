import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { CellFacts } from '@/components/modem-settings/CellFacts';
import { DataUseCard } from '@/components/modem-settings/DataUseCard';
import { MobileControls } from '@/components/modem-settings/MobileControls';
import { LanPrompt } from '@/components/modem/LanPrompt';
import { Screen } from '@/components/Screen';
import { useIsMobileLine } from '@/hooks/modem-settings/useIsMobileLine';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useOpenLine } from '@/hooks/session/useLine';

export default function MobileNetworkScreen(): ReactElement {
  const { t } = useTranslation('modem-settings');
  const { refresh } = useSnapshot({ line: 'current', modem: 'rarely' });
  const { settings } = useOpenLine();
  const isMobile = useIsMobileLine();
  return (
    <Screen
      title={t('mobile.title')}
      onRefresh={() => Promise.all([refresh(), settings.refresh()])}
    >
      {isMobile ? (
        <>
          <LanPrompt />
          <CellFacts />
          <MobileControls />
          <DataUseCard />
        </>
      ) : (
        <EmptyState icon="cell-tower" title={t('mobile.none')} />
      )}
    </Screen>
  );
}
