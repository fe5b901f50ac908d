import { CLOSER_LOOK_MS, needsCloserLook } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { readRemotely } from '@/services/line/readings';
import { useSettled } from '@/stores/launch.store';
import { useConnection } from '../modem/useConnection';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useVisible } from '../useVisible';

/**
 * Has the backend read the modem in quick succession while its mean traffic may be behind the
 * present. True while it is doing so.
 */
export function useCloserLook(active: boolean = true): boolean {
  const { id } = useLine();
  const { mode, backendUp } = useConnection();
  const { snapshot, facts } = useSnapshot();
  const settled = useSettled();
  const visible = useVisible();
  const watching = active && visible && settled && backendUp && mode !== 'connecting';

  const { isEnabled } = useQuery({
    queryKey: ['closer-look', id],
    queryFn: () => readRemotely(id, 'now').then(() => null),
    enabled: () =>
      watching && !!snapshot && !!facts && needsCloserLook(snapshot, facts, Date.now()),
    staleTime: CLOSER_LOOK_MS,
    refetchInterval: CLOSER_LOOK_MS,
  });
  return isEnabled;
}
