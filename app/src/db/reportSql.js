import { fromScaledInteger } from '../utils/decimal';

/** The group id of products that have no group or are no longer in the catalogue. */
export const NO_GROUP_ID = '';

export const REPORT_PAGE_SIZE = 50;

export const ROW_LIMIT_SQL = 'LIMIT CAST($rowLimit AS INTEGER)';

/** Converts the fields of `row` that `scales` names from scaled integers to decimal strings. */
export function toDecimalFields(row, scales) {
  const converted = { ...row };
  for (const field in scales) converted[field] = fromScaledInteger(row[field], scales[field]);
  return converted;
}

export const buildSumsSql = (columns) =>
  columns.map((column) => `sum(${column}) AS ${column}`).join(', ');

/** Returns a condition on `productId` for the products of the group bound to `$groupId`. */
export function buildGroupConditionSql(groupId) {
  return groupId === NO_GROUP_ID
    ? 'productId NOT IN (SELECT id FROM products WHERE groupId IS NOT NULL)'
    : 'productId IN (SELECT id FROM products WHERE groupId = $groupId)';
}

/**
 * Adds `name`, `code` and `sortKey` to `totalsSql`, which has one row per `id` and the additive
 * `columns`. For the group dimension its ids are product ids, and are summed by group.
 */
export function buildNamedTotalsSql({ dimension, totalsSql, columns, unknownNameSql }) {
  if (dimension === 'date') {
    return `SELECT *, id AS name, '' AS code, id AS sortKey FROM (${totalsSql})`;
  }
  if (dimension === 'group') {
    return `
      SELECT totals.*, coalesce(name, nullif(totals.id, ''), 'No group') AS name, '' AS code,
        totals.id AS sortKey
      FROM (
        SELECT coalesce(groupId, '${NO_GROUP_ID}') AS id, ${buildSumsSql(columns)}
        FROM (${totalsSql}) LEFT JOIN products USING (id) GROUP BY 1
      ) AS totals LEFT JOIN product_groups USING (id)`;
  }
  const [table, noun] = dimension === 'item' ? ['products', 'item'] : ['customers', 'customer'];
  return `
    SELECT totals.*, coalesce(name, ${unknownNameSql ?? `'Unknown ${noun}'`}) AS name,
      coalesce(code, '') AS code, coalesce(codeSortKey, totals.id) AS sortKey
    FROM (${totalsSql}) AS totals LEFT JOIN ${table} USING (id)`;
}

/**
 * Returns the first `$rowLimit` rows of `rowsSql`, `hasMore`, and the `totals` of all its rows:
 * `rowCount`, the sum of each column in `scales`, and the `extraSums`, each `{ sql, scale? }`.
 */
export async function getPageWithTotals(database, options) {
  const { rowsSql, orderSql, parameters, scales, extraSums = {} } = options;
  const sums = [
    ...Object.entries(scales).map(([name, scale]) => ({ name, sql: name, scale })),
    ...Object.entries(extraSums).map(([name, sum]) => ({ name, ...sum })),
    { name: 'rowCount', sql: '1' },
  ];
  const totalsSql = sums.map(({ name, sql }) => `'${name}', sum(${sql})`).join(', ');
  const rows = await database.getAll(
    `WITH all_rows AS MATERIALIZED (${rowsSql})
     SELECT *, (SELECT json_object(${totalsSql}) FROM all_rows) AS totalsJson
     FROM (SELECT * FROM all_rows ORDER BY ${orderSql} ${ROW_LIMIT_SQL}) ORDER BY ${orderSql}`,
    parameters,
  );
  const integerTotals = JSON.parse(rows[0]?.totalsJson ?? '{}');
  const totals = {};
  for (const { name, scale } of sums) {
    const integer = integerTotals[name] ?? 0;
    totals[name] = scale ? fromScaledInteger(integer, scale) : integer;
  }
  return {
    rows: rows.map(({ totalsJson, sortKey, ...row }) => toDecimalFields(row, scales)),
    totals,
    hasMore: totals.rowCount > rows.length,
  };
}

/** The sums that a pie needs, which draws only the positive values of `amountSql`. */
export const definePositiveSums = (amountSql) => ({
  positiveAmount: { sql: `max(${amountSql}, 0)`, scale: 2 },
  positiveCount: { sql: `${amountSql} > 0` },
});

/** Adds `amount` to each of `buckets`: the sum over its dates of the (date, amount) `dailySql`. */
export async function sumBuckets(database, { dailySql, parameters, buckets }) {
  const rows = await database.getAll(
    `WITH daily AS MATERIALIZED (${dailySql}),
       buckets AS MATERIALIZED (
         SELECT key, value ->> 'from' AS firstDate, value ->> 'to' AS lastDate
         FROM json_each($buckets))
     SELECT (SELECT coalesce(sum(amount), 0) FROM daily
       WHERE date BETWEEN firstDate AND lastDate) AS amount
     FROM buckets ORDER BY key`,
    { ...parameters, $buckets: JSON.stringify(buckets) },
  );
  return buckets.map((bucket, index) => ({
    ...bucket,
    amount: fromScaledInteger(rows[index].amount),
  }));
}
