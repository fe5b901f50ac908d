// Replies recorded from GenieACS 1.2.16, played back to the client.
import { AcsError, createAcsClient, mapDevice } from '@modem/drivers/tr069';
import { describe, expect, it } from 'vitest';
import { capture, captureNames, noCaptures } from '../../../../test-support/captures.js';
import { readingSchema } from '@modem/core';

const TPLINK = '1C61B4-Device2-000001';
const NOKIA = '9075BC-G%2D1425G%2DA-000002';
const NOTHING = { status: 200, body: [] };
const DONE = { status: 200, body: '' };
const BUSY = { status: 503, body: 'Device is in session' };

function steps(number) {
  const file = captureNames('nbi').find((name) => name.startsWith(number));
  return JSON.parse(capture(`nbi/${file}`)).steps;
}
const recorded = (number, note) => steps(number).find((step) => step.note === note).response;

/** Answers each kind of call, such as `GET /tasks`, with its replies in turn; the last repeats. */
function acsAnswering(replies) {
  const calls = [];
  let now = 0;
  const clock = { now: () => now, sleep: async (ms) => void (now += ms) };
  async function http({ method, url, body }) {
    const { pathname, search } = new URL(url);
    const kind = search === '?connection_request' ? 'wake' : `${method} /${pathname.split('/')[1]}`;
    calls.push({ kind, pathname, body });
    const list = [replies[kind] ?? (method === 'GET' ? NOTHING : DONE)].flat();
    const reply = list[calls.filter((call) => call.kind === kind).length - 1] ?? list.at(-1);
    const text = typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body);
    return { status: reply.status, headers: {}, bytes: Buffer.from(text) };
  }
  const sent = (kind) => calls.filter((call) => call.kind === kind);
  return { sent, acs: createAcsClient({ url: 'http://127.0.0.1:7557', http, clock }) };
}
const restart = ({ acs }, id) => acs.driver(id).execute({ type: 'restart' });

describe.skipIf(noCaptures)('recorded replies', () => {
  it('maps every device in every recording', () => {
    const devices = captureNames('nbi')
      .flatMap((file) => steps(file))
      .filter(({ request }) => request?.url.startsWith('/devices?'))
      .flatMap(({ response }) => (Array.isArray(response?.body) ? response.body : []));
    expect(devices.length).toBeGreaterThan(20);
    for (const device of devices) readingSchema.parse(mapDevice(device).reading);
  });

  it('knows only the version of a modem that has just informed', async () => {
    const { acs } = acsAnswering({ 'GET /devices': recorded('01', 'before any refresh') });
    const [{ reading, lastInformAt }] = await acs.readCached([TPLINK]);
    expect(reading).toMatchObject({
      modem: { firmware: '0.14.0 2.0.0 v605f.0 Build 221227 Rel.55257n', uptimeS: null },
      line: null,
      devices: null,
    });
    expect(lastInformAt).toBe('2027-01-06T05:36:11.284Z');
  });

  it('sends a restart once, with an expiry', async () => {
    const rig = acsAnswering({ 'POST /devices': recorded('09', 'reboot') });
    await restart(rig, TPLINK);
    const tasks = rig.sent('POST /devices').map(({ body }) => JSON.parse(body));
    expect(tasks).toMatchObject([{ name: 'reboot', expiry: 90 }]);
  });

  it.each([
    ['10', 'unsupported', /cwmp\.9000$/],
    ['08', 'rejected', /cwmp\.9003 on Device\.WiFi\.AccessPoint\.1\.Security\.KeyPassphrase$/],
  ])(
    'turns the fault in recording %s into %s, and deletes its task',
    async (number, code, text) => {
      const rig = acsAnswering({
        'POST /devices': recorded('10', 'reboot'),
        'GET /faults': recorded(number, 'faults list'),
        'DELETE /tasks': [BUSY, DONE],
      });
      const error = await restart(rig, TPLINK).catch((thrown) => thrown);
      expect([error.code, error.message]).toEqual([code, expect.stringMatching(text)]);
      expect(rig.sent('DELETE /tasks').at(1).pathname).toBe('/tasks/6b3dd2e0f007f840e4d86705');
    },
  );

  it.each([
    ['is offline', () => recorded('15', 'offline wake-up only'), DONE, 'unreachable'],
    ['never calls back', () => DONE, DONE, 'unreachable'],
    ['stalls in its session', () => DONE, [BUSY, BUSY, DONE], 'no-answer'],
  ])('withdraws the task of a modem that %s', async (_name, wake, deletions, code) => {
    const rig = acsAnswering({
      'POST /devices': recorded('15', 'offline reboot, expiry 1 s'),
      wake: wake(),
      'GET /tasks': recorded('15', 'queue'),
      'DELETE /tasks': deletions,
    });
    await expect(restart(rig, NOKIA)).rejects.toMatchObject({ code });
    expect(rig.sent('POST /devices')[0].pathname).toBe(steps('15')[0].request.url.split('?')[0]);
    expect(rig.sent('DELETE /tasks').at(-1).pathname).toBe('/tasks/6b3dd2f8f007f840e4d86712');
  });

  it("computes a speed test's rate from the modem's times", async () => {
    const results = recorded('12', 'results');
    const before = structuredClone(results);
    const test = before.body[0].Device.IP.Diagnostics.DownloadDiagnostics;
    test.DownloadURL = { _value: '', _writable: true };
    const running = recorded('12', 'finished on the modem, cache still says Requested');
    const { acs } = acsAnswering({
      'POST /devices': recorded('12', 'start'),
      'GET /devices': [before, before, running, running, results],
    });
    const result = await acs.driver(TPLINK).testDownload('http://127.0.0.1/file');
    expect(result).toMatchObject({ outcome: 'ok' });
    expect(result.mbps).toBeCloseTo(841.4, 1);
  });

  it('finds the late fault of a download', async () => {
    const { acs } = acsAnswering({ 'GET /faults': recorded('11', 'failure appears only now') });
    expect(await acs.driver(TPLINK).firmwareFailure()).toBe('the modem gave fault cwmp.9016');
  });
});

it('reads the other parts when the modem faults on one', async () => {
  const fault = { status: 200, body: [{ _id: 'f', code: 'cwmp.9002' }] };
  const device = { _id: TPLINK, Device: { DeviceInfo: { UpTime: { _value: 5 } } } };
  const { acs } = acsAnswering({
    'GET /devices': { status: 200, body: [device] },
    'POST /devices': { status: 202, body: { _id: 'a'.repeat(24) } },
    'GET /faults': [fault, fault, NOTHING],
  });
  expect(await acs.driver(TPLINK).read(['voice', 'modem'])).toMatchObject({
    modem: { uptimeS: 5 },
    parts: { voice: { absent: 'refused' }, modem: { absent: null } },
  });
});

it.each([
  [200, '<html><body>Sign in</body></html>', /HTML page/],
  [502, '<html><body>Bad gateway</body></html>', /HTTP 502 with an HTML page/],
  [200, '[{"_id":"a","secret":"hunter2', /^the ACS's reply is truncated or broken JSON$/],
  [200, '{"status":"ok"}', /not a list of devices/],
  [200, '', /is empty/],
])('names the cause when the ACS answers %d %j', async (status, body, cause) => {
  const { acs } = acsAnswering({ 'GET /devices': { status, body } });
  const error = await acs.readCached([TPLINK]).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(AcsError);
  expect(error.message).toMatch(cause);
});
