import { screen } from '@testing-library/react-native';

import { buildIncident, buildWarning } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { REFERENCE_TABLES } from '../support/reportTables';

const ERP_INCIDENT = buildIncident({
  sellerCode: '',
  orderId: 'SO-7',
  promoDiff: '-5.00',
  discountDiff: '2.00',
});

const renderIncidents = (tables) =>
  renderApp({ tables: { ...REFERENCE_TABLES, ...tables }, screen: 'Incidents' });

test('an incident shows its four differences', async () => {
  await renderIncidents({ incidents: [ERP_INCIDENT] });

  expect(await screen.findByRole('button', { name: /^Harbour Café/ })).toHaveTextContent(
    /Sold 6 · Delivered 4−2 units−€20.00Amount−€5.00Promotion\+€2.00Discount/,
  );
});

test('closed incidents appear once a period is chosen', async () => {
  await renderIncidents({ incidents: [{ ...ERP_INCIDENT, isOpen: false }] });
  expect(await screen.findByText('No open incidents')).toBeOnTheScreen();

  await pressButton('See closed ones');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test("the ERP's incident opens read-only, with its order number", async () => {
  await renderIncidents({ incidents: [ERP_INCIDENT] });

  await pressButton(/^Harbour Café/);

  expect(await screen.findByText('SO-7')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit incident' })).toBeNull();
});

test.each([
  ['By seller', 'Marta Vidal'],
  ['By customer', 'Harbour Café'],
])('warnings %s are headed %s', async (grouping, name) => {
  await renderIncidents({ warnings: [buildWarning()] });

  await pressControl('radio', 'Warnings');
  await pressControl('radio', grouping);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test("a warning opens its customer's Incidents tab", async () => {
  await renderIncidents({ warnings: [buildWarning()] });
  await pressControl('radio', 'Warnings');

  await pressButton(/Returned cheque/);

  expect(await screen.findByRole('tab', { name: 'Incidents', selected: true })).toBeOnTheScreen();
  expect(await screen.findByText('Returned cheque')).toBeOnTheScreen();
});

test('an incident that a sync removed says so', async () => {
  await renderApp({
    screen: 'Incident',
    params: { incidentId: 'removed', customerId: 'customer-1' },
  });

  expect(await screen.findByText('This incident is no longer here')).toBeOnTheScreen();
});
