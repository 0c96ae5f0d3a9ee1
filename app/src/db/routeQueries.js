import { listDueDates } from '../domain/visitSchedule';
import { addCalendarDays } from '../utils/dates';
import { fromScaledInteger } from '../utils/decimal';
import { createSortKey, splitSearchTerms } from '../utils/searchText';
import { buildCustomerOrderSql, CUSTOMER_PAGE_SIZE, listCustomerRows } from './customerRows';
import { buildCompletedVisitsSql, buildDueVisitParameters, DUE_VISITS_SQL } from './dueVisits';

export const VISIT_ORDER_SORT = { field: 'visitOrder', isDescending: false };

/** Returns `[{ id, name, customerCount }]` in natural name order. */
export async function listRoutes(database, { sellerCode = null } = {}) {
  const routes = await database.getAll(
    `SELECT id, name, coalesce(customerCount, 0) AS customerCount FROM routes
     LEFT JOIN (SELECT routeId, count(*) AS customerCount FROM customers GROUP BY routeId)
       ON routeId = id
     WHERE $sellerCode IS NULL OR sellerCode = $sellerCode ORDER BY id`,
    { $sellerCode: sellerCode },
  );
  return routes.sort((left, right) =>
    createSortKey(left.name) < createSortKey(right.name) ? -1 : 1,
  );
}

function listStops(database, { date, routeId, sort = VISIT_ORDER_SORT }) {
  const orderSql =
    sort.field === 'visitOrder'
      ? `stopNumber ${sort.isDescending ? 'DESC' : 'ASC'}`
      : buildCustomerOrderSql(sort);
  return database.getAll(
    `SELECT customerId, searchText, isScheduled, isVisited, sold, collected, noSaleReason,
       row_number() OVER (ORDER BY isScheduled DESC, ${buildCustomerOrderSql(VISIT_ORDER_SORT)})
         AS stopNumber
     FROM (${DUE_VISITS_SQL})
     CROSS JOIN customers ON id = customerId
     LEFT JOIN (
       SELECT customerId, 1 AS isVisited, sum(sold) AS sold, sum(collected) AS collected,
         max(noSaleReason) AS noSaleReason
       FROM (${buildCompletedVisitsSql('date = $from')}) GROUP BY customerId
     ) USING (customerId)
     ORDER BY ${orderSql}`,
    buildDueVisitParameters({ from: date, to: date, routeId }),
  );
}

async function listStopCustomers(database, { stops, today }) {
  const stopById = new Map(stops.map((stop) => [stop.customerId, stop]));
  const customers = await listCustomerRows(database, { customerIds: [...stopById.keys()], today });
  for (const customer of customers) {
    const stop = stopById.get(customer.id);
    customer.stopNumber = stop.stopNumber;
    customer.isScheduled = stop.isScheduled === 1;
    customer.isVisited = stop.isVisited === 1;
    customer.sold = fromScaledInteger(stop.sold);
    customer.collected = fromScaledInteger(stop.collected);
    customer.noSaleReason = stop.noSaleReason;
  }
  return customers;
}

/**
 * Returns the rows of db/customerRows.js for the customers due on `date`, each with stopNumber,
 * isScheduled, isVisited, and that day's sold, collected and noSaleReason (null for none).
 * One-off visits are numbered last. A null `routeId` means every route.
 */
export async function listDueCustomers(database, { date, routeId, today }) {
  return listStopCustomers(database, {
    stops: await listStops(database, { date, routeId }),
    today,
  });
}

/** Returns `{ [date]: dueCount }` for the dates from `from` to `to` that have visits. */
export async function countDueCustomers(database, { from, to, routeId }) {
  const rows = await database.getAll(
    `SELECT date, count(*) AS dueCount FROM (${DUE_VISITS_SQL}) GROUP BY date`,
    buildDueVisitParameters({ from, to, routeId }),
  );
  return Object.fromEntries(rows.map(({ date, dueCount }) => [date, dueCount]));
}

/** Returns the `{ date, dueCount }` of the first day after `date` with visits, or null. */
async function findNextVisitDay(database, { date, routeId }) {
  const schedules = await database.getAll(
    `SELECT DISTINCT visitDay, frequencyWeeks, anchorDate FROM customers
     WHERE $routeId IS NULL OR routeId = $routeId`,
    { $routeId: routeId },
  );
  const { plannedDate } = await database.getFirst(
    `SELECT min(date) AS plannedDate FROM visits
     WHERE date > ? AND outcome = 'planned' AND isEffective
       AND customerId IN (SELECT id FROM customers)`,
    [date],
  );
  const fromDate = addCalendarDays(date, 1);
  const scheduledDates = schedules.flatMap((schedule) => listDueDates(schedule, fromDate, 1));
  const [nextDate] = [...scheduledDates, plannedDate].filter(Boolean).sort();
  if (!nextDate) return null;
  const dueCounts = await countDueCustomers(database, { from: nextDate, to: nextDate, routeId });
  return { date: nextDate, dueCount: dueCounts[nextDate] };
}

/** Sums the day's work for the listed customers and for any other customer of the route. */
async function getDayTotals(database, { date, routeId, customerIds }) {
  const { sold, collected } = await database.getFirst(
    `SELECT sum(sold) AS sold, sum(collected) AS collected
     FROM (${buildCompletedVisitsSql('date = $date')}) LEFT JOIN customers ON id = customerId
     WHERE $routeId IS NULL OR routeId = $routeId
       OR customerId IN (SELECT value FROM json_each($customerIds))`,
    { $date: date, $routeId: routeId, $customerIds: JSON.stringify(customerIds) },
  );
  return { sold: fromScaledInteger(sold ?? 0), collected: fromScaledInteger(collected ?? 0) };
}

/**
 * Returns `{ date, text, customerIds, progress, customers, matchCount }`. `customers` are the first
 * `limit` rows of listDueCustomers that match `text`. A day with nobody due also has `nextVisitDay`
 * and `otherRouteCount`, the customers due that day on other routes.
 */
export async function getRouteDay(
  database,
  { date, routeId = null, today, sort, text = '', limit = CUSTOMER_PAGE_SIZE },
) {
  const stops = await listStops(database, { date, routeId, sort });
  const customerIds = stops.map(({ customerId }) => customerId);
  const terms = splitSearchTerms(text);
  const matches = stops.filter(({ searchText }) =>
    terms.every((term) => searchText.includes(term)),
  );
  const day = {
    date,
    text,
    customerIds,
    progress: {
      dueCount: stops.length,
      visitedCount: stops.filter(({ isVisited }) => isVisited).length,
      ...(await getDayTotals(database, { date, routeId, customerIds })),
    },
    customers: await listStopCustomers(database, { stops: matches.slice(0, limit), today }),
    matchCount: matches.length,
  };
  if (stops.length > 0) return day;

  const nextVisitDay = await findNextVisitDay(database, { date, routeId });
  const dueCounts = await countDueCustomers(database, { from: date, to: date });
  return { ...day, nextVisitDay, otherRouteCount: dueCounts[date] ?? 0 };
}
