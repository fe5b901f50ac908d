import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { snapshotSchema, systemClock } from '@modem/core';
import { MAX_DUMP_BYTES } from '@modem/drivers/tr069';
import {
  createHome,
  createSimulatedAcs,
  fttcHome,
  fwaHome,
  serveFace,
  serveLan,
} from '@modem/simulator';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { installPreset } from '../src/cli/acs';
import { inspect } from '../src/cli/inspect';

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

async function printed(target, json, record) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  await inspect(target, { json, record });
  return log.mock.lastCall[0];
}
const snapshotOf = async (target) => snapshotSchema.parse(JSON.parse(await printed(target, true)));

async function hostOf(starting) {
  const server = await starting;
  onTestFinished(server.close);
  return new URL(server.url).host;
}

async function fileWith(text) {
  const folder = await mkdtemp(join(tmpdir(), 'inspect-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'dump'), text);
  return join(folder, 'dump');
}

describe.each([
  ['tr064', fttcHome()],
  ['hilink', fwaHome()],
])('a %s modem', (kind, spec) => {
  const { username, password } = spec.modem.credential;
  const target = async () => `${kind}://${await hostOf(serveLan(createHome(spec, systemClock)))}`;

  it('is recorded to a report that reads the same', async () => {
    vi.stubEnv('MODEM_USER', username).stubEnv('MODEM_PASSWORD', password);
    const record = await fileWith('');
    const live = JSON.parse(await printed(await target(), true, record));
    const { line, parts, devices, modem } = await snapshotOf(record);
    expect(parts).toEqual(live.parts);
    expect({ ...line, wanAddress: null }).toEqual({ ...live.line, wanAddress: null });
    expect(devices).toHaveLength(live.devices.length);
    expect(modem.serial).not.toBe(live.modem.serial);
    await expect(inspect(record, { record })).rejects.toThrow('would replace');
    await expect(inspect(await fileWith('{"modemReport": 2}'), {})).rejects.toThrow('damaged');
  });

  it('is read with the login from the environment, and no secret is printed', async () => {
    vi.stubEnv('MODEM_USER', username).stubEnv('MODEM_PASSWORD', password);
    const address = await target();
    const snapshot = await snapshotOf(address);
    expect(snapshot).toMatchObject({
      modem: { serial: spec.modem.serial },
      line: { online: true },
    });
    const text = await printed(address, false);
    expect(text).toContain(spec.wifi.ssid);
    for (const secret of [password, spec.wifi.password]) {
      expect(text + JSON.stringify(snapshot)).not.toContain(secret);
    }
  });

  it('says where the login comes from when it is refused', async () => {
    vi.stubEnv('MODEM_USER', username).stubEnv('MODEM_PASSWORD', 'wrong');
    await expect(printed(await target())).rejects.toThrow(/MODEM_PASSWORD/);
  });
});

describe('a modem behind the ACS', () => {
  async function start() {
    const acs = createSimulatedAcs(systemClock);
    const home = createHome(fttcHome(), systemClock);
    const id = acs.addHome(home);
    return { acs, home, id, base: `genieacs://${await hostOf(acs.listen())}` };
  }

  it('is found by its id, as it is or encoded again', async () => {
    const { home, id, base } = await start();
    expect(id).toContain('%');
    for (const typed of [id, encodeURIComponent(id)]) {
      expect((await snapshotOf(`${base}/${typed}`)).line.downKbps).toBe(home.line().downKbps);
    }
    await expect(printed(`${base}/nobody`)).rejects.toThrow(/no device with the id nobody/);
  });

  it('is shown from the cache when it cannot be woken, and as silent 12 minutes on', async () => {
    const { home, id, base } = await start();
    const notice = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    home.setFault('powered-off');
    const last = await snapshotOf(`${base}/${id}`);
    expect([last.modem.model, last.line.online]).toEqual([home.modem().model, true]);
    expect(last.verdict.code).not.toBe('modem-silent');
    const realNow = systemClock.now;
    vi.spyOn(systemClock, 'now').mockImplementation(() => realNow() + 13 * 60_000);
    expect((await snapshotOf(`${base}/${id}`)).verdict.code).toBe('modem-silent');
    expect(notice.mock.lastCall[0]).toMatch(/does not answer/);
  });

  it('gets presets for tagged modems only, with the interval set in every session', async () => {
    const { base } = await start();
    const url = base.replace('genieacs', 'http');
    vi.spyOn(console, 'log').mockImplementation(() => undefined);
    await installPreset({ url });
    const [scripts, presets] = await Promise.all(
      ['provisions', 'presets'].map(async (name) => (await fetch(`${url}/${name}`)).json()),
    );
    const [read, written] = [[], {}];
    const HOSTS = 'Device.Hosts.Host';
    function declare(path, freshness, wanted) {
      if (wanted) written[path] = wanted.value;
      else if (freshness.value > 1) read.push(path);
      const found = { [HOSTS]: [{ path }], [`${HOSTS}.*`]: [{ path: `${HOSTS}.7` }] }[path] ?? [];
      return Object.assign(found, { size: found.length, path: found[0]?.path });
    }
    for (const { script } of scripts) runInNewContext(script, { declare });
    expect(presets).toMatchObject([
      { precondition: 'Tags.modem-manager IS NOT NULL', events: { '6 CONNECTION REQUEST': false } },
      { precondition: 'Tags.modem-manager IS NOT NULL', _id: 'modem-manager-interval' },
    ]);
    expect(presets[1].events).toEqual({});
    expect(written['Device.ManagementServer.PeriodicInformInterval']).toBe(300);
    expect(read).toContain(`${HOSTS}.*.PhysAddress`);
    expect(read.filter((path) => !path.startsWith(HOSTS))).toEqual([]);
  });
});

it('keeps control characters from the terminal, and in JSON keeps the name whole', async () => {
  const name = 'TV\u001b[2J\u009b\u202e\nVerdict: fine';
  const Host = { 1: { PhysAddress: { _value: 'aa:bb:cc:00:00:01' }, HostName: { _value: name } } };
  const file = await fileWith(JSON.stringify({ Device: { Hosts: { Host } } }));
  expect(await printed(file, false)).toContain('TV\\u001b[2J\\u009b\\u202e\\u000aVerdict: fine');
  expect(await printed(file, true)).toMatch(/^[\n -~]+$/);
  expect((await snapshotOf(file)).devices[0].name).toBe(name);
});

describe('a bad target', () => {
  it.each([
    ['no/such.csv', /no such file/],
    [tmpdir(), /is a folder/],
    ['ftp://127.0.0.1', /not a kind of target/],
    ['tr064://', /no valid host/],
    ['genieacs://127.0.0.1:7557', /no device id/],
    ['hilink://admin:hunter2@127.0.0.1', /^the target takes no login: [\w ]+$/],
  ])('%s is refused with its cause', async (target, cause) => {
    await expect(printed(target)).rejects.toThrow(cause);
  });

  it('is refused when the file is too large', async () => {
    const file = await fileWith('');
    await truncate(file, MAX_DUMP_BYTES * 4);
    await expect(printed(file)).rejects.toThrow(/too large/);
  });

  it.each(['tr064', 'hilink', 'genieacs'])('is refused when %s gives a web page', async (kind) => {
    const host = await hostOf(serveFace(() => ({ body: '<!DOCTYPE html>\n<html>Hello</html>' })));
    await expect(printed(`${kind}://${host}/id`)).rejects.toThrow(/^.*HTML.*$/);
  });
});
