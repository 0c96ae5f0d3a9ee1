import { getVisitCycle } from '../domain/visitSchedule';

const SUMMARY_SOURCES = ['customers', 'sale_history', 'debts'];

const CURRENT_OFFERS_SQL = `
  SELECT 'promotion', id FROM products WHERE isActive AND promo != ''
  UNION ALL
  SELECT 'clearance', id FROM products WHERE isActive AND discountedStock`;

const CUSTOMER_SALES_SQL = `FROM sale_history
  WHERE customerId = customers.id AND kind = 'sale' AND qty > 0`;

const buildHasOfferSql = (type) => `EXISTS (SELECT 1 ${CUSTOMER_SALES_SQL}
  AND productId IN (SELECT productId FROM product_offers WHERE type = '${type}'))`;

const buildScopeSql = (column, includesAll) =>
  includesAll ? 'TRUE' : `${column} IN changed_customers`;

/** Returns whether the offers changed. Most product changes are stock levels, which alter none. */
async function refreshProductOffers(transaction) {
  const deleted = await transaction.run(
    `DELETE FROM product_offers WHERE (type, productId) NOT IN (${CURRENT_OFFERS_SQL})`,
  );
  const inserted = await transaction.run(
    `INSERT OR IGNORE INTO product_offers ${CURRENT_OFFERS_SQL}`,
  );
  return deleted.changes + inserted.changes > 0;
}

async function refreshAlertSummaries(transaction, includesAll) {
  await transaction.execute(`
    DELETE FROM customer_summaries WHERE ${buildScopeSql('customerId', includesAll)};
    INSERT INTO customer_summaries
    SELECT id,
      max(coalesce(lastSaleDate, ''), coalesce((SELECT max(date) ${CUSTOMER_SALES_SQL}), '')),
      ${buildHasOfferSql('promotion')},
      ${buildHasOfferSql('clearance')},
      (SELECT min(dueDate) FROM debts WHERE customerId = customers.id AND amount > paid),
      EXISTS (SELECT 1 FROM debts WHERE customerId = customers.id
        AND (amount < 0 OR unpostedAllocations != '[]'))
    FROM customers WHERE ${buildScopeSql('id', includesAll)}`);
}

async function refreshVisitCycles(transaction, includesAll) {
  const customers = await transaction.getAll(
    `SELECT id, routeId, visitDay, frequencyWeeks, anchorDate
     FROM customers WHERE ${buildScopeSql('id', includesAll)}`,
  );
  const rows = customers.flatMap((customer) => {
    const cycle = getVisitCycle(customer);
    const { visitDay, id, routeId } = customer;
    return cycle ? [[visitDay, id, routeId, cycle.firstDueDay, cycle.cycleDays]] : [];
  });
  await transaction.run(
    `DELETE FROM visit_cycles WHERE ${buildScopeSql('customerId', includesAll)}`,
  );
  await transaction.run(
    `INSERT INTO visit_cycles
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM jsonb_each(?)`,
    [JSON.stringify(rows)],
  );
}

/**
 * Runs inside the transaction that applies a download, after the tables are written.
 * @param {import('./connection').Database} transaction
 * @param {import('./download/applyDownload').DownloadChanges} changes
 */
export async function refreshCustomerSummaries(transaction, { isFull, changedTables }) {
  const hasOfferChanges =
    changedTables.has('products') && (await refreshProductOffers(transaction));
  if (hasOfferChanges || SUMMARY_SOURCES.some((table) => changedTables.has(table))) {
    await refreshAlertSummaries(transaction, isFull || hasOfferChanges);
  }
  if (changedTables.has('customers')) await refreshVisitCycles(transaction, isFull);
}
