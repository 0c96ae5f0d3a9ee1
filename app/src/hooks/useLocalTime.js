import { toCalendarDate } from '../utils/dates';
import useNow from './useNow';

/** Returns the wall-clock `{ today, minuteOfDay }` that the alert rules take. */
export default function useLocalTime() {
  const now = useNow();
  return { today: toCalendarDate(now), minuteOfDay: now.getHours() * 60 + now.getMinutes() };
}
