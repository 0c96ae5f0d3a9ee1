import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getUploadSummary } from '../db/syncQueries';
import { isDataStale } from '../domain/syncFreshness';
import { isUnreachableError } from '../services/apiErrors';
import useLocalQuery from './useLocalQuery';
import useNow from './useNow';
import useSession from './useSession';

const EMPTY_SUMMARY = { pendingCount: 0, attentionCount: 0, oldestPendingAt: null };

function selectStatus({ isRunning, isBackground, isOnline, error, syncState }) {
  return {
    // A download that started by itself does not interrupt the user.
    isSyncing: isRunning && !isBackground,
    isOffline: !isOnline || isUnreachableError(error),
    error,
    syncState,
  };
}

/** Returns the state of the connection, of the downloaded data and of the upload queue. */
export default function useSyncStatus() {
  const { user, syncStore } = useSession();
  const { syncState, ...status } = useStore(syncStore, useShallow(selectStatus));
  const summary = useLocalQuery(getUploadSummary, { sellerCode: user.sellerCode });
  const now = useNow();
  const { lastSyncAt = null, erpImportedAt = null } = syncState ?? {};
  return {
    ...status,
    ...(summary.data ?? EMPTY_SUMMARY),
    isLoading: syncState === null || !summary.data,
    lastSyncAt,
    erpImportedAt,
    isStale: isDataStale(lastSyncAt, now),
    isErpStale: isDataStale(erpImportedAt, now),
  };
}
