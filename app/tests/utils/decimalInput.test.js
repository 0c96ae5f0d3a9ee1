import { parseDecimalInput } from '../../src/utils/decimalInput';

test.each([
  ['9,99', '9.99'],
  ['9.99', '9.99'],
  ['1.234,50', '1234.5'],
  ['1,234.50', '1234.5'],
  ['1 234,50', '1234.5'],
  ['1.234.567', '1234567'],
  [' 12 ', '12'],
  [',5', '0.5'],
  ['5.', '5'],
  ['-3', '-3'],
])('the amount "%s" is %s', (text, value) => {
  expect(parseDecimalInput(text, 2)).toEqual({ value });
});

test.each(['', '.', '12abc', '1e3', '1,2,3', '1.23.4', '--1', '€5'])(
  '"%s" is not a number',
  (text) => {
    expect(parseDecimalInput(text, 2)).toEqual({ error: 'Enter a number, such as 12 or 9.99.' });
  },
);

test('an amount with three decimals is refused, not truncated', () => {
  expect(parseDecimalInput('1,234', 2)).toEqual({
    error: 'Enter a number with at most 2 decimals.',
  });
});

test('a quantity may have three decimals', () => {
  expect(parseDecimalInput('1,234', 3)).toEqual({ value: '1.234' });
});

test('a quantity of "2,000" is not silently read as 2', () => {
  expect(parseDecimalInput('2,000', 3)).toEqual({ error: 'Enter 2000 or 2, without a separator.' });
});

test('a number of more than nine digits is refused', () => {
  expect(parseDecimalInput('1234567890', 2)).toEqual({ error: 'That number is too large.' });
});
