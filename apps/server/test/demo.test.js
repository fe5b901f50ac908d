import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { accountRoutes, demoRoutes, operatorRoutes } from '@modem/core';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { requestApi } from '../src/platform/http/client';
import { createSandbox } from './support/modemctl';
import { startTestServer } from './support/server';

const SCRIPT = `app-${'0f'.repeat(16)}.js`;
const box = createSandbox();
let server, phone;

beforeAll(async () => {
  mkdirSync(box.path('web'));
  writeFileSync(box.path('web', 'index.html'), '<html><head></head></html>');
  writeFileSync(box.path('web', SCRIPT), 'start()');
  writeFileSync(box.path('web', `${SCRIPT}.gz`), gzipSync('start()'));
  server = await startTestServer({ webFolder: box.path('web') });
  phone = await server.signIn('home');
});
afterAll(() => Promise.all([server.close(), box.remove()]));

const open = (path, headers = { accept: 'text/html' }) => fetch(server.url + path, { headers });
const backend = (value) => server.flip(phone.lineId, 'backend', value);

describe('the web app', () => {
  test.each(['/', '/index.html', '/modem/device/aa:bb'])(
    '%s is its page, marked as the demo',
    async (path) => {
      expect(await (await open(path)).text()).toContain('<meta name="modem-demo">');
    },
  );

  test('its hashed files are compressed and cached for good, and a missing one is no page', async () => {
    const { headers } = await open(`/${SCRIPT}`, { 'accept-encoding': 'gzip' });
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await open('/missing.js', { accept: '*/*' })).status).toBe(404);
  });

  test('only loopback may call from another origin', async () => {
    const allowed = async (origin) =>
      (await open('/healthz', { origin })).headers.get('access-control-allow-origin');
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed('http://localhost.example')).toBeNull();
  });
});

describe('the controls', () => {
  afterEach(() => backend('normal'));

  test.each(['401', '403', '500'])(
    'backend %s refuses calls and sockets, but not the page',
    async (status) => {
      await backend(status);
      expect((await phone.request(accountRoutes.lines)).status).toBe(Number(status));
      await expect(phone.connect()).rejects.toThrow();
      expect((await open('/')).status).toBe(200);
    },
  );

  test('an unreachable backend drops connections, health checks and sockets included', async () => {
    const socket = await phone.connect();
    await backend('unreachable');
    await expect(phone.request(accountRoutes.lines)).rejects.toThrow('fetch failed');
    await expect(phone.request(operatorRoutes.health)).rejects.toThrow('fetch failed');
    await expect.poll(() => socket.connected).toBe(false);
    expect(await phone.call(demoRoutes.switches)).toContainEqual(
      expect.objectContaining({ id: 'backend', value: 'unreachable' }),
    );
  });

  test('every switch shows one of its own options, and takes no other value', async () => {
    const switches = await phone.call(demoRoutes.switches);
    expect(new Set(switches.map(({ id }) => id)).size).toBe(switches.length);
    for (const { id, value, options } of switches) {
      expect([null, ...options.map((option) => option.value)], id).toContain(value);
      await expect(server.flip(phone.lineId, id, 'toString'), id).rejects.toMatchObject({
        code: 'invalid',
      });
    }
  });

  test('an expired access token can be refreshed, and an expired session cannot', async () => {
    const { session } = await server.signIn('office');
    const status = async (token) =>
      (await requestApi(server.url, token, accountRoutes.lines)).status;
    const refresh = () =>
      server.call(accountRoutes.refresh, { body: { refreshToken: session.refreshToken } });
    expect(await status(session.token)).toBe(200);

    await server.flip('office-ftth', 'session', 'expire-access');
    expect(await status(session.token)).toBe(401);
    expect(await status((await refresh()).token)).toBe(200);
    await server.flip('office-ftth', 'session', 'expire');
    await expect(refresh()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
