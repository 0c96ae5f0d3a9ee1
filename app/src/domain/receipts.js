import { PAYMENT_METHODS } from '../constants/paymentMethods';
import { sumDecimals } from '../utils/decimal';

/** The short number that the customer's copy, the office and the ERP remarks refer to. */
export function getReceiptNumber(receipt) {
  return `R-${receipt.id.slice(-8).toUpperCase()}`;
}

export function describePaymentMethods(receipt) {
  const names = receipt.payments.map(({ method }) => PAYMENT_METHODS[method].name);
  return [...new Set(names)].join(' + ');
}

/** Returns `{ method, paymentCount, amount }` for every payment method. */
function sumPaymentsByMethod(payments) {
  return Object.keys(PAYMENT_METHODS).map((method) => {
    const amounts = payments
      .filter((payment) => payment.method === method)
      .map(({ amount }) => amount);
    return { method, paymentCount: amounts.length, amount: sumDecimals(amounts) };
  });
}

/** "Cash" for one method, and "Cash €30.00 + Card €10.00" for several. */
export function describePaymentAmounts(receipt, { formatMoney }) {
  const methods = sumPaymentsByMethod(receipt.payments).filter(
    ({ paymentCount }) => paymentCount > 0,
  );
  if (methods.length === 1) return describePaymentMethods(receipt);
  return methods
    .map(({ method, amount }) => `${PAYMENT_METHODS[method].name} ${formatMoney(amount)}`)
    .join(' + ');
}

const sumTotals = (receipts) => sumDecimals(receipts.map((receipt) => receipt.total));

/**
 * Totals `receipts` by payment method. Rejected and voided ones are set apart: they pay no debt,
 * but the money was in the seller's hands.
 */
export function summarizeReceipts(receipts) {
  const effectiveReceipts = receipts.filter((receipt) => receipt.isEffective);
  const ineffectiveReceipts = receipts.filter((receipt) => !receipt.isEffective);
  const payments = effectiveReceipts.flatMap((receipt) => receipt.payments);

  return {
    effectiveReceipts,
    ineffectiveReceipts,
    total: sumTotals(effectiveReceipts),
    ineffectiveTotal: sumTotals(ineffectiveReceipts),
    methods: sumPaymentsByMethod(payments),
  };
}

/** Returns a `summarizeReceipts` result with `sellerCode` and `sellerName` for each seller. */
export function summarizeReceiptsBySeller(receipts) {
  const sellerCodes = [...new Set(receipts.map((receipt) => receipt.sellerCode))].sort();
  return sellerCodes.map((sellerCode) => {
    const sellerReceipts = receipts.filter((receipt) => receipt.sellerCode === sellerCode);
    return {
      sellerCode,
      sellerName: sellerReceipts[0].sellerName,
      ...summarizeReceipts(sellerReceipts),
    };
  });
}
