import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { hasOrderDraft } from '../../src/db/orderDrafts';
import { buildProduct } from '../support/builders';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import { listOrders, renderEditor, renderProposal } from '../support/orderEditor';
import { seedDatabase } from '../support/testDatabase';

const customerId = 'customer-1';

async function chooseLineOption(option) {
  await pressButton('Options for House red');
  await pressButton(new RegExp(option));
}

async function reopenEditor({ navigationRef }) {
  await pressButton('Back');
  await act(async () => navigationRef.navigate('OrderEditor', { customerId }));
}

test('Proposal adds the average quantities at the customer’s rates', async () => {
  await renderProposal();

  expect(screen.getByLabelText('Quantity of House red')).toHaveDisplayValue('3');
  expect(screen.getByLabelText('Quantity of Kölsch 33 cl')).toHaveDisplayValue('2');
  expect(screen.getByText('€18.00 / pack')).toBeOnTheScreen();
});

test('Proposal explains itself when nothing was bought', async () => {
  await renderEditor({ saleHistory: [] });

  await pressButton('Proposal');

  await expectText('Nothing to propose: no purchases in the last 3 months.');
});

test('a discount changes the totals', async () => {
  await renderProposal();
  await chooseLineOption('Price, discount and note');

  await fillField('Discount in %', '10');
  await pressButton('Done');

  await expectText('Net €63.00 · Tax €10.26');
});

test('choosing packs converts the price', async () => {
  await renderProposal();

  await pressButton('Unit of House red: Unit');
  await pressControl('radio', /Pack of 6/);

  await expectText('€60.00 / pack');
});

test('a quantity above the stock is marked', async () => {
  await renderProposal();

  await fillField('Quantity of House red', '121');

  await expectText('Only 120 left');
});

test('Save queues a Ready order with its notes and date, and returns to the customer', async () => {
  const { database, navigationRef } = await renderProposal();
  await pressButton('Add a comment or delivery note');
  await fillField('Delivery note', 'Rear door');
  await pressButton('Done');
  await pressButton('Deliver 12 Jan');
  await pressButton('2027-01-14');

  await pressButton('Save');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Customer'));
  expect(await listOrders(database)).toMatchObject([
    {
      status: 'Ready',
      date: '2027-01-11',
      deliveryDate: '2027-01-14',
      deliveryNote: 'Rear door',
      totalNet: '66.00',
      totalTax: '10.56',
    },
  ]);
});

test('a double tap on Save makes one order', async () => {
  const { database } = await renderProposal();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    saveButton.props.onClick({ nativeEvent: {} });
    saveButton.props.onClick({ nativeEvent: {} });
  });

  await expectText('Order saved, ready to send');
  expect(await listOrders(database)).toMatchObject([{ syncVersion: 1 }]);
});

test('an order without lines cannot be saved', async () => {
  await renderEditor();

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a mistyped quantity stays in the field with a message, and blocks Save', async () => {
  const { database } = await renderProposal();
  await fillField('Quantity of House red', '3o');

  await pressButton('Save');

  await expectText('Enter a number, such as 12 or 9.99.');
  expect(screen.getByLabelText('Quantity of House red')).toHaveDisplayValue('3o');
  expect(await listOrders(database)).toEqual([]);
});

test('a discount above the line is shown on the line after its sheet closes', async () => {
  await renderProposal();
  await chooseLineOption('Price, discount and note');
  await pressControl('radio', 'Amount');
  await fillField('Discount amount', '31');

  await pressButton('Done');

  await expectText('Discount: The discount cannot be more than the line.');
});

describe('a draft from an earlier day', () => {
  async function renderOldDraft() {
    const app = await renderProposal();
    app.services.clock.setNow(new Date(2027, 0, 13, 9));
    await reopenEditor(app);
    return app;
  }

  test('cannot be saved with its past delivery date', async () => {
    const { database } = await renderOldDraft();

    await pressButton('Save');

    await expectText('The delivery date is in the past.');
    expect(await listOrders(database)).toEqual([]);
  });

  test('is dated the day on which it is saved', async () => {
    const { database } = await renderOldDraft();
    await pressButton('Deliver 12 Jan');
    await pressButton('2027-01-14');

    await pressButton('Save');

    expect(await listOrders(database)).toMatchObject([{ date: '2027-01-13' }]);
  });
});

test('Undo restores a removed line', async () => {
  await renderProposal();
  await chooseLineOption('Remove line');
  expect(screen.queryByLabelText('Quantity of House red')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByLabelText('Quantity of House red')).toHaveDisplayValue('3');
});

test.each([
  ['a proposal', async () => {}],
  ['a removed line', () => chooseLineOption('Remove line')],
])('Undo of %s is withdrawn when the editor closes', async (_name, editDraft) => {
  await renderProposal();
  await editDraft();

  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a draft is restored when the editor opens again', async () => {
  const app = await renderProposal();
  await pressButton('More House red');

  await reopenEditor(app);

  expect(await screen.findByLabelText('Quantity of House red')).toHaveDisplayValue('4');
});

test('discarding a draft deletes it after a confirmation', async () => {
  const { database } = await renderProposal();

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(await hasOrderDraft(database, { customerId })).toBe(false);
});

test('a withdrawn product stays on the draft at its price, marked', async () => {
  const { database } = await renderProposal();

  await act(() =>
    seedDatabase(database, { products: [buildProduct({ isActive: false, price: '99.0000' })] }),
  );

  await expectText('No longer sold');
  expect(screen.getByText('€10.00 / unit')).toBeOnTheScreen();
});

test('a draft can be saved after its customer is reassigned', async () => {
  const { database } = await renderProposal();
  await act(() =>
    seedDatabase(
      database,
      {},
      { header: { visibleIds: { customers: [], routes: [], priceLists: [] } } },
    ),
  );
  await expectText(/no longer on your list/);

  await pressButton('Save');

  expect(await listOrders(database)).toMatchObject([
    { status: 'Ready', customerName: 'Harbour Café' },
  ]);
});

test('Statistics opens the history of the product for the customer', async () => {
  const { navigationRef } = await renderProposal();

  await chooseLineOption('Statistics');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'History',
    params: { customerId, productId: 'product-1' },
  });
});

test('a long press opens the line menu', async () => {
  await renderProposal();

  await fireEvent(screen.getByText('House red'), 'longPress');

  expect(screen.getByRole('button', { name: /Live stock/ })).toBeOnTheScreen();
});
