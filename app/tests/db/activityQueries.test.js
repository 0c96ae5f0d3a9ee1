import Big from 'big.js';

import { createRandom } from '../../../dev/fixtures';
import { getActivity } from '../../src/db/activityQueries';
import { saveRecord } from '../../src/db/outbox';
import { calculateLineTotals, sumLineTotals } from '../../src/domain/orderTotals';
import { resolvePeriod } from '../../src/domain/reportPeriod';
import { addCalendarDays } from '../../src/utils/dates';
import {
  buildOrder,
  buildOrderLine,
  buildReceipt,
  buildRemark,
  buildVisit,
} from '../support/builders';
import { DELI_FIELDS, REFERENCE_TABLES, SALES_TABLES, THREE_MONTHS } from '../support/reportTables';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const REQUEST = { range: THREE_MONTHS.range, grouping: 'date', detailLevel: 2, rowLimit: 50 };
const CHEESE_LINE = buildOrderLine({
  id: 'line-2',
  productId: 'product-2',
  productName: 'Manchego',
  qty: '2.000',
  unit: 'pack',
});
const MIXED_ORDER = buildOrder({
  lines: [buildOrderLine(), CHEESE_LINE],
  totalNet: '50.00',
  totalTax: '5.00',
});

const createDatabase = async (tables) =>
  seedDatabase(await createTestDatabase(), { ...REFERENCE_TABLES, ...tables });
const loadActivity = (database, request) => getActivity(database, { ...REQUEST, ...request });

test("sums the app's records and not the ERP's history", async () => {
  const database = await createDatabase({
    ...SALES_TABLES,
    orders: [buildOrder()],
    receipts: [buildReceipt()],
    remarks: [buildRemark(), buildRemark({ id: 'remark-2', deleted: true })],
    visits: [buildVisit(), buildVisit({ id: 'visit-2', outcome: 'planned' })],
  });
  expect((await loadActivity(database)).summary).toEqual({
    amount: '30.00',
    collected: '40.00',
    orderCount: 1,
    receiptCount: 1,
    remarkCount: 1,
    visitCount: 1,
    entryCount: 4,
  });
});

test('a rejected order is listed but not counted', async () => {
  const database = await createDatabase({ orders: [buildOrder({ status: 'Rejected' })] });
  expect((await loadActivity(database)).groups).toMatchObject([
    {
      amount: '0.00',
      orderCount: 0,
      entries: [{ amount: '30.00', status: 'Rejected', isEffective: false }],
    },
  ]);
});

test('by item, an order shows only the lines of that item', async () => {
  const database = await createDatabase({ orders: [MIXED_ORDER] });
  expect((await loadActivity(database, { grouping: 'item', detailLevel: 3 })).groups).toMatchObject(
    [
      {
        name: 'House red',
        qty: '3.000',
        entries: [{ amount: '30.00', lines: [{ productName: 'House red' }] }],
      },
      {
        name: 'Manchego',
        qty: '12.000',
        entries: [{ amount: '20.00', lines: [{ productName: 'Manchego' }] }],
      },
    ],
  );
});

test('level 3 lists the payments of a receipt', async () => {
  const database = await createDatabase({ receipts: [buildReceipt()] });
  const { groups } = await loadActivity(database, { detailLevel: 3 });
  expect(groups[0].entries[0].lines).toMatchObject([{ method: 'cash', amount: '40.00' }]);
});

test('a later rejection removes the order from its items', async () => {
  const database = await createDatabase({ orders: [MIXED_ORDER] });
  await seedDatabase(database, { orders: [{ ...MIXED_ORDER, status: 'Rejected' }] });
  expect((await loadActivity(database, { grouping: 'item' })).groups).toEqual([]);
});

test('a full sync drops the items of an order that the server no longer has', async () => {
  const database = await createDatabase({ orders: [{ ...MIXED_ORDER, ...DELI_FIELDS }] });
  await seedDatabase(database, REFERENCE_TABLES, { header: { isFull: true } });
  expect((await loadActivity(database, { grouping: 'item' })).groups).toEqual([]);
});

