import {
  routeUrl,
  type Route,
  type RouteInput,
  type RouteParams,
  type RouteResponse,
} from '@modem/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/backend/api';
import { FRESH, reloadRoute, routeKey } from '@/services/backend/query';
import { useLine } from './session/useLine';
import { useVisible } from './useVisible';

/** A route's input, less the line's id. */
export type LineInput<R extends Route> = Omit<RouteInput<R>, 'params'> & {
  params?: Partial<RouteParams<R>>;
};

const withLine = <R extends Route>(lineId: string, input: LineInput<R>) =>
  ({ ...input, params: { id: lineId, ...input.params } }) as unknown as RouteInput<R>;

export interface LineQueryOptions {
  /** Keep the answer on the phone for use offline. Never for one that holds a secret. */
  persist?: boolean;
  /** Applies only while the screen is visible. */
  pollMs?: number | false;
  staleMs?: number;
  enabled?: boolean;
}

/** Reads a route for the current line, while this screen is visible. */
export function useLineQuery<R extends Route>(
  route: R,
  options: Partial<LineInput<R>> & LineQueryOptions = {},
): UseQueryResult<RouteResponse<R>> {
  const { id } = useLine();
  const visible = useVisible();
  const { persist, pollMs, staleMs = FRESH.briefly, enabled = true, ...asked } = options;
  const input = withLine(id, asked as unknown as LineInput<R>);
  return useQuery({
    queryKey: [...routeKey(route, id), asked],
    queryFn: () => api(route, input),
    enabled: enabled && visible,
    refetchInterval: pollMs,
    staleTime: staleMs,
    meta: { persist, url: routeUrl(route, input.params) },
    ...(persist && { gcTime: FRESH.forADay }),
  });
}

/** Calls a route for the current line, then reloads the routes whose answers it changes. */
export function useLineMutation<R extends Route>(
  route: R,
  { refreshes = [] }: { refreshes?: Route[] } = {},
): UseMutationResult<RouteResponse<R>, Error, LineInput<R>> {
  const { id } = useLine();
  return useMutation({
    mutationFn: (input: LineInput<R>) => api(route, withLine(id, input)),
    onSuccess: () => Promise.all(refreshes.map((read) => reloadRoute(read, id))),
  });
}
