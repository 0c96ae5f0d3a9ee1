import { act, screen } from '@testing-library/react-native';

import { saveReceipt } from '../../src/db/receiptActions';
import { listDayReceipts } from '../../src/db/receiptQueries';
import { buildCustomer, buildDebt, buildReceipt } from '../support/builders';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createScriptedApi } from '../support/scriptedApi';
import { seedDatabase } from '../support/testDatabase';

const NO_CUSTOMERS_HEADER = { visibleIds: { customers: [], routes: [], priceLists: [] } };

function renderCollection({ params, ...options } = {}) {
  return renderApp({
    tables: { customers: [buildCustomer()], debts: [buildDebt()] },
    screen: 'Collection',
    params: { customerId: 'customer-1', ...params },
    ...options,
  });
}

test('a typed payment can be confirmed after its customer is reassigned', async () => {
  const { database } = await renderCollection();
  await fillField('Payment amount', '60');
  await act(() => seedDatabase(database, {}, { header: NO_CUSTOMERS_HEADER }));

  await pressButton('Confirm €60.00');

  expect(await listDayReceipts(database, { date: '2027-01-11', sellerCode: null })).toMatchObject([
    { status: 'Pending', total: '60.00', customerName: 'Harbour Café' },
  ]);
});

test('a typed payment stays on screen when a download settles the last debt', async () => {
  const { database } = await renderCollection();
  await fillField('Payment amount', '60');

  await act(() => seedDatabase(database, { debts: [buildDebt({ paid: '100.00' })] }));

  expect(screen.getByLabelText('Payment amount')).toHaveDisplayValue('60');
  expect(screen.getByText('These debts have just been settled.')).toBeOnTheScreen();
});

test('a download that lowers the debt below the typed payment disables Confirm', async () => {
  const { database } = await renderCollection();
  await fillField('Payment amount', '60');

  await act(() => seedDatabase(database, { debts: [buildDebt({ paid: '80.00' })] }));

  expect(screen.getByText('That is €40.00 more than the €20.00 selected.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a receipt that is sent during an edit disables Confirm and says why', async () => {
  const { syncStore } = await renderCollection({
    params: { receiptId: 'receipt-1' },
    prepare: (database) => saveReceipt(database, { receipt: buildReceipt() }),
    isOnline: true,
    api: createScriptedApi(),
  });
  await fillField('Payment amount', '60');

  await act(() => syncStore.getState().runSync({ mode: 'diff' }));

  expect(screen.getByText(/This receipt has been sent/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a reassigned customer is not shown as free of debt', async () => {
  await renderCollection({ tables: {} });

  expect(await screen.findByText('This customer is no longer on your list')).toBeOnTheScreen();
});
