// Generated from the contract, so a new route or topic is covered as soon as it is declared.
import {
  apiErrorSchema,
  DEFAULT_LIMITS,
  MINUTE,
  operatorRoutes,
  routeUrl,
  topic,
} from '@modem/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { buildApp } from '../src/app';
import { requestApi } from '../src/platform/http/client';
import { createServices } from '../src/platform/services';
import { isCustomers, paramNames, paramsFor, routeRows, topics } from './support/contract';
import { connectSocket, startTestServer } from './support/server';

let server, owner, stranger, business, refusedTokens;

beforeAll(async () => {
  server = await startTestServer();
  [owner, stranger, business] = await Promise.all(['home', 'family', 'office'].map(server.signIn));
  const expired = owner.token();
  server.clock.advance(16 * MINUTE);
  const [header, , signature] = owner.token().split('.');
  const othersClaims = stranger.token().split('.')[1];
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  refusedTokens = [
    null,
    expired,
    'nonsense',
    `${header}.${othersClaims}.${signature}`,
    `${unsigned}.${othersClaims}.`,
    owner.session.refreshToken,
  ];
});
afterAll(() => server.close());

const operatorToken = () => server.services.settings.OPERATOR_TOKEN;

async function refusalOf(route, token, lineId = owner.lineId) {
  const params = paramsFor(route, { id: lineId });
  const response = await requestApi(server.url, token, route, { params });
  return [response.status, apiErrorSchema.parse(await response.json()).code];
}

describe('the contract', () => {
  test.each(routeRows())('%s is implemented and described', async (_, { method, path }) => {
    expect(server.app.hasRoute({ method, url: path })).toBe(true);
    const { paths } = await server.call(operatorRoutes.openApi, {});
    const described = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(described.description).toMatch(/Limits: \d+ calls a minute, \d+ bytes/);
  });

  test("a customer's route takes no id but under their line, which is what gets checked", () => {
    const unchecked = routeRows(isCustomers)
      .filter(([, route]) => paramNames(route).length && !route.path.startsWith('/lines/:id'))
      // A push token only labels the caller's own session.
      .filter(([, { path }]) => !path.startsWith('/push/registrations/:token'));
    expect(unchecked).toEqual([]);
  });

  test("nothing under /lines or /operator is open, and the demo's routes are under /demo", () => {
    for (const [title, { path, access = 'customer' }] of routeRows()) {
      expect(path.startsWith('/operator/'), title).toBe(access === 'operator');
      expect(path.startsWith('/demo/'), title).toBe(access === 'demo');
      if (path.startsWith('/lines')) expect(isCustomers({ access }), title).toBe(true);
    }
  });
});

describe('routes', () => {
  test.each(routeRows(isCustomers))('%s needs a live token', async (_, route) => {
    for (const token of [...refusedTokens, operatorToken()]) {
      expect(await refusalOf(route, token)).toEqual([401, 'unauthenticated']);
    }
  });

  test.each(routeRows(({ path }) => path.startsWith('/lines/:id')))(
    "%s treats another customer's line as one that does not exist",
    async (_, route) => {
      for (const lineId of [owner.lineId, 'no-such-line', "' or 1=1 --", '\0']) {
        expect(await refusalOf(route, stranger.token(), lineId)).toEqual([404, 'not-found']);
      }
    },
  );

  test.each(routeRows(({ access }) => access === 'residential'))(
    '%s refuses a business',
    async (_, route) => {
      expect(await refusalOf(route, business.token(), business.lineId)).toEqual([
        403,
        'residential-only',
      ]);
    },
  );

  test.each(routeRows(({ access }) => access === 'operator'))(
    "%s needs the operator's token",
    async (_, route) => {
      for (const token of [...refusedTokens, owner.token(), operatorToken().slice(0, -1)]) {
        expect(await refusalOf(route, token)).toEqual([401, 'unauthenticated']);
      }
    },
  );

  test('simultaneous callers, checked in one query, each get their own answer', async () => {
    const [[, route]] = routeRows(({ path }) => path === '/lines/:id/lan');
    const callers = Array.from(
      { length: 60 },
      (_, index) => [owner, stranger, business][index % 3],
    );
    const responses = await Promise.all(
      callers.map((phone) => phone.request(route, { params: { id: owner.lineId } })),
    );
    expect(responses.map(({ status }) => status)).toEqual(
      callers.map((phone) => (phone === owner ? 200 : 404)),
    );
  });
});

