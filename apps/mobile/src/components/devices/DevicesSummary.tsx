import { DEVICE_FILTERS, topDeviceUsers, type DeviceEntry } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Lead } from '@/components/Lead';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';

export function DevicesSummary({ entries }: { entries: DeviceEntry[] }): ReactElement {
  const { t } = useTranslation('devices');
  const { name } = useDeviceWords();
  const [heaviest] = topDeviceUsers(entries, 'today', 1);
  const weak = entries.filter(DEVICE_FILTERS.weak);
  const judged = entries.some(({ quality }) => quality);
  const unmeasured = entries.filter(
    ({ online, reading, quality }) => online && reading?.link !== 'cable' && !quality,
  );
  const noneWeak = unmeasured.length
    ? t('summary.noneWeakOfSome', { count: unmeasured.length })
    : t('summary.noneWeak');
  const sentences = [
    heaviest && t('summary.heaviest', { name: name(heaviest) }),
    weak[0] ? t('summary.weak', { count: weak.length, name: name(weak[0]) }) : judged && noneWeak,
  ].filter(Boolean);

  return (
    <Lead
      title={t('summary.online', { count: entries.filter(DEVICE_FILTERS.online).length })}
      detail={sentences.join(' ')}
    />
  );
}
