import { canRemotely } from '@/services/line/routing';
import { useOperationStatus } from './useOperationStatus';
import { useRouteFacts } from '../modem/useConnection';

export interface Timers {
  /** For `GUEST_TIMER`. A past time means that the backend is still trying. */
  endsAt(target: string): string | null;
  /** Whether something can enforce a duration. Offer one only then. */
  canTime: boolean;
}

export function useTimers(): Timers {
  const timers = useOperationStatus()?.timers ?? [];
  const facts = useRouteFacts();
  return {
    endsAt: (target) => timers.find((timer) => timer.target === target)?.endsAt ?? null,
    canTime: canRemotely('guest', facts),
  };
}
