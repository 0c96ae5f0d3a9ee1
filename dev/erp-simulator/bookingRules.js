import Big from 'big.js';

import { sumDecimals } from '../../app/src/utils/decimal';

function findOrderRejection({ store, restrictions }, order) {
  if (restrictions.blockedCustomerIds.has(order.customerId)) {
    return `The account of ${order.customerName} is on hold. Call the office.`;
  }
  const unsoldLine = order.lines.find(
    ({ productId }) =>
      restrictions.withdrawnProductIds.has(productId) ||
      !store.getRow('products', { id: productId })?.isActive,
  );
  return unsoldLine ? `${unsoldLine.productName} is no longer sold.` : null;
}

function findReceiptRejection({ store }, { customerId, allocations }) {
  const excessAllocation = allocations.find(({ debtId, amount }) => {
    const debt = store.getRow('debts', { customerId, id: debtId });
    return !debt || Big(debt.paid).plus(amount).gt(debt.amount);
  });
  return excessAllocation ? `Invoice ${excessAllocation.invoiceNo} has already been paid.` : null;
}

/** Returns the reason for which the ERP refuses a document, or null. */
export function findRejection(context, { kind, data }) {
  if (kind !== 'order' && kind !== 'receipt') return null;
  if (!context.store.getRow('customers', { id: data.customerId })) {
    return `${data.customerName} is no longer a customer.`;
  }
  return kind === 'order' ? findOrderRejection(context, data) : findReceiptRejection(context, data);
}

function reserveStock({ store, getNow }, order) {
  for (const { productId, qty, unit, unitsPerPack } of order.lines) {
    const product = store.getRow('products', { id: productId });
    if (!product?.stock) continue;
    const stock = Big(product.stock).minus(Big(qty).times(unit === 'pack' ? unitsPerPack : 1));
    store.upsertRow('products', {
      ...product,
      stock: (stock.gt(0) ? stock : Big(0)).toFixed(3),
      stockAt: getNow().toISOString(),
    });
  }
}

function postReceipt({ store }, { id, customerId, allocations }) {
  for (const { debtId, amount } of allocations) {
    // A receipt restored from an earlier day may name a debt that was regenerated or is gone.
    const debt = store.getRow('debts', { customerId, id: debtId });
    if (!debt || Big(debt.amount).lt(0)) continue;
    const paid = sumDecimals([debt.paid, amount]);
    store.upsertRow('debts', {
      ...debt,
      paid: Big(paid).gt(debt.amount) ? debt.amount : paid,
      postedReceiptIds: [...debt.postedReceiptIds, id],
    });
  }
}

/** Applies an accepted document to the tables, and returns the additional fields of its result. */
export function postDocument(context, { kind, data }, sequenceNumber) {
  if (kind === 'order') {
    reserveStock(context, data);
    const erpTotal = sumDecimals([data.totalNet, data.totalTax]);
    return { erpNumber: `SO-${50000 + sequenceNumber}`, erpTotal, isInvoiced: false };
  }
  if (kind === 'receipt') {
    postReceipt(context, data);
    return { erpNumber: `RC-${70000 + sequenceNumber}` };
  }
  return {};
}
