import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { root } from './run.mjs';

const SOURCES = ['apps/mobile', 'packages/core', 'packages/drivers', 'packages/operations'];
const NOT_SOURCE = /^(\.|(node_modules|dist|test|android|ios)$)/;

const filesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });

/** Calls `build` to fill the `output` folder, unless nothing that the app is made of has changed. */
export function buildAppIfChanged(output, build) {
  const hash = createHash('sha256');
  const files = SOURCES.flatMap((folder) => filesIn(join(root, folder)));
  for (const file of [join(root, 'package-lock.json'), ...files]) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = join(output, '.source-hash');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  build();
  writeFileSync(stamp, digest);
}
