import { DEVICE_FILTERS, topDeviceUsers, weakestDevice } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GRADE_TONES } from '@/components/GradeBadge';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { useDevices } from '@/hooks/devices/useDevices';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useFormat } from '@/hooks/useFormat';
import { openDevice } from './open-device';

/** For Home. It adds one backend call a minute, and none until the modem's list is known. */
export function DevicesCard(): ReactElement | null {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const words = useDeviceWords();
  const { entries, claims } = useDevices({ live: false });
  if (!entries) return null;
  const oldAtMs = claims.devices.standing === 'old' ? claims.devices.atMs : null;

  const [heaviest] = topDeviceUsers(entries, 'today', 1);
  const weakest = oldAtMs ? null : weakestDevice(entries);
  const newcomers = entries.filter(DEVICE_FILTERS.new);
  return (
    <Group title={t('card.title')}>
      <Row
        icon="devices"
        title={t('card.online', { count: entries.filter(DEVICE_FILTERS.online).length })}
        subtitle={oldAtMs ? t('card.asOf', { time: format.dateTime(oldAtMs) }) : undefined}
        href="/modem/devices"
      />
      {newcomers[0] && (
        <Row
          icon="new-releases"
          title={t('card.new', { count: newcomers.length })}
          subtitle={t('card.knowIt', { count: newcomers.length, name: words.name(newcomers[0]) })}
          href="/modem/devices?filter=new"
        />
      )}
      {heaviest && (
        <Row
          icon="trending-up"
          title={words.name(heaviest)}
          subtitle={t('card.heaviest', { amount: words.traffic(heaviest, 'today') })}
          onPress={() => openDevice(heaviest.mac)}
        />
      )}
      {weakest?.quality && (
        <Row
          icon="network-wifi-1-bar"
          tone={GRADE_TONES[weakest.quality.grade]}
          title={words.name(weakest)}
          subtitle={t('card.weakest', { score: weakest.quality.score })}
          onPress={() => openDevice(weakest.mac)}
        />
      )}
    </Group>
  );
}
