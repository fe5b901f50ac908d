import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { usePast } from '@/hooks/modem/usePast';
import type { DevicesState } from '@/hooks/devices/useDevices';
import { useFormat } from '@/hooks/useFormat';

/** Says so when the modem's list is live and the backend's names and traffic are not. */
export function DevicesNotice({
  state: { directory, refresh },
}: {
  state: DevicesState;
}): ReactNode {
  const { t } = useTranslation(['devices', 'common']);
  const format = useFormat();
  if (usePast() || !directory.isError) return null;
  const message = directory.data
    ? t('notice.savedTraffic', {
        time: format.dateTime(directory.data.sampledAt ?? directory.dataUpdatedAt),
      })
    : t('notice.noBackend');
  const retry = { label: t('common:retry'), onPress: () => void refresh() };
  return <Banner tone="warn" message={message} action={retry} />;
}
