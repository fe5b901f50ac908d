import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OurFaultBanner } from '@/components/connection/ConnectionBanner';
import { ErrorState } from '@/components/ErrorState';
import { AcceptedWarnings } from '@/components/line/AcceptedWarnings';
import { LastDayCard } from '@/components/line/LastDayCard';
import { LastSpeedTest } from '@/components/line/LastSpeedTest';
import { LineFigures } from '@/components/line/LineFigures';
import { PresentVerdict } from '@/components/line/PresentVerdict';
import { ShareReport } from '@/components/line/ShareReport';
import { LanPrompt } from '@/components/modem/LanPrompt';
import { DataUseCard } from '@/components/modem-settings/DataUseCard';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { Patterns } from '@/components/timeline/Patterns';
import { RecentEpisodes } from '@/components/timeline/RecentEpisodes';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';

export default function LineScreen(): ReactElement {
  const { t } = useTranslation('line');
  const { technology } = useLine();
  const { snapshot, loading, error, refresh } = useSnapshot({
    traffic: 'streaming',
    delay: true,
    modem: 'current',
  });
  const errorText = useErrorText();

  return (
    <Screen title={t('title')} subtitle={t(`technology.${technology}`)} onRefresh={refresh}>
      <OurFaultBanner />
      <LanPrompt />
      {snapshot ? (
        <>
          <PresentVerdict brief />
          <LastDayCard />
          <Patterns />
          <RecentEpisodes />
          <LastSpeedTest />
          <DataUseCard />
          <AcceptedWarnings />
          <LineFigures />
          <ShareReport range="24h" pdfRange="30d" />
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
