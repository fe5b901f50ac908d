import { isDeviceOnline, readableHostName, type TvBox } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGivenNames } from '@/hooks/devices/useGivenNames';
import { openDevice } from '../devices/open-device';
import { Group } from '../Group';
import { Row } from '../Row';

export function TvBoxes({ boxes }: { boxes: TvBox[] }): ReactElement {
  const { t } = useTranslation('support');
  const givenName = useGivenNames();
  return (
    <Group title={t('tv.boxes')}>
      {boxes.map(({ model, device }) => (
        <Row
          key={device.mac}
          icon="tv"
          title={model}
          subtitle={givenName(device.mac) ?? readableHostName(device.name) ?? undefined}
          value={t(`tv.link.${isDeviceOnline(device) ? (device.link ?? 'online') : 'offline'}`)}
          onPress={() => openDevice(device.mac)}
        />
      ))}
    </Group>
  );
}
