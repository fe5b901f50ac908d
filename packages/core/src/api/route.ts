import type { z } from 'zod';

/**
 * Who may call a route. `customer` and `residential` routes under `/lines/:id` also require that
 * the line is the caller's. `demo` routes exist only in `modemctl demo`.
 */
export type Access = 'public' | 'customer' | 'residential' | 'operator' | 'demo';

/** One API route. The server's handler, the app's client and OpenAPI all derive from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Default: `customer`. */
  access?: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent: the route answers 204. */
  response?: z.ZodType;
  /** Default: `DEFAULT_LIMITS`. */
  limits?: Partial<RouteLimits>;
}

export interface RouteLimits {
  bodyBytes: number;
  /** Per caller. */
  perMinute: number;
}

export const DEFAULT_LIMITS: RouteLimits = { bodyBytes: 16 * 1024, perMinute: 300 };

export const route = <const R extends Route>(definition: R): R => definition;

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type RouteParams<R extends Route> = Record<ParamNames<R['path']>, string>;
export type RouteQuery<R extends Route> = R['query'] extends z.ZodType
  ? z.output<R['query']>
  : undefined;
export type RouteBody<R extends Route> = R['body'] extends z.ZodType
  ? z.output<R['body']>
  : undefined;
export type RouteResponse<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : void;

/** A query whose every field has a default can be left out. */
type QueryInput<Query> = object extends Query ? { query?: Query } : { query: Query };

/** What a caller supplies: only the pieces that the route has. */
export type RouteInput<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? { params?: undefined }
  : { params: RouteParams<R> }) &
  (R['query'] extends z.ZodType ? QueryInput<z.input<R['query']>> : { query?: undefined }) &
  (R['body'] extends z.ZodType ? { body: z.input<R['body']> } : { body?: undefined });

export function routeUrl({ path }: Route, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
