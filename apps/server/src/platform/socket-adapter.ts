import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

/** Carries socket messages between instances. Gives the function that stops doing so. */
export function shareSockets(io: Server, pool: pg.Pool, log: Logger): () => Promise<void> {
  let stopped = false;
  let release: pg.PoolClient['release'] | undefined;
  // An adapter that is closed while it connects keeps its connection, and the pool can never end.
  async function connect(): Promise<pg.PoolClient> {
    const client = stopped ? undefined : await pool.connect();
    release = client?.release;
    if (client && !stopped) return client;
    release?.();
    return new Promise(() => {});
  }
  const errorHandler = (err: Error): void => log.warn({ err }, 'other instances were not told');
  io.adapter(createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, { errorHandler }));

  return async () => {
    stopped = true;
    await io.sockets.adapter.close();
    release?.();
  };
}
