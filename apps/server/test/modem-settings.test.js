import {
  accountRoutes,
  historyRoutes,
  lineRoutes,
  MINUTE,
  modemReportRoutes,
  planSettingsRestore,
  pushRoutes,
  settingRoutes,
  settingsToOffer,
  toInstant,
  usedBytes,
  wifiRoutes,
} from '@modem/core';
import { mapDevice } from '@modem/drivers/tr069';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendAllowanceAlerts } from '../src/features/history/data-use';
import { onLine } from './support/operations';
import { startTestServer } from './support/server';

let server, line;
beforeAll(async () => {
  server = await startTestServer({ env: { FEATURES_OFF: 'dns, reconnect, hidden-name' } });
  line = await onLine(server, 'home', 'home-ftth');
});
afterAll(() => server.close());

test('a port that the server forwards is then among the settings', async () => {
  const internalClient = line.wifiDevice().ip;
  const add = {
    protocol: 'TCP',
    externalPort: 25_565,
    externalEndPort: null,
    internalPort: 25_565,
    internalClient,
    enabled: true,
    name: null,
  };
  const edits = [{ type: 'port-forwarding', remove: null, add }];
  expect(await line.run({ kind: 'settings', edits })).toMatchObject({ state: 'done' });
  await server.advance(2000);
  expect((await line.call(settingRoutes.settings)).settings.portMappings).toEqual([add]);
});

test('what the operator has switched off is told to the phone, and refused', async () => {
  const [record] = await line.phone.call(accountRoutes.lines, {});
  expect(record.featuresOff).toEqual(['dns', 'reconnect', 'hidden-name']);
  for (const request of [
    { kind: 'reconnect' },
    { kind: 'wifi', changes: [{ band: '5', hidden: true }] },
    { kind: 'settings', edits: [{ type: 'dns', servers: [] }] },
  ]) {
    await expect(line.submit(request)).rejects.toMatchObject({ code: 'unsupported' });
  }
});

test('a modem report reads as the modem does, and names nothing of the home', async () => {
  const report = await line.call(modemReportRoutes.report);
  expect(mapDevice(report.device).reading.modem.model).toBe(line.modem.modem().model);
  const { ssid } = line.network('5');
  for (const text of [ssid, line.modem.modem().serial, line.wifiDevice().name]) {
    expect(JSON.stringify(report)).not.toContain(text);
  }
});

test('a month’s data is what the modem counted, and each alert comes once', async () => {
  const params = { token: 'phone' };
  await line.call(pushRoutes.register, { params });
  async function read() {
    await server.advance(20_000);
    const { traffic } = await line.call(lineRoutes.snapshot, { query: { wake: 'now' } });
    return {
      counter: traffic.rxBytes + traffic.txBytes,
      used: usedBytes((await line.call(historyRoutes.dataUse)).month),
    };
  }
  async function alerts() {
    await Promise.all([1, 2].map(() => sendAllowanceAlerts(server.services)));
    const pushes = await line.call(pushRoutes.pending, { params });
    return pushes.filter(({ kind }) => kind === 'allowance').map(({ data }) => data.percent);
  }
  line.modem.setFault('saturating-device');
  await read();
  const [first, second] = [await read(), await read()];
  expect(second.used - first.used).toBe(second.counter - first.counter);

  const body = { allowanceBytes: second.used + 1000, startDay: 1 };
  await line.call(historyRoutes.setDataPlan, { body });
  expect(await alerts()).toEqual(['80']);
  await line.call(historyRoutes.setDataPlan, { body });
  expect(await alerts()).toEqual(['80']);
  await read();
  expect(await alerts()).toEqual(['80', '100']);
  line.modem.setFault('saturating-device', false);
});

test('a change is backed up unasked, and its port moves to a replacement modem', async () => {
  async function readAndKeep() {
    await server.advance(2000);
    const { modem, devices } = await line.call(lineRoutes.snapshot, { query: { wake: 'now' } });
    const { settings } = await line.call(settingRoutes.settings);
    const { serial } = modem;
    await line.call(wifiRoutes.saveSettings, {
      body: { at: toInstant(server.clock.now()), serial, settings },
    });
    return {
      settings,
      devices,
      offer: settingsToOffer(await line.call(wifiRoutes.backups), serial),
    };
  }
  const { mac, ip } = line.modem.devices().find(({ link, active }) => active && link !== 'wifi');
  await readAndKeep();
  line.modem.router.replace('ports', [
    { externalPort: 8443, internalPort: 443, internalClient: ip, enabled: true },
  ]);
  expect((await readAndKeep()).offer).toBeNull();
  expect((await line.call(wifiRoutes.backups))[0]).toMatchObject({
    format: 2,
    settings: { ports: [{ mac }] },
  });

  await server.flip('home-ftth', 'modem', 'replace');
  await server.advance(6 * MINUTE);
  expect(line.modem.router.ports()).toEqual([]);
  const { offer, settings, devices } = await readAndKeep();
  const edits = planSettingsRestore(offer, settings, devices).flatMap((item) => item.edits);
  expect(await line.run({ kind: 'settings', edits })).toMatchObject({ state: 'done' });
  const internalClient = line.modem.devices().find((device) => device.mac === mac).ip;
  expect(line.modem.router.ports()).toMatchObject([{ externalPort: 8443, internalClient }]);
  expect((await readAndKeep()).offer).toBeNull();
});
