import { MINUTE, timelineRoutes, type RouteResponse } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/backend/api';
import { routeKey } from '@/services/backend/query';
import { useVisible } from '../useVisible';

export type LineState = RouteResponse<typeof timelineRoutes.lineStates>[number];

/** The last verdict on each of the account's lines. None outlives the screen, or a failed call. */
export function useLineStates(): LineState[] {
  const { data, isSuccess } = useQuery({
    queryKey: routeKey(timelineRoutes.lineStates),
    queryFn: () => api(timelineRoutes.lineStates, {}),
    enabled: useVisible(),
    refetchInterval: MINUTE,
    gcTime: 0,
  });
  return isSuccess ? data : [];
}
