const NEW_DRAFT_CONDITION = 'customerId = ? AND NOT isCopy';

/** Whether the customer has a new order that was started and not saved. */
export async function hasOrderDraft(database, { customerId }) {
  const sql = `SELECT 1 FROM order_drafts WHERE ${NEW_DRAFT_CONDITION}`;
  return (await database.getFirst(sql, [customerId])) !== null;
}

/** Whether the saved order `orderId` has edits that were not saved. */
export async function hasWorkingCopy(database, { orderId }) {
  return (await database.getFirst('SELECT 1 FROM order_drafts WHERE id = ?', [orderId])) !== null;
}

/**
 * Returns `{ header, lines }` of the working copy of `orderId`, or without `orderId` of the
 * customer's new order. Returns null when there is none.
 */
export async function getOrderDraft(database, { customerId, orderId }) {
  const draft = await database.getFirst(
    `SELECT id, header FROM order_drafts WHERE ${orderId ? 'id = ?' : NEW_DRAFT_CONDITION}`,
    [orderId ?? customerId],
  );
  if (!draft) return null;
  const rows = await database.getAll(
    'SELECT payload FROM order_draft_lines WHERE orderId = ? ORDER BY position',
    [draft.id],
  );
  return { header: JSON.parse(draft.header), lines: rows.map((row) => JSON.parse(row.payload)) };
}

/** Stores `header` and `changedLines`, and deletes the lines in `removedLineIds`. */
export async function writeOrderDraft(
  transaction,
  { header, isCopy, changedLines, removedLineIds },
) {
  await transaction.run(
    'INSERT OR REPLACE INTO order_drafts (id, customerId, isCopy, header) VALUES (?, ?, ?, ?)',
    [header.id, header.customerId, Number(isCopy), JSON.stringify(header)],
  );
  await transaction.run(
    `INSERT OR REPLACE INTO order_draft_lines (orderId, id, position, payload)
     SELECT ?, value ->> 'id', value ->> 'position', value FROM json_each(?)`,
    [header.id, JSON.stringify(changedLines)],
  );
  await transaction.run(
    'DELETE FROM order_draft_lines WHERE orderId = ? AND id IN (SELECT value FROM json_each(?))',
    [header.id, JSON.stringify(removedLineIds)],
  );
}

export async function deleteOrderDraft(transaction, { orderId }) {
  await transaction.run('DELETE FROM order_draft_lines WHERE orderId = ?', [orderId]);
  await transaction.run('DELETE FROM order_drafts WHERE id = ?', [orderId]);
}

/** Lists the new orders that have lines and were not saved, also of customers that were reassigned. */
export function listUnfinishedOrders(database) {
  return database.getAll(
    `SELECT customerId, header ->> 'customerName' AS customerName, count(*) AS lineCount
     FROM order_drafts JOIN order_draft_lines ON orderId = order_drafts.id
     WHERE NOT isCopy GROUP BY order_drafts.id ORDER BY customerName`,
  );
}
