import { Directory, File, Paths } from 'expo-file-system';

import { fileStore } from '../../src/services/fileStore';

const REQUEST = {
  url: 'https://routebook.test/catalogue.pdf',
  headers: { Authorization: 'Bearer token' },
  directoryName: 'pdf',
  name: 'a.pdf',
};

const getDirectory = () => new Directory(Paths.document, 'pdf');
const listStoredNames = () =>
  getDirectory()
    .list()
    .map(({ name }) => name);
const readStoredFile = () => new File(getDirectory(), 'a.pdf').text();

/** Replaces the next native transfer: it writes `content`, then runs `finish(options)`. */
function mockTransfer(content, finish = () => {}) {
  File.downloadFileAsync.mockImplementationOnce(async (_url, destination, options) => {
    await destination.write(content);
    await finish(options);
    return destination;
  });
}

const rejectOnAbort = ({ signal }) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(File, 'downloadFileAsync');
  if (getDirectory().exists) getDirectory().delete();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a download sends the headers and is listed under its URI', async () => {
  mockTransfer('complete');

  const uri = await fileStore.downloadFile(REQUEST);

  expect(File.downloadFileAsync.mock.calls[0][2].headers).toEqual({
    Authorization: 'Bearer token',
  });
  expect(await fileStore.listFiles('pdf')).toEqual([{ name: 'a.pdf', uri }]);
});

test('a complete download replaces the stored file', async () => {
  mockTransfer('old');
  await fileStore.downloadFile(REQUEST);
  mockTransfer('new');

  await fileStore.downloadFile(REQUEST);

  expect(await readStoredFile()).toBe('new');
});

test('a partial download leaves the stored file and nothing else', async () => {
  mockTransfer('old');
  await fileStore.downloadFile(REQUEST);
  mockTransfer('ne', () => Promise.reject(new Error('unexpected end of stream')));

  await expect(fileStore.downloadFile(REQUEST)).rejects.toMatchObject({ kind: 'offline' });

  expect([listStoredNames(), await readStoredFile()]).toEqual([['a.pdf'], 'old']);
});

test('a download that stalls for 20 seconds times out', async () => {
  mockTransfer('pa', rejectOnAbort);

  const failure = fileStore.downloadFile(REQUEST).catch((error) => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ kind: 'timeout' });
});

test('a slow download continues while bytes arrive', async () => {
  mockTransfer('complete', ({ onProgress, signal }) => {
    for (const bytesWritten of [1, 2, 3]) {
      jest.advanceTimersByTime(19_000);
      onProgress({ bytesWritten, totalBytes: 3 });
    }
    if (signal.aborted) throw new Error('Aborted');
  });

  await fileStore.downloadFile(REQUEST);

  expect(await readStoredFile()).toBe('complete');
});

test('the caller’s signal cancels the transfer', async () => {
  const abortController = new AbortController();
  mockTransfer('pa', rejectOnAbort);
  const failure = fileStore
    .downloadFile({ ...REQUEST, signal: abortController.signal })
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(1);

  abortController.abort();
  await failure;

  expect(listStoredNames()).toEqual([]);
});

test.each([
  ['iOS', 'Unable to download a file: response has status 404'],
  ['Android', 'Unable to download a file: response has status: 404'],
])('the HTTP status is read from the error of %s', async (_platform, message) => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error(message));

  await expect(fileStore.downloadFile(REQUEST)).rejects.toMatchObject({
    kind: 'refused',
    status: 404,
  });
});

test('a partial file left by a killed app is not listed', async () => {
  getDirectory().create();
  await new File(getDirectory(), 'a.pdf.part').write('pa');

  expect(await fileStore.listFiles('pdf')).toEqual([]);
});

test('a deleted file is no longer listed', async () => {
  mockTransfer('complete');
  await fileStore.downloadFile(REQUEST);

  await fileStore.deleteFile(REQUEST);

  expect(await fileStore.listFiles('pdf')).toEqual([]);
});
