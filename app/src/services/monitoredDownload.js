import { REQUEST_TIMEOUT_MILLISECONDS } from './apiClient';
import { ApiError, toApiError } from './apiErrors';

/**
 * Runs `transfer({ signal, onProgress })`, and aborts it when `signal` aborts or no bytes arrive
 * for `timeout` milliseconds. Rejects with an ApiError; `getStatus(error)` returns the HTTP status
 * behind an error of `transfer`, if it had one.
 */
export async function runMonitoredDownload({
  transfer,
  getStatus,
  signal,
  onProgress,
  timeout = REQUEST_TIMEOUT_MILLISECONDS,
}) {
  const transferController = new AbortController();
  const abortTransfer = () => transferController.abort();
  let timeoutId;
  let hasTimedOut = false;

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      hasTimedOut = true;
      abortTransfer();
    }, timeout);
  }

  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  restartTimeout();
  try {
    return await transfer({
      signal: transferController.signal,
      onProgress(progress) {
        restartTimeout();
        onProgress?.(progress);
      },
    });
  } catch (error) {
    if (hasTimedOut) throw new ApiError({ kind: 'timeout' });
    const status = getStatus(error);
    throw toApiError({ response: status && { status } });
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
