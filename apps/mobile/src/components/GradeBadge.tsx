import type { Grade } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme';
import { Badge } from './Badge';
import { TONE_ICONS } from './Icon';

export const GRADE_TONES: Record<Grade, Tone> = {
  good: 'good',
  fair: 'warn',
  poor: 'bad',
  unknown: 'neutral',
};

interface GradeBadgeProps {
  grade: Grade | null;
  /** Replaces the grade's usual word. */
  label?: string;
}

export function GradeBadge({ grade, label }: GradeBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (!grade || grade === 'unknown')
    return <Badge label={label ?? t('unknown')} icon="help-outline" />;
  const tone = GRADE_TONES[grade];
  return <Badge label={label ?? t(`grade.${grade}`)} tone={tone} icon={TONE_ICONS[tone]} />;
}
