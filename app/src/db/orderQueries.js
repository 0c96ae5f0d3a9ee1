import { buildRepeatItem } from '../domain/orderLines';
import { calculateOrderTotals } from '../domain/orderValidation';
import { addCalendarDays } from '../utils/dates';
import { fromScaledInteger } from '../utils/decimal';
import { getCustomerBalance } from './customerBalances';
import { getOrderDraft, hasWorkingCopy } from './orderDrafts';
import { getProductsById } from './productQueries';
import { getRecord } from './records';

// An ERP may never report isInvoiced, so an Accepted order counts only this long after delivery.
const INVOICING_DAY_COUNT = 30;

const ORDER_TOTAL_SQL = 'coalesce(erpTotal, totalNet + totalTax)';

const getOrder = (database, id) => getRecord(database, { kind: 'order', id });

async function getOrderCustomer(database, customerId) {
  const row = await database.getFirst(
    `SELECT id, code, name, taxId, postalAddress, town, deliveryNotes, creditLimit
     FROM customers WHERE id = ?`,
    [customerId],
  );
  return row && { ...row, creditLimit: fromScaledInteger(row.creditLimit) };
}

function getLineProducts(database, { lines, customerId }) {
  return getProductsById(database, { customerId, productIds: lines.map((line) => line.productId) });
}

function summarizeDraft({ header: { id, date }, lines }) {
  const { total } = calculateOrderTotals(lines);
  return { id, date, status: 'Draft', lineCount: lines.length, total };
}

/**
 * Returns `{ customer, orders }`: the customer's draft if there is one, then the newest `limit`
 * saved orders. A negative `limit` returns all.
 */
export async function getCustomerOrders(database, { customerId, limit = -1 }) {
  const rows = await database.getAll(
    `SELECT id, date, status, resolution, erpNumber, ${ORDER_TOTAL_SQL} AS total,
       json_array_length(lines) AS lineCount
     FROM orders WHERE customerId = ?
     ORDER BY date DESC, createdAt DESC, id LIMIT CAST(? AS INTEGER)`,
    [customerId, limit],
  );
  const draft = await getOrderDraft(database, { customerId });
  const orders = rows.map((row) => ({ ...row, total: fromScaledInteger(row.total) }));
  return {
    customer: await getOrderCustomer(database, customerId),
    orders: draft ? [summarizeDraft(draft), ...orders] : orders,
  };
}

/** Returns what the order screen shows, or null. `customer` is null after a reassignment. */
export async function getOrderDetails(database, { orderId }) {
  const order = await getOrder(database, orderId);
  if (!order) return null;
  return {
    order,
    customer: await getOrderCustomer(database, order.customerId),
    productsById: await getLineProducts(database, order),
    hasUnsavedEdits: await hasWorkingCopy(database, { orderId }),
  };
}

/** Returns `{ items, withdrawnCount }` to order the products of `orderId` again, or null. */
async function getRepeatedItems(database, orderId) {
  const order = await getOrder(database, orderId);
  if (!order) return null;
  const productsById = await getLineProducts(database, order);
  const items = order.lines
    .filter((line) => productsById.get(line.productId)?.isActive)
    .map((line) => buildRepeatItem(line, productsById.get(line.productId)));
  return { items, withdrawnCount: order.lines.length - items.length };
}

/** Returns the customer, its credit figures, and the saved order and stored draft if they exist. */
export async function getOrderEditorData(database, { customerId, orderId, repeatOrderId, today }) {
  const uninvoiced = await database.getFirst(
    `SELECT coalesce(sum(${ORDER_TOTAL_SQL}), 0) AS total FROM orders
     WHERE customerId = ? AND isEffective AND NOT isInvoiced AND id != ?
       AND (status != 'Accepted' OR deliveryDate >= ?)`,
    [customerId, orderId ?? '', addCalendarDays(today, -INVOICING_DAY_COUNT)],
  );
  return {
    customer: await getOrderCustomer(database, customerId),
    openDebt: (await getCustomerBalance(database, { customerId, today })).openDebt,
    uninvoicedTotal: fromScaledInteger(uninvoiced.total),
    savedOrder: orderId ? await getOrder(database, orderId) : null,
    storedDraft: await getOrderDraft(database, { customerId, orderId }),
    repeat: repeatOrderId ? await getRepeatedItems(database, repeatOrderId) : null,
  };
}
