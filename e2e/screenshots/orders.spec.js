import {
  captureDocument,
  captureScreen,
  createDemoOrder,
  expect,
  EXTREME_CUSTOMER,
  EXTREME_PRODUCT,
  goOffline,
  LOGINS,
  SCENARIO_CUSTOMERS,
  SCENARIO_PRODUCTS,
  setQueryFault,
  signIn,
  test,
} from '../support';
import {
  addProducts,
  chooseLineOption,
  getButton,
  getQuantityField,
  openRouteCustomer,
  startOrder,
} from '../support/orderActions';

const { tenEuro, promoted, lowStock, withdrawn } = SCENARIO_PRODUCTS;

test('order editor', async ({ page }) => {
  await signIn(page);
  await startOrder(page, SCENARIO_CUSTOMERS.nearLimit);
  await captureScreen(page, 'order-editor-empty', 'No products yet');
  await addProducts(page, [tenEuro, promoted, lowStock]);
  await getQuantityField(page, tenEuro).fill('3');
  await getQuantityField(page, lowStock).fill('2');
  await getQuantityField(page, promoted).fill('6');
  await getButton(page, `Unit of ${promoted.name}: Unit`).click();
  await captureScreen(page, 'order-editor-unit', 'Sell by');
  await page.getByRole('radio', { name: 'Pack of 24' }).click();
  await chooseLineOption(page, tenEuro, 'Price, discount and note');
  await page.getByLabel('Discount in %').fill('10');
  await getButton(page, 'Done').click();
  await chooseLineOption(page, promoted, 'Price, discount and note');
  await page.getByRole('radio', { name: 'Units' }).click();
  await page.getByLabel('Free packs').fill('1');
  await captureScreen(page, 'order-editor-line', 'Free packs');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'order-editor', '1 free');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'order-editor-dark', '1 free');
  await page.emulateMedia({ colorScheme: 'light' });

  await getButton(page, 'Save').click();
  await captureScreen(page, 'order-editor-over-limit', 'Save anyway');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Add a comment or delivery note').click();
  await page.getByLabel('Delivery note', { exact: true }).fill('Ring twice at the rear door.');
  await captureScreen(page, 'order-editor-notes', 'Ring twice');
  await getButton(page, 'Done').click();
  await page.getByRole('switch', { name: 'Include current order' }).click();
  await getQuantityField(page, tenEuro).fill('3x');
  await captureScreen(page, 'order-editor-invalid', 'Enter a number');
  await getQuantityField(page, tenEuro).fill('3');
  await getButton(page, `Options for ${tenEuro.name}`).click();
  await captureScreen(page, 'order-editor-menu', 'Remove line');
  await getButton(page, 'Live stock').click();
  await captureScreen(page, 'order-editor-live-stock', 'Live from the ERP');
  await goOffline(page);
  await getButton(page, 'Check again').click();
  await captureScreen(page, 'order-editor-live-stock-offline', 'Needs connection');
});

test('product search', async ({ page }) => {
  await signIn(page);
  await startOrder(page, SCENARIO_CUSTOMERS.proposal);
  await getButton(page, 'Proposal').click();
  await captureScreen(page, 'order-editor-proposal', 'Only 1 left');
  await getButton(page, 'Add products').click();
  await page.getByRole('searchbox', { name: 'Search products' }).fill('lager');
  await expect(page.getByRole('status')).toBeHidden({ timeout: 10_000 });
  await captureScreen(page, 'product-search', '4 products');
  await getButton(page, 'Filters').click();
  await page.getByRole('switch', { name: 'In stock only' }).click();
  await captureScreen(page, 'product-search-filters', 'Show 4 products');
  await page.getByRole('dialog').getByRole('button', { name: /^Show/ }).click();
  await getButton(page, 'Show as photo catalogue').click();
  await captureScreen(page, 'catalogue-order', '2 packs of 24');
  await page.getByRole('button', { name: promoted.name }).first().click();
  await captureScreen(page, 'product-order', 'Rates and tax');
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox', { name: 'Search products' }).fill('zzz');
  await captureScreen(page, 'product-search-no-results', 'No products match');
});

