import { OPERATION_POLL_MS, type OperationStatus } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { operationStatusQuery } from '@/services/line/server-operations';
import { useLine } from '../session/useLine';
import { useVisible } from '../useVisible';

/** The line's timers and firmware offer, once known. It polls only while a timer is at its end. */
export function useOperationStatus(): Omit<OperationStatus, 'operations'> | undefined {
  const { id } = useLine();
  const { data } = useQuery({
    ...operationStatusQuery(id),
    enabled: useVisible(),
    refetchInterval: ({ state }) => {
      const ends = state.data?.timers.map(({ endsAt }) => Date.parse(endsAt)) ?? [];
      const untilFirst = Math.min(...ends) - state.dataUpdatedAt;
      return ends.length > 0 && Math.max(OPERATION_POLL_MS, untilFirst);
    },
  });
  return data;
}
