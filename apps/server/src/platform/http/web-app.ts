import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import serveStatic from '@fastify/static';
import { ApiError } from '@modem/core';
import type { FastifyInstance, FastifyReply } from 'fastify';

export interface WebApp {
  folder: string;
  /** Markup added to the page's head. */
  head?: string;
}

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the web build, and its page for every address that a browser opens and the API lacks. */
export function serveWebApp(app: FastifyInstance, web: WebApp | undefined): void {
  const indexPath = web && join(web.folder, 'index.html');
  const page =
    indexPath && existsSync(indexPath)
      ? readFileSync(indexPath, 'utf8').replace('</head>', `${web.head ?? ''}</head>`)
      : null;
  const sendPage = (reply: FastifyReply): FastifyReply =>
    reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-cache', 'x-frame-options': 'SAMEORIGIN' })
      .send(page);

  if (web && page) {
    app.register(serveStatic, {
      root: resolve(web.folder),
      index: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
    for (const path of ['/', '/index.html']) app.get(path, (_, reply) => sendPage(reply));
  }

  app.setNotFoundHandler(({ method, headers }, reply) => {
    if (page && method === 'GET' && headers.accept?.includes('text/html')) return sendPage(reply);
    throw new ApiError('not-found', 'no such route');
  });
}
