import { MINUTE, SECOND } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { ErrorState } from '@/components/ErrorState';
import { LastDayCard } from '@/components/line/LastDayCard';
import { LineFigures } from '@/components/line/LineFigures';
import { PresentVerdict } from '@/components/line/PresentVerdict';
import { ShareReport } from '@/components/line/ShareReport';
import { TestButtons } from '@/components/line/TestButtons';
import { LanPrompt } from '@/components/modem/LanPrompt';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { useLineStatus } from '@/hooks/line/useLineStatus';
import { useLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';

const POLLING = {
  traffic: 3 * SECOND,
  line: 15 * SECOND,
  modem: MINUTE,
  networks: Infinity,
  devices: MINUTE,
  repeaters: 2 * MINUTE,
};

export default function LineScreen(): ReactElement {
  const { t } = useTranslation('line');
  const { technology } = useLine();
  const { snapshot, facts, loading, error, refresh } = useLineStatus(POLLING);
  const errorText = useErrorText();

  return (
    <Screen title={t('title')} subtitle={t(`technology.${technology}`)} onRefresh={refresh}>
      {snapshot && <ConnectionBanner />}
      <LanPrompt />
      {snapshot ? (
        <>
          <PresentVerdict snapshot={snapshot} detailed />
          <TestButtons />
          <LineFigures snapshot={snapshot} facts={facts} />
          <LastDayCard />
          <ShareReport range="24h" />
        </>
      ) : loading ? (
        <>
          <SkeletonCard rows={4} />
          <SkeletonCard rows={3} />
        </>
      ) : (
        <ErrorState message={errorText(error)} onRetry={() => void refresh()} />
      )}
    </Screen>
  );
}
