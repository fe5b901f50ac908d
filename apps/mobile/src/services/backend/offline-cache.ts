// Not encrypted: a query opts in with `meta: { persist: true }`, and never one that holds a secret.
import { SECOND } from '@modem/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hashKey, hydrate, type Query } from '@tanstack/react-query';
import { appVersion } from '@/config';
import { useSessionStore } from '@/stores/session.store';
import type { Stop } from '../observable';
import { inBackground, reportUnexpected } from './errors';
import { queryClient } from './query';
import { ACCOUNT_PREFIX } from '../platform/storage';

const PREFIX = `${ACCOUNT_PREFIX}cache.`;
/** Another version's answers may have other shapes, and the backend has them all anyway. */
const CURRENT = `${PREFIX}${appVersion}.`;
const WRITE_AFTER_MS = SECOND / 2;

const changed = new Set<Query>();

/** Each query has an entry of its own, so that a live rate does not rewrite the device list. */
async function writeChanged(): Promise<void> {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => changed.has(query),
  });
  changed.clear();
  if (!useSessionStore.getState().account || queries.length === 0) return;
  // The app may close between a change and its write, so what is restored is never fresh.
  const good = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  await AsyncStorage.multiSet(
    queries.map(({ queryHash, queryKey, meta, state }) => [
      CURRENT + queryHash,
      JSON.stringify({ queryHash, queryKey, meta, state: { ...state, ...good } }),
    ]),
  );
}

async function load(): Promise<void> {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
  const outdated = names.filter((name) => !name.startsWith(CURRENT));
  if (outdated.length > 0) await AsyncStorage.multiRemove(outdated);
  const entries = await AsyncStorage.multiGet(names.filter((name) => name.startsWith(CURRENT)));
  const queries = entries.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
  hydrate(queryClient, { queries }, { defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Loads the answers kept for use offline, and keeps each later one. */
export async function restoreOfflineCache(): Promise<void> {
  await load().catch((error: unknown) => reportUnexpected(error, 'load the offline cache'));
  queryClient.getQueryCache().subscribe((event) => {
    const answered = event.type === 'updated' && event.action.type === 'success';
    if (!answered || !event.query.meta?.persist) return;
    // A first answer is stored at once, so that an app closed straight away has something to show.
    const first = event.query.state.dataUpdateCount === 1;
    if (first || changed.size === 0) {
      const delayMs = first ? 0 : WRITE_AFTER_MS;
      setTimeout(() => inBackground(writeChanged(), 'write the offline cache'), delayMs);
    }
    changed.add(event.query);
  });
}

/** A value in the offline cache, for a service that does its own fetching. */
export interface CacheEntry {
  get(): unknown;
  set(value: unknown): void;
  /** Something else in the app has learnt that the value is out of date. */
  onStale(listener: () => void): Stop;
}

export function cacheEntry(queryKey: unknown[]): CacheEntry {
  queryClient.setQueryDefaults(queryKey, { meta: { persist: true }, gcTime: Infinity });
  const hash = hashKey(queryKey);
  return {
    get: () => queryClient.getQueryData(queryKey),
    set: (value) => void queryClient.setQueryData(queryKey, value),
    onStale: (listener) =>
      queryClient.getQueryCache().subscribe((event) => {
        const stale = event.type === 'updated' && event.action.type === 'invalidate';
        if (stale && event.query.queryHash === hash) listener();
      }),
  };
}
