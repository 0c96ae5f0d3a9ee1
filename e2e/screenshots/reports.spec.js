import { recordPastResults, uploadPastOrders } from '../../dev/stack/pastOrders';
import {
  captureScreen,
  createDemoCompany,
  createDemoOrder,
  createDemoReceipt,
  createDemoRemark,
  createDemoVisit,
  expect,
  getVisibleText,
  goOffline,
  LOGINS,
  openTab,
  pressButton,
  SCENARIO_CUSTOMERS,
  setQueryFault,
  signIn,
  test,
  TEST_TODAY,
} from '../support';
import {
  chooseOption,
  chooseSeller,
  findButton,
  findChart,
  openCustomerTab,
  openReport,
} from '../support/reportActions';

async function captureWhenVisible(locator, name) {
  await expect(locator).toBeVisible();
  await captureScreen(locator.page(), `reports-${name}`);
}

const captureSheet = (page, name) => captureWhenVisible(page.getByRole('dialog'), name);

async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function addPastOrders({ apiUrl, erp, runExchange }) {
  const company = createDemoCompany({ today: TEST_TODAY });
  recordPastResults({ erp, company, today: TEST_TODAY });
  await runExchange();
  await uploadPastOrders({ apiUrl, company, today: TEST_TODAY });
}

test("the manager's scoreboard", async ({ page }) => {
  await signIn(page, LOGINS.manager);
  await captureWhenVisible(findChart(page), 'scoreboard-manager');
  await findChart(page).click({ position: { x: 200, y: 60 } });
  await captureWhenVisible(getVisibleText(page, /^Previous €/), 'scoreboard-touched');
  await chooseOption(page, 'Bar chart');
  await captureWhenVisible(findChart(page, /^Bar chart/), 'scoreboard-bar');
  await chooseOption(page, 'Pie chart');
  await captureWhenVisible(findChart(page, /^Pie chart/), 'scoreboard-pie');
  await chooseOption(page, 'Bar chart');
  await chooseOption(page, 'Customer');
  await captureWhenVisible(findChart(page, /by customer/), 'scoreboard-customers');
  await chooseOption(page, 'Report only');
  await captureWhenVisible(getVisibleText(page, /^Previous €/), 'scoreboard-report-only');
  await pressButton(page, 'Report options');
  await captureSheet(page, 'scoreboard-options');
  await pressButton(page, 'Done');
  await pressButton(page, /^Seller: /);
  await captureSheet(page, 'seller-filter');
  await chooseOption(page, /^Marta/);
  await chooseOption(page, 'Area chart');
  await chooseOption(page, 'Group');
  await captureWhenVisible(getVisibleText(page, /current customers/), 'scoreboard-seller');
  await pressButton(page, /^Wine/);
  await captureWhenVisible(findChart(page, /^Bar chart of sales over time/), 'history-group');
});

test("the seller's reports and the period picker", async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Reports');
  await captureWhenVisible(findButton(page, /^Scoreboard/), 'tab');
  await pressButton(page, /^Activity/);
  await captureWhenVisible(getVisibleText(page, 'No activity in this period'), 'activity-empty');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Scoreboard/);
  await captureWhenVisible(findChart(page), 'scoreboard');
  await chooseOption(page, 'Custom');
  await captureSheet(page, 'custom-period');
  await pressButton(page, /^To: /);
  for (let index = 0; index < 3; index += 1) await pressButton(page, 'Previous month');
  await pressButton(page, '2026-10-05');
  await captureSheet(page, 'custom-period-refused');
  await pressButton(page, 'Today');
  await captureWhenVisible(getVisibleText(page, 'No history in this period'), 'scoreboard-empty');
  await goOffline(page);
  await pressButton(page, 'See the last 24 months');
  await captureWhenVisible(findChart(page), 'scoreboard-offline');
});

test("a customer's history", async ({ page }) => {
  await signIn(page);
  await openCustomerTab(page, SCENARIO_CUSTOMERS.proposal, 'History');
  await captureWhenVisible(getVisibleText(page, 'Sales, without tax'), 'history-tab');
  await chooseOption(page, 'Packaging');
  await scrollToTop(getVisibleText(page, 'Net packaging out'));
  await captureScreen(page, 'reports-history-packaging');
  await chooseOption(page, 'Sales');
  await pressButton(page, /^Harbour lager/);
  await captureWhenVisible(findChart(page), 'history-statistics');
  await chooseOption(page, 'Storage');
  await captureWhenVisible(getVisibleText(page, 'No history in this period'), 'history-empty');
});

test('activity', async ({ page, backend, api }) => {
  await addPastOrders(backend);
  await api.upload({
    orders: [createDemoOrder()],
    receipts: [createDemoReceipt()],
    remarks: [createDemoRemark()],
    visits: [createDemoVisit({ customer: SCENARIO_CUSTOMERS.dormant })],
  });
  await signIn(page);
  await openReport(page, /^Activity/);
  await captureWhenVisible(findChart(page), 'activity');
  await chooseOption(page, '3');
  await scrollToTop(page.getByRole('radiogroup', { name: 'Group activity' }));
  await captureWhenVisible(getVisibleText(page, /× Gordal/), 'activity-lines');
  await pressButton(page, /Remark/);
  await captureSheet(page, 'activity-remark');
  await pressButton(page, /^Close$/);
  await chooseOption(page, '1');
  await chooseOption(page, 'Group');
  await chooseOption(page, 'Pie chart');
  await captureWhenVisible(findChart(page, /^Pie chart of orders by group/), 'activity-groups');
});

