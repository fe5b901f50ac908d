import { accountRoutes, DAY, SECOND, type Line, type Route } from '@modem/core';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { refusedAs } from './failures';
import { reportUnexpected } from './errors';

/** How long data counts as fresh. */
export const FRESH = { briefly: 15 * SECOND, forADay: DAY };

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => reportUnexpected(error, `query ${String(query.queryKey[0])}`),
  }),
  mutationCache: new MutationCache({ onError: (error) => reportUnexpected(error, 'mutation') }),
  defaultOptions: {
    queries: {
      // The phone's idea of being online says nothing of the modem or of our backend.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH.briefly,
      retry: (failures, error) => failures < 1 && refusedAs(error, 'internal', 'unavailable'),
    },
    mutations: { networkMode: 'always' },
  },
});

/** The prefix of every cached answer of a route, for one line if it concerns one. */
export const routeKey = (route: Route, lineId?: string): unknown[] =>
  lineId && route.path.startsWith('/lines/:id') ? [route.path, lineId] : [route.path];

/** The account's lines, as last heard from the backend. */
export const knownLines = (): Line[] =>
  queryClient.getQueryData(routeKey(accountRoutes.lines)) ?? [];

/** Marks a route's answers as out of date, and reloads those that are on screen. */
export const reloadRoute = (route: Route, lineId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: routeKey(route, lineId) });

/** The same for all that is known of a line. */
export const reloadLine = (lineId: string): Promise<void> =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] === lineId });

/** The same for the answers that a change to a path can alter. */
export const reloadPath = (path: string): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({ meta }) => typeof meta?.url === 'string' && path.startsWith(meta.url),
  });
