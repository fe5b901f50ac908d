import type { Network } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Claimed } from '@/components/connection/Claimed';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonCard } from '@/components/Skeleton';
import { useErrorText } from '@/hooks/useErrorText';
import type { Wifi } from '@/hooks/wifi/useWifi';

interface Props {
  wifi: Wifi;
  children(networks: Network[]): ReactNode;
}

/** Shows the networks, with their date if they are not live; or their wait, or why there are none. */
export function WifiState({ wifi, children }: Props): ReactNode {
  const { t } = useTranslation('wifi');
  const errorText = useErrorText();
  const { networks, snapshot, claims, error, refresh } = wifi;
  const status = snapshot?.parts.networks;

  if (networks?.length) {
    return <Claimed claim={claims.networks}>{children(networks)}</Claimed>;
  }
  if (claims.networks.checking) {
    return (
      <>
        <SkeletonCard rows={3} />
        <SkeletonCard rows={4} />
      </>
    );
  }
  const unlisted = networks || status?.absent === 'unsupported' || status?.absent === 'refused';
  return (
    <ErrorState
      title={t(unlisted && !error ? 'unavailable.unlistedTitle' : 'unavailable.title')}
      message={error ? errorText(error) : t(`unavailable.${unlisted ? 'unlisted' : 'unread'}`)}
      onRetry={() => void refresh()}
    />
  );
}
