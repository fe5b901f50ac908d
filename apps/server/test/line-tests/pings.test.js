import { randomUUID } from 'node:crypto';
import {
  ECHO_EVENT,
  historyRoutes,
  lineRoutes,
  lineTestRoutes,
  MINUTE,
  timelineRoutes,
} from '@modem/core';
import { adslHome, fttcHome } from '@modem/simulator';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { findLine } from '../../src/features/lines/records';
import { addLine, pass } from '../history/support';
import { startTestServer } from '../support/server';

let server, phone;
beforeAll(async () => {
  server = await startTestServer();
  phone = await server.signIn('home');
});
afterAll(() => server.close());

const call = (route, { id }, input) => phone.call(route, { ...input, params: { id } });
const snapshotOf = (line) => call(lineRoutes.snapshot, line, { query: { wake: 'never' } });

test("a modem's pings come every half hour, are charted, and blame a line only when it is idle", async () => {
  const [sound, lossy, full] = await Promise.all(
    [fttcHome(401), adslHome(402), fttcHome(403)].map((spec) => addLine(server, spec)),
  );
  for (const { home } of [lossy, full]) home.setFault('lossy-line');
  full.home.setFault('saturating-device');
  const asked = vi.spyOn(server.services.acs, 'askForPings');
  await pass(server, 100);
  expect(asked.mock.calls.filter(([ids]) => ids.includes(sound.id)).length).toBeLessThanOrEqual(4);

  const { facts, verdict } = await snapshotOf(sound);
  expect(verdict.code).toBe('healthy');
  expect(facts.pings.slice(0, 2)).toMatchObject([
    { by: 'modem', sent: 10, lost: 0, ms: 14 },
    { by: 'modem', sent: 9, lost: 0, ms: 14 },
  ]);
  const { series } = await call(historyRoutes.history, sound, { query: {} });
  expect(series.delay.slice(0, 2)).toMatchObject([{ mean: 14 }, { mean: 14 }]);

  expect((await snapshotOf(lossy)).verdict).toMatchObject({ code: 'line-lag', culprit: 'line' });
  expect(await call(timelineRoutes.timeline, lossy, { query: {} })).toMatchObject([
    { code: 'line-lag', to: null },
  ]);
  expect((await snapshotOf(full)).verdict.findings).toMatchObject([{ code: 'device-saturating' }]);

  await call(lineTestRoutes.savePings, lossy, { body: { sent: 10, lost: 0, ms: 20 } });
  expect((await snapshotOf(lossy)).verdict.code).toBe('healthy');
});

test("a phone's poor pings are a note that blames nobody, and soon lapse", async () => {
  const line = await addLine(server, fttcHome(404));
  await pass(server, 5);
  const send = (body) => call(lineTestRoutes.savePings, line, { body });
  await send({ sent: 10, lost: 0, ms: 400 });
  expect((await snapshotOf(line)).verdict.findings).toEqual([]);
  await send({ sent: 10, lost: 3, ms: 40 });
  expect((await snapshotOf(line)).verdict).toMatchObject({
    culprit: 'none',
    findings: [{ code: 'phone-lag', severity: 'note' }],
  });
  server.clock.advance(4 * MINUTE);
  expect((await snapshotOf(line)).verdict.findings).toEqual([]);
  await expect(send({ sent: 3, lost: 4, ms: 1 })).rejects.toMatchObject({ code: 'invalid' });
});

test("a customer's test goes through although routine pings were waiting", async () => {
  const { acsId } = await findLine(server.db, 'home-ftth');
  expect((await server.services.acs.askForPings([acsId], 'www.operator.example')).size).toBe(1);
  const params = { testId: randomUUID() };
  await phone.call(lineTestRoutes.startOnModem, { params, body: { kind: 'reach' } });
  await server.clock.run(server.services.jobs.settled());
  expect(await phone.call(lineTestRoutes.onModem, { params })).toMatchObject({ state: 'done' });
});

test("the socket answers a phone's ping", async () => {
  const socket = await phone.connect();
  await expect(socket.timeout(20_000).emitWithAck(ECHO_EVENT)).resolves.toBeUndefined();
  socket.close();
});
