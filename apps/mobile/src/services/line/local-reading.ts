import { serialsDiffer, updateReading, type Reading } from '@modem/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { queryClient } from '../backend/query';

const KEY = 'local-reading';
const DEFAULTS = { meta: { persist: true }, gcTime: Infinity };
queryClient.setQueryDefaults([KEY], DEFAULTS);

/** Everything that this phone has read on the LAN, each part with its own time. */
export const localReadingQuery = (lineId: string) =>
  queryOptions<Reading>({ queryKey: [KEY, lineId], queryFn: skipToken });

export const storedLocalReading = (lineId: string): Reading | undefined =>
  queryClient.getQueryData(localReadingQuery(lineId).queryKey);

type Listener = (lineId: string, reading: Reading) => void;
const listeners = new Set<Listener>();

/** Calls back with the parts just read. Returns the function that stops. */
export function onLocalReading(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function storeLocalReading(lineId: string, reading: Reading): void {
  const { queryKey } = localReadingQuery(lineId);
  queryClient.setQueryData(queryKey, (previous) => {
    const replaced = serialsDiffer(previous?.modem?.serial, reading.modem?.serial);
    return updateReading(replaced ? null : (previous ?? null), reading);
  });
  listeners.forEach((listener) => listener(lineId, reading));
}
