import type { Operation } from '@modem/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { BandChoice } from '@/components/wifi/BandChoice';
import { GuidedChange } from '@/components/wifi/GuidedChange';
import { WifiForm } from '@/components/wifi/WifiForm';
import { WifiState } from '@/components/wifi/WifiState';
import { useOperationAbility } from '@/hooks/operations/useOperationAbility';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWifi } from '@/hooks/wifi/useWifi';
import { useWifiChange } from '@/hooks/wifi/useWifiChange';
import { useWifiEdits } from '@/hooks/wifi/useWifiEdits';

export default function WifiEditScreen(): ReactElement {
  const { t } = useTranslation(['wifi', 'common']);
  const { band } = useLocalSearchParams<{ band?: string }>();
  const wifi = useWifi();
  const change = useWifiChange(wifi);
  const editing = useWifiEdits(wifi, band);
  const { changes } = editing;
  const { allowed, reason } = useOperationAbility({ kind: 'wifi', changes });
  const release = useLeaveGuard(changes.length > 0);
  const guest = editing.scope === 'guest';

  function leaveIfSaved(operation: Operation | null): void {
    if (operation?.state !== 'running' && operation?.state !== 'done') return;
    release();
    if (router.canGoBack()) router.back();
    else router.replace('/modem/wifi');
  }

  return (
    <Screen title={t(guest ? 'edit.guestTitle' : 'edit.title')}>
      <GuidedChange change={change} onClose={leaveIfSaved} />
      <WifiState wifi={wifi}>
        {(networks) => (
          <>
            <BandChoice networks={networks} editing={editing} />
            {wifi.passphrases.loading ? (
              <SkeletonCard rows={4} />
            ) : (
              <WifiForm wifi={wifi} editing={editing} />
            )}
            <Button
              label={t('common:save')}
              disabled={!allowed || changes.length === 0 || !editing.valid}
              onPress={() => change.propose({ kind: 'wifi', changes })}
            />
            {reason && !change.running && (
              <Text variant="caption" muted center>
                {reason}
              </Text>
            )}
          </>
        )}
      </WifiState>
    </Screen>
  );
}
