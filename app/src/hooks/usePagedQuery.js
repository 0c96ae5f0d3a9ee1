import { useState } from 'react';

import { REPORT_PAGE_SIZE } from '../db/reportSql';
import useLocalQuery from './useLocalQuery';

/**
 * A useLocalQuery for a `queryFunction` that takes `rowLimit` and returns `hasMore`. `loadMore`
 * doubles the limit, and other `parameters` reset it.
 */
export default function usePagedQuery(queryFunction, parameters) {
  const parametersJson = JSON.stringify(parameters);
  const [extension, setExtension] = useState(null);
  const rowLimit =
    extension?.parametersJson === parametersJson ? extension.rowLimit : REPORT_PAGE_SIZE;
  const query = useLocalQuery(queryFunction, { ...parameters, rowLimit });

  function loadMore() {
    if (query.data?.hasMore && !query.isStale)
      setExtension({ parametersJson, rowLimit: rowLimit * 2 });
  }

  return { ...query, loadMore };
}
