import { fromDayNumber, getWeekday, toDayNumber } from '../utils/dates';

const IS_SCHEDULED_SQL = `dayNumber >= firstDueDay AND (dayNumber - firstDueDay) % cycleDays = 0
  AND ($routeId IS NULL OR routeId = $routeId)`;

/**
 * Selects the distinct (date, customerId) of every scheduled or planned visit from $from to $to.
 * `isScheduled` is 0 for a one-off visit, which belongs to every route because the seller chose it.
 */
export const DUE_VISITS_SQL = `
  WITH days AS MATERIALIZED (
    SELECT value ->> 0 AS date, value ->> 1 AS dayNumber, value ->> 2 AS weekday
    FROM json_each($days)
  )
  SELECT date, customerId, 1 AS isScheduled
  FROM days CROSS JOIN visit_cycles ON visitDay = weekday
  WHERE ${IS_SCHEDULED_SQL}
  UNION ALL
  SELECT DISTINCT date, customerId, 0 FROM visits AS planned
  WHERE date BETWEEN $from AND $to AND date IN (SELECT date FROM days)
    AND outcome = 'planned' AND isEffective
    AND EXISTS (SELECT 1 FROM customers WHERE id = planned.customerId)
    AND NOT EXISTS (
      SELECT 1 FROM days CROSS JOIN visit_cycles ON visitDay = weekday
      WHERE days.date = planned.date AND customerId = planned.customerId
        AND ${IS_SCHEDULED_SQL})`;

/** Returns the bind parameters of DUE_VISITS_SQL. A null `routeId` means every route. */
export function buildDueVisitParameters({ from, to, routeId = null, dayStep = 1 }) {
  const days = [];
  for (let day = toDayNumber(from), lastDay = toDayNumber(to); day <= lastDay; day += dayStep) {
    const date = fromDayNumber(day);
    days.push([date, day, getWeekday(date)]);
  }
  return { $days: JSON.stringify(days), $from: from, $to: to, $routeId: routeId };
}

/**
 * Selects one row for each order, receipt and no-sale visit that meets `condition`: customerId,
 * date, and one non-null column of sold, collected (scaled amounts) and noSaleReason.
 */
export function buildCompletedVisitsSql(condition) {
  return `
    SELECT customerId, date, totalNet + totalTax AS sold, NULL AS collected, NULL AS noSaleReason
    FROM orders WHERE isEffective AND ${condition}
    UNION ALL
    SELECT customerId, date, NULL, total, NULL FROM receipts WHERE isEffective AND ${condition}
    UNION ALL
    SELECT customerId, date, NULL, NULL, reason FROM visits
    WHERE isEffective AND outcome = 'noSale' AND ${condition}`;
}
