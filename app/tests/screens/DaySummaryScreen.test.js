import { screen } from '@testing-library/react-native';

import { buildCustomer, buildReceipt, buildSeller, buildUser } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const MIXED_RECEIPT = buildReceipt({
  id: 'mixed',
  total: '25.00',
  payments: [
    { method: 'cash', amount: '15.00', reference: '' },
    { method: 'cheque', amount: '10.00', reference: '77' },
  ],
});

function renderDaySummary(receipts, user) {
  const sellers = [buildSeller(), buildSeller({ code: 'S2', name: 'Daniel Roca' })];
  return renderApp({
    tables: { sellers, customers: [buildCustomer()], receipts },
    user,
    screen: 'DaySummary',
  });
}

test('payments are added up by method', async () => {
  await renderDaySummary([buildReceipt(), MIXED_RECEIPT]);

  expect(await screen.findByText('€55.00')).toBeOnTheScreen();
  expect(screen.getByText('€10.00')).toBeOnTheScreen();
});

test('a Rejected receipt is listed apart and not in the total', async () => {
  await renderDaySummary([buildReceipt({ status: 'Rejected' }), MIXED_RECEIPT]);

  expect(await screen.findByText('Rejected or voided, not in the total')).toBeOnTheScreen();
  expect(screen.queryByText('€65.00')).toBeNull();
});

test('a manager sees a total for each seller', async () => {
  const manager = buildUser({ role: 'manager', sellerCode: '', managedSellerCodes: ['S1', 'S2'] });
  await renderDaySummary([buildReceipt({ sellerCode: 'S2' }), MIXED_RECEIPT], manager);

  expect(await screen.findByText('Daniel Roca')).toBeOnTheScreen();
  expect(screen.getByText('Marta Vidal')).toBeOnTheScreen();
});

test('the PDF gives the amount of each method on a mixed receipt', async () => {
  const { services } = await renderDaySummary([MIXED_RECEIPT]);

  await pressButton('Share PDF');

  expect(services.documentPrinter.shareDocument.mock.calls[0][0].html).toContain(
    'Cash €15.00 + Cheque €10.00 · 77',
  );
});

test('an empty day leads to the day before', async () => {
  await renderDaySummary([buildReceipt({ date: '2027-01-10' })]);

  await pressButton('See the day before');

  expect(await screen.findByText('1 receipt')).toBeOnTheScreen();
});
