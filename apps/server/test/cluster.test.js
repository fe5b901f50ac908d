// Two real processes on one PostgreSQL. Run by scripts/test-postgres.mjs.
import { setTimeout as delay } from 'node:timers/promises';
import {
  accountRoutes,
  deviceRoutes,
  lineRoutes,
  MINUTE,
  normaliseMac,
  operationRoutes,
  operationTopic,
  operatorRoutes,
  pushRoutes,
  SECOND,
  supportRoutes,
  ticketTopic,
} from '@modem/core';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { deviceLabels } from '../src/features/devices/schema';
import { openPostgres } from '../src/platform/database/database';
import { startCluster } from './support/cluster';
import { POSTGRES_URL } from './support/database';

const KILLS = 20;
const patiently = { timeout: 90 * SECOND, interval: 250 };
const BOTH = [0, 1];

describe.skipIf(!POSTGRES_URL)('two instances', { timeout: 5 * MINUTE }, () => {
  let cluster, spare;
  beforeAll(async () => {
    cluster = await startCluster(KILLS + 3);
    spare = cluster.lines.slice(KILLS);
  });
  afterEach(() => cluster.setAcsUp(true));
  afterAll(() => cluster.close());

  const restart = (index, { id }) =>
    cluster.phoneOn(index).call(operationRoutes.submit, {
      params: { id, operationId: 'the-restart' },
      body: { kind: 'restart' },
    });
  const restartOf = ({ id }) =>
    cluster.phoneOn(0).call(operationRoutes.get, { params: { id, operationId: 'the-restart' } });
  const outcome = (promise) =>
    promise.then(
      () => 'ok',
      ({ code, details }) => `${code} ${details?.reason}`,
    );

  async function expectRestartHeardAcross(line) {
    await cluster.phoneOn(1).call(pushRoutes.register, { params: { token: 'phone' } });
    const socket = await cluster.phoneOn(1).connect();
    await socket.watch(operationTopic, line.id);
    await restart(0, line);
    await restart(1, line);
    await expect
      .poll(() => socket.messages.map(({ data }) => data.state), patiently)
      .toContain('done');
    await expect
      .poll(() => socket.pushes, patiently)
      .toMatchObject([{ kind: 'operation', lineId: line.id }]);
    expect(line.home.counts.restarts).toBe(1);
    socket.close();
  }

  test('a restart asked of both happens once, and a phone on either hears of it', () =>
    expectRestartHeardAcross(spare[0]));

  test('a ticket moved on one reaches a phone on the other', async () => {
    const phone = cluster.phoneOn(1);
    await phone.call(pushRoutes.register, { params: { token: 'phone' } });
    const socket = await phone.connect();
    await socket.watch(ticketTopic, phone.lineId);
    const body = { service: 'internet', description: 'Nothing loads at all', slot: 'any' };
    const receipts = await Promise.all(
      BOTH.map((index) => cluster.phoneOn(index).call(supportRoutes.openTicket, { body })),
    );
    const ticketId = receipts[0].ticket.id;
    expect(receipts[1].ticket.id).toBe(ticketId);

    const state = 'in_progress';
    await cluster.operatorOn(0)(supportRoutes.moveTicket, {
      params: { ticketId },
      body: { state },
    });
    await expect
      .poll(() => socket.pushes, patiently)
      .toMatchObject([{ data: { ticketId, state } }]);
    await expect
      .poll(() => socket.messages.map(({ data }) => data.state), patiently)
      .toContain(state);
    socket.close();
  });

  test('an outage resolved on both sends its SMS once', async () => {
    const params = { area: 'Pisa' };
    await cluster.operatorOn(0)(supportRoutes.declareOutage, { params, body: {} });
    await cluster.phoneOn(1).call(supportRoutes.chooseOutageSms, { body: { wanted: true } });
    await Promise.allSettled(
      BOTH.map((index) => cluster.operatorOn(index)(supportRoutes.resolveOutage, { params })),
    );
    await expect
      .poll(() => cluster.operatorOn(1)(supportRoutes.allOutages, {}), patiently)
      .toEqual([]);
    expect(cluster.gateway.requests.map(({ body }) => JSON.parse(body).to)).toEqual([
      '+393335550199',
    ]);
  });

  test('watchers on both share one wake', async () => {
    for (const { requests } of cluster.acsDoors) requests.length = 0;
    const params = { id: spare[1].id };
    await Promise.all(
      [...BOTH, ...BOTH].map((index) =>
        cluster.phoneOn(index).call(lineRoutes.snapshot, { params, query: { wake: 'now' } }),
      ),
    );
    // Not a count of calls: a wake calls twice if the modem's own report falls in the same second.
    const callers = cluster.acsDoors.filter(({ requests }) =>
      requests.some(({ query }) => query.has('connection_request')),
    );
    expect(callers.length).toBe(1);
  });

  test('an ACS outage leaves stored readings served, and service resumes', async () => {
    const params = { id: spare[1].id };
    const read = (wake) =>
      cluster.phoneOn(0).call(lineRoutes.snapshot, { params, query: { wake } });
    await expect.poll(async () => (await read('now')).modem, patiently).not.toBeNull();
    const before = await read('never');
    const { output } = cluster.instances[0];

    cluster.setAcsUp(false);
    await expect.poll(() => read('now').then(() => output.stdout), patiently).toContain('AcsError');
    expect(await read('now')).toMatchObject({
      modem: { serial: before.modem.serial },
      facts: { contact: 'answering' },
    });
    expect(await outcome(cluster.phoneOn(0).call(operatorRoutes.health))).toBe('ok');

    cluster.setAcsUp(true);
    const observedAt = async () => (await read('now')).parts.modem.observedAt;
    await expect.poll(observedAt, patiently).not.toBe(before.parts.modem.observedAt);
  });

  test('a database outage is named, signs nobody out, and service resumes', async () => {
    const calls = BOTH.flatMap((index) => {
      const { call, session } = cluster.phoneOn(index);
      return [
        () => call(operatorRoutes.health),
        () => call(lineRoutes.snapshot),
        () => call(deviceRoutes.addRoom, { body: { name: 'Hall' } }),
        () => call(accountRoutes.refresh, { body: { refreshToken: session.refreshToken } }),
      ];
    });
    const outcomes = async () => [
      ...new Set(await Promise.all(calls.map((call) => outcome(call())))),
    ];

    // More outages than a pool has connections, in case each costs one.
    for (let outage = 0; outage < 12; outage++) {
      const inFlight = outcomes();
      cluster.postgres.crash();
      await inFlight;
      expect(await outcomes()).toEqual(['unavailable database']);
      cluster.postgres.start();
      await expect.poll(outcomes, patiently).toEqual(['ok']);
    }
    // The instances take up to 3 s to listen to each other again.
    await delay(4 * SECOND);
    await expectRestartHeardAcross(spare[2]);
  });

  test(`${KILLS} kills under load lose no acknowledged write and double no restart`, async () => {
    const lines = cluster.lines.slice(0, KILLS);
    const acknowledged = [];
    let written = 0;
    let running = true;
    const writers = [...BOTH, ...BOTH].map(async (index) => {
      while (running) {
        const number = ++written;
        const params = {
          id: lines[number % KILLS].id,
          mac: normaliseMac(`02${String(number).padStart(10, '0')}`),
        };
        const write = cluster
          .phoneOn(index)
          .call(deviceRoutes.label, { params, body: { name: `Device ${number}` } });
        await write.then(
          () => acknowledged.push(`Device ${number}`),
          () => delay(50),
        );
      }
    });

    for (const [round, line] of lines.entries()) {
      await restart(round % 2, line);
      // Each round strikes at another point of the restart.
      await delay(round * 15);
      await cluster.killAndRestart(round % 2);
    }
    running = false;
    await Promise.all(writers);

    const database = openPostgres(cluster.postgres.url);
    const labels = await database.db.select().from(deviceLabels).finally(database.close);
    const stored = new Set(labels.map(({ name }) => name));
    expect(acknowledged.length).toBeGreaterThan(KILLS * 10);
    expect(acknowledged.filter((name) => !stored.has(name))).toHaveLength(0);

    // A kill between noting a restart and sending it leaves it unsent, to fail at its deadline.
    const standing = async (line) => {
      const { state, stage } = await restartOf(line);
      return `${state === 'running' ? stage : state} after ${line.home.counts.restarts}`;
    };
    const unsettled = async () =>
      (await Promise.all(lines.map(standing))).filter(
        (text) => !['done after 1', 'waiting after 0'].includes(text),
      );
    await expect.poll(unsettled, patiently).toEqual([]);
    expect(cluster.gateway.requests.length).toBeLessThanOrEqual(1);
  });
});
