import Big from 'big.js';

import { roundDecimal, sumDecimals } from '../utils/decimal';

const MAX_CATEGORY_COUNT = 6;

function subtractRows(total, rows, field) {
  return roundDecimal(Big(total).minus(sumDecimals(rows.map((row) => row[field]))));
}

/**
 * Returns the first of `rankedRows` and, for the others of `totals.rowCount`, one row with
 * `isOther`. The amounts add up to `totals.amount`.
 */
export function listBarCategories(rankedRows, totals) {
  if (totals.rowCount <= MAX_CATEGORY_COUNT) return rankedRows;
  const topRows = rankedRows.slice(0, MAX_CATEGORY_COUNT - 1);
  const otherRow = {
    isOther: true,
    amount: subtractRows(totals.amount, topRows, 'amount'),
    previousAmount:
      totals.previousAmount && subtractRows(totals.previousAmount, topRows, 'previousAmount'),
  };
  return [...topRows, otherRow];
}

/**
 * Returns the `slices` of the positive rows, which add up to `totals.positiveAmount`, and the
 * `negativeAmount` that a pie cannot draw, or null.
 */
export function listPieSlices(rankedRows, { amount, positiveAmount, positiveCount }) {
  const positiveRows = rankedRows.filter((row) => Big(row.amount).gt(0));
  const categories = listBarCategories(positiveRows, {
    amount: positiveAmount,
    rowCount: positiveCount,
  });
  const negativeAmount = Big(amount).minus(positiveAmount);
  return {
    slices: categories.map((category) => ({
      ...category,
      percentage: Big(category.amount).times(100).div(positiveAmount).toFixed(),
    })),
    negativeAmount: negativeAmount.lt(0) ? roundDecimal(negativeAmount) : null,
  };
}
