import { ALL_PARTS, ModemError, readingSchema } from '@modem/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  envelope,
  fault,
  list,
  scriptedModem,
  URL_OF_MODEM,
  USUAL_FILES,
  withHosts,
  withMesh,
} from './support.js';

const HTML = '<!DOCTYPE html><html><body>Log in</body></html>';
const DESCRIPTION = USUAL_FILES['/tr64desc.xml'];

test.each([
  [HTML, 'is an HTML page'],
  ['', 'is empty'],
  ['{"ok":true}', 'is not XML'],
  [DESCRIPTION.slice(0, 300), 'is truncated'],
  ['<error><code>100002</code></error>', "not a modem's description"],
  [{ status: 404, text: HTML }, 'HTTP 404'],
])('a wrong description names its cause', async (reply, cause) => {
  const { driver } = scriptedModem({ files: { '/tr64desc.xml': reply } });
  for (const attempt of [() => driver.identify(), () => driver.read(ALL_PARTS)]) {
    await expect(attempt()).rejects.toMatchObject({
      code: 'malformed',
      message: expect.stringContaining(cause),
    });
  }
});

test.each([
  ['modem', { actions: { 'DeviceInfo#GetInfo': HTML } }, 'the reply to GetInfo is an HTML page'],
  ['devices', withHosts('<List><Item><MACAdd'), 'the host list is truncated'],
  ['devices', withHosts(DESCRIPTION), 'the host list is XML, but not a list'],
  [
    'devices',
    { actions: { 'Hosts#GetHostNumberOfEntries': { HostNumberOfEntries: 1e9 } } },
    'up to 4096',
  ],
  ['repeaters', withMesh('{"nodes":[{"uid'), 'the mesh list is truncated'],
  ['repeaters', withMesh(HTML), 'the mesh list is an HTML page'],
  ['repeaters', withMesh('[]'), 'not a list of nodes'],
])('a bad reply for %s names its cause', async (part, script, cause) => {
  const actions = { 'Hosts#GetHostNumberOfEntries': fault(606), ...script.actions };
  await expect(scriptedModem({ ...script, actions }).read(part)).rejects.toThrow(cause);
});

/** Either a reading that fits the contract, or one line that holds no session id. */
async function expectOrderly(modem, parts) {
  try {
    readingSchema.parse(await modem.driver.read(parts));
  } catch (error) {
    expect(error).toBeInstanceOf(ModemError);
    expect(error.message).not.toMatch(/\n|sid=/);
  }
  expect(modem.urls.filter((url) => new URL(url).origin !== URL_OF_MODEM)).toEqual([]);
}

const damaged = (text) =>
  fc
    .tuple(
      fc.nat(text.length),
      fc.nat(40),
      fc.oneof(fc.string(), fc.constantFrom('<a>', '</', '&', '"')),
    )
    .map(([at, cut, junk]) => text.slice(0, at) + junk + text.slice(at + cut));

test('a damaged description never escapes as another kind of error', () =>
  fc.assert(
    fc.asyncProperty(damaged(DESCRIPTION), (text) =>
      expectOrderly(scriptedModem({ files: { '/tr64desc.xml': text } }), ALL_PARTS),
    ),
  ));

const FIELDS =
  `UpTime ModelName WANAccessType PhysicalLinkStatus Status ConnectionStatus Uptime SSID Enable
  Channel PossibleChannels BeaconType BSSID Layer1DownstreamMaxBitRate DownstreamNoiseMargin SignalRSRP0
  OpticalSignalLevel ByteReceiveRate TotalBytesSent TotalBytesReceived VoIPNumber MACAddress Active
  InterfaceType X_AVM-DE_Speed X_AVM-DE_FrequencyBand X_AVM-DE_APType X_AVM-DE_VoIPStatus`.split(
    /\s+/,
  );
const value = fc.oneof(
  fc.string(),
  fc.integer({ min: -200, max: 200 }),
  fc.constantFrom(
    'Up',
    'DSL',
    'X_AVM-DE_Fiber',
    'X_AVM-DE_LTE',
    'Connected',
    'guest',
    'constructor',
    '02:00:00:00:01:01',
    '9'.repeat(400),
    { a: 1 },
    [1, 2],
  ),
);
const fields = fc.record(Object.fromEntries(FIELDS.map((name) => [name, value])), {
  requiredKeys: [],
});

test('any values in any fields give a reading that fits the contract', () =>
  fc.assert(
    fc.asyncProperty(fields, fc.array(fields, { maxLength: 3 }), async (answer, hosts) => {
      const named = Object.fromEntries(
        Object.entries(answer).map(([name, text]) => [`New${name}`, text]),
      );
      const anyAction = ({ action }) => envelope({ [`${action}Response`]: named });
      const { files, actions } = withHosts(list(hosts));
      const everything = new Proxy(actions, {
        get: (known, key) => known[key] ?? (key.includes('Path') ? undefined : anyAction),
      });
      await expectOrderly(scriptedModem({ files, actions: everything }), ALL_PARTS);
    }),
    { numRuns: 60 },
  ));

test('any path that the modem gives is fetched from the modem', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.string(),
        fc.webUrl(),
        fc.constantFrom('@a.invalid', '\\\\a.invalid', '.a.invalid', ':1/'),
      ),
      (X_HostListPath) =>
        expectOrderly(
          scriptedModem({ actions: { 'Hosts#X_AVM-DE_GetHostListPath': { X_HostListPath } } }),
          ['devices'],
        ),
    ),
  ));

test('any mesh, loops included, gives a tree', () => {
  const uid = fc.nat(5).map(String);
  const link = fc.record({
    state: fc.constantFrom('CONNECTED', 'CONNECTED', 'DISCONNECTED'),
    node_1_uid: uid,
    node_2_uid: uid,
    rx_rcpi: fc.jsonValue({ maxDepth: 1 }),
    cur_data_rate_tx: value,
  });
  const port = fc.record({ type: fc.constantFrom('LAN', 'WLAN', '?'), node_links: fc.array(link) });
  const node = fc.record({
    uid,
    mesh_role: fc.constantFrom('master', 'slave', 'slave', 'unknown'),
    node_interfaces: fc.array(port, { maxLength: 2 }),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(node), async (nodes) => {
      const reading = await scriptedModem(
        withMesh(JSON.stringify({ nodes }), withHosts(list([]))),
      ).driver.read(['repeaters']);
      const { repeaters } = readingSchema.parse(reading);
      const parents = new Map(repeaters.map(({ id, parentId }) => [id, parentId]));
      expect(parents.size).toBe(repeaters.length);
      for (const { id } of repeaters) {
        expect(repeaters.reduce((at) => (at === null ? null : parents.get(at)), id)).toBeNull();
      }
    }),
  );
});
