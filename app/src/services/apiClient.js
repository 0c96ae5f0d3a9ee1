import { create as createAxios } from 'axios';

import { ApiError, toApiError } from './apiErrors';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const REQUEST_TIMEOUT_MILLISECONDS = 20_000;

/** Every method rejects with an ApiError. `options` takes an abort `signal`. */
export function createApiClient({ baseUrl, token, timeout = REQUEST_TIMEOUT_MILLISECONDS }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createAxios({ baseURL: baseUrl, headers, timeout });

  async function sendRequest(request) {
    try {
      return (await client.request(request)).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  async function requestJson(request) {
    const body = await sendRequest(request);
    // A Wi-Fi login page answers any address with status 200 and HTML.
    if (typeof body !== 'object' || body === null) throw new ApiError({ kind: 'offline' });
    return body;
  }

  return {
    /**
     * @param {Schemas['LoginRequest']} credentials
     * @returns {Promise<Schemas['Session']>}
     */
    login: (credentials) => requestJson({ method: 'post', url: '/auth/login', data: credentials }),

    logout: () => sendRequest({ method: 'post', url: '/auth/logout' }),

    requestPasswordReset: (email) =>
      sendRequest({ method: 'post', url: '/auth/password-reset', data: { email } }),

    checkHealth: (options) => requestJson({ url: '/health', ...options }),

    /**
     * @param {Schemas['UploadRequest']} batch
     * @returns {Promise<Schemas['UploadResponse']>}
     */
    upload: (batch, options) =>
      requestJson({ method: 'post', url: '/sync/upload', data: batch, ...options }),

    /**
     * @param {{ mode: 'full' | 'diff', cursor?: string }} query
     * @returns {Promise<Schemas['DownloadPage']>}
     */
    download: (query, options) => requestJson({ url: '/sync/download', params: query, ...options }),

    /** @returns {Promise<Schemas['Stock']>} */
    fetchLiveStock: (productId) => requestJson({ url: `/stock/${encodeURIComponent(productId)}` }),

    /** Returns what an image or file loader needs to fetch `path` from the server. */
    createFileRequest: (path) => ({
      url: client.getUri({ url: path, allowAbsoluteUrls: false }),
      headers,
    }),
  };
}
