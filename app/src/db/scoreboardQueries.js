import { Scale } from '../utils/decimal';
import { buildNamedTotalsSql, definePositiveSums, getPageWithTotals } from './reportSql';
import {
  bindHistoryFilter,
  buildFigureSums,
  buildHistoryTotalsSql,
  FIGURE_SCALES,
  getHistoryTrend,
} from './saleHistorySql';

/**
 * Ranks the sales of `range` by `measure` (sale, statistical, promotion or discount) for each
 * customer, item or group. Each row and the totals have the figures of FIGURE_SCALES, `amount`
 * and, with a `previousRange`, `previousAmount`. A row with only previous sales is included,
 * and `totals.currentCount` counts the others.
 */
export async function getScoreboard(database, request) {
  const { dimension, measure, range, previousRange, sellerCode, includesTax, rowLimit } = request;
  const filter = { kind: 'sale', range, previousRange, sellerCode };
  const figures = buildFigureSums({ includesTax, filterSql: previousRange && 'date >= $from' });
  const isCurrent = 'max(date) >= $from';
  const sums = { ...figures, amount: figures[measure], isCurrent };
  const scales = { ...FIGURE_SCALES, amount: Scale.amount };
  if (previousRange) {
    sums.previousAmount = buildFigureSums({ includesTax, filterSql: 'date < $from' })[measure];
    scales.previousAmount = Scale.amount;
  }

  const page = await getPageWithTotals(database, {
    rowsSql: buildNamedTotalsSql({
      dimension,
      totalsSql: buildHistoryTotalsSql({ filter, dimension, sums }),
      columns: Object.keys(sums),
    }),
    orderSql: 'amount DESC, sortKey',
    parameters: { ...bindHistoryFilter(filter), $rowLimit: rowLimit },
    scales,
    extraSums: { ...definePositiveSums('amount'), currentCount: { sql: 'isCurrent > 0' } },
  });
  const trend = await getHistoryTrend(database, { filter, measure, includesTax });
  return { ...page, trend, request };
}
