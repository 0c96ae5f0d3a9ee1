const directories = new Map();

function getDirectory(directoryName) {
  if (!directories.has(directoryName)) directories.set(directoryName, new Map());
  return directories.get(directoryName);
}

async function readBlob(response, onProgress) {
  const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
  const chunks = [];
  let bytesWritten = 0;
  for await (const chunk of response.body) {
    chunks.push(chunk);
    bytesWritten += chunk.length;
    onProgress?.({ bytesWritten, totalBytes });
  }
  return new Blob(chunks, { type: response.headers.get('Content-Type') });
}

/** Keeps downloads as object URLs until the page reloads. */
export const fakeFileStore = {
  listFiles: async (directoryName) =>
    Array.from(getDirectory(directoryName), ([name, uri]) => ({ name, uri })),

  async downloadFile({ url, headers, directoryName, name, onProgress, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}.`);
    const uri = URL.createObjectURL(await readBlob(response, onProgress));
    getDirectory(directoryName).set(name, uri);
    return uri;
  },

  async deleteFile({ directoryName, name }) {
    getDirectory(directoryName).delete(name);
  },
};
