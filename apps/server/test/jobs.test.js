import { setTimeout as delay } from 'node:timers/promises';
import { DAY, MINUTE, SECOND, systemClock } from '@modem/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createJobs } from '../src/platform/jobs';
import { createLog } from '../src/platform/log';
import { createStillClock } from './support/clock';
import { openTestDatabase } from './support/database';

const log = createLog('silent');
const patiently = { timeout: 50 * SECOND };
let database;
beforeAll(async () => (database = await openTestDatabase()));
afterAll(() => database.close());

test('a driven clock runs each sweep once its interval has passed', async () => {
  const clock = createStillClock(MINUTE);
  const jobs = createJobs(database, clock, log);
  const sweep = vi.fn(async () => {});
  jobs.every('driven', MINUTE, sweep);
  for (const ms of [0, 59 * SECOND, SECOND]) {
    clock.advance(ms);
    await jobs.runDue();
  }
  expect(sweep).toHaveBeenCalledTimes(2);
});

test('instances share sweeps: none overlaps itself, repeats early or stops at a failure', async () => {
  const runs = { quick: 0, daily: 0, active: 0, mostActive: 0 };
  const instances = [1, 2].map(() => createJobs(database, systemClock, log));
  for (const jobs of instances) {
    jobs.every('daily', DAY, async () => void (runs.daily += 1));
    jobs.every('quick', SECOND, async () => {
      runs.mostActive = Math.max(runs.mostActive, ++runs.active);
      await delay(1200);
      runs.active -= 1;
      if (++runs.quick === 1) throw new Error('the first run fails');
    });
    await jobs.start();
  }
  await expect.poll(() => runs.quick, patiently).toBeGreaterThanOrEqual(3);
  await Promise.all(instances.map((jobs) => jobs.stop()));
  expect(runs).toMatchObject({ daily: 1, mostActive: 1 });
});
