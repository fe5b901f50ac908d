import { randomUUID } from 'node:crypto';
import {
  ACTIVITY_PAGE_SIZE,
  HOUR,
  lineRoutes,
  MINUTE,
  peopleRoutes,
  operationRoutes as routes,
  operationTopic,
  pushRoutes,
  SECOND,
  toInstant,
  wifiRoutes,
} from '@modem/core';
import { createJob, endOperation, jobRecord } from '@modem/operations';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { submitOperation } from '../src/features/operations/service';
import { userChosenChannelBands } from '../src/features/wifi';
import { onLine, wifi } from './support/operations';
import { startTestServer } from './support/server';

let server;
let home;
let family;
beforeAll(async () => {
  server = await startTestServer();
  home = await onLine(server, 'home', 'home-ftth');
  family = await onLine(server, 'family', 'family-fttc');
});
afterAll(() => server.close());

const ODD_NAME = 'Tablet \0 \ud83d';
const RESTART = { kind: 'restart' };
const conflict = (reason) => ({ code: 'conflict', details: { reason } });

describe('a remote operation', () => {
  test('is sent once however often it is submitted, and announces its end', async () => {
    await home.call(pushRoutes.register, { params: { token: 'phone' } });
    const socket = await home.phone.connect();
    await socket.watch(operationTopic, 'home-ftth');
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => home.submit(RESTART, id)));
    await expect(home.submit(RESTART)).rejects.toMatchObject(conflict('restart-running'));

    expect(await home.finish(id)).toMatchObject({ state: 'done', route: 'remote' });
    expect((await home.submit(RESTART, id)).state).toBe('done');
    expect(home.modem.counts.restarts).toBe(1);
    await vi.waitFor(() => expect(socket.messages.at(-1).data.state).toBe('done'));
    await vi.waitFor(() => expect(socket.pushes).toHaveLength(1));
    expect(socket.pushes[0].data).toEqual({ operationId: id, kind: 'restart', state: 'done' });
    socket.close();
  });

  test('shows in the snapshot, the copy and a backup, and leaves no password in the clear', async () => {
    const change = { band: '5', ssid: "Ann's <R&D>", password: 'north;south9' };
    const { id } = await home.submit(wifi(change));
    const dump = async () =>
      JSON.stringify(
        await Promise.all(
          ['operations', 'wifi_memory', 'wifi_backups'].map(
            async (table) => (await server.db.execute(sql.raw(`select * from ${table}`))).rows,
          ),
        ),
      );
    expect(await dump()).not.toContain('south9');
    expect((await home.finish(id)).state).toBe('done');
    expect(await dump()).not.toContain('south9');

    const { networks } = await home.call(lineRoutes.snapshot, { query: { wake: 'never' } });
    expect(networks.find(({ band }) => band === '5').ssid).toBe(change.ssid);
    expect(await home.call(wifiRoutes.passphrases)).toContainEqual(
      expect.objectContaining({ ...change, source: 'written' }),
    );
    const [backup] = await home.call(wifiRoutes.backups);
    expect(backup.reason).toBe('after-change');
    const full = await home.call(wifiRoutes.backup, { params: { backupId: backup.id } });
    expect(full.networks).toContainEqual(expect.objectContaining(change));
  });

  test('keeps both passwords while the modem may have ignored the new one, until the customer says', async () => {
    const { band, ssid, password } = home.network('5');
    const copies = async () =>
      (await home.call(wifiRoutes.passphrases)).filter((copy) => copy.band === band);
    home.modem.setFault('ignores-passphrase');
    const { id, state } = await home.run(wifi({ band, password: 'never-in-use' }));
    home.modem.setFault('ignores-passphrase', false);
    expect(state).toBe('unknown');
    expect(await copies()).toMatchObject([{ password }, { source: 'unconfirmed' }]);

    const at = toInstant(server.clock.now());
    const passphrases = [{ band, ssid, password, serial: null, source: 'typed', at }];
    await home.call(wifiRoutes.savePassphrases, { body: { passphrases } });
    await home.until(async () => (await home.get(id)).state !== 'unknown');
    expect(await home.get(id)).toMatchObject({ state: 'failed', problem: 'not-applied' });
    expect(await copies()).toMatchObject([{ password }]);
  });

  test('remembers a channel that the customer fixed, until they hand it back', async () => {
    const chosen = () => userChosenChannelBands(server.db, 'home-ftth');
    await home.run(wifi({ band: '2.4', channel: 1 }));
    expect(await chosen()).toEqual(['2.4']);
    await home.run({ kind: 'optimise' });
    expect(await chosen()).toEqual([]);
  });

  test('of the optimiser gives way to anything that the customer is doing', async () => {
    const { mac } = home.wifiDevice();
    const { id } = await home.submit({ kind: 'block', mac, blocked: true });
    const nightly = { id: randomUUID(), lineId: 'home-ftth', origin: 'optimiser' };
    await expect(
      submitOperation(server.services, { ...nightly, request: { kind: 'optimise' } }),
    ).rejects.toMatchObject(conflict('change-running'));
    await home.finish(id);
  });

  test('is refused when it breaks a rule, and belongs to one line only', async () => {
    const invalid = { code: 'invalid' };
    await expect(home.submit(wifi({ band: '5', password: '1234567' }))).rejects.toMatchObject(
      invalid,
    );
    await expect(home.submit(RESTART, 'x')).rejects.toMatchObject(invalid);
    const [{ id: operationId }] = await home.call(routes.list);
    await expect(family.call(routes.get, { params: { operationId } })).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('firmware', () => {
  const offer = async (line) => (await line.call(routes.status)).firmware?.version ?? null;

  test('is offered only to the models and versions that the catalogue lists', async () => {
    const office = await onLine(server, 'office', 'office-ftth');
    const { model, firmware } = office.modem.modem();
    const list = (models, fromVersions) =>
      server.operator(routes.saveFirmwareImage, {
        params: { file: 'next.bin' },
        body: { version: '9', models, fromVersions },
      });
    await list([model], ['0.1']);
    expect(await offer(office)).toBeNull();
    await list(['Another box'], [firmware]);
    await expect(office.submit({ kind: 'firmware', version: '9' })).rejects.toMatchObject({
      details: { reason: 'no-firmware' },
    });
    await list([model], [firmware]);
    expect(await offer(office)).toBe('9');
    await server.operator(routes.withdrawFirmwareImage, { params: { file: 'next.bin' } });
    expect(await offer(office)).toBeNull();
  });

  test('holds off every change from any phone until the version has changed', async () => {
    const version = await offer(home);
    const { id } = await home.submit({ kind: 'firmware', version });
    const other = await onLine(server, 'home', 'home-ftth');
    const held = conflict('update-running');
    await expect(other.submit({ kind: 'firmware', version })).rejects.toMatchObject(held);
    await expect(other.submit(wifi({ band: '5', ssid: 'A' }))).rejects.toMatchObject(held);
    const body = phoneJob('home-ftth', RESTART).operation;
    await expect(other.call(routes.lease, { body })).rejects.toMatchObject(held);

    expect((await home.finish(id)).result.firmware.after).toBe(version);
    expect(await offer(home)).toBeNull();
    expect((await home.run({ kind: 'firmware', version })).result.unchanged).toBe(true);
    expect(home.modem.counts.updates).toBe(1);
  });
});

function phoneJob(lineId, request) {
  const identity = { id: randomUUID(), lineId, route: 'local', origin: 'customer' };
  return createJob({ ...identity, request }, server.clock.now());
}

function doneReport(job) {
  const operation = endOperation(job.operation, 'done', null, server.clock.now());
  return { ...jobRecord(job), operation: { ...operation, revision: 3 } };
}

describe("a phone's operation", () => {
  test('holds the line until its lease runs out, and its late report still counts', async () => {
    const job = phoneJob('family-fttc', { kind: 'firmware', version: '2' });
    await family.call(routes.lease, { body: job.operation });
    await family.call(routes.lease, { body: job.operation });
    await server.advance(29 * MINUTE);
    await expect(family.submit(RESTART)).rejects.toMatchObject(conflict('update-running'));
    await server.advance(3 * MINUTE);
    expect(await family.get(job.operation.id)).toMatchObject({ problem: 'phone-silent' });

    const stale = { ...jobRecord(job), operation: { ...job.operation, revision: 2 } };
    for (const body of [doneReport(job), stale, doneReport(job)]) {
      await family.call(routes.report, { body });
    }
    expect(await family.call(routes.list)).toMatchObject([{ state: 'done', route: 'local' }]);
  });

  test('is settled from the modem once its phone has gone, or by any phone that reads it', async () => {
    const line = await onLine(server, 'family', 'family-adsl');
    const lease = async (request) => {
      const { operation } = phoneJob('family-adsl', request);
      await line.call(routes.lease, { body: operation });
      return operation;
    };
    const update = await lease({ kind: 'firmware', version: '9' });
    line.modem.updateFirmware('9');
    await server.advance(3 * MINUTE);
    await line.call(lineRoutes.snapshot, { query: { wake: 'now' } });
    expect((await line.finish(update.id)).state).toBe('done');

    const { id: operationId, result } = await lease(RESTART);
    for (const [state, problem] of [
      ['failed', 'not-applied'],
      ['done', null],
    ]) {
      await line.call(routes.settle, { params: { operationId }, body: { state, problem, result } });
    }
    expect((await line.get(operationId)).state).toBe('failed');
  });

  test("cannot take over the server's, speak for another line or promise a timer", async () => {
    const remote = await family.run(wifi({ band: 'guest', enabled: false }));
    const takeover = doneReport(phoneJob('family-fttc', RESTART));
    takeover.operation.id = remote.id;
    const timed = { ...wifi({ band: 'guest', enabled: true }), guestHours: 1 };
    const refusals = [
      takeover,
      doneReport(phoneJob('home-ftth', RESTART)),
      doneReport(phoneJob('family-fttc', timed)),
    ];
    const codes = await Promise.all(
      refusals.map((body) => family.call(routes.report, { body }).catch(({ code }) => code)),
    );
    expect(codes).toEqual(['conflict', 'invalid', 'invalid']);
  });

  test('pages through the activity list without losing those of the same instant', async () => {
    const line = await onLine(server, 'company', 'company-ftth');
    for (let count = 0; count < ACTIVITY_PAGE_SIZE + 2; count++) {
      await line.call(routes.report, { body: doneReport(phoneJob('company-ftth', RESTART)) });
    }
    const first = await line.call(routes.list);
    const query = { before: first.at(-1).startedAt, beforeId: first.at(-1).id };
    const ids = [...first, ...(await line.call(routes.list, { query }))].map(({ id }) => id);
    expect(new Set(ids).size).toBe(ACTIVITY_PAGE_SIZE + 2);
    expect(ids).toHaveLength(ACTIVITY_PAGE_SIZE + 2);
  });
});

describe('a timer', () => {
  const guest = (enabled) => wifi({ band: 'guest', enabled });
  const guestOn = () => family.network('guest').enabled;
  const timers = async () => (await family.call(routes.status)).timers;

  test('ends the guest network on time, whatever else is edited meanwhile', async () => {
    const { finishedAt } = await family.run({ ...guest(true), guestHours: 2 });
    const [{ target, endsAt }] = await timers();
    expect(target).toBe('guest');
    expect((Date.parse(endsAt) - Date.parse(finishedAt)) / HOUR).toBeCloseTo(2, 2);
    await family.run(wifi({ band: 'guest', password: 'north;south9' }));

    await server.advance(Date.parse(endsAt) - server.clock.now() - 10 * SECOND);
    expect(guestOn()).toBe(true);
    await family.until(async () => (await timers()).length === 0);
    expect(guestOn()).toBe(false);
    expect(server.clock.now() - Date.parse(endsAt)).toBeLessThan(MINUTE);
  });

  test('keeps trying while the modem is away, as one entry in the activity list', async () => {
    const { mac } = family.wifiDevice();
    await family.run({ kind: 'block', mac, blocked: true, pauseMinutes: 15, name: ODD_NAME });
    family.modem.setFault('line-cut');
    await server.advance(15 * MINUTE);
    const tries = async () =>
      (await family.call(routes.list)).filter(
        ({ origin, request }) => origin === 'timer' && request.mac,
      );
    await family.until(async () => (await tries())[0]?.state === 'failed');

    family.modem.setFault('line-cut', false);
    await family.until(async () => (await tries())[0]?.state === 'done');
    expect(family.modem.blockedMacs()).toEqual([]);
    expect(await tries()).toMatchObject([{ state: 'done', request: { mac } }]);
  });

  test('is cancelled by a later change, but not by the late report of an earlier one', async () => {
    const earlier = phoneJob('family-fttc', guest(false));
    await server.advance(MINUTE);
    await family.run({ ...guest(true), guestHours: 1 });
    await family.call(routes.report, { body: doneReport(earlier) });
    expect(await timers()).toHaveLength(1);

    await family.run(guest(true));
    expect(await timers()).toEqual([]);
    await server.advance(2 * HOUR);
    expect(guestOn()).toBe(true);
  });

  test('is cancelled from a phone whose clock is behind', async () => {
    const job = phoneJob('family-fttc', guest(true));
    await server.advance(HOUR);
    await family.run({ ...guest(true), guestHours: 1 });
    await family.call(routes.lease, { body: job.operation });
    await family.call(routes.report, { body: doneReport(job) });
    expect(await timers()).toEqual([]);
  });

  test('is not set by a change that failed', async () => {
    family.modem.setFault('line-cut');
    const { mac } = family.wifiDevice();
    const pause = { kind: 'block', mac, blocked: true, pauseMinutes: 5 };
    expect(await family.run(pause)).toMatchObject({ state: 'failed', problem: 'unreachable' });
    expect((await family.call(peopleRoutes.household)).addresses).toEqual([]);
    family.modem.setFault('line-cut', false);
  });
});
