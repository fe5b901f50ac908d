import { lineTestRoutes, routeUrl, type TestKind, type TestResult } from '@modem/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { outbox } from '@/services/backend/api';
import { routeKey } from '@/services/backend/query';
import { useLine } from '../session/useLine';
import { useLineQuery } from '../useLineQuery';

export interface TestHistory {
  /** Newest first, with those that the backend has yet to get. Null until any is known. */
  results: TestResult[] | null;
  unsent: Set<string>;
  query: UseQueryResult<TestResult[]>;
}

export function useTestHistory({
  kind,
  limit,
}: { kind?: TestKind; limit?: number } = {}): TestHistory {
  const { id } = useLine();
  const query = useLineQuery(lineTestRoutes.history, { query: { kind, limit }, persist: true });
  const url = routeUrl(lineTestRoutes.save, { id });
  const { data: waiting = [] } = useQuery({
    queryKey: [...routeKey(lineTestRoutes.history, id), 'unsent'],
    queryFn: () => outbox.waitingBodies(url) as Promise<TestResult[]>,
    meta: { url },
  });

  // A result leaves the outbox a moment before the backend's list has it.
  const [seen, setSeen] = useState<TestResult[]>([]);
  const isNew = (result: TestResult): boolean => !seen.some((other) => other.id === result.id);
  if (waiting.some(isNew)) setSeen([...seen, ...waiting.filter(isNew)]);

  const stored = query.data ?? [];
  const extra = seen.filter(
    (result) => (!kind || result.kind === kind) && !stored.some((other) => other.id === result.id),
  );
  const results = [...extra, ...stored].sort((a, b) => b.startedAt.localeCompare(a.startedAt));
  return {
    results: query.data || extra.length ? results : null,
    unsent: new Set(waiting.map((result) => result.id)),
    query,
  };
}
