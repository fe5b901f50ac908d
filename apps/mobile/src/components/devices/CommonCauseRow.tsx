import type { DeviceEntry, Finding } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGivenNames } from '@/hooks/devices/useGivenNames';
import { useVerdictWords } from '@/hooks/line/useVerdictWords';
import { HintRow } from './HintRow';

interface CommonCauseRowProps {
  cause: Finding;
  entry: DeviceEntry;
}

/** On a device's screen, what slows it along with all the others. */
export function CommonCauseRow({ cause, entry }: CommonCauseRowProps): ReactElement {
  const { t } = useTranslation('devices');
  const { title } = useVerdictWords(useGivenNames()).finding(cause);
  const hog = cause.subject?.id;
  const screen = cause.code === 'wifi-off' ? '/modem/wifi' : '/modem/line';
  if (hog && entry.macs.includes(hog)) {
    return (
      <HintRow icon="warning" tone="warn" title={t('cause.itself')} detail={t('cause.stopIt')} />
    );
  }
  return (
    <HintRow
      icon="warning"
      tone="warn"
      title={title}
      detail={t('cause.shared')}
      href={hog ? `/modem/device/${hog}` : screen}
    />
  );
}
