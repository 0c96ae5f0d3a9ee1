import { fromScaledInteger } from '../utils/decimal';

const ORDER_TOTAL_SQL = 'coalesce(erpTotal, totalNet + totalTax)';

/** Returns the customer's saved orders, newest first. A negative `limit` returns all. */
export async function listCustomerOrders(database, { customerId, limit = -1 }) {
  const rows = await database.getAll(
    `SELECT id, date, status, resolution, erpNumber, ${ORDER_TOTAL_SQL} AS total,
       json_array_length(lines) AS lineCount
     FROM orders WHERE customerId = ?
     ORDER BY date DESC, createdAt DESC, id LIMIT CAST(? AS INTEGER)`,
    [customerId, limit],
  );
  return rows.map((row) => ({ ...row, total: fromScaledInteger(row.total) }));
}
