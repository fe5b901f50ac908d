import { defineConfig } from 'vitest/config';
import { TEST_WORKERS } from './scripts/lib/workers.mjs';

export default defineConfig({
  test: {
    include: [
      'packages/*/test/**/*.test.{js,ts}',
      'apps/server/test/**/*.test.{js,ts}',
      'truth/*.test.js',
    ],
    globalSetup: ['apps/server/test/support/build.js'],
    setupFiles: ['test-support/seed-properties.js'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: TEST_WORKERS,
    // Files share a worker's loaded modules and database, so none may leave a stub behind.
    isolate: false,
    unstubEnvs: true,
    unstubGlobals: true,
  },
});
