import { DEVICE_FILTERS, type DeviceEntry, type Finding } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Lead } from '@/components/Lead';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { usePast } from '@/hooks/modem/usePast';

interface DevicesSummaryProps {
  entries: DeviceEntry[];
  fullLine: Finding | null;
}

export function DevicesSummary({ entries, fullLine }: DevicesSummaryProps): ReactElement {
  const { t } = useTranslation(['devices', 'line']);
  const outdated = usePast() !== null;
  const { name } = useDeviceWords();
  const weak = entries.filter(DEVICE_FILTERS.weak);
  const judged = entries.some(({ quality }) => quality);
  const unmeasured = entries.filter(
    ({ online, reading, quality }) => online && reading?.link !== 'cable' && !quality,
  );
  const noneWeak = unmeasured.length
    ? t('summary.noneWeakOfSome', { count: unmeasured.length })
    : t('summary.noneWeak');
  const hog = entries.find(({ macs }) => macs.includes(fullLine?.subject?.id ?? ''));
  const sentences = [
    fullLine &&
      t(`line:finding.${fullLine.code}.title`, {
        name: hog ? name(hog) : t('line:verdict.aDevice'),
      }),
    weak[0] ? t('summary.weak', { count: weak.length, name: name(weak[0]) }) : judged && noneWeak,
  ].filter(Boolean);

  return (
    <Lead
      title={t(outdated ? 'summary.wereOnline' : 'summary.online', {
        count: entries.filter(DEVICE_FILTERS.online).length,
      })}
      detail={outdated ? undefined : sentences.join(' ')}
    />
  );
}
