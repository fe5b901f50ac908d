// One call to the backend, and what calls show of whether it is there.
import {
  ApiError,
  heardErrorSchema,
  readAnswer,
  routeUrl,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@modem/core';
import { createStore } from 'zustand';
import type { Readable } from '../observable';
import { NetworkError } from './failures';

const TIMEOUT_MS = 15_000;

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface Request {
  method: Route['method'];
  path: string;
  query: unknown;
  body: unknown;
  token: string | undefined;
  signal: AbortSignal | undefined;
  timeoutMs: number;
}

/** Resolves for any HTTP status, and otherwise fails with a `NetworkError`. */
export type Send = (request: Request) => Promise<{ status: number; data: unknown }>;

export type BackendState = 'unknown' | 'up' | 'down';

export interface Caller {
  state: Readable<BackendState>;
  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: CallOptions & { token?: string },
  ): Promise<RouteResponse<R>>;
  /** The system says that the phone is on no network. */
  noteNoNetwork(): void;
}

export function createCaller(send: Send): Caller {
  const state = createStore<BackendState>(() => 'unknown');
  let asked = 0;
  let lastHeard = 0;

  /** Gives the function that records what a call finds, unless a later call has already told. */
  function witness(): (found: BackendState) => void {
    const turn = ++asked;
    return (found) => {
      if (turn < lastHeard) return;
      lastHeard = turn;
      state.setState(found);
    };
  }

  async function call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    { token, signal, timeoutMs = TIMEOUT_MS }: CallOptions & { token?: string } = {},
  ): Promise<RouteResponse<R>> {
    const noteBackend = witness();
    const noAnswer = (cause: string): NetworkError => {
      noteBackend('down');
      return new NetworkError(cause);
    };
    const { params, query, body } = input;
    const request = { method: route.method, path: routeUrl(route, params), query, body };
    const { status, data } = await send({ ...request, token, signal, timeoutMs }).catch(
      (error: Error) => {
        throw signal?.aborted ? new NetworkError('cancelled') : noAnswer(error.message);
      },
    );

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

  return { state, call, noteNoNetwork: () => witness()('down') };
}
