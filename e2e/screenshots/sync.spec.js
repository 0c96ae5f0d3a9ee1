import {
  captureScreen,
  createDemoIncident,
  createDemoOrder,
  createDemoReceipt,
  createDemoRemark,
  expect,
  goOffline,
  goOnline,
  LOGINS,
  pressButton,
  SCENARIO_CUSTOMERS,
  SCENARIO_PRODUCTS,
  signIn,
  submitSignIn,
  test,
} from '../support';
import {
  failRequests,
  getHeading,
  getSyncPill,
  holdRequests,
  saveSmallOrder,
} from '../support/syncActions';

const TIMEOUT = { timeout: 60_000 };

async function captureState(page, heading, name) {
  await expect(getHeading(page, heading)).toBeVisible(TIMEOUT);
  await captureScreen(page, name);
}

/** Serves the first page of the next download and holds the second until the result is called. */
async function holdSecondPage(page) {
  const { promise, resolve } = Promise.withResolvers();
  await page.route(/mode=full&cursor=/, (route) => promise.then(() => route.continue()));
  return resolve;
}

test('first sync', async ({ page }) => {
  await page.route('**/sync/download*', (route) => route.abort());
  await submitSignIn(page);
  await captureState(page, 'Offline', 'sync-first-offline');

  await page.unrouteAll();
  const releasePage = await holdSecondPage(page);
  await pressButton(page, 'Full');
  await expect(page.getByText(/^Sales history: /)).toBeVisible(TIMEOUT);
  await captureState(page, 'Getting ready…', 'sync-first-running');

  releasePage();
  await captureState(page, 'Ready to go', 'sync-first-done');
});

test('a working day', async ({ page, api }) => {
  const { nearLimit, dormant } = SCENARIO_CUSTOMERS;
  await api.upload({
    orders: [
      createDemoOrder(),
      createDemoOrder({ customer: dormant, product: SCENARIO_PRODUCTS.withdrawn }),
    ],
    receipts: [createDemoReceipt()],
    remarks: [createDemoRemark({ customer: nearLimit })],
    incidents: [createDemoIncident()],
  });
  await signIn(page);
  await saveSmallOrder(page);
  await getSyncPill(page).click();
  await captureState(page, 'Needs your attention', 'sync-pending');

  const releasePage = await holdSecondPage(page);
  await pressButton(page, 'Full');
  await expect(page.getByText(/^Sales history: /)).toBeVisible(TIMEOUT);
  await captureState(page, 'Syncing…', 'sync-running');

  releasePage();
  await captureState(page, '1 to fix', 'sync-done');
});

test('failures', async ({ page }) => {
  await signIn(page);
  await saveSmallOrder(page);
  await getSyncPill(page).click();
  await goOffline(page);
  await captureState(page, 'Offline', 'sync-offline');
  await goOnline(page);
  await expect(getHeading(page, '1 to send')).toBeVisible();

  await failRequests(page, /\/health$|\/sync\/download/, 500);
  await pressButton(page, 'Changes only');
  await captureState(page, 'Sync failed', 'sync-server-error');

  await holdRequests(page, /\/health$|\/sync\/download/);
  await pressButton(page, 'Retry');
  await captureState(page, 'No answer in time', 'sync-timeout');
});

test('a conflict', async ({ page, api }) => {
  await signIn(page);
  await saveSmallOrder(page);
  await getSyncPill(page).click();
  await page.route('**/sync/upload', async (route) => {
    const [order] = route.request().postDataJSON().orders;
    await api.upload({ orders: [{ ...order, comment: 'From another phone' }] });
    await route.continue();
  });
  await pressButton(page, 'Changes only');
  await captureState(page, 'Needs your attention', 'sync-conflict');

  await pressButton(page, 'Dismiss');
  await captureState(page, 'Dismiss your change?', 'sync-conflict-dismiss');
});

test('notices', async ({ page, backend }) => {
  await signIn(page);
  await saveSmallOrder(page);
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.clock.setSystemTime('2027-01-12T11:00:00Z');
  await page.reload();
  await expect(page.getByText(/^Work has waited unsent/)).toBeVisible(TIMEOUT);
  await captureScreen(page, 'sync-notices');

  await getSyncPill(page).click();
  await captureState(page, 'Your work', 'sync-old-data');
});

test('manager', async ({ page }) => {
  await signIn(page, LOGINS.manager);
  await getSyncPill(page).click();
  await captureState(page, 'On this phone', 'sync-manager');
});
