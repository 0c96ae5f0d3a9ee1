import * as SecureStore from 'expo-secure-store';

const KEY = 'routebook.credentials';
// Keeps the token out of device backups, so that one token stays one device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps `{ token, user }` for one server in the keychain or keystore. */
export function createCredentialStore(apiBaseUrl) {
  return {
    async load() {
      const stored = JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
      // A build for another server must not send this token to it.
      return stored?.apiBaseUrl === apiBaseUrl ? stored.credentials : null;
    },
    save: (credentials) =>
      SecureStore.setItemAsync(KEY, JSON.stringify({ apiBaseUrl, credentials }), OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  };
}
