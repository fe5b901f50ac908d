import type { LineFigure } from '@modem/core';
import type { ReactElement } from 'react';
import { useVerdictWords } from '@/hooks/line/useVerdictWords';
import { Figure } from '../Figure';

/** A line's figure with its unit, its grade and, on tap, what it means. */
export function GradedFigure({ figure }: { figure: LineFigure }): ReactElement {
  return <Figure {...useVerdictWords().figure(figure)} grade={figure.grade} />;
}
