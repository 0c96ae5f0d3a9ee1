import { MAX_DAYS_WITHOUT_SALE } from '../domain/customerAlerts';
import { isClosedAllDay, isClosedAt } from '../domain/openHours';
import { addCalendarDays } from '../utils/dates';
import { splitSearchTerms } from '../utils/searchText';
import { buildCustomerBalancesSql } from './customerBalances';
import {
  buildCustomerOrderSql,
  CUSTOMER_PAGE_SIZE,
  listCustomerRows,
  OPEN_RECORD_SOURCES,
} from './customerRows';
import { listRoutes } from './routeQueries';

export const NAME_SORT = { field: 'name', isDescending: false };
/** The `visitDay` filter value that selects customers without a valid schedule. */
export const UNSCHEDULED_VISIT_DAY = 0;

const SELLER_SCOPE_SQL = '($sellerCode IS NULL OR sellerCode = $sellerCode)';

const buildIsAnySql = (valueSql, name) => `${valueSql} IN (SELECT value FROM json_each($${name}))`;
const buildSummarySql = (condition) =>
  `id IN (SELECT customerId FROM customer_summaries WHERE ${condition})`;

const FILTER_VALUE_SQL = {
  routeId: 'routeId',
  visitDay: `iif(EXISTS (SELECT 1 FROM visit_cycles
    WHERE visit_cycles.visitDay = customers.visitDay AND customerId = id),
    visitDay, ${UNSCHEDULED_VISIT_DAY})`,
  frequencyWeeks: 'frequencyWeeks',
  town: 'town',
};

// An unpaid invoice past its date settles the question unless something adjusts the balance, so
// the costly exact balance is computed only for the few adjusted customers.
const ADJUSTED_CUSTOMERS_SQL = `
  SELECT customerId FROM customer_summaries WHERE hasAdjustments
  UNION SELECT customerId FROM outbox WHERE kind = 'receipt'`;
const IS_OVERDUE_SQL = `(${buildSummarySql('oldestDueDate < $today')} AND (
  id NOT IN (${ADJUSTED_CUSTOMERS_SQL})
  OR id IN (
    SELECT customerId
    FROM (${buildCustomerBalancesSql(`customerId IN (${ADJUSTED_CUSTOMERS_SQL})`)})
    WHERE overdue > 0)))`;

/** Opening hours are parsed in JavaScript, so SQL receives the texts that raise the alert. */
async function buildClosedCondition(database, name, isClosed) {
  const rows = await database.getAll('SELECT DISTINCT openHours FROM customers');
  const closedTexts = rows.map(({ openHours }) => openHours).filter(isClosed);
  return { sql: buildIsAnySql('openHours', name), [`$${name}`]: JSON.stringify(closedTexts) };
}

/** A condition is `{ sql, ...bindParameters }`. */
async function buildAlertCondition(database, type, { today, minuteOfDay }) {
  switch (type) {
    case 'hours':
      return buildClosedCondition(database, type, (text) => isClosedAt(text, today, minuteOfDay));
    case 'days':
      return buildClosedCondition(database, type, (text) => isClosedAllDay(text, today));
    case 'overdue':
      return { sql: IS_OVERDUE_SQL, $today: today };
    case 'lastSale':
      return {
        sql: `(${buildSummarySql('lastInvoicedDate < $recentFrom')}
          AND id NOT IN (SELECT customerId FROM orders WHERE isEffective AND date >= $recentFrom))`,
        $recentFrom: addCalendarDays(today, -MAX_DAYS_WITHOUT_SALE),
      };
    case 'promotion':
      return { sql: buildSummarySql('hasPromotion') };
    case 'clearance':
      return { sql: buildSummarySql('hasClearance') };
    default:
      return { sql: `id IN (SELECT customerId FROM ${OPEN_RECORD_SOURCES[type]})` };
  }
}

function joinConditions(conditions, operator) {
  const sql = `(${conditions.map((condition) => condition.sql).join(` ${operator} `)})`;
  return Object.assign({}, ...conditions, { sql });
}

async function buildSearchCondition(database, { text, filters, sellerCode, ...localTime }) {
  const { alertType: alertTypes = [], ...valueFilters } = filters;
  const alertConditions = await Promise.all(
    alertTypes.map((type) => buildAlertCondition(database, type, localTime)),
  );
  const conditions = [
    { sql: SELLER_SCOPE_SQL, $sellerCode: sellerCode },
    ...splitSearchTerms(text).map((term, index) => ({
      sql: `instr(searchText, $term${index})`,
      [`$term${index}`]: term,
    })),
    ...Object.entries(valueFilters)
      .filter(([, values]) => values.length > 0)
      .map(([name, values]) => ({
        sql: buildIsAnySql(FILTER_VALUE_SQL[name], name),
        [`$${name}`]: JSON.stringify(values),
      })),
  ];
  if (alertConditions.length > 0) conditions.push(joinConditions(alertConditions, 'OR'));
  return joinConditions(conditions, 'AND');
}

/**
 * Returns `{ customers, matchCount, totalCount }` with the first `limit` matches. `filters` maps
 * routeId, visitDay, frequencyWeeks, town and alertType to arrays; a customer must match one value
 * of every non-empty array. Only the hours alert reads `minuteOfDay`.
 */
export async function searchCustomers(
  database,
  {
    text = '',
    filters = {},
    sellerCode = null,
    sort = NAME_SORT,
    limit = CUSTOMER_PAGE_SIZE,
    today,
    minuteOfDay,
  },
) {
  const { sql, ...parameters } = await buildSearchCondition(database, {
    text,
    filters,
    sellerCode,
    today,
    minuteOfDay,
  });
  // One statement evaluates the filters once for both the page and the count.
  const { idsJson, matchCount, totalCount } = await database.getFirst(
    `WITH matches AS MATERIALIZED (SELECT rowid AS matchRowId FROM customers WHERE ${sql})
     SELECT
       (SELECT json_group_array(id) FROM (
         SELECT id FROM matches CROSS JOIN customers ON customers.rowid = matchRowId
         ORDER BY ${buildCustomerOrderSql(sort)} LIMIT CAST($limit AS INTEGER))) AS idsJson,
       (SELECT count(*) FROM matches) AS matchCount,
       (SELECT count(*) FROM customers WHERE ${SELLER_SCOPE_SQL}) AS totalCount`,
    { ...parameters, $limit: limit },
  );
  const customers = await listCustomerRows(database, { customerIds: JSON.parse(idsJson), today });
  return { customers, matchCount, totalCount };
}

/** Returns the `{ routes, frequencies, towns }` that occur in the portfolio. */
export async function getCustomerFilterValues(database, { sellerCode = null }) {
  async function listDistinctValues(column, condition, orderSql) {
    const rows = await database.getAll(
      `SELECT ${column} AS value FROM customers WHERE ${SELLER_SCOPE_SQL} AND ${condition}
       GROUP BY ${column} ORDER BY ${orderSql}`,
      { $sellerCode: sellerCode },
    );
    return rows.map(({ value }) => value);
  }
  return {
    routes: await listRoutes(database, { sellerCode }),
    frequencies: await listDistinctValues(
      'frequencyWeeks',
      'frequencyWeeks >= 1',
      'frequencyWeeks',
    ),
    towns: await listDistinctValues('town', "town != ''", 'townSortKey'),
  };
}
