import * as Location from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 25,
  // Android's settings dialog would pause the app and restart the watch that opened it.
  mayShowUserSettingsDialog: false,
};

/** Foreground location only. */
export const location = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  isEnabled: () => Location.hasServicesEnabledAsync(),

  /** Calls `listener({ lat, lng })` for each fix. Resolves to the function that stops it. */
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, ({ coords }) =>
      listener({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => subscription.remove();
  },
};
