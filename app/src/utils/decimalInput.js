import Big from 'big.js';

const MAX_INTEGER_DIGITS = 9;

const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];

// "1,000" is far more likely a thousand than one with three decimal zeros.
const AMBIGUOUS_THOUSANDS = /^[1-9]\d{0,2}[.,]000$/;

/**
 * Parses a typed number with a decimal comma or point and at most `scale` decimals.
 * Returns `{ value }` with a decimal string, or `{ error }` with a message for the field.
 */
export function parseDecimalInput(text, scale) {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(/^[-−]/, '');
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(unsignedText)).find(Boolean);
  if (!match || !/\d/.test(unsignedText)) return { error: 'Enter a number, such as 12 or 9.99.' };

  const integerDigits = match[1].replace(/\D/g, '') || '0';
  const fractionDigits = match[2] || '';
  if (fractionDigits.length > scale) {
    return { error: `Enter a number with at most ${scale} decimals.` };
  }
  if (AMBIGUOUS_THOUSANDS.test(unsignedText)) {
    return { error: `Enter ${integerDigits}000 or ${integerDigits}, without a separator.` };
  }
  if (integerDigits.length > MAX_INTEGER_DIGITS) return { error: 'That number is too large.' };

  const sign = unsignedText === trimmedText ? '' : '-';
  return { value: Big(`${sign}${integerDigits}.${fractionDigits || '0'}`).toFixed() };
}
