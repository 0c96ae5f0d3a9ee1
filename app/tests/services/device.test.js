import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';

import { createDeviceServices } from '../../src/services/device';
import { haptics } from '../../src/services/haptics';
import { links } from '../../src/services/links';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'es-ES' }, { languageTag: 'en-GB' }],
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(),
}));

test('the locale is the phone’s first one', () => {
  expect(createDeviceServices().locale).toBe('es-ES');
});

test('a link that no app handles rejects', async () => {
  Linking.openURL.mockRejectedValue(new Error('no activity'));

  await expect(links.openUrl('tel:5550142')).rejects.toThrow('no activity');
});

test('success feedback does not fail on a phone without a vibration motor', () => {
  Haptics.notificationAsync.mockRejectedValue(new Error('unavailable'));

  haptics.notifySuccess();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
