import { operatorRoutes, SECOND } from '@modem/core';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import type { Services } from '../services';
import type { Api } from './api';

/** Health, metrics and the request log. Only routes' patterns appear, never addresses or bodies. */
export function monitor(app: FastifyInstance, api: Api, services: Services): void {
  const { db, database, realtime, jobs, log } = services;
  const { registry } = services.metrics;
  const registers = [registry];
  const requests = new Histogram({
    name: 'modem_http_request_seconds',
    help: 'Time taken to answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers,
  });
  const gauge = (name: string, help: string): Gauge => new Gauge({ name, help, registers });
  const sockets = gauge('modem_sockets', 'Phones connected by socket');
  const waiting = gauge('modem_database_waiting', 'Queries waiting for a connection');
  const sweeps = new Gauge({
    name: 'modem_sweep_success_timestamp_seconds',
    help: 'When each sweep last ended well on this instance',
    labelNames: ['sweep'],
    registers,
  });

  app.addHook(
    'onResponse',
    ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
      const route = routeOptions.url ?? 'none';
      requests.observe({ method, route, status }, elapsedTime / SECOND);
      const level = status < 400 ? 'debug' : 'info';
      log[level]({ method, route, status, ms: Math.round(elapsedTime) }, 'answered');
      done();
    },
  );

  api.handle(operatorRoutes.health, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });

  api.raw(operatorRoutes.metrics, async (_, reply) => {
    // The process's own metrics cost a timer, so they start with the first scrape.
    if (!registry.getSingleMetric('nodejs_version_info'))
      collectDefaultMetrics({ register: registry });
    sockets.set(realtime.io.sockets.sockets.size);
    waiting.set(database.pool.waitingCount);
    for (const [sweep, ms] of jobs.succeededAt) sweeps.set({ sweep }, ms / SECOND);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
