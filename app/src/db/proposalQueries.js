import { calculateProposedQuantity, getProposalStartDate } from '../domain/orderProposal';
import { fromScaledInteger, Scale } from '../utils/decimal';
import { PRODUCT_COLUMNS_SQL, toProduct } from './productQueries';

/** Returns `{ product, qty, unit }` for each active product that the customer bought recently. */
export async function listProposalItems(database, { customerId, today }) {
  const rows = await database.getAll(
    `WITH sales AS MATERIALIZED (
       SELECT productId, date, qty FROM sale_history
       WHERE customerId = $customerId AND kind = 'sale' AND date BETWEEN $from AND $today)
     SELECT ${PRODUCT_COLUMNS_SQL}, sum(qty) AS unitCount,
       min(qty <= 0 OR qty % (unitsPerPack * ${10 ** Scale.quantity}) = 0) AS isAlwaysWholePacks,
       (SELECT count(DISTINCT date) FROM sales WHERE qty > 0) AS saleDateCount
     FROM sales CROSS JOIN products ON products.id = sales.productId
     WHERE isActive
     GROUP BY products.id HAVING unitCount > 0
     ORDER BY nameSortKey, codeSortKey`,
    { $customerId: customerId, $from: getProposalStartDate(today), $today: today },
  );
  return rows.map((row) => ({
    product: toProduct(row),
    ...calculateProposedQuantity({
      ...row,
      unitCount: fromScaledInteger(row.unitCount, Scale.quantity),
    }),
  }));
}
