import Big from 'big.js';

import { calculateLineTotals } from '../../app/src/domain/orderTotals';
import { sumDecimals } from '../../app/src/utils/decimal';
import { listUnpostedAllocations } from './records';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const isText = (value) => typeof value === 'string';
const isDecimal = (value) => isText(value) && /^-?\d+(\.\d+)?$/.test(value);
const isListOf = (items, isItem) =>
  Array.isArray(items) && items.every((item) => isItem(item ?? {}));
const hasAmount = ({ amount }) => isDecimal(amount);

const SHAPE_CHECKS = {
  order: ({ totalNet, totalTax, lines }) =>
    [totalNet, totalTax].every(isDecimal) &&
    isListOf(lines, ({ qty, price, discountValue, taxRate }) =>
      [qty, price, discountValue, taxRate].every(isDecimal),
    ),
  receipt: ({ total, payments, allocations }) =>
    isDecimal(total) && isListOf(payments, hasAmount) && isListOf(allocations, hasAmount),
  remark: ({ text }) => isText(text),
  incident: ({ soldQty, deliveredQty }) => [soldQty, deliveredQty].every(isDecimal),
  visit: ({ outcome }) => outcome === 'planned' || outcome === 'noSale',
};

export function isWellFormed(kind, record) {
  return (
    UUID_PATTERN.test(record?.id) &&
    record.syncVersion >= 1 &&
    [record.customerId, record.date, record.createdAt].every(isText) &&
    SHAPE_CHECKS[kind](record)
  );
}

function findOrderError(order) {
  if (order.lines.length === 0) return 'The order has no lines.';
  if (order.lines.some(({ qty }) => Big(qty).lte(0))) return 'Every quantity must be above zero.';
  const lineTotals = order.lines.map(calculateLineTotals);
  const [net, tax] = ['net', 'tax'].map((field) =>
    sumDecimals(lineTotals.map((line) => line[field])),
  );
  if (!Big(net).eq(order.totalNet) || !Big(tax).eq(order.totalTax)) {
    return 'The total does not match the lines.';
  }
  return order.deliveryDate < order.date ? 'Delivery cannot be before the order date.' : null;
}

function findReceiptError({ customerId, total, payments, allocations }, store) {
  const isBalanced = [payments, allocations].every((items) =>
    Big(sumDecimals(items.map(({ amount }) => amount))).eq(total),
  );
  if (!isBalanced) return 'The payments do not add up to the total.';
  const excessAllocation = allocations.find(({ debtId, amount }) => {
    const debt = store.getRow('debts', { customerId, id: debtId });
    if (!debt) return true;
    const unposted = listUnpostedAllocations(store, debt).map((allocation) => allocation.amount);
    return Big(sumDecimals([debt.paid, amount, ...unposted])).gt(debt.amount);
  });
  return excessAllocation
    ? `The payment is more than is left to pay on ${excessAllocation.invoiceNo}.`
    : null;
}

/** Returns the reason for which a well-formed record breaks a business rule, or null. */
export function findRuleError(store, kind, record) {
  if (kind === 'order') return findOrderError(record);
  return kind === 'receipt' ? findReceiptError(record, store) : null;
}
