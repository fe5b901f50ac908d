import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openBlankDatabase } from '../../src/platform/database/blank';
import { migrateDatabase, openPostgres } from '../../src/platform/database/database';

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

/** An empty, migrated database: PostgreSQL if TEST_DATABASE_URL is set, otherwise PGlite. */
export async function openTestDatabase() {
  if (!POSTGRES_URL) return openBlankDatabase();
  const { url, drop } = await createPostgresDatabase();
  const database = openPostgres(url);
  await migrateDatabase(database);
  return { ...database, close: () => database.close().then(drop) };
}
