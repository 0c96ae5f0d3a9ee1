import { act, screen } from '@testing-library/react-native';

import { listOpenDebts } from '../../src/db/debtQueries';
import { markReceiptShared, saveReceipt } from '../../src/db/receiptActions';
import { getReceipt } from '../../src/db/receiptQueries';
import { buildCustomer, buildDebt, buildReceipt, buildUser } from '../support/builders';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createScriptedApi } from '../support/scriptedApi';

const receiptId = '00000000-0000-4000-8000-00000000ab12';
const REJECTED_RECEIPT = buildReceipt({
  id: receiptId,
  status: 'Rejected',
  rejectionReason: 'Only 20.00 is open.',
});

function renderReceipt({ receipts = [], ...options }) {
  const tables = { customers: [buildCustomer()], debts: [buildDebt()], receipts };
  return renderApp({ tables, screen: 'Receipt', params: { receiptId }, ...options });
}

function renderPendingReceipt({ isShared, ...fields } = {}) {
  return renderReceipt({
    isOnline: true,
    api: createScriptedApi(),
    async prepare(database) {
      await saveReceipt(database, { receipt: buildReceipt({ id: receiptId, ...fields }) });
      if (isShared) await markReceiptShared(database, { receiptId });
    },
  });
}

const listRemarkTexts = async (database) =>
  (await database.getAll('SELECT text FROM remarks')).map(({ text }) => text);

test('deleting an unshared receipt reopens its debt', async () => {
  const { database } = await renderPendingReceipt();

  await pressButton('Delete receipt');
  await pressButton('Delete receipt');

  expect(await listOpenDebts(database, { customerId: 'customer-1' })).toMatchObject([
    { outstanding: '100.00' },
  ]);
});

test('a printed receipt cannot be deleted without a reason', async () => {
  await renderPendingReceipt();
  await pressButton('Print');

  await pressButton('Delete receipt');
  await pressButton('Void receipt');

  expect(screen.getByText('Say why this receipt is void.')).toBeOnTheScreen();
});

test('voiding a shared receipt keeps it and leaves a remark', async () => {
  const { database } = await renderPendingReceipt({ isShared: true });

  await pressButton('Delete receipt');
  await fillField('Reason', 'Wrong customer');
  await pressButton('Void receipt');

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  expect(await listRemarkTexts(database)).toEqual([
    'Receipt R-0000AB12 for €40.00 (Cash) was voided. Wrong customer',
  ]);
});

test('changing the amount of a shared receipt leaves a remark', async () => {
  const { database } = await renderPendingReceipt({ isShared: true });

  await pressButton('Edit receipt');
  await fillField('Payment amount', '10');
  await pressButton('Confirm €10.00');

  expect(await listRemarkTexts(database)).toEqual([
    'Receipt R-0000AB12 for €40.00 (Cash) was changed to €10.00 (Cash).',
  ]);
});

test('moving money between the methods of a shared receipt leaves a remark', async () => {
  const payments = [
    { method: 'cash', amount: '30.00', reference: '' },
    { method: 'card', amount: '10.00', reference: '' },
  ];
  const { database } = await renderPendingReceipt({ isShared: true, payments });

  await pressButton('Edit receipt');
  await fillField('Payment 1 amount', '5');
  await fillField('Payment 2 amount', '35');
  await pressButton('Confirm €40.00');

  expect(await listRemarkTexts(database)).toEqual([
    'Receipt R-0000AB12 for €40.00 (Cash €30.00 + Card €10.00) was changed to €40.00 (Cash €5.00 + Card €35.00).',
  ]);
});

test('a receipt that is sent while its deletion is confirmed is kept, with the reason', async () => {
  const { syncStore } = await renderPendingReceipt();
  await pressButton('Delete receipt');
  await act(() => syncStore.getState().runSync({ mode: 'diff' }));

  await pressButton('Delete receipt');

  expect(await screen.findByText(/This receipt has been sent/)).toBeOnTheScreen();
});

test('a typed reason stays on screen when the receipt is sent before it is voided', async () => {
  const { syncStore } = await renderPendingReceipt({ isShared: true });
  await pressButton('Delete receipt');
  await fillField('Reason', 'Wrong customer');

  await act(() => syncStore.getState().runSync({ mode: 'diff' }));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong customer');
  expect(screen.getByRole('button', { name: 'Void receipt' })).toBeDisabled();
});

test('a rejection without a reason says so', async () => {
  await renderReceipt({ receipts: [{ ...REJECTED_RECEIPT, rejectionReason: '' }] });

  expect(await screen.findByText('The ERP gave no reason.')).toBeOnTheScreen();
});

test('the customer’s name stays text in the PDF', async () => {
  const { services } = await renderPendingReceipt({ customerName: '<b>Bar & Grill</b>' });

  await pressButton('Share PDF');

  expect(services.documentPrinter.shareDocument.mock.calls[0][0].html).toContain(
    '&lt;b&gt;Bar &amp; Grill&lt;/b&gt;',
  );
});

test('a Sent receipt is read-only', async () => {
  await renderReceipt({ receipts: [buildReceipt({ id: receiptId, status: 'Sent' })] });

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test('a Rejected receipt is queued again after an edit', async () => {
  const { database } = await renderReceipt({ receipts: [REJECTED_RECEIPT] });

  await pressButton('Edit and send again');
  await fillField('Payment amount', '20');
  await pressButton('Confirm €20.00');

  expect(await getReceipt(database, { receiptId })).toMatchObject({
    status: 'Pending',
    total: '20.00',
    syncVersion: 2,
  });
});

test('handing a Rejected receipt to the office leaves a remark', async () => {
  const { database } = await renderReceipt({ receipts: [REJECTED_RECEIPT] });

  await pressButton('Handed to office');
  await pressButton('Mark as handed to office');

  expect(await listRemarkTexts(database)).toEqual([
    'Receipt R-0000AB12 for €40.00 (Cash) was rejected and handed to the office.',
  ]);
});

test('a manager reads a rejection but cannot act on it', async () => {
  const user = buildUser({ role: 'manager', sellerCode: '', managedSellerCodes: ['S1'] });
  await renderReceipt({ receipts: [REJECTED_RECEIPT], user });

  expect(await screen.findByText('Only 20.00 is open.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Handed/ })).toBeNull();
});
