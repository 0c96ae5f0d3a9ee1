import * as fc from 'fast-check';

import {
  listRangeShortcuts,
  resolvePeriod,
  splitRange,
  validateRange,
} from '../../src/domain/reportPeriod';
import { addCalendarDays } from '../../src/utils/dates';

describe('resolvePeriod', () => {
  test.each([
    ['1M', '2027-01-11', ['2026-12-12', '2026-11-12', '2026-12-11']],
    ['2M', '2027-01-11', ['2026-11-12', '2026-09-12', '2026-11-11']],
    ['3M', '2027-01-11', ['2026-10-12', '2026-07-12', '2026-10-11']],
    ['6M', '2027-01-11', ['2026-07-12', '2026-01-12', '2026-07-11']],
    ['3M', '2027-05-31', ['2027-03-01', '2026-12-01', '2027-02-28']],
    ['1M', '2028-03-30', ['2028-03-01', '2028-01-31', '2028-02-29']],
    ['year', '2027-01-11', ['2027-01-01', '2026-01-01', '2026-01-11']],
    ['year', '2028-02-29', ['2028-01-01', '2027-01-01', '2027-02-28']],
  ])('resolves %s on %s', (preset, today, [from, previousFrom, previousTo]) => {
    expect(resolvePeriod({ preset }, today)).toEqual({
      range: { from, to: today },
      previousRange: { from: previousFrom, to: previousTo },
    });
  });

  test('compares a custom range with as many days just before it', () => {
    const period = { preset: 'custom', from: '2026-12-01', to: '2026-12-10' };
    expect(resolvePeriod(period, '2027-01-11').previousRange).toEqual({
      from: '2026-11-21',
      to: '2026-11-30',
    });
  });
});

describe('validateRange', () => {
  test('refuses a range that ends before it starts', () => {
    expect(validateRange({ from: '2027-01-11', to: '2027-01-10' })).toBe(
      'The end date cannot be before the start date.',
    );
  });

  test('accepts a single day', () => {
    expect(validateRange({ from: '2027-01-11', to: '2027-01-11' })).toBeNull();
  });
});

test('"Last month" is the previous calendar month', () => {
  expect(listRangeShortcuts('2027-03-31')).toContainEqual({
    title: 'Last month',
    range: { from: '2027-02-01', to: '2027-02-28' },
  });
});

describe('splitRange', () => {
  test.each([
    ['days', '2026-12-12', 31],
    ['weeks', '2026-10-12', 13],
    ['months', '2025-01-12', 24],
    ['at most 36 steps', '1927-01-12', 35],
  ])('splits into %s', (_, from, bucketCount) => {
    expect(splitRange({ from, to: '2027-01-11' })).toHaveLength(bucketCount);
  });

  test('adds a leftover day to the last week', () => {
    expect(splitRange({ from: '2026-10-12', to: '2027-01-11' }).at(-1)).toEqual({
      from: '2027-01-04',
      to: '2027-01-11',
    });
  });

  test('covers each date once, in no more buckets than the reference range has', () => {
    const dayCounts = fc.integer({ min: 0, max: 900 });
    fc.assert(
      fc.property(
        dayCounts,
        dayCounts,
        fc.integer({ min: -3, max: 3 }),
        (offset, length, difference) => {
          const from = addCalendarDays('2025-01-01', offset);
          const referenceRange = { from, to: addCalendarDays(from, length) };
          const range = { from, to: addCalendarDays(from, Math.max(length + difference, 0)) };
          const buckets = splitRange(range, referenceRange);
          const expectedStarts = [from, ...buckets.map((bucket) => addCalendarDays(bucket.to, 1))];
          expect([...buckets.map((bucket) => bucket.from), addCalendarDays(range.to, 1)]).toEqual(
            expectedStarts,
          );
          expect(buckets.length).toBeLessThanOrEqual(splitRange(referenceRange).length);
        },
      ),
      { seed: 8, numRuns: 60 },
    );
  });
});
