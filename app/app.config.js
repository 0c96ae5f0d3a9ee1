/** Adds the settings that differ for each company to app.json. */
module.exports = ({ config }) => {
  const applicationId = process.env.APPLICATION_ID ?? config.android.package;
  const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: applicationId },
    android: { ...config.android, package: applicationId },
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
  };
};
