import { addCalendarDays, getWeekday } from '../utils/dates';

const MINUTES_PER_DAY = 1440;
const DAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const ALL_DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

// Customers share few distinct texts, and the list filters read all of them on each keystroke.
const weekByText = new Map();

function parseDayIndex(text) {
  return text.length < 2 ? -1 : DAY_NAMES.findIndex((name) => name.startsWith(text));
}

/** Parses "mo" or "fr-mo". */
function parseDayRange(text) {
  const bounds = text.split('-').map(parseDayIndex);
  if (bounds.length > 2 || bounds.includes(-1)) return null;
  const [first, last = first] = bounds;
  return ALL_DAY_INDEXES.filter((index) => (index - first + 7) % 7 <= (last - first + 7) % 7);
}

function parseMinuteOfDay(text) {
  const match = text.match(/^(\d{1,2})(?:[:.]([0-5]\d))?$/);
  const minute = match && Number(match[1]) * 60 + Number(match[2] ?? 0);
  return match && minute <= MINUTES_PER_DAY ? minute : null;
}

/** An interval that passes midnight has an `end` above MINUTES_PER_DAY. */
function parseInterval(text) {
  const bounds = text.split('-').map(parseMinuteOfDay);
  if (bounds.length !== 2 || bounds.includes(null) || bounds[0] === MINUTES_PER_DAY) return null;
  const [start, end] = bounds;
  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

function parseList(text, parseItem) {
  const items = text.split(',').map(parseItem);
  return items.includes(null) ? null : items.flat();
}

/** Parses "mo-fr 8-14,16-20", "9-14" or "su off". */
function parseRule(text) {
  const match = text.match(/^(?:([a-z,-]+):? )?(off|closed|\d.*)$/);
  if (!match) return null;
  const [, daysText, timesText] = match;
  const dayIndexes = daysText ? parseList(daysText, parseDayRange) : ALL_DAY_INDEXES;
  const intervals = /^\d/.test(timesText) ? parseList(timesText, parseInterval) : [];
  return dayIndexes && intervals && { dayIndexes, intervals };
}

function parseWeek(openHours) {
  const rules = openHours
    .toLowerCase()
    .replace('24/7', '0-24')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([,-]) ?/g, '$1')
    .replace(/(\d),(?=[a-z])/g, '$1;')
    .split(';')
    .map((text) => text.trim())
    .filter(Boolean)
    .map(parseRule);
  if (rules.includes(null)) return null;
  // As in OpenStreetMap's opening_hours, a later rule replaces an earlier one on its days.
  rules.reverse();
  const week = ALL_DAY_INDEXES.map(
    (index) => rules.find((rule) => rule.dayIndexes.includes(index))?.intervals ?? [],
  );
  return week.some((intervals) => intervals.length > 0) ? week : null;
}

/** Returns the intervals that start on `weekday`, or null when `openHours` is unreadable. */
function getIntervals(openHours, weekday) {
  if (!weekByText.has(openHours)) weekByText.set(openHours, parseWeek(openHours));
  return weekByText.get(openHours)?.[(weekday + 6) % 7] ?? null;
}

/** True when no opening starts on `date`. False for unreadable text. */
export function isClosedAllDay(openHours, date) {
  return getIntervals(openHours, getWeekday(date))?.length === 0;
}

/** `minuteOfDay` is wall-clock time on `date`. False for unreadable text. */
export function isClosedAt(openHours, date, minuteOfDay) {
  const weekday = getWeekday(date);
  const intervals = getIntervals(openHours, weekday);
  if (!intervals) return false;
  return (
    !intervals.some(({ start, end }) => start <= minuteOfDay && minuteOfDay < end) &&
    !getIntervals(openHours, weekday - 1).some(({ end }) => minuteOfDay + MINUTES_PER_DAY < end)
  );
}

/** Returns the `{ date, minuteOfDay }` of the next opening, or null for unreadable text. */
export function findNextOpening(openHours, date, minuteOfDay) {
  for (let dayOffset = 0; dayOffset <= 7; dayOffset += 1) {
    const openingDate = addCalendarDays(date, dayOffset);
    const starts = (getIntervals(openHours, getWeekday(openingDate)) ?? [])
      .map(({ start }) => start)
      .filter((start) => dayOffset > 0 || start > minuteOfDay);
    if (starts.length > 0) return { date: openingDate, minuteOfDay: Math.min(...starts) };
  }
  return null;
}
