import { act, screen } from '@testing-library/react-native';

import { buildIncident, buildOrder, buildVisit } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { DELI_FIELDS, MANAGER, SALES_TABLES } from '../support/reportTables';

const TABLES = {
  ...SALES_TABLES,
  orders: [buildOrder()],
  visits: [buildVisit(DELI_FIELDS)],
  incidents: [buildIncident({ status: 'Rejected' })],
};

const renderManagerApp = (options) => renderApp({ tables: TABLES, user: MANAGER, ...options });

async function chooseDaniel() {
  await pressButton('Seller: All sellers');
  await pressControl('radio', /^Daniel Roca/);
}

test('a manager starts on the scoreboard of all sellers', async () => {
  await renderManagerApp();

  expect(await screen.findByText('Total €170.00')).toBeOnTheScreen();
});

test.each(['ScoreboardTab', 'ActivityTab', 'IncidentsTab'])('%s has the sync pill', async (tab) => {
  await renderManagerApp({ screen: tab });

  expect(await screen.findByRole('button', { name: /^Sync status/ })).toBeOnTheScreen();
});

test("the seller filter counts that seller's current customers, and says so", async () => {
  await renderManagerApp();

  await chooseDaniel();

  expect(await screen.findByText('Total €50.00')).toBeOnTheScreen();
  expect(screen.getByText('Counts the current customers of Daniel Roca.')).toBeOnTheScreen();
});

test.each([
  ['Activity', '1 without a sale'],
  ['Incidents', 'No open incidents'],
])('the seller filter holds on %s', async (tab, expectedText) => {
  await renderManagerApp();
  await chooseDaniel();

  await pressControl('tab', tab);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the filter is dropped when the seller leaves the team', async () => {
  const { sessionStore } = await renderManagerApp();
  await chooseDaniel();

  const user = { ...MANAGER, managedSellerCodes: ['S1'] };
  await act(async () =>
    sessionStore.setState(({ session }) => ({ session: { ...session, user } })),
  );

  expect(await screen.findByRole('button', { name: 'Seller: All sellers' })).toBeOnTheScreen();
});

test("coverage counts each seller's due, visited and ordered visits", async () => {
  await renderManagerApp({ screen: 'ActivityTab' });

  expect(
    await screen.findByRole('button', { name: 'Marta Vidal: 1 due, 1 visited, 1 ordered' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Daniel Roca: 1 due, 1 visited, 0 ordered' }),
  ).toBeOnTheScreen();
});

test('a coverage row sets the seller filter', async () => {
  await renderManagerApp({ screen: 'ActivityTab' });

  await pressButton(/^Daniel Roca: /);

  expect(await screen.findByRole('button', { name: 'Seller: Daniel Roca' })).toBeOnTheScreen();
});

test("a manager cannot edit a seller's rejected incident", async () => {
  await renderManagerApp({
    screen: 'Incident',
    params: { incidentId: 'incident-1', customerId: 'customer-1' },
  });

  expect(await screen.findByText('Marta Vidal')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit incident' })).toBeNull();
});

test('a manager has no screen that takes an order, a payment or an incident', async () => {
  const { navigationRef } = await renderManagerApp();

  const writingScreens = ['OrderEditor', 'Collection', 'IncidentEditor'];
  expect(
    navigationRef.getRootState().routeNames.filter((name) => writingScreens.includes(name)),
  ).toEqual([]);
});
