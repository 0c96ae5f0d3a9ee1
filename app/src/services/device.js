import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

/** Returns the services that need no more than one library call each. */
export function createDeviceServices() {
  return {
    appVersion: Constants.expoConfig.version,
    deviceName: `${Platform.OS} ${Platform.Version}`,
    locale: getLocales()[0].languageTag,
    clock: { now: () => new Date() },
    createId: () => randomUUID(),
    openDatabase: (name) => openDatabaseAsync(name),
  };
}
