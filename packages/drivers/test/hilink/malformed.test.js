import { once } from 'node:events';
import { createServer } from 'node:http';
import { randomBytes } from 'node:crypto';
import { ALL_PARTS, ModemError, readingSchema, systemClock } from '@modem/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpTransport, lanDrivers } from '../../src';
import { ENDPOINTS } from '../../src/hilink/endpoints';
import { response, scripted } from './support';

const INFO = response({ DeviceName: 'B535', SoftwareVersion: '1.0' });
const BAD_REPLIES = [
  [INFO.slice(0, -20), /truncated/],
  ['', /empty/],
  ['<!DOCTYPE html><html><body>Log in</body></html>', /HTML/],
  ['{"DeviceName":"B535"}', /not XML/],
  ['<s:Envelope xmlns:s="x"><s:Body/></s:Envelope>', /not a HiLink reply/],
  ['<!DOCTYPE a [<!ENTITY b "c">]><response>&b;</response>', /document type/],
  [`<response>${'<a>'.repeat(5000)}${'</a>'.repeat(5000)}</response>`, /nested/],
  [response({ Hosts: '' }), /wrong kind/],
  [{ status: 500 }, /HTTP 500/],
];

async function expectOneLine(call, cause) {
  const error = await call.then(
    () => null,
    (failure) => failure,
  );
  expect(error).toMatchObject({ code: 'malformed', message: expect.stringMatching(cause) });
  expect(error.message).toMatch(/^.{10,150}$/);
}

test.each(BAD_REPLIES)('a bad reply names its cause (%#)', async (reply, cause) => {
  await expectOneLine(scripted({}, reply).driver.identify(), cause);
  await expectOneLine(scripted({}, reply).driver.read(ALL_PARTS), cause);
  await expectOneLine(scripted({ 'device/information': reply }).driver.read(ALL_PARTS), cause);
});

test('one bad reply does not fail the other parts', async () => {
  const { driver } = scripted({ 'device/information': INFO, 'lan/HostInfo': '<response><Hosts>' });
  const { modem, parts } = await driver.read(ALL_PARTS);
  expect([modem.model, parts.devices.absent]).toEqual(['B535', 'malformed']);
});

test('a web server that has none of the endpoints is not a HiLink modem', async () => {
  const { driver } = scripted({}, { status: 404 });
  await expectOneLine(driver.identify(), /not a HiLink/);
  await expectOneLine(driver.identify({ brief: true }), /not a HiLink/);
  await expectOneLine(driver.read(ALL_PARTS), /not a HiLink/);
});

test('an oversized reply is refused', async () => {
  const server = createServer((_, reply) => reply.end(response({ a: 'x'.repeat(2 << 20) })));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  const options = { url, credential: null, clock: systemClock, randomBytes };
  const driver = lanDrivers.hilink({ ...options, http: createHttpTransport() });
  await expectOneLine(driver.read(ALL_PARTS), /too large/);
});

test.each([
  [{ salt: 'zz', iterations: 100 }, /salt/],
  [{ salt: 'ab', iterations: 2_000_000_000 }, /iteration/],
])('a challenge with %o is refused before any proof', async (challenge, cause) => {
  const { driver, sentTo } = scripted({
    'user/state-login': response({ State: -1 }),
    'POST user/challenge_login': response({ ...challenge, servernonce: 'n' }),
  });
  await expectOneLine(driver.read(['modem']), cause);
  expect(sentTo('user/authentication_login')).toEqual([]);
});

const LEAVES = `Index ID WifiSsid WifiEnable WifiAuthmode WifiWpapsk WifiChannel MacAddress
  IpAddress Active Frequency WifiMacFilterStatus WifiMacFilterMac0 wifienable registerstatus uptime
  band sinr encpubkeye ServiceStatus Version`.split(/\s+/);
const leaf = fc.oneof(
  fc.string(),
  fc.constantFrom('0', '1', '2', '12', '901', '-95dBm', '9'.repeat(400), '02:00:00:00:00:01'),
  fc.constant({ nested: 'x' }),
  fc.constant(['1', '2']),
);
const block = (names) => fc.dictionary(fc.constantFrom(...names), leaf, { minKeys: 2 });
const list = (item) =>
  fc.oneof(leaf, fc.record({ [item]: fc.array(block(LEAVES), { maxLength: 4 }) }));
const oddReply = fc
  .tuple(
    block([...LEAVES, ...Object.values(ENDPOINTS).flat()]),
    fc.record({
      Hosts: list('Host'),
      Ssids: list('Ssid'),
      radios: list('radio'),
      ssids: list('ssid'),
      account: block(LEAVES),
    }),
  )
  .map(([flat, lists]) => response({ ...flat, ...lists }));
const damaged = fc
  .tuple(oddReply, fc.nat(), fc.string())
  .map(([xml, at, noise]) => xml.slice(0, at % xml.length) + noise);

test('whatever a modem answers, the outcome is a valid reading or a ModemError', async () => {
  const anyReply = fc.oneof({ arbitrary: oddReply, weight: 4 }, damaged, fc.uint8Array());
  await fc.assert(
    fc.asyncProperty(anyReply, async (reply) => {
      const endpoints = Object.fromEntries(Object.keys(ENDPOINTS).map((path) => [path, reply]));
      const { driver } = scripted(endpoints);
      const settings = { ssid: 'a', password: 'long-enough', enabled: true, channel: 1 };
      const outcomes = await Promise.allSettled([
        driver.identify(),
        driver.read(ALL_PARTS).then((reading) => readingSchema.parse(reading)),
        driver.capabilities(),
        driver.readPassphrases(),
        driver.execute({ type: 'wifi', networkId: '0', settings }),
        driver.execute({ type: 'block', mac: '02:00:00:00:00:01', blocked: true }),
        driver.execute({ type: 'firmware' }),
      ]);
      for (const { reason } of outcomes.filter(({ status }) => status === 'rejected')) {
        expect(reason).toBeInstanceOf(ModemError);
        expect(reason.message).not.toMatch(/\n|long-enough/);
      }
    }),
    { numRuns: 100 },
  );
});
