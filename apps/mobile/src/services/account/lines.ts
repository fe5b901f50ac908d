import { accountRoutes, HOUR, type Line } from '@modem/core';
import { queryOptions } from '@tanstack/react-query';
import { chooseLine, chosenLine } from '@/stores/session.store';
import { api } from '../backend/api';
import { routeKey } from '../backend/query';

/** Keeps the chosen line if the account still has it, and skips the picker for a single line. */
export function settleLine(lines: Line[]): void {
  const [only = null] = lines.length === 1 ? lines : [];
  chooseLine(lines.find(({ id }) => id === chosenLine()?.id) ?? only);
}

/** The account's lines. Each answer also brings the chosen line's record up to date. */
export const linesQuery = queryOptions({
  queryKey: routeKey(accountRoutes.lines),
  queryFn: async ({ signal }): Promise<Line[]> => {
    const lines = await api(accountRoutes.lines, {}, { signal });
    settleLine(lines);
    return lines;
  },
  staleTime: HOUR,
  gcTime: Infinity,
  meta: { persist: true },
});
