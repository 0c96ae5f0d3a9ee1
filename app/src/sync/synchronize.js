import { downloadChanges } from './download';
import { uploadOutbox } from './upload';

// After these failures the server is still reachable and accepts the token.
const DOWNLOADABLE_ERROR_KINDS = ['server', 'refused'];

async function downloadAndRepair({ mode, canUpload, onProgress, onUser, ...context }) {
  let requeuedCount = 0;
  async function runDownload(options) {
    const result = await downloadChanges({ ...context, ...options });
    requeuedCount += result.requeuedCount;
    onUser?.(result.user);
    return result;
  }

  const { wasResumed } = await runDownload({
    mode,
    onProgress: (download) => onProgress?.({ download }),
  });
  // A resumed download ends at the revision of its first page, which may be days old.
  if (wasResumed) await runDownload({ mode: 'diff' });

  // The seller already sent what the server lost, so sending it again needs no consent.
  if (requeuedCount > 0 && canUpload) {
    await uploadOutbox({ ...context, includesPending: false });
    await runDownload({ mode: 'diff' });
  }
}

/**
 * Runs one sync: the upload if `includesUpload`, then the download. `onProgress` receives
 * `{ upload }` or `{ download }`, and `onUser` the server's user record.
 */
export async function synchronize({ includesUpload, ...options }) {
  try {
    if (includesUpload) {
      const onProgress = (upload) => options.onProgress?.({ upload });
      await uploadOutbox({ ...options, includesPending: true, onProgress });
    }
  } catch (error) {
    // An upload that keeps failing must not keep prices and debts from the phone.
    if (DOWNLOADABLE_ERROR_KINDS.includes(error.kind)) {
      await downloadAndRepair({ ...options, canUpload: false });
    }
    throw error;
  }
  await downloadAndRepair({ ...options, canUpload: true });
}
