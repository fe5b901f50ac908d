import { macsNotBack, SECOND, type Operation } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { readRemotely } from '@/services/line/readings';
import { readsLocally, useModeStore } from '@/stores/mode.store';
import { useSnapshot } from '../modem/useSnapshot';
import { useVisible } from '../useVisible';

const ON_THE_LAN = { devices: 6 * SECOND };
const WAKE_EVERY_MS = 8 * SECOND;
/** By then, a device that is still away is waiting for the customer, and the usual polling will do. */
const MOST_WAKES = 8;

/** The addresses that an ended change dropped and that are still away. Null until that is known. */
export function useDevicesBack({ id, lineId, finishedAt, result }: Operation): string[] | null {
  const [shownAt] = useState(Date.now);
  const { devices, parts } = useSnapshot().snapshot ?? {};
  const local = useModeStore(readsLocally);
  const visible = useVisible();

  // A list from before the change would show everything as back. This phone dates its own reads.
  const endedAt = Date.parse(finishedAt ?? '');
  const since = parts?.devices?.source === 'local' ? Math.min(endedAt, shownAt) : endedAt;
  const fresh = devices && Date.parse(parts?.devices?.observedAt ?? '') >= since;
  const missing = fresh ? macsNotBack(result.dropped, devices) : null;

  const waiting = missing?.length !== 0;
  useSnapshot(waiting ? ON_THE_LAN : undefined);
  useQuery({
    queryKey: ['devices-back', id],
    queryFn: () => readRemotely(lineId, 'now').then(() => null),
    enabled: ({ state }) =>
      waiting && visible && !local && state.dataUpdateCount + state.errorUpdateCount < MOST_WAKES,
    refetchInterval: WAKE_EVERY_MS,
  });
  return missing;
}
