// Keeps the chosen line open for as long as someone is signed in.
import type { Line } from '@modem/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { useSessionStore } from '@/stores/session.store';
import type { Readable } from '../observable';
import { backend } from '../backend/api';
import { startPushes } from '../backend/push';
import { queryClient } from '../backend/query';
import { connectSocket } from '../backend/socket';
import { openLine, type OpenLine } from '../line/open-line';
import { boot } from './boot';
import { phoneDeps } from './line-deps';
import { linesQuery } from './lines';

const current = createStore<{ line: OpenLine; life: AbortController } | null>(() => null);
const foreground = createStore<boolean>(() => true);

/** The one place that holds the open line. */
export const openLineStore: Readable<{ line: OpenLine } | null> = current;

function open(record: Line): void {
  const life = new AbortController();
  const line = openLine(phoneDeps(record, foreground), life.signal);
  current.setState({ line, life });
  void line.firstLook.then(() => {
    if (life.signal.aborted) return;
    void queryClient.prefetchQuery(linesQuery);
    for (const stop of [startPushes(), connectSocket()])
      life.signal.addEventListener('abort', stop);
  });
}

function followChosenLine(): void {
  const { tokens, line } = useSessionStore.getState();
  const wanted = tokens && line;
  if (wanted === (current.getState()?.line.record ?? null)) return;
  current.getState()?.life.abort();
  if (wanted) open(wanted);
  else current.setState(null, true);
}

function followTheApp(): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'inactive') return;
    // iOS is only `inactive` under a permission prompt, after which a probe may go differently.
    if (state === 'active' && foreground.getState()) void current.getState()?.line.lan.probe();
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
    useSessionStore.subscribe(followChosenLine);
    launched = boot().then(followChosenLine);
  }
  return launched;
}
