import { expect } from '@playwright/test';

import { captureScreen } from './actions';

/** `fault` is "loading", "error" or null. */
export const setQueryFault = (page, fault) =>
  page.evaluate((value) => globalThis.routebookControls.setQueryFault(value), fault);

/** Waits for `text` and for a sheet's entry animation, which Reanimated runs in JavaScript. */
export async function captureState(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  for (const sheet of await page.getByRole('dialog').or(page.getByRole('alertdialog')).all()) {
    await expect(sheet).toHaveCSS('transform', /^(none|matrix\(1, 0, 0, 1, 0, 0\))$/);
  }
  await captureScreen(page, name);
}

/** Captures the state that `setQueryFault(page, fault)` causes, as `<name>-<fault>`. */
export async function captureQueryFault(page, name, fault) {
  const indicator =
    fault === 'loading'
      ? page.getByRole('progressbar', { name: 'Loading' })
      : page.getByRole('heading', { name: 'This could not be loaded' });
  await expect(indicator).toBeVisible();
  await captureScreen(page, `${name}-${fault}`);
}
