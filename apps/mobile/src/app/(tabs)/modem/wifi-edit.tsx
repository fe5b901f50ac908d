import { planDraft, type Operation, type WifiDraft } from '@modem/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ALL_BANDS, BandChoice, networksIn } from '@/components/wifi/BandChoice';
import { GuidedChange } from '@/components/wifi/GuidedChange';
import { WifiForm } from '@/components/wifi/WifiForm';
import { WifiState } from '@/components/wifi/WifiState';
import { useOperationAbility } from '@/hooks/operations/useOperationAbility';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWifi } from '@/hooks/wifi/useWifi';
import { useWifiChange } from '@/hooks/wifi/useWifiChange';

export default function WifiEditScreen(): ReactElement {
  const { t } = useTranslation(['wifi', 'common']);
  const { band = ALL_BANDS } = useLocalSearchParams<{ band?: string }>();
  const wifi = useWifi();
  const change = useWifiChange(wifi);
  const [scope, setScope] = useState(band);
  const [edits, setEdits] = useState<Partial<WifiDraft>>({});

  const targets = networksIn(scope, wifi.networks ?? []);
  const { changes, errors } = planDraft(edits, targets, wifi.passwords);
  const { allowed, reason } = useOperationAbility({ kind: 'wifi', changes });
  const release = useLeaveGuard(changes.length > 0);
  const guest = targets[0]?.band === 'guest';

  function leaveIfSaved(operation: Operation | null): void {
    if (operation?.state !== 'running' && operation?.state !== 'done') return;
    release();
    if (router.canGoBack()) router.back();
    else router.replace('/modem/wifi');
  }
  function changeScope(next: string): void {
    setScope(next);
    // Each band has channels of its own.
    setEdits(({ channel, ...rest }) => rest);
  }

  return (
    <Screen title={t(guest ? 'edit.guestTitle' : 'edit.title')}>
      <GuidedChange change={change} onClose={leaveIfSaved} />
      <WifiState wifi={wifi}>
        {(networks) => (
          <>
            <BandChoice
              networks={networks}
              targets={targets}
              changes={changes}
              onChange={changeScope}
            />
            <WifiForm
              wifi={wifi}
              targets={targets}
              edits={edits}
              errors={errors}
              onEdit={(more) => setEdits({ ...edits, ...more })}
            />
            <Button
              label={t('common:save')}
              disabled={!allowed || changes.length === 0 || !!errors.ssid || !!errors.password}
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
