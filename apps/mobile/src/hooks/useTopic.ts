import type { Topic } from '@modem/core';
import { useEffect, useEffectEvent } from 'react';
import { useSocketStore, watchTopic } from '@/services/backend/socket';
import { useLine } from './session/useLine';
import { useVisible } from './useVisible';

/** Streams a topic while the screen is visible. False means that the socket is down: poll. */
export function useTopic<Payload>(
  topic: Topic<Payload>,
  onData: (data: Payload) => void,
  enabled = true,
): boolean {
  const { id } = useLine();
  const watching = useVisible() && enabled;
  const deliver = useEffectEvent(onData);
  useEffect(
    () => (watching ? watchTopic(id, topic, (data) => deliver(data)) : undefined),
    [id, topic, watching],
  );
  return useSocketStore((state) => state.connected);
}
