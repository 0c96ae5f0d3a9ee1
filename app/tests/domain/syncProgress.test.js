import { isDataStale, isUploadOverdue } from '../../src/domain/syncFreshness';
import { calculateSyncFraction, listSyncSteps } from '../../src/domain/syncProgress';

const listStates = (progress) => listSyncSteps(progress).map(({ name, state }) => [name, state]);

test.each([
  ['before any request', {}, 0],
  ['half of the upload', { upload: { done: 1, total: 2 } }, 0.1],
  ['half of a download alone', { download: { done: 5, total: 10 } }, 0.5],
  ['all pages, not applied yet', { download: { done: 10, total: 10 } }, 0.99],
])('the fraction for %s', (_, progress, expected) => {
  expect(calculateSyncFraction(progress)).toBeCloseTo(expected);
});

test('download steps wait for the upload', () => {
  expect(listStates({ upload: { done: 0, total: 2 } })).toEqual([
    ['upload', 'active'],
    ['customers', 'waiting'],
    ['products', 'waiting'],
    ['history', 'waiting'],
  ]);
});

test('the last page completes every step, whatever the first page announced', () => {
  const download = { hasMore: false, rowCounts: { debts: 9 }, stagedCounts: {} };

  expect(listStates({ download }).map(([, state]) => state)).toEqual(['done', 'done', 'done']);
});

test.each([
  ['2027-01-10T10:00:00Z', false],
  ['2027-01-10T09:59:00Z', true],
  [null, false],
])('data of %s is stale at 10:00 the next day: %s', (instant, expected) => {
  expect(isDataStale(instant, new Date('2027-01-11T10:00:00Z'))).toBe(expected);
});

test.each([
  ['2027-01-11T07:00:00Z', false],
  ['2027-01-11T06:59:00Z', true],
])('work saved at %s is overdue at 10:00: %s', (instant, expected) => {
  expect(isUploadOverdue(instant, new Date('2027-01-11T10:00:00Z'))).toBe(expected);
});
