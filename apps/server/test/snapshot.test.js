import { accountRoutes, lineRoutes, MINUTE, operationRoutes, SECOND } from '@modem/core';
import { AcsError } from '@modem/drivers/tr069';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { findLine } from '../src/features/lines/records';
import { replaceModem } from '../src/features/lines/replace-modem';
import { createWake } from '../src/features/readings/wake';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const snapshot = (phone, wake, id = phone.lineId) =>
  phone.call(lineRoutes.snapshot, { params: { id }, query: { wake } });
const observedMs = ({ parts }) => Date.parse(parts.modem.observedAt);

describe('the snapshot', () => {
  test("shows each of the demo's lines its own modem", async () => {
    for (const { id, accountId, home } of server.lines) {
      const { modem, line } = await snapshot(await server.signIn(accountId), 'now', id);
      expect(modem).toMatchObject({ model: home.modem().model, serial: home.modem().serial });
      expect(line.state).toBe('up');
    }
  });

  test('has twenty watchers share one wake every 25 s', async () => {
    const phone = await server.signIn('home');
    await snapshot(phone, 'now');
    const wakes = vi.spyOn(server.services.acs, 'driver');
    const watchTogether = async () => {
      await Promise.all(Array.from({ length: 20 }, () => snapshot(phone, 'watch')));
      await server.services.jobs.settled();
    };

    server.clock.advance(24 * SECOND);
    await watchTogether();
    expect(wakes).toHaveBeenCalledTimes(0);
    server.clock.advance(2 * SECOND);
    await snapshot(phone, 'never');
    expect(wakes).toHaveBeenCalledTimes(0);
    await watchTogether();
    expect(wakes).toHaveBeenCalledTimes(1);
    expect(observedMs(await snapshot(phone, 'never'))).toBeGreaterThan(server.clock.now() - SECOND);
  });

  test("counts the 25 s from another instance's wake, not from being turned away", async () => {
    const line = await findLine(server.db, 'home-ftth');
    const [first, second] = [createWake(server.services), createWake(server.services)];
    server.clock.advance(MINUTE);
    const wakes = vi.spyOn(server.services.acs, 'driver');

    await first(line, 'watch');
    server.clock.advance(24 * SECOND);
    await second(line, 'watch');
    await server.services.jobs.settled();
    expect(wakes).toHaveBeenCalledTimes(1);
    server.clock.advance(2 * SECOND);
    await second(line, 'watch');
    await server.services.jobs.settled();
    expect(wakes).toHaveBeenCalledTimes(2);
  });

  test('keeps the last reading of a silent modem, and says that it is silent', async () => {
    const phone = await server.signIn('office');
    const before = await snapshot(phone, 'now');
    await server.flip(phone.lineId, 'line', 'cut');
    server.clock.advance(MINUTE);
    const after = await snapshot(phone, 'now');
    expect(after.facts.contact).toBe('silent');
    expect(after.modem).toEqual(before.modem);

    await server.flip(phone.lineId, 'line', 'up');
    server.clock.advance(MINUTE);
    expect((await snapshot(phone, 'now')).facts.contact).toBe('answering');
  });

  test("does not blame the modem for the ACS's outage, nor wait on a hung ACS", async () => {
    const phone = await server.signIn('family');
    const before = await snapshot(phone, 'now');
    let fail;
    const hung = new Promise((_, reject) => (fail = reject));
    vi.spyOn(server.services.acs, 'driver').mockReturnValue({ read: () => hung });
    server.clock.advance(MINUTE);

    expect((await snapshot(phone, 'now')).modem).toEqual(before.modem);
    fail(new AcsError('unreachable', 'cannot connect to the ACS'));
    await server.services.jobs.settled();
    expect((await snapshot(phone, 'never')).facts.contact).toBe('answering');
  });

  test('shows nothing of the old modem once it is replaced', async () => {
    const phone = await server.signIn('company');
    await snapshot(phone, 'now');
    await server.flip(phone.lineId, 'modem', 'replace');
    expect((await snapshot(phone, 'never')).modem).toBeNull();
    expect((await snapshot(phone, 'watch')).modem.manufacturer).toBe('TP-Link');
    expect(await phone.call(accountRoutes.lanAccess)).toMatchObject({
      driver: null,
      credential: null,
    });
  });

  test('reads a new modem at once, though a late request asked for the old one', async () => {
    const phone = await server.signIn('company');
    const outdated = await findLine(server.db, phone.lineId);
    await server.flip(phone.lineId, 'modem', 'replace-fritz');
    await createWake(server.services)(outdated, 'now');
    await server.services.jobs.settled();
    expect((await snapshot(phone, 'now')).modem?.manufacturer).toBe('AVM');
  });

  test("reads a new modem at once, though it took over the old one's ACS id", async () => {
    const phone = await server.signIn('company');
    await snapshot(phone, 'now');
    const line = await findLine(server.db, phone.lineId);
    server.clock.advance(2 * SECOND);
    await replaceModem(server.services, line.id, { ...line, lanPassword: null });
    expect((await snapshot(phone, 'never')).modem).toBeNull();
    expect((await snapshot(phone, 'now')).modem).not.toBeNull();
  });

  const params = { id: 'family-adsl', operationId: 'late-restart' };
  test.each([
    ['a wake', (phone) => snapshot(phone, 'watch', params.id)],
    [
      'a change',
      (phone) => phone.call(operationRoutes.submit, { params, body: { kind: 'restart' } }),
    ],
  ])('drops what %s reads from a modem that is replaced meanwhile', async (_, begin) => {
    const phone = await server.signIn('family');
    await snapshot(phone, 'now', params.id);
    server.clock.advance(MINUTE);
    const { acs, jobs } = server.services;
    const driver = acs.driver((await findLine(server.db, params.id)).acsId);
    async function read(parts) {
      const reading = await driver.read(parts);
      await server.flip(params.id, 'modem', 'replace');
      return reading;
    }
    vi.spyOn(acs, 'driver').mockReturnValue({ ...driver, read });

    await begin(phone);
    await jobs.settled();
    expect((await snapshot(phone, 'never', params.id)).modem).toBeNull();
  });
});

describe('LAN access', () => {
  test("gives the owner the modem's address, identity and login", async () => {
    const phone = await server.signIn('home');
    await snapshot(phone, 'now');
    const { serial, credential } = server.home(phone.lineId).modem();
    const access = await phone.call(accountRoutes.lanAccess);
    expect(access).toMatchObject({ driver: 'tr064', serial, credential, callerAtHome: true });
    expect(access.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    expect(access.macs).toContain(server.home(phone.lineId).networks()[0].bssid);
  });

  test.each([
    ['phone', 'away', 'home'],
    ['lan-modem', 'stranger', 'ours'],
  ])('the caller is not at home while %s is %s', async (control, value, normal) => {
    const phone = await server.signIn('home');
    await server.flip(phone.lineId, control, value);
    expect((await phone.call(accountRoutes.lanAccess)).callerAtHome).toBe(false);
    await server.flip(phone.lineId, control, normal);
  });

  test('an address from an old reading proves nothing', async () => {
    const phone = await server.signIn('home');
    server.clock.advance(20 * MINUTE);
    expect((await phone.call(accountRoutes.lanAccess)).callerAtHome).toBe(false);
  });
});
