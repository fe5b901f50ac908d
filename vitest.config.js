import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';
import { TEST_WORKERS } from './scripts/lib/workers.mjs';

const isLong = ({ moduleId }) => /\/truth\/|\/(faults|serve|upgrade|fortnight)\./.test(moduleId);

/** Vitest starts with the largest files, but those that run longest are small. */
class LongestFirst extends BaseSequencer {
  async sort(files) {
    return (await super.sort(files)).sort((a, b) => isLong(b) - isLong(a));
  }
}

export default defineConfig({
  test: {
    include: [
      'packages/*/test/**/*.test.{js,ts}',
      'apps/server/test/**/*.test.{js,ts}',
      'truth/*.test.js',
    ],
    globalSetup: ['apps/server/test/support/build.js'],
    setupFiles: ['test-support/seed-properties.js'],
    // The other checks share the cores.
    testTimeout: 240_000,
    hookTimeout: 240_000,
    maxWorkers: TEST_WORKERS,
    // The simulations make much short-lived garbage.
    execArgv: ['--max-semi-space-size=64'],
    sequence: { sequencer: LongestFirst },
    // Files share a worker's loaded modules and database, so none may leave a stub behind.
    isolate: false,
    unstubEnvs: true,
    unstubGlobals: true,
  },
});
