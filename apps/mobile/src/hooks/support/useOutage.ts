import { hasFullSupport, MINUTE, supportRoutes, type OutageStatus } from '@modem/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../session/useAccount';
import { useLineQuery } from '../useLineQuery';

export function useOutage(): UseQueryResult<OutageStatus> {
  const enabled = hasFullSupport(useAccount().kind);
  return useLineQuery(supportRoutes.outage, { enabled, persist: true, pollMs: MINUTE });
}
