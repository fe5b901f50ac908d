import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { writeKeys } from '../../src/platform/data-folder';
import { checkKey } from '../../src/platform/key-check';
import { useEveryFeature } from './customer-data';
import { KEYS } from './modemctl';
import { startTestServer } from './server';

/** Writes what `modemctl backup` would, of the demo's customers after one has used everything. */
export async function writeDatabaseFixture(folder) {
  const server = await startTestServer({ env: KEYS });
  try {
    const { db, secrets, database } = server.services;
    await checkKey(db, secrets);
    await useEveryFeature(server, await server.signIn('home'));
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'database.tar.gz'), gzipSync(await database.dump(), { level: 9 }));
    await writeKeys(folder, KEYS);
  } finally {
    await server.close();
  }
}
