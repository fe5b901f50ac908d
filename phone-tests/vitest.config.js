import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  test: {
    globalSetup: ['./support/build.js'],
    projects: ['android', 'ios'].map((os) => ({
      test: { name: os, provide: { os }, testTimeout: 240_000, hookTimeout: 120_000 },
    })),
    // Each file has a demo of its own.
    maxWorkers: 3,
  },
});
