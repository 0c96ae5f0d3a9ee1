import { countDueCustomers, getRouteDay, listDueCustomers } from '../../src/db/routeQueries';
import { isCustomerDue } from '../../src/domain/visitSchedule';
import { addCalendarDays } from '../../src/utils/dates';
import { buildCustomer, buildOrder, buildReceipt, buildVisit } from '../support/builders';
import { buildCustomers, createRouteDatabase, listCodes, TODAY } from '../support/routeData';
import { seedDatabase } from '../support/testDatabase';

const DAY = { date: TODAY, today: TODAY, routeId: 'route-1' };
const buildPlannedVisit = (overrides) =>
  buildVisit({ outcome: 'planned', reason: '', ...overrides });

test('SQL and isCustomerDue agree on every day of ten weeks', async () => {
  const customers = buildCustomers(
    ...Array.from({ length: 56 }, (_, index) => ({
      visitDay: (index % 7) + 1,
      frequencyWeeks: (index % 8) + 1,
      anchorDate: index === 0 ? '1900-01-01' : addCalendarDays('2026-11-01', index * 2),
    })),
  );
  const database = await createRouteDatabase({ customers });

  for (let dayCount = 0; dayCount < 70; dayCount += 1) {
    const date = addCalendarDays(TODAY, dayCount);
    expect(listCodes(await listDueCustomers(database, { ...DAY, date }))).toEqual(
      listCodes(customers.filter((customer) => isCustomerDue(customer, date))),
    );
  }
});

test.each([
  ['route-1', ['C-2']],
  [null, ['C-2', 'C-1', 'C-3']],
])('the route %s lists %j', async (routeId, expectedCodes) => {
  const database = await createRouteDatabase({
    customers: buildCustomers({ routeId: 'route-2' }, {}, { routeId: null }),
  });

  expect(listCodes(await listDueCustomers(database, { ...DAY, routeId }))).toEqual(expectedCodes);
});

test('a one-off visit is the last stop, whatever its route', async () => {
  const database = await createRouteDatabase({
    customers: buildCustomers({ routeId: 'route-2', visitDay: null }, {}),
    visits: [buildPlannedVisit()],
  });

  expect(await listDueCustomers(database, DAY)).toMatchObject([
    { code: 'C-2', stopNumber: 1, isScheduled: true },
    { code: 'C-1', stopNumber: 2, isScheduled: false },
  ]);
});

test('a scheduled and planned customer is counted once', async () => {
  const visits = [TODAY, '2027-01-13', '2027-01-13'].map((date, index) =>
    buildPlannedVisit({ id: `visit-${index}`, date }),
  );
  const database = await createRouteDatabase({ visits });

  expect(await countDueCustomers(database, { from: TODAY, to: '2027-01-17' })).toEqual({
    '2027-01-11': 1,
    '2027-01-13': 1,
  });
});

test('a synced schedule change moves the customer', async () => {
  const database = await createRouteDatabase();

  await seedDatabase(database, { customers: [buildCustomer({ visitDay: 3 })] });

  expect(await countDueCustomers(database, { from: TODAY, to: '2027-01-17' })).toEqual({
    '2027-01-13': 1,
  });
});

test('a customer removed by a sync is no longer due', async () => {
  const database = await createRouteDatabase({
    visits: [buildPlannedVisit({ date: '2027-01-12' })],
  });

  await seedDatabase(database, {}, { deletions: { customers: [{ id: 'customer-1' }] } });

  expect(await countDueCustomers(database, { from: TODAY, to: '2027-01-17' })).toEqual({});
});

test.each([
  ['an order', { orders: [buildOrder()] }, true],
  ['a receipt', { receipts: [buildReceipt()] }, true],
  ['a no-sale visit', { visits: [buildVisit()] }, true],
  ['a planned visit', { visits: [buildPlannedVisit()] }, false],
  ['a rejected order', { orders: [buildOrder({ status: 'Rejected' })] }, false],
  ["yesterday's order", { orders: [buildOrder({ date: '2027-01-10' })] }, false],
])('after %s, isVisited is as expected', async (_, tables, isVisited) => {
  expect(await listDueCustomers(await createRouteDatabase(tables), DAY)).toMatchObject([
    { isVisited },
  ]);
});

test("progress sums the route's orders with tax and its receipts", async () => {
  const database = await createRouteDatabase({
    customers: buildCustomers({}, {}, { visitDay: 2 }, { routeId: 'route-2' }),
    orders: [1, 3, 4].map((number) =>
      buildOrder({ id: `order-${number}`, customerId: `customer-${number}` }),
    ),
    receipts: [buildReceipt()],
  });

  expect((await getRouteDay(database, DAY)).progress).toEqual({
    dueCount: 2,
    visitedCount: 1,
    sold: '66.00',
    collected: '40.00',
  });
});

test.each([
  [
    'a distant anchor',
    { customers: [buildCustomer({ anchorDate: '2027-06-01' })] },
    { date: '2027-06-07', dueCount: 1 },
  ],
  [
    'a one-off visit',
    {
      customers: [buildCustomer({ visitDay: 5 })],
      visits: [buildPlannedVisit({ date: '2027-01-13' })],
    },
    { date: '2027-01-13', dueCount: 1 },
  ],
  ['no schedule', { customers: [buildCustomer({ visitDay: null })] }, null],
])('an empty day finds the next visits with %s', async (_, tables, expected) => {
  expect((await getRouteDay(await createRouteDatabase(tables), DAY)).nextVisitDay).toEqual(
    expected,
  );
});
