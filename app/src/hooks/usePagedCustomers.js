import { CUSTOMER_PAGE_SIZE } from '../db/customerRows';
import useLocalQuery from './useLocalQuery';
import usePageLimit from './usePageLimit';

const skipQuery = async () => null;

/**
 * Runs a query that takes `limit` and returns `matchCount`. `loadMore` extends the result until
 * `criteria` change; a change of `otherParameters` keeps its length. The query stays loading while
 * `criteria` is null.
 */
export default function usePagedCustomers(queryFunction, criteria, otherParameters) {
  const criteriaKey = JSON.stringify(criteria);
  const [limit, doubleLimit] = usePageLimit(CUSTOMER_PAGE_SIZE, criteriaKey);
  const query = useLocalQuery(criteria ? queryFunction : skipQuery, {
    ...criteria,
    ...otherParameters,
    limit,
  });

  function loadMore() {
    if (!query.isStale && query.data?.matchCount > limit) doubleLimit();
  }

  return {
    query: { ...query, isLoading: query.isLoading || query.data === null },
    loadMore,
    criteriaKey,
  };
}
