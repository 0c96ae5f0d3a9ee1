import { Text } from 'react-native';

import { fakeDatePicker } from '../../../dev/fakes/datePicker';
import FakeMapView from '../../../dev/fakes/FakeMapView';
import { createFakeLocation } from '../../../dev/fakes/location';
import { createFakePushService } from '../../../dev/fakes/pushService';
import { ApiError } from '../../src/services/apiErrors';
import { TEST_NOW } from './downloadPages';

/** A boolean source with `subscribe`, as the network and app-state services have. */
function createSignal(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Every request fails as offline unless `overrides` replaces it. */
function createFakeApiClient(overrides) {
  const names = [
    'login',
    'logout',
    'requestPasswordReset',
    'checkHealth',
    'upload',
    'download',
    'fetchLiveStock',
  ];
  const failOffline = () => Promise.reject(new ApiError({ kind: 'offline' }));
  return {
    ...Object.fromEntries(names.map((name) => [name, jest.fn(failOffline)])),
    createFileRequest: (path) => ({ url: `https://routebook.test${path}`, headers: {} }),
    ...overrides,
  };
}

function createFakeCredentialStore(initialCredentials) {
  let stored = initialCredentials;
  return {
    load: async () => stored,
    async save(credentials) {
      stored = credentials;
    },
    async clear() {
      stored = null;
    },
  };
}

/** Returns services for <App>, with `network.setOnline`, `appState.setActive` and `clock.setNow`. */
export function createTestServices({ credentials = null, now = TEST_NOW, isOnline = false, api }) {
  const online = createSignal(isOnline);
  const active = createSignal(true);
  const apiClient = createFakeApiClient(api);
  const pushService = createFakePushService();
  let currentTime = now;
  let idCount = 0;

  return {
    apiBaseUrl: 'https://routebook.test',
    apiClient,
    appState: {
      isActive: active.getValue,
      subscribe: active.subscribe,
      setActive: active.setValue,
    },
    appVersion: '1.0.0',
    clock: { now: () => new Date(currentTime), setNow: (instant) => (currentTime = instant) },
    crashReporter: { reportError: jest.fn() },
    createApiClient: () => apiClient,
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    createPushService: () => pushService,
    credentialStore: createFakeCredentialStore(credentials),
    datePicker: fakeDatePicker,
    deviceName: 'Test phone',
    documentPrinter: {
      shareDocument: jest.fn(async () => {}),
      printDocument: jest.fn(async () => {}),
    },
    fileStore: {
      listFiles: jest.fn(async () => []),
      downloadFile: jest.fn(async ({ directoryName, name }) => `file:///${directoryName}/${name}`),
      deleteFile: jest.fn(async () => {}),
    },
    haptics: { notifySuccess: jest.fn(), notifySelection: jest.fn() },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    locale: 'en-GB',
    location: createFakeLocation(),
    MapView: FakeMapView,
    network: {
      isOnline: async () => online.getValue(),
      subscribe: online.subscribe,
      setOnline: online.setValue,
    },
    PdfViewer: ({ uri }) => <Text>PDF {uri}</Text>,
    pushService,
  };
}
