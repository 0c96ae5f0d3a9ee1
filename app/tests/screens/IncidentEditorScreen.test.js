import { act, screen, waitFor } from '@testing-library/react-native';

import { listIncidents } from '../../src/db/incidentQueries';
import { saveRecord } from '../../src/db/outbox';
import { startSending } from '../../src/db/uploadQueue';
import { buildIncident, buildInvoiceLine, buildOrder, buildOrderLine } from '../support/builders';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { REFERENCE_TABLES } from '../support/reportTables';
import { seedDatabase } from '../support/testDatabase';

const ORDER = buildOrder({
  lines: [
    buildOrderLine({ qty: '6.000' }),
    buildOrderLine({
      id: 'line-2',
      productId: 'product-2',
      productName: 'Manchego',
      qty: '2.000',
      unit: 'pack',
      price: '60.0000',
      discountValue: '10.0000',
    }),
  ],
});
const INCIDENT = buildIncident({ orderId: 'order-1', note: 'Two broken' });
const INCIDENT_PARAMS = { customerId: 'customer-1', incidentId: 'incident-1' };

function renderEditor({ tables, params = { productId: 'product-1' }, ...options } = {}) {
  return renderApp({
    tables: { ...REFERENCE_TABLES, orders: [ORDER], ...tables },
    screen: 'IncidentEditor',
    params: { customerId: 'customer-1', ...params },
    ...options,
  });
}

const saveIncident = (database) => saveRecord(database, { kind: 'incident', record: INCIDENT });
const loadIncidents = async (database) => (await listIncidents(database, { rowLimit: 10 })).rows;

test('a short delivery of the chosen line is queued with its differences', async () => {
  const { database } = await renderEditor({ params: {} });
  await pressButton(/Choose the item/);
  await pressControl('radio', /^Manchego/);

  await fillField('Units delivered', '9');
  await pressButton('Save incident');

  expect(await loadIncidents(database)).toMatchObject([
    {
      status: 'Pending',
      orderId: 'order-1',
      productId: 'product-2',
      soldQty: '12.000',
      deliveredQty: '9.000',
      amountDiff: '-27.00',
      discountDiff: '-3.00',
    },
  ]);
});

test('an order taken outside the app is reported against its invoice', async () => {
  const invoiceLines = [buildInvoiceLine({ net: '27.00' })];
  const { database } = await renderEditor({ tables: { orders: [], invoiceLines } });

  await fillField('Units delivered', '2');
  await pressButton('Save incident');

  expect(await loadIncidents(database)).toMatchObject([
    { orderId: 'INV-1', soldQty: '3.000', amountDiff: '-9.00', discountDiff: '-1.00' },
  ]);
});

test('an incident on an invoice reopens on that invoice', async () => {
  const record = { ...INCIDENT, orderId: 'INV-1' };

  await renderEditor({
    tables: { invoiceLines: [buildInvoiceLine({ net: null })] },
    params: INCIDENT_PARAMS,
    prepare: (database) => saveRecord(database, { kind: 'incident', record }),
  });

  expect(await screen.findByRole('button', { name: /Invoice INV-1/ })).toBeOnTheScreen();
});

test.each([
  ['-1', 'Enter zero or more.'],
  ['six', 'Enter a number, such as 12 or 9.99.'],
  ['6', 'Nothing differs from the order. Change a figure or say what went wrong.'],
])('%s units delivered saves nothing and says "%s"', async (text, expectedMessage) => {
  const { database } = await renderEditor();

  await fillField('Units delivered', text);
  await pressButton('Save incident');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await loadIncidents(database)).toEqual([]);
});

test('leaving with typed input asks first', async () => {
  await renderEditor();
  await fillField('Note', 'Arrived warm');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Arrived warm');
});

test('a sync that rejects the order keeps what was typed', async () => {
  const { database } = await renderEditor();
  await fillField('Note', 'Arrived warm');

  await act(() => seedDatabase(database, { orders: [{ ...ORDER, status: 'Rejected' }] }));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Arrived warm');
});

test('an unsent incident is edited in place', async () => {
  const { database } = await renderEditor({ params: INCIDENT_PARAMS, prepare: saveIncident });

  await fillField('Units delivered', '5');
  await pressButton('Save incident');

  expect(await loadIncidents(database)).toMatchObject([
    { id: 'incident-1', amountDiff: '-10.00', note: 'Two broken' },
  ]);
});

test('an incident that is sent while it is edited says so', async () => {
  const { database } = await renderEditor({ params: INCIDENT_PARAMS, prepare: saveIncident });
  await fillField('Units delivered', '5');
  const keys = [{ kind: 'incident', id: 'incident-1' }];
  await act(() => startSending(database, { keys, maxByteCount: 10_000, includesPending: true }));

  await pressButton('Save incident');

  expect(
    await screen.findByText('This incident has been sent, so it can no longer be changed.'),
  ).toBeOnTheScreen();
});

test.each([
  ['No orders or invoices', { tables: { orders: [] } }],
  [
    'This incident cannot be changed',
    { tables: { incidents: [INCIDENT] }, params: INCIDENT_PARAMS },
  ],
  [
    'Its order is no longer valid',
    {
      tables: { orders: [buildOrder({ id: 'order-2' })] },
      params: INCIDENT_PARAMS,
      prepare: saveIncident,
    },
  ],
])('"%s" replaces the form', async (title, options) => {
  await renderEditor(options);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('an unsent incident is discarded after a confirmation', async () => {
  const { database } = await renderEditor({
    screen: 'Incident',
    params: INCIDENT_PARAMS,
    prepare: saveIncident,
  });

  await pressButton('Discard incident');
  await pressButton('Discard');

  await waitFor(async () => expect(await loadIncidents(database)).toEqual([]));
});

test("a rejected incident shows the office's reason and can be edited", async () => {
  const incidents = [{ ...INCIDENT, status: 'Rejected', rejectionReason: 'Not on this order.' }];
  await renderEditor({ screen: 'Incident', params: INCIDENT_PARAMS, tables: { incidents } });
  expect(await screen.findByText('Not on this order.')).toBeOnTheScreen();

  await pressButton('Edit incident');

  expect(await screen.findByLabelText('Units delivered')).toHaveDisplayValue('4');
});
