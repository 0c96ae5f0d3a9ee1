import { defineConfig } from '@playwright/test';

import { findChromium } from './support/browser';

// Workers evaluate this file again, and inherit the id. It keeps concurrent runs apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.js',
  testIgnore: 'screenshots/**',
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './support/servePreview.js',
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser and a whole backend.
  workers: '25%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [{ name: 'phone' }],
});
