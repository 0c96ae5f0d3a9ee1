import lineTotalCases from '../../../server/tests/cases/lineTotals.json';
import { calculateLineTotals, sumLineTotals } from '../../src/domain/orderTotals';

test.each(lineTotalCases)('line totals: $name', ({ line, expected }) => {
  expect(calculateLineTotals(line)).toEqual(expected);
});

test('order totals are sums of the rounded line values', () => {
  const line = {
    qty: '1',
    price: '1.25',
    discountType: 'pct',
    discountValue: '0',
    taxRate: '0.10',
  };

  expect(sumLineTotals([line, line].map(calculateLineTotals))).toEqual({
    discount: '0.00',
    net: '2.50',
    tax: '0.26',
    total: '2.76',
  });
});
