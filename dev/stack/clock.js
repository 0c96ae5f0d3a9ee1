/** A running clock that starts on the morning of `today`, before the tests' phone clock. */
export function createShiftedClock(today) {
  const offsetMs = Date.parse(`${today}T08:00:00Z`) - Date.now();
  return { offsetSeconds: offsetMs / 1000, getNow: () => new Date(Date.now() + offsetMs) };
}
