import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 15000 },
  use: {
    launchOptions,
    actionTimeout: 15000,
    locale: 'en',
    // Far from Seoul, so that any use of the phone's zone shows.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
    permissions: ['notifications']
  }
});
