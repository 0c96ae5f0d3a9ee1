import { expect, goOffline, SCENARIO_CUSTOMERS, SCENARIO_PRODUCTS, signIn, test } from './support';
import { getButton, openCatalogueProduct, openRouteCustomer } from './support/orderActions';

const { tenEuro, clearance } = SCENARIO_PRODUCTS;

async function openCatalogue(page) {
  await signIn(page);
  await page.getByRole('tab', { name: 'Catalogue' }).click();
}

test('live stock comes from the ERP', async ({ page, backend }) => {
  await openCatalogue(page);
  await openCatalogueProduct(page, tenEuro);
  backend.erp.updateRow('products', { id: tenEuro.id }, { stock: '77.000' });

  await getButton(page, 'Live stock').click();

  await expect(page.getByText(/^77 unitsLive from the ERP/)).toBeVisible();
});

test('live stock tells a silent ERP from a missing connection', async ({ page, backend }) => {
  await openCatalogue(page);
  await openCatalogueProduct(page, tenEuro);

  backend.erp.setDown(true);
  await getButton(page, 'Live stock').click();
  await expect(page.getByText('The ERP is not answering.')).toBeVisible();

  await goOffline(page);
  await getButton(page, 'Live stock').click();
  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('a photo downloaded after the sync shows offline without having been seen', async ({
  page,
}) => {
  const photoRequest = page.waitForEvent('requestfinished', {
    predicate: (request) =>
      request.method() === 'GET' && request.url().includes(`/photos/${tenEuro.id}?`),
    timeout: 100_000,
  });
  await signIn(page);
  await photoRequest;
  await goOffline(page);

  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await page.getByRole('searchbox', { name: 'Search products' }).fill(tenEuro.code);

  await expect(
    page.getByRole('button', { name: tenEuro.name }).locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('the discounted-stock alert opens the catalogue on its products', async ({ page }) => {
  await signIn(page);
  await openRouteCustomer(page, SCENARIO_CUSTOMERS.warned);
  await page.getByRole('tab', { name: 'Alerts' }).click();

  await getButton(page, 'Open in catalogue').last().click();

  await expect(getButton(page, 'Remove filter Clearance only')).toBeVisible();
  await expect(page.getByRole('button', { name: clearance.name })).toBeVisible();
});

test('the PDF catalogue stays in the viewer when its update breaks off', async ({
  page,
  backend,
}) => {
  const viewer = page.getByTitle('PDF viewer');
  await openCatalogue(page);
  await page.getByRole('radio', { name: 'PDF' }).click();
  await getButton(page, 'Download catalogue').click();
  const fileUrl = await viewer.getAttribute('src');
  backend.erp.updateRow('products', { id: tenEuro.id }, { price: '11.0000' });
  backend.erp.setCatalogueVersion('spring');
  await backend.runExchange();
  await page.route(`${backend.apiUrl}/catalogue.pdf`, (route) => route.abort('connectionreset'));

  await getButton(page, 'Update').click();

  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(viewer).toHaveAttribute('src', fileUrl);
  const signature = await page.evaluate(
    async (url) => (await (await fetch(url)).text()).slice(0, 5),
    fileUrl,
  );
  expect(signature).toBe('%PDF-');
});
