import { clamp, MINUTE, SECOND, type PartName } from '@modem/core';
import { useEffect } from 'react';
import { lastAskedMs, readLocally } from '@/services/line/readings';
import { settleLaunch, useSettled } from '@/stores/launch.store';
import { readsLocally, useModeStore } from '@/stores/mode.store';

/** Milliseconds between LAN reads of each part. `Infinity`: once, unless it was read lately. */
export type Polling = Partial<Record<PartName, number>>;

const LATELY_MS = 2 * MINUTE;
const SHORTEST_NAP_MS = 100;
const LONGEST_NAP_MS = 5 * SECOND;

/** A read for each part, but one for the line and its traffic, which share a request. */
function inReads(parts: PartName[]): PartName[][] {
  const pair: PartName[] = ['traffic', 'line'];
  if (!pair.every((part) => parts.includes(part))) return parts.map((part) => [part]);
  return [pair, ...inReads(parts.filter((part) => !pair.includes(part)))];
}

/** Reads each part as it falls due, in the order given, while `active` and the LAN is there. */
export function useLanPolling(lineId: string, polling: Polling, active: boolean): void {
  const local = useModeStore(readsLocally);
  const settled = useSettled();
  // Screens write their intervals inline, so the effect follows the values and not the object.
  const plan = Object.entries(polling).join(' ');

  useEffect(() => {
    if (!active || !local || !plan) return;
    const sinceMs = Date.now();
    const intervals = plan.split(' ').map((entry) => entry.split(',') as [PartName, string]);
    const dueMs = ([part, everyMs]: [PartName, string]) => {
      const askedMs = lastAskedMs(lineId, part);
      return askedMs < sinceMs - LATELY_MS ? 0 : askedMs + Number(everyMs);
    };
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;

    async function poll(): Promise<void> {
      const due = intervals.filter((entry) => dueMs(entry) <= Date.now()).map(([part]) => part);
      for (const parts of inReads(due).slice(0, settled ? undefined : 1)) {
        if (!stopped) await readLocally(lineId, parts);
      }
      if (stopped) return;
      const untilNextMs = Math.min(...intervals.map(dueMs)) - Date.now();
      // At launch, the first figures are drawn before anything else is asked for.
      timer = settled
        ? setTimeout(poll, clamp(untilNextMs, SHORTEST_NAP_MS, LONGEST_NAP_MS))
        : setTimeout(settleLaunch, SHORTEST_NAP_MS);
    }
    void poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [lineId, plan, active, local, settled]);
}
