import { useEffect, useRef, useState } from 'react';
import { getSyncState } from '../db/syncState';
import { ApiError, isUnreachableError } from '../services/apiErrors';
import useGuardedAction from './useGuardedAction';
import useLocalQuery from './useLocalQuery';
import useServices from './useServices';
import useSession from './useSession';

const DIRECTORY_NAME = 'catalogue';

// The name records which version the file holds.
const toFileName = (version) => `catalogue-${(version ?? '').replace(/\W/g, '').slice(0, 64)}.pdf`;

function classifyError(error) {
  if (!(error instanceof ApiError)) return 'storage';
  if (isUnreachableError(error)) return 'offline';
  return error.status === 404 ? 'notPublished' : 'failed';
}

/**
 * The stored PDF catalogue and its download.
 * - `file` is `{ name, uri }`, null when there is none, and undefined until that is known.
 * - `progress` is `{ bytesWritten, totalBytes }` during a download, else null.
 * - `failure` is offline, notPublished, storage, failed or null.
 */
export default function usePdfCatalogue() {
  const { apiClient } = useSession();
  const { fileStore, network, crashReporter } = useServices();
  const version = useLocalQuery(getSyncState).data?.catalogueVersion;
  const abortControllerRef = useRef(null);
  const [file, setFile] = useState();
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    fileStore.listFiles(DIRECTORY_NAME).then(
      (files) => setFile(files[0] ?? null),
      (error) => {
        crashReporter.reportError(error);
        setFile(null);
      },
    );
    return () => abortControllerRef.current?.abort();
  }, [fileStore, crashReporter]);

  async function replaceFile(signal) {
    if (!(await network.isOnline())) throw new ApiError({ kind: 'offline' });
    // Behind a Wi-Fi login page, the download would succeed and store that page.
    await apiClient.checkHealth({ signal });
    const name = toFileName(version);
    const request = apiClient.createFileRequest('/catalogue.pdf');
    const uri = await fileStore.downloadFile({
      ...request,
      directoryName: DIRECTORY_NAME,
      name,
      signal,
      onProgress: setProgress,
    });
    setFile({ name, uri });
    for (const storedFile of await fileStore.listFiles(DIRECTORY_NAME)) {
      if (storedFile.name === name) continue;
      await fileStore.deleteFile({ directoryName: DIRECTORY_NAME, name: storedFile.name });
    }
  }

  const [downloadCatalogue] = useGuardedAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setFailure(null);
    setProgress({ bytesWritten: 0, totalBytes: -1 });
    try {
      await replaceFile(signal);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      if (!signal.aborted) setFailure(classifyError(error));
    } finally {
      setProgress(null);
    }
  });

  return {
    file,
    progress,
    failure,
    isOutdated: Boolean(file && version) && file.name !== toFileName(version),
    downloadCatalogue,
    cancelDownload: () => abortControllerRef.current?.abort(),
  };
}
