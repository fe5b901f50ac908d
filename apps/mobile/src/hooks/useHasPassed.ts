import { SECOND } from '@modem/core';
import { useSyncExternalStore } from 'react';

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, 10 * SECOND);
  return () => clearInterval(timer);
}

export const useHasPassed = (instant: string | null): boolean =>
  useSyncExternalStore(onTick, () => instant !== null && Date.parse(instant) <= Date.now());
