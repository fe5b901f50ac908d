// A test on the modem takes up to minutes, so the phone starts it and then asks how far it has got.
import {
  ApiError,
  lineTestRoutes,
  MINUTE,
  ModemError,
  TestError,
  toInstant,
  usableCapabilities,
  type ModemErrorCode,
  type ModemTest,
  type ModemTestKind,
  type TestFailure,
  type TestResult,
} from '@modem/core';
import { and, eq, gt, isNotNull, isNull, lte, ne, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { checked, type Feature, type Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { readLineFacts } from '../line-state';
import { remoteDriver } from '../lines/records';
import { testReachOnModem, testSpeedOnModem, type ModemRun } from './on-modem';
import { listTestResults, recordTestResult } from './results';
import { modemTests } from './schema';
import { findTestSetup } from './setups';

/** Longer than the driver waits for any one step. */
const STEP_LIMIT_MS = 3 * MINUTE;

const TESTS = {
  speed: { needs: 'download-test', run: testSpeedOnModem },
  reach: { needs: 'ping-test', run: testReachOnModem },
} as const;

const FAILURES: Partial<Record<ModemErrorCode, TestFailure>> = {
  busy: 'busy',
  unsupported: 'unsupported',
  rejected: 'unsupported',
};

function failureOf(error: unknown): TestFailure {
  if (error instanceof TestError) return error.failure;
  return (error instanceof ModemError && FAILURES[error.code]) || 'modem-away';
}

const thisTest = (lineId: string, id: string) =>
  and(eq(modemTests.lineId, lineId), eq(modemTests.id, id));

const checkedId = (id: string): string => checked(z.uuid(), id, 'the test id must be a UUID');

async function findTest(
  { db, clock }: Services,
  lineId: string,
  id: string,
): Promise<ModemTest | null> {
  // In this order, a test that ends between the two reads is still found with its result.
  const [row] = await db.select().from(modemTests).where(thisTest(lineId, id));
  const [result] = await listTestResults(db, lineId, { id, limit: 1 });
  if (result) return { state: 'done', result };
  if (!row) return null;
  if (row.phase && !row.failure && row.expiresAt.getTime() > clock.now()) {
    return { state: 'running', phase: row.phase };
  }
  return { state: 'failed', failure: row.failure ?? 'modem-away' };
}

export async function isModemTesting(services: Services, lineId: string): Promise<boolean> {
  const running = and(eq(modemTests.lineId, lineId), isTestRunning(services));
  return (await services.db.$count(modemTests, running)) > 0;
}

/** Holds for the rows of the modems that are running a test. */
export const isTestRunning = ({ clock }: Services): SQL | undefined =>
  and(isNotNull(modemTests.phase), gt(modemTests.expiresAt, new Date(clock.now())));

/** False while the modem is busy with another test, or if this one has already begun. */
async function claim({ db, clock }: Services, lineId: string, id: string): Promise<boolean> {
  const expiresAt = new Date(clock.now() + STEP_LIMIT_MS);
  const test = { id, phase: 'ping' as const, failure: null, expiresAt };
  // A cancelled test stops at its next step, and the driver waits for the one under way.
  const free = or(
    isNull(modemTests.phase),
    isNotNull(modemTests.failure),
    lte(modemTests.expiresAt, new Date(clock.now())),
  );
  const { rowCount } = await db
    .insert(modemTests)
    .values({ lineId, ...test })
    .onConflictDoUpdate({
      target: modemTests.lineId,
      set: test,
      setWhere: and(free, ne(modemTests.id, id)),
    });
  return rowCount === 1;
}

async function carryOut(
  run: Omit<ModemRun, 'enter'>,
  id: string,
  kind: ModemTestKind,
): Promise<void> {
  const { db, clock, jobs } = run.services;
  const lineId = run.line.id;
  const startedAt = toInstant(clock.now());
  const update = (changes: Partial<typeof modemTests.$inferInsert>) =>
    db
      .update(modemTests)
      .set(changes)
      .where(and(thisTest(lineId, id), isNull(modemTests.failure)));

  const enter: ModemRun['enter'] = async (phase) => {
    if (jobs.stopping.aborted) throw new TestError('modem-away');
    const { rowCount } = await update({ phase, expiresAt: new Date(clock.now() + STEP_LIMIT_MS) });
    if (!rowCount) throw new TestError('cancelled');
  };

  try {
    const finding = await TESTS[kind].run({ ...run, enter });
    // Finds the row only if the test was not cancelled during its last step.
    if (!(await update({ id })).rowCount) return;
    const result: TestResult = { ...finding, id, lineId, startedAt, ranOn: 'modem' };
    await recordTestResult(db, result);
  } catch (error) {
    await update({ failure: failureOf(error) });
    if (!(error instanceof TestError || error instanceof ModemError)) throw error;
  } finally {
    await db.update(modemTests).set({ phase: null }).where(thisTest(lineId, id));
  }
}

/** Refuses a test that this line's modem cannot run. */
export async function prepareModemTest(
  services: Services,
  line: LineRecord,
  kind: ModemTestKind,
): Promise<Omit<ModemRun, 'enter'>> {
  const driver = remoteDriver(services, line);
  const setup = await findTestSetup(services.db, line);
  if (kind === 'speed' ? !setup.speedServer : !setup.services.length) {
    throw new ApiError('unsupported', 'the test has no target', { reason: 'no-target' });
  }
  const { capabilities, facts } = await readLineFacts(services.db, line.id);
  if (!usableCapabilities(capabilities, facts).includes(TESTS[kind].needs)) {
    throw new ApiError('unsupported', 'this modem cannot run the test');
  }
  return { services, line, driver, setup };
}

/** Does nothing while the modem is busy with another test. */
export async function startModemTest(
  run: Omit<ModemRun, 'enter'>,
  id: string,
  kind: ModemTestKind,
): Promise<void> {
  if (await claim(run.services, run.line.id, id)) {
    run.services.jobs.spawn('modem-test', () => carryOut(run, id, kind));
  }
}

export const serveModemTests: Feature = (api, services) => {
  const { db } = services;

  api.handle(lineTestRoutes.startOnModem, async ({ line, params, body: { kind } }) => {
    const id = checkedId(params.testId);
    const begun = await findTest(services, line.id, id);
    if (begun) return begun;

    await startModemTest(await prepareModemTest(services, line, kind), id, kind);
    const test = await findTest(services, line.id, id);
    if (test) return test;
    throw new ApiError('conflict', 'the modem is running another test', { reason: 'test-running' });
  });

  api.handle(lineTestRoutes.onModem, async ({ line, params }) => {
    const test = await findTest(services, line.id, checkedId(params.testId));
    if (test) return test;
    throw new ApiError('not-found', 'no such test');
  });

  api.handle(lineTestRoutes.cancelOnModem, ({ line, params }) =>
    db
      .update(modemTests)
      .set({ failure: 'cancelled' })
      .where(and(thisTest(line.id, checkedId(params.testId)), isNotNull(modemTests.phase))),
  );
};
