import { createCredentialStore } from '../../src/services/credentialStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const store = createCredentialStore('https://one.test');
const credentials = { token: 'secret', user: { id: 'user-1' } };

beforeEach(() => store.save(credentials));

test('saved credentials are loaded', async () => {
  expect(await store.load()).toEqual(credentials);
});

test('cleared credentials load as null', async () => {
  await store.clear();

  expect(await store.load()).toBeNull();
});

test('credentials of another server are not loaded', async () => {
  expect(await createCredentialStore('https://two.test').load()).toBeNull();
});
