import { type Network } from '@modem/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonCard } from '@/components/Skeleton';
import { useOperations } from '@/hooks/operations/useOperations';
import type { Wifi } from '@/hooks/wifi/useWifi';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { AskPasswordSheet } from './AskPasswordSheet';
import { PasswordFact } from './PasswordFact';
import { PasswordVerdict } from './PasswordVerdict';
import { WifiCode } from './WifiCode';

/** A network's code, or why there is none. A code that might fail to join comes with a warning. */
export function SharedNetwork({ wifi, network }: { wifi: Wifi; network: Network }): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const [asking, setAsking] = useState(false);
  const { band, ssid, enabled, security, hidden } = network;
  const password = wifi.passwords[band];
  const changing = useOperations().some(
    ({ state, request }) =>
      state === 'running' && 'changes' in request && request.changes.some((c) => c.band === band),
  );

  if (changing) {
    return (
      <EmptyState icon="sync" title={t('qr.changing.title')} message={t('qr.changing.message')} />
    );
  }
  if (enabled === false) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('qr.off.title', { band: words.band(band) })}
        message={t('qr.off.message')}
        action={{
          label: t('qr.off.action'),
          onPress: () => router.dismissTo(band === 'guest' ? '/modem/guest' : '/modem/wifi'),
        }}
      />
    );
  }
  if (!ssid) return <EmptyState icon="wifi-find" tone="neutral" title={t('qr.nameless')} />;
  // Until the first look at the modem, it is not known whether the code needs a warning.
  if (password && !wifi.passphrases.sure) return <SkeletonCard rows={6} />;
  if (password || security === 'open') {
    return (
      <WifiCode network={{ ssid, password: password ?? '', security, hidden }}>
        <PasswordFact wifi={wifi} network={network} />
      </WifiCode>
    );
  }
  const { likely } = wifi.passphrases.of(network);
  if (likely) {
    return (
      <>
        <Banner tone="warn" title={t('qr.doubtful.title')} message={t('qr.doubtful.message')} />
        <WifiCode network={{ ssid, password: likely.password, security, hidden }}>
          <PasswordVerdict wifi={wifi} network={network} />
        </WifiCode>
      </>
    );
  }
  if (wifi.passphrases.loading) return <SkeletonCard rows={6} />;
  return (
    <>
      <EmptyState
        icon="key"
        title={t('qr.unknown.title')}
        message={t('qr.unknown.message')}
        action={{ label: t('qr.unknown.action'), onPress: () => setAsking(true) }}
      />
      {asking && (
        <AskPasswordSheet wifi={wifi} network={network} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
