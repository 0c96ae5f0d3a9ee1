import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import App from './App';
import { createApiClient } from './src/services/apiClient';
import { appState } from './src/services/appState';
import { createCrashReporter } from './src/services/crashReporter';
import { createCredentialStore } from './src/services/credentialStore';
import { datePicker } from './src/services/datePicker';
import { createDeviceServices } from './src/services/device';
import { documentPrinter } from './src/services/documentPrinter';
import { fileStore } from './src/services/fileStore';
import { haptics } from './src/services/haptics';
import { links } from './src/services/links';
import { location } from './src/services/location';
import { selectMapView } from './src/services/MapView';
import { network } from './src/services/network';
import PdfViewer from './src/services/PdfViewer';
import { createPushService } from './src/services/pushService';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

const services = {
  ...createDeviceServices(),
  apiBaseUrl,
  appState,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  createApiClient,
  createPushService,
  credentialStore: createCredentialStore(apiBaseUrl),
  datePicker,
  documentPrinter,
  fileStore,
  haptics,
  links,
  location,
  MapView: selectMapView(),
  network,
  PdfViewer,
};

SplashScreen.preventAutoHideAsync();
registerRootComponent(function Routebook() {
  return <App services={services} />;
});
