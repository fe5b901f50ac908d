import type { Line } from '@modem/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { linesQuery } from '@/services/account/lines';
import { FRESH } from '@/services/backend/query';

export const useLines = (): UseQueryResult<Line[]> =>
  useQuery({ ...linesQuery, staleTime: FRESH.briefly });
