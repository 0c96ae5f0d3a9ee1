import { getScoreboard } from '../../src/db/scoreboardQueries';
import { buildCustomer } from '../support/builders';
import {
  buildHistoryRows,
  REFERENCE_TABLES,
  SALES_TABLES,
  THREE_MONTHS,
} from '../support/reportTables';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const REQUEST = { ...THREE_MONTHS, dimension: 'group', measure: 'sale', rowLimit: 50 };

async function loadScoreboard(tables, request) {
  const database = await seedDatabase(await createTestDatabase(), tables);
  return getScoreboard(database, { ...REQUEST, ...request });
}

test('counts only sales, with both ends of the period included', async () => {
  expect((await loadScoreboard(SALES_TABLES)).rows).toMatchObject([
    { name: 'Wine', amount: '120.00', previousAmount: '100.00', statistical: '143.00' },
    { name: 'Cheese', amount: '50.00', previousAmount: '0.00' },
  ]);
});

test('tax is added to the sale and the statistical amount only', async () => {
  const { totals } = await loadScoreboard(SALES_TABLES, { includesTax: true });
  expect(totals).toMatchObject({
    sale: '184.00',
    statistical: '207.00',
    promotion: '5.00',
    discount: '18.00',
  });
});

test('a customer who stopped buying is listed only when comparing', async () => {
  const tables = { ...REFERENCE_TABLES, saleHistory: buildHistoryRows([{ date: '2026-09-01' }]) };
  expect((await loadScoreboard(tables)).rows).toMatchObject([
    { amount: '0.00', previousAmount: '30.00' },
  ]);
  expect((await loadScoreboard(tables, { previousRange: null })).rows).toEqual([]);
});

test('the totals cover the rows past the limit', async () => {
  expect(await loadScoreboard(SALES_TABLES, { rowLimit: 1 })).toMatchObject({
    rows: [{ name: 'Wine' }],
    totals: { amount: '170.00', rowCount: 2 },
    hasMore: true,
  });
});

test.each([
  ['item', 'Unknown item'],
  ['group', 'No group'],
])('a product that left the catalogue counts by %s as "%s"', async (dimension, name) => {
  const tables = { ...REFERENCE_TABLES, saleHistory: buildHistoryRows([{ productId: 'removed' }]) };
  expect((await loadScoreboard(tables, { dimension })).rows).toMatchObject([
    { name, amount: '30.00' },
  ]);
});

test("a reassigned customer's history moves to the new seller", async () => {
  const database = await seedDatabase(await createTestDatabase(), SALES_TABLES);
  await seedDatabase(database, { customers: [buildCustomer({ sellerCode: 'S2' })] });
  const { totals } = await getScoreboard(database, { ...REQUEST, sellerCode: 'S2' });
  expect(totals.amount).toBe('170.00');
});
