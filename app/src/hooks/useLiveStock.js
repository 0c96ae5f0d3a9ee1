import { useEffect, useState } from 'react';
import { ApiError, isUnreachableError } from '../services/apiErrors';
import useServices from './useServices';
import useSession from './useSession';

function classifyError(error) {
  if (isUnreachableError(error)) return 'offline';
  if (error.code === 'erp_unavailable') return 'erpUnavailable';
  if (error.kind === 'unauthorized') return 'unauthorized';
  return error.status === 404 ? 'notFound' : 'failed';
}

/**
 * Asks the ERP for a product's stock on each `requestStock()`, and at once with `isImmediate`.
 * `failure` is offline, erpUnavailable, unauthorized, notFound or failed.
 */
export default function useLiveStock(productId, { isImmediate = false } = {}) {
  const { apiClient } = useSession();
  const { network, crashReporter } = useServices();
  const [requestCount, setRequestCount] = useState(isImmediate ? 1 : 0);
  const [result, setResult] = useState({ requestCount: 0 });

  useEffect(() => {
    if (requestCount === 0) return undefined;
    let isActive = true;

    async function fetchResult() {
      try {
        if (!(await network.isOnline())) return { failure: 'offline' };
        return { stockLevel: await apiClient.fetchLiveStock(productId) };
      } catch (error) {
        if (!(error instanceof ApiError)) crashReporter.reportError(error);
        return { failure: classifyError(error) };
      }
    }

    fetchResult().then((fields) => isActive && setResult({ ...fields, requestCount }));
    return () => {
      isActive = false;
    };
  }, [requestCount, productId, apiClient, network, crashReporter]);

  return {
    stockLevel: result.stockLevel,
    failure: result.failure,
    isLoading: result.requestCount !== requestCount,
    requestStock: () => setRequestCount((count) => count + 1),
  };
}
