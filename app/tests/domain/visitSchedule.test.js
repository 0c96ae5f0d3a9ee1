/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import {
  getVisitState,
  isCustomerDue,
  listDueDates,
  listNextVisitDates,
} from '../../src/domain/visitSchedule';
import {
  addCalendarDays,
  countDaysBetween,
  getWeekday,
  toCalendarDate,
} from '../../src/utils/dates';

const FORTNIGHTLY = { visitDay: 1, frequencyWeeks: 2, anchorDate: '2026-12-14' };

describe.each([
  ['UTC', 0, 0],
  ['America/Los_Angeles', 480, 420],
  ['America/Santiago', 180, 240],
  ['Europe/Madrid', -60, -120],
  ['Pacific/Auckland', -780, -720],
])('in %s', (timeZone, januaryOffset, julyOffset) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test('the zone and its daylight saving are in effect', () => {
    const offsets = [0, 6].map((month) => new Date(2027, month, 15).getTimezoneOffset());

    expect(offsets).toEqual([januaryOffset, julyOffset]);
  });

  test.each([
    ['2026-12-14', true],
    ['2026-12-28', true],
    ['2027-01-04', false],
    ['2027-01-11', true],
    ['2027-01-12', false],
    ['2026-11-30', false],
  ])('Monday, every 2 weeks from 2026-12-14: due on %s is %s', (date, expected) => {
    expect(isCustomerDue(FORTNIGHTLY, date)).toBe(expected);
  });

  test('visitDay 7 is Sunday', () => {
    expect(listDueDates({ ...FORTNIGHTLY, visitDay: 7 }, '2026-12-01', 2)).toEqual([
      '2026-12-20',
      '2027-01-03',
    ]);
  });

  test('whole weeks count from an anchor on another weekday', () => {
    expect(listDueDates({ ...FORTNIGHTLY, anchorDate: '2026-12-16' }, '2026-12-01', 2)).toEqual([
      '2026-12-21',
      '2027-01-04',
    ]);
  });

  test('the cycle holds across the clock changes of March and April', () => {
    expect(listDueDates(FORTNIGHTLY, '2027-03-01', 4)).toEqual([
      '2027-03-08',
      '2027-03-22',
      '2027-04-05',
      '2027-04-19',
    ]);
  });

  test('the cycle holds across the clock changes of September to November', () => {
    expect(
      listDueDates({ ...FORTNIGHTLY, visitDay: 7, frequencyWeeks: 3 }, '2027-09-01', 4),
    ).toEqual(['2027-09-19', '2027-10-10', '2027-10-31', '2027-11-21']);
  });

  test.each([0, 23])('a customer is due at local hour %i of its day', (hour) => {
    expect(isCustomerDue(FORTNIGHTLY, toCalendarDate(new Date(2027, 3, 5, hour, 30)))).toBe(true);
  });
});

test('isCustomerDue equals the specified formula', () => {
  const dateArbitrary = fc
    .integer({ min: 0, max: 400 })
    .map((dayCount) => addCalendarDays('2026-06-01', dayCount));
  const property = fc.property(
    dateArbitrary,
    dateArbitrary,
    fc.integer({ min: 1, max: 8 }),
    (anchorDate, date, frequencyWeeks) => {
      const weekCount = Math.floor(countDaysBetween(anchorDate, date) / 7);
      const schedule = { visitDay: getWeekday(date), frequencyWeeks, anchorDate };
      return isCustomerDue(schedule, date) === (weekCount >= 0 && weekCount % frequencyWeeks === 0);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  { visitDay: null },
  { visitDay: 8 },
  { frequencyWeeks: null },
  { frequencyWeeks: 0 },
  { anchorDate: null },
  { anchorDate: 'soon' },
])('a schedule with %j has no due dates', (overrides) => {
  expect(listDueDates({ ...FORTNIGHTLY, ...overrides }, '2027-01-11', 1)).toEqual([]);
});

test('next visits merge coming one-off visits into the schedule', () => {
  const customer = { ...FORTNIGHTLY, plannedDates: ['2027-01-25', '2027-01-13', '2027-01-05'] };

  expect(listNextVisitDates(customer, '2027-01-11', 4)).toEqual([
    '2027-01-11',
    '2027-01-13',
    '2027-01-25',
    '2027-02-08',
  ]);
});

test.each([
  ['2027-01-04', ['2027-01-04'], 'done'],
  ['2027-01-04', ['2027-01-06'], 'late'],
  ['2027-01-04', ['2027-01-03'], 'missed'],
  ['2027-01-11', [], 'due'],
])('a visit due on %s with visits on %j is %s', (date, visitedDates, expected) => {
  expect(getVisitState({ date, today: '2027-01-11', visitedDates })).toBe(expected);
});
