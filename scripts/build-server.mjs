// Bundles `modemctl` into dist/, unless none of its sources has changed.
import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const self = fileURLToPath(import.meta.url);
const root = join(self, '../..');
const outdir = join(root, 'dist');
const stamp = join(outdir, 'sources.json');

const modifiedAt = (path) => statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? -1;

function isUpToDate() {
  if (!existsSync(stamp)) return false;
  const sources = Object.entries(JSON.parse(readFileSync(stamp, 'utf8')));
  return sources.every(([path, time]) => modifiedAt(path) === time);
}

export async function buildServer() {
  if (isUpToDate()) return;
  const { build } = await import('esbuild');
  const { dependencies = {} } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  rmSync(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: { modemctl: 'apps/server/src/cli/main.ts' },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The package's own dependencies are those that read files beside their code.
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    metafile: true,
    logLevel: 'error',
  });
  const sources = Object.keys(metafile.inputs)
    .filter((path) => !path.includes('node_modules'))
    .concat('package-lock.json', 'scripts/build-server.mjs');
  writeFileSync(stamp, JSON.stringify(Object.fromEntries(sources.map((s) => [s, modifiedAt(s)]))));
}

if (process.argv[1] === self) await buildServer();
