/** Sends one request to the API. `body` is the parsed JSON, or a Buffer for other content. */
export async function sendRequest(url, { token, json, ...options } = {}) {
  const response = await fetch(url, {
    ...(json !== undefined && { method: 'POST', body: JSON.stringify(json) }),
    ...options,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...options.headers,
    },
  });
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body };
}

/**
 * Signs in over HTTP, for tests that arrange or inspect the server without the app. `send` replaces
 * `sendRequest`.
 */
export async function openApiSession(apiUrl, { email, password }, send = sendRequest) {
  async function requireBody(path, options) {
    const { status, body } = await send(`${apiUrl}${path}`, options);
    if (status !== 200) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const { token, user } = await requireBody('/auth/login', { json: { email, password } });

  return {
    token,
    user,
    request: (path, options) => send(`${apiUrl}${path}`, { token, ...options }),
    upload: async (batch) => (await requireBody('/sync/upload', { token, json: batch })).results,

    /** Joins all pages of a download: a full one, or the changes since `cursor`. */
    async download(cursor) {
      const mode = cursor === undefined ? 'full' : 'diff';
      const pages = [];
      do {
        const query = new URLSearchParams({ mode, cursor: pages.at(-1)?.cursor ?? cursor ?? '' });
        pages.push(await requireBody(`/sync/download?${query}`, { token }));
      } while (pages.at(-1).hasMore);

      const joinTables = (field) => {
        const tables = {};
        for (const [name, rows] of pages.flatMap((page) => Object.entries(page[field] ?? {}))) {
          tables[name] = (tables[name] ?? []).concat(rows);
        }
        return tables;
      };
      return {
        pages,
        header: pages[0].header,
        reset: pages[0].reset,
        cursor: pages.at(-1).cursor,
        tables: joinTables('tables'),
        deletions: joinTables('deletions'),
      };
    },
  };
}
