import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openBlankDatabase } from '../../src/platform/database/blank';
import { connect, migrateDatabase, openPostgres } from '../../src/platform/database/database';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A new, empty database on the server at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { name, url, drop: () => administer(`drop database ${name} with (force)`) };
}

/** As a replica, it checks no foreign key, so the order does not matter. */
const EMPTY_EVERYTHING = `do $$ declare name text; begin
  set local session_replication_role = replica;
  for name in select tablename from pg_tables where schemaname = 'public' loop
    execute format('delete from %I', name);
  end loop;
  perform setval(sequencename::text, start_value, false) from pg_sequences where schemaname = 'public';
  delete from pgboss.job;
end $$`;

const idle = [];

/** Starting PGlite takes a second or two, so one that is closed is emptied and lent again. */
async function borrowPglite() {
  const database = idle.pop() ?? (await openBlankDatabase());
  let closing;
  const pool = new Proxy(database.pool, {
    get(real, name) {
      if (typeof real[name] !== 'function') return real[name];
      // Work that outlives its server must not reach the next borrower's rows.
      if (closing && ['query', 'connect'].includes(name)) throw new Error('the database is closed');
      return real[name].bind(real);
    },
  });
  async function giveBack() {
    await database.pool.query(EMPTY_EVERYTHING);
    idle.push(database);
  }
  return { ...database, pool, db: connect(pool), close: () => (closing ??= giveBack()) };
}

/** An empty, migrated database: PostgreSQL if TEST_DATABASE_URL is set, otherwise PGlite. */
export async function openTestDatabase() {
  if (!POSTGRES_URL) return borrowPglite();
  const { url, drop } = await createPostgresDatabase();
  const database = openPostgres(url);
  await migrateDatabase(database);
  return { ...database, close: () => database.close().then(drop) };
}
