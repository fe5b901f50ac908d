// The built command as an operator runs it: on PGlite, or on PostgreSQL if the tests have one.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { resolve } from 'node:path';
import { accountRoutes, deviceRoutes, lineRoutes, operatorRoutes } from '@modem/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { requestApi } from '../src/platform/http/client';
import { POSTGRES_URL } from './support/database';
import { dropInstallations, newInstallation } from './support/installations';
import { createSandbox, KEYS, signInAt } from './support/modemctl';
import { lineRow, toCsv } from './support/records';

const PASSWORD = 'correct horse battery';
const LAN_PASSWORD = 'label-7731';
let box, server;

async function succeed(args, env) {
  const { code, stdout, stderr } = await box.run(args, env);
  expect(code, stderr).toBe(0);
  return stdout;
}

async function fail(args, env) {
  const { code, stderr } = await box.run(args, env);
  expect(code).toBe(1);
  expect(stderr).not.toMatch(/^\s+at /m);
  return stderr;
}

const signIn = (username = 'ada', password = PASSWORD) => signInAt(server.url, username, password);
const keys = () => (POSTGRES_URL ? KEYS : JSON.parse(readFileSync(box.path('live', 'keys.json'))));

beforeAll(async () => {
  box = createSandbox(await newInstallation('live'));
  const login = { lan_url: 'http://127.0.0.1:9', lan_driver: 'tr064', lan_password: LAN_PASSWORD };
  writeFileSync(box.path('ada.csv'), toCsv([lineRow({ password: PASSWORD, ...login })]));
  await succeed(['import', 'lines', 'ada.csv']);
  server = await box.serve([], { LOG_LEVEL: 'debug', HOST: '' });
});

afterAll(async () => {
  await box.remove();
  await dropInstallations();
});

