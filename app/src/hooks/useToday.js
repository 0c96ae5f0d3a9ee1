import { toCalendarDate } from '../utils/dates';
import useClockValue from './useClockValue';

/** Returns the local calendar date as YYYY-MM-DD. */
export default function useToday() {
  return useClockValue(toCalendarDate);
}
