import { MINUTE, SECOND } from '@modem/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { DemoControls } from '@/components/demo/Demo';
import { DevicesCard } from '@/components/devices/DevicesCard';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { PresentVerdict } from '@/components/line/PresentVerdict';
import { LanPrompt } from '@/components/modem/LanPrompt';
import { ModemCard } from '@/components/modem/ModemCard';
import { Shortcuts } from '@/components/modem/Shortcuts';
import { ModemActions } from '@/components/operations/ModemActions';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { RestoreOffer } from '@/components/wifi/RestoreOffer';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useModemBusy } from '@/hooks/operations/useModemBusy';
import { useAccount } from '@/hooks/session/useAccount';
import { useLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';
import { useSettled } from '@/stores/launch.store';

export default function ModemHome(): ReactNode {
  const { t } = useTranslation('shell');
  const errorText = useErrorText();
  const line = useLine();
  const settled = useSettled();
  const busy = useModemBusy();
  const severalLines = useAccount().lineIds.length > 1;
  const { snapshot, facts, loading, error, refresh } = useSnapshot({
    // With the time that an answer takes, the rate on screen is under 5 s old.
    traffic: 4.6 * SECOND,
    line: MINUTE,
    devices: 3 * MINUTE,
    networks: Infinity,
    repeaters: Infinity,
    modem: Infinity,
  });

  return (
    <Screen
      back={false}
      title={t('home.title')}
      subtitle={`${line.addressLabel} · ${line.technology}`}
      onRefresh={refresh}
      actions={
        <>
          <AfterFirstFrame>
            <DemoControls />
          </AfterFirstFrame>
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
      {snapshot && <ConnectionBanner />}
      <AfterFirstFrame>
        <LanPrompt />
        <RestoreOffer />
      </AfterFirstFrame>
      {snapshot ? (
        <>
          <ModemCard snapshot={snapshot} facts={facts} busy={busy} />
          <PresentVerdict snapshot={snapshot} />
        </>
      ) : loading ? (
        <>
          <SkeletonCard />
          <SkeletonCard />
        </>
      ) : (
        <ErrorState message={errorText(error)} onRetry={refresh} />
      )}
      {!loading && (
        <AfterFirstFrame>
          <Shortcuts />
        </AfterFirstFrame>
      )}
      {/* On a phone these start below the screen's edge. */}
      {!loading && settled && (
        <AfterFirstFrame>
          {snapshot && <DevicesCard />}
          <ModemActions />
        </AfterFirstFrame>
      )}
    </Screen>
  );
}
