import { createStore } from 'zustand/vanilla';

import { getUploadSummary } from '../db/syncQueries';
import { getSyncState } from '../db/syncState';
import { ApiError, isUnreachableError } from '../services/apiErrors';
import { synchronize } from '../sync/synchronize';
import { createSyncQueue } from '../sync/syncQueue';
import { isSendingAutomatically, subscribeToSyncTriggers } from '../sync/syncTriggers';

function hasFailedUpload({ error, progress, uploadSummary }) {
  const { done = 0, total = 0 } = progress?.upload ?? {};
  return done < total && uploadSummary.pendingCount > 0 && !isUnreachableError(error);
}

/**
 * Coordinates the syncs of one session.
 * - `error` is null or `{ kind, mode }` of the last sync: an ApiError kind, or `local`.
 * - `progress` is `{ upload?, download? }` of the current or last sync that the user can follow.
 * - `isBackground` marks a running sync that started by itself after the first one.
 * - `manualRequestCount` counts the calls of `runSync` that are running or waiting.
 * - `syncState` and `uploadSummary` are null until they are loaded, then as `getSyncState` and
 *   `getUploadSummary` return them.
 */
export function createSyncStore({ database, apiClient, services, user, token, ...callbacks }) {
  const { network, crashReporter } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  let unsubscribers = [];
  let { sellerCode } = user;

  return createStore((set, get) => {
    async function loadLocalState() {
      const [syncState, uploadSummary] = await Promise.all([
        getSyncState(database),
        getUploadSummary(database, { sellerCode }),
      ]);
      set({ syncState, uploadSummary });
    }

    function handleUser(changedUser) {
      sellerCode = changedUser.sellerCode;
      callbacks.onUserChanged(changedUser);
    }

    async function performSync({ mode, isAutomatic }) {
      await loadLocalState();
      const isBackground = isAutomatic && get().syncState.lastFullAt !== null;
      const isOnline = await network.isOnline();
      set({ isOnline });
      if (!isOnline) throw new ApiError({ kind: 'offline' });

      const includesUpload = !isAutomatic || (await isSendingAutomatically(database));
      set({ isRunning: true, isBackground, ...(!isBackground && { error: null, progress: {} }) });
      await synchronize({
        database,
        apiClient,
        signal,
        mode,
        includesUpload,
        onUser: handleUser,
        onProgress(update) {
          if (!isBackground) set({ progress: { ...get().progress, ...update } });
        },
      }).finally(loadLocalState);

      // A download alone does not repair a failed upload, so Retry stays on offer.
      const error = !includesUpload && hasFailedUpload(get()) ? get().error : null;
      set({ isRunning: false, error, completedSyncCount: get().completedSyncCount + 1 });
    }

    function handleFailure(error, { mode }) {
      const isApiError = error instanceof ApiError;
      set({ isRunning: false, error: { kind: isApiError ? error.kind : 'local', mode } });
      // Only a changed connection justifies trying again without the user.
      if (!isUnreachableError(error)) queue.dropAutomaticRequest();
      if (!isApiError) crashReporter.reportError(error);
      else if (error.kind === 'unauthorized') callbacks.onUnauthorized();
    }

    const queue = createSyncQueue(async (request) => {
      try {
        if (!signal.aborted) await performSync(request);
      } catch (error) {
        if (signal.aborted) set({ isRunning: false });
        else handleFailure(error, request);
      }
    });
    const runAutomaticSync = () => queue.enqueue({ mode: 'diff', isAutomatic: true });

    return {
      isRunning: false,
      isBackground: false,
      isOnline: true,
      error: null,
      progress: null,
      manualRequestCount: 0,
      syncState: null,
      uploadSummary: null,
      completedSyncCount: 0,

      /** Uploads, then downloads. Never rejects; a failure is in `error`. */
      async runSync({ mode }) {
        const { isRunning, isBackground, progress, manualRequestCount } = get();
        const isFollowed = isRunning && !isBackground;
        set({ manualRequestCount: manualRequestCount + 1, progress: isFollowed ? progress : {} });
        await queue.enqueue({ mode, isAutomatic: false });
        set({ manualRequestCount: get().manualRequestCount - 1 });
      },

      /** Subscribes to the automatic triggers and downloads, in full if it never has. */
      start() {
        unsubscribers = [
          database.subscribe(() => loadLocalState().catch(crashReporter.reportError)),
          subscribeToSyncTriggers({
            database,
            services,
            token,
            onTrigger: runAutomaticSync,
            onNetworkChange: (isOnline) => set({ isOnline }),
          }),
        ];
        return runAutomaticSync();
      },

      /** Aborts the current request for good. The database can close once this resolves. */
      stop() {
        unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
        abortController.abort();
        return queue.waitUntilIdle();
      },
    };
  });
}
