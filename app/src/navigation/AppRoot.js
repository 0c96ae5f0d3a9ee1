import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from '../components/ErrorBoundary';
import { ServicesContext, SessionStoreContext } from '../hooks/contexts';
import RootNavigator from './RootNavigator';

/** The providers around the navigator. `navigationRef` optionally receives the signed-in one. */
export default function AppRoot({ services, sessionStore, navigationRef }) {
  function handleRenderError(error) {
    // RootNavigator hides the splash screen only after it has rendered.
    SplashScreen.hide();
    services.crashReporter.reportError(error);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ServicesContext value={services}>
          <SessionStoreContext value={sessionStore}>
            <ErrorBoundary onError={handleRenderError}>
              <RootNavigator navigationRef={navigationRef} />
            </ErrorBoundary>
          </SessionStoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
