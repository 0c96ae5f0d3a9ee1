import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildCustomers, ROUTES, TODAY } from '../support/routeData';

function renderVisitPlan() {
  const customers = buildCustomers(
    { name: 'Quay Deli', anchorDate: '2026-12-07' },
    { name: 'Anchor Inn', frequencyWeeks: 2, anchorDate: '2027-01-04', lastSaleDate: '2026-12-21' },
    { name: 'Hill Shop', routeId: 'route-2' },
  );
  return renderApp({
    tables: { routes: ROUTES, customers },
    screen: 'VisitPlan',
    params: { routeId: 'route-1', date: TODAY },
  });
}

test.each([
  'Quay Deli, Weekly, 4 Jan: Done, 11 Jan: Due, 18 Jan: Due, 25 Jan: Due',
  'Anchor Inn, Every 2 weeks, 4 Jan: Missed, 11 Jan: Not due, 18 Jan: Due, 25 Jan: Not due',
])('a row reads "%s"', async (name) => {
  await renderVisitPlan();

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('adding a missed visit to today raises the load of this week', async () => {
  await renderVisitPlan();
  await screen.findByLabelText('11 Jan: 1 due');

  await pressButton('Review');
  await pressButton('Add Anchor Inn to today');

  expect(await screen.findByLabelText('11 Jan: 2 due')).toBeOnTheScreen();
});

test('"Later" shows the next four weeks', async () => {
  await renderVisitPlan();

  await pressButton('Later weeks');

  expect(await screen.findByLabelText('1 Feb: 2 due')).toBeOnTheScreen();
});

test('another route shows its own customers', async () => {
  await renderVisitPlan();

  await pressButton('Change route');
  await pressControl('radio', /^Upland/);

  expect(await screen.findByText('1. Hill Shop')).toBeOnTheScreen();
});

test('a weekday without visits says so', async () => {
  await renderVisitPlan();

  await pressControl('radio', 'Friday');

  expect(await screen.findByText('No visits on Friday')).toBeOnTheScreen();
});
