import { downloadChanges } from './download';
import { uploadOutbox } from './upload';

/**
 * Runs one sync: the upload if `includesUpload`, then the download. Returns the server's user
 * record. `onProgress` receives `{ upload }` or `{ download }`.
 */
export async function synchronize({ mode, includesUpload, onProgress, ...context }) {
  const onUploadProgress = (upload) => onProgress?.({ upload });
  const onDownloadProgress = (download) => onProgress?.({ download });

  if (includesUpload) {
    await uploadOutbox({ ...context, includesPending: true, onProgress: onUploadProgress });
  }
  let result = await downloadChanges({ ...context, mode, onProgress: onDownloadProgress });

  // A resumed download ends at the revision of its first page, which may be days old.
  if (result.wasResumed) {
    const { requeuedCount } = result;
    result = await downloadChanges({ ...context, mode: 'diff' });
    result.requeuedCount += requeuedCount;
  }
  // The seller already sent what the server lost, so sending it again needs no consent.
  if (result.requeuedCount > 0) {
    await uploadOutbox({ ...context, includesPending: false, onProgress: onUploadProgress });
    result = await downloadChanges({ ...context, mode: 'diff' });
  }
  return { user: result.user };
}
