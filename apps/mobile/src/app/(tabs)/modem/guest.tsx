import { isDeviceOnline, mainNetwork } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DeviceNames } from '@/components/wifi/DeviceNames';
import { GuestDuration, GuestStatus, ModemGuestLimit } from '@/components/wifi/GuestTime';
import { GuidedChange } from '@/components/wifi/GuidedChange';
import { NetworkCard } from '@/components/wifi/NetworkCard';
import { WifiState } from '@/components/wifi/WifiState';
import { useRouteFacts } from '@/hooks/modem/useConnection';
import { useOperationAbility } from '@/hooks/operations/useOperationAbility';
import { useTimers } from '@/hooks/operations/useTimers';
import { useWifi } from '@/hooks/wifi/useWifi';
import { useWifiChange, type WifiRequest } from '@/hooks/wifi/useWifiChange';

const SWITCH_ON = {
  kind: 'wifi',
  changes: [{ band: 'guest', enabled: true }],
} satisfies WifiRequest;

export default function GuestScreen(): ReactElement {
  const { t } = useTranslation('wifi');
  const wifi = useWifi();
  const change = useWifiChange(wifi);
  const timed = useTimers().canTime;
  const { lineDown } = useRouteFacts();
  const { reason } = useOperationAbility(SWITCH_ON);
  const [hours, setHours] = useState(0);
  const network = mainNetwork(wifi.networks ?? [], 'guest');
  const guests = wifi.snapshot?.devices?.filter((each) => each.guest && isDeviceOnline(each)) ?? [];

  function chooseHours(chosen: number): void {
    setHours(chosen);
    // Only the backend's timer changes, so there is nothing to warn of.
    if (network?.enabled) void change.start({ ...SWITCH_ON, guestHours: chosen || undefined });
  }

  return (
    <Screen title={t('guest.title')} onRefresh={wifi.refresh}>
      <GuidedChange change={change} />
      <WifiState wifi={wifi}>
        {() =>
          network ? (
            <>
              <Card>
                <GuestStatus network={network} />
                {network.enabled && guests.length > 0 && (
                  <DeviceNames macs={guests.map(({ mac }) => mac)} />
                )}
              </Card>
              <NetworkCard
                change={change}
                network={network}
                guestHours={(timed && hours) || undefined}
              >
                <GuestDuration network={network} hours={hours} onChange={chooseHours} />
                <ModemGuestLimit network={network} change={change} />
              </NetworkCard>
              {!change.running && (reason || (!timed && network.limitHours === undefined)) && (
                <Text variant="caption" muted center>
                  {reason ?? t(lineDown ? 'guest.lineDown' : 'guest.noTimer')}
                </Text>
              )}
            </>
          ) : (
            <EmptyState
              icon="group-off"
              tone="neutral"
              title={t('guest.none.title')}
              message={t('guest.none.message')}
            />
          )
        }
      </WifiState>
    </Screen>
  );
}
