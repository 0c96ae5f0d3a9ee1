import Big from 'big.js';
import { roundDecimal, sumDecimals } from '../utils/decimal';

/** Returns the discount before rounding. */
export function calculateExactDiscount({ qty, price, discountType, discountValue }) {
  if (discountType === 'pct') return Big(price).times(qty).times(discountValue).times('0.01');
  if (discountType === 'units') return Big(price).times(discountValue);
  return Big(discountValue);
}

/** Returns `{ gross, discount, net, tax }`. Net is rounded once, from the exact discount. */
export function calculateLineTotals(line) {
  const exactGross = Big(line.qty).times(line.price);
  const gross = roundDecimal(exactGross);
  const net = roundDecimal(exactGross.minus(calculateExactDiscount(line)));
  return {
    gross,
    discount: roundDecimal(Big(gross).minus(net)),
    net,
    tax: roundDecimal(Big(net).times(line.taxRate)),
  };
}

/** Sums results of `calculateLineTotals` into `{ discount, net, tax, total }`. */
export function sumLineTotals(lineTotals) {
  const [discount, net, tax] = ['discount', 'net', 'tax'].map((field) =>
    sumDecimals(lineTotals.map((totals) => totals[field])),
  );
  return { discount, net, tax, total: sumDecimals([net, tax]) };
}
