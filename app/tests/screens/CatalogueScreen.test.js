import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { buildOrderTables } from '../support/orderTables';
import { renderApp } from '../support/renderApp';
import { createFailure, createScriptedApi } from '../support/scriptedApi';

function renderCatalogue({ fileStore = createMemoryFileStore(), ...options } = {}) {
  return renderApp({
    tables: buildOrderTables(),
    screen: 'CatalogueTab',
    services: { fileStore },
    ...options,
  });
}

const expectProducts = (names) =>
  waitFor(() =>
    expect(
      ['Brie', 'House red', 'Kölsch 33 cl', 'Pear cider'].filter((name) =>
        screen.queryByText(name),
      ),
    ).toEqual(names),
  );

describe('photos', () => {
  test('a search builds the grid', async () => {
    await renderCatalogue();

    await fillField('Search products', 'kolsch');

    await expectProducts(['Kölsch 33 cl']);
  });

  test('a family chip narrows the grid', async () => {
    await renderCatalogue();

    await pressControl('radio', 'Dairy');

    await expectProducts(['Brie']);
  });

  test('the promotion alert opens the promoted products that the customer bought', async () => {
    await renderCatalogue({
      screen: 'Catalogue',
      params: { customerId: 'customer-1', filter: 'promotion' },
    });

    await expectProducts(['Kölsch 33 cl']);
  });

  test('removing "Bought before" widens the clearance alert', async () => {
    await renderCatalogue({
      screen: 'Catalogue',
      params: { customerId: 'customer-1', filter: 'clearance' },
    });

    await pressButton('Remove filter Bought before');

    await expectProducts(['Brie']);
  });

  test('a stored photo shows offline', async () => {
    await renderCatalogue({ fileStore: createMemoryFileStore(['photos/_photos_product_1_v_a1']) });

    expect(
      await screen.findByTestId('product-photo', { includeHiddenElements: true }),
    ).toBeTruthy();
  });

  test('a sync downloads the photos', async () => {
    const fileStore = createMemoryFileStore();

    await renderCatalogue({ fileStore, isOnline: true, api: createScriptedApi() });

    await waitFor(() => expect([...fileStore.paths]).toEqual(['photos/_photos_product_1_v_a1']));
  });

  test('a phone without products points to Sync', async () => {
    await renderCatalogue({ tables: {} });

    await expectText('No products yet');
  });
});

describe('PDF', () => {
  async function renderPdfTab({ storedPaths, isOnline = true } = {}) {
    const fileStore = createMemoryFileStore(storedPaths);
    const api = { checkHealth: async () => ({}) };
    const tables = buildOrderTables({ products: [] });
    await renderCatalogue({ tables, isOnline, api, header: { catalogueVersion: 'v2' }, fileStore });
    await pressControl('radio', 'PDF');
    return fileStore;
  }

  test('a download opens in the viewer', async () => {
    await renderPdfTab();

    await pressButton('Download catalogue');

    await expectText('PDF file:///catalogue/catalogue-v2.pdf');
  });

  test('a download needs a connection', async () => {
    await renderPdfTab({ isOnline: false });

    await pressButton('Download catalogue');

    await expectText('Needs connection');
  });

  test('a stored catalogue opens offline', async () => {
    await renderPdfTab({ storedPaths: ['catalogue/catalogue-v2.pdf'], isOnline: false });

    await expectText('PDF file:///catalogue/catalogue-v2.pdf');
  });

  test('a download shows its progress until it is cancelled', async () => {
    const fileStore = await renderPdfTab();
    fileStore.downloadFile.mockImplementationOnce(({ onProgress, signal }) => {
      onProgress({ bytesWritten: 1_500_000, totalBytes: 6_000_000 });
      return new Promise((resolve) => signal.addEventListener('abort', resolve)).then(
        createFailure('offline'),
      );
    });
    await pressButton('Download catalogue');
    await expectText('1.5 MB of 6 MB');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Download catalogue' })).toBeOnTheScreen();
  });

  test('an update replaces the older file', async () => {
    const fileStore = await renderPdfTab({ storedPaths: ['catalogue/catalogue-v1.pdf'] });

    await pressButton('Update');

    await expectText('Saved on this phone');
    expect([...fileStore.paths]).toEqual(['catalogue/catalogue-v2.pdf']);
  });

  test('a failed update keeps the older file open', async () => {
    const fileStore = await renderPdfTab({ storedPaths: ['catalogue/catalogue-v1.pdf'] });
    fileStore.downloadFile.mockImplementationOnce(createFailure('timeout'));

    await pressButton('Update');

    await expectText('Needs connection');
    await expectText('PDF file:///catalogue/catalogue-v1.pdf');
  });

  test('a company without a catalogue says so', async () => {
    const fileStore = await renderPdfTab();
    fileStore.downloadFile.mockImplementationOnce(createFailure('refused', 404));

    await pressButton('Download catalogue');

    await expectText('No PDF catalogue yet');
  });

  test('a file that the viewer cannot read can be downloaded again', async () => {
    await renderPdfTab({ storedPaths: ['catalogue/catalogue-v2.pdf'] });
    await fireEvent(await screen.findByText(/^PDF file/), 'error');
    await expectText('The catalogue could not be opened');

    await pressButton('Try again');

    await expectText('PDF file:///catalogue/catalogue-v2.pdf');
  });
});
