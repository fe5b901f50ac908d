import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { SharedNetwork } from '@/components/wifi/SharedNetwork';
import { WifiState } from '@/components/wifi/WifiState';
import { useWifi } from '@/hooks/wifi/useWifi';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';

export default function QrScreen(): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const wifi = useWifi();
  const [chosen, setChosen] = useState(useLocalSearchParams<{ band?: string }>().band);

  return (
    <Screen title={t('qr.title')} onRefresh={wifi.refresh}>
      <WifiState wifi={wifi}>
        {(networks) => {
          const on = networks.filter(({ enabled }) => enabled !== false);
          const network = networks.find(({ band }) => band === chosen) ?? on[0] ?? networks[0]!;
          return (
            <>
              {on.some((other) => other !== network) && (
                <Segmented
                  label={t('qr.network')}
                  options={on.map(({ band }) => ({
                    value: band,
                    label: band === 'guest' ? t('guest.short') : words.band(band),
                  }))}
                  value={network.band}
                  onChange={setChosen}
                />
              )}
              <SharedNetwork key={network.band} wifi={wifi} network={network} />
            </>
          );
        }}
      </WifiState>
    </Screen>
  );
}
