import { screen } from '@testing-library/react-native';

import { buildDebt, buildSeller, buildUser } from '../support/builders';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildCustomers, ROUTES } from '../support/routeData';

const TABLES = {
  sellers: [buildSeller(), buildSeller({ code: 'S2', name: 'Daniel Roca' })],
  routes: ROUTES,
  customers: buildCustomers(
    { name: 'Quay Deli', visitDay: 4 },
    { name: 'Anchor Inn', town: 'Ashcombe', routeId: 'route-2' },
    { name: 'Hill Shop', routeId: null, visitDay: null, sellerCode: 'S2' },
  ),
  debts: [buildDebt({ dueDate: '2027-01-01' })],
};

const renderCustomers = (options) =>
  renderApp({ tables: TABLES, screen: 'CustomersTab', ...options });

async function applyFilter(name) {
  await pressButton(/^Filters/);
  await pressControl('checkbox', name);
  await pressButton('Show 1 customer');
}

test('a row shows the next visit and the outstanding amount', async () => {
  await renderCustomers();

  expect(await screen.findByLabelText('Next visit: Thu 14 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText('€100.00 outstanding')).toBeOnTheScreen();
});

test('a customer without route and schedule is listed as "No visit planned"', async () => {
  await renderCustomers();

  expect(await screen.findByText('No visit planned')).toBeOnTheScreen();
});

test('a search narrows the list and marks the match', async () => {
  await renderCustomers();

  await fillField('Search customers', 'ashc');

  expect(await screen.findByText('1 of 3 customers')).toBeOnTheScreen();
  expect(screen.getByText('Ashc')).toBeOnTheScreen();
});

test.each([
  ['Upland', 'Anchor Inn'],
  ['Thu', 'Quay Deli'],
  ['No schedule', 'Hill Shop'],
  ['Ashcombe', 'Anchor Inn'],
  ['Overdue', 'Quay Deli'],
])('the filter "%s" leaves %s', async (filterName, expectedName) => {
  await renderCustomers();

  await applyFilter(filterName);

  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 customers')).toBeOnTheScreen();
});

test('a filter chip removes its filter', async () => {
  await renderCustomers();
  await applyFilter('Upland');

  await pressButton('Remove filter Upland');

  expect(await screen.findByText('3 customers')).toBeOnTheScreen();
});

test('the no-results state restores the whole list', async () => {
  await renderCustomers();
  await applyFilter('Upland');
  await fillField('Search customers', 'quay');

  await pressButton('Show all customers');

  expect(await screen.findByText('3 customers')).toBeOnTheScreen();
});

test('a town beyond the first twelve is found by typing', async () => {
  const customers = buildCustomers(
    ...Array.from({ length: 14 }, (_, index) => ({ town: `Town ${index + 1}` })),
  );
  await renderCustomers({ tables: { customers } });
  await pressButton('Filters');

  await fillField('Find a town', '14');

  expect(await screen.findByRole('checkbox', { name: 'Town 14' })).toBeOnTheScreen();
});

test('an empty portfolio leads to Sync', async () => {
  const { navigationRef } = await renderCustomers({ tables: {} });

  await pressButton('Go to Sync');

  expect(navigationRef.getCurrentRoute().name).toBe('Sync');
});

test("a manager's seller filter limits the portfolio", async () => {
  await renderCustomers({
    user: buildUser({ role: 'manager', sellerCode: '', managedSellerCodes: ['S1', 'S2'] }),
  });

  await pressButton('Seller: All sellers');
  await pressControl('radio', /^Daniel Roca/);

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
});
