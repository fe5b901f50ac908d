import { SECOND, type Clock } from '@modem/core';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './database/database';

type Work = () => Promise<unknown>;

export interface Jobs {
  /**
   * Declares a sweep that one instance runs every `intervalMs`. Keep due times in a table and claim
   * rows by updating them, so that a sweep that dies or runs twice does no harm.
   */
  every(name: string, intervalMs: number, sweep: Work): void;
  /** Starts work on this instance without waiting. Failures are logged; a kill loses the work. */
  spawn(name: string, work: Work): void;
  /** Aborted at shutdown, so that long work can stop early. */
  stopping: AbortSignal;
  /** When each sweep last ended well on this instance. */
  succeededAt: Map<string, number>;
  /** Runs the sweeps by the real time, shared between instances. */
  start(): Promise<void>;
  /** Runs here and now each sweep whose interval has passed on the clock. Rejects if one fails. */
  runDue(): Promise<void>;
  /** Resolves once no spawned work is left. */
  settled(): Promise<void>;
  stop(): Promise<void>;
}

interface Sweep {
  name: string;
  intervalMs: number;
  run: Work;
  dueAt: number;
}

const HEARTBEAT_S = 10;
const STOP_GRACE_MS = 5 * SECOND;

export function createJobs({ pool, kind }: Database, clock: Clock, log: Logger): Jobs {
  const sweeps: Sweep[] = [];
  const running = new Set<Promise<unknown>>();
  const timers: NodeJS.Timeout[] = [];
  const succeededAt = new Map<string, number>();
  const shutdown = new AbortController();
  let starting: Promise<PgBoss> | undefined;

  function spawn(name: string, work: Work): void {
    const promise = work()
      .catch((err: unknown) => {
        if (!shutdown.signal.aborted) log.error({ err, job: name }, 'job failed');
      })
      .finally(() => running.delete(promise));
    running.add(promise);
  }

  async function settled(): Promise<void> {
    while (running.size) await Promise.all(running);
  }

  async function schedule(boss: PgBoss, { name, intervalMs, run }: Sweep): Promise<void> {
    // `stately` admits one waiting and one active run; the heartbeat frees that of a dead instance.
    await boss.createQueue(name, {
      policy: 'stately',
      heartbeatSeconds: HEARTBEAT_S,
      expireInSeconds: 3600,
      retryLimit: 0,
      deleteAfterSeconds: 600,
    });
    const singletonSeconds = Math.ceil(intervalMs / SECOND);
    const worker = await boss.work(
      name,
      { pollingIntervalSeconds: Math.min(singletonSeconds, 30) },
      () =>
        run().then(
          () => void succeededAt.set(name, clock.now()),
          (err: unknown) => log.error({ err, job: name }, 'job failed'),
        ),
    );
    const offer = (): void =>
      spawn(name, async () => {
        if (await boss.send(name, null, { singletonSeconds })) boss.notifyWorker(worker);
      });
    offer();
    timers.push(setInterval(offer, intervalMs));
  }

  async function startBoss(): Promise<PgBoss> {
    const { PgBoss } = await import('pg-boss');
    const boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      backend: kind,
      schedule: false,
      superviseIntervalSeconds: HEARTBEAT_S,
      monitorIntervalSeconds: HEARTBEAT_S,
      maintenanceIntervalSeconds: 600,
    });
    boss.on('error', (error) => log.warn({ cause: error.message }, 'job queue failed'));
    await boss.start();
    for (const sweep of sweeps) await schedule(boss, sweep);
    return boss;
  }

  return {
    spawn,
    settled,
    succeededAt,
    stopping: shutdown.signal,
    every: (name, intervalMs, run) => void sweeps.push({ name, intervalMs, run, dueAt: 0 }),
    start: async () => void (await (starting = startBoss())),
    async runDue() {
      for (const sweep of sweeps) {
        if (sweep.dueAt > clock.now()) continue;
        sweep.dueAt = clock.now() + sweep.intervalMs;
        await sweep.run();
      }
    },
    async stop() {
      shutdown.abort();
      const boss = await starting?.catch(() => undefined);
      timers.forEach(clearInterval);
      const grace = new Promise((resolve) => setTimeout(resolve, STOP_GRACE_MS).unref());
      await Promise.all([boss?.stop({ timeout: STOP_GRACE_MS }), Promise.race([settled(), grace])]);
    },
  };
}
