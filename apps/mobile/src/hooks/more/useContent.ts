import { contentRoutes, type Guide, HOUR, type ServiceLink, type Shop } from '@modem/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '@/services/backend/api';
import { routeKey } from '@/services/backend/query';
import { useLineQuery } from '../useLineQuery';

const TYPING_PAUSE_MS = 250;

export const useGuides = (): UseQueryResult<Guide[]> =>
  useLineQuery(contentRoutes.guides, { persist: true, staleMs: HOUR });

export const useServiceLinks = (): UseQueryResult<ServiceLink[]> =>
  useLineQuery(contentRoutes.serviceLinks, { persist: true, staleMs: HOUR });

/** Searches once the typing pauses, and shows the last answer meanwhile. */
export function useShops(text: string): UseQueryResult<Shop[]> {
  const [q, setQ] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: [...routeKey(contentRoutes.shops), q],
    queryFn: ({ signal }) => api(contentRoutes.shops, { query: { q } }, { signal }),
    placeholderData: keepPreviousData,
    staleTime: HOUR,
  });
}
