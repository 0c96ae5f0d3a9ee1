import { test as base, expect } from '@playwright/test';

import { LOGINS, TEST_TODAY } from '../../dev/fixtures';
import { openApiSession } from '../../dev/stack';
import { createBackendPool } from './backends';
import { scaleText } from './layoutAudit';

const TEST_NOW = `${TEST_TODAY}T09:41:00Z`;
const BACKEND_TIMEOUT_MS = 240_000;

// Chromium itself logs these for a refused or offline request, whether or not the app handles it.
const NETWORK_MESSAGES = [/^Failed to load resource: /, /^WebSocket connection to .* failed/];

export const test = base.extend({
  /** Options of `createDemoCompany`, such as `{ hasExtremeContent: true }`. */
  companyOptions: [{}, { option: true }],
  /** Merged into the `routebookPreview` options that dev/index.js reads. */
  previewOptions: [{}, { option: true }],
  /** A pattern for the console errors and warnings that a test provokes on purpose. */
  expectedConsoleMessage: [null, { option: true }],
  /** The phone's text-size setting; 1.3 is 130%. */
  textScale: [1, { option: true }],

  backendPool: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, use) => {
      const pool = createBackendPool();
      await use(pool);
      await pool.stop();
    },
    { scope: 'worker' },
  ],

  backend: [
    ({ backendPool, companyOptions }, use) => backendPool.lendBackend(companyOptions, use),
    { timeout: BACKEND_TIMEOUT_MS },
  ],

  /** Marta's session on the backend, apart from the page's. */
  api: async ({ backend }, use) => use(await openApiSession(backend.apiUrl, LOGINS.marta)),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  baseURL: ({}, use) => use(process.env.E2E_PREVIEW_URL),

  async page({ backend, page, previewOptions, expectedConsoleMessage, textScale }, use) {
    const problems = [];
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem) problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(error.stack));
    await page.clock.setSystemTime(TEST_NOW);
    await page.addInitScript(
      (options) => {
        globalThis.routebookPreview = options;
      },
      { apiBaseUrl: backend.apiUrl, ...previewOptions },
    );
    if (textScale !== 1) await page.addInitScript(scaleText, textScale);

    await use(page);

    const allowedPatterns = [...NETWORK_MESSAGES, expectedConsoleMessage].filter(Boolean);
    const unexpectedProblems = problems.filter(
      (text) => !allowedPatterns.some((pattern) => pattern.test(text)),
    );
    // The page must stop syncing before the backend is reset.
    await page.goto('about:blank');
    expect(unexpectedProblems, 'console errors and warnings').toEqual([]);
  },
});
