import { splitRange } from '../domain/reportPeriod';
import { fromScaledInteger, Scale } from '../utils/decimal';
import { listActivityEntries } from './activityEntryQueries';
import {
  bindActivityFilter,
  buildLineAmountSql,
  isProductGrouping,
  listEntrySources,
  listLineSources,
} from './activitySql';
import {
  buildNamedTotalsSql,
  buildSumsSql,
  definePositiveSums,
  getPageWithTotals,
  sumBuckets,
} from './reportSql';

const COUNT_COLUMNS = ['orderCount', 'receiptCount', 'remarkCount', 'visitCount', 'entryCount'];
const ENTRY_COLUMNS = ['amount', 'collected', ...COUNT_COLUMNS];
const LINE_COLUMNS = ['amount', 'qty', 'entryCount'];
const AMOUNT_COLUMN_BY_KIND = { order: 'amount', receipt: 'collected' };

/** Rejected, discarded and voided records are entries, but count in no other figure. */
function buildEntryTotalsSql(request, keyColumn) {
  const armsSql = listEntrySources(request).map(({ kind, sourceSql, amountSql }) => {
    const sums = {
      entryCount: 'count(*)',
      [`${kind}Count`]: 'sum(isEffective)',
      [AMOUNT_COLUMN_BY_KIND[kind]]: `sum(iif(isEffective, ${amountSql}, 0))`,
    };
    const columnsSql = ENTRY_COLUMNS.map((column) => `${sums[column] ?? 0} AS ${column}`);
    const nameSql = keyColumn === 'customerId' ? 'max(customerName)' : 'NULL';
    return `SELECT ${keyColumn} AS id, ${nameSql} AS storedName, ${columnsSql.join(', ')}
      ${sourceSql} GROUP BY 1`;
  });
  return `SELECT id, max(storedName) AS storedName, ${buildSumsSql(ENTRY_COLUMNS)}
    FROM (${armsSql.join(' UNION ALL ')}) GROUP BY id`;
}

function buildLineTotalsByProductSql(request) {
  const armsSql = listLineSources().map(
    (sourceSql) => `
      SELECT productId AS id, sum(${buildLineAmountSql(request)}) AS amount, sum(unitCount) AS qty,
        count(*) AS entryCount
      ${sourceSql} GROUP BY productId`,
  );
  return `SELECT id, ${buildSumsSql(LINE_COLUMNS)} FROM (${armsSql.join(' UNION ALL ')}) GROUP BY id`;
}

/** Returns the totals of each date as JSON, which the summary, the trend and the groups share. */
async function getDailyTotalsJson(database, request) {
  const fieldsSql = ['id', ...ENTRY_COLUMNS].map((column) => `'${column}', ${column}`).join(', ');
  const { json } = await database.getFirst(
    `SELECT json_group_array(json_object(${fieldsSql})) AS json
     FROM (${buildEntryTotalsSql(request, 'date')})`,
    bindActivityFilter(request),
  );
  return json;
}

const DAILY_TOTALS_SQL = `
  SELECT ${['id', ...ENTRY_COLUMNS].map((column) => `value ->> '${column}' AS ${column}`).join(', ')}
  FROM jsonb_each($dailyTotals)`;

async function getSummary(database, parameters) {
  const row = await database.getFirst(
    `SELECT ${buildSumsSql(ENTRY_COLUMNS)} FROM (${DAILY_TOTALS_SQL})`,
    parameters,
  );
  return {
    ...Object.fromEntries(COUNT_COLUMNS.map((column) => [column, row[column] ?? 0])),
    amount: fromScaledInteger(row.amount ?? 0),
    collected: fromScaledInteger(row.collected ?? 0),
  };
}

function getGroups(database, request, { parameters, orderSql }) {
  const { grouping } = request;
  const source = isProductGrouping(grouping)
    ? { totalsSql: buildLineTotalsByProductSql(request), scales: { qty: Scale.quantity } }
    : {
        totalsSql:
          grouping === 'date' ? DAILY_TOTALS_SQL : buildEntryTotalsSql(request, 'customerId'),
        unknownNameSql: 'storedName',
        scales: { collected: Scale.amount },
      };
  return getPageWithTotals(database, {
    rowsSql: buildNamedTotalsSql({ ...source, dimension: grouping, columns: LINE_COLUMNS }),
    orderSql,
    parameters,
    scales: { ...source.scales, amount: Scale.amount },
    extraSums: definePositiveSums('amount'),
  });
}

/**
 * Reports the app's own orders, receipts, remarks and visits without a sale, by `grouping` (date,
 * customer, item or group). `amount` is what was ordered. From `detailLevel` 2 each group has its
 * `entries`, and from 3 each entry has its `lines`. `rankedRows` are the groups by amount.
 */
export async function getActivity(database, request) {
  const { grouping, detailLevel, range, rowLimit } = request;
  const parameters = {
    ...bindActivityFilter(request),
    $dailyTotals: await getDailyTotalsJson(database, request),
    $rowLimit: rowLimit,
  };
  const summary = await getSummary(database, parameters);
  const trend = await sumBuckets(database, {
    dailySql: `SELECT id AS date, amount FROM (${DAILY_TOTALS_SQL})`,
    parameters,
    buckets: splitRange(range),
  });
  const ranking = await getGroups(database, request, {
    parameters,
    orderSql: 'amount DESC, sortKey',
  });
  const { rows, hasMore } =
    grouping === 'date'
      ? await getGroups(database, request, { parameters, orderSql: 'id DESC' })
      : ranking;

  const page =
    detailLevel === 1
      ? { groups: rows, hasMore }
      : await listActivityEntries(database, { request, groups: rows, hasMoreGroups: hasMore });
  return { ...page, summary, trend, rankedRows: ranking.rows, totals: ranking.totals, request };
}
