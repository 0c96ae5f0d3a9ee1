import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { SALES_TABLES } from '../support/reportTables';

const renderHistory = (params) => renderApp({ tables: SALES_TABLES, screen: 'History', params });
const renderHistoryTab = () =>
  renderApp({
    tables: SALES_TABLES,
    screen: 'Customer',
    params: { customerId: 'customer-1', tab: 'history' },
  });

test("the customer's tab lists sales by product", async () => {
  await renderHistoryTab();

  expect(await screen.findByRole('button', { name: /^House red/ })).toHaveTextContent(
    /€120.00.*8 units · Discount €18.00/,
  );
});

test('a product row opens its sales by date', async () => {
  await renderHistoryTab();

  await pressButton(/^House red/);

  expect(await screen.findByText('4 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('12 Oct 2026')).toBeOnTheScreen();
});

test('a date row opens the products of that day', async () => {
  await renderHistory({ customerId: 'customer-1' });
  await pressControl('radio', 'By date');

  await pressButton(/^4 Jan 2027/);

  expect(await screen.findByRole('button', { name: /^House red/ })).toHaveTextContent(/€90.00/);
});

test('packaging is shown as movements', async () => {
  await renderHistoryTab();

  await pressControl('radio', 'Packaging');

  expect(await screen.findByLabelText('Net packaging out: +1 unit')).toBeOnTheScreen();
  expect(screen.getByText('Out 3 · Back 2 · €30.00')).toBeOnTheScreen();
});

test('storage is apart from sales', async () => {
  await renderHistoryTab();

  await pressControl('radio', 'Storage');

  expect(await screen.findByLabelText('Net change in storage: +12 units')).toBeOnTheScreen();
});

test('the average price follows the tax toggle', async () => {
  await renderHistory({ customerId: 'customer-1' });

  await pressButton('Report options');
  await pressControl('switch', 'Average price');
  await pressControl('switch', 'Include tax');
  await pressButton('Done');

  expect(await screen.findByLabelText('Average price: €16.50')).toBeOnTheScreen();
});

test('the statistics of an item widen from one customer to all', async () => {
  await renderHistory({ customerId: 'customer-1', productId: 'product-2' });
  expect(await screen.findByText('No history in this period')).toBeOnTheScreen();

  await pressButton('Harbour Café only. Show all customers');

  expect(await screen.findByRole('button', { name: /^Dockside Deli/ })).toHaveTextContent(/€50.00/);
});

test('a customer who is no longer on the phone has an empty history', async () => {
  await renderHistory({ customerId: 'removed' });

  expect(await screen.findByText('No history in this period')).toBeOnTheScreen();
});
