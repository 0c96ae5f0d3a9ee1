import { createPhotoCacheStore } from '../../src/stores/photoCacheStore';
import { buildProduct } from '../support/builders';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { createFailure, holdNextCall } from '../support/scriptedApi';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const getPhotoUrl = (number) => `/photos/p${number}?v=new`;

async function createCache({ photoCount, storedPaths }) {
  const products = Array.from({ length: photoCount }, (_, index) =>
    buildProduct({ id: `p${index}`, name: `Product ${index}`, photoUrl: getPhotoUrl(index) }),
  );
  const database = await seedDatabase(await createTestDatabase(), { products });
  const fileStore = createMemoryFileStore(storedPaths);
  const apiClient = { createFileRequest: (url) => ({ url }) };
  const cache = createPhotoCacheStore({ database, apiClient, fileStore }).getState();
  await cache.loadStoredPhotos();
  return {
    ...cache,
    fileStore,
    refreshPhotos: () => cache.refreshPhotos({ signal: new AbortController().signal }),
    listRequestedUrls: () => fileStore.downloadFile.mock.calls.map(([{ url }]) => url),
  };
}

test('only photos that are not stored are downloaded', async () => {
  const cache = await createCache({ photoCount: 2, storedPaths: ['photos/_photos_p0_v_new'] });

  await cache.refreshPhotos();

  expect(cache.listRequestedUrls()).toEqual(['/photos/p1?v=new']);
});

test('a changed photo replaces the stored one', async () => {
  const cache = await createCache({ photoCount: 1, storedPaths: ['photos/_photos_p0_v_old'] });

  await cache.refreshPhotos();

  expect([...cache.fileStore.paths]).toEqual(['photos/_photos_p0_v_new']);
});

test('photos that the server lacks do not stop the others', async () => {
  const cache = await createCache({ photoCount: 8 });
  cache.fileStore.downloadFile.mockImplementation(createFailure('refused', 404));

  await cache.refreshPhotos();

  expect(cache.listRequestedUrls()).toHaveLength(8);
});

test('a lost connection stops the downloads', async () => {
  const cache = await createCache({ photoCount: 8 });
  cache.fileStore.downloadFile.mockImplementation(createFailure('offline'));

  await cache.refreshPhotos();

  expect(cache.listRequestedUrls()).toHaveLength(3);
});

test('a failed photo is downloaded by the next refresh', async () => {
  const cache = await createCache({ photoCount: 1 });
  cache.fileStore.downloadFile.mockImplementationOnce(createFailure('timeout'));
  await cache.refreshPhotos();

  await cache.refreshPhotos();

  expect(cache.getPhotoUri(getPhotoUrl(0))).toBe('file:///photos/_photos_p0_v_new');
});

test('a photo on screen is downloaded before the others', async () => {
  const cache = await createCache({ photoCount: 8 });
  const heldDownloads = [0, 1, 2].map(() => holdNextCall(cache.fileStore.downloadFile));
  const refresh = cache.refreshPhotos();
  await heldDownloads[2].started;

  cache.prioritizePhoto(getPhotoUrl(7));
  heldDownloads.forEach(({ release }) => release());
  await refresh;

  expect(cache.listRequestedUrls()[3]).toBe('/photos/p7?v=new');
});
