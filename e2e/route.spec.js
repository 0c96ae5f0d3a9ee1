import {
  createDemoRemark,
  expect,
  goOffline,
  goOnline,
  SCENARIO_CUSTOMERS,
  signIn,
  syncFromTab,
  test,
} from './support';

const { nearLimit, twoDebts, missedVisit, dormant } = SCENARIO_CUSTOMERS;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getVisitOptions = (page, { name }) => getButton(page, `Visit options for ${name}`);

async function openRemarks(page) {
  await page.getByText(twoDebts.name, { exact: true }).click();
  await page.getByRole('tab', { name: 'Remarks' }).click();
}

test('acceptance check 2: a fortnightly Monday customer anchored 14 days ago is on today’s route', async ({
  page,
  backend,
}) => {
  expect(backend.erp.getRow('customers', { id: nearLimit.id })).toMatchObject({
    visitDay: 1,
    frequencyWeeks: 2,
    anchorDate: '2026-12-28',
  });

  await signIn(page);

  await expect(page.getByText('Today · Mon 11 Jan')).toBeVisible();
  await expect(page.getByText(nearLimit.name)).toBeVisible();
});

test('acceptance check 3: typing a town leaves only its customers on the route list', async ({
  page,
}) => {
  await signIn(page);
  await expect(page.getByText(twoDebts.name)).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search customers' }).fill('Ashcombe');

  const rows = page.getByRole('button', { name: /C-\d{4} · / });
  await expect(rows.filter({ hasText: dormant.name })).toBeVisible();
  await expect(rows.filter({ hasNotText: 'Ashcombe' })).toHaveCount(0);
});

test('acceptance check 12: editing and deleting a remark updates the list and the next sync', async ({
  page,
  api,
}) => {
  const remark = createDemoRemark({ text: 'Ask for Ana' });
  const downloadRemark = async () =>
    (await api.download()).tables.remarks.find(({ id }) => id === remark.id);
  await api.upload({ remarks: [remark] });
  await signIn(page);

  await openRemarks(page);
  await getButton(page, 'Edit remark').click();
  await page.getByRole('textbox', { name: 'Remark' }).fill('Ask for Luis');
  await getButton(page, 'Save remark').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Ask for Luis')).toBeVisible();
  await getButton(page, 'Back').click();
  await syncFromTab(page);
  expect(await downloadRemark()).toMatchObject({ text: 'Ask for Luis', deleted: false });

  await openRemarks(page);
  await getButton(page, 'Delete remark').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No remarks yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await syncFromTab(page);
  expect(await downloadRemark()).toMatchObject({ deleted: true });
});

test('visits recorded offline reach the server', async ({ page, api }) => {
  await signIn(page);
  await goOffline(page);

  await getVisitOptions(page, twoDebts).click();
  await page.getByRole('button', { name: /^No sale/ }).click();
  await page.getByRole('radio', { name: 'Buyer away' }).click();
  await getButton(page, 'Save visit').click();
  await getButton(page, 'Review').click();
  await getButton(page, `Add ${missedVisit.name} to today`).click();
  await getButton(page, 'Close').click();
  await goOnline(page);
  await syncFromTab(page);

  expect((await api.download()).tables.visits).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        customerId: twoDebts.id,
        date: '2027-01-11',
        outcome: 'noSale',
        reason: 'Buyer away',
      }),
      expect.objectContaining({
        customerId: missedVisit.id,
        date: '2027-01-11',
        outcome: 'planned',
      }),
    ]),
  );
});

test('swiping the week strip pages by week', async ({ page }) => {
  await signIn(page);
  const box = await page.getByRole('radiogroup', { name: 'Day' }).boundingBox();

  await page.mouse.move(box.x + 300, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + 100, box.y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: 'Mon 18 Jan' })).toBeChecked();
});

test('scrolling the Customers tab reaches the last customer', async ({ page, api }) => {
  const codes = (await api.download()).tables.customers.map(({ code }) => code);
  await signIn(page);
  await page.getByRole('tab', { name: 'Customers' }).click();
  await getButton(page, 'Sort: Name, ascending').click();
  await page.getByRole('radio', { name: 'Code' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText(codes.sort().at(-1))).toBeVisible({ timeout: 500 });
  }).toPass();
});
