// Exports the web app to apps/mobile/dist.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { root, run, TO_STDERR } from './lib/run.mjs';
import { buildAppIfChanged } from './lib/source-stamp.mjs';

const app = join(root, 'apps/mobile');

buildAppIfChanged(join(app, 'dist'), () => {
  console.error('Building the web app…');
  run('expo', ['export', '--platform', 'web', '--output-dir', 'dist'], { cwd: app, ...TO_STDERR });
  // The server sends these to a browser that accepts them.
  for (const name of readdirSync(join(app, 'dist'), { recursive: true })) {
    const file = join(app, 'dist', name);
    if (/\.(js|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
});
