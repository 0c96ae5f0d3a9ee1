import { getAlertCauses } from '../../src/db/alertCauses';
import { getCustomerOverview } from '../../src/db/customerQueries';
import { searchCustomers } from '../../src/db/customerSearch';
import { saveRecord } from '../../src/db/outbox';
import { listCustomerAlerts } from '../../src/domain/customerAlerts';
import {
  buildCustomer,
  buildDebt,
  buildIncident,
  buildOrder,
  buildProduct,
  buildReceipt,
  buildRemark,
  buildSaleHistory,
  buildVisit,
  buildWarning,
} from '../support/builders';
import { createRouteDatabase, TODAY } from '../support/routeData';
import { seedDatabase } from '../support/testDatabase';

const LOCAL_TIME = { today: TODAY, minuteOfDay: 600 };
const CUSTOMER_KEY = { customerId: 'customer-1', today: TODAY };

const withCustomer = (overrides) => ({ customers: [buildCustomer(overrides)] });
const withPurchase = (product, sale) => ({
  products: [buildProduct(product)],
  saleHistory: [buildSaleHistory(sale)],
});

async function loadAlerts(database, context) {
  return listCustomerAlerts(await getCustomerOverview(database, CUSTOMER_KEY), {
    ...LOCAL_TIME,
    ...context,
  });
}

async function countFilterMatches(database, alertType) {
  return (await searchCustomers(database, { filters: { alertType }, ...LOCAL_TIME })).matchCount;
}

describe.each([
  [
    'outside the hours',
    withCustomer({ openHours: '11-14' }),
    { type: 'hours', nextOpening: { date: TODAY, minuteOfDay: 660 } },
  ],
  [
    'a sale 31 days ago',
    withCustomer({ lastSaleDate: '2026-12-11' }),
    { type: 'lastSale', lastSaleDate: '2026-12-11', dayCount: 31 },
  ],
  [
    'no sale ever',
    withCustomer({ lastSaleDate: null }),
    { type: 'lastSale', lastSaleDate: null, dayCount: null },
  ],
  [
    'a debt due yesterday',
    { debts: [buildDebt({ dueDate: '2027-01-10', paid: '40.00' })] },
    { type: 'overdue', amount: '60.00' },
  ],
  ['a promoted purchase', withPurchase({ promo: '5 + 1' }), { type: 'promotion' }],
  ['a purchase now discounted', withPurchase({ discountedStock: true }), { type: 'clearance' }],
  [
    'two remarks',
    { remarks: [buildRemark(), buildRemark({ id: 'remark-2' })] },
    { type: 'remark', count: 2 },
  ],
  ['an open warning', { warnings: [buildWarning()] }, { type: 'warning', count: 1 }],
  ['an open incident', { incidents: [buildIncident()] }, { type: 'incident', count: 1 }],
])('%s', (_, tables, expectedAlert) => {
  test(`raises the ${expectedAlert.type} alert`, async () => {
    expect(await loadAlerts(await createRouteDatabase(tables))).toEqual([expectedAlert]);
  });

  test(`matches the ${expectedAlert.type} filter`, async () => {
    expect(await countFilterMatches(await createRouteDatabase(tables), [expectedAlert.type])).toBe(
      1,
    );
  });
});

describe.each([
  ['unreadable hours', withCustomer({ openHours: 'By appointment' })],
  ['a sale 30 days ago', withCustomer({ lastSaleDate: '2026-12-12' })],
  [
    'a recent sale only in the history',
    { ...withCustomer({ lastSaleDate: null }), saleHistory: [buildSaleHistory()] },
  ],
  ['a first order today', { ...withCustomer({ lastSaleDate: null }), orders: [buildOrder()] }],
  ['a debt due today', { debts: [buildDebt({ dueDate: TODAY })] }],
  ['a paid debt', { debts: [buildDebt({ dueDate: '2027-01-01', paid: '100.00' })] }],
  [
    'a debt covered by a credit note',
    {
      debts: [
        buildDebt({ dueDate: '2027-01-01' }),
        buildDebt({ id: 'credit-1', amount: '-100.00' }),
      ],
    },
  ],
  [
    'a debt covered by an unposted receipt',
    {
      debts: [
        buildDebt({
          dueDate: '2027-01-01',
          unpostedAllocations: [{ receiptId: 'receipt-9', amount: '100.00' }],
        }),
      ],
    },
  ],
  [
    'an inactive product on offer',
    withPurchase({ promo: '5 + 1', discountedStock: true, isActive: false }),
  ],
  ['a promoted product only in storage', withPurchase({ promo: '5 + 1' }, { kind: 'storage' })],
  ['a promoted product never bought', { products: [buildProduct({ promo: '5 + 1' })] }],
  ['a deleted remark', { remarks: [buildRemark({ deleted: true })] }],
  ['a closed warning', { warnings: [buildWarning({ isOpen: false })] }],
  ['a closed incident', { incidents: [buildIncident({ isOpen: false })] }],
  [
    'a discarded incident',
    { incidents: [buildIncident({ status: 'Rejected', resolution: 'discarded' })] },
  ],
])('%s', (_, tables) => {
  test('raises no alert', async () => {
    expect(await loadAlerts(await createRouteDatabase(tables))).toEqual([]);
  });

  test('matches no alert filter', async () => {
    const types = 'overdue warning incident hours days lastSale promotion clearance remark'.split(
      ' ',
    );

    expect(await countFilterMatches(await createRouteDatabase(tables), types)).toBe(0);
  });
});

