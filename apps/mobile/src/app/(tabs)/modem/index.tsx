import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Claimed } from '@/components/connection/Claimed';
import { OurFaultBanner } from '@/components/connection/ConnectionBanner';
import { DemoControls } from '@/components/demo/Demo';
import { DevicesCard } from '@/components/devices/DevicesCard';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { PresentVerdict } from '@/components/line/PresentVerdict';
import { LanPrompt } from '@/components/modem/LanPrompt';
import { MainActions } from '@/components/modem/MainActions';
import { ModemCard } from '@/components/modem/ModemCard';
import { Shortcuts } from '@/components/modem/Shortcuts';
import { Maintenance } from '@/components/operations/Maintenance';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { RestoreOffer } from '@/components/wifi/RestoreOffer';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useAccount } from '@/hooks/session/useAccount';
import { useLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';

export default function ModemHome(): ReactNode {
  const { t } = useTranslation('shell');
  const errorText = useErrorText();
  const line = useLine();
  const severalLines = useAccount().lineIds.length > 1;
  const { snapshot, claims, loading, error, refresh } = useSnapshot({
    traffic: 'streaming',
    delay: true,
  });

  return (
    <Screen
      back={false}
      title={t('home.title')}
      subtitle={`${line.addressLabel} · ${line.technology}`}
      onRefresh={refresh}
      actions={
        <>
          <DemoControls />
          {severalLines && (
            <IconButton
              icon="swap-horiz"
              label={t('lines.switch')}
              onPress={() => router.push('/choose-line')}
            />
          )}
        </>
      }
    >
      {snapshot ? (
        <PresentVerdict />
      ) : loading ? (
        <SkeletonCard />
      ) : (
        <ErrorState message={errorText(error)} onRetry={refresh} />
      )}
      {!loading && <MainActions />}
      <LanPrompt />
      <RestoreOffer />
      {claims.line.standing === 'live' && <OurFaultBanner />}
      {snapshot && (
        <Claimed claim={claims.line}>
          <ModemCard />
        </Claimed>
      )}
      {loading ? (
        <SkeletonCard />
      ) : (
        <>
          <Shortcuts />
          <DevicesCard />
          <Maintenance />
        </>
      )}
    </Screen>
  );
}
