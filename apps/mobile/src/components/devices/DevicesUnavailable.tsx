import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonCard } from '@/components/Skeleton';
import type { DevicesState } from '@/hooks/devices/useDevices';
import { useConnection } from '@/hooks/modem/useConnection';
import { useErrorText } from '@/hooks/useErrorText';

/** Stands in for the devices while the modem's list is not known. */
export function DevicesUnavailable({ state }: { state: DevicesState }): ReactElement {
  const { t } = useTranslation('devices');
  const errorText = useErrorText();
  const { mode } = useConnection();
  const { loading, error, snapshot, refresh } = state;
  const absent = snapshot?.parts.devices?.absent;
  if (loading || (!absent && !error && (mode === 'local' || mode === 'connecting'))) {
    return (
      <>
        <SkeletonCard rows={4} />
        <SkeletonCard rows={2} />
        <SkeletonCard rows={2} />
      </>
    );
  }
  const reason = absent === 'unsupported' || absent === 'refused' ? 'unlisted' : 'unread';
  return (
    <ErrorState
      title={t('unavailable.title')}
      message={error ? errorText(error) : t(`unavailable.${reason}`)}
      onRetry={() => void refresh()}
    />
  );
}
