import { defineConfig } from '@playwright/test';
import { browserOptions } from './scripts/lib/browser.mjs';
import { TEST_WORKERS } from './scripts/lib/workers.mjs';
import { PHONE } from './e2e/support/phone.js';

export default defineConfig({
  testDir: 'e2e',
  // Each test has a demo of its own.
  fullyParallel: true,
  // A test spends about a third of its time waiting for the app's own timers.
  workers: Math.ceil(1.5 * TEST_WORKERS),
  timeout: 150_000,
  expect: { timeout: 20_000 },
  // A test that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: browserOptions(),
  },
});
