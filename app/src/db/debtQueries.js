import Big from 'big.js';

import { compareDebts } from '../domain/paymentAllocation';
import { fromScaledInteger, roundDecimal, Scale, sumDecimals } from '../utils/decimal';
import { buildCustomerBalancesSql } from './customerBalances';

function toDebt({ amount, outstanding, ...row }) {
  return {
    ...row,
    amount: fromScaledInteger(amount),
    outstanding: fromScaledInteger(outstanding),
    collected: fromScaledInteger(amount - outstanding),
  };
}

/**
 * Returns a customer's open debts and credit notes, oldest first. The receipt `excludedReceiptId`
 * is not counted, so that editing it does not count it against itself.
 */
export async function listOpenDebts(database, { customerId, excludedReceiptId = null }) {
  const rows = await database.getAll(
    `SELECT * FROM (
       SELECT id, invoiceNo, issueDate, dueDate, amount,
         IIF(excluded.allocated IS NULL, outstanding,
           MAX(0, amount - paid - unposted + excluded.allocated)) AS outstanding
       FROM debt_balances
       LEFT JOIN (
         SELECT debtId, SUM(amount) AS allocated FROM receipt_allocations
         WHERE receiptId = $excludedReceiptId AND isEffective GROUP BY debtId
       ) AS excluded ON excluded.debtId = id
       WHERE customerId = $customerId
     ) WHERE outstanding <> 0`,
    { $customerId: customerId, $excludedReceiptId: excludedReceiptId },
  );
  return rows.map(toDebt).sort(compareDebts);
}

function toInvoiceLine(row) {
  const qty = fromScaledInteger(row.qty, Scale.quantity);
  const price = fromScaledInteger(row.price, Scale.price);
  const net = fromScaledInteger(row.net) ?? roundDecimal(Big(qty).times(price));
  return { id: row.id, name: row.name, qty, price, net, tax: fromScaledInteger(row.tax) };
}

/** Returns the debt with its invoice's `lines` and their totals, or null once it is gone. */
export async function getInvoice(database, { customerId, debtId }) {
  const debtRow = await database.getFirst(
    `SELECT debt.id, invoiceNo, issueDate, dueDate, amount, outstanding, customers.name AS customerName
     FROM debt_balances AS debt JOIN customers ON customers.id = customerId
     WHERE customerId = ? AND debt.id = ?`,
    [customerId, debtId],
  );
  if (!debtRow) return null;

  const lineRows = await database.getAll(
    `SELECT line.id, qty, line.price, net, tax,
       COALESCE(NULLIF(description, ''), products.name, productId, '') AS name
     FROM invoice_lines AS line LEFT JOIN products ON products.id = productId
     WHERE customerId = ? AND invoiceNo = ? ORDER BY length(line.id), line.id`,
    [customerId, debtRow.invoiceNo],
  );
  const lines = lineRows.map(toInvoiceLine);
  const net = sumDecimals(lines.map((line) => line.net));
  const tax = sumDecimals(lines.map((line) => line.tax));
  return { ...toDebt(debtRow), lines, net, tax, total: sumDecimals([net, tax]) };
}

const OUTSTANDING_ORDER = {
  largest: 'openDebt DESC, codeSortKey',
  oldest: 'oldestDueDate NULLS LAST, openDebt DESC, codeSortKey',
};

/** Returns the customers with a balance, sorted by "largest" or "oldest", and their totals. */
export async function getOutstandingReport(database, { today, sellerCode, sort }) {
  const rows = await database.getAll(
    `SELECT id, code, name, town, openDebt, overdue, openCount, oldestDueDate
     FROM (${buildCustomerBalancesSql()}) JOIN customers ON customers.id = customerId
     WHERE $sellerCode IS NULL OR sellerCode = $sellerCode
     ORDER BY ${OUTSTANDING_ORDER[sort]}`,
    { $today: today, $sellerCode: sellerCode },
  );
  const sumColumn = (name) => fromScaledInteger(rows.reduce((sum, row) => sum + row[name], 0));
  return {
    openDebt: sumColumn('openDebt'),
    overdue: sumColumn('overdue'),
    customers: rows.map((row) => ({
      ...row,
      openDebt: fromScaledInteger(row.openDebt),
      overdue: fromScaledInteger(row.overdue),
    })),
  };
}
