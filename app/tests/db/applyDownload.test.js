import { applyDownload } from '../../src/db/download/applyDownload';
import { stagePage } from '../../src/db/download/staging';
import { saveRecord } from '../../src/db/outbox';
import { getSyncState } from '../../src/db/syncState';
import {
  buildCustomer,
  buildDebt,
  buildIncident,
  buildOrder,
  buildPriceList,
  buildProduct,
  buildRate,
  buildRemark,
  buildSaleHistory,
} from '../support/builders';
import { buildDownloadPage, TEST_NOW } from '../support/downloadPages';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const NOTHING_VISIBLE = { visibleIds: { customers: [], routes: [], priceLists: [] } };
let database;

async function listValues(table, column = 'id') {
  const rows = await database.getAll(`SELECT ${column} AS value FROM ${table} ORDER BY 1`);
  return rows.map(({ value }) => value);
}

async function applyPages(...pages) {
  for (const page of pages) await stagePage(database, buildDownloadPage(page));
  await applyDownload(database, { now: TEST_NOW });
}

beforeEach(async () => {
  database = await createTestDatabase();
});

test.each([
  ['0.29', 29],
  ['-30.10', -3010],
  ['1234567.89', 123456789],
  ['999999999999.99', 99999999999999],
])('the amount %s is stored as %i', async (amount, expected) => {
  await seedDatabase(database, { debts: [buildDebt({ amount })] });

  expect(await listValues('debts', 'amount')).toEqual([expected]);
});

test('a numeric code stays text', async () => {
  await seedDatabase(database, { products: [buildProduct({ id: '007', code: '0010' })] });

  expect(await database.getAll('SELECT id, code FROM products')).toEqual([
    { id: '007', code: '0010' },
  ]);
});

test('a customer gets normalized search text', async () => {
  await seedDatabase(database, { customers: [buildCustomer({ name: "O'Brien", town: 'Köln' })] });

  expect(await listValues('customers', 'searchText')).toEqual(['c1 obrien koln']);
});

test('staged pages are invisible until they are applied', async () => {
  await seedDatabase(database, { products: [buildProduct({ id: 'old' })] });

  await stagePage(database, buildDownloadPage({ tables: { products: [buildProduct()] } }));

  expect(await listValues('products')).toEqual(['old']);
});

test('a full download replaces the reference tables', async () => {
  await seedDatabase(database, { products: [buildProduct({ id: 'old' })], debts: [buildDebt()] });

  await applyPages({ tables: { products: [buildProduct({ id: 'new' })] } });

  expect([await listValues('products'), await listValues('debts')]).toEqual([['new'], []]);
});

test('a full download keeps unsent work', async () => {
  await saveRecord(database, { kind: 'order', record: buildOrder() });

  await applyPages({});

  expect(await listValues('orders', 'status')).toEqual(['Ready']);
});

test('a download that cannot be applied changes neither the data nor the cursor', async () => {
  await seedDatabase(database, { products: [buildProduct({ id: 'old' })] });
  const tables = { products: [buildProduct()], saleHistory: [buildSaleHistory({ date: null })] };

  await expect(applyPages({ tables, cursor: 'cursor-2' })).rejects.toThrow('NOT NULL');

  expect(await listValues('products')).toEqual(['old']);
  expect((await getSyncState(database)).cursor).toBe('cursor-1');
});

describe('a later page overrides an earlier one', () => {
  const upsert = (name) => ({ tables: { products: [buildProduct({ name })] } });
  const deletion = { deletions: { products: [{ id: 'product-1' }] } };

  test.each([
    ['row after row', upsert('First'), upsert('Second'), ['Second']],
    ['deletion after row', upsert('First'), deletion, []],
    ['row after deletion', deletion, upsert('Second'), ['Second']],
  ])('%s', async (_, firstPage, secondPage, expected) => {
    await seedDatabase(database, { products: [buildProduct()] });

    await applyPages({ ...firstPage, header: { isFull: false } }, { ...secondPage, header: null });

    expect(await listValues('products', 'name')).toEqual(expected);
  });
});

test('a debt that moves to another customer exists once', async () => {
  await seedDatabase(database, { debts: [buildDebt()] });

  await seedDatabase(
    database,
    { debts: [buildDebt({ customerId: 'customer-2' })] },
    { deletions: { debts: [{ customerId: 'customer-1', id: 'debt-1' }] } },
  );

  expect(await listValues('debts', 'customerId')).toEqual(['customer-2']);
});

test('a customer that is no longer visible leaves with its reference rows', async () => {
  await seedDatabase(database, {
    customers: [buildCustomer()],
    debts: [buildDebt()],
    saleHistory: [buildSaleHistory()],
    incidents: [buildIncident({ sellerCode: '', syncVersion: 0 })],
  });

  await seedDatabase(database, {}, { header: NOTHING_VISIBLE });

  for (const table of ['customers', 'debts', 'sale_history', 'incidents']) {
    expect(await listValues(table)).toEqual([]);
  }
});

test("only the seller's own remarks outlast their customer", async () => {
  const remarks = [buildRemark({ id: 'own' }), buildRemark({ id: 'other', sellerCode: 'S2' })];
  await seedDatabase(database, { remarks });

  await seedDatabase(database, {}, { header: NOTHING_VISIBLE });

  expect(await listValues('remarks')).toEqual(['own']);
});

test('rows of an unlisted customer are dropped when the header omits the list', async () => {
  await seedDatabase(database, { customers: [buildCustomer()] });
  const debts = [buildDebt(), buildDebt({ customerId: 'assigned-during-paging' })];

  await seedDatabase(database, { debts }, { header: { visibleIds: undefined } });

  expect(await listValues('debts', 'customerId')).toEqual(['customer-1']);
});

test('a price list that is no longer visible leaves with its rates', async () => {
  await seedDatabase(database, { priceLists: [buildPriceList()], rates: [buildRate()] });

  await seedDatabase(database, {}, { header: NOTHING_VISIBLE });

  expect([await listValues('price_lists'), await listValues('rates', 'price')]).toEqual([[], []]);
});

test('history before historyFrom is deleted', async () => {
  const saleHistory = ['2025-01-11', '2025-01-12'].map((date) =>
    buildSaleHistory({ id: date, date }),
  );
  await seedDatabase(database, { saleHistory });

  await seedDatabase(database, {}, { header: { historyFrom: '2025-01-12' } });

  expect(await listValues('sale_history')).toEqual(['2025-01-12']);
});

test('a download without changes reloads no screen', async () => {
  await seedDatabase(database, { customers: [buildCustomer()] });
  const listener = jest.fn();
  database.subscribe(listener);

  await seedDatabase(database, {});

  expect(listener).not.toHaveBeenCalled();
});

test('a table of a later server version is ignored', async () => {
  await seedDatabase(database, { products: [buildProduct()], vouchers: [{ id: 'voucher-1' }] });

  expect(await listValues('products')).toEqual(['product-1']);
});
