import { hasFullSupport, type Route } from '@modem/core';
import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { LineRecord } from '../customers/schema';
import { residentialOnly, unauthenticated, type Caller } from '../guard';
import { isSameSecret } from '../secrets';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
    line: LineRecord | null;
  }
}

export const bearerToken = ({ headers }: FastifyRequest): string =>
  headers.authorization?.startsWith('Bearer ') ? headers.authorization.slice(7) : '';

/** The hooks that keep a route to those who may call it, before its body is read. */
export function accessHooks(
  { access = 'customer', path }: Route,
  { guard, settings }: Services,
): Pick<RouteShorthandOptions, 'onRequest' | 'preParsing'> {
  if (access === 'public' || access === 'demo') return {};
  if (access === 'operator') {
    return {
      async onRequest(request) {
        if (!isSameSecret(bearerToken(request), settings.OPERATOR_TOKEN)) throw unauthenticated();
      },
    };
  }

  const concernsLine = path.startsWith('/lines/:id');
  return {
    onRequest(request, _reply, done) {
      request.caller = guard.identify(bearerToken(request));
      done();
    },
    // The rate limit runs between the two hooks, and so shields the database.
    async preParsing(request) {
      const caller = request.caller!;
      const { id } = request.params as { id: string };
      if (concernsLine) request.line = await guard.admitToLine(caller, id);
      else await guard.admit(caller);
      if (access === 'residential' && !hasFullSupport(caller.kind)) throw residentialOnly();
    },
  };
}
