import { Scale } from '../utils/decimal';
import {
  bindActivityFilter,
  buildLineAmountSql,
  isProductGrouping,
  listEntrySources,
  listLineSources,
} from './activitySql';
import { buildLineTotalsSql } from './orderLineSql';
import { NO_GROUP_ID, ROW_LIMIT_SQL, toDecimalFields } from './reportSql';

const SCALES = { amount: Scale.amount, qty: Scale.quantity };
const IDS_SQL = '(SELECT value FROM json_each($ids))';
const GROUP_INDEXES_SQL =
  'group_indexes AS MATERIALIZED (SELECT key AS groupIndex, value AS groupKey FROM json_each($ids))';
const RECORD_COLUMNS = `customerId, customerCode, customerName, sellerCode, createdAt, status,
  isEditable, isEffective`;

const buildProductKeySql = (grouping, productIdSql) =>
  grouping === 'item'
    ? productIdSql
    : `coalesce((SELECT groupId FROM products WHERE id = ${productIdSql}), '${NO_GROUP_ID}')`;

function buildRecordEntriesSql(request) {
  const keyColumn = request.grouping === 'date' ? 'date' : 'customerId';
  const armsSql = listEntrySources(request).map(
    ({ kind, sourceSql, amountSql, textSql, resolutionSql }) => `
      SELECT '${kind}' AS kind, id, date, ${RECORD_COLUMNS}, ${amountSql} AS amount,
        ${textSql} AS text, ${resolutionSql} AS resolution
      ${sourceSql} AND ${keyColumn} IN ${IDS_SQL}`,
  );
  return `
    WITH ${GROUP_INDEXES_SQL}
    SELECT * FROM (${armsSql.join(' UNION ALL ')}) JOIN group_indexes ON groupKey = ${keyColumn}
    ORDER BY groupIndex, date DESC, createdAt DESC, id ${ROW_LIMIT_SQL}`;
}

/** One entry per order and group, with the amount of the order's lines in that group. */
function buildOrderEntriesSql(request, groupIds) {
  const { grouping } = request;
  let productsSql = `productId IN ${IDS_SQL}`;
  if (grouping === 'group') {
    productsSql = groupIds.includes(NO_GROUP_ID)
      ? 'TRUE'
      : `productId IN (SELECT id FROM products WHERE groupId IN ${IDS_SQL})`;
  }
  const armsSql = listLineSources().map(
    (sourceSql) =>
      `SELECT productId, date, orderId, unitCount, net, tax ${sourceSql} AND ${productsSql}`,
  );
  return `
    WITH ${GROUP_INDEXES_SQL}
    SELECT groupIndex, groupKey, 'order' AS kind, orderId AS id, date, sum(unitCount) AS qty,
      sum(${buildLineAmountSql(request)}) AS amount
    FROM (${armsSql.join(' UNION ALL ')})
    JOIN group_indexes ON groupKey = ${buildProductKeySql(grouping, 'productId')}
    GROUP BY groupIndex, date, orderId ORDER BY groupIndex, date DESC, orderId ${ROW_LIMIT_SQL}`;
}

function bindRecordIds(entries, kind) {
  const ids = entries.filter((entry) => entry.kind === kind).map(({ id }) => id);
  return { $ids: JSON.stringify(ids) };
}

async function listOrderEntries(database, request, { groupIds, parameters }) {
  const entries = await database.getAll(buildOrderEntriesSql(request, groupIds), parameters);
  const orders = await database.getAll(
    `SELECT id, ${RECORD_COLUMNS}, erpNumber AS text FROM orders WHERE id IN ${IDS_SQL}`,
    bindRecordIds(entries, 'order'),
  );
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  return entries.map((entry) => ({ ...ordersById.get(entry.id), ...entry }));
}

/** Returns the order lines and the payments of `entries`, by record id. */
async function getLinesByRecordId(database, request, entries) {
  const { grouping } = request;
  const groupKeySql = isProductGrouping(grouping)
    ? buildProductKeySql(grouping, 'productId')
    : 'NULL';
  const orderLines = await database.getAll(
    `SELECT orderId AS recordId, ${groupKeySql} AS groupKey, productName, unitCount AS qty,
       ${buildLineAmountSql(request)} AS amount
     FROM (${buildLineTotalsSql(`SELECT * FROM orders WHERE id IN ${IDS_SQL}`)})
     ORDER BY lineIndex`,
    bindRecordIds(entries, 'order'),
  );
  const payments = await database.getAll(
    `SELECT receiptId AS recordId, NULL AS groupKey, method, reference, amount
     FROM receipt_payments WHERE receiptId IN ${IDS_SQL}`,
    bindRecordIds(entries, 'receipt'),
  );
  const linesByRecordId = new Map(entries.map(({ id }) => [id, []]));
  for (const line of [...orderLines, ...payments]) {
    linesByRecordId.get(line.recordId).push(toDecimalFields(line, SCALES));
  }
  return linesByRecordId;
}

/** Returns the leading `groups` that together have at least `entryLimit` entries. */
function selectLeadingGroups(groups, entryLimit) {
  let entryCount = 0;
  return groups.filter((group) => {
    const isNeeded = entryCount < entryLimit;
    entryCount += group.entryCount;
    return isNeeded;
  });
}

/** Returns the `groups` of the first `request.rowLimit` entries, each with its `entries`. */
export async function listActivityEntries(database, { request, groups, hasMoreGroups }) {
  const { grouping, detailLevel, rowLimit } = request;
  const leadingGroups = selectLeadingGroups(groups, rowLimit);
  const groupIds = leadingGroups.map(({ id }) => id);
  const parameters = {
    ...bindActivityFilter(request),
    $ids: JSON.stringify(groupIds),
    $rowLimit: rowLimit,
  };
  const rows = isProductGrouping(grouping)
    ? await listOrderEntries(database, request, { groupIds, parameters })
    : await database.getAll(buildRecordEntriesSql(request), parameters);
  const linesByRecordId = detailLevel === 3 && (await getLinesByRecordId(database, request, rows));

  const filledGroups = leadingGroups.map((group) => ({ ...group, entries: [] }));
  for (const { groupIndex, groupKey, ...row } of rows) {
    const isInGroup = (line) => line.groupKey === null || line.groupKey === groupKey;
    filledGroups[groupIndex].entries.push({
      ...toDecimalFields(row, SCALES),
      isEditable: row.isEditable === 1,
      isEffective: row.isEffective === 1,
      lines: linesByRecordId ? linesByRecordId.get(row.id).filter(isInGroup) : [],
    });
  }
  return {
    groups: filledGroups.filter(({ entries }) => entries.length > 0),
    hasMore: hasMoreGroups || leadingGroups.length < groups.length || rows.length === rowLimit,
  };
}
