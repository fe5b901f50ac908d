// Several instances share one database and one ACS, and are killed in the middle of their work.
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, ModemError, operationRoutes, wifiRoutes } from '@modem/core';
import { createAcsClient } from '@modem/drivers/tr069';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { operationsFeature } from '../src/features/operations';
import { submitOperation } from '../src/features/operations/service';
import { createJobs } from '../src/platform/jobs';
import { onLine, wifi } from './support/operations';
import { startTestServer } from './support/server';

let server;
let line;
beforeAll(async () => {
  server = await startTestServer();
  line = await onLine(server, 'home', 'home-ftth');
});
const allJobs = [];
afterAll(() => Promise.all([...allJobs.map((jobs) => jobs.stop()), server.close()]));

const isCommand = ({ body }) => /"(reboot|setParameterValues)"/.test(body);

/** With `stall`, it freezes at its first command: `before` the ACS gets it, or `after`. */
function startInstance(stall) {
  const { clock, acs } = server;
  let thaw;
  const thawed = new Promise((resolve) => (thaw = resolve));
  const instance = { frozen: false, thaw };

  async function http(request) {
    if (instance.acsDown) throw new ModemError('unreachable', 'cannot connect');
    const stops = stall && !instance.frozen && isCommand(request);
    const reply = stops && stall === 'before' ? null : await acs.transport(request);
    if (!stops) return reply;
    instance.frozen = true;
    await thawed;
    return reply ?? acs.transport(request);
  }

  const client = createAcsClient({ url: 'http://127.0.0.1', http, clock });
  const jobs = createJobs(server.services.database, clock, server.services.log);
  allJobs.push(jobs);
  const services = { ...server.services, acs: client, jobs };
  operationsFeature({ handle: () => undefined }, services);
  const submit = (request, id = randomUUID()) =>
    submitOperation(services, { id, lineId: 'home-ftth', request, origin: 'customer' });
  return Object.assign(instance, { services, submit });
}

function together(...instances) {
  return async (ms) => {
    server.clock.advance(ms);
    await Promise.all(instances.map(({ services }) => services.jobs.runDue()));
  };
}

test('three instances that race for a restart send it once', async () => {
  const all = [startInstance(), startInstance(), startInstance()];
  const id = randomUUID();
  await Promise.all(all.map((instance) => instance.submit({ kind: 'restart' }, id)));
  expect((await line.finish(id, together(...all))).state).toBe('done');
  expect(line.modem.counts.restarts).toBe(1);
});

test.each([
  ['after', 'done', 1],
  ['before', 'failed', 0],
])('a restart whose server dies %s sending it ends as %s', async (stall, state, restarts) => {
  const dying = startInstance(stall);
  const earlier = line.modem.counts.restarts;
  const { id } = await dying.submit({ kind: 'restart' });
  await line.until(async () => (await line.get(id)) && dying.frozen, together());
  expect((await line.finish(id, together(startInstance()))).state).toBe(state);
  expect(line.modem.counts.restarts - earlier).toBe(restarts);
});

test.each(['before', 'after'])(
  'a Wi-Fi change whose server stalls %s sending it is finished by another',
  async (stall) => {
    const stalled = startInstance(stall);
    const changes = ['2.4', '5'].map((band) => ({ band, ssid: stall, password: `north;${stall}` }));
    const { id } = await stalled.submit(wifi(...changes));
    await line.until(async () => (await line.get(id)) && stalled.frozen, together());
    const advance = together(startInstance());
    const ended = await line.finish(id, advance);
    expect(ended.state).toBe('done');
    for (const change of changes) {
      expect(line.network(change.band)).toMatchObject(change);
      expect(await line.call(wifiRoutes.passphrases)).toContainEqual(
        expect.objectContaining(change),
      );
    }

    let stopped = false;
    stalled.thaw();
    void stalled.services.jobs.settled().then(() => (stopped = true));
    await line.until(async () => (await line.get(id)) && stopped, advance);
    expect(await line.get(id)).toEqual(ended);
  },
);

test("an outage of the ACS is not blamed on the modem's restart", async () => {
  const instance = startInstance();
  const advance = together(instance);
  const { id } = await instance.submit({ kind: 'restart' });
  await line.until(async () => (await line.get(id)).stage === 'waiting', advance);
  instance.acsDown = true;
  await advance(5 * MINUTE);
  expect(await line.finish(id, advance)).toMatchObject({ state: 'unknown', problem: 'acs-down' });
});

test('a guest period outlives the instance that set it', async () => {
  const first = startInstance();
  const { id } = await first.submit({ ...wifi({ band: 'guest', enabled: true }), guestHours: 1 });
  await line.finish(id, together(first));
  await first.services.jobs.stop();

  server.clock.advance(3 * HOUR);
  const ended = async () => (await line.call(operationRoutes.status)).timers.length === 0;
  await line.until(ended, together(startInstance(), startInstance()));
  expect(line.network('guest').enabled).toBe(false);
  const entries = await line.call(operationRoutes.list);
  expect(entries.filter(({ origin }) => origin === 'timer')).toHaveLength(1);
});
