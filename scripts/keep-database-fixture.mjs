// Run once for each release: keeps a database of this version, which later versions must open.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { register } from 'tsx/esm/api';
import { root } from './lib/run.mjs';

register();
const { writeDatabaseFixture } = await import('../apps/server/test/support/database-fixture.js');
const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const folder = join(root, 'apps/server/test/fixtures/databases', version);
await writeDatabaseFixture(folder);
console.log(`Wrote ${folder}`);
