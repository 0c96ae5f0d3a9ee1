import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { selectMapView } from '../../src/services/MapView';

const mockFitToCoordinates = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: NativeMapView, Marker: View, Polyline: View };
});

const PINS = [
  { key: 'a', label: 'A', lat: 1, lng: 2 },
  { key: 'b', label: 'B', lat: 3, lng: 4 },
];

async function renderReadyMap() {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  const MapView = selectMapView();
  await render(<MapView pins={PINS} line={PINS} lineColor="#000000" />);
  await fireEvent(screen.getByTestId('map'), 'mapReady');
}

beforeEach(() => mockFitToCoordinates.mockClear());

test('only Android needs an API key for the map', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;

  expect(selectMapView() === null).toBe(Platform.OS === 'android');
});

test('the map is not fitted before it has a size', async () => {
  await renderReadyMap();

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test('the map is fitted to its pins after layout', async () => {
  await renderReadyMap();

  await fireEvent(screen.getByTestId('map'), 'layout');

  expect(mockFitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 1, longitude: 2 },
    { latitude: 3, longitude: 4 },
  ]);
});
