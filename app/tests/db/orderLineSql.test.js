import * as fc from 'fast-check';

import { buildLineTotalsSql } from '../../src/db/orderLineSql';
import { calculateLineTotals } from '../../src/domain/orderTotals';
import { fromScaledInteger } from '../../src/utils/decimal';
import { buildOrderLine } from '../support/builders';
import { createTestDatabase } from '../support/testDatabase';

const SQL = buildLineTotalsSql(
  "SELECT '' AS id, '' AS customerId, '' AS sellerCode, '' AS date, ? AS lines",
);

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});

async function calculateInSql(line) {
  const { net, tax } = await database.getFirst(SQL, [JSON.stringify([buildOrderLine(line)])]);
  return { net: fromScaledInteger(net), tax: fromScaledInteger(tax) };
}

test.each([
  ['25', '7.70', '15', 'pct', '0.10', '163.63', '16.36'],
  ['16', '348.35', '4', 'pct', '0.22', '5350.66', '1177.15'],
  ['6', '18.00', '1', 'units', '0.21', '90.00', '18.90'],
  ['1', '1.005', '0', 'amount', '0', '1.01', '0.00'],
  ['1000', '1234567.89', '0.0001', 'pct', '0.21', '1234566655.43', '259258997.64'],
])('%s x %s less %s %s', async (qty, price, discountValue, discountType, taxRate, net, tax) => {
  expect(await calculateInSql({ qty, price, discountValue, discountType, taxRate })).toEqual({
    net,
    tax,
  });
});

test('agrees with calculateLineTotals', async () => {
  const createDecimals = (max, scale) =>
    fc
      .tuple(fc.integer({ min: 0, max }), fc.constantFrom(1, 5, 50, 500))
      .map(([integer, step]) => fromScaledInteger(integer - (integer % step), scale));
  const lines = fc.record({
    qty: createDecimals(9_999_000, 3),
    price: createDecimals(99_990_000, 4),
    discountType: fc.constantFrom('pct', 'units', 'amount'),
    discountValue: createDecimals(1_000_000, 4),
    taxRate: createDecimals(30_000, 5),
  });
  await fc.assert(
    fc.asyncProperty(lines, async (line) => {
      expect(calculateLineTotals(line)).toMatchObject(await calculateInSql(line));
    }),
    { seed: 8, numRuns: 500 },
  );
});
