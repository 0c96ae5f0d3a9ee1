import { findNextOpening, isClosedAllDay, isClosedAt } from '../../src/domain/openHours';

const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';
const SPLIT_WEEK = 'Mo-Fr 08:00-14:00,16:00-20:00; Sa 09:00-13:00';

const toMinuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

test.each([
  ['09:00-14:00', MONDAY, '08:59', true],
  ['09:00-14:00', MONDAY, '09:00', false],
  ['09:00-14:00', SUNDAY, '13:59', false],
  ['09:00-14:00', MONDAY, '14:00', true],
  ['9-14, 17-20', MONDAY, '15:00', true],
  ['9-14, 17-20', MONDAY, '17:00', false],
  [SPLIT_WEEK, MONDAY, '15:00', true],
  [SPLIT_WEEK, MONDAY, '19:00', false],
  [SPLIT_WEEK, SATURDAY, '08:30', true],
  [SPLIT_WEEK, SATURDAY, '12:00', false],
  ['Mon-Sat 9.00-16.00', SATURDAY, '15:59', false],
  ['Mon-Sat 9.00-16.00', SUNDAY, '12:00', true],
  ['20:00-02:00', MONDAY, '01:59', false],
  ['20:00-02:00', MONDAY, '02:00', true],
  ['20:00-02:00', MONDAY, '23:00', false],
  ['Su 20:00-02:00', MONDAY, '01:00', false],
  ['Su 20:00-02:00', SUNDAY, '01:00', true],
  ['24/7', SUNDAY, '03:00', false],
  ['Fr-Mo 9-14', MONDAY, '10:00', false],
  ['Monday – Friday: 9:30 – 14:00, Sat 10-12', SATURDAY, '09:45', true],
  ['Mo-Sa 9-18; Mo 9-13', MONDAY, '15:00', true],
])('"%s" on %s at %s: closed is %s', (openHours, date, time, expected) => {
  expect(isClosedAt(openHours, date, toMinuteOfDay(time))).toBe(expected);
});

test.each([
  [SPLIT_WEEK, SUNDAY, true],
  [SPLIT_WEEK, SATURDAY, false],
  ['9-20; Mo off', MONDAY, true],
  ['Mo,We 9-14', '2027-01-12', true],
])('"%s" on %s: closed all day is %s', (openHours, date, expected) => {
  expect(isClosedAllDay(openHours, date)).toBe(expected);
});

test.each([
  ['9-14, 17-20', MONDAY, '15:00', MONDAY, '17:00'],
  ['09:00-14:00', MONDAY, '15:00', '2027-01-12', '09:00'],
  [SPLIT_WEEK, SATURDAY, '14:00', '2027-01-18', '08:00'],
  ['Mo 9-10', MONDAY, '11:00', '2027-01-18', '09:00'],
])('"%s" after %s %s opens on %s at %s', (openHours, date, time, expectedDate, expectedTime) => {
  expect(findNextOpening(openHours, date, toMinuteOfDay(time))).toEqual({
    date: expectedDate,
    minuteOfDay: toMinuteOfDay(expectedTime),
  });
});

test.each([
  '',
  ' ; ',
  'By appointment',
  'closed',
  '9',
  '9-25',
  '09:60-14:00',
  '9-14 except August',
  'Lu-Vi 9-14',
  '9am-5pm',
])('the unreadable text "%s" is never closed', (openHours) => {
  expect([isClosedAt(openHours, SUNDAY, 180), isClosedAllDay(openHours, SUNDAY)]).toEqual([
    false,
    false,
  ]);
});
