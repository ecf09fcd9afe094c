import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from '../support/webApp';

export default defineConfig({
  globalSetup: './globalSetup.ts',
  outputDir: '../.run/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
