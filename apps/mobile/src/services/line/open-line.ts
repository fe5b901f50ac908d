// Everything that runs while a line is open, and the events that make it look around again.
import { SECOND } from '@modem/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { startWhenSettled } from '@/stores/launch.store';
import { onBackendUp, useModeStore } from '@/stores/mode.store';
import { backendWitness, pingBackend } from '../backend/http';
import { inBackground } from '../backend/errors';
import { connectLan, probeAgain, releaseModem } from './lan-link';
import { startReadingUploads } from './uploads';
import { forgetAsked, readLocally, remoteSnapshotQuery } from './readings';
import { startOperations } from './operations';
import { flushOutbox } from '../backend/outbox';
import { startPushes } from '../backend/push';
import { queryClient } from '../backend/query';
import { connectSocket } from '../backend/socket';

const PING_EVERY_MS = 10 * SECOND;

type Stop = () => void;

function followTheApp(): Stop {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` under a permission prompt, after which a probe may go differently.
    if (state === 'active') void probeAgain();
    if (state === 'background') releaseModem();
    if (state !== 'inactive') focusManager.setFocused(state === 'active');
  });
  return () => subscription.remove();
}

function followTheNetwork(): Stop {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) backendWitness()('down');
    else void pingBackend();
    void probeAgain();
  });
  return () => subscription.remove();
}

function followTheBackend(lineId: string): Stop {
  const pings = setInterval(() => {
    if (useModeStore.getState().backend === 'down' && focusManager.isFocused()) void pingBackend();
  }, PING_EVERY_MS);
  const unsubscribe = useModeStore.subscribe(({ backend, lan }, before) => {
    if (backend === before.backend) return;
    onlineManager.setOnline(backend !== 'down');
    if (before.backend === 'unknown') return;
    // The backend comes and goes with the line, so this is the moment to look at it.
    void readLocally(lineId, ['line']);
    if (backend === 'up' && lan.status !== 'local') void probeAgain();
  });
  return () => {
    clearInterval(pings);
    unsubscribe();
  };
}

function startBackgroundWork(): Stop[] {
  const flush = () => inBackground(flushOutbox(), 'outbox');
  flush();
  return [onBackendUp(flush), startPushes(), connectSocket()];
}

export function openLine(lineId: string): Stop {
  forgetAsked();
  void queryClient.prefetchQuery(remoteSnapshotQuery(lineId));
  const stops = [
    connectLan(lineId),
    followTheApp(),
    followTheNetwork(),
    followTheBackend(lineId),
    startOperations(lineId),
    startReadingUploads(lineId),
    startWhenSettled(startBackgroundWork),
  ];
  return () => stops.forEach((stop) => stop());
}
