import { useState } from 'react';

import { CUSTOMER_PAGE_SIZE } from '../db/customerRows';
import useLocalQuery from './useLocalQuery';

const skipQuery = async () => null;

/**
 * Runs a query that takes `limit` and returns `matchCount`. `loadMore` extends the result until
 * `criteria` change; a change of `otherParameters` keeps its length. The query stays loading while
 * `criteria` is null.
 */
export default function usePagedCustomers(queryFunction, criteria, otherParameters) {
  const criteriaKey = JSON.stringify(criteria);
  const [paging, setPaging] = useState(null);
  const limit = paging?.criteriaKey === criteriaKey ? paging.limit : CUSTOMER_PAGE_SIZE;
  const query = useLocalQuery(criteria ? queryFunction : skipQuery, {
    ...criteria,
    ...otherParameters,
    limit,
  });

  // Each load reads the list from its start, so doubling keeps the total work linear.
  function loadMore() {
    if (!query.isStale && query.data?.matchCount > limit)
      setPaging({ criteriaKey, limit: limit * 2 });
  }

  return {
    query: { ...query, isLoading: query.isLoading || query.data === null },
    loadMore,
    criteriaKey,
  };
}
