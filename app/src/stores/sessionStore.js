import { createStore } from 'zustand/vanilla';

import { openUserDatabase } from '../db/openUserDatabase';
import { getSyncState } from '../db/syncState';
import { createReportFilterStore } from './reportFilterStore';
import { createSyncStore } from './syncStore';

const describeUser = (user) => ({ user, isManager: user.role === 'manager' });

/**
 * Owns sign-in and what exists per signed-in user: the database, the API client and the sync store.
 * `status` is restoring, signedOut, signedIn or failed. Ending a session never deletes local data.
 */
export function createSessionStore(services) {
  const { apiBaseUrl, crashReporter, createApiClient, credentialStore } = services;
  const anonymousClient = createApiClient({ baseUrl: apiBaseUrl });

  return createStore((set, get) => {
    async function openSession({ token, user }) {
      const { openDatabase, clock } = services;
      const database = await openUserDatabase({ openDatabase, apiBaseUrl, userId: user.id, clock });
      const apiClient = createApiClient({ baseUrl: apiBaseUrl, token });
      const isCurrentSession = () => get().status === 'signedIn' && get().session.token === token;
      const syncStore = createSyncStore({
        database,
        apiClient,
        services,
        user,
        token,
        onUnauthorized() {
          if (isCurrentSession()) endSession({ isExpired: true }).catch(crashReporter.reportError);
        },
        onUserChanged(changedUser) {
          if (isCurrentSession()) updateUser(changedUser).catch(crashReporter.reportError);
        },
      });
      const { lastFullAt } = await getSyncState(database);
      const stores = { syncStore, reportFilterStore: createReportFilterStore() };
      const session = { ...describeUser(user), token, database, apiClient, ...stores };
      set({ status: 'signedIn', session, isFirstSync: !lastFullAt, isExpired: false });
      syncStore.getState().start();
    }

    async function updateUser(user) {
      const { session } = get();
      if (JSON.stringify(user) === JSON.stringify(session.user)) return;
      set({ session: { ...session, ...describeUser(user) } });
      await credentialStore.save({ token: session.token, user });
    }

    async function closeSession() {
      const { session } = get();
      await session?.syncStore.getState().stop();
      await session?.database.close();
    }

    // A sign-in waits for this, so that one database file is never open twice.
    let pendingClose = Promise.resolve();

    async function endSession({ isExpired }) {
      if (get().status !== 'signedIn') return;
      // `session` stays set, because screens read it until they unmount.
      set({ status: 'signedOut', isExpired });
      pendingClose = closeSession().catch(crashReporter.reportError);
      await credentialStore.clear();
    }

    async function loadSession() {
      try {
        const credentials = await credentialStore.load();
        if (credentials) await openSession(credentials);
        else set({ status: 'signedOut' });
      } catch (error) {
        crashReporter.reportError(error);
        set({ status: 'failed' });
      }
    }

    let pendingRestore = null;

    return {
      status: 'restoring',
      session: null,
      isFirstSync: false,
      isExpired: false,

      /** Opens the stored session without the network. Overlapping calls share one attempt. */
      restoreSession() {
        pendingRestore ??= loadSession().finally(() => (pendingRestore = null));
        return pendingRestore;
      },

      async signIn({ email, password }) {
        const { deviceName } = services;
        const credentials = await anonymousClient.login({ email, password, deviceName });
        await pendingClose;
        await credentialStore.save(credentials);
        await openSession(credentials);
      },

      async signOut() {
        const { apiClient } = get().session;
        await endSession({ isExpired: false });
        // Signing out works offline; the server expires a token that it could not revoke.
        apiClient.logout().catch(() => {});
      },

      requestPasswordReset: (email) => anonymousClient.requestPasswordReset(email),
    };
  });
}
