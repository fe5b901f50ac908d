import { accountRoutes, modemReportRoutes, settingRoutes } from '@modem/core';
import { mapDevice } from '@modem/drivers/tr069';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { onLine } from './support/operations';
import { startTestServer } from './support/server';

let server, line;
beforeAll(async () => {
  server = await startTestServer({ env: { FEATURES_OFF: 'dns, reconnect' } });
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
  expect(record.featuresOff).toEqual(['dns', 'reconnect']);
  for (const request of [
    { kind: 'reconnect' },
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
