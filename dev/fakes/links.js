import { recordEvent } from './eventLog';

export const fakeLinks = {
  openUrl: async (url) => recordEvent('openUrl', { url }),
  openSettings: async () => recordEvent('openSettings'),
};
