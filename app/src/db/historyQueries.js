import { Scale } from '../utils/decimal';
import { buildNamedTotalsSql, getPageWithTotals, NO_GROUP_ID } from './reportSql';
import {
  bindHistoryFilter,
  buildFigureSums,
  buildHistoryTotalsSql,
  FIGURE_SCALES,
  getHistoryTrend,
} from './saleHistorySql';

const MOVEMENT_SUMS = { qtyOut: 'sum(max(qty, 0))', qtyBack: 'sum(max(-qty, 0))' };
const SCALES = { ...FIGURE_SCALES, qtyOut: Scale.quantity, qtyBack: Scale.quantity };

/**
 * Sums the history of one `kind` in `range` by `dimension` (item, customer or date). `scope` is
 * `{ customerId?, productId?, groupId?, sellerCode? }`. The rows are ranked by `measure`,
 * which is also the amount of `trend`. `trend` is null unless `includesTrend`.
 */
export async function getHistory(database, request) {
  const { scope, kind, dimension, range, includesTax, includesTrend, rowLimit } = request;
  const { measure = 'sale' } = request;
  const filter = { ...scope, kind, range };
  const sums = { ...buildFigureSums({ includesTax }), ...MOVEMENT_SUMS };
  const page = await getPageWithTotals(database, {
    rowsSql: buildNamedTotalsSql({
      dimension,
      totalsSql: buildHistoryTotalsSql({ filter, dimension, sums }),
    }),
    orderSql: dimension === 'date' ? 'id DESC' : `${measure} DESC, sortKey`,
    parameters: { ...bindHistoryFilter(filter), $rowLimit: rowLimit },
    scales: SCALES,
  });
  const trend = includesTrend
    ? await getHistoryTrend(database, { filter, measure, includesTax })
    : null;
  return { ...page, trend, request };
}

/** Returns `{ customerName, productName, groupName }`; a name is null when its id is absent. */
export function getHistoryScopeNames(database, { customerId, productId, groupId }) {
  return database.getFirst(
    `SELECT
       iif($customerId IS NULL, NULL,
         coalesce((SELECT name FROM customers WHERE id = $customerId), 'Unknown customer'))
         AS customerName,
       iif($productId IS NULL, NULL,
         coalesce((SELECT name FROM products WHERE id = $productId), 'Unknown item'))
         AS productName,
       iif($groupId = '${NO_GROUP_ID}', 'No group',
         coalesce((SELECT name FROM product_groups WHERE id = $groupId), $groupId)) AS groupName`,
    { $customerId: customerId ?? null, $productId: productId ?? null, $groupId: groupId ?? null },
  );
}
