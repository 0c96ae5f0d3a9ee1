import { screen } from '@testing-library/react-native';

import { buildCustomer, buildDebt } from '../support/builders';
import { expectText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function renderDebtsTab(debts) {
  return renderApp({
    tables: { customers: [buildCustomer()], debts },
    screen: 'Customer',
    params: { customerId: 'customer-1', tab: 'debts' },
  });
}

test('the overdue total never exceeds the open debt', async () => {
  await renderDebtsTab([
    buildDebt({ dueDate: '2026-12-21' }),
    buildDebt({ id: 'debt-2', invoiceNo: 'CN-1', amount: '-30.00' }),
  ]);

  await expectText('€70.00 overdue');
});

test('a debt that is due today is not overdue', async () => {
  await renderDebtsTab([buildDebt({ dueDate: '2027-01-11' })]);

  await expectText('Not due');
  expect(screen.queryByText(/ overdue$/)).toBeNull();
});

test('a customer without debts says so', async () => {
  await renderDebtsTab([]);

  await expectText('No open debts');
});
