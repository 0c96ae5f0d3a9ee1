import { buildLineTotalsSql, LINE_TOTAL_COLUMNS } from './orderLineSql';

const PERIOD_SQL =
  'date BETWEEN $from AND $to AND ($sellerCode IS NULL OR sellerCode = $sellerCode)';
const OUTBOX_ORDER_IDS_SQL = "(SELECT id FROM outbox WHERE kind = 'order')";

export const isProductGrouping = (grouping) => grouping === 'item' || grouping === 'group';

export const buildLineAmountSql = ({ includesTax }) => (includesTax ? 'net + tax' : 'net');

export function bindActivityFilter({ range, sellerCode }) {
  return { $from: range.from, $to: range.to, $sellerCode: sellerCode ?? null };
}

/**
 * Describes each kind of entry: the FROM and WHERE clauses of its rows in the period, and its
 * `amountSql`, `textSql` and `resolutionSql`. A planned visit is not activity.
 */
export function listEntrySources({ includesTax }) {
  const defineSource = (kind, view, { conditionSql = 'TRUE', ...expressions }) => ({
    kind,
    sourceSql: `FROM ${view} WHERE ${PERIOD_SQL} AND ${conditionSql}`,
    amountSql: 'NULL',
    textSql: "''",
    resolutionSql: 'NULL',
    ...expressions,
  });
  const documentFields = { textSql: 'erpNumber', resolutionSql: 'resolution' };
  return [
    defineSource('order', 'orders', {
      ...documentFields,
      amountSql: includesTax ? 'totalNet + totalTax' : 'totalNet',
    }),
    defineSource('receipt', 'receipts', { ...documentFields, amountSql: 'total' }),
    defineSource('remark', 'remarks', { textSql: 'text' }),
    defineSource('visit', 'visits', { textSql: 'reason', conditionSql: "outcome = 'noSale'" }),
  ];
}

/**
 * Returns the FROM and WHERE clauses of the order lines that count in the period: those of
 * downloaded orders, and those of the outbox, which overrides them.
 */
export function listLineSources() {
  const outboxOrdersSql = `SELECT * FROM orders WHERE id IN ${OUTBOX_ORDER_IDS_SQL} AND isEffective`;
  return [
    `FROM order_line_totals WHERE ${PERIOD_SQL} AND orderId NOT IN ${OUTBOX_ORDER_IDS_SQL}`,
    `FROM (SELECT ${LINE_TOTAL_COLUMNS} FROM (${buildLineTotalsSql(outboxOrdersSql)}))
     WHERE ${PERIOD_SQL}`,
  ];
}
