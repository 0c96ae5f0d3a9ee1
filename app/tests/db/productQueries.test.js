import {
  getProductsById,
  listProductCategories,
  searchProducts,
} from '../../src/db/productQueries';
import { buildOrderTables } from '../support/orderTables';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

let database;

beforeAll(async () => {
  database = await seedDatabase(await createTestDatabase(), buildOrderTables());
});

const runSearch = (criteria) =>
  searchProducts(database, { customerId: 'customer-1', limit: 10, ...criteria });

test.each([
  ['nothing, by name without inactive products', {}, ['Brie', 'House red', 'Kölsch 33 cl']],
  ['name, ignoring accents and word order', { text: '33 kolsch' }, ['Kölsch 33 cl']],
  ['code, ignoring punctuation', { text: 'p3' }, ['Brie']],
  ['barcode', { text: '8412345678905' }, ['Kölsch 33 cl']],
  ['text with SQL characters', { text: "b%e' OR 1=1" }, []],
  ['family', { filters: { familyId: 'family-2' } }, ['Brie']],
  ['group', { filters: { groupId: 'group-2' } }, ['Kölsch 33 cl']],
  ['promotion', { filters: { isPromoted: true } }, ['Kölsch 33 cl']],
  ['clearance', { filters: { isClearance: true } }, ['Brie']],
  ['stock', { filters: { isInStock: true } }, ['House red', 'Kölsch 33 cl']],
  ['earlier purchases', { filters: { isBoughtBefore: true } }, ['House red', 'Kölsch 33 cl']],
  [
    'every criterion at once',
    {
      text: 'cl',
      filters: {
        familyId: 'family-1',
        groupId: 'group-2',
        isPromoted: true,
        isInStock: true,
        isBoughtBefore: true,
      },
    },
    ['Kölsch 33 cl'],
  ],
])('products are searched by %s', async (_name, criteria, expectedNames) => {
  const { products } = await runSearch(criteria);

  expect(products.map(({ name }) => name)).toEqual(expectedNames);
});

test('the match count goes beyond the page', async () => {
  expect(await runSearch({ limit: 2 })).toMatchObject({ products: { length: 2 }, matchCount: 3 });
});

test('the price is the customer’s rate, else the list price', async () => {
  const { products } = await runSearch({ filters: { familyId: 'family-1' } });

  expect(products.map(({ price }) => price)).toEqual(['10.0000', '0.7500']);
});

test('without a customer the price is the list price', async () => {
  const { products } = await runSearch({ text: 'kolsch', customerId: undefined });

  expect(products[0].price).toBe('0.8000');
});

test('groups are those of the selected family', async () => {
  const { groups } = await listProductCategories(database, { familyId: 'family-1' });

  expect(groups.map(({ name }) => name)).toEqual(['Beer', 'Wine']);
});

test('a deleted product is null by id', async () => {
  const productsById = await getProductsById(database, {
    productIds: ['deleted'],
    customerId: 'customer-1',
  });

  expect([...productsById]).toEqual([['deleted', null]]);
});
