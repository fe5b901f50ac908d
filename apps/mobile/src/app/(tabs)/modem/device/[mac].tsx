import { normaliseMac } from '@modem/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceDetail } from '@/components/devices/DeviceDetail';
import { DevicesUnavailable } from '@/components/devices/DevicesUnavailable';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { useDevices } from '@/hooks/devices/useDevices';

export default function DeviceScreen(): ReactElement {
  const { t } = useTranslation('devices');
  const mac = normaliseMac(useLocalSearchParams<{ mac: string }>().mac) ?? '';
  const state = useDevices({ live: true });
  const entry = state.entries?.find(({ macs }) => macs.includes(mac));

  if (entry) return <DeviceDetail state={state} entry={entry} />;
  return (
    <Screen title={t('unnamed')} onRefresh={state.refresh}>
      {!state.entries ? (
        <DevicesUnavailable state={state} />
      ) : state.directory.isPending ? (
        <SkeletonCard rows={4} />
      ) : (
        <EmptyState
          icon="device-unknown"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('noMatch.showAll'), onPress: () => router.replace('/modem/devices') }}
        />
      )}
    </Screen>
  );
}
