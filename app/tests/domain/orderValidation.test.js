import { typeLineField } from '../../src/domain/orderLines';
import {
  calculateOrderTotals,
  evaluateLine,
  findDeliveryDateError,
} from '../../src/domain/orderValidation';
import { buildOrderLine } from '../support/builders';

test.each([
  ['qty', '0', 'The quantity must be more than zero.'],
  ['qty', '-2', 'The quantity must be more than zero.'],
  ['qty', '', 'Enter a quantity.'],
  ['qty', '1.2.3', 'Enter a number, such as 12 or 9.99.'],
  ['qty', '1.2345', 'Enter a number with at most 3 decimals.'],
  ['qty', '999999999', 'The amount of this line is too large.'],
  ['price', '-1', 'The price cannot be negative.'],
  ['price', '', 'Enter a price.'],
  ['discountValue', '-1', 'The discount cannot be negative.'],
])('%s typed as "%s" is refused', (field, text, message) => {
  expect(evaluateLine(typeLineField(buildOrderLine(), field, text)).errors).toEqual({
    [field]: message,
  });
});

describe.each([
  ['pct', '100', '100.01'],
  ['amount', '30', '30.01'],
  ['units', '3', '3.5'],
])('a discount as %s', (discountType, wholeLine, excess) => {
  test('may equal the line', () => {
    expect(
      evaluateLine(buildOrderLine({ discountType, discountValue: wholeLine })).totals.net,
    ).toBe('0.00');
  });

  test('may not exceed the line', () => {
    expect(evaluateLine(buildOrderLine({ discountType, discountValue: excess })).errors).toEqual({
      discountValue: 'The discount cannot be more than the line.',
    });
  });
});

test('a discount amount with three decimals is refused', () => {
  const line = buildOrderLine({ discountType: 'amount' });

  expect(evaluateLine(typeLineField(line, 'discountValue', '1,234')).errors).toEqual({
    discountValue: 'Enter a number with at most 2 decimals.',
  });
});

test('order totals leave out an invalid line', () => {
  const lines = [buildOrderLine(), buildOrderLine({ qty: '-1' })];

  expect(calculateOrderTotals(lines)).toEqual({ net: '30.00', tax: '3.00', total: '33.00' });
});

test.each([
  ['2027-01-11', '2027-01-11', null],
  ['2027-01-08', '2027-01-10', 'The delivery date is in the past.'],
  ['2027-01-13', '2027-01-12', 'The delivery date is before the order date.'],
])('an order of %s delivered on %s gives %s on 2027-01-11', (date, deliveryDate, expected) => {
  expect(findDeliveryDateError({ date, deliveryDate }, '2027-01-11')).toBe(expected);
});
