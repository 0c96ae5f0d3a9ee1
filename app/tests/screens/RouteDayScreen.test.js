import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getSetting, setSetting } from '../../src/db/settings';
import { buildDebt, buildOrder, buildReceipt, buildVisit } from '../support/builders';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildCustomers, ROUTES } from '../support/routeData';

const CUSTOMERS = buildCustomers(
  { name: 'Quay Deli', frequencyWeeks: 2, anchorDate: '2026-12-28' },
  { name: 'Anchor Inn', town: 'Ashcombe' },
  { name: 'Hill Shop', routeId: 'route-2', visitDay: 2 },
);

function renderRouteDay({ tables, ...options } = {}) {
  return renderApp({ tables: { routes: ROUTES, customers: CUSTOMERS, ...tables }, ...options });
}

async function expectListedNames(expectedNames) {
  await waitFor(() => {
    const buttons = screen.queryAllByRole('button', { name: /^Visit options for / });
    expect(buttons).toHaveLength(expectedNames.length);
    expectedNames.forEach((name, index) =>
      expect(buttons[index]).toHaveAccessibleName(`Visit options for ${name}`),
    );
  });
}

test("today's due customers are listed in visit order", async () => {
  await renderRouteDay();

  await expectListedNames(['Quay Deli', 'Anchor Inn']);
});

test('a row shows its alerts', async () => {
  await renderRouteDay({
    tables: {
      customers: buildCustomers({ openHours: '11-14', lastSaleDate: '2026-11-30' }),
      debts: [buildDebt({ dueDate: '2027-01-01' })],
    },
  });

  expect(await screen.findByText('€100.00 overdue')).toBeOnTheScreen();
  expect(screen.getByText('Opens 11:00')).toBeOnTheScreen();
  expect(screen.getByText('No sale in 42 days')).toBeOnTheScreen();
});

test('unreadable hours and missing coordinates leave the row intact', async () => {
  await renderRouteDay({
    tables: {
      customers: buildCustomers({
        openHours: '9-99??',
        lat: null,
        lng: null,
        phone: '',
        town: '',
        visitOrder: null,
      }),
    },
  });

  await expectListedNames(['Harbour Café']);
});

test('typing a town leaves only its customers', async () => {
  await renderRouteDay();

  await fillField('Search customers', 'ashcombe');

  await expectListedNames(['Anchor Inn']);
});

test('a search with no match today offers another customer to add', async () => {
  await renderRouteDay();
  await fillField('Search customers', 'hill');
  await screen.findByText('No match on this day. 1 match among all your customers.');

  await pressButton('Visit options for Hill Shop');
  await pressButton(/^Add to today/);

  expect(await screen.findByText('C-3 · Portmere · Extra visit')).toBeOnTheScreen();
});

test('a search that matches nobody can be cleared', async () => {
  await renderRouteDay();
  await fillField('Search customers', 'zzz');
  await screen.findByText('No customers match');

  await pressButton('Show the whole day');

  await expectListedNames(['Quay Deli', 'Anchor Inn']);
});

test('the chosen sort and direction are stored', async () => {
  const { database } = await renderRouteDay();

  await pressButton('Sort: Visit order, ascending');
  await pressControl('radio', 'Descending');
  await pressControl('radio', 'Town');

  await waitFor(async () =>
    expect(await getSetting(database, 'routeDaySort')).toEqual({
      field: 'town',
      isDescending: true,
    }),
  );
});

test('a stored sort orders the list', async () => {
  await renderRouteDay({
    prepare: (database) =>
      setSetting(database, 'routeDaySort', { field: 'name', isDescending: false }),
  });

  await expectListedNames(['Anchor Inn', 'Quay Deli']);
});

test('a stored route that no longer exists falls back to all routes', async () => {
  await renderRouteDay({
    prepare: (database) => setSetting(database, 'routeDayRoute', { routeId: 'route-9' }),
  });

  await expectListedNames(['Quay Deli', 'Anchor Inn']);
});

