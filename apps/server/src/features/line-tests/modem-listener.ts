// A modem's TR-143 client speaks plain HTTP, so modems get a port that serves nothing but transfers.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE } from '@modem/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { readSettings } from '../../platform';
import type { Env } from '../../platform/settings';

const SETTINGS = {
  SPEED_HOST: z.string().default('127.0.0.1'),
  /** Unset, modems have no port of their own. */
  SPEED_PORT: z.coerce.number().int().min(1).max(65535).optional(),
};

const TRANSFER = /^\/speed\/[\w.-]+\/(garbage|empty)\.php(\?|$)/;

/** It closes with the app. */
export async function listenForModems(app: FastifyInstance, env: Env): Promise<void> {
  const { SPEED_HOST, SPEED_PORT } = readSettings(env, SETTINGS);
  if (!SPEED_PORT) return;
  const server = createServer({ requestTimeout: 2 * MINUTE }, (request, response) => {
    if (TRANSFER.test(request.url ?? '')) app.routing(request, response);
    else response.writeHead(404, { connection: 'close' }).end();
  });
  app.server.once('close', () => server.close().closeAllConnections());
  await once(server.listen(SPEED_PORT, SPEED_HOST), 'listening');
}
