import { Directory, File, Paths } from 'expo-file-system';

import { runMonitoredDownload } from './monitoredDownload';

const PARTIAL_SUFFIX = '.part';
// expo-file-system reports the status only in its message; Android's has the colon.
const STATUS_PATTERN = /response has status:? (\d{3})/;

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

/** Downloaded files, kept in the document directory so that the system does not evict them. */
export const fileStore = {
  /** Returns `{ name, uri }` of each complete file in `directoryName`. */
  async listFiles(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    if (!directory.exists) return [];
    return directory
      .list()
      .map(({ name, uri }) => ({ name, uri }))
      .filter(({ name }) => !name.endsWith(PARTIAL_SUFFIX));
  },

  /**
   * Returns the file's URI. An existing file is replaced only by a complete download. A failed or
   * stalled transfer rejects with an ApiError.
   */
  async downloadFile({ url, headers, directoryName, name, onProgress, signal }) {
    const directory = new Directory(Paths.document, directoryName);
    directory.create({ intermediates: true, idempotent: true });
    // Android writes to the destination while it downloads.
    const partialFile = new File(directory, name + PARTIAL_SUFFIX);
    try {
      await runMonitoredDownload({
        transfer: (options) =>
          File.downloadFileAsync(url, partialFile, { ...options, headers, idempotent: true }),
        getStatus: (error) => Number(STATUS_PATTERN.exec(error.message)?.[1]),
        signal,
        onProgress,
      });
    } catch (error) {
      deleteIfPresent(partialFile);
      throw error;
    }
    const file = new File(directory, name);
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },

  async deleteFile({ directoryName, name }) {
    deleteIfPresent(new File(Paths.document, directoryName, name));
  },
};
