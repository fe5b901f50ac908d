import { MINUTE, SECOND, type PartName } from '@modem/core';
import { useEffect } from 'react';
import { lastAskedMs, readLocally } from '@/services/modem.service';
import { readsLocally, useModeStore } from '@/stores/mode.store';

/** Milliseconds between LAN reads of each part. `Infinity`: once, unless it was read lately. */
export type Polling = Partial<Record<PartName, number>>;

const LATELY_MS = 2 * MINUTE;
const LONGEST_NAP_MS = 5 * SECOND;

/** Reads each part as it falls due, in the order given, while `active` and the LAN is there. */
export function useLanPolling(lineId: string, polling: Polling, active: boolean): void {
  const local = useModeStore(readsLocally);
  // Screens write their intervals inline, so the effect follows the values and not the object.
  const plan = Object.entries(polling).join(' ');

  useEffect(() => {
    if (!active || !local || !plan) return;
    const sinceMs = Date.now();
    const intervals = plan.split(' ').map((entry) => entry.split(',') as [PartName, string]);
    const dueMs = (part: PartName, everyMs: number) => {
      const askedMs = lastAskedMs(lineId, part);
      return askedMs < sinceMs - LATELY_MS ? 0 : askedMs + everyMs;
    };
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;

    async function poll(): Promise<void> {
      for (const [part, everyMs] of intervals) {
        if (stopped) return;
        if (dueMs(part, Number(everyMs)) <= Date.now()) await readLocally(lineId, [part]);
      }
      if (stopped) return;
      const nextMs = Math.min(...intervals.map(([part, everyMs]) => dueMs(part, Number(everyMs))));
      timer = setTimeout(poll, Math.max(100, Math.min(nextMs - Date.now(), LONGEST_NAP_MS)));
    }
    void poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [lineId, plan, active, local]);
}
