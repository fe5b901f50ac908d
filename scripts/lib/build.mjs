import { install } from './install.mjs';
import { run, TO_STDERR } from './run.mjs';

/** Installs and builds whatever is missing or out of date. */
export function build() {
  install();
  run('node', ['scripts/build-server.mjs'], TO_STDERR);
  run('node', ['scripts/build-web.mjs'], TO_STDERR);
}
