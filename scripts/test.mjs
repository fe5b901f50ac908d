// Runs every check, or only those named: `npm test -- lint unit`.
import { join } from 'node:path';
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { attempt, fail, root } from './lib/run.mjs';
import { TEST_WORKERS } from './lib/workers.mjs';

function built(command, args) {
  build();
  return attempt(command, args);
}

const CHECKS = {
  format: () => attempt('prettier', ['--check', '.', '--log-level', 'warn']),
  lint: () => attempt('npm', ['run', '-s', 'lint']),
  boundaries: () => attempt('npm', ['run', '-s', 'boundaries']),
  types: () => attempt('npm', ['run', '-s', 'typecheck']),
  unit: () => built('vitest', ['run']),
  native: () =>
    attempt('jest', [`--maxWorkers=${TEST_WORKERS}`], { cwd: join(root, 'apps/mobile') }),
  phones: () => attempt('vitest', ['run', '-c', 'phone-tests/vitest.config.js']),
  browser: () => built('playwright', ['test']),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const unknown = names.find((name) => !(name in CHECKS));
if (unknown)
  fail(`There is no check "${unknown}". Choose from: ${Object.keys(CHECKS).join(', ')}.`);

install();
if (!process.env.MODEM_CAPTURES) {
  console.log("MODEM_CAPTURES is not set, so the tests on real modems' replies are skipped.");
}
const failed = names.filter((name) => {
  console.log(`\n== ${name}`);
  console.time(name);
  const passed = CHECKS[name]();
  console.timeEnd(name);
  return !passed;
});
if (failed.length > 0) console.log(`\nFailed: ${failed.join(', ')}`);
console.log(`checks: ${names.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
