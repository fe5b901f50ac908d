import { bodyText, createHttpTransport } from '@modem/drivers';
import {
  createHome,
  createTestClock,
  ftthHome,
  modemOf,
  serveFace,
  serveLan,
} from '@modem/simulator';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { driverFor } from '../tr064/support.js';

const http = createHttpTransport();
let home, lan;

beforeEach(async () => {
  home = createHome(ftthHome(), createTestClock());
  lan = await serveLan(home);
});
afterEach(() => lan.close());

const describeModem = () => http({ method: 'GET', url: `${lan.url}/tr64desc.xml` });

test('one loopback port serves whichever modem the home has', async () => {
  expect(new URL(lan.url).hostname).toBe('127.0.0.1');
  expect(bodyText(await describeModem())).toContain('FRITZ!Box 5690 Pro');
  home.replaceModem(modemOf('tplink-xx230v', 9));
  expect(bodyText(await describeModem())).toContain('<title>XX230v');
});

test.each(['phone-away', 'powered-off', 'wifi-off'])('nothing answers under %s', async (fault) => {
  home.setFault(fault);
  await expect(describeModem()).rejects.toMatchObject({ code: 'no-answer' });
  expect(lan.requests).toEqual([]);
});

test.each([
  ['request', 0],
  ['reply', 1],
])('a dropped %s leaves %i restarts', async (drop, restarts) => {
  lan.drop = ({ body }) => body.includes('Reboot') && drop;
  const restart = driverFor(home, { url: lan.url, http }).execute({ type: 'restart' });
  await expect(restart).rejects.toMatchObject({ code: 'no-answer' });
  expect(home.counts.restarts).toBe(restarts);
});

test('a browser may send SOAP with credentials', async () => {
  const origin = 'http://127.0.0.1:8081';
  const { headers } = await fetch(`${lan.url}/upnp/control/deviceinfo`, {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'soapaction',
    },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': origin,
    'access-control-allow-credentials': 'true',
    'access-control-allow-headers': 'soapaction',
  });
});

test.each([
  ['is too large', () => ({ body: 'x'.repeat(9 * 1024 * 1024) })],
  ['no answer within', () => new Promise(() => {})],
  ['HTTP 401', () => ({ status: 401, headers: { 'www-authenticate': 'Digest realm="box"' } })],
])('the TR-064 driver ends with "%s"', async (cause, face) => {
  const server = await serveFace(face);
  const timeoutMs = cause === 'no answer within' ? 50 : 30_000;
  const link = { url: server.url, http: (request) => http({ ...request, timeoutMs }) };
  await expect(driverFor(home, link).identify()).rejects.toThrow(cause);
  await server.close();
});
