import { calculateDistanceKm } from './distance';
import { MAX_ROUTE_STOPS, optimizeRoute } from './routeOptimization';

/**
 * Orders placed `customers` from `start`, which may be null. Each stop gains its `number` and
 * `legKm`, the distance from the previous point. Above the limit, the stops stay unnumbered.
 */
export function planRoute(start, customers) {
  const excessCount = Math.max(0, customers.length - MAX_ROUTE_STOPS);
  if (excessCount > 0) {
    const stops = customers.map((customer) => ({ ...customer, number: null, legKm: null }));
    return { stops, line: [], totalKm: null, excessCount };
  }

  const ordered = optimizeRoute(start, customers);
  const stops = ordered.map((customer, index) => {
    const previous = index === 0 ? start : ordered[index - 1];
    return {
      ...customer,
      number: index + 1,
      legKm: previous && calculateDistanceKm(previous, customer),
    };
  });
  return {
    stops,
    line: start ? [start, ...ordered] : ordered,
    totalKm: stops.reduce((total, { legKm }) => total + (legKm ?? 0), 0),
    excessCount,
  };
}
