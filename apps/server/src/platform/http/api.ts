import {
  ApiError,
  DEFAULT_LIMITS,
  type Route,
  type RouteBody,
  type RouteParams,
  type RouteQuery,
  type RouteResponse,
} from '@modem/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { LineRecord } from '../customers/schema';
import type { Caller } from '../guard';
import type { Services } from '../services';
import { accessHooks } from './access';
import { addressOf } from './rate-limits';

type Identity<R extends Route> = R extends { access: 'public' | 'operator' | 'demo' }
  ? unknown
  : R['path'] extends `/lines/:id${string}`
    ? { caller: Caller; line: LineRecord }
    : { caller: Caller };

/** A validated call. Under `/lines/:id`, `line` is known to be the caller's. */
export type Call<R extends Route> = Identity<R> & {
  params: RouteParams<R>;
  query: RouteQuery<R>;
  body: RouteBody<R>;
  request: FastifyRequest;
};

/** A response that has already been through its schema, for a route that caches its answers. */
export class SerialisedJson {
  readonly json: Buffer;

  constructor(answer: unknown) {
    this.json = Buffer.isBuffer(answer) ? answer : Buffer.from(JSON.stringify(answer));
  }

  /** The same object with more fields, which change too often to be cached. */
  with(fields: object): SerialisedJson {
    const head = Buffer.from(`${JSON.stringify(fields).slice(0, -1)},`);
    return new SerialisedJson(Buffer.concat([head, this.json.subarray(1)]));
  }
}

type Answer<R extends Route> = RouteResponse<R> extends void ? unknown : RouteResponse<R>;
type Handler<R extends Route> = (
  call: Call<R>,
) => Answer<R> | SerialisedJson | Promise<Answer<R> | SerialisedJson>;

interface HandlerOptions {
  /** For a public route: the session that an unchecked body proves, by which its rate is counted. */
  sessionOf?(body: unknown): string | undefined;
}

export interface Api {
  /** Implements a route of the contract. The handler refuses a call by throwing an `ApiError`. */
  handle<R extends Route>(route: R, handler: Handler<R>, options?: HandlerOptions): void;
  /**
   * For streams and files: the handler sends its own reply, and reads the body from `request.raw`.
   * A declared length over the route's limit is refused; the handler must count any other.
   */
  raw<R extends Route>(route: R, handler: (call: Call<R>, reply: FastifyReply) => unknown): void;
}

/** Registers a feature's routes, sweeps and hooks. */
export type Feature = (api: Api, services: Services) => void;

const toCall = <R extends Route>(request: FastifyRequest): Call<R> => {
  const { params, query, body, caller, line } = request;
  return { params, query, body, caller, line, request } as unknown as Call<R>;
};

export function createApi(app: FastifyInstance, services: Services): Api {
  function describe(
    route: Route,
    { sessionOf }: HandlerOptions = {},
  ): Omit<RouteOptions, 'handler'> {
    const { bodyBytes, perMinute } = { ...DEFAULT_LIMITS, ...route.limits };
    return {
      method: route.method,
      url: route.path,
      bodyLimit: bodyBytes,
      schema: {
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
      },
      config: {
        route,
        rateLimit: {
          max: Math.ceil(perMinute * services.settings.RATE_LIMIT_FACTOR),
          ...(sessionOf && {
            hook: 'preValidation',
            keyGenerator: (request) => sessionOf(request.body) ?? addressOf(request),
          }),
        },
      },
      ...accessHooks(route, services),
    };
  }

  return {
    handle(route, handler, options) {
      app.route({
        ...describe(route, options),
        async handler(request, reply) {
          const answer = await handler(toCall(request));
          reply.header('cache-control', 'no-store');
          if (!route.response) return void reply.code(204).send();
          reply.type('application/json; charset=utf-8');
          // Parsing drops every field that the contract does not name.
          return answer instanceof SerialisedJson
            ? answer.json
            : JSON.stringify(route.response.parse(answer));
        },
      });
    },
    raw(route, handler) {
      app.register(async (scope) => {
        const options = describe(route);
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', ({ headers }, _stream, done) => {
          const fits = Number(headers['content-length'] ?? 0) <= options.bodyLimit!;
          done(fits ? null : new ApiError('too-large', 'the request body is too large'));
        });
        scope.route({ ...options, handler: (request, reply) => handler(toCall(request), reply) });
      });
    },
  };
}
