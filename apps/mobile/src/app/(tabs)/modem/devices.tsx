import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceList } from '@/components/devices/DeviceList';
import { DevicesNotice } from '@/components/devices/DevicesNotice';
import { DevicesUnavailable } from '@/components/devices/DevicesUnavailable';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useDevices } from '@/hooks/devices/useDevices';

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation('devices');
  const state = useDevices({ live: true });
  const { entries } = state;

  if (entries?.length) {
    return (
      <Screen title={t('title')} scroll={false}>
        <DeviceList state={state} entries={entries} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} onRefresh={state.refresh}>
      {entries ? (
        <>
          <DevicesNotice state={state} />
          <EmptyState icon="devices" title={t('empty.title')} message={t('empty.message')} />
        </>
      ) : (
        <DevicesUnavailable state={state} />
      )}
    </Screen>
  );
}
