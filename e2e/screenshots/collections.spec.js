import {
  captureDocument,
  captureScreen,
  createDemoReceipt,
  EXTREME_CUSTOMER,
  LOGINS,
  openCustomer,
  openMoreLink,
  openTab,
  pressButton,
  SCENARIO_CUSTOMERS,
  setQueryFault,
  signIn,
  test,
} from '../support';

const { twoDebts, nearLimit, creditNote, proposal } = SCENARIO_CUSTOMERS;

test('collection and receipt', async ({ page }) => {
  await signIn(page);
  await openCustomer(page, twoDebts);
  await pressButton(page, 'Collect');
  await page.getByLabel('Payment amount').fill('200');
  await captureScreen(page, 'collection-overpayment', 'more than');
  await page.getByLabel('Payment amount').fill('120');
  await captureScreen(page, 'collection', '€30.00 left');
  await pressButton(page, 'Add another payment');
  await page.getByRole('radio', { name: 'Cheque' }).last().click();
  await captureScreen(page, 'collection-two-payments', 'Cheque number');
  await pressButton(page, /^Confirm/);
  await captureScreen(page, 'receipt-pending', 'Pending');
  await pressButton(page, 'Share PDF');
  await captureDocument(page, 'receipt-document');
  await pressButton(page, 'Delete receipt');
  await captureScreen(page, 'receipt-void', 'Void this receipt');
});

test('debts and invoice', async ({ page }) => {
  await signIn(page);
  for (const [name, customer, text] of [
    ['debts-empty', proposal, 'No open debts'],
    ['debts-credit-note', creditNote, 'Credit note'],
    ['debts', nearLimit, 'Ageing'],
  ]) {
    await openCustomer(page, customer);
    await openTab(page, 'Debts');
    await captureScreen(page, name, text);
    if (customer !== nearLimit) await pressButton(page, 'Back');
  }
  await pressButton(page, /INV-/);
  await captureScreen(page, 'invoice', 'Lines');
});

test('day summary and outstanding', async ({ page, api }) => {
  await api.upload({ receipts: [createDemoReceipt(), createDemoReceipt()] });
  await signIn(page);
  await openMoreLink(page, 'Day summary');
  await captureScreen(page, 'day-summary', 'Collected');
  await pressButton(page, 'Share PDF');
  await captureDocument(page, 'day-summary-document');
  await pressButton(page, /Rejected$/);
  await captureScreen(page, 'receipt-rejected', 'Was meant for');
  await pressButton(page, 'Back');
  await pressButton(page, 'Previous day');
  await captureScreen(page, 'day-summary-empty', 'Nothing collected');
  await pressButton(page, 'Back');
  await setQueryFault(page, 'loading');
  await pressButton(page, 'Outstanding');
  await captureScreen(page, 'outstanding-loading', 'Largest first');
  await setQueryFault(page, 'error');
  await captureScreen(page, 'outstanding-error', 'could not be loaded');
  await setQueryFault(page, null);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'outstanding', 'Open debt');
});

test('manager', async ({ page, api }) => {
  await api.upload({ receipts: [createDemoReceipt()] });
  await signIn(page, LOGINS.manager);
  await openMoreLink(page, 'Day summary');
  await captureScreen(page, 'day-summary-manager', '1 receipt');
});

test.describe('extreme content', () => {
  test.use({ companyOptions: { hasExtremeContent: true } });

  test('collection', async ({ page }) => {
    await signIn(page);
    await openMoreLink(page, 'Outstanding');
    await captureScreen(page, 'outstanding-extreme', EXTREME_CUSTOMER.name);
    await pressButton(page, EXTREME_CUSTOMER.name);
    await captureScreen(page, 'debts-extreme', 'Ageing');
    await pressButton(page, 'Collect');
    await captureScreen(page, 'collection-extreme', 'Left to pay');
    await pressButton(page, /^Confirm/);
    await captureScreen(page, 'receipt-extreme', 'Pending');
  });
});
