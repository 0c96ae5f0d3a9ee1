import { fromScaledInteger } from '../utils/decimal';
import { getCustomerBalance } from './customerBalances';
import { getCustomer } from './customerQueries';
import { listOpenDebts } from './debtQueries';
import { getRecord } from './records';

const RECEIPT_LIST_SQL = `
  SELECT id, customerName, sellerCode, date, createdAt, status, resolution, isEffective, total,
    payments, COALESCE((SELECT name FROM sellers WHERE code = sellerCode), sellerCode) AS sellerName
  FROM receipts`;

const toListedReceipt = (row) => ({
  ...row,
  isEffective: row.isEffective === 1,
  total: fromScaledInteger(row.total),
  payments: JSON.parse(row.payments),
});

/** Returns the receipts of one business date in the order they were taken. */
export async function listDayReceipts(database, { date, sellerCode }) {
  const rows = await database.getAll(
    `${RECEIPT_LIST_SQL} WHERE date = $date AND ($sellerCode IS NULL OR sellerCode = $sellerCode)
     ORDER BY createdAt`,
    { $date: date, $sellerCode: sellerCode },
  );
  return rows.map(toListedReceipt);
}

/** Returns a customer's `balance`, open `debts` and `receipts`, newest first. */
export async function getCustomerAccount(database, { customerId, today }) {
  const receiptRows = await database.getAll(
    `${RECEIPT_LIST_SQL} WHERE customerId = ? ORDER BY date DESC, createdAt DESC`,
    [customerId],
  );
  return {
    balance: await getCustomerBalance(database, { customerId, today }),
    debts: await listOpenDebts(database, { customerId }),
    receipts: receiptRows.map(toListedReceipt),
  };
}

/** `needsAuditTrail` is set once the customer has a copy or the server may hold the receipt. */
export async function getReceipt(database, { receiptId }) {
  const receipt = await getRecord(database, { kind: 'receipt', id: receiptId });
  if (!receipt) return null;
  const { isShared, sellerName } = await database.getFirst(
    `SELECT EXISTS (SELECT 1 FROM shared_receipts WHERE receiptId = ?) AS isShared,
       (SELECT name FROM sellers WHERE code = ?) AS sellerName`,
    [receiptId, receipt.sellerCode],
  );
  return { ...receipt, sellerName, needsAuditTrail: receipt.wasSent || isShared === 1 };
}

/** Returns what the collection form needs. `receipt` is null until `receiptId` is saved. */
export async function getCollectionContext(database, { customerId, receiptId }) {
  return {
    customer: await getCustomer(database, { customerId }),
    receipt: await getReceipt(database, { receiptId }),
    debts: await listOpenDebts(database, { customerId, excludedReceiptId: receiptId }),
  };
}
