import {
  accountRoutes,
  ApiError,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@modem/core';
import { useSessionStore } from '@/stores/session.store';
import { callBackend, type CallOptions } from './http';

export { apiUrl } from '../platform/api-address';
export { NetworkError } from './http';

export const accessToken = (): string | undefined => useSessionStore.getState().tokens?.token;

export const refusedAs = (error: unknown, ...codes: ApiError['code'][]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

const expired = () => new ApiError('unauthenticated', 'The session has ended.');

let renewal: Promise<void> | undefined;

async function exchange(refreshToken: string): Promise<void> {
  // The customer may sign out, or in as someone else, while the call is under way.
  const stillCurrent = () => useSessionStore.getState().tokens?.refreshToken === refreshToken;
  try {
    const { account, ...tokens } = await callBackend(accountRoutes.refresh, {
      body: { refreshToken },
    });
    if (stillCurrent()) useSessionStore.setState({ account, tokens });
  } catch (error) {
    // Only a refusal ends the session. No answer, or a server fault, can pass.
    if (!refusedAs(error, 'unauthenticated', 'wrong-credentials', 'forbidden')) throw error;
    if (stillCurrent()) useSessionStore.setState({ tokens: null });
    throw expired();
  }
}

/** Replaces a token that was refused. Callers that arrive together share one exchange. */
export async function renewToken(refused: string | undefined): Promise<void> {
  const { tokens } = useSessionStore.getState();
  if (!tokens) throw expired();
  if (tokens.token !== refused) return;
  renewal ??= exchange(tokens.refreshToken).finally(() => (renewal = undefined));
  await renewal;
}

/** Calls a route as the signed-in customer. Fails with an `ApiError` or a `NetworkError`. */
export async function api<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CallOptions = {},
): Promise<RouteResponse<R>> {
  if (route.access === 'public' || route.access === 'demo') {
    return callBackend(route, input, options);
  }
  const token = accessToken();
  if (!token) throw expired();
  try {
    return await callBackend(route, input, { ...options, token });
  } catch (error) {
    if (!refusedAs(error, 'unauthenticated')) throw error;
  }
  await renewToken(token);
  return callBackend(route, input, { ...options, token: accessToken() });
}

/** Which of these reasons the backend gave for a refusal, if any. */
export const refusalReason = <Reason extends string>(
  error: unknown,
  reasons: readonly Reason[],
): Reason | undefined =>
  reasons.find((reason) => error instanceof ApiError && error.details.reason === reason);
