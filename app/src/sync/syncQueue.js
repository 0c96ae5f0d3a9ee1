function mergeRequests(first, second) {
  return {
    mode: first.mode === 'full' ? 'full' : second.mode,
    isAutomatic: first.isAutomatic && second.isAutomatic,
  };
}

/**
 * Runs one sync at a time. Requests `{ mode, isAutomatic }` made during a run merge into a single
 * further run. `runRequest` must not reject.
 */
export function createSyncQueue(runRequest) {
  let lastRun = Promise.resolve();
  let waitingRequest = null;

  function runWaitingRequest() {
    const request = waitingRequest;
    waitingRequest = null;
    return request && runRequest(request);
  }

  return {
    /** Resolves when the run that covers `request` has ended. */
    enqueue(request) {
      if (!waitingRequest) lastRun = lastRun.then(runWaitingRequest);
      waitingRequest = waitingRequest ? mergeRequests(waitingRequest, request) : request;
      return lastRun;
    },
    dropAutomaticRequest() {
      if (waitingRequest?.isAutomatic) waitingRequest = null;
    },
    waitUntilIdle: () => lastRun,
  };
}
