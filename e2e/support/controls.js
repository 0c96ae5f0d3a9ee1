import { expect } from '@playwright/test';

/** Presses the first button whose name contains or matches `name`. */
export const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Covered screens stay in the page, so only visible text counts. */
export const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();

/** `fault` is "loading", "error" or null. */
export const setQueryFault = (page, fault) =>
  page.evaluate((value) => globalThis.routebookControls.setQueryFault(value), fault);

/** Returns what the preview's fakes recorded for `type`, such as "openUrl". */
export const listFakeEvents = (page, type) =>
  page.evaluate(
    (expectedType) => globalThis.routebookEvents.filter((event) => event.type === expectedType),
    type,
  );

export async function openCustomer(page, { code, name }) {
  await openTab(page, 'Customers');
  await page.getByRole('searchbox', { name: 'Search customers' }).fill(code);
  await pressButton(page, name);
}

export async function openMoreLink(page, name) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

/** Runs "Full" or "Changes only" from a tab, waits until it has finished and returns to the tab. */
export async function syncFromTab(page, mode = 'Changes only') {
  await pressButton(page, /^Sync status: /);
  const button = page.getByRole('button', { name: mode, exact: true });
  await Promise.all([page.waitForResponse(/\/sync\/download/), button.click()]);
  await expect(page.getByRole('heading', { name: /Up to date|attention/ }).first()).toBeVisible();
  await expect(button).toBeEnabled();
  await pressButton(page, 'Back');
}
