import { useState } from 'react';

import { CUSTOMER_PAGE_SIZE, searchCustomers } from '../db/customerSearch';
import useLocalQuery from './useLocalQuery';
import useLocalTime from './useLocalTime';

/** Runs searchCustomers with `criteria`. `loadMore` extends the result until they change. */
export default function useCustomerSearch(criteria) {
  const { today, minuteOfDay } = useLocalTime();
  const criteriaKey = JSON.stringify(criteria);
  const [paging, setPaging] = useState(null);
  const limit = paging?.criteriaKey === criteriaKey ? paging.limit : CUSTOMER_PAGE_SIZE;
  const query = useLocalQuery(searchCustomers, {
    ...criteria,
    limit,
    today,
    minuteOfDay: criteria.filters?.alertType?.includes('hours') ? minuteOfDay : undefined,
  });

  // Each load reads the list from its start, so doubling keeps the total work linear.
  function loadMore() {
    if (!query.isStale && query.data?.matchCount > limit)
      setPaging({ criteriaKey, limit: limit * 2 });
  }

  return { query, loadMore, criteriaKey };
}
