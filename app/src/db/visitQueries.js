import { MISSED_VISIT_WINDOW_DAYS } from '../domain/visitSchedule';
import { addCalendarDays } from '../utils/dates';
import { buildCompletedVisitsSql, buildDueVisitParameters, DUE_VISITS_SQL } from './dueVisits';

/** Returns the customer's `[{ id, date, outcome, reason }]` from `from` onwards, in date order. */
export function listCustomerVisits(database, { customerId, from }) {
  return database.getAll(
    `SELECT id, date, outcome, reason FROM visits
     WHERE customerId = ? AND date >= ? AND isEffective ORDER BY date, id`,
    [customerId, from],
  );
}

/**
 * Returns `[{ id, code, name, town, missedDate }]`, oldest first, for the customers whose latest
 * due visit was missed. A customer who is due `today` is already on the route and is left out.
 */
export function listMissedVisits(database, { today, routeId }) {
  const from = addCalendarDays(today, -MISSED_VISIT_WINDOW_DAYS);
  return database.getAll(
    `SELECT id, code, name, town, missedDate
     FROM (SELECT customerId, max(date) AS missedDate FROM (${DUE_VISITS_SQL}) GROUP BY customerId)
     CROSS JOIN customer_summaries USING (customerId)
     CROSS JOIN customers ON id = customerId
     LEFT JOIN (
       SELECT customerId, max(date) AS lastVisitDate
       FROM (${buildCompletedVisitsSql('date >= $from')}) GROUP BY customerId
     ) USING (customerId)
     WHERE missedDate < $to AND missedDate > lastInvoicedDate
       AND missedDate > coalesce(lastVisitDate, '')
     ORDER BY missedDate, visitOrder, codeSortKey`,
    buildDueVisitParameters({ from, to: today, routeId }),
  );
}

/**
 * Returns `[{ sellerCode, dueCount, visitedCount, orderedCount }]`: the visits due from `from` to
 * `to`, and how many of them were made, and ended in an order, on their date.
 */
export function getVisitCoverage(database, { from, to }) {
  return database.getAll(
    `SELECT sellerCode, count(*) AS dueCount, count(isVisited) AS visitedCount,
       count(sold) AS orderedCount
     FROM (${DUE_VISITS_SQL})
     CROSS JOIN customers ON id = customerId
     LEFT JOIN (
       SELECT customerId, date, 1 AS isVisited, sum(sold) AS sold
       FROM (${buildCompletedVisitsSql('date BETWEEN $from AND $to')}) GROUP BY customerId, date
     ) USING (customerId, date)
     GROUP BY sellerCode ORDER BY sellerCode`,
    buildDueVisitParameters({ from, to }),
  );
}
