import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/stack/prerequisites';

// Each worker's server takes connections from PostgreSQL's default limit of 100.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  retries: 0,
  preserveOutput: 'failures-only',
  fullyParallel: true,
  // The extra worker uses the CPU while another waits for an animation or a backoff.
  workers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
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
      args: [
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
