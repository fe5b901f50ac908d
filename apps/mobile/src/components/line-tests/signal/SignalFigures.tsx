import { figureOf, gradeRsrp, gradeSinr, type SignalLevel } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '@/components/Figure';
import { GradedFigure } from '@/components/line/GradedFigure';

export function SignalFigures({ rsrp, sinr, band }: SignalLevel): ReactElement {
  const { t } = useTranslation('line-tests');
  const figures = [...figureOf('rsrp', rsrp, gradeRsrp), ...figureOf('sinr', sinr, gradeSinr)];
  return (
    <View>
      {figures.map((figure) => (
        <GradedFigure key={figure.id} figure={figure} />
      ))}
      <Figure label={t('signal.band')} value={band} explanation={t('signal.bandAbout')} />
    </View>
  );
}
