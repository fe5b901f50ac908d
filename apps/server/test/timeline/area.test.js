import { lineRoutes, MINUTE, pushRoutes, timelineRoutes } from '@modem/core';
import { adslHome, serveFace } from '@modem/simulator';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { judgeSilences } from '../../src/features/timeline/silences';
import { addLine, pass } from '../history/support';
import { startTestServer } from '../support/server';

const TOKEN = { token: 'area' };
const posted = [];
const area = [];
let server, phone, webhook;

beforeAll(async () => {
  webhook = await serveFace(({ body }) => {
    posted.push(JSON.parse(body));
    return { status: 200 };
  });
  server = await startTestServer({
    startMs: Date.UTC(2026, 2, 4, 8),
    env: { REPORT_WEBHOOK_URL: webhook.url },
  });
  phone = await server.signIn('home');
  await phone.call(pushRoutes.register, { params: TOKEN, query: {} });
  for (let seed = 1000; seed < 1200; seed++) {
    area.push(await addLine(server, { ...adslHome(seed), devices: [] }, { area: 'Lucca' }));
  }
  await pass(server, 10);
});
afterAll(() => Promise.all([server?.close(), webhook.close()]));

const suspected = () => server.operator(timelineRoutes.suspectedOutages, {});
const alerts = async () =>
  (await phone.call(pushRoutes.pending, { params: TOKEN })).filter(({ kind }) => kind === 'line');
const timelineOf = ({ id }) => phone.call(timelineRoutes.timeline, { params: { id }, query: {} });
const verdictOf = async ({ id }) =>
  (await phone.call(lineRoutes.snapshot, { params: { id }, query: { wake: 'never' } })).verdict;

test('an ACS that is away, or that hears no modem for a while, is no outage and alerts nobody', async () => {
  server.clock.advance(30 * MINUTE);
  await judgeSilences(server.services);
  await pass(server, 5);

  const homes = [...area, ...server.lines].map(({ home }) => home);
  const deaf = homes.map((home) => vi.spyOn(home, 'acsReachable').mockReturnValue(false));
  await pass(server, 15);
  expect(await timelineOf(area[0])).toEqual([]);
  // The modems come back over the next few minutes.
  for (const some of [deaf.slice(100), deaf.slice(0, 100)]) {
    for (const spy of some) spy.mockRestore();
    await pass(server, 5);
  }
  expect([...(await suspected()), ...(await alerts()), ...(await timelineOf(area[0]))]).toEqual([]);
});

test('30 of 200 that fall silent together are suspected within two reports', async () => {
  const struck = area.slice(0, 30);
  for (const { home } of struck) home.setFault('line-cut');
  await pass(server, 10);
  await Promise.all([judgeSilences(server.services), judgeSilences(server.services)]);
  expect(await suspected()).toMatchObject([
    { area: 'Lucca', silent: 30, modems: 200, endedAt: null },
  ]);
  expect(await verdictOf(struck[0])).toMatchObject({ code: 'area-down', culprit: 'operator' });
  expect((await verdictOf(area[30])).code).toBe('healthy');

  await pass(server, 5);
  expect((await alerts()).filter(({ body }) => /others nearby/.test(body))).toHaveLength(30);
  for (const { home } of struck.slice(1)) home.setFault('line-cut', false);
  await pass(server, 5);
  await server.services.jobs.settled();
  expect((await verdictOf(struck[0])).code).toBe('modem-silent');
  expect((await verdictOf(struck[1])).code).toBe('healthy');
  expect(await timelineOf(struck[1])).toMatchObject([{ code: 'area-down', culprit: 'operator' }]);
  expect(posted).toMatchObject([
    { kind: 'suspected-outage', outage: { area: 'Lucca', endedAt: null } },
    { kind: 'suspected-outage', outage: { area: 'Lucca', endedAt: expect.any(String) } },
  ]);
});
