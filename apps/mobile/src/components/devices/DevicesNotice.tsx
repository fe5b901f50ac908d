import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import type { DevicesState } from '@/hooks/devices/useDevices';
import { useConnection } from '@/hooks/modem/useConnection';
import { useFormat } from '@/hooks/useFormat';

/** Says which of the figures on screen are not live, and why. */
export function DevicesNotice({ state }: { state: DevicesState }): ReactNode {
  const { t } = useTranslation(['devices', 'common']);
  const format = useFormat();
  const { mode } = useConnection();
  const { directory, snapshot, error, unheardSince } = state;

  if (mode === 'offline' || error)
    return <ConnectionBanner since={snapshot?.parts.devices?.observedAt} />;
  const retry = { label: t('common:retry'), onPress: () => void state.refresh() };
  if (directory.isError) {
    const message = directory.data
      ? t('notice.savedTraffic', {
          time: format.dateTime(directory.data.sampledAt ?? directory.dataUpdatedAt),
        })
      : t('notice.noBackend');
    return <Banner tone="warn" message={message} action={retry} />;
  }
  if (!unheardSince) return null;
  const message = t('notice.silent', { time: format.dateTime(unheardSince) });
  return <Banner tone="warn" message={message} action={retry} />;
}
