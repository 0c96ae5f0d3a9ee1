import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig({
  ...baseConfig,
  testDir: './screenshots',
  testIgnore: [],
  timeout: 300_000,
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
