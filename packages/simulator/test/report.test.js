import { randomBytes } from 'node:crypto';
import { formatModemReport, modemReportSchema, toSnapshot } from '@modem/core';
import { recordLan, replayLan } from '@modem/drivers';
import {
  createAcsClient,
  mapDevice,
  mapSettings,
  parseDump,
  rootOf,
  toDeviceReport,
} from '@modem/drivers/tr069';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { capture, captureNames, noCaptures } from '../../../test-support/captures.js';
import * as simulator from '../src';

const IDENTIFYING =
  /^(serial|mac|macs|bssid|ssid|name|ip|id|parentId|repeaterId|wanAddress|registrar|userName|number|\w*[dD]nsServers|lanAddress|ipv6Address|internalClient|cellId)$/;

/** A snapshot with each identifier numbered as it appears, so that only their pattern is compared. */
function patternOf({ reading, settings }) {
  const seen = [];
  const numbered = (text) =>
    text && (seen.includes(text) ? seen.indexOf(text) + 1 : seen.push(text));
  const { verdict, ...rest } = toSnapshot(reading, null, 0);
  return JSON.parse(
    JSON.stringify({ ...rest, settings, codes: verdict.findings.map(({ code }) => code) }),
    (key, value) => (IDENTIFYING.test(key) ? [value].flat().map(numbered) : value),
  );
}

const throughFile = (report) => modemReportSchema.parse(JSON.parse(formatModemReport(report)));
const readDevice = (device) => ({
  reading: mapDevice(device).reading,
  settings: mapSettings(rootOf(device)),
});
const replay = (report) => (report.device ? readDevice(report.device) : replayLan(report));

async function recordAtHome(home, { drop, credential = home.modem().credential } = {}) {
  const { url, http } = simulator.connectLan(home, { drop });
  return recordLan(home.modem().lan, { url, http, credential, clock: home.clock, randomBytes });
}

const recordOnAcs = (dataModel) => async (home) => {
  const acs = simulator.createSimulatedAcs(home.clock);
  const id = acs.addHome(home, { dataModel });
  const { url, http } = simulator.connectFace(acs.face);
  const client = createAcsClient({ url, http, clock: home.clock });
  await home.clock.run(client.driver(id).read(['modem', 'line', 'networks', 'devices', 'voice']));
  await home.clock.run(client.driver(id).readPassphrases());
  await home.clock.run(client.driver(id).readSettings());
  const device = await client.readTree(id);
  return { report: toDeviceReport(device), outcome: readDevice(device) };
};

const homeOf = (spec) => simulator.createHome(spec, simulator.createTestClock());

const planted = fc.oneof(
  fc.string({ minLength: 9, maxLength: 20 }).map((text) => `Zq${text}xJ`),
  fc.stringMatching(/^[2-9]\d{11}$/),
  fc.constantFrom('Device.Passw0rd', '2031-02-03T04:05:06Z', '84.17.52.201'),
);

describe.each([
  ['tr064', simulator.ftthHome, recordAtHome],
  ['hilink', simulator.fwaHome, recordAtHome],
  ['TR-181', simulator.ftthHome, recordOnAcs('TR-181')],
  ['TR-098', simulator.fttcHome, recordOnAcs('TR-098')],
])('a report of %s', (_kind, preset, record) => {
  test('replays to the same snapshot', async () => {
    const home = homeOf(preset());
    home.router.add('ports', {
      protocol: 'UDP',
      externalPort: 3074,
      internalPort: 3074,
      internalClient: home.devices()[0].ip,
      enabled: true,
      name: 'Console',
    });
    const { report, outcome } = await record(home);
    expect(outcome.settings.portMappings).toHaveLength(1);
    expect(patternOf(await replay(throughFile(report)))).toEqual(patternOf(outcome));
  });

  test('holds none of the secrets and identifiers that were planted', () =>
    fc.assert(
      fc.asyncProperty(fc.array(planted, { minLength: 10, maxLength: 10 }), async (texts) => {
        const [ssid, password, guestSsid, guestPassword, login, serial, name, ...sip] = texts;
        const spec = preset();
        const home = homeOf({
          ...spec,
          wifi: { ssid, password, guestSsid, guestPassword },
          modem: { ...spec.modem, serial, credential: { username: 'fritz7391', password: login } },
          devices: spec.devices.map((device) => ({ ...device, name })),
          repeaters: spec.repeaters.map((repeater) => ({ ...repeater, name })),
          voice: {
            number: sip[0],
            userName: sip[1],
            password: sip[2],
            registrar: 'sip.home.example',
          },
        });
        const { report, outcome } = await record(home);
        expect(outcome.reading.devices).not.toHaveLength(0);
        const addresses = [home.modem(), ...home.devices(), ...home.networks()].flatMap(
          ({ mac, bssid, ip }) => [mac, bssid, ip],
        );
        const bare = (text) => text.replace(/&(amp;)*(\w+|#\d+);|[^a-z\d.]/gi, '').toLowerCase();
        const file = bare(formatModemReport(report));
        const wanted = [
          ...texts,
          ...addresses,
          home.line().wanAddress,
          'fritz7391',
          'sip.home.example',
        ];
        const telling = wanted
          .filter(Boolean)
          .map(bare)
          .filter((text) => text.length > 3);
        expect(telling.filter((text) => file.includes(text))).toEqual([]);
      }),
      { numRuns: 8 },
    ));
});

test('a reply that never came is missing from the replay too', async () => {
  const drop = ({ path }) => path === '/meshlist.lua' && 'reply';
  const { report, outcome } = await recordAtHome(homeOf(simulator.ftthHome()), { drop });
  expect(outcome.reading.devices.filter(({ rssiDbm }) => rssiDbm)).toEqual([]);
  expect(patternOf(await replay(throughFile(report)))).toEqual(patternOf(outcome));
});

test('a modem that refuses the login still gives a report', async () => {
  const credential = { username: null, password: 'not-the-one' };
  const { report } = await recordAtHome(homeOf(simulator.fwaHome()), { credential });
  expect(report.replies).not.toHaveLength(0);
  await expect(replay(throughFile(report))).rejects.toMatchObject({ code: 'login-refused' });
});

test.each([
  '<response><Owner id="Rossi">Rossi</Owner><!-- Rossi -->Rossi<X><![CDATA[Rossi]]></X></response>',
  '<response><Contact>3355512345</Contact><WpsPin>4821</WpsPin><cell_id>4821</cell_id></response>',
  '<response><WifiWpapsk>a<Rossi</WifiWpapsk>',
  '{"owner":["Rossi",3355512345]}',
  '<html><body>Rossi</body></html>',
  'Rossi',
])('a reply that we do not know gives nothing away: %s', async (body) => {
  const http = async () => ({ status: 200, headers: {}, bytes: Buffer.from(body) });
  const options = { url: 'http://modem.invalid', credential: null, http, randomBytes };
  const { report } = await recordLan('hilink', { ...options, clock: simulator.createTestClock() });
  expect(report.replies).not.toHaveLength(0);
  expect(formatModemReport(report)).not.toMatch(/Rossi|3355512345|4821/);
});

describe.skipIf(noCaptures)('real dumps', () => {
  test.each(captureNames('dumps').filter((file) => file.endsWith('.csv')))('%s', (file) => {
    const device = parseDump(capture(`dumps/${file}`));
    const report = throughFile(toDeviceReport(device));
    expect(patternOf(replay(report))).toEqual(patternOf(readDevice(device)));
  });
});
