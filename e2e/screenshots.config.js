import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const PHONE_VIEWPORT = { width: 390, height: 844 };

const VARIANTS = {
  320: { viewport: { width: 320, height: 640 } },
  390: { viewport: PHONE_VIEWPORT },
  tablet: { viewport: { width: 820, height: 1180 } },
  dark: { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  'large-text': { viewport: PHONE_VIEWPORT, textScale: 1.3 },
};

export default defineConfig({
  ...baseConfig,
  testDir: './screenshots',
  testIgnore: [],
  timeout: 300_000,
  projects: Object.entries(VARIANTS).map(([name, options]) => ({
    name,
    use: { ...options, deviceScaleFactor: 2 },
  })),
});
