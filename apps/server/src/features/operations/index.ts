import {
  ApiError,
  DAY,
  HOUR,
  mergeOperations,
  operationIdSchema,
  operationRoutes,
  SECOND,
  type Operation,
} from '@modem/core';
import { and, eq, lt, ne } from 'drizzle-orm';
import { checked, type Db, type Feature, type Services } from '../../platform';
import { createOfferReader } from '../firmware/catalogue';
import { endDueTimers } from './end-timers';
import { dropFailedDownloads } from './failed-downloads';
import { acceptReport, expireLeases, grantLease } from './phone';
import { findOperation, listOperations, openOperations, runningOn, supersede } from './records';
import { operations, operationTimers } from './schema';
import { submitOperation } from './service';
import { acceptOutcome, settleFromReadings } from './settle';
import { timersOf } from './timers';
import { cancelOperation, resumeOperations } from './worker';

const SWEEP_MS = 5 * SECOND;
const KEEP_MS = 400 * DAY;
const LATEST = 5;

/** What was meant for the old modem must not reach the new one. */
async function dropOldModemsWork(services: Services, tx: Db, lineId: string): Promise<void> {
  for (const row of await runningOn(tx, lineId)) {
    await supersede({ services, tx, announcements: [] }, row);
  }
  await tx.delete(operationTimers).where(eq(operationTimers.lineId, lineId));
}

export const operationsFeature: Feature = (api, services) => {
  const { db, clock, jobs, acs } = services;
  const readOffer = createOfferReader(services);

  api.handle(operationRoutes.submit, ({ line, params, body }) => {
    const id = checked(
      operationIdSchema,
      params.operationId,
      'an operation id is 8 to 48 letters, digits or dashes',
    );
    return submitOperation(services, { id, lineId: line.id, request: body, origin: 'customer' });
  });

  async function stored(lineId: string, id: string): Promise<Operation> {
    const row = await findOperation(db, { lineId, id });
    if (!row) throw new ApiError('not-found', 'no such operation');
    return row.operation;
  }

  api.handle(operationRoutes.get, ({ line, params }) => stored(line.id, params.operationId));

  api.handle(operationRoutes.cancel, async ({ line, params }) => {
    const operation = await stored(line.id, params.operationId);
    if (operation.stage === 'queued') await cancelOperation(services, operation);
    return stored(line.id, operation.id);
  });

  api.handle(operationRoutes.list, ({ line, query }) => listOperations(db, line.id, query));

  api.handle(operationRoutes.status, async ({ line }) => {
    const [open, latest, timers, firmware] = await Promise.all([
      openOperations(db, line.id),
      listOperations(db, line.id, { limit: LATEST }),
      timersOf(db, line.id),
      readOffer(line.id),
    ]);
    return { operations: mergeOperations(open, latest), timers, firmware };
  });

  api.handle(operationRoutes.lease, ({ line, body }) => grantLease(services, line.id, body));
  api.handle(operationRoutes.report, ({ line, body }) => acceptReport(services, line.id, body));
  api.handle(operationRoutes.settle, ({ line, params, body }) =>
    acceptOutcome(services, { lineId: line.id, id: params.operationId }, body),
  );

  jobs.every('operations', SWEEP_MS, async () => {
    await expireLeases(services);
    await resumeOperations(services);
    await endDueTimers(services);
    await settleFromReadings(services);
  });
  if (acs) jobs.every('failed-downloads', 30 * SECOND, () => dropFailedDownloads(db, acs));
  jobs.every('prune-operations', 6 * HOUR, async () => {
    const old = lt(operations.startedAt, new Date(clock.now() - KEEP_MS));
    await db.delete(operations).where(and(old, ne(operations.state, 'running')));
  });
  services.onModemReplaced.push((tx, lineId) => dropOldModemsWork(services, tx, lineId));
};
