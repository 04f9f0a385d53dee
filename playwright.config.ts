import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/stack/prerequisites';

// Workers inherit this, so concurrent runs keep their output apart.
process.env.E2E_OUTPUT_DIR ??= `test-results/${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIR,
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
});
