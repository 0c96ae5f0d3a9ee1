import {
  calculateAveragePrice,
  calculateChange,
  calculateDiscount,
} from '../../src/domain/reportFigures';

test.each([
  ['100.00', '3.000', '33.33'],
  ['0.25', '2.000', '0.13'],
  ['-20.00', '-2.000', '10.00'],
  ['10.00', '0.000', null],
])('the average price of %s over %s units is %s', (sale, qty, expected) => {
  expect(calculateAveragePrice({ sale, qty })).toBe(expected);
});

test.each([
  ['amount', { net: '90.00', discount: '18.00', qty: '6.000' }, '18.00'],
  ['pct', { net: '90.00', discount: '18.00', qty: '6.000' }, '16.7'],
  ['units', { net: '90.00', discount: '18.00', qty: '6.000' }, '1.00'],
  ['pct', { net: '0.00', discount: '0.00', qty: '6.000' }, null],
  ['units', { net: '-5.00', discount: '5.00', qty: '6.000' }, null],
  ['units', { net: '90.00', discount: '18.00', qty: '0.000' }, null],
])('the discount as %s of %j is %s', (format, row, expected) => {
  expect(calculateDiscount(row, format)).toBe(expected);
});

test.each([
  ['150.00', '100.00', { direction: 'up', percentage: '50' }],
  ['0.00', '80.00', { direction: 'down', percentage: '100' }],
  ['80.00', '80.00', { direction: 'flat', percentage: '0' }],
  ['50.00', '-50.00', { direction: 'up', percentage: '200' }],
  ['10.00', '0.00', { direction: 'new', percentage: null }],
  ['0.00', '0.00', { direction: 'flat', percentage: null }],
])('%s after %s is %j', (amount, previousAmount, expected) => {
  expect(calculateChange(amount, previousAmount)).toEqual(expected);
});
