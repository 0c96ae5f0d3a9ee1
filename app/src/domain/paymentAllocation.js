import Big from 'big.js';

import { roundDecimal } from '../utils/decimal';
import { createSortKey } from '../utils/searchText';

const compareText = (left, right) => Number(left > right) - Number(left < right);

/** Oldest first: by dueDate, then issueDate, then invoiceNo. */
export function compareDebts(left, right) {
  return (
    compareText(left.dueDate, right.dueDate) ||
    compareText(left.issueDate, right.issueDate) ||
    compareText(createSortKey(left.invoiceNo), createSortKey(right.invoiceNo))
  );
}

export const isPayable = (debt) => Big(debt.outstanding).gt(0);

/**
 * Spreads `amount` over `debts`, oldest first, and returns `[{ debtId, amount }]` for those that
 * take a part. Credit notes take none.
 * @throws {RangeError} `amount` exceeds what the debts have outstanding.
 */
export function allocatePayment(debts, amount) {
  const allocations = [];
  let remaining = Big(amount);
  for (const debt of debts.filter(isPayable).sort(compareDebts)) {
    if (remaining.lte(0)) break;
    const part = remaining.lt(debt.outstanding) ? remaining : Big(debt.outstanding);
    allocations.push({ debtId: debt.id, amount: roundDecimal(part) });
    remaining = remaining.minus(part);
  }
  if (remaining.gt(0)) {
    throw new RangeError(`amount ${amount} exceeds the outstanding total by ${remaining}`);
  }
  return allocations;
}
