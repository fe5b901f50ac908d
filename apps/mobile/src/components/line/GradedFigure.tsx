import type { LineFigure } from '@modem/core';
import type { ReactElement } from 'react';
import { useFigureWords } from '@/hooks/line/useFigureWords';
import { Figure } from '../Figure';

/** A line's figure with its unit, its grade and, on tap, what it means. */
export function GradedFigure({ figure }: { figure: LineFigure }): ReactElement {
  return <Figure {...useFigureWords()(figure)} grade={figure.grade} />;
}
