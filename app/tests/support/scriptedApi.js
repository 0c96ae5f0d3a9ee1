import { RECORD_KINDS } from '../../src/db/recordKinds';
import { ApiError } from '../../src/services/apiErrors';
import { buildDownloadPage } from './downloadPages';

/** Returns an `upload` implementation that stores everything, less what `getResult` overrides. */
export function createUploadResponder(getResult = () => ({})) {
  return async (batch) => ({
    results: Object.entries(RECORD_KINDS).flatMap(([kind, { name }]) =>
      (batch[name] ?? []).map((record) => ({
        kind,
        id: record.id,
        syncVersion: record.syncVersion,
        status: 'Sent',
        rejectionReason: '',
        isStored: true,
        ...getResult(record),
      })),
    ),
  });
}

export function createFailure(kind, status) {
  return () => Promise.reject(new ApiError({ kind, status }));
}

/** A request implementation that gets no answer until its signal aborts it. */
export function waitForAbort(request, { signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new ApiError({ kind: 'offline' })));
  });
}

/** The sync methods of an API client as mocks. By default nothing has changed on the server. */
export function createScriptedApi() {
  return {
    checkHealth: jest.fn(async () => ({ status: 'ok' })),
    upload: jest.fn(createUploadResponder()),
    download: jest.fn(async ({ mode }) =>
      buildDownloadPage({
        header: mode === 'full' ? {} : { isFull: false, visibleIds: undefined },
      }),
    ),
  };
}

/** Makes the next call of `mock` wait. `started` resolves at that call and `release` ends it. */
export function holdNextCall(mock) {
  const implementation = mock.getMockImplementation();
  const start = Promise.withResolvers();
  const end = Promise.withResolvers();
  mock.mockImplementationOnce(async (...parameters) => {
    start.resolve();
    await end.promise;
    return implementation(...parameters);
  });
  return { started: start.promise, release: end.resolve };
}
