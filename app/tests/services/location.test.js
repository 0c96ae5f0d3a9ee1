import * as Location from 'expo-location';

import { location } from '../../src/services/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
  watchPositionAsync: jest.fn(),
}));

const subscription = { remove: jest.fn() };
Location.watchPositionAsync.mockResolvedValue(subscription);

test('a refused permission resolves to false', async () => {
  expect(await location.requestPermission()).toBe(false);
});

test('a fix is passed on as lat and lng only', async () => {
  const listener = jest.fn();
  await location.watchPosition(listener);

  Location.watchPositionAsync.mock.lastCall[1]({
    coords: { latitude: 43, longitude: -8, speed: 4 },
  });

  expect(listener).toHaveBeenCalledWith({ lat: 43, lng: -8 });
});

test('the returned function removes the native subscription', async () => {
  const stopWatching = await location.watchPosition(jest.fn());

  stopWatching();

  expect(subscription.remove).toHaveBeenCalled();
});
