import { screen } from '@testing-library/react-native';

import { buildIncident, buildOrder } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { SALES_TABLES } from '../support/reportTables';

const renderReports = () =>
  renderApp({
    tables: { ...SALES_TABLES, orders: [buildOrder()], incidents: [buildIncident()] },
    screen: 'ReportsTab',
  });

test('each report shows its headline', async () => {
  await renderReports();

  expect(await screen.findByLabelText('Sales, without tax: €170')).toBeOnTheScreen();
  expect(screen.getByText('Today: 1 order · €30.00')).toBeOnTheScreen();
  expect(screen.getByText('Open: 1 incident')).toBeOnTheScreen();
});

test.each([
  [/Scoreboard/, 'Scoreboard'],
  [/Activity/, 'Activity'],
  [/Incidents & warnings/, 'Incidents'],
  [/Day summary/, 'DaySummary'],
  [/Outstanding/, 'Outstanding'],
])('%s opens its screen', async (name, expectedScreen) => {
  const { navigationRef } = await renderReports();

  await pressButton(name);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedScreen);
});
