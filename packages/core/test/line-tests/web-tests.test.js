// The clients of the speed, reachability and browsing tests, against real HTTP that misbehaves.
import { randomBytes, randomFillSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import {
  dnsWorksFor,
  libreSpeedTransport,
  randomUploadBytes,
  systemClock,
  testTargets,
} from '@modem/core';
import { createTestClock } from '@modem/simulator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const { signal } = new AbortController();
const RANDOM = randomBytes(200_000);
const ZEROS = Buffer.alloc(200_000);
const server = createServer((request, response) => answer(request, response));
let answer;
let url;
let transport;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}`;
  transport = libreSpeedTransport({ url, fetch, uploadBody: randomUploadBytes(randomFillSync) });
});
afterAll(() => server.close().closeAllConnections());

const replyWith = (status, headers, body) => {
  answer = (request, response) =>
    request.resume().on('end', () => response.writeHead(status, headers).end(body));
};

describe('speed', () => {
  test('counts each random byte once, and never asks for an address twice', async () => {
    const asked = new Set();
    answer = (request, response) => asked.add(request.url) && response.end(RANDOM);
    let counted = 0;
    for (let turn = 0; turn < 3; turn++)
      await transport.download((bytes) => (counted += bytes), signal);
    expect([counted, asked.size]).toEqual([600_000, 3]);
  });

  test.each([
    ['compressed zeros', 200, { 'content-encoding': 'gzip' }, gzipSync(ZEROS), 'altered'],
    ['zeros that the system unpacked unseen', 200, {}, ZEROS, 'altered'],
    ['compressed random bytes', 200, { 'content-encoding': 'gzip' }, gzipSync(RANDOM), 'altered'],
    ['an aged copy', 200, { age: '12' }, RANDOM, 'altered'],
    ["a cache's hit", 200, { 'x-cache': 'HIT from proxy' }, RANDOM, 'altered'],
    ["a captive portal's page", 200, {}, '<p>Sign in</p>'.repeat(999), 'altered'],
    ['an empty answer', 200, {}, '', 'altered'],
    ["an error's body", 500, {}, RANDOM, 'refused'],
    ['a server at its limit', 429, {}, RANDOM, 'busy'],
  ])('counts nothing of %s', async (_, status, headers, body, failure) => {
    replyWith(status, headers, body);
    let counted = 0;
    const download = transport.download((bytes) => (counted += bytes), signal);
    await expect(download).rejects.toMatchObject({ failure });
    expect(counted).toBe(0);
  });

  test('uploads bytes that cannot be compressed', async () => {
    let body;
    answer = async (request, response) => {
      body = Buffer.concat(await request.toArray());
      response.end();
    };
    await transport.upload(300_000, signal);
    expect(body.length).toBe(300_000);
    expect(gzipSync(body).length).toBeGreaterThan(300_000);
  });

  test('an upload that is refused at once with 413 fails', async () => {
    answer = (_, response) => response.writeHead(413).end();
    await expect(transport.upload(20_000, signal)).rejects.toMatchObject({ failure: 'refused' });
  });

  test.each([
    ['a redirect', 302, { location: '/elsewhere' }, '', 'refused'],
    ['a page', 200, {}, '<p>Sign in</p>', 'altered'],
  ])('an upload answered with %s fails', async (_, status, headers, body, failure) => {
    replyWith(status, headers, body);
    await expect(transport.upload(20_000, signal)).rejects.toMatchObject({ failure });
  });
});

describe('reachability and browsing', () => {
  const outcomes = ({ data }) => data.items.map(({ outcome }) => outcome);

  test('a login page is reachable but does not load, and a server error is neither', async () => {
    answer = (request, response) => response.writeHead(Number(request.url.slice(1, 4))).end('page');
    const targets = ['200', '401', '503'].map((name) => ({ name, url: `${url}/${name}` }));
    const run = (kind) => testTargets(kind, targets, { fetch, clock: systemClock, signal });
    expect(outcomes(await run('reach'))).toEqual(['ok', 'ok', 'error']);
    expect(outcomes(await run('browse'))).toEqual(['ok', 'error', 'error']);
  });

  const target = { name: 'Mail', url: 'http://mail.invalid/', addressUrl: 'http://127.0.0.1/' };
  function reach(standIn, one = target) {
    const clock = createTestClock();
    return clock.run(testTargets('reach', [one], { fetch: standIn, clock, signal }));
  }

  test.each([
    ['Android', new Error('fetch failed: java.net.UnknownHostException: Unable to resolve host')],
    ['iOS', new Error('fetch failed: A server with the specified hostname could not be found.')],
    [
      'an Italian iPhone',
      new Error('fetch failed: Impossibile trovare un server con il nome host specificato.'),
    ],
    ['Node', new TypeError('fetch failed', { cause: new Error('getaddrinfo ENOTFOUND') })],
  ])('knows how %s words a DNS failure', async (_, error) => {
    const result = await reach(() => Promise.reject(error), { ...target, addressUrl: undefined });
    expect([result.status, outcomes(result)]).toEqual(['fail', ['dns-failure']]);
  });

  test('blames DNS when only the address answers, and not when neither does', async () => {
    const silence = () => new Promise(() => {});
    const byAddress = (address) => (address.includes('127.') ? { status: 200 } : silence());
    expect(outcomes(await reach(byAddress))).toEqual(['dns-failure']);
    expect(outcomes(await reach(silence))).toEqual(['no-answer']);
  });

  test('a name that fails because nothing gets through is not blamed on DNS', async () => {
    const offline = (address) =>
      Promise.reject(
        new Error(address.includes('127.') ? 'unreachable' : 'Unable to resolve host'),
      );
    expect(outcomes(await reach(offline))).toEqual(['no-answer']);
  });

  test.each([
    [['dns-failure', 'dns-failure'], [], false],
    [['dns-failure', 'ok'], [], true],
    [['dns-failure', 'no-answer'], [], null],
    [['dns-failure'], ['no-answer'], null],
    [['dns-failure'], ['ok'], false],
    [[], ['ok'], null],
  ])('names %j and addresses %j say that DNS works: %s', (names, addresses, works) => {
    const items = [
      ...names.map((outcome) => ({ outcome, byName: true })),
      ...addresses.map((outcome) => ({ outcome, byName: false })),
    ];
    expect(dnsWorksFor(items)).toBe(works);
  });
});
