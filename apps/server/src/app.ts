import cors from '@fastify/cors';
import { ApiError, MINUTE, operatorRoutes, type Route } from '@modem/core';
import Fastify, { type FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { features } from './features';
import { recordActions } from './features/operator/actions';
import { createApi, SerialisedJson, type Api } from './platform/http/api';
import { sendError } from './platform/http/errors';
import { monitor } from './platform/http/monitor';
import { openApiDocument } from './platform/http/openapi';
import { addRateLimits } from './platform/http/rate-limits';
import { serveWebApp, type WebApp } from './platform/http/web-app';
import type { Services } from './platform/services';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
}

/** A certificate and its key, in PEM. */
export type Tls = Record<'cert' | 'key', Buffer>;

export interface AppOptions {
  tls?: Tls;
  /** Browser origins allowed besides those in the settings. */
  origins?: RegExp[];
  web?: WebApp;
  /** Adds hooks and routes ahead of the features'. */
  extend?(app: FastifyInstance, api: Api): void;
}

function validate(schema: z.ZodType, data: unknown): { value: unknown } | { error: Error } {
  const { data: value, error } = schema.safeParse(data);
  if (!error) return { value };
  const { path, message } = error.issues[0]!;
  return { error: new ApiError('invalid', `${path.join('.') || 'request'}: ${message}`) };
}

/** The whole API, not yet listening. */
export async function buildApp(
  services: Services,
  { origins = [], web, tls, extend }: AppOptions = {},
): Promise<FastifyInstance> {
  const { settings, realtime } = services;
  const app: FastifyInstance = Fastify({
    ...(tls && { https: tls }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    requestTimeout: 2 * MINUTE,
    routerOptions: { maxParamLength: 256 },
    // That answer lacks our error body, and a closing instance can still serve what reaches it.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.log = services.log;
  app.decorateRequest('caller', null).decorateRequest('line', null);
  app.setValidatorCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        validate(schema, data),
  );
  app.setErrorHandler(sendError);

  const origin = [...settings.CORS_ORIGINS, ...origins];
  if (origin.length) {
    await app.register(cors, { origin, methods: 'GET,POST,PUT,PATCH,DELETE', maxAge: 3600 });
  }
  await addRateLimits(app);
  recordActions(app, services);

  const routes = new Set<Route>();
  app.addHook('onRoute', ({ config }) => void (config?.route && routes.add(config.route)));
  const api = createApi(app, services);
  monitor(app, api, services);
  extend?.(app, api);
  for (const feature of features) feature(api, services);

  let document: SerialisedJson | undefined;
  api.handle(
    operatorRoutes.openApi,
    () => (document ??= new SerialisedJson(openApiDocument([...routes]))),
  );

  serveWebApp(app, web);

  realtime.attach(app.server, origin);
  app.addHook('preClose', () => realtime.close());
  return app;
}
