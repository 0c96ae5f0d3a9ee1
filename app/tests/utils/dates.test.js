import {
  addCalendarDays,
  addCalendarMonths,
  getWeekday,
  getWeekStart,
  toCalendarDate,
} from '../../src/utils/dates';

test('the calendar date of a late evening is the local date', () => {
  expect(toCalendarDate(new Date(2027, 0, 11, 23, 59))).toBe('2027-01-11');
});

test('adding days crosses the end of a year', () => {
  expect(addCalendarDays('2026-12-28', 14)).toBe('2027-01-11');
});

test('adding months clamps to the end of a shorter month', () => {
  expect(addCalendarMonths('2027-03-31', -1)).toBe('2027-02-28');
});

test('Sunday is weekday 7', () => {
  expect(getWeekday('2027-01-17')).toBe(7);
});

test('the week of a Sunday starts on the Monday before it', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});
