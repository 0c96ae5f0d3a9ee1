import { toDayNumber } from '../utils/dates';
import { buildCompletedVisitsSql } from './dueVisits';

const PERIOD_SQL = 'date BETWEEN $from AND $to';

/** Counts a cycle's visits up to a day number, so that a long period costs no more than a short one. */
function buildScheduledCountSql(daySql) {
  return `max(0, (CAST(${daySql} AS INTEGER) - firstDueDay + cycleDays) / cycleDays)`;
}

const SCHEDULED_SQL = `
  SELECT sellerCode, 0 AS visitedCount, 0 AS orderedCount,
    ${buildScheduledCountSql('$toDay')} - ${buildScheduledCountSql('$fromDay - 1')} AS dueCount
  FROM visit_cycles CROSS JOIN customers ON id = customerId`;

// One row for each customer and date with a completed or a planned visit.
const RECORDED_SQL = `
  SELECT customerId, unixepoch(date) / 86400 AS dayNumber, max(isPlanned) AS isPlanned,
    NOT min(isPlanned) AS isVisited, count(sold) > 0 AS isOrdered
  FROM (
    SELECT customerId, date, 0 AS isPlanned, sold FROM (${buildCompletedVisitsSql(PERIOD_SQL)})
    UNION ALL
    SELECT customerId, date, 1, NULL FROM visits
    WHERE outcome = 'planned' AND isEffective AND ${PERIOD_SQL}
  ) GROUP BY date, customerId`;

const IS_SCHEDULED_SQL =
  'coalesce(dayNumber >= firstDueDay AND (dayNumber - firstDueDay) % cycleDays = 0, 0)';

/**
 * Returns `[{ sellerCode, dueCount, visitedCount, orderedCount }]`: the scheduled and one-off visits
 * from `from` to `to`, and how many of them were made, and ended in an order, on their date.
 */
export function getVisitCoverage(database, { from, to }) {
  return database.getAll(
    `SELECT sellerCode, sum(dueCount) AS dueCount, sum(visitedCount) AS visitedCount,
       sum(orderedCount) AS orderedCount
     FROM (
       ${SCHEDULED_SQL}
       UNION ALL
       SELECT sellerCode, isVisited, isOrdered, NOT ${IS_SCHEDULED_SQL}
       FROM (${RECORDED_SQL}) AS recorded
       CROSS JOIN customers ON id = recorded.customerId
       LEFT JOIN visit_cycles AS cycles
         ON cycles.visitDay = customers.visitDay AND cycles.customerId = id
       WHERE isPlanned OR ${IS_SCHEDULED_SQL}
     ) GROUP BY sellerCode ORDER BY sellerCode`,
    { $from: from, $to: to, $fromDay: toDayNumber(from), $toDay: toDayNumber(to) },
  );
}
