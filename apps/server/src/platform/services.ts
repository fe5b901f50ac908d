import type { Clock, Operation } from '@modem/core';
import type { AcsClient } from '@modem/drivers/tr069';
import type { Logger } from 'pino';
import type { Database, Db } from './database/database';
import { createGuard, type Guard } from './guard';
import { createJobs, type Jobs } from './jobs';
import { createMetrics, type Metrics } from './metrics';
import { createPush, type Push } from './push/push';
import { createRealtime, type Realtime } from './realtime';
import { createSecrets, type Secrets } from './secrets';
import type { Env, Settings } from './settings';
import { createWebhooks, type Webhooks } from './webhooks';

/** Runs inside the transaction that replaces the line's modem. */
export type ModemReplacedHook = (tx: Db, lineId: string) => Promise<unknown>;

/** Everything that a feature may use. */
export interface Services {
  db: Db;
  database: Database;
  clock: Clock;
  log: Logger;
  /** A feature reads its own settings from here, with `readSettings`, as it is registered. */
  env: Env;
  settings: Settings;
  secrets: Secrets;
  guard: Guard;
  jobs: Jobs;
  realtime: Realtime;
  push: Push;
  webhooks: Webhooks;
  metrics: Metrics;
  /** Null where the operator has no ACS. */
  acs: AcsClient | null;
  onModemReplaced: ModemReplacedHook[];
  /** These two run inside the transaction that makes the change, which holds the line. */
  onOperationEnded: ((tx: Db, operation: Operation) => Promise<unknown>)[];
  onDevicesRegrouped: ((tx: Db, lineId: string) => Promise<unknown>)[];
}

type Foundations = Pick<Services, 'database' | 'clock' | 'log' | 'env' | 'settings' | 'acs'>;

export function createServices(foundations: Foundations): Services {
  const { database, clock, log, settings } = foundations;
  const { db } = database;
  const secrets = createSecrets(settings.SECRET_KEY);
  const guard = createGuard(db, secrets, clock);
  const realtime = createRealtime(guard, database, log);
  return {
    ...foundations,
    db,
    secrets,
    guard,
    realtime,
    jobs: createJobs(database, clock, log),
    push: createPush(db, realtime, clock),
    metrics: createMetrics(),
    webhooks: createWebhooks(settings, log),
    onModemReplaced: [],
    onOperationEnded: [],
    onDevicesRegrouped: [],
  };
}
