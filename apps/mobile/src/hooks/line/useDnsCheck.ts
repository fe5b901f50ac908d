import { historyRoutes, lineRoutes, MINUTE } from '@modem/core';
import { useEffect } from 'react';
import { reloadRoute } from '@/services/query.service';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useLineQuery } from '../useLineQuery';

const CHECK_EVERY_MS = 2 * MINUTE;

/** Has the modem try DNS while the screen is open, and reloads the verdict if that changes it. */
export function useDnsCheck(): void {
  const { id, managed } = useLine();
  const { snapshot, facts } = useSnapshot();
  const { data, dataUpdatedAt } = useLineQuery(historyRoutes.checkDns, {
    enabled: managed && facts?.contact === 'answering',
    pollMs: CHECK_EVERY_MS,
  });
  const blamed = snapshot?.verdict.findings.some(({ code }) => code === 'dns-failing') ?? false;
  const outdated = data?.works === blamed;

  useEffect(() => {
    if (outdated) void reloadRoute(lineRoutes.snapshot, id);
  }, [id, outdated, dataUpdatedAt]);
}
