// Keeps the chosen line open for as long as someone is signed in.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { useSessionStore } from '@/stores/session.store';
import { backend } from '../backend/api';
import { startPushes } from '../backend/push';
import { queryClient } from '../backend/query';
import { connectSocket } from '../backend/socket';
import { keepLines } from '../line/keep-lines';
import type { OpenLine } from '../line/open-line';
import { boot } from './boot';
import { phoneDeps } from './line-deps';
import { linesQuery } from './lines';

const foreground = createStore<boolean>(() => true);
const lines = keepLines(phoneDeps, foreground);
let connection: AbortController | undefined;

/** The one place that holds the open line. */
export const openLineStore = lines.store;

function connectAfter({ firstLook }: OpenLine, { signal }: AbortController): void {
  void firstLook.then(() => {
    if (signal.aborted) return;
    void queryClient.prefetchQuery(linesQuery);
    for (const stop of [startPushes(), connectSocket()]) signal.addEventListener('abort', stop);
  });
}

function followChosenLine(): void {
  const { tokens, line } = useSessionStore.getState();
  if (tokens) lines.choose(line);
  else lines.closeAll();
}

function followTheApp(): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'inactive') return;
    // iOS is only `inactive` under a permission prompt, after which a probe may go differently.
    if (state === 'active' && foreground.getState()) void lines.store.getState()?.line.lan.probe();
    foreground.setState(state === 'active');
    focusManager.setFocused(state === 'active');
  });
  backend.state.subscribe((state) => onlineManager.setOnline(state !== 'down'));
}

let launched: Promise<void> | undefined;

/** Starts the app for someone who is looking at it, once. It does not wait for a screen. */
export function launch(): Promise<void> {
  if (!launched) {
    followTheApp();
    lines.store.subscribe((open) => {
      connection?.abort();
      if (open) connectAfter(open.line, (connection = new AbortController()));
    });
    useSessionStore.subscribe(followChosenLine);
    launched = boot().then(followChosenLine);
  }
  return launched;
}
