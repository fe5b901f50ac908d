import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PartState } from '@/components/connection/PartState';
import { UsbStatus } from '@/components/usb/UsbStatus';
import { LanPrompt } from '@/components/modem/LanPrompt';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { useConnection } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';

export default function UsbScreen(): ReactElement {
  const { t } = useTranslation(['usb', 'common']);
  const lan = useConnection().lan.status;
  const state = useSnapshot({ usb: 'current' });
  return (
    <Screen title={t('title')} onRefresh={state.refresh}>
      <LanPrompt />
      {lan === 'local' ? (
        <PartState state={state} part="usb">
          {(usb) => <UsbStatus usb={usb} />}
        </PartState>
      ) : lan === 'probing' ? (
        <SkeletonCard rows={4} />
      ) : (
        <EmptyState
          icon="wifi"
          title={t('connect')}
          message={t('connectWhy')}
          action={{ label: t('common:retry'), onPress: () => void state.refresh() }}
        />
      )}
    </Screen>
  );
}
