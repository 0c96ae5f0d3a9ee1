import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveReceipt } from '../../src/db/receiptActions';
import { listDayReceipts } from '../../src/db/receiptQueries';
import { buildCustomer, buildDebt, buildInvoiceLine, buildReceipt } from '../support/builders';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const DEBTS = [
  buildDebt({ dueDate: '2026-12-21' }),
  buildDebt({ id: 'debt-2', invoiceNo: 'INV-2', dueDate: '2027-01-04', amount: '50.00' }),
];

function renderCollection({ debts = DEBTS, params, prepare } = {}) {
  const tables = { customers: [buildCustomer()], debts, invoiceLines: [buildInvoiceLine()] };
  return renderApp({
    tables,
    prepare,
    screen: 'Collection',
    params: { customerId: 'customer-1', ...params },
  });
}

const listReceipts = (database) =>
  listDayReceipts(database, { date: '2027-01-11', sellerCode: null });

test('the payment is prefilled with the selected amount', async () => {
  await renderCollection();

  await pressControl('checkbox', 'Collect INV-2');

  expect(screen.getByLabelText('Payment amount')).toHaveDisplayValue('100.00');
});

test('the preview shows what a partial payment leaves', async () => {
  await renderCollection();

  await fillField('Payment amount', '120');

  expect(screen.getByText('Settled')).toBeOnTheScreen();
  expect(screen.getByText('€30.00 left')).toBeOnTheScreen();
});

test.each([
  ['0', 'Enter an amount greater than zero.'],
  ['-5', 'A payment cannot be negative.'],
  ['150.01', 'That is €0.01 more than the €150.00 selected.'],
])('a payment of %s disables Confirm and says "%s"', async (text, expectedMessage) => {
  await renderCollection();

  await fillField('Payment amount', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a second payment takes the rest and keeps its reference', async () => {
  const { database } = await renderCollection();
  await fillField('Payment amount', '40');
  await pressButton('Add another payment');
  await fireEvent.press(screen.getAllByRole('radio', { name: 'Cheque' })[1]);
  await fillField('Cheque number (optional)', '004512');

  await pressButton('Confirm €150.00');

  expect((await listReceipts(database))[0].payments).toEqual([
    { method: 'cash', amount: '40.00', reference: '' },
    { method: 'cheque', amount: '110.00', reference: '004512' },
  ]);
});

test('a double tap on Confirm makes one receipt', async () => {
  const { database } = await renderCollection();
  await fillField('Payment amount', '20');
  const confirmButton = screen.getByRole('button', { name: 'Confirm €20.00' });

  await act(async () => {
    confirmButton.props.onClick({ nativeEvent: {} });
    confirmButton.props.onClick({ nativeEvent: {} });
  });

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  expect(await listReceipts(database)).toHaveLength(1);
});

test('a Pending receipt can be raised to the whole debt', async () => {
  const { database } = await renderCollection({
    params: { receiptId: 'receipt-1' },
    prepare: (setupDatabase) => saveReceipt(setupDatabase, { receipt: buildReceipt() }),
  });

  await pressButton('Pay in full');
  await pressButton('Confirm €100.00');

  expect(await listReceipts(database)).toMatchObject([{ id: 'receipt-1', total: '100.00' }]);
});

test('leaving with a typed amount asks first', async () => {
  await renderCollection();
  await fillField('Payment amount', '120');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Payment amount')).toHaveDisplayValue('120');
});

test('the amount is no longer selected on focus once typing has started', async () => {
  await renderCollection();

  await fillField('Payment amount', '1');

  expect(screen.getByLabelText('Payment amount')).toHaveProp('selectTextOnFocus', false);
});

test('tapping a debt opens its invoice lines', async () => {
  await renderCollection();

  await pressButton(/^INV-1/);

  expect(await screen.findByText('3 × €10.00 · Tax €3.00')).toBeOnTheScreen();
});

test('a customer with only a credit note has no open debts', async () => {
  await renderCollection({ debts: [buildDebt({ amount: '-30.00' })] });

  expect(await screen.findByText('No open debts')).toBeOnTheScreen();
});
