import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';

// Published screenshots contain only the drawn pictures.
delete process.env.DEMO_MEDIA_DIR;

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: `../../${e2eConfig.outputDir}`,
  globalSetup: ['../tiles/globalSetup.ts', '../../e2e/support/globalSetup.ts'],
  timeout: 600_000,
});
