const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
// Fails the build, where a missing or cleartext address would otherwise fail on the phone.
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, not "${apiUrl}".`,
  );
}

// Sentry's variant adds the debug ids that match a bundle to its uploaded source map.
const getConfig = process.env.SENTRY_PROJECT ? getSentryExpoConfig : getDefaultConfig;
module.exports = getConfig(__dirname);
