import { REPORT_PAGE_SIZE } from '../db/reportSql';
import useLocalQuery from './useLocalQuery';
import usePageLimit from './usePageLimit';

/**
 * A useLocalQuery for a `queryFunction` that takes `rowLimit` and returns `hasMore`. `loadMore`
 * doubles the limit, and other `parameters` reset it.
 */
export default function usePagedQuery(queryFunction, parameters) {
  const [rowLimit, doubleLimit] = usePageLimit(REPORT_PAGE_SIZE, JSON.stringify(parameters));
  const query = useLocalQuery(queryFunction, { ...parameters, rowLimit });

  function loadMore() {
    if (query.data?.hasMore && !query.isStale) doubleLimit();
  }

  return { ...query, loadMore };
}
