import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isDataStale } from '../domain/syncFreshness';
import { isUnreachableError } from '../services/apiErrors';
import useNow from './useNow';
import useSession from './useSession';

const EMPTY_SUMMARY = { pendingCount: 0, attentionCount: 0, oldestPendingAt: null };

function selectStatus(state) {
  const { isRunning, isBackground, manualRequestCount, isOnline, error } = state;
  return {
    // A download that started by itself does not interrupt the user.
    isSyncing: manualRequestCount > 0 || (isRunning && !isBackground),
    isOffline: !isOnline || isUnreachableError(error),
    error,
    syncState: state.syncState,
    ...(state.uploadSummary ?? EMPTY_SUMMARY),
  };
}

/** Returns the state of the connection, of the downloaded data and of the upload queue. */
export default function useSyncStatus() {
  const { syncStore } = useSession();
  const { syncState, ...status } = useStore(syncStore, useShallow(selectStatus));
  const now = useNow();
  const { lastSyncAt = null, erpImportedAt = null } = syncState ?? {};
  return {
    ...status,
    isLoading: syncState === null,
    lastSyncAt,
    erpImportedAt,
    isStale: isDataStale(lastSyncAt, now),
    isErpStale: isDataStale(erpImportedAt, now),
  };
}
