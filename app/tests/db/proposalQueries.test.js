import { listProposalItems } from '../../src/db/proposalQueries';
import { buildCustomer, buildProduct, buildSaleHistory } from '../support/builders';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const OTHER_SALE = { productId: 'product-2', qty: '1.000' };

/** Returns the proposal for product-1, which comes in packs of 6, as "<qty> <unit>". */
async function getProposal(sales, productFields) {
  const database = await seedDatabase(await createTestDatabase(), {
    customers: [buildCustomer(), buildCustomer({ id: 'customer-2' })],
    products: [buildProduct(productFields), buildProduct({ id: 'product-2' })],
    saleHistory: sales.map((sale, index) => buildSaleHistory({ id: `sale-${index}`, ...sale })),
  });
  const items = await listProposalItems(database, {
    customerId: 'customer-1',
    today: '2027-01-11',
  });
  const item = items.find(({ product }) => product.id === 'product-1');
  return item ? `${item.qty} ${item.unit}` : null;
}

test('purchases of 6 and 4 over 3 sale dates propose 3', async () => {
  const sales = [
    { date: '2026-11-02', qty: '6.000' },
    { date: '2026-12-07', qty: '4.000' },
    { date: '2027-01-04', ...OTHER_SALE },
  ];
  expect(await getProposal(sales)).toBe('3 unit');
});

test('an average of 2.5 rounds up', async () => {
  expect(await getProposal([{ date: '2026-12-07', qty: '5.000' }, OTHER_SALE])).toBe('3 unit');
});

test('an average under a half proposes 1', async () => {
  expect(await getProposal([{ qty: '0.250' }])).toBe('1 unit');
});

test('a product always bought in whole packs is proposed in packs', async () => {
  expect(await getProposal([{ date: '2026-12-07', qty: '6.000' }, { qty: '12.000' }])).toBe(
    '2 pack',
  );
});

test('a return reduces the quantity and is not a sale date', async () => {
  expect(await getProposal([{ qty: '5.000' }, { date: '2027-01-06', qty: '-1.000' }])).toBe(
    '4 unit',
  );
});

test('the period starts the day after three months ago', async () => {
  const sales = [
    { date: '2026-10-11', qty: '50.000' },
    { date: '2026-10-12', qty: '2.000' },
  ];
  expect(await getProposal(sales)).toBe('2 unit');
});

test.each(
  [
    ['an inactive product', [{}], { isActive: false }],
    ['a product that was all returned', [{ qty: '3.000' }, { qty: '-3.000' }]],
    ['storage and packaging movements', [{ kind: 'storage' }, { kind: 'packaging' }]],
    ['another customer’s purchases', [{ customerId: 'customer-2' }]],
  ].map(([name, sales, productFields]) => ({ name, sales, productFields })),
)('the proposal skips $name', async ({ sales, productFields }) => {
  expect(await getProposal(sales, productFields)).toBeNull();
});
