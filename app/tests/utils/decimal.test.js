import {
  fromScaledInteger,
  roundDecimal,
  sumDecimals,
  toScaledInteger,
} from '../../src/utils/decimal';

test.each([
  ['1.005', '1.01'],
  ['-1.005', '-1.01'],
  ['2.5', '2.50'],
])('roundDecimal rounds %s half away from zero to %s', (value, expected) => {
  expect(roundDecimal(value)).toBe(expected);
});

test('roundDecimal never returns negative zero', () => {
  expect(roundDecimal('-0.001')).toBe('0.00');
});

test('sumDecimals has no binary rounding error', () => {
  expect(sumDecimals(['0.10', '0.20'])).toBe('0.30');
});

test.each([
  ['-0.05', 2, -5],
  ['1234567.89', 2, 123456789],
  ['0.4000', 4, 4000],
  [null, 2, null],
])('%s at scale %i converts to %s and back', (text, scale, integer) => {
  expect(toScaledInteger(text, scale)).toBe(integer);
  expect(fromScaledInteger(integer, scale)).toBe(text);
});
