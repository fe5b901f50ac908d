import type { Line } from '@modem/core';
import { createContext, use } from 'react';
import type { OpenLine } from '@/services/line/open-line';

export const LineContext = createContext<OpenLine | null>(null);

/** The line being managed. The tabs start afresh when it changes. */
export function useOpenLine(): OpenLine {
  const line = use(LineContext);
  if (!line) throw new Error('the open line is for screens inside the tabs');
  return line;
}

export const useLine = (): Line => useOpenLine().record;
