import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a YYYY-MM-DD string. Day arithmetic runs in UTC, which has no daylight saving.
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the local calendar date of a Date. */
export function toCalendarDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns a Date at the local start of a calendar date. */
export function parseCalendarDate(date) {
  return parseISO(date);
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber) {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addCalendarDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the end of a shorter month. */
export function addCalendarMonths(date, monthCount) {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date) {
  return addCalendarDays(date, 1 - getWeekday(date));
}
