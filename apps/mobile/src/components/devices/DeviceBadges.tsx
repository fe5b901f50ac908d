import type { DeviceEntry } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';

export interface DeviceBadgesProps {
  entry: DeviceEntry;
  isThisPhone: boolean;
}

export function DeviceBadges({ entry, isThisPhone }: DeviceBadgesProps): ReactElement {
  const { t } = useTranslation('devices');
  return (
    <>
      {isThisPhone && <Badge label={t('badge.thisPhone')} tone="accent" />}
      {entry.record?.isNew && <Badge label={t('badge.new')} tone="good" />}
      {entry.reading?.guest && <Badge label={t('badge.guest')} />}
    </>
  );
}
