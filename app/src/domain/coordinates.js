/** False for missing or out-of-range coordinates, and for (0, 0), which ERPs use as "unknown". */
export function hasCoordinates({ lat, lng }) {
  const isInRange = (value, limit) => Number.isFinite(value) && Math.abs(value) <= limit;
  return isInRange(lat, 90) && isInRange(lng, 180) && !(lat === 0 && lng === 0);
}
