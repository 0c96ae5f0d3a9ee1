/** Adds the settings that differ for each company to app.json. */
module.exports = ({ config }) => {
  const applicationId = process.env.APPLICATION_ID ?? config.android.package;
  const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  // The plugin uploads source maps, and fails a release build that has no Sentry project.
  const sentryPlugins = project ? [['@sentry/react-native/expo', { organization, project }]] : [];
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: applicationId },
    android: { ...config.android, package: applicationId },
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [
      ...config.plugins,
      ...sentryPlugins,
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
  };
};