test("Hours is not shown for another day's route", async () => {
  const database = await createRouteDatabase(withCustomer({ openHours: '11-14' }));

  expect(await loadAlerts(database, { date: '2027-01-18' })).toEqual([]);
});

test('Days shows the next visit of a customer closed all day', async () => {
  const database = await createRouteDatabase(withCustomer({ openHours: 'Tu-Sa 9-14' }));

  expect(await loadAlerts(database)).toContainEqual({
    type: 'days',
    date: TODAY,
    isClosed: true,
    nextVisitDate: '2027-01-18',
  });
});

test('the days filter matches a customer closed all day', async () => {
  expect(
    await countFilterMatches(await createRouteDatabase(withCustomer({ openHours: 'Tu-Sa 9-14' })), [
      'days',
    ]),
  ).toBe(1);
});

test('Days shows the next visit of a customer opened when none is due', async () => {
  const database = await createRouteDatabase(withCustomer({ visitDay: 4 }));

  expect(await loadAlerts(database, { includesNotDue: true })).toEqual([
    { type: 'days', date: TODAY, isClosed: false, nextVisitDate: '2027-01-14' },
  ]);
});

test('a one-off visit today clears Days', async () => {
  const database = await createRouteDatabase({
    ...withCustomer({ visitDay: 4 }),
    visits: [buildVisit({ outcome: 'planned' })],
  });

  expect(await loadAlerts(database, { includesNotDue: true })).toEqual([]);
});

test.each([
  ['40.00', 1],
  ['100.00', 0],
])('after an unsent receipt of %s the overdue filter matches %i', async (amount, expected) => {
  const database = await createRouteDatabase({ debts: [buildDebt({ dueDate: '2027-01-01' })] });
  const record = buildReceipt({ allocations: [{ debtId: 'debt-1', invoiceNo: 'INV-1', amount }] });

  await saveRecord(database, { kind: 'receipt', record });

  expect(await countFilterMatches(database, ['overdue'])).toBe(expected);
});

test('a synced payment clears the overdue filter', async () => {
  const debt = buildDebt({ dueDate: '2027-01-01' });
  const database = await createRouteDatabase({ debts: [debt] });

  await seedDatabase(database, { debts: [{ ...debt, paid: '100.00' }] });

  expect(await countFilterMatches(database, ['overdue'])).toBe(0);
});

test('an unsent receipt reduces the overdue alert', async () => {
  const database = await createRouteDatabase({ debts: [buildDebt({ dueDate: '2027-01-01' })] });

  await saveRecord(database, { kind: 'receipt', record: buildReceipt() });

  expect(await loadAlerts(database)).toEqual([{ type: 'overdue', amount: '60.00' }]);
});

test.each([
  [null, '5 + 1', [{ type: 'promotion' }]],
  ['5 + 1', null, []],
])(
  'a sync that changes a promotion from %s to %s updates the alert',
  async (oldPromo, promo, expected) => {
    const database = await createRouteDatabase(withPurchase({ promo: oldPromo }));

    await seedDatabase(database, { products: [buildProduct({ promo })] });

    expect(await loadAlerts(database)).toEqual(expected);
  },
);

test('a synced purchase of a promoted product raises the alert', async () => {
  const database = await createRouteDatabase({ products: [buildProduct({ promo: '5 + 1' })] });

  await seedDatabase(database, { saleHistory: [buildSaleHistory()] });

  expect(await loadAlerts(database)).toEqual([{ type: 'promotion' }]);
});

test('the promotion alert lists its products', async () => {
  const database = await createRouteDatabase(withPurchase({ promo: '5 + 1' }));

  expect((await getAlertCauses(database, CUSTOMER_KEY)).promotion).toEqual([
    { id: 'product-1', name: 'House red', promo: '5 + 1', lastDate: '2027-01-04' },
  ]);
});
