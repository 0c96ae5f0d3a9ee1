import { runMonitoredDownload } from '../../app/src/services/monitoredDownload';

const directories = new Map();

function getDirectory(directoryName) {
  if (!directories.has(directoryName)) directories.set(directoryName, new Map());
  return directories.get(directoryName);
}

async function fetchBlob({ url, headers, signal, onProgress }) {
  const response = await fetch(url, { headers, signal });
  const { status } = response;
  if (!response.ok)
    throw Object.assign(new Error(`Download failed with status ${status}.`), { status });

  const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
  const chunks = [];
  let bytesWritten = 0;
  for await (const chunk of response.body) {
    chunks.push(chunk);
    bytesWritten += chunk.length;
    onProgress({ bytesWritten, totalBytes });
  }
  return new Blob(chunks, { type: response.headers.get('Content-Type') });
}

/** Keeps downloads as object URLs until the page reloads. */
export const fakeFileStore = {
  listFiles: async (directoryName) =>
    Array.from(getDirectory(directoryName), ([name, uri]) => ({ name, uri })),

  async downloadFile({ url, headers, directoryName, name, onProgress, signal }) {
    const blob = await runMonitoredDownload({
      transfer: (options) => fetchBlob({ url, headers, ...options }),
      getStatus: (error) => error.status,
      signal,
      onProgress,
    });
    const uri = URL.createObjectURL(blob);
    getDirectory(directoryName).set(name, uri);
    return uri;
  },

  async deleteFile({ directoryName, name }) {
    URL.revokeObjectURL(getDirectory(directoryName).get(name));
    getDirectory(directoryName).delete(name);
  },
};
