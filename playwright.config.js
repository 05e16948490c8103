import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './e2e/testing/browser.js';

// The tests build their data with the real store, which must be in the browser's zone.
process.env.TZ = PHONE.timezoneId;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: process.env.CI === 'true',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM },
});
