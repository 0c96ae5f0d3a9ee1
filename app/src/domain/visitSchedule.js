import { fromDayNumber, getWeekday, toDayNumber } from '../utils/dates';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MISSED_VISIT_WINDOW_DAYS = 14;

/**
 * Returns `{ firstDueDay, cycleDays }`, or null for an incomplete or invalid schedule. The first
 * `visitDay` on or after the anchor lies in week 0, so every due day is a whole cycle after it.
 */
export function getVisitCycle({ visitDay, frequencyWeeks, anchorDate }) {
  const anchorDay = toDayNumber(anchorDate);
  const isValid =
    WEEKDAYS.includes(visitDay) &&
    Number.isInteger(frequencyWeeks) &&
    frequencyWeeks >= 1 &&
    Number.isInteger(anchorDay);
  if (!isValid) return null;
  return {
    firstDueDay: anchorDay + ((visitDay - getWeekday(anchorDate) + 7) % 7),
    cycleDays: frequencyWeeks * 7,
  };
}

/** Returns the first `count` due dates on or after `fromDate`; none without a valid schedule. */
export function listDueDates(schedule, fromDate, count) {
  const cycle = getVisitCycle(schedule);
  if (!cycle) return [];
  const { firstDueDay, cycleDays } = cycle;
  const pastCycleCount = Math.max(0, Math.ceil((toDayNumber(fromDate) - firstDueDay) / cycleDays));
  return Array.from({ length: count }, (_, index) =>
    fromDayNumber(firstDueDay + (pastCycleCount + index) * cycleDays),
  );
}

export function isCustomerDue(schedule, date) {
  return listDueDates(schedule, date, 1)[0] === date;
}

/** Returns the next `count` dates of the schedule and of the customer's `plannedDates`. */
export function listNextVisitDates(customer, fromDate, count) {
  const plannedDates = customer.plannedDates.filter((date) => date >= fromDate);
  const dates = new Set([...listDueDates(customer, fromDate, count), ...plannedDates]);
  return [...dates].sort().slice(0, count);
}

/**
 * Returns the state of the visit due on `date`: done, late (visited on a later date), missed or
 * due. `visitedDates` are the customer's dates with a visit or a sale, from `date` onwards.
 */
export function getVisitState({ date, today, visitedDates }) {
  if (visitedDates.includes(date)) return 'done';
  if (date >= today) return 'due';
  return visitedDates.some((visitedDate) => visitedDate > date) ? 'late' : 'missed';
}

export function describeFrequency(frequencyWeeks) {
  return frequencyWeeks === 1 ? 'Weekly' : `Every ${frequencyWeeks} weeks`;
}
