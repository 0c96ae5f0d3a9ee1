import {
  captureScreen,
  expect,
  goOffline,
  goOnline,
  LOGINS,
  SCENARIO_PRODUCTS,
  setQueryFault,
  signIn,
  test,
} from '../support';
import { getButton, openCatalogueProduct } from '../support/orderActions';

async function openCatalogue(page) {
  await signIn(page);
  await page.getByRole('tab', { name: 'Catalogue' }).click();
}

test('photo catalogue and product sheet', async ({ page, backend }) => {
  await openCatalogue(page);
  await expect(page.getByTestId('product-photo').nth(3)).toBeVisible();
  await captureScreen(page, 'catalogue', 'Dairy');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'catalogue-dark', 'Dairy');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.getByRole('searchbox', { name: 'Search products' }).fill('zzz');
  await captureScreen(page, 'catalogue-no-results', 'No products match');
  await openCatalogueProduct(page, SCENARIO_PRODUCTS.promoted);
  await getButton(page, 'Live stock').click();
  await captureScreen(page, 'product', 'Live from the ERP');
  backend.erp.setDown(true);
  await getButton(page, 'Live stock').click();
  await page.getByText('Logistics').scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-erp-unavailable', 'The ERP is not answering');
});

test('photo placeholders', async ({ page, backend }) => {
  await page.route(`${backend.apiUrl}/photos/**`, (route) => route.abort());
  await openCatalogue(page);
  await captureScreen(page, 'catalogue-placeholders', 'Acorn-fed ham');
});

test('PDF catalogue', async ({ page, backend }) => {
  await openCatalogue(page);
  await page.getByRole('radio', { name: 'PDF' }).click();
  await captureScreen(page, 'catalogue-pdf-empty', 'Company catalogue');
  await goOffline(page);
  await getButton(page, 'Download catalogue').click();
  await captureScreen(page, 'catalogue-pdf-offline', 'Needs connection');
  await goOnline(page);
  const heldRequest = Promise.withResolvers();
  await page.route(`${backend.apiUrl}/catalogue.pdf`, heldRequest.resolve);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'catalogue-pdf-downloading', 'Downloading');
  await (await heldRequest.promise).continue();
  // Chromium's PDF plug-in has no load event; until it draws, its picture compresses to nothing.
  const getViewerByteCount = async () => (await page.getByTitle('PDF viewer').screenshot()).length;
  await expect.poll(getViewerByteCount).toBeGreaterThan(30_000);
  await captureScreen(page, 'catalogue-pdf', 'Saved on this phone');
});

test('catalogue as a manager', async ({ page }) => {
  await signIn(page, LOGINS.manager);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Catalogue' }).click();
  await captureScreen(page, 'catalogue-manager', 'Acorn-fed ham');
});

for (const fault of ['loading', 'error']) {
  test(`catalogue in the ${fault} state`, async ({ page }) => {
    await signIn(page);
    await setQueryFault(page, fault);
    await page.getByRole('tab', { name: 'Catalogue' }).click();
    await expect(page.getByRole('radio', { name: 'PDF' })).toBeVisible();
    await captureScreen(
      page,
      `catalogue-${fault}`,
      fault === 'error' && 'This could not be loaded',
    );
  });
}
