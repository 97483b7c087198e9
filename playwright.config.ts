import { defineConfig } from '@playwright/test';

import { APP_URL } from './test/browser/support/backend-urls';
import { getChromiumLaunchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  // Tests move the one server clock, so they cannot run in parallel.
  workers: 1,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Tehran',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
