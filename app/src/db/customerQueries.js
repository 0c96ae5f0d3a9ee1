import { fromScaledInteger } from '../utils/decimal';
import { listCustomerRows } from './customerRows';

/** Returns the wire-shaped customer with routeName, priceListName and sellerName, or null. */
export async function getCustomer(database, { customerId }) {
  const row = await database.getFirst(
    `SELECT *,
       (SELECT name FROM routes WHERE id = routeId) AS routeName,
       (SELECT name FROM price_lists WHERE id = priceListId) AS priceListName,
       (SELECT name FROM sellers WHERE code = sellerCode) AS sellerName
     FROM customers WHERE id = ?`,
    [customerId],
  );
  return row && { ...row, creditLimit: fromScaledInteger(row.creditLimit) };
}

/** Returns getCustomer's fields with the balances and alert inputs, or null. */
export async function getCustomerOverview(database, { customerId, today }) {
  const customer = await getCustomer(database, { customerId });
  const [row] = await listCustomerRows(database, { customerIds: [customerId], today });
  return customer && row ? { ...customer, ...row } : null;
}

export function listCustomerRemarks(database, { customerId }) {
  return database.getAll(
    `SELECT id, text, createdAt, updatedAt, status, rejectionReason, isEditable, sellerCode,
       (SELECT name FROM sellers WHERE code = sellerCode) AS sellerName
     FROM remarks WHERE customerId = ? ORDER BY unixepoch(createdAt, 'subsec') DESC, id`,
    [customerId],
  );
}
