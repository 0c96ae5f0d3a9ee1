import { applyDownload } from '../db/download/applyDownload';
import { discardStagedDownload, getStagedDownload, stagePage } from '../db/download/staging';
import { getSyncState } from '../db/syncState';

async function stageAllPages({ database, apiClient, query, signal, onProgress }) {
  let request = apiClient.download(query, { signal });
  while (request) {
    const page = await request;
    // The server prepares the next page while this one is written.
    request = page.hasMore && apiClient.download({ ...query, cursor: page.cursor }, { signal });
    // If staging fails, nothing awaits that request.
    if (request) request.catch(() => {});
    const { header, stagedCounts } = await stagePage(database, page);
    onProgress?.({
      ...page.progress,
      hasMore: page.hasMore,
      rowCounts: header.rowCounts,
      stagedCounts,
    });
  }
}

/**
 * Downloads and applies one full or differential download, resuming an interrupted one unless a
 * full download must replace it. Returns `{ user, requeuedCount, wasResumed }`.
 */
export async function downloadChanges({ database, apiClient, mode, signal, onProgress }) {
  const staged = await getStagedDownload(database);
  const wasResumed = staged !== null && (mode === 'diff' || staged.header.isFull);

  if (!wasResumed || staged.hasMore) {
    const { cursor } = wasResumed ? staged : await getSyncState(database);
    const isContinuation = wasResumed || (mode === 'diff' && cursor !== null);
    const query = isContinuation ? { mode: 'diff', cursor } : { mode: 'full' };
    await stageAllPages({ database, apiClient, query, signal, onProgress });
  }
  try {
    return { ...(await applyDownload(database, { now: database.clock.now() })), wasResumed };
  } catch (error) {
    // Pages that cannot be applied would otherwise be resumed forever.
    await database.transaction(discardStagedDownload, { isSilent: true });
    throw error;
  }
}