test('a customer who has left keeps the name on the record', async () => {
  const database = await createDatabase({
    orders: [buildOrder({ customerId: 'former', customerName: 'Pier Kiosk' })],
  });
  expect((await loadActivity(database, { grouping: 'customer' })).groups).toMatchObject([
    { name: 'Pier Kiosk' },
  ]);
});

test('the limit cuts entries, newest first, and leaves the totals whole', async () => {
  const dates = ['2027-01-08', '2027-01-08', '2027-01-11', '2027-01-04'];
  const database = await createDatabase({
    orders: dates.map((date, index) => buildOrder({ id: `order-${index}`, date })),
  });
  expect(await loadActivity(database, { rowLimit: 2 })).toMatchObject({
    groups: [
      { id: '2027-01-11', entries: [{ id: 'order-2' }] },
      { id: '2027-01-08', amount: '60.00', entries: [{ id: 'order-0' }] },
    ],
    summary: { amount: '120.00' },
    hasMore: true,
  });
});

describe('against a decimal calculation over downloaded and unsent orders', () => {
  const random = createRandom(8, 'activity');
  const GROUP_IDS = { 'product-1': 'group-1', 'product-2': 'group-2', removed: '' };
  const createLine = () =>
    buildOrderLine({
      productId: random.pickItem(Object.keys(GROUP_IDS)),
      qty: `${random.nextInteger(2, 40)}.125`,
      price: `${random.nextInteger(2, 90)}.${random.nextInteger(1000, 9999)}`,
      discountType: random.pickItem(['pct', 'units', 'amount']),
      discountValue: '1.5000',
    });
  const orders = Array.from({ length: 80 }, (_, index) => {
    const lines = Array.from({ length: random.nextInteger(1, 4) }, createLine);
    const { net, tax } = sumLineTotals(lines.map(calculateLineTotals));
    const date = addCalendarDays('2027-01-11', -random.nextInteger(0, 200));
    return buildOrder({
      ...(index % 3 === 0 && DELI_FIELDS),
      id: `order-${index}`,
      date,
      lines,
      totalNet: net,
      totalTax: tax,
    });
  });
  const lineRows = orders.flatMap(({ lines, date, customerId, sellerCode }) =>
    lines.map((line) => ({
      ...calculateLineTotals(line),
      date,
      sellerCode,
      customer: customerId,
      item: line.productId,
      group: GROUP_IDS[line.productId],
    })),
  );
  const sumAmounts = (amounts) =>
    amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toFixed(2);

  let database;
  beforeAll(async () => {
    database = await createDatabase({ orders: orders.slice(10) });
    for (const record of orders.slice(0, 10)) await saveRecord(database, { kind: 'order', record });
  });

  const cases = ['1M', '2M', '3M', '6M', 'year'].flatMap((preset) =>
    ['date', 'customer', 'item', 'group'].flatMap((grouping) =>
      [null, 'S2'].map((sellerCode) => [preset, grouping, sellerCode]),
    ),
  );
  test.each(cases)('%s by %s for seller %s', async (preset, grouping, sellerCode) => {
    const { range } = resolvePeriod({ preset }, '2027-01-11');
    const rows = lineRows.filter(
      (row) => row.date >= range.from && (!sellerCode || row.sellerCode === sellerCode),
    );
    const sumRows = (selected) => sumAmounts(selected.flatMap(({ net, tax }) => [net, tax]));
    const activity = await loadActivity(database, {
      range,
      grouping,
      sellerCode,
      includesTax: true,
      detailLevel: 3,
      rowLimit: 1000,
    });

    const overallAmounts = [
      activity.summary.amount,
      ...[activity.groups, activity.trend].map((items) =>
        sumAmounts(items.map(({ amount }) => amount)),
      ),
    ];
    expect(overallAmounts).toEqual(Array(3).fill(sumRows(rows)));
    for (const { id, amount, entries } of activity.groups) {
      const partAmounts = [entries, entries.flatMap(({ lines }) => lines)].map((items) =>
        sumAmounts(items.map((item) => item.amount)),
      );
      expect([amount, ...partAmounts]).toEqual(
        Array(3).fill(sumRows(rows.filter((row) => row[grouping] === id))),
      );
    }
  });
});
