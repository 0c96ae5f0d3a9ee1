const MILLISECONDS_PER_HOUR = 3_600_000;
const MAX_DATA_AGE_HOURS = 24;
const MAX_UNSENT_HOURS = 3;

function isOlderThan(instant, hourCount, now) {
  return Boolean(instant) && now - new Date(instant) > hourCount * MILLISECONDS_PER_HOUR;
}

export function isDataStale(instant, now) {
  return isOlderThan(instant, MAX_DATA_AGE_HOURS, now);
}

export function isUploadOverdue(oldestPendingAt, now) {
  return isOlderThan(oldestPendingAt, MAX_UNSENT_HOURS, now);
}
