import './preview.css';

import { registerRootComponent } from 'expo';

import App from '../app/App';
import { createApiClient } from '../app/src/services/apiClient';
import { appState } from '../app/src/services/appState';
import { createDeviceServices } from '../app/src/services/device';
import { createPushService } from '../app/src/services/pushService';
import { createFakeCredentialStore } from './fakes/credentialStore';
import { fakeDatePicker } from './fakes/datePicker';
import { fakeDocumentPrinter } from './fakes/documentPrinter';
import FakeMapView from './fakes/FakeMapView';
import FakePdfViewer from './fakes/FakePdfViewer';
import { fakeFileStore } from './fakes/fileStore';
import { fakeLinks } from './fakes/links';
import { createFakeLocation } from './fakes/location';
import { fakeNetwork } from './fakes/network';
import { createFakePushService } from './fakes/pushService';
import { createQueryFaults } from './fakes/queryFaults';

// End-to-end tests set these options before the bundle loads.
const options = globalThis.routebookPreview ?? {};
const apiBaseUrl = options.apiBaseUrl ?? process.env.EXPO_PUBLIC_API_URL;
const deviceServices = createDeviceServices();
const queryFaults = createQueryFaults();
const scriptedPush = createFakePushService();

const services = {
  ...deviceServices,
  apiBaseUrl,
  appState,
  crashReporter: { reportError: (error) => error.isInjected || console.error(error) },
  createApiClient,
  createPushService: options.isPushScripted ? () => scriptedPush : createPushService,
  credentialStore: createFakeCredentialStore(apiBaseUrl),
  datePicker: fakeDatePicker,
  deviceName: 'Browser preview',
  documentPrinter: fakeDocumentPrinter,
  fileStore: fakeFileStore,
  haptics: { notifySuccess() {}, notifySelection() {} },
  links: fakeLinks,
  location: createFakeLocation(options.location),
  MapView: FakeMapView,
  network: fakeNetwork,
  openDatabase: async (name) => queryFaults.wrapConnection(await deviceServices.openDatabase(name)),
  PdfViewer: FakePdfViewer,
};

globalThis.routebookControls = {
  emitPush: scriptedPush.emitMessage,
  setQueryFault: queryFaults.setFault,
};

registerRootComponent(function RoutebookPreview() {
  return <App services={services} />;
});
