import { defineConfig } from '@playwright/test';

import { PHONE, RESULTS_DIR } from './e2e/support/settings';
import { chromiumLaunchOptions } from './scripts/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-site.ts',
  outputDir: RESULTS_DIR,
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? '75%' : 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Requests that pass a service worker cannot be intercepted. Tests that reload offline allow it.
    serviceWorkers: 'block',
    launchOptions: chromiumLaunchOptions(),
  },
});
