import { ApiError } from '../../../app/src/services/apiErrors';

const FAULT_PROBABILITIES = {
  checkHealth: { dropped: 0.05, delayed: 0, lost: 0 },
  upload: { dropped: 0.1, delayed: 0.1, lost: 0.25 },
  download: { dropped: 0.04, delayed: 0, lost: 0.04 },
};

/**
 * Wraps `apiClient` in an unreliable network. A request can be dropped, lose its response, or time
 * out and still arrive later: `onDelayedRequest` receives a function that delivers it.
 * `interfere(method, request)` runs while each request is under way.
 */
export function createFaultyApiClient({
  apiClient,
  random,
  interfere,
  onDelayedRequest,
  countEvent,
}) {
  const requests = [];

  function createFailure(event) {
    countEvent(event);
    return new ApiError({ kind: random.pickItem(['offline', 'timeout']) });
  }

  async function sendRequest(method, request) {
    const { dropped, delayed, lost } = FAULT_PROBABILITIES[method];
    await interfere(method, request);
    if (random.nextBoolean(dropped)) throw createFailure('dropped requests');
    if (random.nextBoolean(delayed)) {
      onDelayedRequest(() => apiClient[method](request));
      throw createFailure('delayed requests');
    }
    const response = await apiClient[method](request);
    if (random.nextBoolean(lost)) throw createFailure('lost responses');
    return response;
  }

  const wrapMethod = (method) => (request) => {
    requests.push(sendRequest(method, request));
    return requests.at(-1);
  };

  return {
    checkHealth: wrapMethod('checkHealth'),
    upload: wrapMethod('upload'),
    download: wrapMethod('download'),
    /** A failed sync can leave its request for the next page running. */
    waitForRequests: () => Promise.allSettled(requests),
  };
}