test('an empty day leads to the next day with visits', async () => {
  await renderRouteDay();
  await pressButton('Route: All routes');
  await pressControl('radio', /^Upland/);
  await screen.findByText('No customers due today');

  await pressButton('See Tue 12 Jan');

  await expectListedNames(['Hill Shop']);
});

test('swiping the week strip selects the next week', async () => {
  await renderRouteDay();
  await screen.findByText('0 of 2 visited');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('week-swipe'), [
      { translationX: 0 },
      { translationX: -120 },
    ]),
  );

  expect(await screen.findByRole('radio', { name: 'Mon 18 Jan, 1 due' })).toBeChecked();
});

test('"Back to today" undoes a picked date', async () => {
  await renderRouteDay();
  await pressButton('Calendar');
  await pressButton('Pick a date');
  await pressButton('2027-01-19');
  await expectListedNames(['Hill Shop']);

  await pressButton('Back to today');

  await expectListedNames(['Quay Deli', 'Anchor Inn']);
});

test('the list moves to the new day when the app returns to the foreground', async () => {
  const { services } = await renderRouteDay();

  services.clock.setNow(new Date(2027, 0, 12, 8));
  await act(async () => services.appState.setActive(true));

  await expectListedNames(['Hill Shop']);
});

test('progress counts visits, sales and collections', async () => {
  await renderRouteDay({ tables: { orders: [buildOrder()], receipts: [buildReceipt()] } });

  expect(await screen.findByText('1 of 2 visited')).toBeOnTheScreen();
  expect(screen.getByText('€33 sold · €40 collected')).toBeOnTheScreen();
});

test('"No sale" with a reason marks the customer as visited', async () => {
  await renderRouteDay();

  await pressButton('Visit options for Quay Deli');
  await pressButton(/^No sale/);
  await pressControl('radio', 'Enough stock');
  await pressButton('Save visit');

  expect(await screen.findByText('No sale · Enough stock')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 visited')).toBeOnTheScreen();
});

test('"No sale" needs a reason', async () => {
  await renderRouteDay();

  await pressButton('Visit options for Quay Deli');
  await pressButton(/^No sale/);
  await pressButton('Save visit');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a missed visit can be added to today', async () => {
  await renderRouteDay({
    tables: {
      customers: buildCustomers({
        frequencyWeeks: 2,
        anchorDate: '2027-01-04',
        lastSaleDate: '2026-12-21',
      }),
    },
  });

  await pressButton('Review');
  await pressButton('Add Harbour Café to today');

  await expectListedNames(['Harbour Café']);
});

test('any customer can be added to the selected day', async () => {
  await renderRouteDay();
  await pressControl('radio', 'Wed 13 Jan, 0 due');

  await pressButton('Add a customer');
  await pressButton(/^Anchor Inn/);

  expect(await screen.findByRole('radio', { name: 'Wed 13 Jan, 1 due' })).toBeChecked();
});

test('an extra visit can be removed, and Undo restores it', async () => {
  await renderRouteDay({
    tables: { visits: [buildVisit({ customerId: 'customer-3', outcome: 'planned', reason: '' })] },
  });
  await pressButton('Visit options for Hill Shop');
  await pressButton('Remove from today');
  await expectListedNames(['Quay Deli', 'Anchor Inn']);

  await pressButton('Undo');

  await expectListedNames(['Quay Deli', 'Anchor Inn', 'Hill Shop']);
});

test('"Plan route" opens the map for the selected day', async () => {
  const { navigationRef } = await renderRouteDay();

  await pressButton('Plan route');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'RouteMap',
    params: { date: '2027-01-11', routeId: null },
  });
});

test('a customer due on another route can be added to the selected one', async () => {
  await renderRouteDay({
    tables: {
      customers: buildCustomers({ name: 'Quay Deli' }, { name: 'Hill Shop', routeId: 'route-2' }),
    },
    prepare: (database) => setSetting(database, 'routeDayRoute', { routeId: 'route-1' }),
  });
  await expectListedNames(['Quay Deli']);

  await pressButton('Add a customer');
  await pressButton(/^Hill Shop/);

  await expectListedNames(['Quay Deli', 'Hill Shop']);
});