describe('a running server', () => {
  test('listens on loopback, and serves what was imported before it started', async () => {
    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    const phone = await signIn();
    expect(await phone.call(accountRoutes.lines)).toMatchObject([
      { number: '0200000001', managed: false },
    ]);
    expect((await phone.call(lineRoutes.snapshot)).facts.contact).toBe('unmanaged');
  });

  test('has no demo account', async () => {
    await expect(signIn('home', 'demo')).rejects.toMatchObject({ code: 'wrong-credentials' });
  });

  test('reports its health, and its metrics to the operator', async () => {
    expect(await (await fetch(`${server.url}/healthz`)).json()).toEqual({ status: 'ok' });
    const metrics = await requestApi(server.url, keys().OPERATOR_TOKEN, operatorRoutes.metrics);
    expect(await metrics.text()).toContain('_count{method="GET",route="/healthz",status="200"} 1');
  });

  test('takes commands: an import, then an account from its start to its end', async () => {
    const file = resolve('docs/examples/lines.csv');
    expect(await succeed(['import', 'lines', file, '--dry-run'])).toMatch(
      /lines added: 3[^]*dry run/,
    );

    const printed = (text) => /The password is (\S+)/.exec(text)[1];
    const first = printed(await succeed(['account', 'add', 'A.Conti'], { ACCOUNT_PASSWORD: '' }));
    expect(await fail(['account', 'add', 'a.conti'])).toContain('already has an account');
    expect(await succeed(['import', 'lines', file])).toContain('lines added: 3');
    const phone = await signIn('a.conti', first);
    expect(await phone.call(accountRoutes.lines)).toHaveLength(2);

    const modem = [
      'modem',
      'replace',
      '02 5550 7001',
      '--lan-url',
      'http://127.0.0.1:7',
      '--lan-driver',
      'hilink',
    ];
    await succeed(modem, { MODEM_PASSWORD: 'new-label' });
    expect(await phone.call(accountRoutes.lanAccess)).toMatchObject({
      driver: 'hilink',
      serial: null,
      credential: { password: 'new-label' },
    });

    const second = printed(await succeed(['account', 'reset-password', 'a.conti']));
    await expect(phone.call(accountRoutes.lines)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    await expect(signIn('a.conti', first)).rejects.toMatchObject({ code: 'wrong-credentials' });

    expect(await fail(['account', 'delete', 'a.conti'])).toContain('add --yes');
    await signIn('a.conti', second);
    await succeed(['account', 'delete', 'a.conti', '--yes']);
    await expect(signIn('a.conti', second)).rejects.toMatchObject({ code: 'wrong-credentials' });
    expect(await fail(['account', 'reset-password', 'a.conti'])).toContain('there is no account');
  });

  test('is backed up with its key, and restored elsewhere but never over data', async () => {
    await succeed(['backup', 'saved']);
    expect(statSync(box.path('saved')).mode & 0o077).toBe(0);
    expect(JSON.parse(readFileSync(box.path('saved', 'keys.json')))).toEqual(keys());
    expect(await fail(['backup', 'saved'])).toContain('already exists');

    const elsewhere = await newInstallation('restored');
    await succeed(['restore', 'saved'], elsewhere);
    expect(await fail(['restore', 'saved'], elsewhere)).toContain('restore into a new');
    const restored = await box.serve([], elsewhere);
    const phone = await signInAt(restored.url, 'ada', PASSWORD);
    expect((await phone.call(accountRoutes.lanAccess)).credential.password).toBe(LAN_PASSWORD);
    await restored.stop();
  });

  test.skipIf(POSTGRES_URL)(
    'keeps its keys private, and a second server out of its folder',
    async () => {
      expect(statSync(box.path('live', 'keys.json')).mode & 0o077).toBe(0);
      expect(await fail(['serve', '--port', '0'])).toMatch(/live is in use by process \d+/);
      await signIn();
    },
  );
});

describe('stopping', () => {
  test('SIGTERM closes sockets and exits cleanly, having logged no secret', async () => {
    const phone = await signIn();
    const socket = await phone.connect();
    await phone.call(accountRoutes.lanAccess);
    const { code, stdout, stderr } = await server.stop();

    expect(code).toBe(0);
    await expect.poll(() => socket.connected).toBe(false);
    expect(existsSync(box.path('live', 'lock'))).toBe(false);
    expect(stdout).toContain('"route":"/auth/login"');
    const { token, refreshToken } = phone.session;
    for (const secret of [PASSWORD, LAN_PASSWORD, token, refreshToken, ...Object.values(keys())]) {
      expect(stdout + stderr).not.toContain(secret);
    }
  });

  test('after kill -9 it starts again by itself, with what it had acknowledged', async () => {
    server = await box.serve();
    const phone = await signIn();
    await phone.call(deviceRoutes.addRoom, { body: { name: 'Kitchen' } });
    await server.stop('SIGKILL');

    server = await box.serve();
    expect(await phone.at(server.url).call(deviceRoutes.rooms)).toMatchObject([
      { name: 'Kitchen' },
    ]);
    await server.stop();
  });
});

describe('a home installation', () => {
  test('beyond loopback, it refuses to take passwords in clear', async () => {
    expect(await fail(['serve', '--port', '0', '--host', '0.0.0.0'])).toContain('--insecure');
    expect(await fail(['serve', '--tls-cert', 'ada.csv', '--tls-key', 'ada.csv'])).toContain(
      'not a PEM certificate',
    );
  });

  test('serves TLS, takes commands meanwhile, and syncs what it commits', async () => {
    const files = ['-keyout', box.path('key.pem'), '-out', box.path('cert.pem')];
    const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=home.test'.split(' ');
    execFileSync('openssl', [...request, ...files], { stdio: 'pipe' });
    writeFileSync(
      box.path('spy.cjs'),
      `const fs = require('node:fs');
      const { fsyncSync } = fs;
      fs.fsyncSync = (file) => (fs.appendFileSync('synced', '.'), fsyncSync(file));`,
    );
    writeFileSync(box.path('synced'), '');
    server = await box.serve(['--tls-cert', 'cert.pem', '--tls-key', 'key.pem'], {
      NODE_OPTIONS: '--require ./spy.cjs',
    });

    const trust = { ca: readFileSync(box.path('cert.pem')), servername: 'home.test' };
    const [response] = await once(get(`${server.url}/healthz`, trust), 'response');
    expect(response.resume().statusCode).toBe(200);
    const before = statSync(box.path('synced')).size;
    await succeed(['account', 'add', 'over-tls']);
    expect(statSync(box.path('synced')).size > before).toBe(!POSTGRES_URL);
    expect((await server.stop()).code).toBe(0);
  });
});

describe('start-up stops at', () => {
  test.each([
    ["another database's key", { SECRET_KEY: 'x'.repeat(40) }, 'SECRET_KEY is not the key'],
    ['a short key', { SECRET_KEY: 'hunter2' }, 'SECRET_KEY: must have at least 32 characters'],
    ['a bad address', { ACS_URL: 'acs:7557' }, 'ACS_URL'],
    ['recovery with no gateway', { SMS_RECOVERY: 'true' }, 'needs SMS_WEBHOOK_URL'],
    ['a bad proxy', { TRUSTED_PROXIES: 'everyone' }, 'TRUSTED_PROXIES'],
    ["a feature's bad setting", { COLLECTORS: 'many' }, 'COLLECTORS'],
    [
      'PostgreSQL with no keys',
      { DATABASE_URL: 'postgres://127.0.0.1:1/x', SECRET_KEY: '' },
      'SECRET_KEY must be set',
    ],
    [
      'a database that is away',
      { ...KEYS, DATABASE_URL: 'postgres://u:hunter2@127.0.0.1:1/x' },
      'cannot reach the database',
    ],
  ])('%s', async (_, env, message) => {
    const stderr = await fail(['serve', '--port', '0'], env);
    expect(stderr).toContain(message);
    expect(stderr).not.toContain('hunter2');
  });
});
