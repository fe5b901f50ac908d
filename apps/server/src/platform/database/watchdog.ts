import type { Socket } from 'node:net';
import { SECOND } from '@modem/core';
import pg from 'pg';

const CHECK_EVERY_MS = SECOND;
/** In checks: how long a connection is silent before the database is asked about it. */
const PATIENCE = 3;
const ANSWER_WITHIN_MS = 2 * SECOND;

export interface Watchdog {
  /** Takes each new connection, before its first use. */
  watch(client: pg.ClientBase): Promise<void>;
  stop(): void;
}

interface Watched {
  pid: number | null;
  bytes: number;
  silentFor: number;
}

const socketOf = (client: pg.Client): Socket => client.connection.stream as Socket;
const awaitsAnswer = (client: pg.Client): boolean =>
  !(client as pg.Client & { readyForQuery: boolean }).readyForQuery;

/**
 * Cuts the connections that a broken network or a failover has left open and dead, which would fill
 * the pool. Silence alone proves nothing, since a statement may be slow, so a new connection asks
 * the database what each is doing.
 */
export function startWatchdog(config: pg.ClientConfig): Watchdog {
  const watched = new Map<pg.Client, Watched>();

  async function watch(connected: pg.ClientBase): Promise<void> {
    const client = connected as pg.Client;
    const state: Watched = { pid: null, bytes: 0, silentFor: 0 };
    watched.set(client, state);
    client.once('end', () => watched.delete(client));
    // Behind a pooler, the id from the handshake is not the database's own.
    state.pid = (await client.query('select pg_backend_pid() as pid')).rows[0].pid;
  }

  const trafficOf = (client: pg.Client): number =>
    socketOf(client).bytesRead + socketOf(client).bytesWritten;

  async function cutLost(asker: pg.Client, silent: [pg.Client, Watched][]): Promise<void> {
    const { rows } = await asker.query<{ pid: number }>(
      `select pid from pg_stat_activity where pid = any($1) and (
         state = 'active' and wait_event_type is distinct from 'Client'
         or state_change > clock_timestamp() - interval '1 second')`,
      [silent.map(([, { pid }]) => pid)],
    );
    const lost = silent.filter(
      ([client, { pid, bytes }]) =>
        trafficOf(client) === bytes && !rows.some((row) => row.pid === pid),
    );
    // Once one is known to be dead, the quiet ones beside it are not to be trusted either.
    if (!lost.some(([client]) => awaitsAnswer(client))) return;
    for (const [client] of lost) socketOf(client).destroy();
    // The database has not heard of that, and would keep their transactions' locks.
    await asker.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where pid = any($1) and xact_start is not null and pid <> pg_backend_pid()`,
      [lost.map(([, { pid }]) => pid)],
    );
  }

  let isAsking = false;
  async function check(): Promise<void> {
    for (const [client, state] of watched) {
      const bytes = trafficOf(client);
      Object.assign(state, { bytes, silentFor: bytes === state.bytes ? state.silentFor + 1 : 0 });
    }
    const silent = [...watched]
      .filter(([, { silentFor }]) => silentFor >= PATIENCE)
      .map(([client, state]): [pg.Client, Watched] => [client, { ...state }]);
    if (isAsking || !silent.some(([client]) => awaitsAnswer(client))) return;

    isAsking = true;
    const limits = { connectionTimeoutMillis: ANSWER_WITHIN_MS, query_timeout: ANSWER_WITHIN_MS };
    const asker = new pg.Client({ ...config, ...limits }).on('error', () => {});
    try {
      await asker.connect();
      await cutLost(asker, silent);
      void asker.end();
    } catch {
      // Still away: the next check asks again.
      socketOf(asker).destroy();
    }
    isAsking = false;
  }

  const timer = setInterval(check, CHECK_EVERY_MS).unref();
  return { watch, stop: () => clearInterval(timer) };
}
