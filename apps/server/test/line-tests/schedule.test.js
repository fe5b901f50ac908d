import {
  againstMinimum,
  DAY,
  HOUR,
  lineTestRoutes,
  localHour,
  MINUTE,
  nextScheduledTest,
  testScheduleRoutes,
} from '@modem/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { testSchedules } from '../../src/features/line-tests/schema';
import { pass } from '../history/support';
import { START_MS, startTestServer } from '../support/server';

let server, phone;
beforeAll(async () => {
  server = await startTestServer({ env: { SCHEDULED_TESTS_AT_ONCE: '1' } });
  phone = await server.signIn('family');
});
afterAll(() => server.close());

const scheduleOf = (id) => phone.call(testScheduleRoutes.schedule, { params: { id } });
const choose = (id, enabled) =>
  phone.call(testScheduleRoutes.setSchedule, { params: { id }, body: { enabled } });
const countOf = async (id) =>
  (await phone.call(lineTestRoutes.history, { params: { id }, query: {} })).length;

async function sweep(ms) {
  await server.advance(ms);
  // The modem's pauses are on the server's clock.
  await server.clock.run(server.services.jobs.settled());
}

test('a month has two tests a day, one in the evening and the others round the clock', () => {
  const hours = [];
  for (let at = START_MS; at < START_MS + 30 * DAY;) {
    at = nextScheduledTest(at, 'Europe/Rome', (hours.length % 5) / 5);
    hours.push(localHour(at, 'Europe/Rome'));
  }
  expect(hours.length).toBeGreaterThanOrEqual(60);
  expect(hours.length).toBeLessThanOrEqual(61);
  expect(hours.filter((hour) => hour >= 19)).toHaveLength(30);
  expect(new Set(hours).size).toBeGreaterThan(15);
});

test('a slow test misses the minimum only where the line was its limit', () => {
  const minimum = { minDownKbps: 40_000, minUpKbps: 8000 };
  const outcome = (downMbps, upMbps, limit) => againstMinimum({ downMbps, upMbps, limit }, minimum);
  expect(outcome(40, null, 'wifi')).toBe('met');
  expect(outcome(90, 7, 'line')).toBe('missed');
  expect(outcome(20, 9, 'wifi')).toBe('unproven');
  expect(againstMinimum({ downMbps: 1 }, { minDownKbps: null, minUpKbps: null })).toBeNull();
});

test('tests are off until switched on, wait for a busy line and for each other, and stop', async () => {
  expect(await scheduleOf('family-fwa')).toEqual({
    possible: true,
    nextAt: null,
    bytesAMonth: 61 * 240e6,
  });
  const ids = ['family-fttc', 'family-adsl', 'family-fwa'];
  for (const id of ids) await choose(id, true);
  server.home(ids[0]).setFault('saturating-device');
  await pass(server, 10);
  const counts = () => Promise.all(ids.map(countOf));

  await server.db.update(testSchedules).set({ dueAt: server.clock.now() });
  await sweep(MINUTE);
  expect((await counts()).sort()).toEqual([0, 0, 1]);
  await sweep(MINUTE);
  await sweep(MINUTE);
  expect(await counts()).toEqual([0, 1, 1]);

  server.home(ids[0]).setFault('saturating-device', false);
  await pass(server, 20);
  await sweep(10 * MINUTE);
  expect(await counts()).toEqual([1, 1, 1]);

  for (const id of ids) await choose(id, false);
  await sweep(24 * HOUR);
  expect(await counts()).toEqual([1, 1, 1]);
});

test('a line with no ACS cannot have them', async () => {
  await server.flip('family-adsl', 'management', 'none');
  expect((await scheduleOf('family-adsl')).possible).toBe(false);
  await expect(choose('family-adsl', true)).rejects.toMatchObject({ code: 'unsupported' });
});
