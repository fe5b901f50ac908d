import type { Line } from '@modem/core';
import { createContext, use } from 'react';

export const LineContext = createContext<Line | null>(null);

/** The line being managed. The tabs start afresh when it changes. */
export function useLine(): Line {
  const line = use(LineContext);
  if (!line) throw new Error('useLine is for screens inside the tabs');
  return line;
}
