// Calls the backend as the signed-in customer, and keeps the session alive.
import { accountRoutes, ApiError, healthRoute } from '@modem/core';
import type { Route, RouteInput, RouteResponse, Session } from '@modem/core';
import { refusedAs } from './failures';
import { createCaller, type Caller, type CallOptions, type Send } from './http';

export type { BackendState } from './http';

export type Tokens = Pick<Session, 'token' | 'refreshToken'>;

/** Where the session is kept. */
export interface SessionKeeper {
  tokens(): Tokens | null;
  renew(session: Session): void;
  expire(): void;
}

export interface BackendClient extends Caller {
  /** Fails with an `ApiError` or a `NetworkError`. */
  api<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: CallOptions,
  ): Promise<RouteResponse<R>>;
  /** Replaces a token that was refused. Callers that arrive together share one exchange. */
  renewToken(refused: string | undefined): Promise<void>;
  /** Asks whether the backend is there. The answer shows in `state`. */
  ping(): Promise<void>;
}

const expired = (): ApiError => new ApiError('unauthenticated', 'The session has ended.');

export function createBackendClient(send: Send, session: SessionKeeper): BackendClient {
  const caller = createCaller(send);
  const { call } = caller;
  let renewal: Promise<void> | undefined;

  async function exchange(refreshToken: string): Promise<void> {
    // The customer may sign out, or in as someone else, while the call is under way.
    const stillCurrent = (): boolean => session.tokens()?.refreshToken === refreshToken;
    try {
      const renewed = await call(accountRoutes.refresh, { body: { refreshToken } });
      if (stillCurrent()) session.renew(renewed);
    } catch (error) {
      // Only a refusal ends the session. No answer, or a server fault, can pass.
      if (!refusedAs(error, 'unauthenticated', 'wrong-credentials', 'forbidden')) throw error;
      if (stillCurrent()) session.expire();
      throw expired();
    }
  }

  async function renewToken(refused: string | undefined): Promise<void> {
    const tokens = session.tokens();
    if (!tokens) throw expired();
    if (tokens.token !== refused) return;
    renewal ??= exchange(tokens.refreshToken).finally(() => (renewal = undefined));
    await renewal;
  }

  return {
    ...caller,
    renewToken,
    async ping() {
      await call(healthRoute, {}).catch(() => undefined);
    },
    async api(route, input, options = {}) {
      if (route.access === 'public' || route.access === 'demo') return call(route, input, options);
      const token = session.tokens()?.token;
      if (!token) throw expired();
      try {
        return await call(route, input, { ...options, token });
      } catch (error) {
        if (!refusedAs(error, 'unauthenticated')) throw error;
      }
      await renewToken(token);
      return call(route, input, { ...options, token: session.tokens()?.token });
    },
  };
}
