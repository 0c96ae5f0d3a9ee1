import {
  createDemoOrder,
  expect,
  expectText,
  getVisibleText,
  goOffline,
  goOnline,
  LOGINS,
  openMoreLink,
  openTab,
  pressButton,
  SCENARIO_CUSTOMERS,
  SCENARIO_PRODUCTS,
  signIn,
  submitSignIn,
  test,
} from './support';
import { getButton } from './support/orderActions';
import {
  failRequests,
  getHeading,
  getSyncPill,
  holdRequests,
  saveSmallOrder,
} from './support/syncActions';

const OFFLINE_MESSAGE = 'No connection; work continues offline.';
const SYNC_TIMEOUT = { timeout: 60_000 };

async function signInWithUnsentOrder(page) {
  await signIn(page);
  await saveSmallOrder(page);
  await getSyncPill(page).click();
}

test('acceptance check 1: a full sync brings customers, products and debts', async ({
  page,
  api,
}) => {
  const { tables } = await api.download();
  await submitSignIn(page);
  await expect(getHeading(page, 'Ready to go')).toBeVisible(SYNC_TIMEOUT);

  await Promise.all([page.waitForResponse(/mode=full/), pressButton(page, 'Full')]);

  await expect(page.getByText('Sales history downloaded')).toBeVisible(SYNC_TIMEOUT);
  await expect(page.getByLabel(`Customers: ${tables.customers.length}`)).toBeVisible();
  await expect(page.getByLabel(`Products: ${tables.products.length}`)).toBeVisible();
  await expect(page.getByLabel(`Debts: ${tables.debts.length}`)).toBeVisible();
  await expect(page.getByText(/^Last sync today, 0?9:4\d$/)).toBeVisible();
});

test('offline, a sync says so and the order stays Ready', async ({ page }) => {
  await signInWithUnsentOrder(page);
  await goOffline(page);

  await pressButton(page, 'Changes only');

  await expectText(page, OFFLINE_MESSAGE);
  await expectText(page, /^Ready$/);
});

test('a reconnection downloads by itself and uploads nothing', async ({ page, backend }) => {
  await signInWithUnsentOrder(page);
  await goOffline(page);
  await expect(getHeading(page, 'Offline')).toBeVisible();

  await goOnline(page);

  await expect(getHeading(page, '1 to send')).toBeVisible();
  expect(backend.erp.listReceivedDocuments()).toEqual([]);
});

test('an unreachable server at start-up opens the local data', async ({ page, backend }) => {
  await signIn(page);
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByText(SCENARIO_CUSTOMERS.proposal.name)).toBeVisible(SYNC_TIMEOUT);
  await expect(getSyncPill(page)).toHaveText(/Offline/);
});

test('20 seconds without an answer end in the timeout state', async ({ page }) => {
  await signInWithUnsentOrder(page);
  await holdRequests(page, /\/health$|\/sync\/download/);

  await pressButton(page, 'Changes only');

  await expect(getHeading(page, 'No answer in time')).toBeVisible(SYNC_TIMEOUT);
  await expectText(page, OFFLINE_MESSAGE);
  await expectText(page, /^Ready$/);
});

test('after a 5xx, only Retry sends the order', async ({ page, backend }) => {
  await signInWithUnsentOrder(page);
  await failRequests(page, '**/sync/upload', 503, { times: 1 });
  await pressButton(page, 'Changes only');
  await expect(getButton(page, 'Retry')).toBeVisible();
  expect(backend.erp.listReceivedDocuments()).toEqual([]);

  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, /^Accepted$/)).toBeVisible(SYNC_TIMEOUT);
});

test('an order whose response was lost is booked once', async ({ page, backend }) => {
  await signInWithUnsentOrder(page);
  const loseResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/sync/upload', loseResponse, { times: 1 });
  await Promise.all([page.waitForEvent('requestfailed'), pressButton(page, 'Changes only')]);

  await pressButton(page, 'Changes only');

  await expect(getVisibleText(page, /^Accepted$/)).toBeVisible(SYNC_TIMEOUT);
  expect(backend.erp.listReceivedDocuments('order')).toHaveLength(1);
});

test('a 401 returns to sign-in, and the unsent order is there afterwards', async ({ page }) => {
  await signInWithUnsentOrder(page);
  await failRequests(page, '**/sync/upload', 401, { times: 1 });
  await pressButton(page, 'Changes only');

  await page.getByLabel('Password', { exact: true }).fill(LOGINS.marta.password);
  await pressButton(page, 'Sign in');

  await expect(getSyncPill(page)).toHaveText(/1 to send/);
});

test('a second user on the phone sees nothing of the first, whose queue survives', async ({
  page,
}) => {
  async function signOut(confirmLabel) {
    await openMoreLink(page, 'Sign out');
    await getButton(page.getByRole('alertdialog'), confirmLabel).click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
  }
  await signIn(page);
  await saveSmallOrder(page);
  await signOut('Sign out anyway');

  await signIn(page, LOGINS.daniel);
  await expect(getSyncPill(page)).toHaveText(/Synced/);
  await openTab(page, 'Customers');
  await page.getByRole('searchbox').fill(SCENARIO_CUSTOMERS.proposal.code);
  await expect(page.getByRole('heading', { name: /^No / })).toBeVisible();
  await signOut('Sign out');

  await submitSignIn(page);
  await expect(getSyncPill(page)).toHaveText(/1 to send/);
});

test("a Rejected order shows the ERP's reason and opens its editor", async ({ page, api }) => {
  const product = SCENARIO_PRODUCTS.withdrawn;
  await signIn(page);
  await api.upload({ orders: [createDemoOrder({ product })] });
  await expect(getSyncPill(page)).toHaveText(/1 to fix/, SYNC_TIMEOUT);
  await getSyncPill(page).click();
  await expect(page.getByText(`${product.name} is no longer sold.`)).toBeVisible();

  await pressButton(page, 'Edit order');

  await expect(page.getByRole('textbox', { name: `Quantity of ${product.name}` })).toHaveValue('3');
});
