import {
  createValueScale,
  formatCompactNumber,
  listLabelIndexes,
} from '../../src/components/charts/chartLayout';

test.each([
  [
    [5200, 9100],
    [0, 5000, 10000],
  ],
  [
    [0, 0],
    [0, 0.5, 1],
  ],
  [
    [-40, 100],
    [-50, 0, 50, 100],
  ],
  [[-30], [-30, -20, -10, 0]],
])('the axis of %j has the ticks %j', (values, expected) => {
  expect(createValueScale(values).ticks.map((tick) => tick + 0)).toEqual(expected);
});

test.each([
  [0, '0'],
  [950, '950'],
  [12_500, '12.5k'],
  [-2000, '-2k'],
  [999_900, '1M'],
  [1_234_567.89, '1.23M'],
])('%d is abbreviated as %s', (value, expected) => {
  expect(formatCompactNumber(value, String)).toBe(expected);
});

test.each([
  [1, [0]],
  [2, [0, 1]],
  [13, [0, 4, 8, 12]],
])('%d points are labelled at %j', (pointCount, expected) => {
  expect(listLabelIndexes(pointCount, 286)).toEqual(expected);
});

test('a narrow plot has fewer date labels, so that they do not overlap', () => {
  expect(listLabelIndexes(25, 216)).toEqual([0, 12, 24]);
});
