// The app's one connection to the backend.
import axios, { isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { expireSession, setSession, useSessionStore } from '@/stores/session.store';
import { apiUrl } from '../platform/api-address';
import { reportError } from '../platform/crash';
import { overInternet } from '../platform/network';
import { accountStorage } from '../platform/storage';
import { createBackendClient } from './client';
import { NetworkError } from './failures';
import type { Send } from './http';
import { createOutbox } from './outbox';
import { reloadPath } from './query';

export { apiUrl };

/** Stops axios from declaring a form where there is no body. */
const NO_BODY = { 'Content-Type': false };

/** Axios's own errors hold the token, so none leaves this function. */
const send: Send = ({ method, path, query, body, token, signal, timeoutMs }) =>
  overInternet(() =>
    axios.request<unknown>({
      method,
      url: apiUrl(path),
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}`, ...(!body && NO_BODY) },
      validateStatus: null,
      timeout: timeoutMs,
      signal,
    }),
  ).catch((error: unknown) => {
    throw new NetworkError((isAxiosError(error) && error.code) || 'failed');
  });

export const backend = createBackendClient(send, {
  tokens: () => useSessionStore.getState().tokens,
  renew: setSession,
  expire: expireSession,
});

export const { api, renewToken } = backend;

export const accessToken = (): string | undefined => useSessionStore.getState().tokens?.token;

export const outbox = createOutbox({
  api,
  storage: accountStorage,
  uuid: randomUUID,
  onDelivered: (path) => void reloadPath(path),
  reportError,
});
