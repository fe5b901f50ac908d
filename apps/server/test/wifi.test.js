import { randomUUID } from 'node:crypto';
import {
  backupToOffer,
  DAY,
  lineRoutes,
  MAX_MANUAL_BACKUPS,
  MINUTE,
  operationRoutes,
  planRestore,
  SECOND,
  toInstant,
  wifiRoutes,
} from '@modem/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import formatOne from '../../../packages/core/test/wifi/fixtures/backup-format-1.json';
import { wifiBackups } from '../src/features/wifi/schema';
import { onLine, wifi } from './support/operations';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const snapshotOf = (line) => line.call(lineRoutes.snapshot, { query: { wake: 'now' } });
const open = (line, backupId) => line.call(wifiRoutes.backup, { params: { backupId } });

async function backUp(line, backupId = randomUUID()) {
  const { modem, networks } = await snapshotOf(line);
  const { model, serial } = modem;
  const body = { at: toInstant(server.clock.now()), model, serial, networks, passwords: {} };
  return line.call(wifiRoutes.createBackup, { params: { backupId }, body });
}

test('a backup is offered to a replacement of another make, and restored onto it', async () => {
  const line = await onLine(server, 'home', 'home-ftth');
  const { ssid, password } = line.network('5');
  await line.run({ ...wifi({ band: 'guest', enabled: true }), guestHours: 1 });
  const { id } = await backUp(line);
  await server.flip('home-ftth', 'modem', 'replace');
  await server.advance(MINUTE);
  expect(await line.call(wifiRoutes.passphrases)).toEqual([]);
  expect((await line.call(operationRoutes.status)).timers).toEqual([]);

  const { modem, networks, capabilities } = await snapshotOf(line);
  const offered = async () => backupToOffer(await line.call(wifiRoutes.backups), modem.serial);
  expect((await offered()).id).toBe(id);
  await line.run(wifi({ band: '2.4', channel: 1 }));
  expect((await offered()).id, 'after an unrelated change').toBe(id);
  const factoryName = line.network('5').ssid;
  const { changes, skipped } = planRestore(await open(line, id), {
    networks,
    capabilities,
    passwords: {},
  });
  expect(skipped).toEqual(['6']);
  expect((await line.run({ kind: 'restore', backupId: id, changes, skipped })).state).toBe('done');

  expect(line.network('5')).toMatchObject({ ssid, password });
  expect(line.network('guest').enabled, 'a timed guest network is not opened for good').toBe(false);
  const [after, before] = await line.call(wifiRoutes.backups);
  expect([after.reason, before.reason]).toEqual(['after-change', 'before-restore']);
  expect(before.networks[0]).toMatchObject({ ssid: factoryName, hasPassword: false });
  expect(await offered()).toBeNull();
});

test('a customer who never made a backup gets one when the modem is replaced', async () => {
  const line = await onLine(server, 'family', 'family-fwa');
  const { ssid, password } = line.network('2.4');
  await server.flip('family-fwa', 'modem', 'replace-fritz');
  const offered = backupToOffer(await line.call(wifiRoutes.backups), line.modem.modem().serial);
  expect(offered.reason).toBe('before-replacement');
  expect((await open(line, offered.id)).networks[0]).toMatchObject({ ssid, password });
});

test('a backup has no password until one is known, and lists never show it', async () => {
  const line = await onLine(server, 'family', 'family-adsl');
  const first = await backUp(line);
  expect(first.networks.map(({ hasPassword }) => hasPassword)).not.toContain(true);

  const { band, ssid, password } = line.network('2.4');
  const typed = { band, ssid, password, serial: null, source: 'typed' };
  const save = (...passphrases) => line.call(wifiRoutes.savePassphrases, { body: { passphrases } });
  await save({ ...typed, at: toInstant(server.clock.now()) });
  await save({ ...typed, password: 'an-older-one', at: toInstant(server.clock.now() - DAY) });
  expect((await open(line, (await backUp(line)).id)).networks[0].password).toBe(password);
  expect(JSON.stringify(await line.call(wifiRoutes.backups))).not.toContain(password);
});

test("a copy from a phone whose clock is ahead does not outrank the server's later write", async () => {
  const line = await onLine(server, 'family', 'family-fttc');
  const { band, ssid, password } = line.network('5');
  const at = toInstant(server.clock.now() + DAY);
  const passphrases = [{ band, ssid, password, serial: null, source: 'read', at }];
  await line.call(wifiRoutes.savePassphrases, { body: { passphrases } });
  await line.run(wifi({ band, password: 'north;south9' }));
  const copies = await line.call(wifiRoutes.passphrases);
  expect(copies.filter((copy) => copy.band === band)).toMatchObject([{ password: 'north;south9' }]);

  await line.run(wifi({ band, channel: 44 }));
  const [{ networks }] = await line.call(wifiRoutes.backups);
  expect(networks.map(({ changed }) => changed)).toEqual([[], ['channel'], []]);
});

test('manual backups are made once for each id or tap, and never deleted to make room', async () => {
  const line = await onLine(server, 'office', 'office-ftth');
  const backupId = randomUUID();
  await backUp(line, backupId);
  expect((await backUp(line)).id, 'a double tap').toBe(backupId);
  const later = () => {
    server.clock.advance(10 * SECOND);
    return backUp(line);
  };
  for (let count = 1; count < MAX_MANUAL_BACKUPS; count++) await later();
  await expect(later()).rejects.toMatchObject({ details: { reason: 'backups-full' } });
  await line.call(wifiRoutes.deleteBackup, { params: { backupId } });
  await later();
  expect(await line.call(wifiRoutes.backups)).toHaveLength(MAX_MANUAL_BACKUPS);
});

test('a backup stored in format 1 opens', async () => {
  const line = await onLine(server, 'company', 'company-ftth');
  await server.db.insert(wifiBackups).values({
    lineId: 'company-ftth',
    id: 'format-1',
    createdAt: new Date(0),
    reason: 'manual',
    sealedContent: server.services.secrets.seal(JSON.stringify(formatOne)),
  });
  expect((await open(line, 'format-1')).networks).toEqual(formatOne.networks);
});
