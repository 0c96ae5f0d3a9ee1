import Big from 'big.js';

import { addCalendarDays, countDaysBetween, toCalendarDate } from './dates';
import { roundDecimal, Scale } from './decimal';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
};
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const REFERENCE_MONDAY = '2024-01-01';

/**
 * Creates the display formatters for a locale and a currency. Decimal strings become numbers only
 * here, after all arithmetic. `currency` is undefined until the first sync.
 */
export function createFormatter({ locale, currency }) {
  const currencyOptions = currency ? { style: 'currency', currency } : {};
  const createNumberFormat = (minimumFractionDigits, maximumFractionDigits, options) =>
    new Intl.NumberFormat(locale, { ...options, minimumFractionDigits, maximumFractionDigits });

  const moneyFormat = createNumberFormat(2, Scale.amount, currencyOptions);
  const wholeMoneyFormat = createNumberFormat(0, 0, currencyOptions);
  const priceFormat = createNumberFormat(2, Scale.price, currencyOptions);
  const numberFormat = createNumberFormat(0, Scale.quantity);
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });
  const decimalSeparator = numberFormat.format(1.5).includes(',') ? ',' : '.';
  const dateFormats = {};

  function formatDate(date, style = 'short') {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(new Date(date));
  }

  /** "Today", "Tomorrow", "Yesterday", else the date, with its year when that is not today's. */
  function formatRelativeDate(date, today, style = 'short') {
    const needsYear = style === 'short' && date.slice(0, 4) !== today.slice(0, 4);
    return (
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
      formatDate(date, needsYear ? 'medium' : style)
    );
  }

  const formatTime = (instant) => timeFormat.format(new Date(instant));

  return {
    currencySymbol: wholeMoneyFormat.format(0).replace(/[\p{N}\s]/gu, ''),
    formatMoney: (amount) => moneyFormat.format(Number(amount)),
    formatWholeMoney: (amount) => wholeMoneyFormat.format(Number(roundDecimal(amount, 0))),
    formatPrice: (price) => priceFormat.format(Number(price)),
    formatNumber: (value) => numberFormat.format(Number(value)),
    formatDistance: (kilometres) =>
      kilometres < 0.995
        ? `${Math.round(kilometres * 100) * 10} m`
        : `${numberFormat.format(Number(kilometres.toFixed(1)))} km`,
    /** `percentage` is out of 100. */
    formatPercent: (percentage, scale = 1) =>
      `${numberFormat.format(Number(roundDecimal(percentage, scale)))}%`,
    /** Text for an editable field: no grouping, and at least `minimumScale` decimals. */
    formatDecimalInput(value, minimumScale = 0) {
      const decimal = Big(value);
      const fitsMinimumScale = decimal.round(minimumScale).eq(decimal);
      const text = fitsMinimumScale ? decimal.toFixed(minimumScale) : decimal.toFixed();
      return text.replace('.', decimalSeparator);
    },
    formatDate,
    formatRelativeDate,
    /** `weekday` is 1 for Monday to 7 for Sunday. */
    formatWeekday: (weekday, style = 'weekdayLong') =>
      formatDate(addCalendarDays(REFERENCE_MONDAY, weekday - 1), style),
    formatTime,
    formatInstant: (instant, today) =>
      `${formatRelativeDate(toCalendarDate(new Date(instant)), today)}, ${formatTime(instant)}`,
  };
}
