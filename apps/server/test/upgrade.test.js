// Each release leaves a database in fixtures/databases, with scripts/keep-database-fixture.mjs.
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { accountRoutes, deviceRoutes, lineRoutes, wifiRoutes } from '@modem/core';
import { afterAll, describe, expect, test } from 'vitest';
import { isCustomers, routeRows } from './support/contract';
import { WIFI_PASSWORD } from './support/customer-data';
import { POSTGRES_URL } from './support/database';
import { writeDatabaseFixture } from './support/database-fixture';
import { dropInstallations, newInstallation } from './support/installations';
import { createSandbox, signInAt } from './support/modemctl';

const KEPT = fileURLToPath(new URL('fixtures/databases', import.meta.url));
const box = createSandbox();
afterAll(() => box.remove().then(dropInstallations));

async function expectToOpen(backup, name) {
  const env = await newInstallation(name);
  expect(await box.run(['restore', backup], env)).toMatchObject({ code: 0, stderr: '' });
  const server = await box.serve([], env);
  const phone = await signInAt(server.url, 'home', 'demo');

  expect((await phone.call(accountRoutes.lanAccess)).credential.password).toMatch(/^label\d{4}$/);
  expect((await phone.call(lineRoutes.snapshot)).modem.manufacturer).toBe('AVM');
  expect(await phone.call(deviceRoutes.rooms)).toContainEqual(
    expect.objectContaining({ name: 'Mark-home-ftth' }),
  );
  const saved = await phone.call(wifiRoutes.backup, { params: { backupId: 'first-backup' } });
  expect(JSON.stringify(saved)).toContain(WIFI_PASSWORD);

  const readsWithNoInput = (route) =>
    isCustomers(route) &&
    route.method === 'GET' &&
    route.response &&
    !/\/:(?!id\b)/.test(route.path) &&
    (route.query?.safeParse({}).success ?? true);
  for (const [title, route] of routeRows(readsWithNoInput)) {
    const refusal = await phone.call(route).then(
      () => null,
      ({ code }) => code,
    );
    expect([null, 'unsupported'], title).toContain(refusal);
  }
  expect((await server.stop()).stdout).not.toContain('"level":50');
}

describe('a database opens and serves, written by', () => {
  test.skipIf(POSTGRES_URL)('this version', async () => {
    await writeDatabaseFixture(box.path('fresh'));
    await expectToOpen('fresh', 'fresh-data');
  });

  test.each(existsSync(KEPT) ? readdirSync(KEPT) : [])('version %s', (version) =>
    expectToOpen(join(KEPT, version), version),
  );
});
