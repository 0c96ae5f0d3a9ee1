import { addCalendarDays, addCalendarMonths, countDaysBetween, getWeekStart } from '../utils/dates';

// A period is `{ preset }`, or `{ preset: 'custom', from, to }`. A range is `{ from, to }`, inclusive.
export const MONTHS_BY_PRESET = { '1M': 1, '2M': 2, '3M': 3, '6M': 6 };

const MAX_DAILY_BUCKETS = 31;
const MAX_WEEKLY_DAYS = 371;
const MAX_MONTHLY_BUCKETS = 36;
const DAYS_PER_MONTH = 30.44;

export const createCustomPeriod = ({ from, to }) => ({ preset: 'custom', from, to });

const countRangeDays = ({ from, to }) => countDaysBetween(from, to) + 1;

/** Returns the `range` of `period` on `today`, and the `previousRange` that it is compared with. */
export function resolvePeriod({ preset, from, to }, today) {
  if (preset === 'custom') {
    const previousFrom = addCalendarDays(from, -countRangeDays({ from, to }));
    return {
      range: { from, to },
      previousRange: { from: previousFrom, to: addCalendarDays(from, -1) },
    };
  }
  if (preset === 'year') {
    const createYearToDate = (date) => ({ from: `${date.slice(0, 4)}-01-01`, to: date });
    return {
      range: createYearToDate(today),
      previousRange: createYearToDate(addCalendarMonths(today, -12)),
    };
  }
  const monthCount = MONTHS_BY_PRESET[preset];
  const previousTo = addCalendarMonths(today, -monthCount);
  const previousFrom = addCalendarDays(addCalendarMonths(today, -2 * monthCount), 1);
  return {
    range: { from: addCalendarDays(previousTo, 1), to: today },
    previousRange: { from: previousFrom, to: previousTo },
  };
}

/** Returns the message that refuses a custom range, or null. */
export function validateRange({ from, to }) {
  return to < from ? 'The end date cannot be before the start date.' : null;
}

export function listRangeShortcuts(today) {
  const monthStart = `${today.slice(0, 7)}-01`;
  const lastMonth = {
    from: addCalendarMonths(monthStart, -1),
    to: addCalendarDays(monthStart, -1),
  };
  return [
    { title: 'Today', range: { from: today, to: today } },
    { title: 'This week', range: { from: getWeekStart(today), to: today } },
    { title: 'This month', range: { from: monthStart, to: today } },
    { title: 'Last month', range: lastMonth },
  ];
}

/** The count is rounded, so the last bucket is never a fragment that would chart as a drop. */
function chooseBucketStep(dayCount) {
  if (dayCount <= MAX_DAILY_BUCKETS) return { count: dayCount, addSteps: addCalendarDays };
  if (dayCount <= MAX_WEEKLY_DAYS) {
    const addSteps = (date, stepCount) => addCalendarDays(date, 7 * stepCount);
    return { count: Math.round(dayCount / 7), addSteps };
  }
  const monthsPerStep = Math.ceil(dayCount / DAYS_PER_MONTH / MAX_MONTHLY_BUCKETS);
  const addSteps = (date, stepCount) => addCalendarMonths(date, monthsPerStep * stepCount);
  return { count: Math.round(dayCount / DAYS_PER_MONTH / monthsPerStep), addSteps };
}

/**
 * Splits `range` into consecutive ranges of a day, a week or months. The step and the count follow
 * `referenceRange`, so that the buckets of a previous period pair with the current ones by index.
 */
export function splitRange(range, referenceRange = range) {
  const { count, addSteps } = chooseBucketStep(countRangeDays(referenceRange));
  const starts = Array.from({ length: count }, (_, index) => addSteps(range.from, index)).filter(
    (start) => start <= range.to,
  );
  return starts.map((from, index) => ({
    from,
    to: index + 1 < starts.length ? addCalendarDays(starts[index + 1], -1) : range.to,
  }));
}
