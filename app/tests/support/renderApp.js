import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { openUserDatabase } from '../../src/db/openUserDatabase';
import AppRoot from '../../src/navigation/AppRoot';
import { createSessionStore } from '../../src/stores/sessionStore';
import { buildUser } from './builders';
import { openNodeDatabase } from './openNodeDatabase';
import { seedDatabase } from './testDatabase';
import { createTestServices } from './testServices';

let activeSessionStore;

afterEach(async () => {
  await activeSessionStore?.getState().session?.syncStore.getState().stop();
  activeSessionStore = undefined;
});

/** Keeps one in-memory database per file name. Closing drops only what a connection owns. */
function createDatabaseOpener() {
  const connections = new Map();
  return async (name) => {
    if (!connections.has(name)) connections.set(name, await openNodeDatabase());
    const connection = connections.get(name);
    // Changing temp_store deletes all temporary tables and views.
    const closeAsync = () =>
      connection.execAsync('PRAGMA temp_store = FILE; PRAGMA temp_store = MEMORY');
    return { ...connection, closeAsync };
  };
}

function createServices({ services: overrides, ...options }) {
  return { ...createTestServices(options), openDatabase: createDatabaseOpener(), ...overrides };
}

async function renderWithServices(services) {
  const navigationRef = createNavigationContainerRef();
  const sessionStore = createSessionStore(services);
  activeSessionStore = sessionStore;
  await render(
    <AppRoot services={services} sessionStore={sessionStore} navigationRef={navigationRef} />,
  );
  return { services, sessionStore, navigationRef };
}

/** Renders the app signed out. Options are those of `createTestServices`, plus `services`. */
export function renderSignedOutApp(options = {}) {
  return renderWithServices(createServices(options));
}

/**
 * Renders the app signed in and offline, over real SQLite holding the wire-shaped `tables`, and
 * opens `screen`: a stack screen, or a tab such as "CustomersTab". `prepare(database)` runs before
 * the first render. `api` replaces methods of the API client. `tables: null` is a phone that never
 * synced. Returns `{ database, syncStore, services, sessionStore, navigationRef }`.
 */
export async function renderApp({
  tables = {},
  header,
  user = buildUser(),
  prepare,
  screen,
  params,
  ...options
} = {}) {
  const services = createServices({ ...options, credentials: { token: 'test-token', user } });
  const { openDatabase, apiBaseUrl, clock } = services;
  const setupDatabase = await openUserDatabase({
    openDatabase,
    apiBaseUrl,
    userId: user.id,
    clock,
  });
  if (tables)
    await seedDatabase(setupDatabase, tables, { header: { user, ...header }, now: clock.now() });
  await prepare?.(setupDatabase);
  await setupDatabase.close();

  const app = await renderWithServices(services);
  await waitFor(() => expect(app.navigationRef.isReady()).toBe(true));
  if (screen) {
    const target = screen.endsWith('Tab') ? ['Tabs', { screen, params }] : [screen, params];
    await act(async () => app.navigationRef.navigate(...target));
  }
  const { database, syncStore } = app.sessionStore.getState().session;
  return { ...app, database, syncStore };
}
