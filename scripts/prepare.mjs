// Builds what the package ships. npm runs it before packing, and when installing from git.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { install } from './lib/install.mjs';
import { fail, root, run, TO_STDERR, toolEnv } from './lib/run.mjs';

const { npm_config_global, npm_config_install_links, _PACOTE_NO_PREPARE_: fromGit } = process.env;
if (fromGit && npm_config_global && !npm_config_install_links) {
  fail('Add --install-links: without it, npm installs a global link to a folder that it deletes.');
}

// npm hands its flags down, and those of the outer command must not steer the build's own install.
for (const flag of ['global', 'prefix', 'location', 'dry_run'])
  delete toolEnv[`npm_config_${flag}`];

if (!existsSync(join(root, 'node_modules/esbuild'))) install();
run('node', ['scripts/build-server.mjs'], TO_STDERR);
run('node', ['scripts/build-web.mjs'], TO_STDERR);
