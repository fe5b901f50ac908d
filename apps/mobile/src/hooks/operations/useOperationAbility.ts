import { operationConflict, type OperationRequest, type Source } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { routeForRequest } from '@/services/line/routing';
import { describeWaitAhead } from '@/utils/operation-words';
import { useLine } from '../session/useLine';
import { useRouteFacts } from '../modem/useConnection';
import { useOperations } from './useOperations';

export interface OperationAbility {
  allowed: boolean;
  /** Why not, in the customer's words. Null while that is still being found out. */
  reason: string | null;
  route: Source | null;
  /** To say before the customer agrees: that it will wait for the modem's report, and how long. */
  wait?: string;
}

/** Whether a request could be started now. Only its kind, bands and fields matter. */
export function useOperationAbility(request: OperationRequest): OperationAbility {
  const { t } = useTranslation('operations');
  const { managed } = useLine();
  const facts = useRouteFacts();
  const conflict = operationConflict(request, useOperations());
  const route = routeForRequest(request, facts);
  if (conflict) return { allowed: false, reason: t(`refusal.${conflict}`), route };
  if (route === 'remote' && facts.byReport) {
    return { allowed: true, reason: null, route, wait: describeWaitAhead(request) };
  }
  if (route) return { allowed: true, reason: null, route };

  const { mode, remoteCapabilities } = facts;
  const learning =
    mode.lan.status === 'probing' ||
    mode.backend === 'unknown' ||
    (mode.lan.status === 'local' && mode.lan.capabilities?.length === 0) ||
    (managed && mode.backend === 'up' && !remoteCapabilities?.length);
  let reason: 'offline' | 'needs-home' | 'unsupported' = 'unsupported';
  if (mode.backend === 'down') reason = 'offline';
  else if (mode.lan.status !== 'local' && (!managed || (facts.byReport && facts.lanDriver)))
    reason = 'needs-home';
  return { allowed: false, reason: learning ? null : t(`refusal.${reason}`), route };
}
