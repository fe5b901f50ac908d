// Runs every check, or only those named: `npm test -- lint unit`.
import { join } from 'node:path';
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { attempt, attemptQuietly, fail, root } from './lib/run.mjs';
import { TEST_WORKERS } from './lib/workers.mjs';

/** One to a core, the longest first. The unit tests then take up each core that falls idle. */
const TOGETHER = {
  native: ['jest', ['--runInBand'], { cwd: join(root, 'apps/mobile') }],
  phones: ['vitest', ['run', '-c', 'phone-tests/vitest.config.js']],
  lint: ['npm', ['run', '-s', 'lint']],
  format: ['prettier', ['--check', '.', '--cache', '--log-level', 'warn']],
  types: ['npm', ['run', '-s', 'typecheck']],
  boundaries: ['npm', ['run', '-s', 'boundaries']],
  unit: ['vitest', ['run']],
};
/** These go by the real time, so they get the machine to themselves. */
const ALONE = { browser: ['playwright', ['test']] };
const NEED_BUILDS = ['native', 'phones', 'unit', 'browser'];

const all = Object.keys({ ...TOGETHER, ...ALONE });
const names = process.argv.length > 2 ? process.argv.slice(2) : all;
const unknown = names.find((name) => !all.includes(name));
if (unknown) fail(`There is no check "${unknown}". Choose from: ${all.join(', ')}.`);

const failed = [];
async function runChecks(checks, atOnce, run) {
  const waiting = Object.keys(checks).filter((name) => names.includes(name));
  async function takeTurns() {
    for (let name = waiting.shift(); name; name = waiting.shift()) {
      console.log(`== ${name}`);
      console.time(name);
      if (!(await run(...checks[name]))) failed.push(name);
      console.timeEnd(name);
    }
  }
  await Promise.all(Array.from({ length: atOnce }, takeTurns));
}

install();
if (names.some((name) => NEED_BUILDS.includes(name))) build();
if (!process.env.MODEM_CAPTURES) {
  console.log("MODEM_CAPTURES is not set, so the tests on real modems' replies are skipped.");
}
await runChecks(TOGETHER, TEST_WORKERS, attemptQuietly);
await runChecks(ALONE, 1, attempt);
if (failed.length > 0) console.log(`\nFailed: ${failed.join(', ')}`);
console.log(`checks: ${names.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
