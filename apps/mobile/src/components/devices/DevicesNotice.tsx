import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import type { DevicesState } from '@/hooks/devices/useDevices';
import { useConnection } from '@/hooks/modem/useConnection';
import { useFormat } from '@/hooks/useFormat';

/** Says which of the figures on screen are not live, and why. */
export function DevicesNotice({ state }: { state: DevicesState }): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const format = useFormat();
  const { mode } = useConnection();
  const { directory, facts, snapshot, error } = state;
  const observed = snapshot?.parts.devices;

  if (mode === 'offline' || error) return <ConnectionBanner since={observed?.observedAt} />;
  const retry = { label: t('common:retry'), onPress: () => void state.refresh() };
  if (directory.isError) {
    const message = directory.data
      ? t('notice.savedTraffic', {
          time: format.dateTime(directory.data.sampledAt ?? directory.dataUpdatedAt),
        })
      : t('notice.noBackend');
    return <Banner tone="warn" message={message} action={retry} />;
  }
  const unheard = mode === 'remote' && facts !== null && facts.contact !== 'answering';
  if (!unheard || !observed?.observedAt) return <></>;
  return (
    <Banner
      tone="warn"
      message={t('notice.silent', { time: format.dateTime(observed.observedAt) })}
      action={retry}
    />
  );
}
