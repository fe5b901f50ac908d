import { Readable } from 'node:stream';
import {
  ApiError,
  apiErrorSchema,
  routeUrl,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@modem/core';

export type ApiClient = <R extends Route>(
  route: R,
  input: RouteInput<R>,
) => Promise<RouteResponse<R>>;

export function requestApi(
  baseUrl: string,
  token: string | null,
  route: Route,
  { params, query, body }: { params?: object; query?: unknown; body?: unknown } = {},
): Promise<Response> {
  const search = query ? `?${new URLSearchParams(query as Record<string, string>)}` : '';
  const isBytes = body instanceof Uint8Array || body instanceof Readable;
  return fetch(baseUrl + routeUrl(route, params as Record<string, string>) + search, {
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && {
        'content-type': isBytes ? 'application/octet-stream' : 'application/json',
      }),
    },
    body: isBytes ? body : JSON.stringify(body),
    duplex: 'half',
    // To be able to follow one, fetch would keep a copy of the whole body.
    redirect: 'error',
  });
}

/** Gives the response's body, or throws the server's refusal. */
export async function readAnswer<R extends Route>(
  route: R,
  response: Response,
): Promise<RouteResponse<R>> {
  if (response.ok) return (route.response && (await response.json())) as RouteResponse<R>;
  const { code, message, ...details } = apiErrorSchema.parse(await response.json());
  throw new ApiError(code, message, details);
}

export const createApiClient =
  (baseUrl: string, token: string | null): ApiClient =>
  async (route, input) =>
    readAnswer(route, await requestApi(baseUrl, token, route, input));
