import Big from 'big.js';

import {
  createDemoOrder,
  createDemoReceipt,
  createDemoRemark,
  expect,
  expectText,
  getVisibleText,
  goOffline,
  LOGINS,
  openTab,
  pressButton,
  SCENARIO_CUSTOMERS,
  SCENARIO_PRODUCTS,
  signIn,
  test,
} from './support';
import {
  chooseOption,
  chooseSeller,
  findButton,
  findChart,
  openCustomerTab,
  openReport,
} from './support/reportActions';

const THREE_MONTHS_START = '2026-10-12';
const moneyFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'EUR' });

/** Sums the ERP's own rows of the last three months, for one seller or one group if given. */
function sumErpSales(erp, { sellerCode, groupName }) {
  const groupId = erp.listRows('productGroups').find(({ name }) => name === groupName)?.id;
  const total = erp
    .listRows('saleHistory')
    .filter(({ kind, date }) => kind === 'sale' && date >= THREE_MONTHS_START)
    .filter(
      (row) =>
        !sellerCode || erp.getRow('customers', { id: row.customerId }).sellerCode === sellerCode,
    )
    .filter((row) => !groupId || erp.getRow('products', { id: row.productId }).groupId === groupId)
    .reduce((sum, { net }) => sum.plus(net), Big(0));
  return moneyFormat.format(total.toFixed(2));
}

test('acceptance check 11: the scoreboard by group over 3M changes to a pie, then hides the chart', async ({
  page,
  backend,
}) => {
  await signIn(page);
  await goOffline(page);
  await openReport(page, /^Scoreboard/);
  await chooseOption(page, '3M');
  await chooseOption(page, 'Group');
  await expect(findChart(page, /^Area chart/)).toBeVisible();

  await chooseOption(page, 'Pie chart');
  await expect(findChart(page)).toHaveAccessibleName(/^Pie chart of sales by group/);

  await chooseOption(page, 'Report only');
  await expect(findChart(page)).toHaveCount(0);
  await expectText(page, `Total ${sumErpSales(backend.erp, { sellerCode: 'S01' })}`);
});

test('the scoreboard loads further rows as it scrolls', async ({ page }) => {
  await signIn(page);
  await openReport(page, /^Scoreboard/);
  await chooseOption(page, 'Customer');
  await getVisibleText(page, /^\d+ customers$/).hover();

  // Dockside Deli buys little, so it ranks far below the first 50 rows.
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(findButton(page, /^Dockside Deli/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test("a manager's seller filter holds on every screen", async ({ page, backend, api }) => {
  await api.upload({
    orders: [createDemoOrder()],
    receipts: [createDemoReceipt()],
    remarks: [createDemoRemark()],
  });
  await signIn(page, LOGINS.manager);
  const sellerChip = findButton(page, /^Seller: /);

  await test.step('the scoreboard opens first, for all sellers', async () => {
    await expectText(page, `Total ${sumErpSales(backend.erp, {})}`);
  });

  await test.step("the scoreboard and its history narrow to one seller's customers", async () => {
    await chooseSeller(page, /^Daniel/);
    await expectText(page, `Total ${sumErpSales(backend.erp, { sellerCode: 'S02' })}`);
    await expectText(page, /current customers of Daniel/);
    const wineTotal = sumErpSales(backend.erp, { sellerCode: 'S02', groupName: 'Wine' });
    await expect(findButton(page, /^Wine/)).toContainText(wineTotal);
    await pressButton(page, /^Wine/);
    await expect(page.getByLabel(`Sales, without tax: ${wineTotal}`)).toBeVisible();
    await pressButton(page, /^Back$/);
  });

  await test.step("activity and coverage leave out Marta's work", async () => {
    await openTab(page, 'Activity');
    await expect(findButton(page, /^Daniel .*: \d+ due, 0 visited, 0 ordered$/)).toBeVisible();
    await expect(findButton(page, /^Marta/)).toBeHidden();
    await expectText(page, 'No activity in this period');
  });

  await test.step("incidents and warnings leave out Marta's customers", async () => {
    await openTab(page, 'Incidents');
    await expect(findButton(page, /Sold \d+/)).toBeVisible();
    await expect(findButton(page, /^The Old Anchor/)).toBeHidden();
    await chooseOption(page, 'Warnings');
    await expect(page.getByRole('heading', { name: /^Daniel/ })).toBeVisible();
    await expect(page.getByRole('heading', { name: /^Marta/ })).toBeHidden();
  });

  await test.step('a filter chosen among the customers applies to the reports', async () => {
    await openTab(page, 'Customers');
    await expect(sellerChip).toHaveAccessibleName(/Daniel/);
    await chooseSeller(page, /^Marta/);
    await openTab(page, 'Activity');
    await expect(findButton(page, /^Marta .*: \d+ due, 1 visited, 1 ordered$/)).toBeVisible();
  });

  await test.step('an order and its customer are read-only', async () => {
    const sellerActions =
      /^(New order|Collect|Add remark|Record incident|Edit.*|Repeat.*|Request correction)$/;
    await pressButton(page, /^Harbour Café.*Order/);
    await expectText(page, SCENARIO_PRODUCTS.tenEuro.name);
    await expect(findButton(page, sellerActions)).toBeHidden();
    await pressButton(page, /^Back$/);
    await openTab(page, 'Incidents');
    await pressButton(page, /A cheque was returned.*The Old Anchor/);
    await expect(findButton(page, /^House red/)).toBeVisible();
    await expect(findButton(page, sellerActions)).toBeHidden();
    await pressButton(page, /^Back$/);
  });

  await test.step('the day summary follows the filter', async () => {
    await openTab(page, 'More');
    await pressButton(page, /^Day summary/);
    await expect(sellerChip).toHaveAccessibleName(/Marta/);
    await expectText(page, '€120.00');
  });
});

test("a seller's incident reaches the ERP", async ({ page, backend, api }) => {
  const customer = SCENARIO_CUSTOMERS.twoDebts;
  const order = createDemoOrder({ customer });
  await api.upload({ orders: [order] });
  await signIn(page);
  await openCustomerTab(page, customer, 'Incidents');

  await pressButton(page, 'Record incident');
  await page.getByLabel('Units delivered').fill('2');
  await page.getByLabel('Note', { exact: true }).fill('One tin was dented.');
  await pressButton(page, 'Save incident');
  await expect(findButton(page, /^Gordal olives.*Pending/)).toBeVisible();
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Sync status: 1 to send/);
  await pressButton(page, 'Changes only');

  const listIncidents = async () => {
    await backend.runExchange();
    return backend.erp.listReceivedDocuments('incident').map(({ data }) => data);
  };
  await expect.poll(listIncidents).toMatchObject([
    {
      orderId: order.id,
      soldQty: '3.000',
      deliveredQty: '2.000',
      amountDiff: '-9.00',
      discountDiff: '-1.00',
      note: 'One tin was dented.',
    },
  ]);
});
