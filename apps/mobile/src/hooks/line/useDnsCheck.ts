import { lineRoutes, MINUTE } from '@modem/core';
import { useEffect } from 'react';
import { reloadRoute } from '@/services/backend/query';
import { useSettled } from '@/stores/launch.store';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useLineQuery } from '../useLineQuery';

const CLOSELY = { pollMs: 2 * MINUTE };
/** Just often enough for the answer to count in the verdict. */
const SPARINGLY = { pollMs: 15 * MINUTE, staleMs: 10 * MINUTE };

/**
 * Has the modem try DNS while the screen is open, and reloads the verdict if that changes it.
 * `impossible`: no answer will come.
 */
export function useDnsCheck(closely: boolean): 'awaited' | 'answered' | 'impossible' {
  const settled = useSettled();
  const { id, managed } = useLine();
  const { snapshot, facts } = useSnapshot();
  const { data, dataUpdatedAt, isError } = useLineQuery(lineRoutes.checkDns, {
    enabled: settled && managed && facts?.contact === 'answering',
    ...(closely ? CLOSELY : SPARINGLY),
  });
  const blamed = snapshot?.verdict.findings.some(({ code }) => code === 'dns-failing') ?? false;
  const outdated = data?.works === blamed;

  useEffect(() => {
    if (outdated) void reloadRoute(lineRoutes.snapshot, id);
  }, [id, outdated, dataUpdatedAt]);

  if (!managed || isError || data?.works === null || facts?.contact === 'silent')
    return 'impossible';
  return data ? 'answered' : 'awaited';
}