test("the manager's activity, incidents and warnings", async ({ page, backend }) => {
  await addPastOrders(backend);
  await signIn(page, LOGINS.manager);
  await openTab(page, 'Activity');
  await captureWhenVisible(getVisibleText(page, 'Visit coverage'), 'activity-manager');
  await openTab(page, 'Incidents');
  await captureWhenVisible(getVisibleText(page, /open incidents$/), 'incidents-manager');
  await chooseOption(page, 'Warnings');
  await captureWhenVisible(getVisibleText(page, /\d+ warnings$/), 'warnings-by-seller');
  await chooseSeller(page, /^Marta/);
  await chooseOption(page, 'By customer');
  await captureWhenVisible(
    page.getByRole('heading', { name: 'Blue Lagoon Lounge' }),
    'warnings-by-customer',
  );
  await chooseOption(page, 'Custom');
  await pressButton(page, 'Today');
  await captureWhenVisible(getVisibleText(page, 'No warnings in this period'), 'warnings-empty');
});

test("a customer's incidents and the incident form", async ({ page, api }) => {
  const customer = SCENARIO_CUSTOMERS.warned;
  await api.upload({ orders: [createDemoOrder({ customer })] });
  await signIn(page);
  await openCustomerTab(page, SCENARIO_CUSTOMERS.proposal, 'Incidents');
  await captureWhenVisible(getVisibleText(page, 'No incidents or warnings'), 'incidents-tab-empty');
  await pressButton(page, 'Record incident');
  await captureWhenVisible(
    getVisibleText(page, 'No orders or invoices'),
    'incident-form-no-orders',
  );
  await pressButton(page, 'Go back');
  await pressButton(page, /^Back$/);
  await openCustomerTab(page, customer, 'Incidents');
  await captureWhenVisible(getVisibleText(page, /^Sold 24/), 'incidents-tab');
  await pressButton(page, 'Record incident');
  await page.getByLabel('Units delivered').fill('two');
  await pressButton(page, 'Save incident');
  await captureWhenVisible(getVisibleText(page, /^Enter a number/), 'incident-form-error');
  await page.getByLabel('Units delivered').fill('2');
  await page.getByLabel('Note', { exact: true }).fill('One tin was dented and leaking.');
  await captureWhenVisible(getVisibleText(page, 'Differences'), 'incident-form');
  await pressButton(page, 'Save incident');
  await pressButton(page, /^Gordal olives.*Pending/);
  await captureWhenVisible(findButton(page, 'Edit incident'), 'incident');
});

test('an incident on an invoice', async ({ page }) => {
  await signIn(page);
  await openCustomerTab(page, SCENARIO_CUSTOMERS.twoDebts, 'Incidents');
  await pressButton(page, 'Record incident');
  await captureWhenVisible(page.getByLabel('Units delivered'), 'incident-form-invoice');
  await pressButton(page, /^Invoice /);
  await captureSheet(page, 'incident-form-invoices');
});

for (const fault of ['loading', 'error']) {
  test(`reports in the ${fault} state`, async ({ page }) => {
    await signIn(page);
    await openTab(page, 'Reports');
    for (const name of ['Scoreboard', 'Activity', 'Incidents']) {
      await expect(findButton(page, new RegExp(`^${name}`))).toBeVisible();
      await setQueryFault(page, fault);
      await pressButton(page, new RegExp(`^${name}`));
      const marker =
        fault === 'error'
          ? findButton(page, 'Try again')
          : page.getByRole('progressbar', { name: 'Loading' });
      await captureWhenVisible(marker, `${name.toLowerCase()}-${fault}`);
      await setQueryFault(page, null);
      await pressButton(page, /^Back$/);
    }
  });
}

test.describe('with long names and large amounts, in the dark scheme', () => {
  test.use({ companyOptions: { hasExtremeContent: true }, colorScheme: 'dark' });

  test('reports', async ({ page }) => {
    await signIn(page, LOGINS.manager);
    await chooseOption(page, 'Customer');
    await captureWhenVisible(getVisibleText(page, /\d+ customers/), 'extreme-area');
    await chooseOption(page, 'Bar chart');
    await captureWhenVisible(findChart(page, /^Bar chart/), 'extreme-bar');
    await chooseOption(page, 'Pie chart');
    await captureWhenVisible(findChart(page, /^Pie chart/), 'extreme-pie');
    await chooseOption(page, 'Report only');
    await captureWhenVisible(getVisibleText(page, /^Previous €/), 'extreme-report-only');
    await openTab(page, 'Incidents');
    await captureWhenVisible(getVisibleText(page, /open incidents$/), 'extreme-incidents');
  });
});
