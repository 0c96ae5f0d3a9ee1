import * as Linking from 'expo-linking';

export const links = {
  /** Rejects when no app handles `url`. canOpenURL is skipped, as it needs each scheme declared. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
