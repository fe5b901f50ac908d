import { macsNotBack, type Operation } from '@modem/core';
import { useState } from 'react';
import { useSnapshot } from '../modem/useSnapshot';

/** The addresses that an ended change dropped and that are still away. Null until that is known. */
export function useDevicesBack({ finishedAt, result }: Operation): string[] | null {
  const [shownAt] = useState(Date.now);
  const { devices, parts } = useSnapshot().snapshot ?? {};

  // A list from before the change would show everything as back. This phone dates its own reads.
  const endedAt = Date.parse(finishedAt ?? '');
  const since = parts?.devices?.source === 'local' ? Math.min(endedAt, shownAt) : endedAt;
  const fresh = devices && Date.parse(parts?.devices?.observedAt ?? '') >= since;
  const missing = fresh ? macsNotBack(result.dropped, devices) : null;

  useSnapshot(missing?.length === 0 ? undefined : { devices: 'awaited' });
  return missing;
}