describe('bad input', () => {
  const send = (route, { filler, query = {}, headers, payload }) =>
    server.app.inject({
      method: route.method,
      url: routeUrl(
        route,
        paramsFor(route, route.access === 'operator' ? {} : { id: owner.lineId }, filler),
      ),
      query,
      headers: {
        authorization: `Bearer ${route.access === 'operator' ? operatorToken() : owner.token()}`,
        ...(payload && { 'content-type': 'application/json' }),
        ...headers,
      },
      payload,
    });

  test.each(routeRows(({ method }) => method !== 'GET'))(
    '%s refuses a body over its limit',
    async (_, route) => {
      const { bodyBytes } = { ...DEFAULT_LIMITS, ...route.limits };
      const response = await send(route, {
        payload: '{}',
        headers: { 'content-length': bodyBytes + 1 },
      });
      expect([response.statusCode, response.json().code]).toEqual([413, 'too-large']);
    },
  );

  const takesInput = (route) =>
    route.body || route.query || paramNames(route).some((name) => name !== 'id');
  test.each(routeRows((route) => route.access !== 'demo' && takesInput(route)))(
    '%s answers malformed input without failing',
    async (_, route) => {
      const text = fc.oneof(
        fc.string({ unit: 'grapheme', minLength: 1 }),
        fc.constantFrom('\0', '-1', '1e99', '__proto__'),
      );
      const fieldsOf = (schema, value) =>
        fc.record(Object.fromEntries(Object.keys(schema?.shape ?? {}).map((key) => [key, value])), {
          requiredKeys: [],
        });
      const json = fc.oneof(fc.jsonValue(), fieldsOf(route.body, fc.oneof(text, fc.jsonValue())));
      const payload = fc.oneof(
        text,
        json.map((value) => JSON.stringify(value)),
        fc.constant('['.repeat(4000) + ']'.repeat(4000)),
      );
      const input = fc.record({
        filler: text,
        query: fieldsOf(route.query, text),
        payload: route.body ? payload : fc.constant(undefined),
      });
      await fc.assert(
        fc.asyncProperty(input, async (given) => {
          const { statusCode, body } = await send(route, given);
          expect(statusCode, body).toBeLessThan(500);
          if (statusCode >= 400) apiErrorSchema.parse(JSON.parse(body));
        }),
        { numRuns: 20 },
      );
    },
  );
});

describe('sockets', () => {
  test('need a live token', async () => {
    for (const token of [...refusedTokens, operatorToken(), { length: 1 }]) {
      await expect(connectSocket(server.url, token)).rejects.toThrow('unauthenticated');
    }
  });

  const probe = topic('probe', z.string());
  test.each([probe, ...topics])("the $name room admits only the line's owner", async (room) => {
    const { realtime } = server.services;
    const [mine, theirs] = [await owner.connect(), await stranger.connect()];
    expect(await mine.watch(room, owner.lineId)).toEqual({ ok: true });
    expect(await theirs.watch(room, owner.lineId)).toEqual({ ok: false });
    expect(await theirs.watch(room, stranger.lineId)).toEqual({ ok: true });

    realtime.publish(room, owner.lineId, 'private');
    realtime.publish(room, stranger.lineId, 'after');
    await expect.poll(() => mine.messages.map(({ data }) => data)).toContain('private');
    await expect.poll(() => theirs.messages.map(({ data }) => data)).toContain('after');
    expect(theirs.messages.filter(({ lineId }) => lineId === owner.lineId)).toEqual([]);

    mine.emit('unwatch', { topic: room.name, lineId: owner.lineId });
    theirs.close();
    for (const { lineId } of [owner, stranger]) {
      await expect.poll(() => realtime.isWatched(room, lineId)).toBe(false);
    }
    mine.close();
  });

  test('a malformed watch is refused, and one with an expired token closes the socket', async () => {
    const socket = await owner.connect();
    for (const request of [null, 7, { lineId: [owner.lineId], topic: 'probe' }]) {
      expect(await socket.emitWithAck('watch', request)).toEqual({ ok: false });
    }
    server.clock.advance(16 * MINUTE);
    expect(await socket.watch(probe, owner.lineId)).toEqual({ ok: false });
    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('outside the demo', () => {
  let app;
  beforeAll(async () => {
    // Scaled down to one call a minute.
    const settings = { ...server.services.settings, RATE_LIMIT_FACTOR: 1e-6 };
    app = await buildApp(createServices({ ...server.services, settings }));
  });
  afterAll(() => app.close());

  const call = (route) =>
    app.inject({
      method: route.method,
      url: routeUrl(route, paramsFor(route)),
      headers: {
        authorization: `Bearer ${route.access === 'operator' ? operatorToken() : owner.token()}`,
      },
    });

  test.each(routeRows(({ access }) => access === 'demo'))('%s does not exist', async (_, route) => {
    expect((await call(route)).json()).toMatchObject({ message: 'no such route' });
  });

  test.each(routeRows(({ access }) => access !== 'demo'))(
    '%s has a rate limit',
    async (_, route) => {
      await call(route);
      const refused = await call(route);
      expect([refused.statusCode, refused.json().code]).toEqual([429, 'throttled']);
      expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    },
  );
});
