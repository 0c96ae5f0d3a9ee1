import Big from 'big.js';

/** Decimal places of each kind of number, on the wire and in SQLite's scaled integers. */
export const Scale = { amount: 2, quantity: 3, price: 4, discountValue: 4, taxRate: 5 };

/** Rounds half away from zero and returns a string with exactly `scale` decimals. */
export function roundDecimal(value, scale = Scale.amount) {
  return Big(value).round(scale, Big.roundHalfUp).toFixed(scale);
}

export function sumDecimals(values, scale = Scale.amount) {
  const total = values.reduce((sum, value) => sum.plus(value), Big(0));
  return roundDecimal(total, scale);
}

export function toScaledInteger(value, scale = Scale.amount) {
  if (value === null || value === undefined) return null;
  return Number(roundDecimal(value, scale).replace('.', ''));
}

/** Works on the digits, because list queries call this for every row. */
export function fromScaledInteger(integer, scale = Scale.amount) {
  if (integer === null || integer === undefined) return null;
  const digits = String(Math.abs(integer)).padStart(scale + 1, '0');
  return `${integer < 0 ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}
