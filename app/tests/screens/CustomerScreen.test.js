import { act, screen } from '@testing-library/react-native';

import {
  buildCustomer,
  buildDebt,
  buildIncident,
  buildProduct,
  buildRemark,
  buildSaleHistory,
  buildUser,
  buildVisit,
  buildWarning,
} from '../support/builders';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { ROUTES } from '../support/routeData';
import { seedDatabase } from '../support/testDatabase';

function renderCustomer({ customer, tables, tab, ...options } = {}) {
  return renderApp({
    tables: { routes: ROUTES, customers: [buildCustomer(customer)], ...tables },
    screen: 'Customer',
    params: { customerId: 'customer-1', tab },
    ...options,
  });
}

const renderRemarks = (options) =>
  renderCustomer({ tab: 'remarks', tables: { remarks: [buildRemark()] }, ...options });

describe('Data', () => {
  test('shows postal, logistics and fiscal values', async () => {
    await renderCustomer({ customer: { openHours: 'By appointment', frequencyWeeks: 2 } });

    for (const text of [
      '4 Quay Street, Portmere',
      'By appointment',
      'Today, 25 Jan, 8 Feb',
      'B12345678',
      'No limit',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Call', 'tel:+34600100200'],
    ['SMS', 'sms:+34600100200'],
    ['E-mail', 'mailto:orders@harbour.test'],
    ['Directions', '43.37,-8.4'],
  ])('%s opens %s', async (name, expectedUrl) => {
    const { services } = await renderCustomer();

    await pressButton(name);

    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedUrl));
  });

  test('contact buttons are disabled when their value is missing', async () => {
    await renderCustomer({ customer: { phone: 'n/a', email: '', lat: null, postalAddress: '' } });

    for (const name of ['Call', 'SMS', 'E-mail', 'Directions']) {
      expect(await screen.findByRole('button', { name })).toBeDisabled();
    }
  });
});

describe('Alerts', () => {
  const tables = {
    products: [buildProduct({ promo: '5 + 1' })],
    saleHistory: [buildSaleHistory()],
    debts: [buildDebt({ dueDate: '2027-01-04' })],
    warnings: [buildWarning()],
    incidents: [buildIncident()],
    remarks: [buildRemark()],
  };

  test.each([
    ['7 days overdue', { name: 'Invoice', params: { debtId: 'debt-1' } }],
    ['See debts', { name: 'Customer', params: { tab: 'debts' } }],
    ['Returned cheque', { name: 'Customer', params: { tab: 'incidents' } }],
    ['6 sold, 4 delivered', { name: 'Incident', params: { incidentId: 'incident-1' } }],
    ['Last bought', { name: 'Product', params: { productId: 'product-1' } }],
    ['Open in catalogue', { name: 'Catalogue', params: { filter: 'promotion' } }],
    ['Ask for Ana', { name: 'Customer', params: { tab: 'remarks' } }],
  ])('"%s" opens its cause', async (text, expectedRoute) => {
    const { navigationRef } = await renderCustomer({ tab: 'alerts', tables });

    await pressButton(new RegExp(text));

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('a customer opened on a day without a visit shows the next one', async () => {
    await renderCustomer({ customer: { visitDay: 4 } });

    await pressControl('tab', 'Alerts, 1');

    expect(await screen.findByText('Next visit: Thu 14 Jan')).toBeOnTheScreen();
  });

  test('a customer without alerts says so', async () => {
    await renderCustomer({ tab: 'alerts' });

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });
});

describe('Remarks', () => {
  test('an added remark is listed as pending', async () => {
    await renderCustomer();

    await pressButton('Add remark');
    await fillField('Remark', 'Terrace opens in May');
    await pressButton('Save remark');

    expect(await screen.findByText('Terrace opens in May')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('a blank remark is refused', async () => {
    await renderCustomer();

    await pressButton('Add remark');
    await fillField('Remark', '  ');
    await pressButton('Save remark');

    expect(await screen.findByText('Write the remark first.')).toBeOnTheScreen();
  });

  test('closing the editor with typed text asks first', async () => {
    await renderCustomer();

    await pressButton('Add remark');
    await fillField('Remark', 'Terrace');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an edit replaces the text', async () => {
    await renderRemarks();

    await pressButton('Edit remark');
    await fillField('Remark', 'Ask for Luis');
    await pressButton('Save remark');

    expect(await screen.findByText('Ask for Luis')).toBeOnTheScreen();
    expect(screen.queryByText('Ask for Ana')).toBeNull();
  });

  test('a confirmed deletion empties the list', async () => {
    await renderRemarks();

    await pressButton('Delete remark');
    await pressButton('Delete');

    expect(await screen.findByText('No remarks yet')).toBeOnTheScreen();
  });

  test('a manager reads remarks and has no action', async () => {
    await renderRemarks({
      user: buildUser({ role: 'manager', sellerCode: '', managedSellerCodes: ['S1'] }),
    });

    await screen.findByText('Ask for Ana');

    expect(
      screen.queryByRole('button', { name: /remark|New order|Collect|Visit options/ }),
    ).toBeNull();
  });
});

describe('visits', () => {
  test('the customer can be added to a picked day', async () => {
    await renderCustomer();

    await pressButton('Visit options');
    await pressButton('Add to another day');
    await pressButton('2027-01-14');

    expect(await screen.findByText('Extra visit Thu 14 Jan')).toBeOnTheScreen();
  });

  test('a day that is already due gets no extra visit', async () => {
    await renderCustomer();

    await pressButton('Visit options');
    await pressButton('Add to another day');
    await pressButton('2027-01-18');

    expect(await screen.findByText('Harbour Café is already due Mon 18 Jan')).toBeOnTheScreen();
  });

  test('the reason of a no-sale visit can be changed to typed text', async () => {
    await renderCustomer({ tables: { visits: [buildVisit()] } });

    await pressButton('Change');
    await pressControl('radio', 'Other');
    await fillField('Other reason', 'Flooded cellar');
    await pressButton('Save visit');

    expect(await screen.findByText('Visited today, no sale: Flooded cellar')).toBeOnTheScreen();
  });
});

test.each([
  ['New order', 'OrderEditor'],
  ['Collect', 'Collection'],
])('"%s" opens %s', async (title, name) => {
  const { navigationRef } = await renderCustomer();

  await pressButton(title);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name,
    params: { customerId: 'customer-1' },
  });
});

test('a draft turns "New order" into "Continue order"', async () => {
  await renderCustomer({
    tables: { products: [buildProduct()], saleHistory: [buildSaleHistory()] },
  });
  await pressButton('New order');
  await pressButton('Proposal');
  await screen.findByText('House red');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Continue order' })).toBeOnTheScreen();
});

test('a customer removed by a sync shows a notice', async () => {
  const { database } = await renderCustomer();
  await screen.findByText('Postal');

  await act(() => seedDatabase(database, {}, { deletions: { customers: [{ id: 'customer-1' }] } }));

  expect(await screen.findByText('This customer is no longer on your list')).toBeOnTheScreen();
});
