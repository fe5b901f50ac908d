import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Route, RouteInput } from '@modem/core';
import { databasePath, liveHolder, readKeys } from '../platform/data-folder';
import { readAnswer, requestApi } from '../platform/http/client';

export interface DataFlags {
  data: string;
}

/** Sends one request with the operator's credential. */
export type OperatorRequest = (
  route: Route,
  input?: Parameters<typeof requestApi>[3],
) => Promise<Response>;

export const operatorToken = async ({ data }: DataFlags): Promise<string | null> =>
  process.env.OPERATOR_TOKEN ?? (await readKeys(data))?.OPERATOR_TOKEN ?? null;

/**
 * Commands work through the operator's API: that of the server which has the data folder open, or
 * else of one that runs on loopback for the length of the command.
 */
export async function withOperatorApi<Result>(
  { data }: DataFlags,
  use: (request: OperatorRequest) => Promise<Result>,
): Promise<Result> {
  const run = (url: string, token: string | null): Promise<Result> =>
    use((route, input) => requestApi(url, token, route, input));

  const running = process.env.DATABASE_URL ? null : await liveHolder(data);
  if (running?.url) return run(running.url, await operatorToken({ data }));

  if (!process.env.DATABASE_URL && !existsSync(databasePath(data))) {
    console.error(`Making a new database in ${resolve(data)}`);
  }
  const { startServer } = await import('../server');
  const env = { ...process.env, LOG_LEVEL: 'error' };
  const server = await startServer({ env, dataFolder: data, host: '127.0.0.1', port: 0 });
  try {
    return await run(server.url, server.services.settings.OPERATOR_TOKEN);
  } finally {
    await server.close();
  }
}

export async function callOperatorApi<R extends Route>(
  flags: DataFlags,
  route: R,
  input: RouteInput<R>,
): Promise<void> {
  await withOperatorApi(flags, async (request) => readAnswer(route, await request(route, input)));
}
