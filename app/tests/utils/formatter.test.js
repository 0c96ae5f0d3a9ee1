import { createFormatter } from '../../src/utils/formatter';

const british = createFormatter({ locale: 'en-GB', currency: 'EUR' });
const german = createFormatter({ locale: 'de-DE', currency: 'EUR' });

test('money follows the locale', () => {
  expect(british.formatMoney('1234567.89')).toBe('€1,234,567.89');
  expect(german.formatMoney('1234567.89')).toBe('1.234.567,89\u00a0€');
});

test('a price keeps up to four decimals', () => {
  expect(british.formatPrice('1.0050')).toBe('€1.005');
});

test('editable text has the locale’s decimal separator and no grouping', () => {
  expect(german.formatDecimalInput('1234.5', 2)).toBe('1234,50');
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-25', '25 Jan'],
  ['2026-12-28', '28 Dec 2026'],
])('%s reads "%s" on 2027-01-11', (date, expected) => {
  expect(british.formatRelativeDate(date, '2027-01-11')).toBe(expected);
});
