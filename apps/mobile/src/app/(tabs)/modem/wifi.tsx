import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { GuestLink } from '@/components/wifi/GuestTime';
import { GuidedChange } from '@/components/wifi/GuidedChange';
import { NetworkCard } from '@/components/wifi/NetworkCard';
import { RestoreOffer } from '@/components/wifi/RestoreOffer';
import { WifiState } from '@/components/wifi/WifiState';
import { WifiSummary } from '@/components/wifi/WifiSummary';
import { useWifi } from '@/hooks/wifi/useWifi';
import { useWifiChange } from '@/hooks/wifi/useWifiChange';

export default function WifiScreen(): ReactElement {
  const { t } = useTranslation(['wifi', 'operations']);
  const wifi = useWifi();
  const change = useWifiChange(wifi);

  return (
    <Screen
      title={t('title')}
      subtitle={wifi.snapshot?.modem?.model ?? undefined}
      onRefresh={wifi.refresh}
      actions={
        <IconButton
          icon="history"
          label={t('operations:activity.title')}
          onPress={() => router.push('/modem/activity')}
        />
      }
    >
      <GuidedChange change={change} />
      <WifiState wifi={wifi}>
        {(networks) => (
          <>
            {!change.running && <RestoreOffer eager />}
            <WifiSummary change={change} networks={networks} />
            {networks.map((network) => (
              <NetworkCard key={network.band} change={change} network={network}>
                {network.band === 'guest' && <GuestLink network={network} />}
              </NetworkCard>
            ))}
          </>
        )}
      </WifiState>
    </Screen>
  );
}
