import type { Network } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonCard } from '@/components/Skeleton';
import { useConnection } from '@/hooks/modem/useConnection';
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
  const { mode, canAct } = useConnection();
  const { networks, snapshot, loading, error, refresh } = wifi;
  const status = snapshot?.parts.networks;

  if (networks?.length) {
    return (
      <>
        <ConnectionBanner since={status?.observedAt} />
        {children(networks)}
      </>
    );
  }
  const expected = mode === 'connecting' || (mode === 'local' && canAct);
  if (loading || (!status && !error && expected)) {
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
