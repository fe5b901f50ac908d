import {
  devicesThatDrop,
  effectOnPhone,
  feltChanges,
  isDeviceOnline,
  leavesNoWifi,
  type WifiChange,
} from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useThisPhone } from '@/hooks/devices/useThisPhone';
import { useConnection } from '@/hooks/modem/useConnection';
import { useLine } from '@/hooks/session/useLine';
import type { Wifi } from '@/hooks/wifi/useWifi';
import { DeviceNames } from './DeviceNames';
import { Panel } from './Panel';

const EFFECTS = ['off', 'rejoin', 'blip'] as const;

interface Props {
  wifi: Wifi;
  changes: readonly WifiChange[];
}

/** What the changes do to this phone, and to the way back into the modem. */
export function PhoneWarning({ wifi, changes }: Props): ReactNode {
  const { t } = useTranslation('wifi');
  const { atHome } = useConnection();
  const { managed } = useLine();
  const phone = useThisPhone();
  const networks = wifi.networks ?? [];

  if (leavesNoWifi(changes, networks) && !leavesNoWifi([], networks)) {
    const message = t(`review.last.${managed ? 'managed' : 'unmanaged'}`);
    return <Banner tone="bad" title={t('review.last.title')} message={message} />;
  }
  if (!atHome || phone?.link === 'cable') return null;
  const drop = effectOnPhone(feltChanges(changes, wifi.passwords), networks, phone);
  if (!drop || drop.effect === 'blip') return <Text muted>{t('review.phone.blip')}</Text>;
  return (
    <Banner
      tone="warn"
      title={t(`review.phone.${drop.certain ? 'will' : 'may'}`)}
      message={t(`review.phone.${drop.effect}`)}
    />
  );
}

/** The devices that the changes take off the Wi-Fi, by what becomes of them. */
export function DroppedDevices({ wifi, changes }: Props): ReactElement {
  const { t } = useTranslation('wifi');
  const devices = wifi.snapshot?.devices?.filter(isDeviceOnline);
  const drops = devicesThatDrop(
    feltChanges(changes, wifi.passwords),
    wifi.networks ?? [],
    devices ?? [],
  );
  return (
    <>
      {!devices && <Text muted>{t('review.devicesUnknown')}</Text>}
      {devices && drops.length === 0 && changes.some(({ enabled }) => enabled === false) && (
        <Text>{t('review.nobody')}</Text>
      )}
      {EFFECTS.map((effect) => {
        const group = drops.filter((drop) => drop.effect === effect);
        return (
          group.length > 0 && (
            <Panel key={effect} title={t(`review.drops.${effect}`, { count: group.length })}>
              <DeviceNames macs={group.map(({ device }) => device.mac)} />
              {group.some(({ certain }) => !certain) && (
                <Text variant="caption" muted>
                  {t('review.bandUnknown')}
                </Text>
              )}
            </Panel>
          )
        );
      })}
    </>
  );
}
