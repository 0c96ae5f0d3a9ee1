import { Directory, File, Paths } from 'expo-file-system';

const PARTIAL_SUFFIX = '.part';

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

  /** Returns the file's URI. An existing file is replaced only by a complete download. */
  async downloadFile({ url, headers, directoryName, name, onProgress, signal }) {
    const directory = new Directory(Paths.document, directoryName);
    directory.create({ intermediates: true, idempotent: true });
    const partialFile = new File(directory, name + PARTIAL_SUFFIX);
    const file = new File(directory, name);
    await File.downloadFileAsync(url, partialFile, {
      headers,
      idempotent: true,
      onProgress,
      signal,
    });
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },

  async deleteFile({ directoryName, name }) {
    const file = new File(Paths.document, directoryName, name);
    if (file.exists) file.delete();
  },
};
