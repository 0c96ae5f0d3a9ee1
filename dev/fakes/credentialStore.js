export function createFakeCredentialStore(apiBaseUrl) {
  const key = `routebook.credentials.${apiBaseUrl}`;
  return {
    load: async () => JSON.parse(localStorage.getItem(key)),
    save: async (credentials) => localStorage.setItem(key, JSON.stringify(credentials)),
    clear: async () => localStorage.removeItem(key),
  };
}
