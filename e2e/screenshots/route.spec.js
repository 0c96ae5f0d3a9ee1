import {
  captureScreen,
  createDemoOrder,
  createDemoReceipt,
  createDemoRemark,
  expect,
  EXTREME_CUSTOMER,
  goOffline,
  LOGINS,
  openCustomer,
  openTab,
  pressButton,
  SCENARIO_CUSTOMERS,
  setQueryFault,
  signIn,
  test,
} from '../support';

const { nearLimit, dormant, warned, unplaced } = SCENARIO_CUSTOMERS;

const searchCustomers = (page, text) =>
  page.getByRole('searchbox', { name: 'Search customers' }).fill(text);

test('Route day', async ({ page, api }) => {
  await api.upload({
    orders: [createDemoOrder()],
    receipts: [createDemoReceipt()],
    remarks: [createDemoRemark({ customer: nearLimit })],
  });
  await signIn(page);
  await pressButton(page, 'Route: All routes');
  await captureScreen(page, 'route-picker', 'Upland Villages');
  await page.getByRole('radio', { name: 'North Coast' }).click();
  await captureScreen(page, 'route-day', '1 of 12 visited');

  await pressButton(page, 'Sort:');
  await captureScreen(page, 'route-sort', 'Descending');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Review');
  await captureScreen(page, 'route-missed-visits', 'Missed visits');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Calendar');
  await captureScreen(page, 'route-calendar', 'Pick a date');
  await pressButton(page, 'Add a customer');
  await captureScreen(page, 'route-add-customer', 'An extra visit today');
  await pressButton(page, /^Close$/);

  await searchCustomers(page, 'ashc');
  await captureScreen(page, 'route-search', dormant.name);
  await pressButton(page, `Visit options for ${dormant.name}`);
  await captureScreen(page, 'route-visit-menu', 'Add to another day');
  await pressButton(page, /^No sale/);
  await page.getByRole('radio', { name: 'Enough stock' }).click();
  await captureScreen(page, 'route-no-sale', 'Why was there no sale?');
  await pressButton(page, 'Save visit');
  await searchCustomers(page, 'seaview');
  await captureScreen(page, 'route-search-all-customers', 'among all your customers');
  await searchCustomers(page, 'zzz');
  await captureScreen(page, 'route-no-results', 'No customers match');
  await searchCustomers(page, '');

  await page.getByRole('radio', { name: 'Tue 12' }).click();
  await captureScreen(page, 'route-future-day', 'Due on this day');
  await goOffline(page);
  await pressButton(page, 'Back to today');
  await pressButton(page, 'Route: North Coast');
  await page.getByRole('radio', { name: 'Upland Villages' }).click();
  await captureScreen(page, 'route-empty-offline', 'No customers due');
});

test('Visit plan', async ({ page }) => {
  await signIn(page);
  await pressButton(page, 'Calendar');
  await pressButton(page, 'Visit plan');
  await pressButton(page, 'Change route');
  await page.getByRole('radio', { name: 'North Coast' }).click();
  await captureScreen(page, 'visit-plan', 'visits missed');
  await pressButton(page, 'Change route');
  await page.getByRole('radio', { name: 'Upland Villages' }).click();
  await page.getByRole('radio', { name: 'Sunday' }).click();
  await captureScreen(page, 'visit-plan-empty', 'No visits on Sunday');
});

test('Customers', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Customers');
  await captureScreen(page, 'customers', /^\d+ customers$/);
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'North Coast' }).click();
  await captureScreen(page, 'customers-filters', 'Show 90 customers');
  await pressButton(page, /^Show \d+/);
  await searchCustomers(page, 'ashc');
  await captureScreen(page, 'customers-search', '22 of 100 customers');
  await goOffline(page);
  await searchCustomers(page, 'zzz');
  await captureScreen(page, 'customers-no-results-offline', 'No customers match');
});

test('Customer sheet', async ({ page, api }) => {
  await api.upload({ remarks: [createDemoRemark({ customer: nearLimit })] });
  await signIn(page);
  await openCustomer(page, nearLimit);
  await captureScreen(page, 'customer-data', 'Postal');
  await openTab(page, 'Alerts');
  await captureScreen(page, 'customer-alerts', 'past due');
  await pressButton(page, 'Add remark');
  await page.getByRole('textbox', { name: 'Remark' }).fill('Wants a price for the summer terrace.');
  await captureScreen(page, 'customer-remark-editor', 'Save remark');
  await pressButton(page, 'Save remark');
  await captureScreen(page, 'customer-remarks', 'Pending');
  await pressButton(page, 'Back');

  await openCustomer(page, warned);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'customer-alerts-warning', 'From your office');
  await pressButton(page, 'Back');
  await openCustomer(page, unplaced);
  await captureScreen(page, 'customer-missing-data', 'Not placed');
  await openTab(page, 'Remarks');
  await captureScreen(page, 'customer-remarks-empty', 'No remarks yet');
});

test('manager', async ({ page }) => {
  await signIn(page, LOGINS.manager);
  await openTab(page, 'Customers');
  await captureScreen(page, 'customers-manager', /^\d+ customers$/);
  await openCustomer(page, nearLimit);
  await captureScreen(page, 'customer-manager', 'Postal');
});

test.describe('query faults', () => {
  test.use({ expectedConsoleMessage: /query/i });

  test('Customers while loading', async ({ page }) => {
    await signIn(page);
    await setQueryFault(page, 'loading');
    await openTab(page, 'Customers');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'customers-loading');
  });

  test('Route day after an error', async ({ page }) => {
    await signIn(page);
    await setQueryFault(page, 'error');
    await page.getByRole('radio', { name: 'Tue 12' }).click();
    await captureScreen(page, 'route-error', 'This could not be loaded');
  });
});

test.describe('extreme content', () => {
  test.use({ companyOptions: { hasExtremeContent: true } });

  test('lists and sheet', async ({ page }) => {
    await signIn(page);
    await captureScreen(page, 'route-day-extreme', 'Plan route');
    await searchCustomers(page, EXTREME_CUSTOMER.code);
    await captureScreen(page, 'route-extreme', EXTREME_CUSTOMER.name);
    await openTab(page, 'Customers');
    await searchCustomers(page, EXTREME_CUSTOMER.code);
    await captureScreen(page, 'customers-extreme', /^1 of \d+ customers$/);
    await pressButton(page, EXTREME_CUSTOMER.name);
    await captureScreen(page, 'customer-extreme', 'Postal');
  });
});
