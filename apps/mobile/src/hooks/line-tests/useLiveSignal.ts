import {
  lineTestRoutes,
  SECOND,
  signalTopic,
  type LineReading,
  type LiveSignal,
} from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { api } from '@/services/backend/api';
import { onLocalReading } from '@/services/line/readings';
import { routeKey } from '@/services/backend/query';
import { readsLocally, useModeStore } from '@/stores/mode.store';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useTopic } from '../useTopic';
import { useVisible } from '../useVisible';

const LOCAL_EVERY_MS = 1.5 * SECOND;
const POLL_EVERY_MS = 10 * SECOND;
/** With no reading for this long, the last one no longer says how things are. */
const SILENT_AFTER_MS = 25 * SECOND;

export type SignalFeed = 'local' | 'socket' | 'polling' | 'none';

/** Calls `onReading` with each new reading of the line, or with null when the modem is silent. */
export function useLiveSignal(onReading: (line: LineReading | null) => void): SignalFeed {
  const { id, managed } = useLine();
  const visible = useVisible();
  const local = useModeStore(readsLocally);
  const backendDown = useModeStore(({ backend }) => backend === 'down');
  const remote = !local && managed;
  const [heard, setHeard] = useState(0);
  const lastAt = useRef<string | null>(null);

  function receive({ at, line }: LiveSignal): void {
    if (at === lastAt.current) return;
    lastAt.current = at;
    setHeard((count) => count + 1);
    onReading(line);
  }

  useSnapshot(local ? { line: LOCAL_EVERY_MS } : undefined);
  const receiveLocal = useEffectEvent(receive);
  useEffect(
    () =>
      onLocalReading((lineId, { line, parts }) => {
        const at = parts.line?.observedAt;
        if (lineId === id && at) receiveLocal({ at, line });
      }),
    [id],
  );

  const connected = useTopic(signalTopic, receive, remote);
  useQuery({
    queryKey: routeKey(lineTestRoutes.signal, id),
    async queryFn() {
      const signal = await api(lineTestRoutes.signal, { params: { id } });
      receive(signal);
      return signal.at;
    },
    enabled: remote && visible && !connected,
    refetchInterval: POLL_EVERY_MS,
    staleTime: 0,
  });

  const fallSilent = useEffectEvent(() => onReading(null));
  useEffect(() => {
    const timer = setTimeout(() => fallSilent(), SILENT_AFTER_MS);
    return () => clearTimeout(timer);
  }, [heard]);

  if (local) return 'local';
  if (remote && connected) return 'socket';
  return remote && !backendDown ? 'polling' : 'none';
}
