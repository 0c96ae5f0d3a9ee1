import { getCustomerBalance } from '../../src/db/customerBalances';
import { getInvoice, getOutstandingReport, listOpenDebts } from '../../src/db/debtQueries';
import { getRecord } from '../../src/db/records';
import { AllocationOutdatedError, saveReceipt } from '../../src/db/receiptActions';
import {
  buildCustomer,
  buildDebt,
  buildInvoiceLine,
  buildReceipt,
  buildRemark,
} from '../support/builders';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const customerId = 'customer-1';
const today = '2027-01-11';

async function createDatabaseWith(tables) {
  return seedDatabase(await createTestDatabase(), {
    customers: [buildCustomer()],
    debts: [buildDebt()],
    ...tables,
  });
}

test('a credit note reduces the open and the overdue amount', async () => {
  const debts = [
    buildDebt({ dueDate: '2027-01-01' }),
    buildDebt({ id: 'credit', amount: '-30.00' }),
  ];
  const database = await createDatabaseWith({ debts });

  expect(await getCustomerBalance(database, { customerId, today })).toMatchObject({
    openDebt: '70.00',
    overdue: '70.00',
  });
});

test('a debt due today is not overdue', async () => {
  const database = await createDatabaseWith({ debts: [buildDebt({ dueDate: today })] });

  expect((await getCustomerBalance(database, { customerId, today })).overdue).toBe('0.00');
});

test('a saved receipt lowers the open debt at once', async () => {
  const database = await createDatabaseWith();

  await saveReceipt(database, { receipt: buildReceipt() });

  expect(await listOpenDebts(database, { customerId })).toMatchObject([{ outstanding: '60.00' }]);
});

test('the receipt being edited is not counted against itself', async () => {
  const database = await createDatabaseWith();
  await saveReceipt(database, { receipt: buildReceipt() });

  const debts = await listOpenDebts(database, { customerId, excludedReceiptId: 'receipt-1' });

  expect(debts).toMatchObject([{ outstanding: '100.00' }]);
});

test('a receipt that no longer fits its debt saves nothing', async () => {
  const database = await createDatabaseWith({ debts: [buildDebt({ paid: '70.00' })] });

  const saving = saveReceipt(database, { receipt: buildReceipt(), remark: buildRemark() });

  await expect(saving).rejects.toThrow(AllocationOutdatedError);
  expect(await getRecord(database, { kind: 'remark', id: 'remark-1' })).toBeNull();
});

test('an invoice line without a net amount is valued at quantity times price', async () => {
  const invoiceLines = [
    buildInvoiceLine(),
    buildInvoiceLine({ id: 'second', qty: '1.000', price: '1.0050', net: null, tax: '0.10' }),
  ];
  const database = await createDatabaseWith({ invoiceLines });

  expect(await getInvoice(database, { customerId, debtId: 'debt-1' })).toMatchObject({
    net: '31.01',
    tax: '3.10',
    total: '34.11',
  });
});

describe('the outstanding report', () => {
  const tables = {
    customers: [buildCustomer(), buildCustomer({ id: 'customer-2', sellerCode: 'S2' })],
    debts: [
      buildDebt(),
      buildDebt({ customerId: 'customer-2', amount: '5.00', dueDate: '2026-11-01' }),
    ],
  };

  test.each([
    ['largest', null, ['customer-1', 'customer-2']],
    ['oldest', null, ['customer-2', 'customer-1']],
    ['largest', 'S2', ['customer-2']],
  ])('sorted by %s for seller %s lists %j', async (sort, sellerCode, expectedIds) => {
    const report = await getOutstandingReport(await createDatabaseWith(tables), {
      today,
      sellerCode,
      sort,
    });

    expect(report.customers.map(({ id }) => id)).toEqual(expectedIds);
  });
});
