import { fromScaledInteger, Scale } from '../utils/decimal';
import { OPEN_RECORD_SOURCES } from './customerRows';

function listOfferedProducts(database, { customerId, type }) {
  return database.getAll(
    `SELECT id, name, promo, lastDate FROM (
       SELECT productId, max(date) AS lastDate FROM sale_history
       WHERE customerId = $customerId AND kind = 'sale' AND qty > 0
         AND productId IN (SELECT productId FROM product_offers WHERE type = $type)
       GROUP BY productId
     ) JOIN products ON id = productId ORDER BY lastDate DESC, nameSortKey`,
    { $customerId: customerId, $type: type },
  );
}

async function listOverdueDebts(database, { customerId, today }) {
  const rows = await database.getAll(
    `SELECT id, invoiceNo, dueDate, outstanding FROM debt_balances
     WHERE customerId = ? AND dueDate < ? AND outstanding > 0 ORDER BY dueDate, invoiceNo`,
    [customerId, today],
  );
  return rows.map((row) => ({ ...row, outstanding: fromScaledInteger(row.outstanding) }));
}

function listOpenRecords(database, { customerId, type, columns }) {
  return database.getAll(
    `SELECT id, ${columns} FROM ${OPEN_RECORD_SOURCES[type]} AND customerId = ?
     ORDER BY createdAt DESC, id`,
    [customerId],
  );
}

async function listOpenIncidents(database, { customerId }) {
  const columns =
    'soldQty, deliveredQty, (SELECT name FROM products WHERE id = productId) AS productName';
  const rows = await listOpenRecords(database, { customerId, type: 'incident', columns });
  return rows.map((row) => ({
    ...row,
    soldQty: fromScaledInteger(row.soldQty, Scale.quantity),
    deliveredQty: fromScaledInteger(row.deliveredQty, Scale.quantity),
  }));
}

/** Returns the records behind a customer's alerts, keyed by alert type. */
export async function getAlertCauses(database, { customerId, today }) {
  const columns = 'text, createdAt';
  return {
    overdue: await listOverdueDebts(database, { customerId, today }),
    promotion: await listOfferedProducts(database, { customerId, type: 'promotion' }),
    clearance: await listOfferedProducts(database, { customerId, type: 'clearance' }),
    warning: await listOpenRecords(database, { customerId, type: 'warning', columns }),
    remark: await listOpenRecords(database, { customerId, type: 'remark', columns }),
    incident: await listOpenIncidents(database, { customerId }),
  };
}
