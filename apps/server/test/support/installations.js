import { createPostgresDatabase, POSTGRES_URL } from './database';
import { KEYS } from './modemctl';

const databases = [];

/** The settings of an installation that has no data yet: on PostgreSQL, if the tests have one. */
export async function newInstallation(name) {
  if (!POSTGRES_URL) return { DATA_DIR: name };
  databases.push(await createPostgresDatabase());
  return { ...KEYS, DATABASE_URL: databases.at(-1).url };
}

export const dropInstallations = () => Promise.all(databases.splice(0).map(({ drop }) => drop()));
