import { defineConfig } from '@playwright/test';

import { launchOptions, DEVICE_OPTIONS } from './e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...DEVICE_OPTIONS,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
