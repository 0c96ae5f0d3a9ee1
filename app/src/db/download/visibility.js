import { getSetting, setSetting } from '../settings';

const CUSTOMER_CHILD_TABLES = ['debts', 'warnings', 'invoice_lines', 'sale_history'];

// Remarks and incidents stay with their author when the customer leaves.
const AUTHORED_TABLES = ['downloaded_remarks', 'downloaded_incidents'];

const JSON_LIST_SQL = '(SELECT value FROM json_each(?))';

/** Returns the seller codes whose records `user` receives. */
export function listSellerCodes(user) {
  return [user.sellerCode, ...user.managedSellerCodes].filter(Boolean);
}

async function removeHiddenCustomers(transaction, { visibleIds, previousIds, user, deleteRows }) {
  // Besides the customers that left, any other unlisted customer whose rows this download wrote.
  const hiddenCustomers = await transaction.getAll(
    `SELECT customerId FROM changed_customers
     UNION SELECT value FROM json_each(?) EXCEPT SELECT value FROM json_each(?)`,
    [JSON.stringify(previousIds), JSON.stringify(visibleIds)],
  );
  if (hiddenCustomers.length === 0) return;

  const hiddenIds = JSON.stringify(hiddenCustomers.map(({ customerId }) => customerId));
  await transaction.run('INSERT OR IGNORE INTO changed_customers SELECT value FROM json_each(?)', [
    hiddenIds,
  ]);
  await deleteRows('customers', `id IN ${JSON_LIST_SQL}`, [hiddenIds]);
  for (const table of CUSTOMER_CHILD_TABLES) {
    await deleteRows(table, `customerId IN ${JSON_LIST_SQL}`, [hiddenIds]);
  }
  for (const table of AUTHORED_TABLES) {
    await deleteRows(
      table,
      `customerId IN ${JSON_LIST_SQL} AND sellerCode NOT IN ${JSON_LIST_SQL}`,
      [hiddenIds, JSON.stringify(listSellerCodes(user))],
    );
  }
}

/**
 * Deletes the customers, routes and price lists that the server no longer lists, with their rows.
 * The server omits `header.visibleIds` while the lists are unchanged.
 */
export async function removeHiddenRows(transaction, { header, changedTables, deleteRows }) {
  const storedIds = await getSetting(transaction, 'visibleIds');
  const { customers, routes, priceLists } = header.visibleIds ?? storedIds;
  if (header.visibleIds) await setSetting(transaction, 'visibleIds', header.visibleIds);

  await removeHiddenCustomers(transaction, {
    visibleIds: customers,
    previousIds: header.visibleIds ? (storedIds?.customers ?? []) : [],
    user: header.user,
    deleteRows,
  });
  await deleteRows('routes', `id NOT IN ${JSON_LIST_SQL}`, [JSON.stringify(routes)]);
  await deleteRows('price_lists', `id NOT IN ${JSON_LIST_SQL}`, [JSON.stringify(priceLists)]);
  if (header.visibleIds || changedTables.has('rates')) {
    await deleteRows('rates', `priceListId NOT IN ${JSON_LIST_SQL}`, [JSON.stringify(priceLists)]);
  }
}
