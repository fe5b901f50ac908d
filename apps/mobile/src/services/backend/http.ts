import {
  ApiError,
  healthRoute,
  heardErrorSchema,
  readAnswer,
  routeUrl,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@modem/core';
import axios, { isAxiosError } from 'axios';
import { useModeStore } from '@/stores/mode.store';
import { apiUrl } from '../platform/api-address';
import { overInternet } from '../platform/network';

const TIMEOUT_MS = 15_000;
/** Stops axios from declaring a form where there is no body. */
const NO_BODY = { 'Content-Type': false };

/** The backend gave no answer of its own: no network, a timeout, or a captive portal's page. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

let asked = 0;
let lastHeard = 0;

/** Gives the function that records what a call finds, unless a later call has already told. */
export function backendWitness(): (backend: 'up' | 'down') => void {
  const turn = ++asked;
  return (backend) => {
    if (turn < lastHeard) return;
    lastHeard = turn;
    if (useModeStore.getState().backend !== backend) useModeStore.setState({ backend });
  };
}

/** One call to the backend. Axios's own errors hold the token, so none leaves this function. */
export async function callBackend<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { token, signal, timeoutMs = TIMEOUT_MS }: CallOptions & { token?: string } = {},
): Promise<RouteResponse<R>> {
  const noteBackend = backendWitness();
  const noAnswer = (cause: string): NetworkError => {
    noteBackend('down');
    return new NetworkError(cause);
  };
  const { status, data } = await overInternet(() =>
    axios.request<unknown>({
      method: route.method,
      url: apiUrl(routeUrl(route, input.params)),
      params: input.query,
      data: input.body,
      headers: { Authorization: token && `Bearer ${token}`, ...(!input.body && NO_BODY) },
      validateStatus: null,
      timeout: timeoutMs,
      signal,
    }),
  ).catch((error: unknown) => {
    if (signal?.aborted) throw new NetworkError('cancelled');
    throw noAnswer(isAxiosError(error) ? (error.code ?? 'failed') : 'failed');
  });

  if (status >= 300) {
    const refusal = heardErrorSchema.safeParse(data);
    if (!refusal.success) throw noAnswer(`HTTP ${status} from something else than the backend`);
    const { code, message, ...details } = refusal.data;
    noteBackend('up');
    throw new ApiError(code, message, details);
  }
  if (route.response ? typeof data === 'string' : status !== 204) {
    throw noAnswer('a page came in place of the answer');
  }
  if (route.access !== 'demo') noteBackend('up');
  return (route.response && readAnswer(route.response, data)) as RouteResponse<R>;
}

/** Asks whether the backend is there. The answer shows in the mode. */
export async function pingBackend(): Promise<void> {
  await callBackend(healthRoute, {}).catch(() => undefined);
}
