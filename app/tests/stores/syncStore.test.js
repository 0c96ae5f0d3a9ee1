import { saveRecord } from '../../src/db/outbox';
import { setSetting } from '../../src/db/settings';
import { createSyncStore } from '../../src/stores/syncStore';
import { buildOrder, buildUser } from '../support/builders';
import { buildDownloadPage } from '../support/downloadPages';
import {
  createFailure,
  createScriptedApi,
  holdNextCall,
  waitForAbort,
} from '../support/scriptedApi';
import { createTestDatabase } from '../support/testDatabase';
import { createTestServices } from '../support/testServices';

let database, apiClient, services, store, onUnauthorized;

const runSync = (mode = 'diff') => store.getState().runSync({ mode });
const saveOrder = () => saveRecord(database, { kind: 'order', record: buildOrder() });
const listModes = () => apiClient.download.mock.calls.map(([{ mode }]) => mode);

function waitForNextSync() {
  const { completedSyncCount } = store.getState();
  return new Promise((resolve) => {
    store.subscribe((state) => state.completedSyncCount > completedSyncCount && resolve());
  });
}

beforeEach(async () => {
  database = await createTestDatabase();
  apiClient = createScriptedApi();
  services = createTestServices({ isOnline: true });
  onUnauthorized = jest.fn();
  const callbacks = { onUnauthorized, onUserChanged() {} };
  store = createSyncStore({ database, apiClient, services, user: buildUser(), ...callbacks });
  await store.getState().start();
});

afterEach(() => store.getState().stop());

test('start runs the first full sync', () => {
  expect(listModes()).toEqual(['full']);
});

test.each([
  ['the foreground', () => services.appState.setActive(true)],
  ['a reconnection', () => services.network.setOnline(true)],
  ['a push', () => services.pushService.emitMessage()],
])('%s downloads without uploading', async (_, trigger) => {
  await saveOrder();

  trigger();
  await waitForNextSync();

  expect([listModes(), apiClient.upload.mock.calls]).toEqual([['full', 'diff'], []]);
});

test('the push connection closes in the background', () => {
  const unregister = jest.spyOn(services.pushService, 'unregister');

  services.appState.setActive(false);

  expect(unregister).toHaveBeenCalledTimes(1);
});

test('"Send automatically" uploads a save', async () => {
  await setSetting(database, 'sendAutomatically', true);

  await Promise.all([waitForNextSync(), saveOrder()]);

  expect(await database.getAll('SELECT status FROM orders')).toEqual([{ status: 'Sent' }]);
});

test('requests during a sync merge into one further sync', async () => {
  const request = holdNextCall(apiClient.download);
  runSync();
  await request.started;

  const laterSyncs = [runSync(), runSync('full'), runSync()];
  request.release();
  await Promise.all(laterSyncs);

  expect(listModes()).toEqual(['full', 'diff', 'full']);
});

test('an offline sync makes no request', async () => {
  await saveOrder();
  services.network.setOnline(false);

  await runSync();

  expect([store.getState().error.kind, apiClient.checkHealth.mock.calls]).toEqual(['offline', []]);
});

test('a push during a sync that ends in a 5xx causes no retry', async () => {
  apiClient.download.mockImplementation(() => {
    services.pushService.emitMessage();
    return createFailure('server', 500)();
  });

  await runSync();
  await runSync('full');

  expect(listModes()).toEqual(['full', 'diff', 'full']);
});

test('an automatic download does not hide a 5xx on the upload', async () => {
  await saveOrder();
  apiClient.upload.mockImplementation(createFailure('server', 500));
  await runSync();

  services.pushService.emitMessage();
  await waitForNextSync();

  expect(store.getState().error).toEqual({ kind: 'server', mode: 'diff' });
});

test('a download that confirms the upload behind a 5xx clears the failure', async () => {
  await saveOrder();
  apiClient.upload.mockImplementation(createFailure('server', 502));
  await runSync();
  apiClient.download.mockResolvedValue(buildDownloadPage({ tables: { orders: [buildOrder()] } }));

  services.pushService.emitMessage();
  await waitForNextSync();

  expect(store.getState().error).toBeNull();
});

test('an automatic download clears the failure of an earlier download', async () => {
  apiClient.download.mockImplementationOnce(createFailure('server', 500));
  await runSync();

  services.pushService.emitMessage();
  await waitForNextSync();

  expect(store.getState().error).toBeNull();
});

test('a 401 is reported to the session', async () => {
  apiClient.download.mockImplementation(createFailure('unauthorized', 401));

  await runSync();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('an error that is not from the API goes to the crash reporter', async () => {
  const error = new Error('database or disk is full');
  apiClient.download.mockRejectedValue(error);

  await runSync();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('stop aborts the running request without reporting an error', async () => {
  const { promise: started, resolve } = Promise.withResolvers();
  apiClient.download.mockImplementation((query, options) => {
    resolve();
    return waitForAbort(query, options);
  });
  runSync();
  await started;

  await store.getState().stop();

  expect(store.getState()).toMatchObject({ isRunning: false, error: null });
});
