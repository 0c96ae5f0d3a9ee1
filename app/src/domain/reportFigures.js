import Big from 'big.js';

import { roundDecimal } from '../utils/decimal';

/** Returns null for a zero `divisor`. */
function divideDecimals(dividend, divisor, scale) {
  return Big(divisor).eq(0) ? null : roundDecimal(Big(dividend).div(divisor), scale);
}

export function calculateAveragePrice({ sale, qty }) {
  return divideDecimals(sale, qty, 2);
}

/** Returns the discount in `format` (amount, pct or units), or null when a divisor is zero. */
export function calculateDiscount({ discount, net, qty }, format) {
  if (format === 'amount') return discount;
  const gross = Big(net).plus(discount);
  if (format === 'pct') return divideDecimals(Big(discount).times(100), gross, 1);
  return Big(qty).eq(0) ? null : divideDecimals(Big(discount).times(qty), gross, 2);
}

/**
 * Returns `{ direction, percentage }`. `direction` is up, down, flat or new. `percentage` is
 * unsigned and unrounded, and null when `previousAmount` is zero.
 */
export function calculateChange(amount, previousAmount) {
  const difference = Big(amount).minus(previousAmount);
  if (Big(previousAmount).eq(0)) {
    return { direction: difference.eq(0) ? 'flat' : 'new', percentage: null };
  }
  return {
    direction: ['down', 'flat', 'up'][difference.cmp(0) + 1],
    percentage: difference.times(100).div(previousAmount).abs().toFixed(),
  };
}

/** Returns `amount` as a fraction of `whole` for drawing, or 0 unless both are positive. */
export function calculateShare(amount, whole) {
  return Number(amount) > 0 && Number(whole) > 0 ? Number(amount) / Number(whole) : 0;
}
