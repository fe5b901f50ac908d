// What only PostgreSQL can show. Run by scripts/test-postgres.mjs.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { accountRoutes, deviceRoutes, operatorRoutes } from '@modem/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openBlankDatabase } from '../src/platform/database/blank';
import { copyDatabase } from '../src/platform/database/copy';
import { openPostgres } from '../src/platform/database/database';
import { isDatabaseAway } from '../src/platform/database/errors';
import { requestApi } from '../src/platform/http/client';
import { useEveryFeature } from './support/customer-data';
import { openTestDatabase, POSTGRES_URL } from './support/database';
import { dumpTables, lineRow, toCsv } from './support/records';
import { startTestServer } from './support/server';

/** A way to PostgreSQL on loopback. `strand` leaves the present connections open, and dead. */
async function startRelay() {
  const { port, hostname } = new URL(POSTGRES_URL);
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(port, hostname);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: Object.assign(new URL(POSTGRES_URL), { port: relay.address().port }).href,
    strand: () => sockets.forEach((socket) => socket.unpipe()),
    close: () => [...sockets.map((socket) => socket.destroy()), relay.close()],
  };
}

describe.skipIf(!POSTGRES_URL)('connections', () => {
  test('that are left dead are cut and lose their locks, while a slow statement goes on', async () => {
    const relay = await startRelay();
    const { db, pool, close } = openPostgres(relay.url, { poolSize: 3 });
    const direct = openPostgres(POSTGRES_URL);
    const slow = direct.db.execute(sql`select pg_sleep(6)`);
    const stranded = db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(17)`);
      await pool.query('select 1');
      relay.strand();
      await tx.execute(sql`select 1`);
    });

    await expect(stranded).rejects.toSatisfy(isDatabaseAway);
    await expect(db.execute(sql`select pg_advisory_xact_lock(17)`)).resolves.toBeDefined();
    await expect(slow).resolves.toBeDefined();
    await Promise.all([close(), direct.close()]);
    relay.close();
  });
});

describe.skipIf(!POSTGRES_URL)('a trial on PGlite', () => {
  test('is copied whole, with its sequences', async () => {
    const trial = await startTestServer({ database: await openBlankDatabase() });
    const grown = await openTestDatabase();
    await useEveryFeature(trial, await trial.signIn('home'));
    await trial.services.jobs.stop();
    await copyDatabase(trial.services.database.pool, grown.pool);

    const ours = async (database) =>
      Object.entries(await dumpTables(database))
        .filter(([name]) => !name.includes('.'))
        .flatMap(([name, rows]) => rows.map((row) => `${name} ${row}`))
        .sort();
    expect(await ours(grown)).toEqual(await ours(trial.services.database));
    const next = "select nextval(pg_get_serial_sequence('tickets', 'number'))::int as number";
    expect((await grown.pool.query(next)).rows).toEqual([{ number: 1002 }]);
    await Promise.all([trial.close(), grown.close()]);
  });
});

describe.skipIf(!POSTGRES_URL)('an import', () => {
  let server;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.close());

  async function importRows(rows, query) {
    const token = server.services.settings.OPERATOR_TOKEN;
    const body = Buffer.from(toCsv(rows));
    return (
      await requestApi(server.url, token, operatorRoutes.importLines, { query, body })
    ).text();
  }
  const changed = lineRow({ username: 'home', line_number: '0255501234', modem_serial: '' });

  test('that is a dry run takes no lock', async () => {
    await server.db.transaction(async (tx) => {
      await tx.execute(sql`lock lines, accounts, line_states in exclusive mode`);
      expect(await importRows([changed], { dryRun: true })).toContain('"lines changed":1');
    });
  });

  test('keeps no customer waiting whose line and account it is changing', async () => {
    const { promise: reached, resolve: reach } = withResolvers();
    const { promise: released, resolve: release } = withResolvers();
    server.services.onModemReplaced.push(() => (reach(), released));
    const replaced = lineRow({ username: 'family', line_number: '0655504321', modem_serial: 'N1' });
    const importing = importRows([changed, replaced]);
    await reached;

    const phone = await server.signIn('home');
    await phone.call(deviceRoutes.addRoom, { body: { name: 'Hall' } });
    expect((await phone.call(accountRoutes.lines))[0].addressLabel).not.toBe(changed.address);
    release();
    await importing;
    expect((await phone.call(accountRoutes.lines))[0].addressLabel).toBe(changed.address);
  });
});

function withResolvers() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}
