import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function findRoot(folder: string): string {
  if (existsSync(join(folder, 'apps/server/migrations'))) return folder;
  if (dirname(folder) === folder) throw new Error('the installation has no migrations folder');
  return findRoot(dirname(folder));
}

const root = findRoot(dirname(fileURLToPath(import.meta.url)));

/** A file of the checkout or of the installed package, wherever the bundler put this code. */
export const projectPath = (path: string): string => join(root, path);
