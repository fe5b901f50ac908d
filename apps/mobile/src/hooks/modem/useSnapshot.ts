import {
  isLineOffline,
  MINUTE,
  readingTimeMs,
  SECOND,
  type LineFacts,
  type PartName,
  type Snapshot,
} from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { probeAgain } from '@/services/line/lan-link';
import { localReadingQuery } from '@/services/line/local-reading';
import { combine, refreshModem, remoteSnapshotQuery } from '@/services/line/readings';
import { useLaunchStore } from '@/stores/launch.store';
import { readsLocally, useModeStore } from '@/stores/mode.store';
import { useLine } from '../session/useLine';
import { useVisible } from '../useVisible';
import { useLanPolling, type Polling } from './useLanPolling';

const REMOTE_EVERY_MS = 30 * SECOND;
/** In Local mode the backend only adds what the LAN lacks. */
const REMOTE_BESIDE_LOCAL_EVERY_MS = MINUTE;
/** The first answer comes from the backend's store while it wakes the modem. */
const AFTER_WAKE_MS = 2 * SECOND;
/** Someone who is looking at a line that is down is waiting for it to come back. */
const LINE_WHILE_DOWN_MS = 5 * SECOND;

export interface SnapshotState {
  snapshot: Snapshot | null;
  facts: LineFacts | null;
  /** Nothing is known yet, and something may still come. */
  loading: boolean;
  /** Why the backend's last answer failed, unless the LAN makes up for it. */
  error: Error | null;
  refresh(): Promise<void>;
}

/**
 * What is known of the modem, by either route. A screen passes what it wants kept fresh while it
 * is visible; a card on that screen passes nothing.
 */
export function useSnapshot(polling?: Polling): SnapshotState {
  const line = useLine();
  const { id } = line;
  const connecting = useLaunchStore((state) => state.connecting);
  const active = useVisible() && connecting && polling !== undefined;
  const mode = useModeStore();
  const local = readsLocally(mode);

  const remote = useQuery({
    ...remoteSnapshotQuery(id),
    enabled: active,
    refetchInterval: ({ state }) => {
      if (local) return REMOTE_BESIDE_LOCAL_EVERY_MS;
      const ageMs = state.dataUpdatedAt - ((state.data && readingTimeMs(state.data)) ?? 0);
      const waking = ageMs > 2 * REMOTE_EVERY_MS && state.data?.facts.contact === 'answering';
      return waking && !state.error && state.dataUpdateCount % 2 ? AFTER_WAKE_MS : REMOTE_EVERY_MS;
    },
  });
  const { data: localReading } = useQuery(localReadingQuery(id));
  const awaited = polling?.line && localReading?.line && isLineOffline(localReading.line);
  useLanPolling(id, { ...polling, ...(awaited && { line: LINE_WHILE_DOWN_MS }) }, active);

  const snapshot = combine(line, localReading, remote.data, mode);
  const error = local ? null : remote.error;
  return {
    snapshot,
    facts: remote.data?.facts ?? null,
    loading: !snapshot && (!error || mode.lan.status === 'probing'),
    error,
    refresh: async () => {
      if (!local) void probeAgain();
      await refreshModem(polling && (Object.keys(polling) as PartName[]));
    },
  };
}
