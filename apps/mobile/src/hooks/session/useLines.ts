import { accountRoutes, HOUR, type Line } from '@modem/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/backend/api';
import { routeKey } from '@/services/backend/query';
import { settleLine } from '@/services/account/session';

/** The account's lines. Each answer also brings the chosen line's record up to date. */
export function useLines({ staleTime = HOUR, enabled = true }): UseQueryResult<Line[]> {
  return useQuery({
    queryKey: routeKey(accountRoutes.lines),
    queryFn: async ({ signal }) => {
      const lines = await api(accountRoutes.lines, {}, { signal });
      settleLine(lines);
      return lines;
    },
    staleTime,
    enabled,
    meta: { persist: true },
  });
}
