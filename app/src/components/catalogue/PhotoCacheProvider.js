import { useEffect, useMemo } from 'react';
import { PhotoCacheContext } from '../../hooks/usePhotoUri';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';
import { createPhotoCacheStore } from '../../stores/photoCacheStore';

/** Provides the stored product photos, and downloads the missing ones after each sync. */
export default function PhotoCacheProvider({ children }) {
  const { database, apiClient, syncStore } = useSession();
  const { fileStore, crashReporter } = useServices();
  const store = useMemo(
    () => createPhotoCacheStore({ database, apiClient, fileStore }),
    [database, apiClient, fileStore],
  );

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const { loadStoredPhotos, refreshPhotos } = store.getState();
    const reportError = (error) => signal.aborted || crashReporter.reportError(error);
    let queueTail = loadStoredPhotos().catch(reportError);

    function enqueueRefresh() {
      queueTail = queueTail.then(() => refreshPhotos({ signal })).catch(reportError);
    }

    if (syncStore.getState().completedSyncCount > 0) enqueueRefresh();
    const unsubscribe = syncStore.subscribe((state, previousState) => {
      if (state.completedSyncCount !== previousState.completedSyncCount) enqueueRefresh();
    });
    return () => {
      unsubscribe();
      abortController.abort();
    };
  }, [store, syncStore, crashReporter]);

  return <PhotoCacheContext value={store}>{children}</PhotoCacheContext>;
}
