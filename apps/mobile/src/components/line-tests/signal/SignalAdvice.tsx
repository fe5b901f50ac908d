import { adviseOnSignal, gradeSignalLevel, type SignalLevel, type SignalSetup } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GRADE_TONES } from '@/components/GradeBadge';
import { Conclusion } from '../Conclusion';

export function SignalAdvice({
  level,
  setup,
}: {
  level: SignalLevel;
  setup: SignalSetup;
}): ReactElement {
  const { t } = useTranslation('line-tests');
  const advice = adviseOnSignal(level);
  return (
    <Conclusion
      tone={GRADE_TONES[gradeSignalLevel(level)]}
      headline={t(`signal.advice.${advice}.title`)}
      detail={t(`signal.advice.${advice}.${setup}`)}
    />
  );
}
