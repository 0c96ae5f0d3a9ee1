import { splitRange } from '../domain/reportPeriod';
import { countDaysBetween } from '../utils/dates';
import { Scale } from '../utils/decimal';
import { buildGroupConditionSql, sumBuckets } from './reportSql';

const PRIMARY_KEY_INDEX = 'sqlite_autoindex_sale_history_1';
const INDEX_BY_KEY_COLUMN = {
  customerId: PRIMARY_KEY_INDEX,
  productId: 'sale_history_by_product',
  date: 'sale_history_by_date',
};
const KIND_LITERALS = { sale: "'sale'", storage: "'storage'", packaging: "'packaging'" };

const KEY_COLUMN_BY_DIMENSION = {
  customer: 'customerId',
  item: 'productId',
  group: 'productId',
  date: 'date',
};

export const FIGURE_SCALES = {
  qty: Scale.quantity,
  net: Scale.amount,
  sale: Scale.amount,
  statistical: Scale.amount,
  promotion: Scale.amount,
  discount: Scale.amount,
};

/** Returns the history columns that add up to each figure. Tax is only invoiced on the net amount. */
function getFigureColumns(includesTax) {
  const sale = includesTax ? ['net', 'tax'] : ['net'];
  return {
    qty: ['qty'],
    net: ['net'],
    sale,
    statistical: [...sale, 'discount', 'promoAmount'],
    promotion: ['promoAmount'],
    discount: ['discount'],
  };
}

/** The sum is NULL when `filterSql` admits no row. */
export const buildSumSql = (valueSql, filterSql) =>
  `sum(${valueSql})${filterSql ? ` FILTER (WHERE ${filterSql})` : ''}`;

/** Returns an expression per figure. They share their sums, which SQLite computes once. */
export function buildFigureSums({ includesTax, filterSql }) {
  const sumColumn = (column) => `coalesce(${buildSumSql(column, filterSql)}, 0)`;
  const figures = Object.entries(getFigureColumns(includesTax));
  return Object.fromEntries(
    figures.map(([name, columns]) => [name, columns.map(sumColumn).join(' + ')]),
  );
}

/** Returns one figure as a single sum, which is faster when no other figure is needed. */
export function buildMeasureSum({ measure, includesTax, filterSql }) {
  return `coalesce(${buildSumSql(getFigureColumns(includesTax)[measure].join(' + '), filterSql)}, 0)`;
}

/** Without table statistics the planner prefers a date range to the index that avoids a sort. */
function chooseIndex({ customerId, sellerCode, productId, groupId, kind }, keyColumn) {
  if (customerId) return PRIMARY_KEY_INDEX;
  if (productId) return INDEX_BY_KEY_COLUMN.productId;
  if (sellerCode) return PRIMARY_KEY_INDEX;
  if (groupId !== undefined || kind !== 'sale') return INDEX_BY_KEY_COLUMN.productId;
  return INDEX_BY_KEY_COLUMN[keyColumn];
}

/** Returns the FROM and WHERE clauses of the rows in `filter`, to be grouped by `keyColumn`. */
function buildSourceSql(filter, keyColumn) {
  const { customerId, sellerCode, productId, groupId, kind, range, previousRange } = filter;
  const hasGap = previousRange && countDaysBetween(previousRange.to, range.from) > 1;
  const conditions = [
    `date BETWEEN ${previousRange ? '$previousFrom' : '$from'} AND $to`,
    hasGap && '(date >= $from OR date <= $previousTo)',
    // A literal, because a partial index is chosen before parameters are bound.
    `kind = ${KIND_LITERALS[kind]}`,
    customerId && 'customerId = $customerId',
    sellerCode && 'customerId IN (SELECT id FROM customers WHERE sellerCode = $sellerCode)',
    productId && 'productId = $productId',
    groupId !== undefined && buildGroupConditionSql(groupId),
  ];
  return `FROM sale_history INDEXED BY ${chooseIndex(filter, keyColumn)}
    WHERE ${conditions.filter(Boolean).join(' AND ')}`;
}

/**
 * Returns a query with one row per `id` of `dimension` and a column per expression in `sums`.
 * `filter` is `{ kind, range, previousRange?, customerId?, sellerCode?, productId?, groupId? }`.
 */
export function buildHistoryTotalsSql({ filter, dimension, sums }) {
  const keyColumn = KEY_COLUMN_BY_DIMENSION[dimension];
  const columnsSql = Object.entries(sums).map(([name, sql]) => `${sql} AS ${name}`);
  return `SELECT ${keyColumn} AS id, ${columnsSql.join(', ')}
    ${buildSourceSql(filter, keyColumn)} GROUP BY ${keyColumn}`;
}

export function bindHistoryFilter({ range, previousRange, ...scope }) {
  return {
    $from: range.from,
    $to: range.to,
    $previousFrom: previousRange?.from ?? null,
    $previousTo: previousRange?.to ?? null,
    $customerId: scope.customerId ?? null,
    $sellerCode: scope.sellerCode ?? null,
    $productId: scope.productId ?? null,
    $groupId: scope.groupId ?? null,
  };
}

/** Returns `[{ from, to, amount, previous? }]`; `previous` is the bucket of `previousRange`. */
export async function getHistoryTrend(database, { filter, measure, includesTax }) {
  const { range, previousRange } = filter;
  const currentBuckets = splitRange(range);
  const previousBuckets = previousRange ? splitRange(previousRange, range) : [];
  const sums = { amount: buildMeasureSum({ measure, includesTax }) };
  const totalsSql = buildHistoryTotalsSql({ filter, dimension: 'date', sums });
  const buckets = await sumBuckets(database, {
    dailySql: `SELECT id AS date, amount FROM (${totalsSql})`,
    parameters: bindHistoryFilter(filter),
    buckets: [...currentBuckets, ...previousBuckets],
  });
  return buckets
    .slice(0, currentBuckets.length)
    .map((bucket, index) => ({ ...bucket, previous: buckets[currentBuckets.length + index] }));
}
