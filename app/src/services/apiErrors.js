/** A failed request. `kind` is offline, timeout, unauthorized, throttled, server or refused. */
export class ApiError extends Error {
  constructor({ kind, status = null, code = null, message = `Request failed: ${kind}` }) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

const KIND_BY_STATUS = { 401: 'unauthorized', 408: 'timeout', 429: 'throttled' };
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Classifies an axios error, and leaves out its request, which holds the token. */
export function toApiError({ response, code }) {
  // A connection that breaks inside the body of a 2xx response also has a `response`.
  if (!response || response.status < 300) {
    return new ApiError({ kind: TIMEOUT_CODES.includes(code) ? 'timeout' : 'offline' });
  }
  const { status, data } = response;
  return new ApiError({
    kind: KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'refused'),
    status,
    code: data?.code,
    message: data?.message ?? `Request failed with status ${status}`,
  });
}

/** The server gave no answer. */
export function isUnreachableError(error) {
  return error?.kind === 'offline' || error?.kind === 'timeout';
}
