import { getVisitState } from '../domain/visitSchedule';
import { addCalendarDays, getWeekday } from '../utils/dates';
import { buildCustomerOrderSql } from './customerRows';
import { buildCompletedVisitsSql, buildDueVisitParameters, DUE_VISITS_SQL } from './dueVisits';
import { VISIT_ORDER_SORT } from './routeQueries';

export const PLAN_WEEK_COUNT = 4;

const PLAN_ROWS_SQL = `
  WITH due AS MATERIALIZED (
    SELECT customerId, group_concat(date) AS dueDates FROM (${DUE_VISITS_SQL}) GROUP BY customerId
  ),
  scheduled AS MATERIALIZED (
    SELECT customerId FROM visit_cycles
    WHERE visitDay = $weekday AND ($routeId IS NULL OR routeId = $routeId)
  )
  SELECT id, name, frequencyWeeks, dueDates, visitedDates, lastInvoicedDate,
    id IN scheduled AS isScheduled,
    (SELECT group_concat(DISTINCT date) FROM sale_history
     WHERE customerId = customers.id AND kind = 'sale' AND qty > 0 AND date >= $from) AS saleDates
  FROM (SELECT customerId FROM scheduled UNION SELECT customerId FROM due)
  CROSS JOIN customers ON id = customerId
  CROSS JOIN customer_summaries USING (customerId)
  LEFT JOIN due USING (customerId)
  LEFT JOIN (
    SELECT customerId, group_concat(DISTINCT date) AS visitedDates
    FROM (${buildCompletedVisitsSql('date >= $from')}) GROUP BY customerId
  ) USING (customerId)
  ORDER BY isScheduled DESC, ${buildCustomerOrderSql(VISIT_ORDER_SORT)}`;

const splitDates = (text) => text?.split(',') ?? [];

function toPlanRow(row, { dates, today }) {
  const dueDates = splitDates(row.dueDates);
  const visitedDates = [
    ...splitDates(row.visitedDates),
    ...splitDates(row.saleDates),
    row.lastInvoicedDate,
  ];
  return {
    id: row.id,
    name: row.name,
    frequencyWeeks: row.isScheduled ? row.frequencyWeeks : null,
    states: dates.map((date) =>
      dueDates.includes(date) ? getVisitState({ date, today, visitedDates }) : 'notDue',
    ),
  };
}

/**
 * Returns `{ dates, rows, dueCounts }` for the weekday of `from` in PLAN_WEEK_COUNT weeks. A row
 * has one state for each date; its frequencyWeeks is null when it has only one-off visits there.
 */
export async function getVisitPlan(database, { from, routeId, today }) {
  const dates = Array.from({ length: PLAN_WEEK_COUNT }, (_, index) =>
    addCalendarDays(from, 7 * index),
  );
  const storedRows = await database.getAll(PLAN_ROWS_SQL, {
    ...buildDueVisitParameters({ from, to: dates.at(-1), routeId, dayStep: 7 }),
    $weekday: getWeekday(from),
  });
  const rows = storedRows.map((row) => toPlanRow(row, { dates, today }));
  const dueCounts = dates.map(
    (_, index) => rows.filter(({ states }) => states[index] !== 'notDue').length,
  );
  return { dates, rows, dueCounts };
}
