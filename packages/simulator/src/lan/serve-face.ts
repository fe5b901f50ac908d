import { setTimeout as delay } from 'node:timers/promises';
import cors from '@fastify/cors';
import fastify from 'fastify';
import { deliver, toFaceRequest, type Face, type Link, type LinkOptions } from './face';

export interface ServeOptions extends LinkOptions {
  /** A free one by default. */
  port?: number;
  latencyMs?: number;
}

export interface FaceServer extends Link {
  url: string;
  latencyMs?: number;
  close(): Promise<void>;
}

/** Puts a face on a loopback port, with the CORS headers that a browser needs. */
export async function serveFace(face: Face, options: ServeOptions = {}): Promise<FaceServer> {
  const app = fastify({ forceCloseConnections: true, bodyLimit: 16 * 1024 * 1024 });
  const server: FaceServer = { ...options, url: '', requests: [], close: () => app.close() };

  await app.register(cors, { origin: true, credentials: true, maxAge: 7200 });
  // Fastify refuses a content type that is not valid MIME, as HiLink's `;enp` is not.
  app.addHook('onRequest', async (request) => {
    request.headers = { 'content-type': 'text/plain' };
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  app.route<{ Body: string | undefined }>({
    method: ['GET', 'POST', 'PUT', 'DELETE'],
    url: '/*',
    async handler({ method, url, raw, body = '', socket }, reply) {
      if (server.latencyMs) await delay(server.latencyMs);
      const answer = await deliver(face, server, toFaceRequest(method, url, raw.headers, body));
      if (typeof answer === 'string') {
        reply.hijack();
        socket.destroy();
        return reply;
      }
      if (answer.statusText) reply.raw.statusMessage = answer.statusText;
      return reply
        .code(answer.status ?? 200)
        .headers(answer.headers ?? {})
        .header('access-control-expose-headers', Object.keys(answer.headers ?? {}).join(', '))
        .header('cache-control', 'no-store')
        .send(Buffer.from(answer.body ?? ''));
    },
  });

  server.url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });
  return server;
}