test('saved orders', async ({ page, api, backend }) => {
  const customer = SCENARIO_CUSTOMERS.proposal;
  const acceptedOrder = createDemoOrder({ customer, comment: 'Invoice to the head office.' });
  await api.upload({
    orders: [
      acceptedOrder,
      createDemoOrder({ customer }),
      createDemoOrder({ customer, product: withdrawn }),
    ],
  });
  await expect.poll(() => backend.erp.listBookedDocuments('order').length).toBe(2);
  backend.erp.updateRow('results', { kind: 'order', id: acceptedOrder.id }, { erpTotal: '31.20' });
  await backend.runExchange();
  await signIn(page);
  await startOrder(page, customer);
  await getButton(page, 'Proposal').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Recent orders')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden({ timeout: 10_000 });
  await captureScreen(page, 'customer-recent-orders', 'Recent orders');
  await getButton(page, 'See all orders').click();
  await captureScreen(page, 'customer-orders', 'Rejected');
  for (const [name, text] of [
    ['ready', 'Ready'],
    ['rejected', 'Rejected'],
    ['accepted', '€31.20'],
  ]) {
    await page.getByRole('button', { name: text }).click();
    await captureScreen(page, `order-${name}`, 'Ordered');
    await getButton(page, 'Back').click();
  }
  await page.getByRole('button', { name: '€31.20' }).click();
  await page.getByRole('button', { name: tenEuro.name }).click();
  await captureScreen(page, 'order-line-menu', 'Report incident');
  await getButton(page, 'Close').click();
  await getButton(page, 'Share as PDF').click();
  await captureDocument(page, 'order-document');
});

test('order as a manager', async ({ page, api }) => {
  await api.upload({ orders: [createDemoOrder()] });
  await signIn(page, LOGINS.manager);
  await page.getByRole('tab', { name: 'Customers' }).click();
  await openRouteCustomer(page, SCENARIO_CUSTOMERS.twoDebts);
  await page.getByRole('button', { name: '1 line' }).click();
  await captureScreen(page, 'order-manager', 'Ordered');
});

for (const fault of ['loading', 'error']) {
  test(`order editor in the ${fault} state`, async ({ page }) => {
    await signIn(page);
    await openRouteCustomer(page, SCENARIO_CUSTOMERS.proposal);
    await expect(getButton(page, 'New order')).toBeVisible();
    await setQueryFault(page, fault);
    await getButton(page, 'New order').click();
    await captureScreen(
      page,
      `order-editor-${fault}`,
      fault === 'error' && 'This could not be loaded',
    );
  });
}

test.describe('with long names and large amounts', () => {
  test.use({ companyOptions: { hasExtremeContent: true } });

  test('order editor, order and catalogue', async ({ page }) => {
    await signIn(page);
    await startOrder(page, EXTREME_CUSTOMER);
    await addProducts(page, [EXTREME_PRODUCT]);
    await getQuantityField(page, EXTREME_PRODUCT).fill('12');
    await captureScreen(page, 'order-editor-extreme', 'over the limit');
    await chooseLineOption(page, EXTREME_PRODUCT, 'Photo catalogue');
    await page.getByRole('searchbox', { name: 'Search products' }).fill(EXTREME_PRODUCT.code);
    await captureScreen(page, 'catalogue-extreme', '1 product');
    await page.getByRole('button', { name: EXTREME_PRODUCT.name }).first().click();
    await captureScreen(page, 'product-extreme', 'Rates and tax');
    await getButton(page, 'Back').click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Save anyway').click();
    await page.getByRole('button', { name: 'Ready' }).click();
    await captureScreen(page, 'order-extreme', 'Ordered');
  });
});
