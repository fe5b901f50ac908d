import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { HOUR, lineTestRoutes, MEBIBYTE, MINUTE } from '@modem/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server.js';

let server;
beforeAll(async () => (server = await startTestServer({ env: { SPEED_TEST_GB_PER_HOUR: '0.2' } })));
afterAll(() => server.close());

async function folderOf(username) {
  const phone = await server.signIn(username);
  return server.url + (await phone.call(lineTestRoutes.speedPass)).path;
}
const statusOf = async (...request) => {
  const response = await fetch(...request);
  await response.body?.cancel();
  return response.status;
};

test('serves the size asked for, in bytes that cannot be compressed or cached', async () => {
  const folder = await folderOf('home');
  const response = await fetch(`${folder}/garbage.php?ckSize=3&cors=true&r=0.5`, {
    headers: { 'accept-encoding': 'gzip, br' },
  });
  const body = await response.bytes();
  expect(body.length).toBe(3 * MEBIBYTE);
  expect(gzipSync(body).length).toBeGreaterThan(body.length);
  expect(response.headers.get('content-encoding')).toBeNull();
  expect(response.headers.get('cache-control')).toBe('no-store, no-transform');
  expect(await statusOf(`${folder}/garbage.php?ckSize=1025`)).toBe(400);
  expect(await (await fetch(`${folder}/getIP.php`)).json()).toMatchObject({
    processedString: '127.0.0.1',
  });
});

test.each([
  ['GET', undefined, {}],
  ['POST', randomBytes(MEBIBYTE), { 'content-type': 'text/plain' }],
  ['PUT', randomBytes(MEBIBYTE), {}],
])(
  'answers %s empty.php with nothing, on a connection that stays open',
  async (method, body, headers) => {
    const response = await fetch(`${await folderOf('home')}/empty.php`, { method, body, headers });
    expect([response.status, await response.text()]).toEqual([200, '']);
    expect(response.headers.get('connection')).not.toBe('close');
  },
);

test('a pass that is made up, altered or expired opens nothing', async () => {
  const folder = await folderOf('home');
  const extended = folder.replace(/\.(\d{13})\./, (_, ms) => `.${Number(ms) + HOUR}.`);
  await server.advance(11 * MINUTE);
  for (const closed of [`${server.url}/speed/guess`, extended, folder]) {
    expect(await statusOf(`${closed}/garbage.php`)).toBe(403);
    expect(await statusOf(`${closed}/empty.php`)).toBe(403);
    expect(await statusOf(`${closed}/empty.php`, { method: 'POST', body: 'x' })).toBe(403);
  }
});

test("a line's allowance holds across passes, spares other lines and returns in an hour", async () => {
  const response = await fetch(`${await folderOf('office')}/garbage.php?ckSize=200`);
  await response.body.pipeTo(new WritableStream());
  expect(await statusOf(`${await folderOf('office')}/garbage.php`)).toBe(429);
  expect(await statusOf(`${await folderOf('home')}/garbage.php`)).toBe(200);
  await server.advance(HOUR);
  expect(await statusOf(`${await folderOf('office')}/garbage.php`)).toBe(200);
});

test('a line holds at most eight transfers, and gets back those that it cuts short', async () => {
  const url = `${await folderOf('company')}/garbage.php?ckSize=1024`;
  const held = await Promise.all(Array.from({ length: 8 }, () => fetch(url)));
  expect(held.map(({ status }) => status)).toEqual(Array(8).fill(200));
  expect(await statusOf(url)).toBe(429);
  await Promise.all(held.map(({ body }) => body.cancel()));
  await expect.poll(() => statusOf(url), { timeout: 20_000 }).toBe(200);
});
