import {
  expect,
  EXPECTED_PROPOSAL,
  expectText,
  getVisibleText,
  goOffline,
  goOnline,
  SCENARIO_CUSTOMERS,
  SCENARIO_PRODUCTS,
  signIn,
  test,
} from './support';
import {
  addProducts,
  chooseLineOption,
  getButton,
  getCustomerCard,
  getQuantityField,
  openRouteCustomer,
  startOrder,
} from './support/orderActions';
import { getSyncPill, saveSmallOrder } from './support/syncActions';

const { proposal, nearLimit } = SCENARIO_CUSTOMERS;
const { tenEuro, twoHundredWithTax, withdrawn } = SCENARIO_PRODUCTS;
const ERP_TIMEOUT = { timeout: 45_000 };

const getOrderRow = (page, status) =>
  page.getByRole('button', { name: new RegExp(`lines?\\b.*${status}$`) });

/** Runs "Changes only" from the Route tab, and returns there. */
async function syncChanges(page) {
  await getSyncPill(page).click();
  await getButton(page, 'Changes only').click();
  await expectText(page, '0 pending uploads');
  await getButton(page, 'Back').click();
}

test.beforeEach(({ page }) => signIn(page));

test('acceptance check 4: Proposal adds lines with average quantities', async ({ page }) => {
  await startOrder(page, proposal);

  await getButton(page, 'Proposal').click();

  await expect(page.getByRole('textbox', { name: /^Quantity of/ })).toHaveCount(3);
  for (const { product, qty } of EXPECTED_PROPOSAL)
    await expect(getQuantityField(page, product)).toHaveValue(qty);
  await expect(getButton(page, 'Unit of Harbour lager, 33 cl: Pack of 24')).toBeVisible();
});

test('acceptance check 5: 3 at 10.00 less 10% with 10% tax is net 27.00 and tax 2.70', async ({
  page,
}) => {
  await startOrder(page, proposal);
  await addProducts(page, [tenEuro]);

  await getQuantityField(page, tenEuro).fill('3');
  await page.getByRole('button', { name: '€10.00 / unit' }).click();
  await page.getByLabel('Discount in %').fill('10');
  await getButton(page, 'Done').click();

  await expectText(page, 'Net €27.00 · Tax €2.70');
});

test('acceptance check 6: the risk bar is red with the current order and green without', async ({
  page,
}) => {
  const toggle = page.getByRole('switch', { name: 'Include current order' });
  const bar = page.getByTestId('risk-bar-debt');
  await startOrder(page, nearLimit);
  await addProducts(page, [twoHundredWithTax]);

  await expect(toggle).toBeChecked();
  await expectText(page, '€100.00 over the limit');
  await expect(bar).toHaveCSS('background-color', 'rgb(185, 28, 28)');

  await toggle.click();
  await expectText(page, '€100.00 available');
  await expect(bar).toHaveCSS('background-color', 'rgb(4, 120, 87)');
});

test('acceptance check 8: an offline order is Ready and raises the pending count by 1', async ({
  page,
}) => {
  await goOffline(page);
  await expect(getSyncPill(page)).toHaveAccessibleName('Sync status: Offline');

  await saveSmallOrder(page, proposal);

  await expect(getSyncPill(page)).toHaveAccessibleName('Sync status: 1 to send, Offline');
  await openRouteCustomer(page, proposal);
  await expect(getOrderRow(page, 'Ready')).toBeVisible();
});

test('acceptance check 9: "Changes only" makes the order Sent, then Accepted without a tap', async ({
  page,
  backend,
}) => {
  backend.erp.holdReplies();
  await goOffline(page);
  await saveSmallOrder(page, proposal);
  await goOnline(page);

  await syncChanges(page);
  await openRouteCustomer(page, proposal);
  await getOrderRow(page, 'Sent').click();
  await expectText(page, 'Waiting for the ERP’s answer.');
  backend.erp.releaseReplies();

  await expect(getVisibleText(page, /^Accepted$/)).toBeVisible(ERP_TIMEOUT);
  await expectText(page, 'ERP number SO-50001');
});

test('a rejected order is edited, sent again and accepted once', async ({ page, backend }) => {
  await startOrder(page, proposal);
  await addProducts(page, [tenEuro, withdrawn]);
  await getButton(page, 'Save').click();
  await expect(getOrderRow(page, 'Ready')).toBeVisible();
  await getButton(page, 'Back').click();
  await syncChanges(page);
  await openRouteCustomer(page, proposal);
  await getOrderRow(page, 'Rejected').click(ERP_TIMEOUT);
  await expectText(page, `${withdrawn.name} is no longer sold.`);

  await getButton(page, 'Edit order').click();
  await chooseLineOption(page, withdrawn, 'Remove line');
  await getButton(page, 'Save').click();
  await expectText(page, 'Ready to send');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await syncChanges(page);

  await openRouteCustomer(page, proposal);
  await expect(getOrderRow(page, 'Accepted')).toBeVisible(ERP_TIMEOUT);
  expect(backend.erp.listBookedDocuments('order')).toMatchObject([
    { syncVersion: 2, data: { lines: [{ productId: tenEuro.id }] } },
  ]);
});

test('a repeat order takes four taps from Route day', async ({ page }) => {
  await getCustomerCard(page, proposal).tap();
  await getButton(page, 'New order').tap();
  await getButton(page, 'Proposal').tap();
  await getButton(page, 'Save').tap();

  await expect(getOrderRow(page, 'Ready')).toContainText('3 lines');
});

test('a double tap on Save makes one order', async ({ page }) => {
  await startOrder(page, proposal);
  await getButton(page, 'Proposal').click();

  await getButton(page, 'Save').dblclick();

  await expect(getOrderRow(page, 'Ready')).toHaveCount(1);
});

test('a draft is restored after the app is killed', async ({ page }) => {
  await startOrder(page, proposal);
  await addProducts(page, [tenEuro]);
  await getQuantityField(page, tenEuro).fill('7');
  // The proposal's query is queued behind the write of the typed quantity.
  await getButton(page, 'Proposal').click();
  await expect(page.getByRole('status')).toContainText('2 products proposed');

  await page.reload();
  await openRouteCustomer(page, proposal);
  await getButton(page, 'Continue order').click();

  await expect(getQuantityField(page, tenEuro)).toHaveValue('7');
});

test('ten products are added without leaving the search', async ({ page }) => {
  await startOrder(page, proposal);
  await getButton(page, 'Add products').click();

  for (let count = 1; count <= 10; count += 1) {
    await page.getByRole('button', { name: /^Add / }).first().click();
    await expect(page.getByText(new RegExp(`^${count} lines? · With tax$`))).toBeVisible();
  }
});

test('a long press on a line opens its menu and not its details', async ({ page }) => {
  await startOrder(page, proposal);
  await addProducts(page, [tenEuro]);

  await page.getByRole('button', { name: '€10.00 / unit' }).hover();
  await page.mouse.down();
  await expect(getButton(page, 'Product sheet')).toBeVisible();
  await page.mouse.up();

  await getButton(page, 'Product sheet').click();
  await expect(page.getByRole('heading', { name: 'Rates and tax' })).toBeVisible();
});
