import { historyRoutes, MINUTE, type LineHistory, type LineRange } from '@modem/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLineQuery } from '../useLineQuery';

export const useLineHistory = (range: LineRange): UseQueryResult<LineHistory> =>
  useLineQuery(historyRoutes.history, { query: { range }, persist: true, pollMs: 5 * MINUTE });
