import pg from 'pg';

const ignore = (): void => {};

/** A pool that is whole again after the database has been away. */
export class Pool extends pg.Pool {
  constructor(config: pg.PoolConfig) {
    super(config);
    // A lost connection fails the query that was using it. Unheard, it would also end the process.
    this.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  }

  override connect(): Promise<pg.PoolClient>;
  override connect(callback: Parameters<pg.Pool['connect']>[0]): void;
  override connect(callback?: Parameters<pg.Pool['connect']>[0]): Promise<pg.PoolClient> | void {
    return callback ? super.connect(callback) : super.connect().then(releasingOnEnd);
  }
}

/** Neither drizzle, when BEGIN fails, nor socket.io's adapter gives a dead connection back. */
function releasingOnEnd(client: pg.PoolClient): pg.PoolClient {
  const { release } = client;
  let held = true;
  const onEnd = (): void => releaseOnce(true);
  function releaseOnce(error?: Error | boolean): void {
    if (!held) return;
    held = false;
    client.off('end', onEnd);
    release(error);
  }
  client.release = releaseOnce;
  return client.once('end', onEnd);
}
