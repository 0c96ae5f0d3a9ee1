import { calculateDistanceKm } from './distance';

export const MAX_ROUTE_STOPS = 25;

// Ignores gains that are only floating-point noise, so that 2-opt terminates.
const MIN_GAIN_KM = 1e-9;

// A path is an array of indexes into the distance matrix. Index 0 is the start.

function buildDistanceMatrix(start, stops) {
  const points = [start, ...stops];
  return points.map((from) => points.map((to) => (from && to ? calculateDistanceKm(from, to) : 0)));
}

function buildNearestNeighbourPath(distances, firstIndex) {
  const path = [0, firstIndex];
  const remaining = distances.map((_, index) => index).filter((index) => !path.includes(index));
  while (remaining.length > 0) {
    const fromLast = distances[path[path.length - 1]];
    const nearest = remaining.reduce((best, index) =>
      fromLast[index] < fromLast[best] ? index : best,
    );
    path.push(nearest);
    remaining.splice(remaining.indexOf(nearest), 1);
  }
  return path;
}

/** Reverses segments of the open `path` in place until no reversal shortens it. */
function improveWithTwoOpt(distances, path) {
  const lastIndex = path.length - 1;
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let from = 1; from < lastIndex; from += 1) {
      for (let to = from + 1; to <= lastIndex; to += 1) {
        const fromPrevious = distances[path[from - 1]];
        let gain = fromPrevious[path[from]] - fromPrevious[path[to]];
        if (to < lastIndex) {
          const fromNext = distances[path[to + 1]];
          gain += fromNext[path[to]] - fromNext[path[from]];
        }
        if (gain > MIN_GAIN_KM) {
          path.splice(from, to - from + 1, ...path.slice(from, to + 1).reverse());
          hasImproved = true;
        }
      }
    }
  }
}

function measurePath(distances, path) {
  return path.slice(1).reduce((length, index, step) => length + distances[path[step]][index], 0);
}

/**
 * Returns `stops` in visiting order: the shortest open path that nearest-neighbour and 2-opt find
 * over every possible first stop. With a null `start`, the path may begin at any stop.
 */
export function optimizeRoute(start, stops) {
  if (stops.length > MAX_ROUTE_STOPS) {
    throw new RangeError(`stops has ${stops.length} entries; the limit is ${MAX_ROUTE_STOPS}`);
  }
  const distances = buildDistanceMatrix(start, stops);
  let best = { path: [0], length: Infinity };
  for (let firstIndex = 1; firstIndex <= stops.length; firstIndex += 1) {
    const path = buildNearestNeighbourPath(distances, firstIndex);
    improveWithTwoOpt(distances, path);
    const length = measurePath(distances, path);
    if (length < best.length) best = { path, length };
  }
  return best.path.slice(1).map((index) => stops[index - 1]);
}
