import { searchCustomers } from '../db/customerSearch';
import useLocalTime from './useLocalTime';
import usePagedCustomers from './usePagedCustomers';

/** Runs searchCustomers with `criteria`, and again each minute while they depend on the time. */
export default function useCustomerSearch(criteria) {
  const { today, minuteOfDay } = useLocalTime();
  const dependsOnTime = criteria?.filters?.alertType?.includes('hours');
  return usePagedCustomers(
    searchCustomers,
    criteria,
    dependsOnTime ? { today, minuteOfDay } : { today },
  );
}
