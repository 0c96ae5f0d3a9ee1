import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '../../src/db/outbox';
import { getRecord } from '../../src/db/records';
import { buildOrder, buildOrderLine, buildUser } from '../support/builders';
import { expectText, fillField, pressButton } from '../support/interactions';
import { buildOrderTables } from '../support/orderTables';
import { renderApp } from '../support/renderApp';
import { createScriptedApi } from '../support/scriptedApi';

const orderId = 'order-1';
const REJECTED = { status: 'Rejected', rejectionReason: 'House red is no longer sold.' };

function renderOrder(fields, options) {
  const tables = buildOrderTables({ orders: fields ? [buildOrder(fields)] : [] });
  return renderApp({ tables, screen: 'Order', params: { orderId }, ...options });
}

function renderReadyOrder(options) {
  const prepare = (database) => saveRecord(database, { kind: 'order', record: buildOrder() });
  return renderOrder(null, { prepare, ...options });
}

const getOrder = (database) => getRecord(database, { kind: 'order', id: orderId });

describe('a Ready order', () => {
  test('shows an edit after Save', async () => {
    await renderReadyOrder();
    await pressButton('Edit order');
    await fillField('Quantity of House red', '5');

    await pressButton('Save');

    await expectText('5 units × €10.00');
  });

  test('stays as saved when its edit is discarded on the way back', async () => {
    await renderReadyOrder();
    await pressButton('Edit order');
    await fillField('Quantity of House red', '5');

    await pressButton('Back');
    await pressButton('Discard');

    await expectText('3 units × €10.00');
    expect(screen.queryByText(/You started changes/)).toBeNull();
  });

  test('offers a correction when it is sent during an edit', async () => {
    const { syncStore } = await renderReadyOrder({ isOnline: true, api: createScriptedApi() });
    await pressButton('Edit order');
    await fillField('Quantity of House red', '5');

    await act(() => syncStore.getState().runSync({ mode: 'diff' }));

    expect(await screen.findByRole('button', { name: 'Request correction' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity of House red')).toHaveDisplayValue('5');
  });

  test('is deleted after a confirmation', async () => {
    const { database } = await renderReadyOrder();

    await pressButton('Delete order');
    await pressButton('Delete');

    expect(await getOrder(database)).toBeNull();
  });
});

describe('an Accepted order', () => {
  test('shows the ERP’s number and cannot be edited', async () => {
    await renderOrder({ erpNumber: 'SO-7', erpTotal: '33.00' });

    await expectText('ERP number SO-7');
    expect(screen.queryByRole('button', { name: 'Edit order' })).toBeNull();
  });

  test('shows both totals when the ERP’s differs', async () => {
    await renderOrder({ erpTotal: '31.20' });

    await expectText('The ERP booked €31.20; this order was taken at €33.00.');
  });

  test('prefills a correction request with its number', async () => {
    await renderOrder({ erpNumber: 'SO-7' });

    await pressButton('Request correction');

    expect(
      await screen.findByDisplayValue(/^Please correct order SO-7 of 11 Jan 2027/),
    ).toBeOnTheScreen();
  });

  test('reports an incident on a line', async () => {
    const { navigationRef } = await renderOrder({});

    await pressButton(/House red/);
    await pressButton(/Report incident/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'IncidentEditor',
      params: { customerId: 'customer-1', orderId, productId: 'product-1' },
    });
  });

  test('is repeated at today’s prices without withdrawn products', async () => {
    const withdrawnLine = buildOrderLine({
      id: 'line-2',
      productId: 'product-4',
      productName: 'Pear cider',
    });
    await renderOrder({ lines: [buildOrderLine({ price: '8.0000' }), withdrawnLine] });

    await pressButton('Repeat order');

    await expectText('1 product added at today’s prices. 1 no longer sold.');
    await expectText('Net €30.00 · Tax €3.00');
  });

  test('is shared as a PDF', async () => {
    const { services } = await renderOrder({ erpNumber: 'SO-7' });

    await pressButton('Share as PDF');

    expect(services.documentPrinter.shareDocument).toHaveBeenCalledWith({
      title: 'Order confirmation SO-7',
      html: expect.stringContaining('House red'),
    });
  });

  test('cannot be opened in the editor', async () => {
    await renderOrder({}, { screen: 'OrderEditor', params: { customerId: 'customer-1', orderId } });

    await expectText('This order can no longer be edited');
  });
});

describe('a Rejected order', () => {
  test('shows the reason', async () => {
    await renderOrder(REJECTED);

    await expectText('House red is no longer sold.');
  });

  test('is sent again as a new version', async () => {
    const { database } = await renderOrder(REJECTED);

    await pressButton('Send again');

    expect(await getOrder(database)).toMatchObject({ status: 'Ready', syncVersion: 2 });
  });

  test('asks for a new delivery date before it is sent again late', async () => {
    await renderOrder({ ...REJECTED, date: '2027-01-07', deliveryDate: '2027-01-08' });

    await pressButton('Send again');

    await expectText('The delivery date is in the past.');
  });

  test('can be repeated', async () => {
    await renderOrder(REJECTED);

    await pressButton('Repeat order');

    await expectText('1 product added at today’s prices.');
  });

  test('is marked discarded', async () => {
    const { database } = await renderOrder(REJECTED);

    await pressButton('Discard order');
    await pressButton('Discard');

    expect(await getOrder(database)).toMatchObject({ resolution: 'discarded', isEffective: false });
  });

  test('gives a manager no action that writes', async () => {
    await renderOrder(REJECTED, {
      user: buildUser({ role: 'manager', managedSellerCodes: ['S1'] }),
    });

    await expectText('House red is no longer sold.');
    expect(screen.queryByRole('button', { name: /Edit|Send again|Discard|Repeat/ })).toBeNull();
  });
});

test('an unknown order shows a designed state', async () => {
  await renderOrder(null);

  await expectText('This order is not on this phone');
});

describe('the customer sheet', () => {
  const renderCustomer = (orders) =>
    renderApp({
      tables: buildOrderTables({ orders }),
      screen: 'Customer',
      params: { customerId: 'customer-1' },
    });

  test('lists a draft that was left', async () => {
    await renderCustomer([]);
    await pressButton('New order');
    await pressButton('Proposal');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /€76.56.*2 lines.*Draft/ })).toBeOnTheScreen();
  });

  test('leads to older orders', async () => {
    await renderCustomer(
      [4, 5, 6, 7].map((day) => buildOrder({ id: `order-${day}`, date: `2027-01-0${day}` })),
    );

    await pressButton('See all orders');

    await expectText('4 Jan · 1 line');
  });
});
