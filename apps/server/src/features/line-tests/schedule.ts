import { randomUUID } from 'node:crypto';
import {
  ApiError,
  expectedSpeed,
  isLineOffline,
  isTooBusyToTest,
  MINUTE,
  nextScheduledTest,
  scheduledBytesAMonth,
  SECOND,
  testScheduleRoutes,
  toInstant,
} from '@modem/core';
import { and, eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { readSettings, type Feature, type Services } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';
import { readLineState } from '../line-state';
import { isTestRunning, prepareModemTest, startModemTest } from './modem-tests';
import { modemTests, testSchedules } from './schema';

const SETTINGS = {
  /** A scheduled test waits while this many modems, over all instances, are running a test. */
  SCHEDULED_TESTS_AT_ONCE: z.coerce.number().int().positive().default(4),
};

const SWEEP_EVERY_MS = 15 * SECOND;
const RETRY_AFTER_MS = 30 * MINUTE;
const BATCH_LINES = 200;

const nextTurn = ({ clock }: Services, line: LineRecord): number =>
  nextScheduledTest(clock.now(), line.timeZone, Math.random());

/** Null where the modem cannot run the test. */
const prepare = (services: Services, line: LineRecord) =>
  prepareModemTest(services, line, 'speed').catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'unsupported') return null;
    throw error;
  });

async function isIdle({ db, clock }: Services, lineId: string): Promise<boolean> {
  const { reading, facts } = await readLineState(db, lineId);
  if (facts.contact !== 'answering' || !reading.line || isLineOffline(reading.line)) return false;
  return !isTooBusyToTest(reading.line, facts, clock.now());
}

async function runDueTests(services: Services, atOnce: number): Promise<void> {
  const { db, clock } = services;
  const due = await db
    .select({ line: lines, dueAt: testSchedules.dueAt })
    .from(testSchedules)
    .innerJoin(lines, eq(lines.id, testSchedules.lineId))
    .where(lte(testSchedules.dueAt, clock.now()))
    .orderBy(testSchedules.dueAt)
    .limit(BATCH_LINES);

  for (const { line, dueAt } of due) {
    if ((await db.$count(modemTests, isTestRunning(services))) >= atOnce) return;
    const run = await prepare(services, line);
    const waits = run && !(await isIdle(services, line.id));
    const next = nextTurn(services, line);
    // Whoever moves the turn on has it.
    const { rowCount } = await db
      .update(testSchedules)
      .set({ dueAt: waits ? Math.min(next, clock.now() + RETRY_AFTER_MS) : next })
      .where(and(eq(testSchedules.lineId, line.id), eq(testSchedules.dueAt, dueAt)));
    if (rowCount && run && !waits) await startModemTest(run, randomUUID(), 'speed');
  }
}

export const serveSchedule: Feature = (api, services) => {
  const { db, jobs } = services;
  const { SCHEDULED_TESTS_AT_ONCE } = readSettings(services.env, SETTINGS);

  api.handle(testScheduleRoutes.schedule, async ({ line }) => {
    const [row] = await db.select().from(testSchedules).where(eq(testSchedules.lineId, line.id));
    const { reading } = await readLineState(db, line.id);
    return {
      possible: (await prepare(services, line)) !== null,
      nextAt: row ? toInstant(row.dueAt) : null,
      bytesAMonth: scheduledBytesAMonth(expectedSpeed(reading.line, line)),
    };
  });

  api.handle(testScheduleRoutes.setSchedule, async ({ line, body: { enabled } }) => {
    if (!enabled) return db.delete(testSchedules).where(eq(testSchedules.lineId, line.id));
    await prepareModemTest(services, line, 'speed');
    return db
      .insert(testSchedules)
      .values({ lineId: line.id, dueAt: nextTurn(services, line) })
      .onConflictDoNothing();
  });

  jobs.every('scheduled-tests', SWEEP_EVERY_MS, () =>
    runDueTests(services, SCHEDULED_TESTS_AT_ONCE),
  );
};
