import { FIGURE_UNITS, type LineFigure } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

interface FigureWords {
  label: string;
  value: string;
  explanation: string;
}

const BOUND_SIGNS = { 'upper-end': '≥ ', 'lower-end': '≤ ' };

export function useFigureWords(): (figure: LineFigure) => FigureWords {
  const { t } = useTranslation('line');
  const format = useFormat();

  function written({ id, value }: LineFigure): string {
    const unit = FIGURE_UNITS[id];
    if (unit === 'kbps') return format.rate(value);
    if (unit === 'count') return format.number(value, 0);
    return unit === '%' ? format.percent(value) : format.unit(value, unit);
  }

  return (figure) => ({
    label: t(`figure.${figure.id}.label`),
    value: (figure.bound ? BOUND_SIGNS[figure.bound] : '') + written(figure),
    explanation: t(`figure.${figure.id}.about`),
  });
}
