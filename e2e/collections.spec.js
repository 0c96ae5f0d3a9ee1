import {
  expect,
  expectText,
  goOffline,
  goOnline,
  listFakeEvents,
  openCustomer,
  openMoreLink,
  openTab,
  pressButton,
  SCENARIO_CUSTOMERS,
  signIn,
  syncFromTab,
  test,
} from './support';

const { twoDebts } = SCENARIO_CUSTOMERS;

async function collectCash(page, amount) {
  await openCustomer(page, twoDebts);
  await pressButton(page, 'Collect');
  await page.getByLabel('Payment amount').fill(amount);
  await pressButton(page, `Confirm €${amount}.00`);
  await expectText(page, 'Pending');
}

async function returnToTabs(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

async function expectThirtyLeft(page, receiptStatus) {
  await openCustomer(page, twoDebts);
  await expect(page.getByLabel('Open debt: €30.00')).toBeVisible();
  await expect(page.getByLabel('Overdue: €30.00')).toBeVisible();
  await openTab(page, 'Debts');
  await expect(page.getByRole('button', { name: /INV-20977 €30.00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /INV-20418/ })).toBeHidden();
  await expect(
    page.getByRole('button', { name: new RegExp(`€120.00.*${receiptStatus}`) }),
  ).toBeVisible();
  await pressButton(page, 'Back');
}

test('acceptance check 7: 120 in cash settles the older debt and leaves 30 at every stage', async ({
  page,
  backend,
}) => {
  await signIn(page);
  backend.erp.holdReplies();
  await goOffline(page);

  await collectCash(page, '120');
  await returnToTabs(page);
  await expectThirtyLeft(page, 'Pending');

  await goOnline(page);
  await syncFromTab(page);
  await expectThirtyLeft(page, 'Sent');

  await expect.poll(() => backend.erp.listReceivedDocuments('receipt')).toHaveLength(1);
  backend.erp.releaseReplies();
  await backend.runExchange();
  await syncFromTab(page);
  await expectThirtyLeft(page, 'Accepted');

  await syncFromTab(page, 'Full');
  await expectThirtyLeft(page, 'Accepted');
  expect(backend.erp.listBookedDocuments('receipt')).toHaveLength(1);
});

test('a receipt is shared as a PDF while offline', async ({ page }) => {
  await signIn(page);
  await goOffline(page);
  await collectCash(page, '120');

  await pressButton(page, 'Share PDF');

  await expect(page.frameLocator('iframe').getByText('Total received')).toBeVisible();
  expect((await listFakeEvents(page, 'shareDocument'))[0].html).toContain('INV-20418');
});

test('a double tap on Confirm puts one receipt in the day summary', async ({ page }) => {
  await signIn(page);
  await openCustomer(page, twoDebts);
  await pressButton(page, 'Collect');
  await page.getByLabel('Payment amount').fill('20');

  await page.getByRole('button', { name: 'Confirm €20.00' }).evaluate((button) => {
    button.click();
    button.click();
  });

  await expectText(page, 'Pending');
  await returnToTabs(page);
  await openMoreLink(page, 'Day summary');
  await expect(page.getByRole('heading', { name: '1 receipt' })).toBeVisible();
});
