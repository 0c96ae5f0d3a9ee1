import { countDaysBetween } from '../utils/dates';
import { findNextOpening, isClosedAllDay, isClosedAt } from './openHours';
import { listNextVisitDates } from './visitSchedule';

export const MAX_DAYS_WITHOUT_SALE = 30;

function getDaysAlert(customer, { date, includesNotDue }) {
  const isClosed = isClosedAllDay(customer.openHours, date);
  if (!isClosed && !includesNotDue) return null;
  const nextDates = listNextVisitDates(customer, date, 2);
  if (!isClosed && nextDates[0] === date) return null;
  const nextVisitDate = nextDates.find((nextDate) => nextDate > date) ?? null;
  return { type: 'days', date, isClosed, nextVisitDate };
}

function getHoursAlert({ openHours }, { date, today, minuteOfDay }) {
  if (date !== today || !isClosedAt(openHours, today, minuteOfDay)) return null;
  return { type: 'hours', nextOpening: findNextOpening(openHours, today, minuteOfDay) };
}

function getLastSaleAlert({ lastSaleDate }, { today }) {
  const dayCount = lastSaleDate && countDaysBetween(lastSaleDate, today);
  const isRecent = lastSaleDate && dayCount <= MAX_DAYS_WITHOUT_SALE;
  return isRecent ? null : { type: 'lastSale', lastSaleDate, dayCount };
}

/**
 * Returns the alerts of a row from db/customerRows.js, most urgent first, each `{ type, ... }`.
 * `date` is the route day being shown. `includesNotDue` raises Days when no visit is due on it.
 */
export function listCustomerAlerts(customer, { today, minuteOfDay, date = today, includesNotDue }) {
  const context = { today, minuteOfDay, date, includesNotDue };
  const getCountAlert = (type, count) => count > 0 && { type, count };
  return [
    customer.overdue !== '0.00' && { type: 'overdue', amount: customer.overdue },
    getCountAlert('warning', customer.warningCount),
    getCountAlert('incident', customer.incidentCount),
    getHoursAlert(customer, context),
    getDaysAlert(customer, context),
    getLastSaleAlert(customer, context),
    customer.hasPromotion && { type: 'promotion' },
    customer.hasClearance && { type: 'clearance' },
    getCountAlert('remark', customer.remarkCount),
  ].filter(Boolean);
}
