import * as fc from 'fast-check';

import { calculateDistanceKm } from '../../src/domain/distance';
import { optimizeRoute } from '../../src/domain/routeOptimization';
import { planRoute } from '../../src/domain/routePlan';

const buildStop = (lng) => ({ id: `at ${lng}`, lat: 0, lng });
const listLongitudes = (stops) => stops.map(({ lng }) => lng);
const START = { lat: 0, lng: 10 };

test('one degree along the equator is 111.2 km', () => {
  expect(calculateDistanceKm(buildStop(1), buildStop(2))).toBeCloseTo(111.2, 1);
});

test('the route starts with a farther stop when that is shorter overall', () => {
  expect(listLongitudes(optimizeRoute(START, [11, 8, 14, 20].map(buildStop)))).toEqual([
    8, 11, 14, 20,
  ]);
});

test('without a position the route runs from one end to the other', () => {
  const longitudes = listLongitudes(optimizeRoute(null, [2, 1, 4, 3].map(buildStop)));

  expect(['1,2,3,4', '4,3,2,1']).toContain(longitudes.join());
});

test('no stops give an empty route', () => {
  expect(optimizeRoute(START, [])).toEqual([]);
});

test('more than 25 stops are refused', () => {
  const stops = Array.from({ length: 26 }, (_, index) => buildStop(index));

  expect(() => optimizeRoute(START, stops)).toThrow('stops has 26 entries; the limit is 25');
});

test('every stop is visited once, also when stops share a position', () => {
  const property = fc.property(
    fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { maxLength: 25 }),
    (points) => {
      const stops = points.map(([lat, lng], id) => ({ id, lat, lng }));
      expect(optimizeRoute(START, stops).sort((left, right) => left.id - right.id)).toEqual(stops);
    },
  );
  fc.assert(property, { seed: 11, numRuns: 50 });
});

test('a plan numbers its stops and adds up their legs', () => {
  const plan = planRoute(START, [12, 11].map(buildStop));

  expect(plan.stops.map(({ id, number }) => [id, number])).toEqual([
    ['at 11', 1],
    ['at 12', 2],
  ]);
  expect(plan.totalKm).toBeCloseTo(222.4, 1);
});
