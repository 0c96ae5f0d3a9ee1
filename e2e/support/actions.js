import path from 'node:path';

import { expect, test } from '@playwright/test';

import { LOGINS } from '../../dev/fixtures';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { expectText, listFakeEvents } from './controls';
import { listLayoutProblems } from './layoutAudit';

const A4_VIEWPORT = { width: 794, height: 1123 };

const getScreenshotPath = (name) =>
  path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, `${name}.png`);

const LOAD_TIMEOUT_MS = 90_000;

/** Loads the app, and fails at once with the bundler's message if the bundle does not build. */
export async function openApp(page) {
  const [bundle] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', {
      timeout: LOAD_TIMEOUT_MS,
    }),
    page.goto('/'),
  ]);
  if (bundle.status() >= 400) {
    const { message } = await (await fetch(bundle.url())).json();
    throw new Error(`The preview bundle does not build: ${message}`);
  }
}

/** Opens the app and submits the sign-in form. */
export async function submitSignIn(page, { email, password } = LOGINS.marta) {
  await openApp(page);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Signs in, waits for the first sync and continues to the first tab. */
export async function signIn(page, login) {
  await submitSignIn(page, login);
  await page.getByRole('button', { name: 'Continue' }).click({ timeout: LOAD_TIMEOUT_MS });
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
}

export const goOffline = (page) => page.context().setOffline(true);

export const goOnline = (page) => page.context().setOffline(false);

/**
 * Writes screenshots/<project>/<name>.png once `expectedText`, sheets, fonts and pictures are in
 * place, and fails the test at its end if the layout audit finds a problem.
 */
export async function captureScreen(page, name, expectedText) {
  if (expectedText) await expectText(page, expectedText);
  // Reanimated moves a sheet in JavaScript, which `animations: 'disabled'` does not skip.
  for (const sheet of await page.locator('[aria-modal=true]').all()) {
    await expect(sheet).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  }
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.screenshot({
    path: getScreenshotPath(name),
    animations: 'disabled',
  });
  expect.soft(await page.evaluate(listLayoutProblems), `layout of ${name}`).toEqual([]);
}

/** Saves a picture of the last shared document at A4 size, and closes its preview. */
export async function captureDocument(page, name) {
  await page.getByRole('button', { name: 'Close document' }).click();
  const { html } = (await listFakeEvents(page, 'shareDocument')).at(-1);
  const documentPage = await page.context().newPage();
  await documentPage.setViewportSize(A4_VIEWPORT);
  await documentPage.setContent(html);
  await documentPage.screenshot({ path: getScreenshotPath(name), fullPage: true });
  await documentPage.close();
}
