import { MISSED_VISIT_WINDOW_DAYS } from '../domain/visitSchedule';
import { addCalendarDays } from '../utils/dates';
import { CUSTOMER_PAGE_SIZE } from './customerRows';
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
 * Returns `{ customers, missedCount }`: the `limit` oldest `{ id, code, name, town, missedDate }`
 * whose latest due visit was missed. A customer due `today` is on the route already and is left out.
 */
export async function getMissedVisits(database, { today, routeId, limit = CUSTOMER_PAGE_SIZE }) {
  const from = addCalendarDays(today, -MISSED_VISIT_WINDOW_DAYS);
  const customers = await database.getAll(
    `WITH unsold AS MATERIALIZED (
       SELECT customerId AS missedId, missedDate
       FROM (SELECT customerId, max(date) AS missedDate FROM (${DUE_VISITS_SQL}) GROUP BY customerId)
       CROSS JOIN customer_summaries USING (customerId)
       WHERE missedDate < $to AND missedDate > lastInvoicedDate
     ),
     missed AS MATERIALIZED (
       SELECT * FROM unsold
       WHERE NOT EXISTS (${buildCompletedVisitsSql('customerId = missedId AND date >= missedDate')})
     )
     SELECT id, code, name, town, missedDate, (SELECT count(*) FROM missed) AS missedCount
     FROM missed CROSS JOIN customers ON id = missedId
     ORDER BY missedDate, visitOrder, codeSortKey LIMIT CAST($limit AS INTEGER)`,
    { ...buildDueVisitParameters({ from, to: today, routeId }), $limit: limit },
  );
  return { customers, missedCount: customers[0]?.missedCount ?? 0 };
}
