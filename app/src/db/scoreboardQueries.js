import { Scale } from '../utils/decimal';
import { buildNamedTotalsSql, definePositiveSums, getPageWithTotals } from './reportSql';
import {
  bindHistoryFilter,
  buildFigureSums,
  buildHistoryTotalsSql,
  buildMeasureSum,
  buildSumSql,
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
  const filterSql = previousRange && 'date >= $from';
  const figures = buildFigureSums({ includesTax, filterSql });
  const isCurrent = `${buildSumSql('net', filterSql)} IS NOT NULL`;
  const sums = { ...figures, amount: figures[measure], isCurrent };
  const scales = { ...FIGURE_SCALES, amount: Scale.amount };
  if (previousRange) {
    sums.previousAmount = buildMeasureSum({ measure, includesTax, filterSql: 'date < $from' });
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
