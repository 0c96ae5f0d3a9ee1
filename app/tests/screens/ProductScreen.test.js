import { screen } from '@testing-library/react-native';

import { ApiError } from '../../src/services/apiErrors';
import { pressButton } from '../support/interactions';
import { buildOrderTables } from '../support/orderTables';
import { renderApp } from '../support/renderApp';

const STOCK_LEVEL = {
  productId: 'product-2',
  stock: '96.000',
  stockAt: '2027-01-11T09:00:00Z',
  isLive: true,
};

function renderProduct({ productId = 'product-2', ...options } = {}) {
  return renderApp({
    tables: buildOrderTables(),
    screen: 'Product',
    params: { productId, customerId: 'customer-1' },
    ...options,
  });
}

async function requestLiveStock(fetchLiveStock) {
  await renderProduct({ isOnline: true, api: { fetchLiveStock } });
  await pressButton('Live stock');
}

test('the sheet shows rates, tax, packaging, logistics and synced stock', async () => {
  await renderProduct();
  await screen.findByText('Harbour Café pays the Hospitality rate.');

  for (const text of [
    '€0.80',
    '21%',
    'Tray of 24',
    '€18.00',
    '8.4 kg',
    'Ambient',
    '120 units · 5 packs of 24',
    /^Last synced · Unchanged since /,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('live stock shows the ERP’s figure', async () => {
  await requestLiveStock(async () => STOCK_LEVEL);

  expect(await screen.findByText('96 units')).toBeOnTheScreen();
  expect(screen.getByText(/^Live from the ERP/)).toBeOnTheScreen();
});

test('a figure from a stock file is not presented as live', async () => {
  await requestLiveStock(async () => ({ ...STOCK_LEVEL, isLive: false }));

  expect(await screen.findByText(/^Not live/)).toBeOnTheScreen();
});

test('live stock needs a connection', async () => {
  await renderProduct();

  await pressButton('Live stock');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test.each([
  [{ kind: 'timeout' }, 'Needs connection'],
  [
    { kind: 'server', status: 503, code: 'erp_unavailable' },
    'The ERP is not answering. Try again in a moment.',
  ],
  [{ kind: 'refused', status: 404 }, 'The ERP has no stock figure for this product.'],
  [{ kind: 'server', status: 500 }, 'The server has a problem. Try again in a moment.'],
])('the live stock error %j shows "%s"', async (errorFields, message) => {
  await requestLiveStock(() => Promise.reject(new ApiError(errorFields)));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a deleted product shows a designed state', async () => {
  await renderProduct({ productId: 'deleted' });

  expect(await screen.findByText('This product is no longer sold')).toBeOnTheScreen();
});
