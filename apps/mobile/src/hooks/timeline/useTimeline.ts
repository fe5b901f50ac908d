import { MINUTE, timelineRoutes, toInstant, type Episode, type Pattern } from '@modem/core';
import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useLineQuery } from '../useLineQuery';

/** Today's episodes and those of so many days before it, newest first. */
export function useTimeline(days: number): UseQueryResult<Episode[]> {
  const from = toInstant(dayjs().startOf('day').subtract(days, 'day').valueOf());
  return useLineQuery(timelineRoutes.timeline, { query: { from }, persist: true, pollMs: MINUTE });
}

export const usePatterns = (): UseQueryResult<Pattern[]> =>
  useLineQuery(timelineRoutes.patterns, { persist: true });
