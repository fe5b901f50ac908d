// Exports the web app to apps/mobile/dist, unless nothing that it is made of has changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { root, run, TO_STDERR } from './lib/run.mjs';

const app = join(root, 'apps/mobile');
const NOT_SOURCE = /^(\.|(node_modules|dist|test|android|ios)$)/;

const filesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });

const packages = ['core', 'drivers', 'operations'].map((name) => join(root, 'packages', name));
const hash = createHash('sha256');
for (const file of [join(root, 'package-lock.json'), ...[app, ...packages].flatMap(filesIn)]) {
  hash.update(relative(root, file)).update(readFileSync(file));
}
const digest = hash.digest('hex');
const stamp = join(app, 'dist', '.source-hash');

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
  console.error('Building the web app…');
  run('expo', ['export', '--platform', 'web', '--output-dir', 'dist'], { cwd: app, ...TO_STDERR });
  // The server sends these to a browser that accepts them.
  for (const name of readdirSync(join(app, 'dist'), { recursive: true })) {
    const file = join(app, 'dist', name);
    if (/\.(js|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  writeFileSync(stamp, digest);
}
