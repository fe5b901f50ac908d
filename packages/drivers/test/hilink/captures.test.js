import { ALL_PARTS, readingSchema } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { capture, captureNames, noCaptures } from '../../../../test-support/captures';
import { fault, inTurn, response, scripted } from './support';

const ONLINE = { state: 'up', online: true, downKbps: null };
const NO_SIGNAL = { rsrpDbm: null, sinrDb: null, lte: null, nr: null };

/** What each file shows when it is all that the modem answers. */
const EXPECTED = {
  'b525s-65a/device.information.xml': {
    modem: {
      manufacturer: 'Huawei',
      model: 'B525s-65a',
      firmware: '11.189.63.00.74',
      uptimeS: null,
    },
  },
  'e3372h-320/device.information.xml': {
    modem: { firmware: '11.0.1.1(H697SP1C983)', uptimeS: 1801, mac: '00:10:20:30:40:50' },
  },
  'e5186/wlan.multi-basic-settings.REQUEST.xml': {
    networks: [
      { band: '2.4', main: true, ssid: 'MY_WIFI_SSID', security: 'WPA2', enabled: true },
      { band: '2.4', main: false, hidden: false },
      { band: '5', main: true, ssid: 'MY_WIFI_SSID_5G' },
      { band: '5', main: false, channel: null },
    ],
  },
  'e5573/monitoring.status.3g.xml': { line: { ...ONLINE, ...NO_SIGNAL, wanAddress: null } },
  'e5573cs-322/device.basic_information.xml': { modem: { model: 'E5573Cs-322', serial: null } },
  'e5573cs-322/device.information.xml': { modem: { serial: 'SN000000000000001' } },
  'e5573cs-322/monitoring.status.xml': { line: { ...ONLINE, wanAddress: '100.64.0.10' } },
  'e5573cs-322/monitoring.traffic-statistics.xml': {
    traffic: { downBytesPerS: 996, upBytesPerS: 160, rxBytes: 10211903746, txBytes: 350674492 },
  },
  'e5573cs-322/wlan.basic-settings.xml': {
    networks: [
      {
        band: '2.4',
        ssid: 'MY-MOBILE',
        enabled: true,
        channel: null,
        autoChannel: true,
        hidden: false,
        security: null,
      },
    ],
  },
  'e5786bs-32a/wlan.host-list.xml': {
    devices: [
      {
        mac: '02:00:00:00:00:01',
        name: 'host1.local',
        active: true,
        band: null,
        connectedS: 18314,
      },
      { name: 'host2.local', link: 'wifi', rssiDbm: null, rxBytes: null },
      { name: 'host3.local', ip: '192.168.8.102', blocked: null },
    ],
  },
  'e8372/device.signal.all-empty.decoded.json': { line: { ...NO_SIGNAL, state: null } },
  'h122-373/device.basic_information.decoded.json': { modem: { model: 'H122-373' } },
  'h122-373/device.signal.4g-only.xml': {
    line: { rsrpDbm: -95, rsrqDb: -6, sinrDb: 3, band: 'B1', nr: null, online: null },
  },
  'h122-373/device.signal.5g-nsa.excerpt.xml': {
    line: { rsrpDbm: -115, rsrqDb: -12, sinrDb: 4, band: 'B1', lte: null, nr: { bands: [] } },
  },
  'h122-373/monitoring.traffic-statistics.xml': {
    traffic: { downBytesPerS: 2525182, rxBytes: 55019061003290, counterBits: 64 },
  },
  'h122-373/wlan.host-list.xml': {
    devices: [
      { name: 'living-room-tv', ip: '192.168.8.101', band: '5' },
      { name: 'phone-1', band: '5' },
      { name: null, band: '2.4' },
    ],
  },
  'unknown-4g/device.signal.weak.xml': { line: { rsrpDbm: -105, rsrqDb: -14, sinrDb: -7 } },
};

function replyIn(file) {
  const text = capture(`hilink/${file}`);
  if (file.endsWith('.json')) return response(JSON.parse(text));
  return file.includes('REQUEST') ? text.replaceAll('request>', 'response>') : text;
}
const endpointOf = (file) => file.split('/')[1].split('.').slice(0, 2).join('/');

const REFUSALS = {
  'error 100002': fault(100002),
  'error 100003': fault(100003),
  'error 125002': fault(125002),
  'HTTP 404': { status: 404, body: '<html>Not found</html>' },
  'a redirect': { status: 307, headers: { location: '/html/index.html' } },
};

describe.skipIf(noCaptures)('real replies', () => {
  const login = () => ({
    'webserver/SesTokInfo': response({ SesInfo: 'SessionID=abc', TokInfo: 'def' }),
    'user/state-login': capture('hilink/session/user.state-login.xml'),
    'POST user/login': capture('hilink/session/ok.xml'),
  });

  test('every file has an expectation', () => {
    const models = captureNames('hilink').filter(
      (name) => !/^(SOURCES|licences|session)/.test(name),
    );
    const files = models.flatMap((model) =>
      captureNames(`hilink/${model}`).map((file) => `${model}/${file}`),
    );
    expect(files.toSorted()).toEqual(Object.keys(EXPECTED));
  });

  describe.each(Object.keys(REFUSALS))('when the rest is refused with %s', (refusal) => {
    test.each(Object.keys(EXPECTED))('%s', async (file) => {
      for (const session of [{}, login()]) {
        const endpoints = { ...session, [endpointOf(file)]: replyIn(file) };
        const { driver } = scripted(endpoints, REFUSALS[refusal]);
        const reading = readingSchema.parse(await driver.read(ALL_PARTS));
        expect(reading).toMatchObject(EXPECTED[file]);
        expect(ALL_PARTS.filter((part) => reading[part])).toEqual(Object.keys(EXPECTED[file]));
      }
    });
  });

  test.each(['error-125002.xml', 'error-125003.xml'])('%s is retried once', async (name) => {
    const stale = capture(`hilink/session/${name}`);
    const control = inTurn(stale, capture('hilink/session/ok.xml'));
    const { driver, sentTo } = scripted({ ...login(), 'POST device/control': control });
    await driver.execute({ type: 'restart' });
    expect(sentTo('device/control')).toEqual([{ Control: '1' }, { Control: '1' }]);
  });

  test('a box whose networks have no ID gets back the elements that came', async () => {
    const file = 'e5186/wlan.multi-basic-settings.REQUEST.xml';
    const path = endpointOf(file);
    const posted = [];
    const { driver } = scripted({
      [path]: replyIn(file),
      [`POST ${path}`]: (body) => (posted.push(body), response('OK')),
    });
    await driver.execute({ type: 'wifi', networkId: '2', settings: { ssid: 'Loft' } });
    const compact = capture(`hilink/${file}`)
      .replace(/<(\w+) \/>/g, '<$1></$1>')
      .replace(/\s/g, '');
    expect(posted[0].replace(/^<\?.*?\?>/, '')).toBe(compact.replace('MY_WIFI_SSID_5G', 'Loft'));
  });
});
