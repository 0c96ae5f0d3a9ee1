import { useCallback } from 'react';

import { toCalendarDate } from '../utils/dates';
import useServices from './useServices';
import useSession from './useSession';

/** Returns `createRecord(customer, fields)`, which adds the fields that every uploaded record has. */
export default function useRecordFactory() {
  const { clock, createId } = useServices();
  const { sellerCode } = useSession().user;

  return useCallback(
    (customer, fields) => {
      const now = clock.now();
      return {
        id: createId(),
        customerId: customer.id,
        customerCode: customer.code,
        customerName: customer.name,
        sellerCode,
        date: toCalendarDate(now),
        createdAt: now.toISOString(),
        ...fields,
      };
    },
    [clock, createId, sellerCode],
  );
}
