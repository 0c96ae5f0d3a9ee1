import { expect } from '@playwright/test';

import { SCENARIO_CUSTOMERS, SCENARIO_PRODUCTS } from '../../dev/fixtures';
import { addProducts, getButton, startOrder } from './orderActions';

export const getSyncPill = (page) => page.getByRole('button', { name: /^Sync status: / });

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Saves an order of one product and returns to the Route tab. */
export async function saveSmallOrder(page, customer = SCENARIO_CUSTOMERS.proposal) {
  await startOrder(page, customer);
  await addProducts(page, [SCENARIO_PRODUCTS.tenEuro]);
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(getButton(page, 'New order')).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Answers the requests that match `pattern` with an error of the API. */
export function failRequests(page, pattern, status, options) {
  const json = { code: 'injected', message: 'Injected failure.' };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(pattern, (route) => route.fulfill({ status, json, headers }), options);
}

/** Leaves the requests that match `pattern` unanswered. */
export function holdRequests(page, pattern) {
  return page.route(pattern, () => {});
}
