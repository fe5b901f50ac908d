import {
  ECHO_EVENT,
  PUSH_EVENT,
  readKnown,
  SECOND,
  type Topic,
  type TopicMessage,
  type TopicWatch,
} from '@modem/core';
import type { Socket } from 'socket.io-client';
import { create } from 'zustand';
import { accessToken, apiUrl, renewToken } from './api';
import { inBackground } from './errors';

const RECONNECT_MS = 10 * SECOND;

export const useSocketStore = create(() => ({ connected: false }));

interface Watcher extends TopicWatch {
  deliver(data: unknown): void;
}

const watchers = new Set<Watcher>();
const pushListeners = new Set<(message: unknown) => void>();
let socket: Socket | undefined;

const sameTopic = (a: TopicWatch, b: TopicWatch) => a.lineId === b.lineId && a.topic === b.topic;
const announce = ({ lineId, topic }: TopicWatch) =>
  socket?.emit('watch', { lineId, topic }, () => undefined);

/** Keeps a socket to the backend open. Returns the function that closes it. */
export function connectSocket(): () => void {
  let closed = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function open(): Promise<void> {
    const { io } = await import('socket.io-client');
    if (closed) return;
    let token: string | undefined;
    const opened = io(apiUrl('/'), {
      transports: ['websocket'],
      reconnectionDelayMax: 3 * RECONNECT_MS,
      auth: (send) => send({ token: (token = accessToken()) }),
    });
    // The library reconnects by itself unless the server turned it away.
    const comeBack = (delayMs: number) => {
      clearTimeout(retry);
      if (!opened.active && !closed) retry = setTimeout(() => opened.connect(), delayMs);
    };
    opened.on('connect', () => {
      useSocketStore.setState({ connected: true });
      watchers.forEach(announce);
    });
    opened.on('disconnect', () => {
      useSocketStore.setState({ connected: false });
      comeBack(SECOND);
    });
    opened.on('connect_error', ({ message }) => {
      if (message === 'unauthenticated') inBackground(renewToken(token), 'renew for the socket');
      comeBack(RECONNECT_MS);
    });
    opened.on('topic', (message: TopicMessage) => {
      for (const watcher of watchers)
        if (sameTopic(watcher, message)) watcher.deliver(message.data);
    });
    opened.on(PUSH_EVENT, (message: unknown) => pushListeners.forEach((hear) => hear(message)));
    socket = opened;
  }

  inBackground(open(), 'open the socket');
  return () => {
    closed = true;
    clearTimeout(retry);
    socket?.disconnect();
    socket = undefined;
  };
}

export function watchTopic<Payload>(
  lineId: string,
  { name, payload }: Topic<Payload>,
  onData: (data: Payload) => void,
): () => void {
  const deliver = (data: unknown) => {
    const known = readKnown(payload, data);
    if (known.success) onData(known.data);
  };
  const watcher = { lineId, topic: name, deliver };
  watchers.add(watcher);
  if (socket?.connected) announce(watcher);
  return () => {
    watchers.delete(watcher);
    const wanted = [...watchers].some((other) => sameTopic(other, watcher));
    if (!wanted && socket?.connected) socket.emit('unwatch', { lineId, topic: name });
  };
}

export const echo = (timeoutMs: number): Promise<boolean> =>
  new Promise((resolve) => {
    if (!socket?.connected) return resolve(false);
    socket.timeout(timeoutMs).emit(ECHO_EVENT, (error: Error | null) => resolve(!error));
  });

export function onSocketPush(listener: (message: unknown) => void): () => void {
  pushListeners.add(listener);
  return () => pushListeners.delete(listener);
}
