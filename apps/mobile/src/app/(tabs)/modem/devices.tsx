import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Claimed } from '@/components/connection/Claimed';
import { DeviceBrowser } from '@/components/devices/DeviceBrowser';
import { DevicesNotice } from '@/components/devices/DevicesNotice';
import { DevicesUnavailable } from '@/components/devices/DevicesUnavailable';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useDevices } from '@/hooks/devices/useDevices';

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation('devices');
  const state = useDevices({ live: true });
  const { entries, claims } = state;

  if (entries?.length) return <DeviceBrowser state={state} entries={entries} />;
  return (
    <Screen title={t('title')} onRefresh={state.refresh}>
      {entries ? (
        <Claimed claim={claims.devices}>
          <DevicesNotice state={state} />
          <EmptyState icon="devices" title={t('empty.title')} message={t('empty.message')} />
        </Claimed>
      ) : (
        <DevicesUnavailable state={state} />
      )}
    </Screen>
  );
}
