import { accountRoutes, operationRoutes, operatorRoutes, wifiRoutes } from '@modem/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { isCustomers, paramNames, paramsFor, routeRows } from './support/contract';
import { useEveryFeature, WIFI_PASSWORD } from './support/customer-data';
import { dumpTables, tablesHolding } from './support/records';
import { startTestServer } from './support/server';

let server, owner, stranger, made;
let log = '';

beforeAll(async () => {
  server = await startTestServer({
    env: { LOG_LEVEL: 'debug' },
    logTo: { write: (line) => (log += line) },
  });
  [owner, stranger] = await Promise.all(['home', 'family'].map(server.signIn));
  made = await useEveryFeature(server, owner);
});
afterAll(() => server.close());

const dump = () => dumpTables(server.services.database);
const rowsOf = (tables, text) =>
  Object.values(tables)
    .flat()
    .filter((row) => row.includes(text));

test("another customer's ids, used under one's own line, show and change nothing", async () => {
  const before = rowsOf(await dump(), owner.lineId);
  const routes = routeRows((route) => isCustomers(route) && route.path.startsWith('/lines/'));
  const ids = { ...made.ids, id: stranger.lineId };
  // A route with a new kind of id needs `useEveryFeature` to make one.
  expect(routes.flatMap(([, route]) => paramNames(route)).filter((name) => !ids[name])).toEqual([]);

  const bodies = [
    { name: 'Taken', roomId: ids.roomId, mac: ids.alias, kind: 'restart' },
    { kind: 'reach' },
    { name: 'Taken', macs: [ids.mac], schedules: [] },
    {
      state: 'done',
      problem: null,
      result: { unchanged: false, bands: [], channels: [], firmware: null, dropped: [] },
    },
    { room: { name: 'Taken', x: 0, y: 0, w: 2, h: 2 }, revision: 0 },
    { rssiDbm: -50, source: 'phone', band: null, correctionDb: null },
    { at: '2026-01-01T00:00:00Z', model: null, serial: null, networks: [], passwords: {} },
  ];
  for (const [title, route] of routes) {
    const body = route.body && bodies.find((candidate) => route.body.safeParse(candidate).success);
    // Refusing a malformed body would prove nothing about the id.
    if (route.body && paramNames(route).length > 1) expect(body, title).toBeDefined();
    const response = await stranger.request(route, { params: paramsFor(route, ids), body });
    expect(response.status, title).toBeLessThan(500);
    expect(await response.text(), title).not.toMatch(
      new RegExp(`${owner.lineId}|${WIFI_PASSWORD}`),
    );
  }
  expect(rowsOf(await dump(), owner.lineId)).toEqual(before);
  expect(server.home(owner.lineId).counts.restarts).toBe(0);
});

test('no password or token is in the log or in a dump of the database', async () => {
  const accountPassword = 'an-account-secret-9912';
  const typedAsUsername = 'typed-in-the-wrong-field';
  const pending = 'a-pending-wifi-secret';
  await server.operator(operatorRoutes.addAccount, {
    body: { username: 'new', kind: 'residential', displayName: 'New', password: accountPassword },
  });
  const login = (username) =>
    server.call(accountRoutes.login, {
      body: { kind: 'residential', username, password: accountPassword },
    });
  const { token, refreshToken } = await login('new');
  await expect(login(typedAsUsername)).rejects.toThrow();
  await owner.call(operationRoutes.submit, {
    params: { operationId: 'still-running' },
    body: { kind: 'wifi', changes: [{ band: '5', password: pending }] },
  });
  // The errors of a failed query carry its parameters.
  const failure = await server.db
    .execute(sql`select ${accountPassword} from nowhere`)
    .catch((error) => error);
  server.services.log.error({ err: failure }, 'a query failed');

  expect(JSON.stringify(await owner.call(wifiRoutes.backup, { params: made.ids }))).toContain(
    WIFI_PASSWORD,
  );
  const { SECRET_KEY, OPERATOR_TOKEN } = server.services.settings;
  const ofHomes = server.lines.flatMap(({ home }) => [
    home.modem().credential.password,
    home.spec.wifi.password,
    home.spec.wifi.guestPassword,
    home.spec.voice?.password ?? [],
  ]);
  const secrets = [
    accountPassword,
    typedAsUsername,
    pending,
    WIFI_PASSWORD,
    token,
    refreshToken,
    SECRET_KEY,
    OPERATOR_TOKEN,
    ...ofHomes,
  ].flat();
  const tables = await dump();
  expect(log).toContain('a query failed');
  for (const secret of secrets) {
    expect(log).not.toContain(secret);
    expect(tablesHolding(tables, secret), secret).toEqual([]);
  }
});

test('every column that names a line, account or session goes with it, and is indexed', async () => {
  const { rows } = await server.db.execute(sql`
    select attrelid::regclass || '.' || attname as name,
      exists (select from pg_constraint where conrelid = attrelid and attnum = any(conkey)
        and confdeltype = 'c') as cascades,
      exists (select from pg_index where indrelid = attrelid and indkey[0] = attnum) as indexed
    from pg_attribute join pg_stat_user_tables on relid = attrelid
    where schemaname = 'public' and attname in ('line_id', 'account_id', 'session_id')`);
  expect(rows.length).toBeGreaterThan(10);
  expect(rows.filter(({ cascades, indexed }) => !cascades || !indexed)).toEqual([]);
});

test('deleting a customer leaves no trace of them, and leaves the others alone', async () => {
  const { serial } = server.home(owner.lineId).modem();
  const traces = [
    `"${owner.lineId}"`,
    made.mark,
    serial,
    '0255501234',
    '+393335550101',
    'Giulia',
    'Tigli',
  ];
  const before = await dump();
  for (const trace of traces) expect(tablesHolding(before, trace), trace).not.toEqual([]);
  const socket = await owner.connect();

  await server.operator(operatorRoutes.deleteAccount, { params: { username: 'home' } });
  const after = await dump();
  for (const trace of traces) expect(tablesHolding(after, trace), trace).toEqual([]);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(owner.call(accountRoutes.lines)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await stranger.call(accountRoutes.lines)).toHaveLength(3);
});
