import { ACTIVITY_PAGE_SIZE, mergeOperations, operationRoutes, type Operation } from '@modem/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/services/backend/api';
import { FRESH, routeKey } from '@/services/backend/query';
import { useLine } from '../session/useLine';
import { useVisible } from '../useVisible';
import { useOperations } from './useOperations';

export interface Activity {
  /** Newest first, with this phone's own that the backend has yet to hear of. */
  operations: Operation[];
  loading: boolean;
  error: Error | null;
  updatedAt: number | null;
  refresh(): Promise<unknown>;
  loadOlder: (() => void) | null;
  loadingOlder: boolean;
}

export function useActivity(): Activity {
  const { id } = useLine();
  const known = useOperations();
  const query = useInfiniteQuery({
    queryKey: routeKey(operationRoutes.list, id),
    queryFn: ({ pageParam }) => api(operationRoutes.list, { params: { id }, query: pageParam }),
    initialPageParam: {} as { before?: string; beforeId?: string },
    getNextPageParam(page) {
      const last = page[ACTIVITY_PAGE_SIZE - 1];
      return last && { before: last.startedAt, beforeId: last.id };
    },
    enabled: useVisible(),
    staleTime: 0,
    gcTime: FRESH.forADay,
    meta: { persist: true },
  });
  return {
    operations: mergeOperations(query.data?.pages.flat() ?? [], known),
    loading: query.isPending,
    error: query.error,
    updatedAt: query.data ? query.dataUpdatedAt : null,
    refresh: query.refetch,
    loadOlder: query.hasNextPage ? () => void query.fetchNextPage() : null,
    loadingOlder: query.isFetchingNextPage,
  };
}
