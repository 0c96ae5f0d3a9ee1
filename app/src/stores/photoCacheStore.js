import { createStore } from 'zustand/vanilla';
import { listPhotoUrls } from '../db/photoQueries';

const DIRECTORY_NAME = 'photos';
const CONCURRENT_DOWNLOAD_COUNT = 3;
const MAX_FILE_NAME_LENGTH = 120;

// A photo URL ends in the hash of its content, so a changed photo gets a new file name.
const toFileName = (photoUrl) => photoUrl.replace(/\W+/g, '_').slice(-MAX_FILE_NAME_LENGTH);

/** Keeps a local file for every product photo. Screens show photos only from these files. */
export function createPhotoCacheStore({ database, apiClient, fileStore }) {
  // Mutated in place, because copying thousands of entries for each download is quadratic.
  const urisByFileName = new Map();
  let pendingUrls = new Set();
  let priorityUrls = [];

  function takeNextUrl() {
    priorityUrls = priorityUrls.filter((url) => pendingUrls.has(url));
    const photoUrl = priorityUrls.shift() ?? pendingUrls.values().next().value;
    pendingUrls.delete(photoUrl);
    return photoUrl;
  }

  async function deleteUnusedFiles(photoUrls) {
    const usedNames = new Set(photoUrls.map(toFileName));
    for (const name of [...urisByFileName.keys()]) {
      if (usedNames.has(name)) continue;
      urisByFileName.delete(name);
      await fileStore.deleteFile({ directoryName: DIRECTORY_NAME, name });
    }
  }

  return createStore((set) => {
    const notifySubscribers = () => set({ fileCount: urisByFileName.size });

    async function downloadPendingPhotos(signal) {
      while (pendingUrls.size > 0 && !signal.aborted) {
        const photoUrl = takeNextUrl();
        const name = toFileName(photoUrl);
        const request = { ...apiClient.createFileRequest(photoUrl), name, signal };
        try {
          const uri = await fileStore.downloadFile({ ...request, directoryName: DIRECTORY_NAME });
          urisByFileName.set(name, uri);
          notifySubscribers();
        } catch (error) {
          // An error status concerns one photo. Any other failure would repeat for all of them.
          if (error.kind !== 'refused' && error.kind !== 'server') return;
        }
      }
    }

    return {
      fileCount: 0,

      getPhotoUri: (photoUrl) => urisByFileName.get(toFileName(photoUrl)),

      /** Moves a photo that is on screen ahead of the others. */
      prioritizePhoto(photoUrl) {
        if (pendingUrls.has(photoUrl)) priorityUrls.push(photoUrl);
      },

      async loadStoredPhotos() {
        for (const { name, uri } of await fileStore.listFiles(DIRECTORY_NAME)) {
          urisByFileName.set(name, uri);
        }
        notifySubscribers();
      },

      /** Deletes replaced photos and downloads missing ones. Failed ones wait for the next call. */
      async refreshPhotos({ signal }) {
        const photoUrls = await listPhotoUrls(database);
        await deleteUnusedFiles(photoUrls);
        pendingUrls = new Set(photoUrls.filter((url) => !urisByFileName.has(toFileName(url))));
        await Promise.all(
          Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () => downloadPendingPhotos(signal)),
        );
      },
    };
  });
}
