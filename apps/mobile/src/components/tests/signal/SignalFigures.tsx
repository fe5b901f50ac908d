import { figureOf, gradeRsrp, gradeSinr, type SignalLevel } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '../../Figure';
import { GradedFigure } from '../../line/GradedFigure';

export function SignalFigures({ rsrp, sinr, band }: SignalLevel): ReactElement {
  const { t } = useTranslation('tests');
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
