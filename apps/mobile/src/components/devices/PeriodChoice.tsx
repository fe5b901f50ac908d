import { USAGE_WINDOWS, type UsageWindow } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/Segmented';

interface PeriodChoiceProps {
  value: UsageWindow;
  onChange(window: UsageWindow): void;
}

export function PeriodChoice(choice: PeriodChoiceProps): ReactElement {
  const { t } = useTranslation('devices');
  const options = USAGE_WINDOWS.map((value) => ({ value, label: t(`window.${value}`) }));
  return <Segmented label={t('period')} options={options} {...choice} />;
}
