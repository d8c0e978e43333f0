import { defineConfig } from '@playwright/test';

import { findChromium } from '../scripts/chromium.js';

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIR ?? '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  reporter: 'list',
  // Generous, since they only matter when a test fails or the machine is loaded.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Stockholm',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // A stand-in camera, which still needs the permission.
      args: ['--use-fake-device-for-media-stream'],
    },
  },
});
