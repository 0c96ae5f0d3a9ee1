import { fromScaledInteger } from '../utils/decimal';
import { buildCustomerBalancesSql } from './customerBalances';

/** The rows that raise the remark, warning and incident alerts, as `<table> WHERE <condition>`. */
export const OPEN_RECORD_SOURCES = {
  remark: 'remarks WHERE TRUE',
  warning: 'warnings WHERE isOpen',
  incident: 'incidents WHERE isOpen AND resolution IS NULL',
};

export const CUSTOMER_PAGE_SIZE = 30;

const SORT_KEYS = {
  visitOrder: ['routeId', 'visitDay', 'visitOrder'],
  code: ['codeSortKey'],
  name: ['nameSortKey'],
  town: ['townSortKey'],
};

/** Returns ORDER BY terms over `customers`. Missing values come last; ties break by code. */
export function buildCustomerOrderSql({ field, isDescending }) {
  const direction = isDescending ? 'DESC' : 'ASC';
  const terms = SORT_KEYS[field].map(
    (key) => `nullif(customers.${key}, '') ${direction} NULLS LAST`,
  );
  return [...terms, 'customers.codeSortKey', 'customers.id'].join(', ');
}

const IS_LISTED_SQL = 'customerId IN (SELECT value FROM json_each($customerIds))';

const buildOpenCountJoinSql = (type) => `
  LEFT JOIN (
    SELECT customerId, count(*) AS ${type}Count
    FROM ${OPEN_RECORD_SOURCES[type]} AND ${IS_LISTED_SQL} GROUP BY customerId
  ) USING (customerId)`;

const CUSTOMER_ROWS_SQL = `
  SELECT id, code, name, town, postalAddress, lat, lng, openHours, visitDay, frequencyWeeks,
    anchorDate, hasPromotion, hasClearance, openDebt, overdue, plannedDates,
    coalesce(
      (SELECT date FROM orders
       WHERE customerId = customers.id AND date > lastInvoicedDate AND isEffective
       ORDER BY date DESC LIMIT 1),
      nullif(lastInvoicedDate, '')) AS lastSaleDate,
    coalesce(remarkCount, 0) AS remarkCount,
    coalesce(warningCount, 0) AS warningCount,
    coalesce(incidentCount, 0) AS incidentCount
  FROM (SELECT key AS rowIndex, value AS listedId FROM json_each($customerIds))
  CROSS JOIN customers ON id = listedId
  CROSS JOIN customer_summaries ON customerId = id
  LEFT JOIN (${buildCustomerBalancesSql(IS_LISTED_SQL)}) USING (customerId)
  LEFT JOIN (
    SELECT customerId, group_concat(date) AS plannedDates FROM visits
    WHERE isEffective AND outcome = 'planned' AND date >= $today AND ${IS_LISTED_SQL}
    GROUP BY customerId
  ) USING (customerId)
  ${Object.keys(OPEN_RECORD_SOURCES).map(buildOpenCountJoinSql).join('')}
  ORDER BY rowIndex`;

/** Returns what a list row and its alerts need, in the order of `customerIds`. */
export async function listCustomerRows(database, { customerIds, today }) {
  const rows = await database.getAll(CUSTOMER_ROWS_SQL, {
    $customerIds: JSON.stringify(customerIds),
    $today: today,
  });
  for (const row of rows) {
    row.openDebt = fromScaledInteger(row.openDebt ?? 0);
    row.overdue = fromScaledInteger(row.overdue ?? 0);
    row.plannedDates = row.plannedDates?.split(',') ?? [];
  }
  return rows;
}
