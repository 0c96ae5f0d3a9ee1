import { calculateCreditRisk } from '../../src/domain/creditRisk';

const CREDIT = {
  creditLimit: '1000.00',
  openDebt: '900.00',
  orderTotal: '200.00',
  includesOrder: true,
  uninvoicedTotal: '0.00',
};

test.each([
  ['the included order passes the limit', {}, { isOverLimit: true, margin: '100.00' }],
  [
    'an excluded order does not count',
    { includesOrder: false },
    { isOverLimit: false, margin: '100.00' },
  ],
  [
    'equal to the limit is not over it',
    { orderTotal: '100.00' },
    { isOverLimit: false, margin: '0.00' },
  ],
  ['an empty limit is no limit', { creditLimit: null }, { hasLimit: false, isOverLimit: false }],
  [
    'a limit of zero is no credit',
    { creditLimit: '0.00', openDebt: '0.00' },
    { isOverLimit: true, margin: '200.00' },
  ],
  [
    'a credit balance draws no negative bar',
    { openDebt: '-30.00' },
    { margin: '830.00', debtFraction: 0 },
  ],
  [
    'uninvoiced orders warn without counting as risk',
    { orderTotal: '50.00', uninvoicedTotal: '60.00' },
    { isOverLimit: false, isOverWithUninvoiced: true },
  ],
])('%s', (_name, changes, expected) => {
  expect(calculateCreditRisk({ ...CREDIT, ...changes })).toMatchObject(expected);
});
